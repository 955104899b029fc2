package bot_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

func TestInstallationIsAuditedWithItsPermissions(t *testing.T) {
	c := testsupport.StartCommunity(t)

	bot := c.InstallCodeBot()

	entry := c.GetLastAuditEntry()
	assert.Equal(t, api.AuditActionBotInstall, entry.Action)
	assert.Equal(t, bot.Account.ID, entry.TargetUser.ID)
	assert.Equal(t, &[]api.Permission{api.PermissionViewChannel, api.PermissionSendMessages}, entry.Detail.Allowed)
}

func TestConfigurationIsAudited(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.InstallBot(c.InstallCodeBot().Account.ID)

	assert.Equal(t, api.AuditActionBotConfigure, c.GetLastAuditEntry().Action)
}

func TestRemovalIsAudited(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Delete(c.GetInstallationPath(c.InstallCodeBot().Account.ID)).RequireSuccess()

	assert.Equal(t, api.AuditActionBotUninstall, c.GetLastAuditEntry().Action)
}

func TestAnotherUsersPrivateBotIsMissing(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Get(c.GetInstallationPath(c.Outsider.CreateCodeBot().Account.ID)).RequireError(api.ErrorCodeNotFound)
}

func TestUnpublishedFlowCannotBeInstalled(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Get(c.GetInstallationPath(c.Owner.CreateFlowBot())).RequireError(api.ErrorCodeBotNotPublished)
}

func TestInstallerGrantsOnlyHeldPermissions(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.CreateRole("Manager", c.Member, api.PermissionManageServer)
	botID := c.Member.CreateCodeBot(api.BotPermissionBanMembers).Account.ID

	request := api.BotInstallationRequest{Permissions: []api.BotPermission{api.BotPermissionBanMembers}, Settings: []api.BotSetting{}}

	c.Member.Put(c.GetInstallationPath(botID), request).RequireError(api.ErrorCodePermissionNotHeld)
	assert.NotContains(t, c.GetConsent(c.Member, botID).GrantablePermissions, api.BotPermissionBanMembers)
}

// hideChannelFromManager makes the member a manager whose role cannot view a new, public channel.
func hideChannelFromManager(c testsupport.Community, manager api.Role) uuid.UUID {
	channelID := c.CreateChannel("no-managers", false).ID
	denial := testsupport.NewOverride(api.OverrideTargetTypeRole, manager.ID, 0, permission.NewSet(api.PermissionViewChannel))
	c.Owner.UpdateOverrides(channelID, denial).RequireSuccess()
	return channelID
}

func TestBotCannotViewChannelHiddenFromInstaller(t *testing.T) {
	c := testsupport.StartCommunity(t)
	channelID := hideChannelFromManager(c, c.CreateRole("Manager", c.Member, api.PermissionManageServer))
	bot := c.Member.CreateCodeBot()

	c.PutBot(c.Member, bot.Account.ID).RequireSuccess()

	bot.Get(testsupport.GetMessagesPath(channelID)).RequireError(api.ErrorCodeNotFound)
}

func TestManagerCannotChangeBotThatSeesMore(t *testing.T) {
	c := testsupport.StartCommunity(t)
	hideChannelFromManager(c, c.CreateRole("Manager", c.Member, api.PermissionManageServer))

	c.PutBot(c.Member, c.InstallCodeBot().Account.ID).RequireError(api.ErrorCodePermissionNotHeld)
}

// installPrivateChannelFlow returns a keyword bot that posts to a new private channel, and that channel.
func installPrivateChannelFlow(c testsupport.Community) (botID, channelID uuid.UUID) {
	channelID = c.CreateChannel("staff", true).ID
	return c.InstallFlow(newKeywordScript(api.FlowBlock{ID: "alert", Type: api.FlowBlockTypeSendMessage, Text: "seen", ChannelName: "staff"})), channelID
}

func TestChoosingAnotherChannelHidesPreviousOne(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID, channelID := installPrivateChannelFlow(c)

	c.InstallBot(botID, api.BotSetting{Kind: api.BotSettingKindChannel, Name: "staff", TargetID: &c.ChannelID})
	c.Owner.SendMessage(channelID, "spam")
	c.WaitForIdleQueue()

	assert.Empty(t, listRuns(c.Owner, botID))
}

func TestRepeatedInstallationKeepsChannelOpen(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID, channelID := installPrivateChannelFlow(c)

	c.InstallBot(botID)
	c.Owner.SendMessage(channelID, "spam")
	c.WaitForIdleQueue()

	assert.Equal(t, "seen", c.Owner.ListMessages(channelID).Items[0].Content)
}

func TestInstallerCannotChooseRoleAboveOwn(t *testing.T) {
	c := testsupport.StartCommunity(t)
	senior := c.CreateRole("Senior", nil)
	c.CreateRole("Manager", c.Member, api.PermissionManageServer, api.PermissionManageRoles)

	c.PutBot(c.Member, publishStrangerFlow(c, newCommandScript(newRoleBlock())), chooseRole(senior.ID)).RequireError(api.ErrorCodeRankTooLow)
}

func TestBotRoleIsDirectlyAboveRoleThatItGives(t *testing.T) {
	c := testsupport.StartCommunity(t)
	for _, name := range []string{"Senior", "scrim", "Junior"} {
		c.CreateRole(name, nil)
	}

	c.InstallFlow(newCommandScript(newRoleBlock()))

	assert.Equal(t, []string{"Senior", "Flow Bot", "scrim", "Junior", "@everyone"}, listRoleNames(c))
}

func TestStrangerFlowIsNotProposedExistingRole(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.CreateRole("Scrim", nil, api.PermissionAdministrator)

	consent := c.GetConsent(c.Owner, publishStrangerFlow(c, newCommandScript(newRoleBlock())))

	assert.Equal(t, []api.BotSetting{{Kind: api.BotSettingKindRole, Name: "Scrim", IsAssigned: true}}, consent.Settings)
}

func TestRepeatedInstallationCreatesRolesOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := publishStrangerFlow(c, newCommandScript(newRoleBlock()))
	consent := c.GetConsent(c.Owner, botID)
	request := api.BotInstallationRequest{Version: consent.Version, Permissions: consent.GrantablePermissions, Settings: consent.Settings}

	c.Owner.Put(c.GetInstallationPath(botID), request).RequireSuccess()
	c.Owner.Put(c.GetInstallationPath(botID), request).RequireSuccess()

	assert.Equal(t, []string{"Flow Bot", "Scrim", "@everyone"}, listRoleNames(c))
}

func TestConsentToEarlierVersionIsRefused(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := publishStrangerFlow(c, newCommandScript(newMessageBlock("first")))
	request := api.BotInstallationRequest{Version: 1, Permissions: []api.BotPermission{}, Settings: []api.BotSetting{}}

	c.Outsider.PublishFlow(botID, newCommandScript(newMessageBlock("second"))).RequireSuccess()

	c.Owner.Put(c.GetInstallationPath(botID), request).RequireError(api.ErrorCodeBotOutdated)
}

func TestBotRoleCannotBeAssigned(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallCodeBot()

	c.Owner.Put(c.GetMemberPath(c.Member, "/roles/"+findRole(t, c, "Code Bot").ID.String()), nil).RequireError(api.ErrorCodeInvalidRequest)
}

func TestKickUninstallsBot(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Post(c.GetMemberPath(c.InstallCodeBot(), "/kick"), api.ModerationRequest{}).RequireSuccess()

	assert.Empty(t, listInstallations(c))
	assert.Equal(t, []string{"@everyone"}, listRoleNames(c))
}

func TestBannedBotCannotBeAddedAgain(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallCodeBot().Account.ID

	c.Owner.Post(c.GetPath("/bans"), api.BanRequest{UserIds: []uuid.UUID{botID}}).RequireSuccess()

	c.PutBot(c.Owner, botID).RequireError(api.ErrorCodeBotBanned)
}

func TestUninstallationDoesNotRemovePerson(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Delete(c.GetInstallationPath(c.Member.Account.ID)).RequireSuccess()

	assert.Equal(t, 2, c.Member.GetServer(c.Server.ID).MemberCount)
}

func TestServerWithBotCanBeDeleted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newKeywordScript(newRoleBlock()))

	c.Owner.Delete(c.GetPath("")).RequireSuccess()

	assert.Zero(t, c.CountRows("bot_installations"))
}

func TestDeletedRoleMarksInstallationForReview(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newRoleBlock()))

	c.Owner.Delete(c.GetPath("/roles/" + findRole(t, c, "Scrim").ID.String())).RequireSuccess()

	assert.Equal(t, api.ErrorCodeBotSettingMissing, runFlowCommand(c, c.Member, botID, ""))
	assert.True(t, listInstallations(c)[0].NeedsReview)
	assert.False(t, c.InstallBot(botID).NeedsReview)
}

func TestManagerCannotRemoveBotOfHigherRank(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallCodeBot().Account.ID
	roleID := c.CreateRole("Manager", c.Member, api.PermissionManageServer).ID
	order := api.RoleOrder{RoleIds: []uuid.UUID{findRole(t, c, "Code Bot").ID, roleID}}
	c.Owner.Put(c.GetPath("/role-order"), order).RequireSuccess()

	c.Member.Delete(c.GetInstallationPath(botID)).RequireError(api.ErrorCodeRankTooLow)
}

package bot_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

func startWithTemplate(t *testing.T, key api.BotTemplate) testsupport.Community {
	c := testsupport.StartCommunity(t)
	c.InstallBot(template.GetID(key))
	return c
}

func listDirectoryNames(client *testsupport.Client, search string) []string {
	items := testsupport.Decode[api.BotList](client.Get("/bot-directory?search="+search), http.StatusOK).Items
	return api.ConvertAll(items, func(listed api.Bot) string { return listed.Name })
}

func TestDirectoryListsReadyMadeThenPublicBots(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.CreateFlowBot()
	makePublic(c.Owner, c.Owner.CreateCodeBot().Account.ID)

	assert.Equal(t, []string{"Welcome", "Role Picker", "Rules", "Invite Guard", "Code Bot"}, listDirectoryNames(c.Member, ""))
	assert.Equal(t, []string{"Code Bot"}, listDirectoryNames(c.Member, "CODE"))
}

func TestReadyMadeBotSpeaksLanguageOfInstaller(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Patch("/me", api.AccountUpdate{Locale: new(api.LocaleEs)}).RequireSuccess()

	c.InstallBot(template.GetID(api.BotTemplateRules))

	assert.Equal(t, "Reglas de Night Shift", getLastMessage(c).Components.Card.Title)
}

func TestReadyMadeBotCanBeAddedAgain(t *testing.T) {
	c, botID := startWithTemplate(t, api.BotTemplateRules), template.GetID(api.BotTemplateRules)
	panel := getLastMessage(c)
	c.Owner.Delete(c.GetInstallationPath(botID)).RequireSuccess()

	c.InstallBot(botID)

	assert.Empty(t, readOutcome(c.Member, func() testsupport.Response { return c.Member.PressButton(panel, "first-accept") }))
}

func TestCopiedTemplateCanBePublished(t *testing.T) {
	c := testsupport.StartCommunity(t)
	creation := api.BotCreation{ClientID: uuid.New(), Kind: api.BotKindFlow, Name: "Mine", Template: new(api.BotTemplateRolePicker)}

	botID := testsupport.Decode[api.BotCreationResult](c.Owner.Post("/bots", creation), http.StatusCreated).OwnBot.Bot.ID

	draft := testsupport.Decode[api.FlowDraft](c.Owner.Get(testsupport.GetBotPath(botID)+"/flow"), http.StatusOK)
	c.Owner.PublishFlow(botID, draft.Flow.Scripts...).RequireSuccess()
}

func TestWelcomeGreetsNewMember(t *testing.T) {
	c := startWithTemplate(t, api.BotTemplateWelcome)

	c.Join(c.Outsider)
	c.WaitForIdleQueue()

	assert.Equal(t, "Welcome, outsider!", getLastMessage(c).Components.Card.Title)
}

func TestRolePickerTogglesRole(t *testing.T) {
	c := startWithTemplate(t, api.BotTemplateRolePicker)

	for _, expected := range [][]string{{"Competitive"}, {}} {
		c.Member.ChooseOption(getLastMessage(c), "first-competitive").RequireSuccess()
		assert.Equal(t, expected, listHeldRoleNames(c, c.Member))
	}
}

func TestRolePickerShowsNameOfChosenRole(t *testing.T) {
	c := testsupport.StartCommunity(t)
	chosen := api.BotSetting{Kind: api.BotSettingKindRole, Name: "Casual", TargetID: new(c.CreateRole("Healer", nil).ID)}

	c.InstallBot(template.GetID(api.BotTemplateRolePicker), chosen)

	assert.Equal(t, "Healer", getLastMessage(c).Components.Menu.Options[0].Label)
}

func TestRulesInReadOnlyChannelOpenPrivateChannel(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.DenyEveryone(api.PermissionSendMessages)
	lounge, verified := c.CreateChannel("lounge", true), c.CreateRole("Verified", nil)
	c.Owner.UpdateOverrides(lounge.ID, testsupport.NewOverride(api.OverrideTargetTypeRole, verified.ID, permission.NewSet(api.PermissionViewChannel), 0)).RequireSuccess()
	c.InstallBot(template.GetID(api.BotTemplateRules))

	c.Member.PressButton(getLastMessage(c), "first-accept").RequireSuccess()

	assert.Contains(t, c.Member.ListChannelNames(c.Server.ID), "lounge")
}

func TestInviteGuardDeletesLinkAndExplains(t *testing.T) {
	c := startWithTemplate(t, api.BotTemplateInviteGuard)
	socket := c.Member.Connect()

	c.Member.SendMessage(c.ChannelID, "join "+c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{}).URL)

	assert.Contains(t, testsupport.WaitForEvent[api.PrivateReply](socket, event.PrivateReplyNew).Content, "aren't allowed in Night Shift")
	assert.Empty(t, c.Owner.ListMessages(c.ChannelID).Items)
}

func TestInviteGuardDeletesLinkAddedByEdit(t *testing.T) {
	c := startWithTemplate(t, api.BotTemplateInviteGuard)
	message := c.Member.SendMessage(c.ChannelID, "hello")
	c.WaitForIdleQueue()

	c.Member.EditMessage(message, "discord.gg/abc").RequireSuccess()
	c.WaitForIdleQueue()

	assert.Zero(t, c.CountRows("messages WHERE deleted_at IS NULL"))
}

func TestInviteGuardDeletesLinkOfFormerMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Member.SendMessage(c.ChannelID, "discord.gg/abc")
	c.Member.Post(c.GetPath("/leave"), nil).RequireSuccess()
	c.InstallBot(template.GetID(api.BotTemplateInviteGuard))

	enqueueKeywordTask(t, c, message)
	c.WaitForIdleQueue()

	assert.Empty(t, c.Owner.ListMessages(c.ChannelID).Items)
}

func TestInviteGuardExemptsModerators(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.CreateRole("Moderator", c.Member)
	c.InstallBot(template.GetID(api.BotTemplateInviteGuard))

	c.Member.SendMessage(c.ChannelID, "discord.gg/abc")
	c.WaitForIdleQueue()

	assert.Len(t, c.Owner.ListMessages(c.ChannelID).Items, 1)
}

func TestUnsetOptionalRoleNeedsNoReview(t *testing.T) {
	c := startWithTemplate(t, api.BotTemplateInviteGuard)

	assert.False(t, listInstallations(c)[0].NeedsReview)
}

package channel_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

const (
	roleTarget   = api.OverrideTargetTypeRole
	memberTarget = api.OverrideTargetTypeMember
)

var (
	viewChannel  = permission.NewSet(api.PermissionViewChannel)
	sendMessages = permission.NewSet(api.PermissionSendMessages)
)

func TestOverrideCannotGrantUnheldPermission(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionManageRoles)

	override := testsupport.NewOverride(roleTarget, c.Server.ID, permission.NewSet(api.PermissionManageMessages), 0)

	c.Member.UpdateOverrides(c.ChannelID, override).RequireError(api.ErrorCodePermissionNotHeld)
}

func TestActorCannotLiftDenialThatBindsThem(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionManageRoles)
	c.DenyEveryone(api.PermissionSendMessages)

	override := testsupport.NewOverride(roleTarget, c.Server.ID, 0, 0)

	c.Member.UpdateOverrides(c.ChannelID, override).RequireError(api.ErrorCodePermissionNotHeld)
}

func TestOverrideTargetMustBeBelowActor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	roleID := c.GrantRole(api.PermissionManageRoles)

	for _, override := range []api.OverrideInput{
		testsupport.NewOverride(roleTarget, roleID, sendMessages, 0),
		testsupport.NewOverride(memberTarget, c.Member.Account.ID, sendMessages, 0),
		testsupport.NewOverride(memberTarget, c.Owner.Account.ID, 0, sendMessages),
	} {
		c.Member.UpdateOverrides(c.ChannelID, override).RequireError(api.ErrorCodeRankTooLow)
	}
}

func TestInvalidOverrideFailsWholeUpdate(t *testing.T) {
	c := testsupport.StartCommunity(t)
	valid := testsupport.NewOverride(roleTarget, c.Server.ID, 0, viewChannel)
	administrator := permission.NewSet(api.PermissionAdministrator)

	for _, invalid := range []api.OverrideInput{
		testsupport.NewOverride(memberTarget, c.Member.Account.ID, administrator, 0),
		testsupport.NewOverride(memberTarget, c.Member.Account.ID, viewChannel, viewChannel),
		valid,
	} {
		c.Owner.UpdateOverrides(c.ChannelID, valid, invalid).RequireError(api.ErrorCodeInvalidRequest)
	}

	assert.Zero(t, c.CountRows("permission_overrides"))
}

func TestMemberWhoLosesChannelIsToldAndThenReceivesNothing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.Member.Connect()

	c.Owner.UpdateOverrides(c.ChannelID, testsupport.NewOverride(roleTarget, c.Server.ID, 0, viewChannel)).RequireSuccess()
	c.Owner.SendMessage(c.ChannelID, "secret")

	testsupport.ReadEvent[api.ServerReference](socket, event.ServerUpdate)
	socket.RequireNoEvent()
}

func TestListShowsWhatEachTargetInherits(t *testing.T) {
	c := testsupport.StartCommunity(t)
	role := c.CreateRole("Speaker", c.Member)
	c.Owner.UpdateOverrides(c.ChannelID,
		testsupport.NewOverride(memberTarget, c.Member.Account.ID, 0, sendMessages),
		testsupport.NewOverride(roleTarget, role.ID, sendMessages, 0),
		testsupport.NewOverride(roleTarget, c.Server.ID, 0, sendMessages),
	).RequireSuccess()

	response := c.Owner.Get(testsupport.GetChannelPath(c.ChannelID) + "/overrides")

	items := testsupport.Decode[api.OverrideList](response, http.StatusOK).Items
	assert.Equal(t, []uuid.UUID{c.Server.ID, role.ID, c.Member.Account.ID},
		api.ConvertAll(items, func(item api.Override) uuid.UUID { return item.TargetID }))
	assert.Equal(t, []bool{true, false, true},
		api.ConvertAll(items, func(item api.Override) bool { return slices.Contains(item.Inherited, api.PermissionSendMessages) }))
}

func TestRejoiningKeepsDenialsAndLosesAllowances(t *testing.T) {
	c := testsupport.StartCommunity(t)
	memberID := c.Member.Account.ID
	c.Owner.UpdateOverrides(c.ChannelID, testsupport.NewOverride(memberTarget, memberID, 0, viewChannel)).RequireSuccess()
	c.Owner.UpdateOverrides(c.CreateChannel("vip", true).ID, testsupport.NewOverride(memberTarget, memberID, viewChannel, 0)).RequireSuccess()

	c.Member.Post(c.GetPath("/leave"), nil).RequireSuccess()

	assert.Equal(t, []string{"General"}, c.Join(c.Member).ListChannelNames(c.Server.ID))
}

func TestOverrideOfFormerMemberCanBeRemoved(t *testing.T) {
	c := testsupport.StartCommunity(t)
	memberID := c.Member.Account.ID
	c.Owner.UpdateOverrides(c.ChannelID, testsupport.NewOverride(memberTarget, memberID, 0, viewChannel)).RequireSuccess()
	c.Member.Post(c.GetPath("/leave"), nil).RequireSuccess()

	c.Owner.UpdateOverrides(c.ChannelID, testsupport.NewOverride(memberTarget, memberID, 0, 0)).RequireSuccess()

	assert.Zero(t, c.CountRows("permission_overrides"))
}

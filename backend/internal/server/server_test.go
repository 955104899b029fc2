package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func listServers(client *testsupport.Client) []api.ServerSummary {
	return testsupport.Decode[api.ServerList](client.Get("/servers"), http.StatusOK).Items
}

func TestNewServerHasDefaultChannelsAndRole(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")

	server := owner.CreateServer("Night Shift")

	assert.Equal(t, owner.Account.ID, server.OwnerID)
	assert.Equal(t, 1, server.MemberCount)
	assert.Equal(t, []api.Role{{ID: server.ID, Name: "@everyone", IsManageable: true, Permissions: permission.Default.ToNames()}}, server.Roles)
	require.Len(t, server.Channels, 2)
	granted := permission.ChannelScoped.ToNames()
	assert.Equal(t, []api.Channel{
		{ID: server.Channels[0].ID, Type: api.ChannelTypeText, Name: "general", Permissions: granted},
		{ID: server.Channels[1].ID, Type: api.ChannelTypeVoice, Name: "General", Permissions: granted},
	}, server.Channels)
}

func TestDefaultChannelsAreNamedInOwnersLanguage(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")
	owner.Patch("/me", api.AccountUpdate{Locale: new(api.LocaleDe)}).RequireSuccess()

	channels := owner.CreateServer("Nachtschicht").Channels

	require.Len(t, channels, 2)
	assert.Equal(t, []string{"allgemein", "Allgemein"}, []string{channels[0].Name, channels[1].Name})
}

func TestNameIsTrimmedAndCollapsed(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")

	assert.Equal(t, "Night Shift 🌙", owner.CreateServer(" Night \t Shift\u00a0🌙\r\n").Name)
}

func TestNameHasOneToHundredCodePoints(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")

	owner.PostServer(strings.Repeat("🎮", 100)).RequireStatus(http.StatusCreated)
	for _, name := range []string{"", " \u200b ", strings.Repeat("a", 101)} {
		assert.Equal(t, new(100), owner.PostServer(name).RequireError(api.ErrorCodeInvalidServerName).Limit)
	}
}

func TestRepeatedClientIDCreatesOneServer(t *testing.T) {
	owner := testsupport.Start(t, "RATE_LIMIT_SERVER_CREATE=1/1h").SignUp("owner")
	creation := api.ServerCreation{ClientID: uuid.New(), Name: "Night Shift"}

	responses := testsupport.RunConcurrently(5, func(int) testsupport.Response { return owner.Post("/servers", creation) })

	assert.Equal(t, map[api.ErrorCode]int{"": 5}, testsupport.CountOutcomes(responses))
	assert.Len(t, listServers(owner), 1)
}

func TestCreationIsRateLimited(t *testing.T) {
	owner := testsupport.Start(t, "RATE_LIMIT_SERVER_CREATE=1/1h").SignUp("owner")
	owner.CreateServer("First")

	owner.PostServer("Second").RequireError(api.ErrorCodeRateLimited)
}

func TestCreationSubscribesOpenSocket(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")
	socket := owner.Connect()

	server := owner.CreateServer("Night Shift")
	message := owner.SendMessage(server.Channels[0].ID, "first")

	assert.Equal(t, server.ID, testsupport.ReadEvent[api.ServerSummary](socket, event.ServerJoin).ID)
	assert.Equal(t, message, testsupport.ReadEvent[api.Message](socket, event.MessageNew))
}

func TestServersAreListedInJoinOrder(t *testing.T) {
	community := testsupport.StartCommunity(t)
	own := community.Outsider.CreateServer("Own")
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})

	community.Outsider.RedeemInvite(invite.Code).RequireStatus(http.StatusOK)

	expected := []api.ServerSummary{{ID: own.ID, Name: "Own"}, {ID: community.Server.ID, Name: "Night Shift"}}
	assert.Equal(t, expected, listServers(community.Outsider))
}

func TestConcurrentCreationsStopAtTwoHundredServers(t *testing.T) {
	backend := testsupport.Start(t)
	owner := backend.SignUp("owner")
	backend.Execute(`WITH created AS (
			INSERT INTO servers (owner_id, client_id, name, created_at)
			SELECT $1, gen_random_uuid(), 'Existing', now() FROM generate_series(1, 199) RETURNING id
		) INSERT INTO memberships (server_id, user_id, joined_at) SELECT id, $1, now() FROM created`, owner.Account.ID)

	responses := testsupport.RunConcurrently(6, func(int) testsupport.Response { return owner.PostServer("Last") })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeServerLimitReached: 5}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 200, backend.CountRows("servers"))
}

func TestPrivateChannelAndItsCategoryAreAbsent(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Execute("INSERT INTO categories (id, server_id, name, position) VALUES ($1, $1, 'Staff', 0)", community.Server.ID)
	community.Execute("UPDATE channels SET category_id = server_id WHERE id = $1", community.ChannelID)

	community.DenyEveryone(api.PermissionViewChannel)

	memberView := community.Member.GetServer(community.Server.ID)
	require.Len(t, memberView.Channels, 1)
	assert.Equal(t, api.ChannelTypeVoice, memberView.Channels[0].Type)
	assert.Empty(t, memberView.Categories)
}

func TestRoleOverrideRevealsPrivateChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.DenyEveryone(api.PermissionViewChannel)

	community.Execute("INSERT INTO permission_overrides (channel_id, role_id, allow, deny) VALUES ($1, $2, $3, 0)",
		community.ChannelID, community.GrantRole(), permission.NewSet(api.PermissionViewChannel))

	channel := community.Member.GetServer(community.Server.ID).Channels[0]
	assert.Equal(t, community.ChannelID, channel.ID)
	assert.True(t, channel.IsPrivate)
}

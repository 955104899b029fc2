package linkedaccount_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

const (
	game, music = api.LinkProviderGame, api.LinkProviderMusic
	accountName = "gamer"
)

var sampleActivity = providers.Activity{Title: "Night Drive", Detail: "Neon Harbor"}

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// fixture is a player whose linked account has sampleActivity.
type fixture struct {
	*testsupport.Backend
	player  *testsupport.Client
	service *providers.Service
}

func startFixture(t *testing.T, provider api.LinkProvider) fixture {
	b := testsupport.StartWithProviders(t)
	f := fixture{Backend: b, player: b.SignUp("player"), service: b.Providers.Services[provider]}
	f.service.SetActivity(accountName, sampleActivity)
	f.player.LinkAccount(provider, accountName)
	return f
}

func (f fixture) listLinks() []api.LinkedAccount {
	return testsupport.Decode[api.LinkedAccountList](f.player.Get("/me/linked-accounts"), http.StatusOK).Items
}

func listTitles(activities []api.Activity) []string {
	return api.ConvertAll(activities, func(activity api.Activity) string { return activity.Title })
}

func TestConfigListsOnlyConfiguredProviders(t *testing.T) {
	b := testsupport.StartWithProviders(t)

	configured := testsupport.Decode[api.BackendConfig](b.NewClient().Get("/config"), http.StatusOK)
	plain := testsupport.Decode[api.BackendConfig](b.StartNode().NewClient().Get("/config"), http.StatusOK)

	assert.Equal(t, []api.LinkProviderSummary{{Provider: game, Name: "Dev Games"}, {Provider: music, Name: "Dev Music"}}, configured.LinkProviders)
	assert.Empty(t, plain.LinkProviders)
}

func TestLinkedAccountHasNameAndActivity(t *testing.T) {
	links := startFixture(t, music).listLinks()

	require.Len(t, links, 1)
	assert.Equal(t, accountName, links[0].DisplayName)
	actual := providers.Activity{Title: links[0].Activity.Title, Detail: links[0].Activity.Detail}
	assert.Equal(t, sampleActivity, actual)
}

func TestLargeNumericIDIsKeptExactly(t *testing.T) {
	f := startFixture(t, game)

	assert.Equal(t, 1, f.CountRows("linked_accounts WHERE external_id = $1", strconv.FormatUint(providers.GetAccountID(accountName), 10)))
}

func TestTokensAreNotStoredInPlaintext(t *testing.T) {
	f := startFixture(t, game)

	assert.Equal(t, 1, f.CountRows("linked_accounts WHERE position('-token.' IN encrypted_tokens) = 0"))
}

func TestAccountOfAnotherUserCannotBeLinked(t *testing.T) {
	f := startFixture(t, game)
	other := f.SignUp("other")

	response := other.Put(testsupport.GetLinkPath(game), f.Authorize(other.StartLink(game), accountName))

	response.RequireError(api.ErrorCodeAccountAlreadyLinked)
}

func TestLinkingAgainReplacesAccount(t *testing.T) {
	f := startFixture(t, game)

	f.player.LinkAccount(game, "smurf")

	links := f.listLinks()
	require.Len(t, links, 1)
	assert.Equal(t, "smurf", links[0].DisplayName)
	assert.Nil(t, links[0].Activity)
}

func TestLinkingAnotherAccountRevokesPreviousGrant(t *testing.T) {
	f := startFixture(t, game)

	f.player.LinkAccount(game, "smurf")

	assert.True(t, f.service.IsGrantExpired(accountName))
}

func TestLinkingSameAccountKeepsGrant(t *testing.T) {
	f := startFixture(t, game)

	f.player.LinkAccount(game, accountName)

	assert.False(t, f.service.IsGrantExpired(accountName))
}

func TestUnreachableProviderIsReported(t *testing.T) {
	f := startFixture(t, game)
	result := f.Authorize(f.player.StartLink(music), accountName)

	f.ProviderServer.Close()

	f.player.Put(testsupport.GetLinkPath(music), result).RequireError(api.ErrorCodeProviderUnavailable)
}

func TestUnlinkingRemovesActivityForFriends(t *testing.T) {
	f := startFixture(t, game)
	friend := f.SignUp("friend")
	friend.Befriend(f.player)
	socket := friend.Connect()

	f.player.Delete(testsupport.GetLinkPath(game)).RequireSuccess()

	assert.Empty(t, testsupport.ReadEvent[api.ActivityChange](socket, event.ActivityUpdate).Activities)
	assert.Zero(t, f.CountRows("linked_accounts"))
}

func TestUnlinkingRevokesGrantAtProvider(t *testing.T) {
	f := startFixture(t, game)

	f.player.Delete(testsupport.GetLinkPath(game)).RequireSuccess()

	assert.True(t, f.service.IsGrantExpired(accountName))
}

func TestUnlinkingSucceedsWhenProviderIsUnreachable(t *testing.T) {
	f := startFixture(t, game)
	f.ProviderServer.Close()

	f.player.Delete(testsupport.GetLinkPath(game)).RequireSuccess()

	assert.Zero(t, f.CountRows("linked_accounts"))
}

func TestFriendsListHasGameThenTrack(t *testing.T) {
	f := startFixture(t, music)
	f.Providers.Services[game].SetActivity(accountName, providers.Activity{Title: "Valorant"})
	f.player.LinkAccount(game, accountName)
	friend, requester := f.SignUp("friend"), f.SignUp("requester")

	friend.Befriend(f.player)
	requester.RequestFriendship(f.player).RequireSuccess()

	assert.Equal(t, []string{"Valorant", "Night Drive"}, listTitles(friend.ListRelationships()[0].Activities))
	assert.Empty(t, requester.ListRelationships()[0].Activities)
}

func TestActivityIsVisibleOnlyToUsersWhoCanMessage(t *testing.T) {
	f := startFixture(t, game)
	clients := f.SignUpAll("member", "blocked", "stranger")
	invite := f.player.CreateInvite(f.player.CreateServer("Squad").ID, api.InviteCreation{})
	clients[0].RedeemInvite(invite.Code).RequireSuccess()
	clients[1].RedeemInvite(invite.Code).RequireSuccess()
	f.player.Block(clients[1])

	activityCounts := api.ConvertAll(clients, func(client *testsupport.Client) int { return len(client.GetProfile(f.player).Activities) })

	assert.Equal(t, []int{1, 0, 0}, activityCounts)
}

func TestAppearingOfflineHidesActivity(t *testing.T) {
	f := startFixture(t, game)
	friend := f.SignUp("friend")
	friend.Befriend(f.player)
	socket := friend.Connect()

	f.player.UpdateAccount(api.AccountUpdate{ChosenPresence: new(api.PresenceOffline)})

	assert.Empty(t, testsupport.ReadEvent[api.ActivityChange](socket, event.ActivityUpdate).Activities)
	assert.Empty(t, friend.GetProfile(f.player).Activities)
	assert.Empty(t, friend.ListRelationships()[0].Activities)
}

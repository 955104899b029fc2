package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/account"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

const day = 24 * time.Hour

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// sweepAfter advances the clock, runs the erasures that are due, and renews the tokens of clients.
func sweepAfter(b *testsupport.Backend, delay time.Duration, clients ...*testsupport.Client) {
	b.Clock.Advance(delay)
	b.EnqueueTask(account.SweepTask)
	b.WaitForIdleQueue()
	b.WaitForIdleQueue() // An erasure enqueues the purge of uploads in an earlier queue.
	for _, client := range clients {
		client.RefreshTokens()
	}
}

func verifyWithRestore(b *testsupport.Backend, email, code string) api.SignInResult {
	request := api.SignInVerification{Email: email, Code: code, ShouldRestore: true}
	return testsupport.Decode[api.SignInResult](b.NewClient().Post("/auth/verify", request), http.StatusOK)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	b := testsupport.Start(t)
	phone, tablet := b.SignUp("player"), b.SignIn("player@example.com")
	tablet.RegisterPushToken()
	socket := tablet.Connect()

	phone.DeleteAccount()

	socket.RequireClose(websocket.ClosePolicyViolation)
	phone.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	assert.Zero(t, b.CountRows("push_tokens"))
}

func TestAccountWithoutUsernameCanBeDeleted(t *testing.T) {
	b := testsupport.Start(t)

	b.SignIn("player@example.com").DeleteAccount()
	sweepAfter(b, 30*day)

	assert.Zero(t, b.CountRows("users WHERE email <> ''"))
}

func TestDeletionEndsVoiceAndQueue(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.JoinVoice(c.GetVoiceChannelID())
	c.Member.JoinQueue(testsupport.DuoChoice)

	c.Member.DeleteAccount()

	assert.Empty(t, c.Owner.ListVoiceParticipants(c.Server.ID))
	assert.Zero(t, c.CountRows("match_tickets WHERE status = 'queued'"))
}

func TestDeletedAccountLeavesFriendsList(t *testing.T) {
	clients := testsupport.Start(t).SignUpMany(2)
	clients[0].Befriend(clients[1])
	socket := clients[1].Connect()

	clients[0].DeleteAccount()

	assert.Equal(t, clients[0].Account.ID, testsupport.ReadEvent[api.UserReference](socket, event.RelationshipUpdate).UserID)
	assert.Empty(t, clients[1].ListRelationships())
}

func TestDeletedAccountCannotBeContacted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.Befriend(c.Owner)
	thread := c.Owner.OpenThread(c.Member)

	c.Member.DeleteAccount()

	c.Outsider.RequestFriendship(c.Member).RequireError(api.ErrorCodeUserNotFound)
	c.Owner.PostMessage(thread.ID, "still there?").RequireError(api.ErrorCodeUserUnavailable)
	assert.NotEqual(t, http.StatusOK, c.Owner.Post("/dms/"+thread.ID.String()+"/call", api.CallCreation{}).Status)
}

func TestSignInOnDay29OffersRestoration(t *testing.T) {
	b := testsupport.Start(t)
	player, friend := b.SignUp("player"), b.SignUp("friend")
	player.Befriend(friend)
	avatarURL, erasesAt := player.UploadAvatar(), b.Clock.Now().Add(30*day)
	player.DeleteAccount()
	sweepAfter(b, 29*day)
	email := b.RequestCode("player@example.com")

	refusal := b.VerifyCode(email.To, email.Code).RequireError(api.ErrorCodeAccountDeleted)
	restored := verifyWithRestore(b, email.To, email.Code).Account
	sweepAfter(b, 2*day, friend)

	assert.WithinDuration(t, erasesAt, *refusal.EndsAt, 0)
	assert.Equal(t, player.Account.ID, restored.ID)
	require.Len(t, friend.ListRelationships(), 1)
	assert.Equal(t, "player", friend.GetProfile(player).User.Username)
	friend.Get(avatarURL).RequireStatus(http.StatusOK)
}

func TestSuspendedAccountIsOfferedRestoration(t *testing.T) {
	b := testsupport.Start(t)
	b.SignUp("player").DeleteAccount()
	b.Execute("UPDATE users SET suspended_until = $1", b.Clock.Now().Add(365*day))
	email := b.RequestCode("player@example.com")

	b.VerifyCode(email.To, email.Code).RequireError(api.ErrorCodeAccountDeleted)
}

func TestRestoredAccountStaysSuspendedAndIsNotErased(t *testing.T) {
	b := testsupport.Start(t)
	b.SignUp("player").DeleteAccount()
	b.Execute("UPDATE users SET suspended_until = $1", b.Clock.Now().Add(365*day))
	email := b.RequestCode("player@example.com")

	response := b.NewClient().Post("/auth/verify", api.SignInVerification{Email: email.To, Code: email.Code, ShouldRestore: true})
	sweepAfter(b, 30*day)

	response.RequireError(api.ErrorCodeAccountSuspended)
	assert.Equal(t, 1, b.CountRows("users WHERE username = 'player' AND erases_at IS NULL AND suspended_until IS NOT NULL"))
	assert.Zero(t, b.CountRows("sessions WHERE expires_at > 'epoch'"))
}

func TestRestorationWorksOnLastCodeAttempt(t *testing.T) {
	b := testsupport.Start(t)
	player := b.SignUp("player")
	player.DeleteAccount()
	email := b.RequestCode("player@example.com")
	b.Execute("UPDATE sign_in_codes SET attempt_count = 4")

	b.VerifyCode(email.To, email.Code).RequireError(api.ErrorCodeAccountDeleted)

	assert.Equal(t, player.Account.ID, verifyWithRestore(b, email.To, email.Code).Account.ID)
}

func TestSignInAfterGracePeriodCreatesNewAccount(t *testing.T) {
	b := testsupport.Start(t)
	player := b.SignUp("player")
	player.DeleteAccount()
	b.Clock.Advance(30 * day)
	email := b.RequestCode("player@example.com")

	successor := b.NewClient()
	successor.Tokens = verifyWithRestore(b, email.To, email.Code).Tokens
	sweepAfter(b, 0)

	assert.NotEqual(t, player.Account.ID, testsupport.Decode[api.Account](successor.SetUsername("player"), http.StatusOK).ID)
}

func TestPreviewNamesSuccessorOfEachOwnedServer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.CreateServer("Solo")

	preview := testsupport.Decode[api.DeletionPreview](c.Owner.Get("/me/deletion"), http.StatusOK)

	require.Len(t, preview.OwnedServers, 2)
	assert.Equal(t, new(c.Member.GetUser()), preview.OwnedServers[0].Successor)
	assert.Nil(t, preview.OwnedServers[1].Successor)
}

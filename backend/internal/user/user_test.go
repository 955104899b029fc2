package user_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestUsernameIsRequiredOutsideOwnAccount(t *testing.T) {
	client := testsupport.Start(t).SignIn("player@example.com")

	client.Get("/me").RequireStatus(http.StatusOK)
	client.Get("/servers").RequireError(api.ErrorCodeUsernameRequired)
	client.RequireConnectError(api.ErrorCodeUsernameRequired)
}

func TestPastedUsernameIsNormalized(t *testing.T) {
	client := testsupport.Start(t).SignIn("player@example.com")

	account := testsupport.Decode[api.Account](client.SetUsername(" @Nyx_2.exe\u200b\n"), http.StatusOK)

	assert.Equal(t, new("Nyx_2.exe"), account.Username)
}

func TestInvalidUsernameIsRejected(t *testing.T) {
	client := testsupport.Start(t).SignIn("player@example.com")

	for _, username := range []string{"", "ab", "@ab", strings.Repeat("a", 33), "two words", "ñandú", "a-b"} {
		client.SetUsername(username).RequireError(api.ErrorCodeInvalidUsername)
	}
}

func TestUsernameIsUniqueIgnoringCase(t *testing.T) {
	clients := testsupport.Start(t).SignUpAll("kestrel", "toastie")

	clients[1].SetUsername("KESTREL").RequireError(api.ErrorCodeUsernameTaken)
}

func TestLocaleUpdateKeepsUsername(t *testing.T) {
	client := testsupport.Start(t).SignUp("kestrel")
	expected := client.Account
	expected.Locale = api.LocaleEs

	client.Do(http.MethodPatch, "/me", api.AccountUpdate{Locale: new(api.LocaleEs)}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, testsupport.Decode[api.Account](client.Get("/me"), http.StatusOK))
}

func TestOpenSocketSendsUnderNewUsername(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	community.Member.SetUsername("renamed").RequireStatus(http.StatusOK)
	testsupport.ReadEvent[api.ProfileReference](socket, event.ProfileUpdate) // The node has now processed the change.

	ack := socket.Emit("message:send", testsupport.NewSendRequest(community.ChannelID, "hello"))
	assert.Equal(t, "renamed", testsupport.DecodeAck[api.Message](ack).Author.Username)
}

package app_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestUnknownRouteHasErrorShape(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	client.Get("/unknown").RequireError(api.ErrorCodeNotFound)
	client.Get("/auth/code").RequireError(api.ErrorCodeNotFound)
}

func TestMalformedBodyIsRejected(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	for _, body := range []string{
		``, `{`, `null`, `[]`, `{}`, `{"email":7}`, `{"email":"a@example.com","locale":"xx"}`,
		`{"email":"a@example.com","LOCALE":"xx"}`, strings.Repeat("[", 100_000),
	} {
		client.Post("/auth/code", body).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestMalformedPathParameterIsRejected(t *testing.T) {
	client := testsupport.Start(t).SignUp("player")

	client.Get("/servers/first").RequireError(api.ErrorCodeInvalidRequest)
	client.Get("/invites/a%00b").RequireError(api.ErrorCodeInvalidText)
	client.Get("/invites/a%FFb").RequireError(api.ErrorCodeInvalidText)
}

func TestOversizedBodyNamesLimit(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	response := client.Post("/auth/code", strings.Repeat(" ", api.MaxPayloadBytes+1))

	assert.Equal(t, new(262144), response.RequireError(api.ErrorCodePayloadTooLarge).Limit)
}

func TestUnexpectedErrorIsLoggedAndHidden(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Execute("DROP TABLE sign_in_codes")

	response := backend.NewClient().Post("/auth/code", api.SignInCodeRequest{Email: "a@example.com"})

	assert.Equal(t, "internal error", response.RequireError(api.ErrorCodeInternal).Message)
	assert.Contains(t, backend.GetLog(), "sign_in_codes")
}

func TestLogHoldsNoCodeTokenOrMessageText(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.SendMessage(community.ChannelID, "confidential")
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	community.Outsider.RedeemInvite(invite.Code).RequireStatus(http.StatusOK)
	community.Stop()

	log := community.GetLog()

	require.Contains(t, log, "/invites/{code}/redeem")
	tokens := community.Owner.Tokens
	for _, secret := range []string{"confidential", invite.Code, tokens.AccessToken, tokens.RefreshToken} {
		assert.NotContains(t, log, secret)
	}
	assert.NotRegexp(t, `[^.0-9]`+community.Mailbox.List("")[0].Code, log)
}

func TestMetricsHaveTheirOwnListener(t *testing.T) {
	backend := testsupport.Start(t)
	backend.SignUp("player").Connect()

	response, err := http.Get(backend.MetricsURL + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	assert.Contains(t, string(metrics), "fivestack_socket_connections 1")
	assert.Contains(t, string(metrics), `route="/auth/code",status="204"`)
	backend.NewClient().Get("/metrics").RequireError(api.ErrorCodeNotFound)
}

func TestInvitePageLinksToApp(t *testing.T) {
	response := testsupport.Start(t).NewClient().Get("/invite/abcd2345")

	response.RequireStatus(http.StatusOK)
	assert.Contains(t, string(response.Body), `href="fivestack://invite/ABCD2345"`)
}

func TestInvitePageOmitsMalformedCode(t *testing.T) {
	response := testsupport.Start(t).NewClient().Get("/invite/%3Cb%3E")

	response.RequireStatus(http.StatusNotFound)
	assert.NotContains(t, string(response.Body), "fivestack://")
}

func TestAssociationFilesNeedTheirSettings(t *testing.T) {
	backend := testsupport.Start(t)
	configured := backend.StartNode("ANDROID_CERTIFICATE_FINGERPRINTS=AA:BB,CC:DD", "APPLE_TEAM_ID=TEAM123456").NewClient()

	for path, expected := range map[string]string{
		"/.well-known/assetlinks.json":            `"package_name":"com.fivestack.app","sha256_cert_fingerprints":["AA:BB","CC:DD"]`,
		"/.well-known/apple-app-site-association": `"appIDs":["TEAM123456.com.fivestack.app"]`,
	} {
		backend.NewClient().Get(path).RequireError(api.ErrorCodeNotFound)
		assert.Contains(t, string(configured.Get(path).Body), expected)
	}
}

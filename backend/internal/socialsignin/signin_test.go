package socialsignin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

const email = "player@example.com"

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func decodeAccount(response testsupport.Response) api.Account {
	return testsupport.Decode[api.SignInResult](response, http.StatusOK).Account
}

func TestConfigListsEveryIssuer(t *testing.T) {
	b := testsupport.StartWithProviders(t, "OIDC_1_ID=second", "OIDC_1_NAME=Second", "OIDC_1_ISSUER=https://issuer.example",
		"OIDC_1_CLIENT_ID=client", "OIDC_1_EMAIL_DOMAINS=example.com")

	config := testsupport.Decode[api.BackendConfig](b.NewClient().Get("/config"), http.StatusOK)

	assert.Equal(t, []api.SignInProvider{{ID: "dev", Name: "Dev ID"}, {ID: "second", Name: "Second"}}, config.SignInProviders)
}

func TestFirstSignInCreatesAccountWithSession(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	client := b.NewClient()

	client.Tokens = testsupport.Decode[api.SignInResult](b.PostSocialSignIn("Player@Example.com"), http.StatusOK).Tokens

	account := testsupport.Decode[api.Account](client.Get("/me"), http.StatusOK)
	assert.Equal(t, email, account.Email)
	assert.Nil(t, account.Username)
}

func TestVerifiedEmailAttachesToExistingAccount(t *testing.T) {
	for name, claim := range map[string]any{"boolean": true, "string": "true"} {
		t.Run(name, func(t *testing.T) {
			b := testsupport.StartWithProviders(t)
			existing := b.SignUp("player")
			b.Providers.Issuer.OverrideClaims(map[string]any{"email_verified": claim})

			assert.Equal(t, existing.Account.ID, decodeAccount(b.PostSocialSignIn(email)).ID)
		})
	}
}

func TestUnverifiedEmailNeitherAttachesNorCreates(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	b.SignUp("player")

	for _, claim := range []any{false, "false", nil, 1, []any{true}} {
		b.Providers.Issuer.OverrideClaims(map[string]any{"email_verified": claim})
		b.PostSocialSignIn(email).RequireError(api.ErrorCodeEmailNotVerified)
		b.PostSocialSignIn("new@example.com").RequireError(api.ErrorCodeEmailNotVerified)
	}

	assert.Equal(t, []int{1, 0}, []int{b.CountRows("users"), b.CountRows("social_identities")})
}

func TestIssuerIsTrustedOnlyForItsDomains(t *testing.T) {
	b := testsupport.StartWithProviders(t, "OIDC_0_EMAIL_DOMAINS=studio.example, Clan.example")

	b.PostSocialSignIn("player@clan.example").RequireSuccess()
	b.PostSocialSignIn("player@otherclan.example").RequireError(api.ErrorCodeEmailNotVerified)
}

func TestIdentityKeepsAccountWhenItsEmailChanges(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	first := decodeAccount(b.PostSocialSignIn(email))
	b.SignUp("other")

	b.Providers.Issuer.OverrideClaims(map[string]any{"email": "other@example.com"})

	assert.Equal(t, first.ID, decodeAccount(b.PostSocialSignIn(email)).ID)
}

func TestInvalidIDTokenIsRejected(t *testing.T) {
	b := testsupport.StartWithProviders(t)

	for _, claims := range []map[string]any{
		{"nonce": "other"},
		{"nonce": nil},
		{"aud": "other-client"},
		{"azp": "other-client"},
		{"iss": "https://other.example"},
		{"exp": b.Clock.Now().Add(-time.Minute).Unix()},
		{"sub": ""},
	} {
		b.Providers.Issuer.OverrideClaims(claims)
		b.PostSocialSignIn(email).RequireError(api.ErrorCodeAuthorizationFailed)
	}

	assert.Zero(t, b.CountRows("users"))
}

func TestUnreachableIssuerIsReported(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	b.ProviderServer.Close()

	response := b.NewClient().Post("/auth/social", api.SocialSignInStart{ProviderID: providers.IssuerID, ReturnURL: testsupport.ReturnURL})

	response.RequireError(api.ErrorCodeProviderUnavailable)
}

func TestSuspendedAccountIsRefused(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	b.PostSocialSignIn(email).RequireSuccess()

	b.Execute("UPDATE users SET suspended_until = $1", b.Clock.Now().Add(time.Hour))

	b.PostSocialSignIn(email).RequireError(api.ErrorCodeAccountSuspended)
}

func TestDeletedAccountIsRestoredWithSameCode(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	client := b.SignUp("player")
	client.DeleteAccount()
	result := b.Authorize(b.StartSocialSignIn(), email)

	b.VerifySocialSignIn(result, false).RequireError(api.ErrorCodeAccountDeleted)

	assert.Equal(t, client.Account.ID, decodeAccount(b.VerifySocialSignIn(result, true)).ID)
}

func TestIdentityGetsNewAccountAfterGracePeriod(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	client := b.SignUp("player")
	b.PostSocialSignIn(email).RequireSuccess()
	client.DeleteAccount()

	b.Clock.Advance(30 * 24 * time.Hour)

	assert.NotEqual(t, client.Account.ID, decodeAccount(b.VerifySocialSignIn(b.Authorize(b.StartSocialSignIn(), email), true)).ID)
}

package oauthflow_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

const email = "player@example.com"

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func requireNoRedirect(t *testing.T, response testsupport.Response) {
	t.Helper()
	response.RequireStatus(http.StatusBadRequest)
	assert.Empty(t, response.Header.Get("Location"))
}

func TestUnknownStateIsExplainedInVisitorsLanguage(t *testing.T) {
	client := testsupport.StartWithProviders(t).NewClient()
	client.Header.Set("Accept-Language", "de")

	response := client.Get("/oauth/callback/" + providers.IssuerID + "?state=unknown")

	assert.Contains(t, string(response.Body), "<h1>Dieser Link funktioniert nicht mehr</h1>")
}

func TestUnlistedReturnURLIsRefused(t *testing.T) {
	b := testsupport.StartWithProviders(t)

	for _, returnURL := range []string{"", "https://other.example/oauth", testsupport.ReturnURL + ".other", testsupport.ReturnURL + "?a=b"} {
		request := api.SocialSignInStart{ProviderID: providers.IssuerID, ReturnURL: returnURL}
		b.NewClient().Post("/auth/social", request).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestWrongStateIsRejected(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	flow := b.StartSocialSignIn()
	callback := b.AnswerConsent(flow.AuthorizationURL, "allow", email)

	requireNoRedirect(t, b.NewClient().Get(strings.Replace(callback, flow.ID, "other", 1)))
}

func TestStateIsSingleUse(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	callback := b.AnswerConsent(b.StartSocialSignIn().AuthorizationURL, "allow", email)
	b.OpenCallback(callback)

	requireNoRedirect(t, b.NewClient().Get(callback))
}

func TestStateIsRejectedAtCallbackOfAnotherProvider(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	callback := b.AnswerConsent(b.StartSocialSignIn().AuthorizationURL, "allow", email)

	requireNoRedirect(t, b.NewClient().Get(strings.Replace(callback, "sign-in/dev", "link/game", 1)))
}

func TestCallbackAcceptsFormPost(t *testing.T) {
	b := testsupport.StartWithProviders(t, "OIDC_0_RESPONSE_MODE=form_post")
	flow := b.StartSocialSignIn()
	path, form, _ := strings.Cut(b.AnswerConsent(flow.AuthorizationURL, "allow", email), "?")
	browser := b.NewClient()
	browser.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response := browser.Post(path, form)

	assert.Contains(t, flow.AuthorizationURL, "response_mode=form_post")
	assert.Contains(t, response.Header.Get("Location"), testsupport.ReturnURL+"?code=")
}

func TestDeclinedConsentReturnsToApp(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	flow := b.StartSocialSignIn()

	query := b.OpenCallback(b.AnswerConsent(flow.AuthorizationURL, "deny", ""))

	assert.Equal(t, "error=authorization_denied&flow="+flow.ID, query.Encode())
}

func TestWrongVerifierIsRejectedWithoutUsingCode(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	result := b.Authorize(b.StartSocialSignIn(), email)

	for _, verifier := range []string{"", b.StartSocialSignIn().Verifier} {
		b.VerifySocialSignIn(api.BrowserFlowResult{Code: result.Code, Verifier: verifier}, false).RequireError(api.ErrorCodeAuthorizationExpired)
	}

	b.VerifySocialSignIn(result, false).RequireSuccess()
}

func TestVerifierWithoutCodeIsRejected(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	flow := b.StartSocialSignIn()
	b.Authorize(flow, email)

	response := b.VerifySocialSignIn(api.BrowserFlowResult{Code: flow.ID, Verifier: flow.Verifier}, false)

	response.RequireError(api.ErrorCodeAuthorizationExpired)
}

func TestProviderCodeOfAnotherFlowIsRejected(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	first, second := b.StartSocialSignIn(), b.StartSocialSignIn()
	callback := strings.Replace(b.AnswerConsent(first.AuthorizationURL, "allow", email), first.ID, second.ID, 1)

	result := api.BrowserFlowResult{Code: b.OpenCallback(callback).Get("code"), Verifier: second.Verifier}

	b.VerifySocialSignIn(result, false).RequireError(api.ErrorCodeAuthorizationFailed)
}

func TestCodeIsSingleUse(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	result := b.Authorize(b.StartSocialSignIn(), email)

	responses := testsupport.RunConcurrently(4, func(int) testsupport.Response { return b.VerifySocialSignIn(result, false) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeAuthorizationExpired: 3}, testsupport.CountOutcomes(responses))
}

func TestFlowExpiresAfterTenMinutes(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	result := b.Authorize(b.StartSocialSignIn(), email)

	b.Clock.Advance(10 * time.Minute)

	b.VerifySocialSignIn(result, false).RequireError(api.ErrorCodeAuthorizationExpired)
}

func TestLinkIsFinishedOnlyByUserWhoStartedIt(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	clients := b.SignUpMany(2)
	result := b.Authorize(clients[0].StartLink(api.LinkProviderGame), "gamer")

	clients[1].Put(testsupport.GetLinkPath(api.LinkProviderGame), result).RequireError(api.ErrorCodeAuthorizationExpired)

	assert.Zero(t, b.CountRows("linked_accounts"))
}

package testsupport

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/linkedaccount"
)

// ReturnURL is the default of OAUTH_RETURN_URLS.
const ReturnURL = "com.fivestack.app://oauth"

// StartWithProviders is Start with an issuer, a game store and a music service.
func StartWithProviders(t *testing.T, settings ...string) *Backend {
	t.Helper()
	b := startServices(t)
	routes := http.NewServeMux()
	b.ProviderServer = httptest.NewServer(routes)
	t.Cleanup(b.ProviderServer.Close)
	var err error
	b.Providers, err = providers.NewSet(b.ProviderServer.Listener.Addr().String(), b.Clock)
	require.NoError(t, err)
	b.Providers.Mount(routes)

	var defaults []string
	for name, value := range b.Providers.GetEnvironment() {
		defaults = append(defaults, name+"="+value)
	}
	b.Node = b.StartNode(slices.Concat(defaults, settings)...)
	return b
}

// AnswerConsent submits a provider's consent page with the decision "allow" or "deny". It returns the
// path and the query of the callback to which the provider redirects.
func (b *Backend) AnswerConsent(authorizationURL, decision, account string) string {
	b.t.Helper()
	response, err := b.httpClient.PostForm(authorizationURL, url.Values{"decision": {decision}, "account": {account}})
	require.NoError(b.t, err)
	defer response.Body.Close()
	callback, isOwn := strings.CutPrefix(response.Header.Get("Location"), PublicURL)
	require.True(b.t, isOwn, "status %d, location %q", response.StatusCode, callback)
	return callback
}

// OpenCallback opens a callback as a browser would, and returns the query of the return URL.
func (b *Backend) OpenCallback(callback string) url.Values {
	b.t.Helper()
	response := b.NewClient().Get(callback)
	response.RequireStatus(http.StatusSeeOther)
	returnURL, encodedQuery, _ := strings.Cut(response.Header.Get("Location"), "?")
	require.Equal(b.t, ReturnURL, returnURL)
	query, err := url.ParseQuery(encodedQuery)
	require.NoError(b.t, err)
	return query
}

// Authorize takes a flow through the browser as account, and returns what finishes it.
func (b *Backend) Authorize(flow api.BrowserFlow, account string) api.BrowserFlowResult {
	b.t.Helper()
	query := b.OpenCallback(b.AnswerConsent(flow.AuthorizationURL, "allow", account))
	require.Equal(b.t, flow.ID, query.Get("flow"))
	return api.BrowserFlowResult{Code: query.Get("code"), Verifier: flow.Verifier}
}

// StartSocialSignIn starts a flow at the issuer.
func (b *Backend) StartSocialSignIn() api.BrowserFlow {
	b.t.Helper()
	request := api.SocialSignInStart{ProviderID: providers.IssuerID, ReturnURL: ReturnURL}
	return Decode[api.BrowserFlow](b.NewClient().Post("/auth/social", request), http.StatusOK)
}

// VerifySocialSignIn submits the result of a flow.
func (b *Backend) VerifySocialSignIn(result api.BrowserFlowResult, shouldRestore bool) Response {
	return b.NewClient().Post("/auth/social/verify", api.SocialSignInVerification{
		Code: result.Code, Verifier: result.Verifier, DeviceName: "Test phone", ShouldRestore: shouldRestore,
	})
}

// PostSocialSignIn runs a whole sign-in as the issuer's user with email.
func (b *Backend) PostSocialSignIn(email string) Response {
	b.t.Helper()
	return b.VerifySocialSignIn(b.Authorize(b.StartSocialSignIn(), email), false)
}

// GetLinkPath returns the path of the caller's linked account at provider.
func GetLinkPath(provider api.LinkProvider) string {
	return "/me/linked-accounts/" + string(provider)
}

// StartLink starts a flow at provider.
func (c *Client) StartLink(provider api.LinkProvider) api.BrowserFlow {
	c.t.Helper()
	request := api.AccountLinkStart{ReturnURL: ReturnURL}
	return Decode[api.BrowserFlow](c.Post(GetLinkPath(provider)+"/authorization", request), http.StatusOK)
}

// LinkAccount links the client to account at provider, and waits for the first poll.
func (c *Client) LinkAccount(provider api.LinkProvider, account string) api.LinkedAccount {
	c.t.Helper()
	backend := c.node.backend
	result := backend.Authorize(c.StartLink(provider), account)
	link := Decode[api.LinkedAccount](c.Put(GetLinkPath(provider), result), http.StatusOK)
	backend.WaitForIdleQueue()
	return link
}

// PollProviders polls the linked accounts that are due.
func (b *Backend) PollProviders() {
	b.t.Helper()
	b.EnqueueTask(linkedaccount.PollTask)
	b.WaitForIdleQueue()
}

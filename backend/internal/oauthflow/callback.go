package oauthflow

import (
	"context"
	"crypto/rand"
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/translation"
)

// CallbackPath is where the handler of NewCallbackHandler must be mounted.
const CallbackPath = "/oauth/callback"

const maxFormBytes = 16 << 10

var (
	//go:embed expired.html
	expiredPageSource string
	expiredPage       = template.Must(template.New("expired").Parse(expiredPageSource))
)

// GetCallbackURL returns the redirect URI to register with a provider. Each provider has its own,
// so that the response of one cannot finish a flow of another.
func (s *Store) GetCallbackURL(provider string) string {
	return s.CallbackOrigin + CallbackPath + "/" + provider
}

// NewCallbackHandler returns the handler of the providers' redirects.
func (s *Store) NewCallbackHandler(logger *slog.Logger) http.Handler {
	serveCallback := func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("Referrer-Policy", "no-referrer")
		r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
		_ = r.ParseForm() // A malformed form has no valid state.
		ctx, cancel := api.NewOperationContext(r.Context())
		defer cancel()

		location, err := s.acceptResponse(ctx, chi.URLParam(r, "*"), r.Form)
		if err != nil {
			// Without a flow there is no return URL that can be trusted.
			w.Header().Set("Content-Type", "text/html; charset=utf-8")
			w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'")
			page := translation.NegotiatePage(w, r)
			w.WriteHeader(api.ExposeError(ctx, logger, "OAuth callback", err).HTTPStatus())
			_ = expiredPage.Execute(w, page) // Fails only when the client has disconnected.
			return
		}
		http.Redirect(w, r, location, http.StatusSeeOther)
	}
	router := chi.NewRouter()
	router.Get("/*", serveCallback)
	router.Post("/*", serveCallback) // response_mode=form_post
	return router
}

// acceptResponse uses up the state of a provider's response, and returns where the browser goes next.
func (s *Store) acceptResponse(ctx context.Context, provider string, response url.Values) (string, error) {
	state := response.Get("state")
	flow, err := s.take(ctx, s.getKey("state", provider, state))
	if err != nil {
		return "", err
	}
	query := url.Values{"flow": {state}}
	switch flow.ProviderCode = response.Get("code"); {
	case response.Get("error") == "access_denied":
		query.Set("error", string(api.ErrorCodeAuthorizationDenied))
	case flow.ProviderCode == "":
		query.Set("error", string(api.ErrorCodeAuthorizationFailed))
	default:
		query.Set("code", rand.Text())
		err = s.Keep(ctx, query.Get("code"), flow)
	}
	return flow.ReturnURL + "?" + query.Encode(), err
}

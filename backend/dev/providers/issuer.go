package providers

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
	"github.com/oauth2-proxy/mockoidc"
)

// IssuerID is the id of the issuer in the settings.
const IssuerID = "dev"

const issuerName = "Dev ID"

// Issuer is mockoidc behind a page that asks for an email address.
type Issuer struct {
	mutex          sync.Mutex
	mock           *mockoidc.MockOIDC
	clock          clockwork.Clock
	claimOverrides map[string]any
}

func newIssuer(address string, clock clockwork.Clock) (*Issuer, error) {
	mock, err := mockoidc.NewServer(nil)
	if err != nil {
		return nil, fmt.Errorf("create issuer: %w", err)
	}
	mock.ClientID, mock.ClientSecret = clientID, clientSecret
	mock.Server = &http.Server{Addr: address} // mockoidc builds its URLs from it.
	return &Issuer{mock: mock, clock: clock}, nil
}

// OverrideClaims replaces claims in the ID tokens of later authorizations.
func (i *Issuer) OverrideClaims(claims map[string]any) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.claimOverrides = claims
}

func (i *Issuer) getEnvironment() map[string]string {
	return map[string]string{
		"OIDC_0_ID": IssuerID, "OIDC_0_NAME": issuerName, "OIDC_0_ISSUER": i.mock.Issuer(),
		"OIDC_0_CLIENT_ID": clientID, "OIDC_0_CLIENT_SECRET": clientSecret, "OIDC_0_EMAIL_DOMAINS": "*",
	}
}

func (i *Issuer) newRouter() http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc(mockoidc.DiscoveryEndpoint, i.mock.Discovery)
	routes.HandleFunc(mockoidc.JWKSEndpoint, i.mock.JWKS)
	routes.Handle(mockoidc.AuthorizationEndpoint, newConsentHandler(issuerName, "Email", i.authorize))
	routes.HandleFunc(mockoidc.TokenEndpoint, func(w http.ResponseWriter, r *http.Request) {
		i.mock.FastForward(i.clock.Now().Sub(i.mock.Now()))
		i.mock.Token(w, r)
	})
	return routes
}

func (i *Issuer) authorize(w http.ResponseWriter, r *http.Request, email string) {
	subject := fmt.Sprintf("%.8x", sha256.Sum256([]byte(email)))
	i.mock.QueueUser(issuerUser{MockUser: &mockoidc.MockUser{Subject: subject, Email: email}, overrides: i.claimOverrides})
	i.mock.Authorize(w, r)
}

type issuerUser struct {
	*mockoidc.MockUser
	overrides map[string]any
}

func (u issuerUser) Claims(_ []string, base *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	claims := jwt.MapClaims{
		"iss": base.Issuer, "sub": base.Subject, "aud": base.Audience, "exp": base.ExpiresAt, "iat": base.IssuedAt,
		"nonce": base.Nonce, "email": u.Email, "email_verified": true,
	}
	maps.Copy(claims, u.overrides)
	return claims, nil
}

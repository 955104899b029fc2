// Package providers holds the stand-ins for an OpenID Connect issuer, a game store and a music
// service. Anyone can use any account at them.
package providers

import (
	_ "embed"
	"html/template"
	"maps"
	"net/http"
	"net/url"
	"sync"

	"github.com/jonboulle/clockwork"
	"github.com/oauth2-proxy/mockoidc"

	"fivestack/backend/internal/api"
)

const (
	clientID     = "fivestack-dev"
	clientSecret = "client-secret-for-development"
)

var (
	//go:embed consent.html
	consentPageSource string
	consentPage       = template.Must(template.New("consent").Parse(consentPageSource))
)

// Set is one of each provider.
type Set struct {
	Issuer   *Issuer
	Services map[api.LinkProvider]*Service
}

// NewSet returns the providers that will be served at address, a host and a port.
func NewSet(address string, clock clockwork.Clock) (*Set, error) {
	issuer, err := newIssuer(address, clock)
	return &Set{Issuer: issuer, Services: map[api.LinkProvider]*Service{
		api.LinkProviderGame:  newService(api.LinkProviderGame, gameStore, address, clock),
		api.LinkProviderMusic: newService(api.LinkProviderMusic, musicService, address, clock),
	}}, err
}

// Mount adds the routes of the providers to routes.
func (s *Set) Mount(routes *http.ServeMux) {
	routes.Handle(mockoidc.IssuerBase+"/", serialize(&s.Issuer.mutex, s.Issuer.newRouter()))
	for _, service := range s.Services {
		routes.Handle(service.path+"/", serialize(&service.mutex, service.newRouter()))
	}
}

// GetEnvironment returns the settings of a node that uses the providers.
func (s *Set) GetEnvironment() map[string]string {
	environment := s.Issuer.getEnvironment()
	for _, service := range s.Services {
		maps.Copy(environment, service.getEnvironment())
	}
	return environment
}

func serialize(mutex *sync.Mutex, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		mutex.Lock()
		defer mutex.Unlock()
		next.ServeHTTP(w, r)
	})
}

// newConsentHandler asks for an account under label, and calls allow with it unless the user declines.
func newConsentHandler(name, label string, allow func(w http.ResponseWriter, r *http.Request, account string)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		switch r.PostFormValue("decision") {
		case "allow":
			allow(w, r, r.PostFormValue("account"))
		case "deny":
			redirectToClient(w, r, "error", "access_denied")
		default:
			_ = consentPage.Execute(w, map[string]string{"Name": name, "Label": label}) // Fails only on a disconnection.
		}
	}
}

func redirectToClient(w http.ResponseWriter, r *http.Request, name, value string) {
	query := url.Values{"state": {r.FormValue("state")}, name: {value}}
	http.Redirect(w, r, r.FormValue("redirect_uri")+"?"+query.Encode(), http.StatusFound)
}

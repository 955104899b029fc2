package providers

import (
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/oauth2"

	"fivestack/backend/internal/api"
)

// AccessTokenLifetime is measured on the clock of the Set.
const AccessTokenLifetime = time.Hour

// Activity is a game or a track. Without a title, nothing is active.
type Activity struct {
	Title  string `json:"title"`
	Detail string `json:"detail"`
}

// Reply replaces the answer to the activity requests of an account.
type Reply struct {
	Status     int
	RetryAfter string
	Body       string
}

// Service is a game store or a music service behind OAuth 2.0. Its tokens encode their account, so
// they survive a restart of the dev backend.
type Service struct {
	format
	kind    api.LinkProvider
	address string
	path    string
	clock   clockwork.Clock

	mutex          sync.Mutex
	authorizations map[string]authorization
	accounts       map[string]accountState
	pollCount      int
}

type authorization struct{ account, challenge string }

type accountState struct {
	activity       Activity
	reply          *Reply
	isGrantExpired bool
}

func newService(kind api.LinkProvider, replies format, address string, clock clockwork.Clock) *Service {
	return &Service{
		format: replies, kind: kind, address: address, path: "/dev/providers/" + string(kind), clock: clock,
		authorizations: map[string]authorization{}, accounts: map[string]accountState{},
	}
}

// GetRefreshToken returns the refresh token of an account.
func GetRefreshToken(account string) string {
	return "refresh-token.0." + hex.EncodeToString([]byte(account))
}

// SetActivity sets what an account is playing, and removes its Reply.
func (s *Service) SetActivity(account string, activity Activity) {
	s.editAccount(account, func(state *accountState) { state.activity, state.reply = activity, nil })
}

// SetReply replaces the activity replies of an account.
func (s *Service) SetReply(account string, reply Reply) {
	s.editAccount(account, func(state *accountState) { state.reply = &reply })
}

// ExpireGrant rejects the tokens of an account until it is authorized again.
func (s *Service) ExpireGrant(account string) {
	s.editAccount(account, func(state *accountState) { state.isGrantExpired = true })
}

// IsGrantExpired reports whether the grant of an account has expired or was revoked.
func (s *Service) IsGrantExpired(account string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.accounts[account].isGrantExpired
}

// CountPolls returns the number of activity requests so far.
func (s *Service) CountPolls() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.pollCount
}

func (s *Service) editAccount(account string, edit func(*accountState)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state := s.accounts[account]
	edit(&state)
	s.accounts[account] = state
}

func (s *Service) getEnvironment() map[string]string {
	baseURL := "http://" + s.address + s.path
	settings := map[string]string{
		"NAME": s.name, "CLIENT_ID": clientID, "CLIENT_SECRET": clientSecret,
		"AUTHORIZATION_URL": baseURL + "/authorize", "TOKEN_URL": baseURL + "/token", "REVOCATION_URL": baseURL + "/revoke",
		"PROFILE_URL": baseURL + "/profile", "ACTIVITY_URL": baseURL + "/activity/{id}",
	}
	maps.Copy(settings, s.settings)
	environment := map[string]string{}
	for name, value := range settings {
		environment["LINK_"+strings.ToUpper(string(s.kind))+"_"+name] = value
	}
	return environment
}

func (s *Service) newRouter() http.Handler {
	routes := http.NewServeMux()
	routes.Handle(s.path+"/authorize", newConsentHandler(s.name, "Account name", s.authorize))
	routes.HandleFunc("POST "+s.path+"/token", s.serveToken)
	routes.HandleFunc("POST "+s.path+"/revoke", s.serveRevocation)
	routes.HandleFunc("GET "+s.path+"/activity/{id}", s.serveActivity)
	routes.HandleFunc("GET "+s.path+"/profile", func(w http.ResponseWriter, r *http.Request) {
		if account, isValid := s.authenticate(w, r); isValid {
			s.writeProfile(w, account)
		}
	})
	return routes
}

func (s *Service) authorize(w http.ResponseWriter, r *http.Request, account string) {
	code, state := rand.Text(), s.accounts[account]
	state.isGrantExpired = false
	s.accounts[account], s.authorizations[code] = state, authorization{account, r.FormValue("code_challenge")}
	redirectToClient(w, r, "code", code)
}

// serveToken issues a refresh token only for a code, as some services do.
func (s *Service) serveToken(w http.ResponseWriter, r *http.Request) {
	if !authenticateClient(w, r) {
		return
	}
	reply := object{"token_type": "Bearer", "expires_in": AccessTokenLifetime.Seconds()}
	account, _ := parseToken(r.PostFormValue("refresh_token"))
	if granted, ok := s.authorizations[r.PostFormValue("code")]; ok &&
		granted.challenge == oauth2.S256ChallengeFromVerifier(r.PostFormValue("code_verifier")) {
		delete(s.authorizations, r.PostFormValue("code"))
		account, reply["refresh_token"] = granted.account, GetRefreshToken(granted.account)
	}
	if account == "" || s.accounts[account].isGrantExpired {
		api.WriteJSON(w, http.StatusBadRequest, object{"error": "invalid_grant"})
		return
	}
	reply["access_token"] = fmt.Sprintf("access-token.%d.%x", s.clock.Now().Add(AccessTokenLifetime).Unix(), account)
	api.WriteJSON(w, http.StatusOK, reply)
}

func (s *Service) serveRevocation(w http.ResponseWriter, r *http.Request) {
	if !authenticateClient(w, r) {
		return
	}
	account, _ := parseToken(r.PostFormValue("token"))
	state := s.accounts[account]
	state.isGrantExpired = true
	s.accounts[account] = state
}

// authenticateClient answers 401 unless the request has the client's credentials.
func authenticateClient(w http.ResponseWriter, r *http.Request) bool {
	id, secret, _ := r.BasicAuth()
	isValid := id == clientID && secret == clientSecret
	if !isValid {
		api.WriteJSON(w, http.StatusUnauthorized, object{"error": "invalid_client"})
	}
	return isValid
}

func (s *Service) serveActivity(w http.ResponseWriter, r *http.Request) {
	s.pollCount++
	account, isValid := s.authenticate(w, r)
	switch state := s.accounts[account]; {
	case !isValid:
	case r.PathValue("id") != strconv.FormatUint(GetAccountID(account), 10):
		w.WriteHeader(http.StatusNotFound)
	case state.reply != nil:
		w.Header().Set("Retry-After", state.reply.RetryAfter)
		w.WriteHeader(state.reply.Status)
		_, _ = io.WriteString(w, state.reply.Body) // Fails only when the client has disconnected.
	default:
		s.writeActivity(w, state.activity)
	}
}

// authenticate answers 401 unless the request has a current access token.
func (s *Service) authenticate(w http.ResponseWriter, r *http.Request) (account string, isValid bool) {
	account, expiresAt := parseToken(r.Header.Get("Authorization"))
	if isValid = s.clock.Now().Before(expiresAt) && !s.accounts[account].isGrantExpired; !isValid {
		w.WriteHeader(http.StatusUnauthorized)
	}
	return account, isValid
}

// parseToken reads KIND.EXPIRY.ACCOUNT. A malformed token has no account.
func parseToken(token string) (account string, expiresAt time.Time) {
	_, fields, _ := strings.Cut(token, ".")
	var seconds int64
	_, _ = fmt.Sscanf(fields, "%d.%x", &seconds, &account)
	return account, time.Unix(seconds, 0)
}

// Package oauthflow runs an OAuth 2.0 authorization through the phone's system browser.
//
// The app starts a flow and receives its PKCE verifier, which the backend does not keep. The
// provider's callback turns the flow's state into a single-use code, and redirects to the app. Only
// a caller with both the code and the verifier can finish, so neither an app that intercepts the
// redirect nor a user who sends their authorization URL to someone else gains anything.
package oauthflow

import (
	"context"
	"crypto/cipher"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/oauth2"

	"fivestack/backend/internal/api"
)

const lifetime = 10 * time.Minute

// ErrExpired is the result of every code and verifier that do not identify a current flow.
var ErrExpired = api.NewError(api.ErrorCodeAuthorizationExpired, "code is unknown, used or expired, or verifier is wrong")

// Flow is one authorization in progress.
type Flow struct {
	// Provider is the last part of the callback's path, such as "link/game".
	Provider string
	// Owner names the purpose and the user, if any, that can finish the flow.
	Owner     string
	ReturnURL string
	// Nonce is sent to an OpenID Connect issuer.
	Nonce string
	// Result is free for the caller's use across Keep.
	Result json.RawMessage `json:",omitempty"`

	// The remaining fields are set by Store.
	Challenge    string
	ProviderCode string
	ExpiresAt    time.Time
}

// Store keeps flows in Redis, encrypted and under hashed keys.
type Store struct {
	Redis      *redis.Client
	KeyPrefix  string
	Clock      clockwork.Clock
	Cipher     cipher.AEAD
	ReturnURLs []string
	// CallbackOrigin is where a browser reaches this backend, without a trailing slash.
	CallbackOrigin string
}

// Start stores flow. createURL returns the provider's authorization URL for a state and a verifier.
func (s *Store) Start(ctx context.Context, flow Flow, createURL func(state, verifier string) string) (api.BrowserFlow, error) {
	if !slices.Contains(s.ReturnURLs, flow.ReturnURL) {
		return api.BrowserFlow{}, api.NewError(api.ErrorCodeInvalidRequest, "returnUrl is not one of OAUTH_RETURN_URLS")
	}
	state, verifier := rand.Text(), oauth2.GenerateVerifier()
	flow.Challenge, flow.ExpiresAt = oauth2.S256ChallengeFromVerifier(verifier), s.Clock.Now().Add(lifetime)
	if err := s.put(ctx, s.getKey("state", flow.Provider, state), flow); err != nil {
		return api.BrowserFlow{}, err
	}
	return api.BrowserFlow{ID: state, AuthorizationURL: createURL(state, verifier), Verifier: verifier}, nil
}

// Finish removes and returns the flow of a result. A wrong owner or verifier leaves it in place.
func (s *Store) Finish(ctx context.Context, owner string, result api.BrowserFlowResult) (Flow, error) {
	return s.take(ctx, s.getKey("code", owner, result.Code, oauth2.S256ChallengeFromVerifier(result.Verifier)))
}

// Keep makes code finish flow, until the flow expires.
func (s *Store) Keep(ctx context.Context, code string, flow Flow) error {
	return s.put(ctx, s.getKey("code", flow.Owner, code, flow.Challenge), flow)
}

func (s *Store) put(ctx context.Context, key string, flow Flow) error {
	plaintext, err := json.Marshal(flow)
	if err != nil {
		return fmt.Errorf("encode flow: %w", err)
	}
	if err := s.Redis.Set(ctx, key, s.Cipher.Seal(nil, nil, plaintext, []byte(key)), lifetime).Err(); err != nil {
		return fmt.Errorf("store flow: %w", err)
	}
	return nil
}

func (s *Store) take(ctx context.Context, key string) (Flow, error) {
	ciphertext, err := s.Redis.GetDel(ctx, key).Bytes()
	if errors.Is(err, redis.Nil) {
		return Flow{}, ErrExpired
	}
	if err != nil {
		return Flow{}, fmt.Errorf("take flow: %w", err)
	}
	plaintext, err := s.Cipher.Open(nil, nil, ciphertext, []byte(key))
	if err != nil {
		return Flow{}, ErrExpired // TOKEN_SECRET has changed.
	}
	var flow Flow
	if err := json.Unmarshal(plaintext, &flow); err != nil {
		return Flow{}, fmt.Errorf("decode flow: %w", err)
	}
	if !s.Clock.Now().Before(flow.ExpiresAt) {
		return Flow{}, ErrExpired
	}
	return flow, nil
}

func (s *Store) getKey(parts ...string) string {
	return fmt.Sprintf("%soauth:%x", s.KeyPrefix, sha256.Sum256(fmt.Appendf(nil, "%q", parts)))
}

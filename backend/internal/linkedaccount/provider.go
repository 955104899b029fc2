package linkedaccount

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Provider is a game store or a music service.
type Provider interface {
	// GetName returns the name that users know the service by.
	GetName() string
	CreateAuthorizationURL(state, verifier string) string
	// Connect exchanges an authorization code for the tokens and the account that granted it.
	Connect(ctx context.Context, code, verifier string) (Tokens, Account, error)
	// FetchActivity returns the zero Activity when nothing is active or the profile is private.
	FetchActivity(ctx context.Context, tokens Tokens, accountID string) (Activity, error)
	// Refresh replaces tokens after ErrAccessTokenExpired.
	Refresh(ctx context.Context, tokens Tokens) (Tokens, error)
	// Revoke ends the grant of tokens, if the service offers that.
	Revoke(ctx context.Context, tokens Tokens) error
}

// Tokens are the credentials of a linked account.
type Tokens struct {
	AccessToken  string `json:"accessToken"`
	RefreshToken string `json:"refreshToken"`
}

// Account is a user of a provider. Name can be empty.
type Account struct {
	ID, Name string
}

// Activity is a current game or track.
type Activity struct {
	Title, Detail string
}

// The errors of a Provider that have a remedy.
var (
	ErrAccessTokenExpired = errors.New("access token was rejected")
	ErrGrantExpired       = errors.New("grant has ended")
)

// RateLimitError means that the provider takes no request for any user until Delay has passed.
type RateLimitError struct {
	Delay time.Duration
}

func (e RateLimitError) Error() string {
	return fmt.Sprintf("provider is rate limited for %s", e.Delay)
}

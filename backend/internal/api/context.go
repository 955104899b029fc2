package api

import (
	"context"
	"time"

	"github.com/google/uuid"
)

const operationTimeout = 10 * time.Second

// NewOperationContext returns the context of one request or socket event. It has a timeout but
// outlives the client's connection: canceling a write could commit it and still skip its event.
func NewOperationContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), operationTimeout)
}

// Caller identifies the author of an authenticated request or socket event.
type Caller struct {
	SessionID  uuid.UUID
	UserID     uuid.UUID
	Username   string
	Appearance Appearance
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller of an authenticated operation. It panics in a public one.
func GetCaller(ctx context.Context) Caller {
	return ctx.Value(callerKey{}).(Caller)
}

// ToUser returns the caller as other users see them.
func (c Caller) ToUser() User {
	return User{ID: c.UserID, Username: c.Username, Appearance: c.Appearance}
}

// RequireUsername fails until the caller has completed sign-up.
func (c Caller) RequireUsername() error {
	if c.Username == "" {
		return NewError(ErrorCodeUsernameRequired, "set a username with PATCH /me first")
	}
	return nil
}

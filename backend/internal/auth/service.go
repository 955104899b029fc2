// Package auth signs users in by emailed code or social identity, and manages their sessions.
package auth

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/task"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	errCodeIncorrect = api.NewError(api.ErrorCodeCodeIncorrect, "code is incorrect")
	errCodeExpired   = api.NewError(api.ErrorCodeCodeExpired, "code is expired, used or out of attempts")
)

// Limiter admits or refuses one action of a subject.
type Limiter interface {
	Admit(ctx context.Context, subject string) error
}

// Mailer sends a plain-text email.
type Mailer interface {
	Send(ctx context.Context, to, subject, body string) error
}

// Service implements sign-in and sessions.
type Service struct {
	DB               *database.DB
	Clock            clockwork.Clock
	Events           *event.Bus
	Tasks            *task.Queue
	Mailer           Mailer
	Keys             Keys
	CodeEmailLimiter Limiter
	CodeIPLimiter    Limiter
	VerifyIPLimiter  Limiter
	ConvertAccount   func(database.User) api.Account
}

// RequestCode replaces the sign-in code of an address and queues its email.
func (s *Service) RequestCode(ctx context.Context, clientIP netip.Addr, request api.SignInCodeRequest) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.CodeIPLimiter.Admit(ctx, GetIPSubject(clientIP)); err != nil {
		return err
	}
	// The subject becomes part of a Redis key, which must not hold the address.
	if err := s.CodeEmailLimiter.Admit(ctx, hex.EncodeToString(s.hashCode(email, ""))); err != nil {
		return err
	}

	locale := api.LocaleEn
	if request.Locale != nil {
		locale = *request.Locale
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	err = s.DB.ReplaceSignInCode(ctx, database.ReplaceSignInCodeParams{
		Email:     email,
		CodeHash:  s.hashCode(email, code),
		Locale:    string(locale),
		ExpiresAt: s.Clock.Now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return s.enqueueCodeEmail(ctx, codeEmail{To: email, Code: code, Locale: locale})
}

// VerifyCode exchanges a sign-in code for a session. It creates the account on first use.
func (s *Service) VerifyCode(
	ctx context.Context, clientIP netip.Addr, request api.SignInVerification,
) (api.SignInResult, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return api.SignInResult{}, err
	}
	code, err := normalizeCode(request.Code)
	if err != nil {
		return api.SignInResult{}, err
	}
	if err := s.VerifyIPLimiter.Admit(ctx, GetIPSubject(clientIP)); err != nil {
		return api.SignInResult{}, err
	}
	codeHash := s.hashCode(email, code)
	if err := s.attemptCode(ctx, email, codeHash); err != nil {
		return api.SignInResult{}, err
	}

	options := SignInOptions{DeviceName: request.DeviceName, ShouldRestore: request.ShouldRestore}
	result, err := s.signIn(ctx, options, func(tx *database.Queries) (database.User, error) {
		locale, err := tx.ConsumeSignInCode(ctx, database.ConsumeSignInCodeParams{Email: email, CodeHash: codeHash})
		if database.IsNoRows(err) {
			return database.User{}, errCodeExpired // A concurrent request used or replaced the code.
		}
		if err != nil {
			return database.User{}, fmt.Errorf("consume sign-in code: %w", err)
		}
		return s.ensureUser(ctx, tx, email, locale)
	})
	if IsAccountRefusal(err) {
		refund := database.RefundSignInAttemptParams{Email: email, CodeHash: codeHash}
		err = cmp.Or(s.DB.RefundSignInAttempt(ctx, refund), err)
	}
	return result, err
}

// attemptCode counts the attempt outside any transaction, so a failure cannot roll the count back.
func (s *Service) attemptCode(ctx context.Context, email string, codeHash []byte) error {
	storedHash, err := s.DB.CountSignInAttempt(ctx, database.CountSignInAttemptParams{
		Email: email, Now: s.Clock.Now(), MaxAttempts: maxCodeAttempts,
	})
	if database.IsNoRows(err) {
		return errCodeExpired
	}
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if !hmac.Equal(storedHash, codeHash) {
		return errCodeIncorrect
	}
	return nil
}

// hashCode is keyed, because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	return computeMAC(s.Keys.signInCode, code+email)
}

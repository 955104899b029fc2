package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

var errEmailNotVerified = api.NewError(api.ErrorCodeEmailNotVerified, "identity has no verified address that its issuer is trusted for")

// SignInOptions holds what every kind of sign-in request has.
type SignInOptions struct {
	DeviceName    string
	ShouldRestore bool
}

// Identity is a user of an OpenID Connect issuer.
type Identity struct {
	Issuer, Subject string
	// VerifiedEmail is empty unless the issuer has verified an address that it is trusted for.
	VerifiedEmail string
}

// SignInWithIdentity creates a session for the account of identity. An unknown identity is attached
// to the account of its verified address, which is created with locale if needed.
func (s *Service) SignInWithIdentity(
	ctx context.Context, identity Identity, locale api.Locale, options SignInOptions,
) (api.SignInResult, error) {
	return s.signIn(ctx, options, func(tx *database.Queries) (database.User, error) {
		user, err := tx.LockUserByIdentity(ctx, database.LockUserByIdentityParams{
			Issuer: identity.Issuer, Subject: identity.Subject, Now: s.Clock.Now(),
		})
		if !database.IsNoRows(err) {
			return user, err
		}
		email, err := NormalizeEmail(identity.VerifiedEmail)
		if err != nil {
			return user, errEmailNotVerified
		}
		if user, err = s.ensureUser(ctx, tx, email, string(locale)); err != nil {
			return user, err
		}
		return user, tx.AttachIdentity(ctx, database.AttachIdentityParams{
			Issuer: identity.Issuer, Subject: identity.Subject, UserID: user.ID, Now: s.Clock.Now(),
		})
	})
}

// IsAccountRefusal reports whether a sign-in had valid credentials and failed on the state of the
// account. Such a sign-in leaves its credentials usable, unless it restored the account.
func IsAccountRefusal(err error) bool {
	apiErr, ok := errors.AsType[*api.Error](err)
	return ok && (apiErr.Code == api.ErrorCodeAccountSuspended || apiErr.Code == api.ErrorCodeAccountDeleted)
}

// signIn creates a session for the user whose row lockUser locks. The lock orders it with a
// concurrent deletion or suspension, so neither leaves a session behind.
func (s *Service) signIn(
	ctx context.Context, options SignInOptions, lockUser func(tx *database.Queries) (database.User, error),
) (api.SignInResult, error) {
	var user database.User
	var tokens api.TokenPair
	var suspensionErr error
	err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if user, err = lockUser(tx); err != nil {
			return err
		}
		if err := restoreIfDeleted(ctx, tx, user, options.ShouldRestore); err != nil {
			return err
		}
		if suspensionErr = s.checkSuspension(user); suspensionErr != nil {
			if user.ErasesAt != nil {
				return nil // The restoration commits, because the suspension can outlast the grace period.
			}
			return suspensionErr
		}
		tokens, err = s.createSession(ctx, tx, user.ID, options.DeviceName)
		return err
	})
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("sign in: %w", err)
	}
	if user.ErasesAt != nil {
		err = s.PublishRelationshipUpdate(ctx, user.ID)
	}
	if suspensionErr != nil {
		return api.SignInResult{}, cmp.Or(err, suspensionErr)
	}
	return api.SignInResult{Account: s.ConvertAccount(user), Tokens: tokens}, err
}

func (s *Service) checkSuspension(user database.User) error {
	if user.SuspendedUntil != nil && user.SuspendedUntil.After(s.Clock.Now()) {
		return &api.Error{Code: api.ErrorCodeAccountSuspended, Message: "account is suspended", EndsAt: user.SuspendedUntil}
	}
	return nil
}

func restoreIfDeleted(ctx context.Context, tx *database.Queries, user database.User, shouldRestore bool) error {
	switch {
	case user.ErasesAt == nil:
		return nil
	case shouldRestore:
		return tx.RestoreUser(ctx, user.ID)
	default:
		return &api.Error{
			Code: api.ErrorCodeAccountDeleted, Message: "account is deleted; set shouldRestore to restore it", EndsAt: user.ErasesAt,
		}
	}
}

// ensureUser locks the account of email, and creates it unless one exists that is active or restorable.
func (s *Service) ensureUser(ctx context.Context, tx *database.Queries, email, locale string) (database.User, error) {
	now := s.Clock.Now()
	if err := tx.ReleaseErasedEmail(ctx, database.ReleaseErasedEmailParams{Email: email, Now: now}); err != nil {
		return database.User{}, err
	}
	return tx.EnsureUser(ctx, database.EnsureUserParams{Email: email, Locale: locale, Now: now})
}

// PublishRelationshipUpdate announces that the deletion or the restoration of an account has
// changed the relationship lists that hold it.
func (s *Service) PublishRelationshipUpdate(ctx context.Context, userID uuid.UUID) error {
	otherIDs, err := s.DB.ListRelatedUserIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list related users: %w", err)
	}
	s.Events.PublishToAll(ctx, api.ConvertAll(otherIDs, event.UserTopic), event.RelationshipUpdate, api.UserReference{UserID: userID})
	return nil
}

package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// A session ends when it is not refreshed for this long.
	sessionIdleTimeout = 90 * 24 * time.Hour
)

var (
	errInvalidAccessToken = api.NewError(api.ErrorCodeUnauthorized, "access token is missing, invalid or expired")
	errSessionEnded       = api.NewError(api.ErrorCodeUnauthorized, "session has ended")
	errRefreshTokenReused = errors.New("refresh token reused after its successor")
)

// Authenticate returns the caller of an access token. It reads the session on every call, so a
// revocation takes effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (api.Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.Keys.accessToken, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return api.Caller{}, errInvalidAccessToken
	}
	sessionID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return api.Caller{}, errInvalidAccessToken
	}

	callers, err := s.ResolveSessions(ctx, []uuid.UUID{sessionID})
	if err != nil {
		return api.Caller{}, err
	}
	caller, isActive := callers[sessionID]
	if !isActive {
		return api.Caller{}, errSessionEnded
	}
	return caller, nil
}

// ResolveSessions returns the caller of each session that is still active, by session id.
func (s *Service) ResolveSessions(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]api.Caller, error) {
	rows, err := s.DB.ListActiveSessions(ctx, database.ListActiveSessionsParams{
		SessionIDs: sessionIDs, Now: s.Clock.Now(),
	})
	if err != nil {
		return nil, fmt.Errorf("list active sessions: %w", err)
	}
	callers := make(map[uuid.UUID]api.Caller, len(rows))
	for _, row := range rows {
		callers[row.SessionID] = api.Caller{
			SessionID: row.SessionID, UserID: row.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance),
		}
	}
	return callers, nil
}

// Refresh rotates a refresh token. The successor is derived from the token, so a repeated or
// concurrent refresh gets the same successor although only hashes are stored.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (api.TokenPair, error) {
	successor := base64.RawURLEncoding.EncodeToString(computeMAC(s.Keys.refreshToken, refreshToken))

	var tokens api.TokenPair
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		session, err := tx.LockSessionByRefreshToken(ctx, database.LockSessionByRefreshTokenParams{
			TokenHash: hashToken(refreshToken), Now: s.Clock.Now(),
		})
		if database.IsNoRows(err) {
			return errSessionEnded
		}
		if err != nil {
			return fmt.Errorf("lock session: %w", err)
		}
		successorGeneration := session.TokenGeneration + 1
		if successorGeneration < session.Generation {
			return errRefreshTokenReused
		}
		if err := s.storeRefreshToken(ctx, tx, session.ID, successorGeneration, successor); err != nil {
			return err
		}
		tokens, err = s.createTokenPair(session.ID, successor)
		return err
	})
	if errors.Is(err, errRefreshTokenReused) {
		if err := s.SignOut(ctx, refreshToken); err != nil {
			return api.TokenPair{}, err
		}
		return api.TokenPair{}, errSessionEnded
	}
	return tokens, err
}

// SignOut revokes the session of a refresh token and closes its sockets.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	sessionID, err := s.DB.RevokeSessionByRefreshToken(ctx, hashToken(refreshToken))
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return s.Events.PublishAccessChange(ctx, event.SessionTopic(sessionID))
}

func (s *Service) createSession(
	ctx context.Context, tx *database.Queries, userID uuid.UUID, deviceName string,
) (api.TokenPair, error) {
	now := s.Clock.Now()
	sessionID, err := tx.CreateSession(ctx, database.CreateSessionParams{
		UserID: userID, DeviceName: deviceName, Now: now, ExpiresAt: now.Add(sessionIdleTimeout),
	})
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("create session: %w", err)
	}
	refreshToken := rand.Text()
	if err := s.storeRefreshToken(ctx, tx, sessionID, 0, refreshToken); err != nil {
		return api.TokenPair{}, err
	}
	return s.createTokenPair(sessionID, refreshToken)
}

func (s *Service) storeRefreshToken(
	ctx context.Context, tx *database.Queries, sessionID uuid.UUID, generation int, refreshToken string,
) error {
	err := tx.StoreRefreshToken(ctx, database.StoreRefreshTokenParams{
		TokenHash:  hashToken(refreshToken),
		SessionID:  sessionID,
		Generation: generation,
		ExpiresAt:  s.Clock.Now().Add(sessionIdleTimeout),
	})
	if err != nil {
		return fmt.Errorf("store refresh token: %w", err)
	}
	return nil
}

func (s *Service) createTokenPair(sessionID uuid.UUID, refreshToken string) (api.TokenPair, error) {
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   sessionID.String(),
		ExpiresAt: jwt.NewNumericDate(s.Clock.Now().Add(accessTokenLifetime)),
	}).SignedString(s.Keys.accessToken)
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("sign access token: %w", err)
	}
	return api.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

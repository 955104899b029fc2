package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
)

const exportLifetime = 5 * time.Minute

var errExportNotFound = api.NewError(api.ErrorCodeNotFound, "export URL is unknown or expired")

// exportGrant is what an export token stands for. A token works more than once, because a phone's
// download manager repeats the browser's request.
type exportGrant struct {
	SessionID uuid.UUID
	ExpiresAt time.Time
}

// CreateExport returns a URL that downloads the caller's data without an access token.
func (s *Service) CreateExport(ctx context.Context, caller api.Caller) (api.DataExport, error) {
	if err := s.ExportLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.DataExport{}, err
	}
	token, grant := rand.Text(), exportGrant{SessionID: caller.SessionID, ExpiresAt: s.Clock.Now().Add(exportLifetime)}
	encoded, err := json.Marshal(grant)
	if err != nil {
		return api.DataExport{}, fmt.Errorf("encode export grant: %w", err)
	}
	if err := s.Redis.Set(ctx, s.getExportKey(token), encoded, exportLifetime).Err(); err != nil {
		return api.DataExport{}, fmt.Errorf("store export grant: %w", err)
	}
	return api.DataExport{URL: "/exports/" + token, ExpiresAt: grant.ExpiresAt}, nil
}

// AuthorizeExport returns the user whose data token downloads.
func (s *Service) AuthorizeExport(ctx context.Context, token string) (api.Caller, error) {
	encoded, err := s.Redis.Get(ctx, s.getExportKey(token)).Bytes()
	if errors.Is(err, redis.Nil) {
		return api.Caller{}, errExportNotFound
	}
	if err != nil {
		return api.Caller{}, fmt.Errorf("read export grant: %w", err)
	}
	var grant exportGrant
	if err := json.Unmarshal(encoded, &grant); err != nil {
		return api.Caller{}, fmt.Errorf("decode export grant: %w", err)
	}
	callers, err := s.Sessions.ResolveSessions(ctx, []uuid.UUID{grant.SessionID})
	if err != nil {
		return api.Caller{}, err
	}
	caller, isActive := callers[grant.SessionID]
	if !isActive || !s.Clock.Now().Before(grant.ExpiresAt) {
		return api.Caller{}, errExportNotFound
	}
	return caller, s.DownloadLimiter.Admit(ctx, caller.UserID.String())
}

func (s *Service) getExportKey(token string) string {
	return fmt.Sprintf("%sexport:%x", s.KeyPrefix, sha256.Sum256([]byte(token)))
}

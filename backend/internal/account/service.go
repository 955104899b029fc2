// Package account exports, deletes and erases a user's data.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/server"
	"fivestack/backend/internal/storage"
	"fivestack/backend/internal/task"
)

const gracePeriod = time.Duration(api.GracePeriodDays) * 24 * time.Hour

// Service implements the export and the deletion of accounts.
type Service struct {
	DB        *database.DB
	Redis     *redis.Client
	KeyPrefix string
	Clock     clockwork.Clock
	Events    *event.Bus
	Tasks     *task.Queue
	Bucket    *storage.Bucket
	Logger    *slog.Logger
	Sessions  *auth.Service
	Servers   *server.Service
	// ExportLimiter counts the creation of export URLs, and DownloadLimiter their use.
	ExportLimiter, DownloadLimiter *ratelimit.Limiter
	// DisconnectBots stops the bots of a deleted account, and EraseBots erases them.
	DisconnectBots, EraseBots func(ctx context.Context, ownerID uuid.UUID) error
	// RevokeGrants ends the access to the linked accounts of an erased account.
	RevokeGrants func(ctx context.Context, userID uuid.UUID) error
}

// PreviewDeletion describes what deleting the caller's account now would do.
func (s *Service) PreviewDeletion(ctx context.Context, caller api.Caller) (api.DeletionPreview, error) {
	preview := api.DeletionPreview{ErasesAt: s.Clock.Now().Add(gracePeriod), OwnedServers: []api.ServerSuccession{}}
	servers, err := s.DB.ListServersWithOwner(ctx, caller.UserID)
	if err != nil {
		return preview, fmt.Errorf("list servers: %w", err)
	}
	for _, row := range servers {
		if row.OwnerID != caller.UserID || row.RemovedAt != nil {
			continue
		}
		successor, err := s.findSuccessor(ctx, row.ID, caller.UserID)
		if err != nil {
			return preview, err
		}
		preview.OwnedServers = append(preview.OwnedServers, api.ServerSuccession{
			Server: api.ServerSummary{ID: row.ID, Name: row.Name, IconURL: icon.GetURL(row.IconID)}, Successor: successor,
		})
	}
	return preview, nil
}

// Delete starts the grace period of the caller's account. The account has no session until it is
// restored, so it can do nothing and receives nothing.
func (s *Service) Delete(ctx context.Context, caller api.Caller) error {
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		schedule := database.ScheduleErasureParams{ID: caller.UserID, ErasesAt: s.Clock.Now().Add(gracePeriod)}
		if err := tx.ScheduleErasure(ctx, schedule); err != nil {
			return err
		}
		return tx.RevokeSessions(ctx, database.RevokeSessionsParams{UserID: caller.UserID})
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	// The caller cannot retry, so each step runs whatever happened to the others.
	err = errors.Join(
		s.Events.PublishAccessChange(ctx, event.UserTopic(caller.UserID)),
		s.DB.CancelMatchTicket(ctx, caller.UserID),
		s.Sessions.PublishRelationshipUpdate(ctx, caller.UserID),
	)
	if s.DisconnectBots != nil {
		err = errors.Join(err, s.DisconnectBots(ctx, caller.UserID))
	}
	return err
}

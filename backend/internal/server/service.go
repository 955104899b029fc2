// Package server manages servers (communities), their settings, memberships and invites.
package server

import (
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/storage"
)

// Service implements servers and invites.
type Service struct {
	DB                  *database.DB
	Clock               clockwork.Clock
	Events              *event.Bus
	Permissions         *permission.Service
	PublicURL           url.URL
	CreateLimiter       *ratelimit.Limiter
	InviteCreateLimiter *ratelimit.Limiter
	InviteLookupLimiter *ratelimit.Limiter
	IconUploadLimiter   *ratelimit.Limiter
	Changes             *admin.Runner
	Bucket              *storage.Bucket
	// OnJoin, if set, is called after a user has joined by invite.
	OnJoin func(ctx context.Context, serverID, userID uuid.UUID)
}

// List returns the caller's servers in join order.
func (s *Service) List(ctx context.Context, caller api.Caller) (api.ServerList, error) {
	rows, err := s.DB.ListServersOfUser(ctx, caller.UserID)
	if err != nil {
		return api.ServerList{}, fmt.Errorf("list servers: %w", err)
	}
	return api.ServerList{Items: api.ConvertAll(rows, convertSummary)}, nil
}

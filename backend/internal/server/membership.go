package server

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

const (
	maxServersPerUser   = 200
	maxMembersPerServer = 100_000
)

// addMember enforces both membership limits. tx must hold the LockUser lock of userID, which
// serializes the user's concurrent joins.
func addMember(ctx context.Context, tx *database.Queries, serverID, userID uuid.UUID, now time.Time) error {
	serverCount, err := tx.CountMembershipsOfUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("count memberships: %w", err)
	}
	if serverCount >= maxServersPerUser {
		return api.NewLimitError(api.ErrorCodeServerLimitReached, "user is already in %d servers", maxServersPerUser)
	}
	return insertMembership(ctx, tx, serverID, userID, now)
}

func insertMembership(ctx context.Context, tx *database.Queries, serverID, userID uuid.UUID, now time.Time) error {
	rowCount, err := tx.CreateMembership(ctx, database.CreateMembershipParams{
		ServerID: serverID, UserID: userID, Now: now, MaxMembers: maxMembersPerServer,
	})
	if err != nil {
		return fmt.Errorf("create membership: %w", err)
	}
	if rowCount == 0 {
		return api.NewLimitError(api.ErrorCodeServerFull, "server already has %d members", maxMembersPerServer)
	}
	return nil
}

// CompleteJoin subscribes the caller's connections to a server after the membership has been
// committed, tells them about it, and returns it. A retried request repeats it harmlessly.
func (s *Service) CompleteJoin(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	userTopic := event.UserTopic(caller.UserID)
	if err := s.Events.PublishAccessChange(ctx, userTopic); err != nil {
		return api.Server{}, err
	}
	server, err := s.Get(ctx, caller, serverID)
	if err != nil {
		return api.Server{}, err
	}
	s.Events.Publish(ctx, userTopic, event.ServerJoin, api.ServerSummary{ID: server.ID, Name: server.Name, IconURL: server.IconURL})
	return server, nil
}

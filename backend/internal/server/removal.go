package server

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// PublishRemoval takes a server that a reviewer removed away from its connected members.
func (s *Service) PublishRemoval(ctx context.Context, serverID uuid.UUID) error {
	s.Events.Publish(ctx, event.ServerTopic(serverID), event.ServerLeave, api.ServerReference{ServerID: serverID})
	return s.Events.PublishAccessChange(ctx, event.ServerTopic(serverID))
}

// PublishRestoration gives a server back to its connected members. It addresses each member, so
// call it from a task.
func (s *Service) PublishRestoration(ctx context.Context, serverID uuid.UUID) error {
	stored, err := s.DB.GetServer(ctx, serverID)
	if database.IsNoRows(err) || stored.RemovedAt != nil {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get server: %w", err)
	}
	userIDs, err := s.DB.ListMemberIDs(ctx, serverID)
	if err != nil {
		return fmt.Errorf("list member ids: %w", err)
	}
	summary := convertSummary(database.ListServersOfUserRow{ID: stored.ID, Name: stored.Name, IconID: stored.IconID})
	for _, userID := range userIDs {
		if err := s.Events.PublishAccessChange(ctx, event.UserTopic(userID)); err != nil {
			return err
		}
		s.Events.Publish(ctx, event.UserTopic(userID), event.ServerJoin, summary)
	}
	return nil
}

// DeleteRemoved deletes the servers that a reviewer removed at or before cutoff.
func (s *Service) DeleteRemoved(ctx context.Context, cutoff time.Time) error {
	iconIDs, err := s.DB.DeleteRemovedServers(ctx, cutoff)
	for _, iconID := range iconIDs {
		err = errors.Join(err, s.GetIconStore().Discard(ctx, iconID))
	}
	return err
}

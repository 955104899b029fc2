// Package unread tracks how far each user has read each channel, and which messages notify them.
package unread

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

// Service implements read states and notification levels.
type Service struct {
	DB            *database.DB
	Events        *event.Bus
	Permissions   *permission.Service
	UpdateLimiter *ratelimit.Limiter
}

// GetSummary returns the state of every channel that the caller can view, and the level of each server.
func (s *Service) GetSummary(ctx context.Context, caller api.Caller) (api.UnreadSummary, error) {
	channelIDs, err := s.Permissions.ListVisibleChannelIDs(ctx, caller.UserID)
	if err != nil {
		return api.UnreadSummary{}, err
	}
	states, err := s.loadStates(ctx, caller.UserID, channelIDs...)
	if err != nil {
		return api.UnreadSummary{}, err
	}
	rows, err := s.DB.ListServerNotificationLevels(ctx, caller.UserID)
	if err != nil {
		return api.UnreadSummary{}, fmt.Errorf("list server notification levels: %w", err)
	}
	servers := api.ConvertAll(rows, func(row database.ListServerNotificationLevelsRow) api.ServerNotificationLevel {
		return api.ServerNotificationLevel{ServerID: row.ServerID, NotificationLevel: api.NotificationLevel(row.NotificationLevel)}
	})
	return api.UnreadSummary{Channels: states, Servers: servers}, nil
}

// GetState returns the state of one channel.
func (s *Service) GetState(ctx context.Context, caller api.Caller, channelID uuid.UUID) (api.ReadState, error) {
	if _, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID); err != nil {
		return api.ReadState{}, err
	}
	return s.loadState(ctx, caller.UserID, channelID)
}

// MarkRead raises the caller's read sequence, and tells their devices when it changed.
func (s *Service) MarkRead(ctx context.Context, caller api.Caller, channelID uuid.UUID, sequence int64) (api.ReadState, error) {
	if err := s.admitChannelUpdate(ctx, caller, channelID); err != nil {
		return api.ReadState{}, err
	}
	rowCount, err := s.DB.MarkRead(ctx, database.MarkReadParams{UserID: caller.UserID, ChannelID: channelID, Sequence: sequence})
	if err != nil {
		return api.ReadState{}, fmt.Errorf("mark read: %w", err)
	}
	state, err := s.loadState(ctx, caller.UserID, channelID)
	if err == nil && rowCount > 0 {
		s.Events.Publish(ctx, event.UserTopic(caller.UserID), event.ReadStateUpdate, state)
	}
	return state, err
}

// SetChannelLevel stores the caller's level for a channel. A nil level restores the default.
func (s *Service) SetChannelLevel(ctx context.Context, caller api.Caller, channelID uuid.UUID, level *api.NotificationLevel) error {
	if err := s.admitChannelUpdate(ctx, caller, channelID); err != nil {
		return err
	}
	err := s.DB.SetChannelNotificationLevel(ctx, database.SetChannelNotificationLevelParams{
		UserID: caller.UserID, ChannelID: channelID, Level: (*string)(level),
	})
	if err != nil {
		return fmt.Errorf("set channel notification level: %w", err)
	}
	s.publishLevelChange(ctx, caller, channelID)
	return nil
}

// SetServerLevel stores the caller's level for a server. A nil level restores the default.
func (s *Service) SetServerLevel(ctx context.Context, caller api.Caller, serverID uuid.UUID, level *api.NotificationLevel) error {
	if _, err := s.Permissions.GetMember(ctx, caller.UserID, serverID); err != nil {
		return err
	}
	if err := s.UpdateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	err := s.DB.SetServerNotificationLevel(ctx, database.SetServerNotificationLevelParams{
		UserID: caller.UserID, ServerID: serverID, Level: (*string)(level),
	})
	if err != nil {
		return fmt.Errorf("set server notification level: %w", err)
	}
	s.publishLevelChange(ctx, caller, serverID)
	return nil
}

func (s *Service) admitChannelUpdate(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	if _, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID); err != nil {
		return err
	}
	return s.UpdateLimiter.Admit(ctx, caller.UserID.String())
}

func (s *Service) publishLevelChange(ctx context.Context, caller api.Caller, targetID uuid.UUID) {
	change := api.NotificationLevelChange{TargetID: targetID}
	s.Events.Publish(ctx, event.UserTopic(caller.UserID), event.NotificationLevelUpdate, change)
}

func (s *Service) loadState(ctx context.Context, userID, channelID uuid.UUID) (api.ReadState, error) {
	states, err := s.loadStates(ctx, userID, channelID)
	if err != nil {
		return api.ReadState{}, err
	}
	if len(states) == 0 {
		return api.ReadState{}, api.NewError(api.ErrorCodeNotFound, "channel not found") // It was just deleted.
	}
	return states[0], nil
}

func (s *Service) loadStates(ctx context.Context, userID uuid.UUID, channelIDs ...uuid.UUID) ([]api.ReadState, error) {
	rows, err := s.DB.ListReadStates(ctx, database.ListReadStatesParams{
		UserID: userID, ChannelIDs: channelIDs, MaxCount: api.MaxMentionCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list read states: %w", err)
	}
	return api.ConvertAll(rows, func(row database.ListReadStatesRow) api.ReadState {
		return api.ReadState{
			ChannelID: row.ChannelID, ServerID: api.OmitZero(row.ServerID), LastSequence: row.LastSequence,
			ReadSequence: row.ReadSequence, MentionCount: row.MentionCount,
			NotificationLevel: api.NotificationLevel(row.NotificationLevel), IsLevelInherited: row.IsLevelInherited,
		}
	}), nil
}

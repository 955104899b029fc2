package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

const maxListedDevices = 100

// ListDevices returns the caller's active sessions.
func (s *Service) ListDevices(ctx context.Context, caller api.Caller) (api.DeviceList, error) {
	rows, err := s.DB.ListDevices(ctx, database.ListDevicesParams{
		UserID: caller.UserID, CurrentID: caller.SessionID, Now: s.Clock.Now(), RowLimit: maxListedDevices,
	})
	if err != nil {
		return api.DeviceList{}, fmt.Errorf("list devices: %w", err)
	}
	return api.DeviceList{Items: api.ConvertAll(rows, func(row database.ListDevicesRow) api.Device {
		return api.Device{
			ID: row.ID, Name: api.CollapseSpace(row.DeviceName), IsCurrent: row.ID == caller.SessionID,
			SignedInAt: row.CreatedAt, LastActiveAt: row.ExpiresAt.Add(-sessionIdleTimeout),
		}
	})}, nil
}

// RevokeDevice revokes one of the caller's sessions.
func (s *Service) RevokeDevice(ctx context.Context, caller api.Caller, sessionID uuid.UUID) error {
	return s.revokeSessions(ctx, database.RevokeSessionsParams{UserID: caller.UserID, OnlyID: &sessionID})
}

// RevokeOtherDevices revokes every session of the caller's account except the caller's own.
func (s *Service) RevokeOtherDevices(ctx context.Context, caller api.Caller) error {
	return s.revokeSessions(ctx, database.RevokeSessionsParams{UserID: caller.UserID, ExceptID: caller.SessionID})
}

// revokeSessions also deletes the push tokens of the sessions, and ends their sockets and voice.
func (s *Service) revokeSessions(ctx context.Context, selection database.RevokeSessionsParams) error {
	if err := s.DB.RevokeSessions(ctx, selection); err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	return s.Events.PublishAccessChange(ctx, event.UserTopic(selection.UserID))
}

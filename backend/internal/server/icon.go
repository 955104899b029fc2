package server

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/icon"
)

// GetIconStore returns the store of server icons, which avatars share.
func (s *Service) GetIconStore() icon.Store {
	return icon.Store{DB: s.DB, Bucket: s.Bucket, UploadLimiter: s.IconUploadLimiter}
}

// SetIcon replaces the icon of a server with an uploaded image.
func (s *Service) SetIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID, body io.Reader) (api.Server, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionManageServer); err != nil {
		return api.Server{}, err
	}
	iconID, err := s.GetIconStore().Save(ctx, caller, body)
	if err != nil {
		return api.Server{}, err
	}
	server, err := s.replaceIcon(ctx, caller, serverID, &iconID)
	if err != nil {
		return api.Server{}, errors.Join(err, s.GetIconStore().Discard(ctx, &iconID))
	}
	return server, nil
}

// DeleteIcon removes the icon of a server.
func (s *Service) DeleteIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	return s.replaceIcon(ctx, caller, serverID, nil)
}

func (s *Service) replaceIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID, iconID *uuid.UUID) (api.Server, error) {
	var previousID *uuid.UUID
	err := s.Changes.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) error {
		previousID = change.Server.IconID
		if previousID == nil && iconID == nil {
			return nil
		}
		if err := change.Tx.SetServerIcon(ctx, database.SetServerIconParams{ID: serverID, IconID: iconID}); err != nil {
			return fmt.Errorf("set server icon: %w", err)
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionServerIconUpdate, serverID, api.AuditDetail{})
	})
	if err != nil {
		return api.Server{}, err
	}
	if err := s.GetIconStore().Discard(ctx, previousID); err != nil {
		return api.Server{}, err
	}
	return s.Get(ctx, caller, serverID)
}

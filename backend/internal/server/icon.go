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
	"fivestack/backend/internal/event"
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

// EraseIcons deletes the server icons that a user uploaded. After a failure it can be repeated.
func (s *Service) EraseIcons(ctx context.Context, uploaderID uuid.UUID) error {
	uploads, err := s.DB.ListUploadedServerIcons(ctx, uploaderID)
	if err != nil {
		return fmt.Errorf("list uploaded server icons: %w", err)
	}
	for _, upload := range uploads {
		if err := s.Bucket.Delete(ctx, icon.GetObjectKey(upload.IconID)); err != nil {
			return err
		}
		if err := s.DB.ClearServerIcon(ctx, upload.IconID); err != nil {
			return fmt.Errorf("clear server icon: %w", err)
		}
		s.Events.Publish(ctx, event.ServerTopic(upload.ServerID), event.ServerUpdate, api.ServerReference{ServerID: upload.ServerID})
	}
	return nil
}

func (s *Service) replaceIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID, iconID *uuid.UUID) (api.Server, error) {
	var previousID *uuid.UUID
	err := s.Changes.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) error {
		previousID = change.Server.IconID
		if previousID == nil && iconID == nil {
			return nil
		}
		update := database.SetServerIconParams{ID: serverID, IconID: iconID}
		if iconID != nil {
			update.IconUploaderID = &caller.UserID
		}
		if err := change.Tx.SetServerIcon(ctx, update); err != nil {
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

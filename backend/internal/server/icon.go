package server

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/picture"
	"fivestack/backend/internal/storage"
)

const iconSize = 256

var errIconNotFound = api.NewError(api.ErrorCodeNotFound, "icon not found")

// SetIcon replaces the icon of a server with an uploaded image.
func (s *Service) SetIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID, body io.Reader) (api.Server, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionManageServer); err != nil {
		return api.Server{}, err
	}
	if err := s.IconUploadLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Server{}, err
	}
	upload, err := io.ReadAll(body)
	if err != nil {
		return api.Server{}, fmt.Errorf("read upload: %w", err)
	}
	icon, err := picture.CreateSquare(ctx, upload, iconSize)
	if err != nil {
		return api.Server{}, err
	}
	iconID := uuid.New()
	if err := s.Bucket.Put(ctx, getIconKey(iconID), bytes.NewReader(icon), int64(len(icon)), "image/png"); err != nil {
		return api.Server{}, err
	}

	server, err := s.replaceIcon(ctx, caller, serverID, &iconID)
	if err != nil {
		return api.Server{}, errors.Join(err, s.discardIcon(ctx, &iconID))
	}
	return server, nil
}

// DeleteIcon removes the icon of a server.
func (s *Service) DeleteIcon(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	return s.replaceIcon(ctx, caller, serverID, nil)
}

// OpenIcon returns the content of a current icon.
func (s *Service) OpenIcon(ctx context.Context, iconID uuid.UUID) (storage.Object, error) {
	isInUse, err := s.DB.IsIconInUse(ctx, iconID)
	if err != nil {
		return storage.Object{}, fmt.Errorf("find icon: %w", err)
	}
	if !isInUse {
		return storage.Object{}, errIconNotFound
	}
	object, err := s.Bucket.Get(ctx, getIconKey(iconID))
	if errors.Is(err, storage.ErrNotFound) {
		return object, errIconNotFound
	}
	return object, err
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
	if err := s.discardIcon(ctx, previousID); err != nil {
		return api.Server{}, err
	}
	return s.Get(ctx, caller, serverID)
}

// discardIcon deletes the object of iconID unless a server shows it.
func (s *Service) discardIcon(ctx context.Context, iconID *uuid.UUID) error {
	if iconID == nil {
		return nil
	}
	if isInUse, err := s.DB.IsIconInUse(ctx, *iconID); err != nil || isInUse {
		return err
	}
	return s.Bucket.DeleteLater(ctx, getIconKey(*iconID))
}

func getIconKey(iconID uuid.UUID) string {
	return "icons/" + iconID.String()
}

func getIconURL(iconID *uuid.UUID) *string {
	if iconID == nil {
		return nil
	}
	return new("/icons/" + iconID.String())
}

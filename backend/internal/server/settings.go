package server

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// Update renames a server, sets its filter level, or pauses or resumes its invites.
func (s *Service) Update(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, update api.ServerUpdate,
) (api.Server, error) {
	err := s.Changes.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) error {
		change.PublishServerUpdate()
		if err := renameServer(ctx, change, update.Name); err != nil {
			return err
		}
		if err := setFilterLevel(ctx, change, update.FilterLevel); err != nil {
			return err
		}
		return setInvitesPaused(ctx, change, update.AreInvitesPaused)
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.Get(ctx, caller, serverID)
}

// Transfer makes another member the owner.
func (s *Service) Transfer(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, transfer api.ServerTransfer,
) (api.Server, error) {
	action := api.MemberActionTransferOwnership
	err := s.Changes.RunOnMember(ctx, caller, serverID, transfer.UserID, action, func(change *admin.Change) error {
		if err := change.Tx.TransferServer(ctx, database.TransferServerParams{ID: serverID, OwnerID: transfer.UserID}); err != nil {
			return fmt.Errorf("transfer server: %w", err)
		}
		change.PublishAccessChange(event.UserTopic(caller.UserID))
		change.PublishAccessChange(event.UserTopic(transfer.UserID))
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionServerTransfer, transfer.UserID, api.AuditDetail{})
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.Get(ctx, caller, serverID)
}

// Leave removes the caller from a server that another member owns.
func (s *Service) Leave(ctx context.Context, caller api.Caller, serverID uuid.UUID) error {
	return s.Changes.Run(ctx, caller, serverID, func(change *admin.Change) error {
		if change.Actor.IsOwner {
			return api.NewError(api.ErrorCodeOwnerCannotLeave, "the owner must transfer or delete the server")
		}
		return change.RemoveMembers(ctx, caller.UserID)
	})
}

// Delete deletes a server with everything in it.
func (s *Service) Delete(ctx context.Context, caller api.Caller, serverID uuid.UUID) error {
	var iconID *uuid.UUID
	err := s.Changes.Run(ctx, caller, serverID, func(change *admin.Change) error {
		if err := change.Actor.RequireOwner(); err != nil {
			return err
		}
		iconID = change.Server.IconID
		topic := event.ServerTopic(serverID)
		if err := change.EndVoice(ctx, topic); err != nil {
			return err
		}
		change.Publish(topic, event.ServerLeave, api.ServerReference{ServerID: serverID})
		change.PublishAccessChange(topic)
		return change.Tx.DeleteServer(ctx, serverID)
	})
	return errors.Join(err, s.GetIconStore().Discard(ctx, iconID))
}

func renameServer(ctx context.Context, change *admin.Change, input *string) error {
	if input == nil {
		return nil
	}
	name, err := normalizeName(*input)
	if err != nil || name == change.Server.Name {
		return err
	}
	if err := change.Tx.RenameServer(ctx, database.RenameServerParams{ID: change.Server.ID, Name: name}); err != nil {
		return fmt.Errorf("rename server: %w", err)
	}
	detail := api.AuditDetail{ServerName: &name, PreviousName: &change.Server.Name}
	return change.Audit(ctx, api.AuditActionServerRename, change.Server.ID, detail)
}

func setFilterLevel(ctx context.Context, change *admin.Change, level *api.FilterLevel) error {
	if level == nil || string(*level) == change.Server.FilterLevel {
		return nil
	}
	if err := change.Tx.SetFilterLevel(ctx, database.SetFilterLevelParams{ID: change.Server.ID, FilterLevel: string(*level)}); err != nil {
		return fmt.Errorf("set filter level: %w", err)
	}
	return change.Audit(ctx, api.AuditActionFilterLevelUpdate, change.Server.ID, api.AuditDetail{FilterLevel: level})
}

func setInvitesPaused(ctx context.Context, change *admin.Change, isPaused *bool) error {
	if isPaused == nil || *isPaused == change.Server.AreInvitesPaused {
		return nil
	}
	err := change.Tx.SetInvitesPaused(ctx, database.SetInvitesPausedParams{ID: change.Server.ID, AreInvitesPaused: *isPaused})
	if err != nil {
		return fmt.Errorf("set invite pause: %w", err)
	}
	action := api.AuditActionInvitesResume
	if *isPaused {
		action = api.AuditActionInvitesPause
	}
	return change.Audit(ctx, action, change.Server.ID, api.AuditDetail{})
}

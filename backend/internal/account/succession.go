package account

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// leaveServers ends the caller's memberships, and passes on or deletes the servers that they own.
func (s *Service) leaveServers(ctx context.Context, caller api.Caller) error {
	servers, err := s.DB.ListServersWithOwner(ctx, caller.UserID)
	if err != nil {
		return err
	}
	for _, server := range servers {
		var successor *api.User
		if server.OwnerID == caller.UserID {
			if successor, err = s.findSuccessor(ctx, server.ID, caller.UserID); err != nil {
				return err
			}
		}
		switch {
		case server.RemovedAt != nil && server.OwnerID == caller.UserID && successor == nil:
			err = cmp.Or(s.DB.DeleteServer(ctx, server.ID), s.Servers.GetIconStore().Discard(ctx, server.IconID))
		case server.RemovedAt != nil:
			err = s.leaveRemovedServer(ctx, caller, server.ID, successor)
		case server.OwnerID == caller.UserID && successor == nil:
			err = s.Servers.Delete(ctx, caller, server.ID)
		default:
			err = s.leaveServer(ctx, caller, server.ID, successor)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// leaveServer acts as the user would, so each change is audited and announced as usual.
func (s *Service) leaveServer(ctx context.Context, caller api.Caller, serverID uuid.UUID, successor *api.User) error {
	if successor != nil {
		if _, err := s.Servers.Transfer(ctx, caller, serverID, api.ServerTransfer{UserID: successor.ID}); err != nil {
			return err
		}
	}
	return s.Servers.Leave(ctx, caller, serverID)
}

// leaveRemovedServer is leaveServer for a server that a reviewer has removed and can still bring
// back. Nobody can act in it or see it.
func (s *Service) leaveRemovedServer(ctx context.Context, caller api.Caller, serverID uuid.UUID, successor *api.User) error {
	if successor != nil {
		if err := s.DB.TransferServer(ctx, database.TransferServerParams{ID: serverID, OwnerID: successor.ID}); err != nil {
			return err
		}
	}
	_, err := s.DB.DeleteMemberships(ctx, database.DeleteMembershipsParams{ServerID: serverID, UserIDs: []uuid.UUID{caller.UserID}})
	return err
}

// findSuccessor returns nil when no other member can own the server.
func (s *Service) findSuccessor(ctx context.Context, serverID, ownerID uuid.UUID) (*api.User, error) {
	row, err := s.DB.FindSuccessor(ctx, database.FindSuccessorParams{ServerID: serverID, OwnerID: ownerID, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find successor: %w", err)
	}
	return &api.User{ID: row.ID, Username: row.Username, Appearance: api.Appearance(row.Appearance)}, nil
}

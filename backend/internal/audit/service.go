// Package audit records and lists the administrative actions of a server.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

const maxActors = 200

// Authorizer decides who reads the log, and which channels it hides from them.
type Authorizer interface {
	RequireInServer(ctx context.Context, userID, serverID uuid.UUID, name api.Permission) error
	ListHiddenChannelIDs(ctx context.Context, userID, serverID uuid.UUID) ([]uuid.UUID, error)
}

// Service lists and purges audit entries.
type Service struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Permissions Authorizer
}

// Entry describes one action.
type Entry struct {
	ServerID  uuid.UUID
	ActorID   uuid.UUID
	Action    api.AuditAction
	TargetID  uuid.UUID
	Detail    api.AuditDetail
	CreatedAt time.Time
	// ChannelID hides the entry from those who cannot view that channel, while it exists.
	ChannelID *uuid.UUID
}

// Record stores entry in tx, the transaction of the action that it describes.
func Record(ctx context.Context, tx *database.Queries, entry Entry) error {
	detail, err := json.Marshal(entry.Detail)
	if err != nil {
		return fmt.Errorf("encode audit detail: %w", err)
	}
	err = tx.CreateAuditEntry(ctx, database.CreateAuditEntryParams{
		ServerID:  entry.ServerID,
		ActorID:   entry.ActorID,
		Action:    string(entry.Action),
		TargetID:  entry.TargetID,
		ChannelID: entry.ChannelID,
		Detail:    detail,
		CreatedAt: entry.CreatedAt,
	})
	if err != nil {
		return fmt.Errorf("create audit entry: %w", err)
	}
	return nil
}

// List returns one page of a server's entries, newest first.
func (s *Service) List(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, query api.ListAuditEntriesParams,
) (api.AuditEntryPage, error) {
	hiddenChannelIDs, err := s.authorizeReader(ctx, caller, serverID)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	beforeSequence, err := api.ParseCursor(query.Cursor)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	rows, err := s.DB.ListAuditEntries(ctx, database.ListAuditEntriesParams{
		ServerID: serverID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
		ActorID: query.ActorID, Action: (*string)(query.Action), HiddenChannelIDs: hiddenChannelIDs,
	})
	if err != nil {
		return api.AuditEntryPage{}, fmt.Errorf("list audit entries: %w", err)
	}

	rows, nextCursor := api.CutPage(rows, func(row database.ListAuditEntriesRow) int64 {
		return row.AuditEntry.Sequence
	})
	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		if items[index], err = convertEntry(row); err != nil {
			return api.AuditEntryPage{}, err
		}
	}
	return api.AuditEntryPage{Items: items, NextCursor: nextCursor}, nil
}

// ListActors returns the most recent actors of a server's entries, by username.
func (s *Service) ListActors(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.UserList, error) {
	hiddenChannelIDs, err := s.authorizeReader(ctx, caller, serverID)
	if err != nil {
		return api.UserList{}, err
	}
	rows, err := s.DB.ListAuditActors(ctx, database.ListAuditActorsParams{
		ServerID: serverID, HiddenChannelIDs: hiddenChannelIDs, RowLimit: maxActors,
	})
	if err != nil {
		return api.UserList{}, fmt.Errorf("list audit actors: %w", err)
	}
	return api.UserList{Items: api.ConvertAll(rows, func(row database.ListAuditActorsRow) api.User {
		return api.User{ID: row.ID, Username: row.Username, Appearance: api.Appearance(row.Appearance)}
	})}, nil
}

// authorizeReader returns the channels whose entries the caller must not see.
func (s *Service) authorizeReader(ctx context.Context, caller api.Caller, serverID uuid.UUID) ([]uuid.UUID, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionViewAuditLog); err != nil {
		return nil, err
	}
	return s.Permissions.ListHiddenChannelIDs(ctx, caller.UserID, serverID)
}

func convertEntry(row database.ListAuditEntriesRow) (api.AuditEntry, error) {
	stored := row.AuditEntry
	entry := api.AuditEntry{
		ID:        stored.ID,
		Action:    api.AuditAction(stored.Action),
		Actor:     api.User{ID: stored.ActorID, Username: row.ActorUsername, Appearance: api.Appearance(row.ActorAppearance)},
		TargetID:  stored.TargetID,
		CreatedAt: stored.CreatedAt,
	}
	if row.TargetUsername != nil {
		entry.TargetUser = &api.User{ID: stored.TargetID, Username: *row.TargetUsername, Appearance: api.Appearance{IsDeleted: row.IsTargetDeleted}}
	}
	if err := json.Unmarshal(stored.Detail, &entry.Detail); err != nil {
		return entry, fmt.Errorf("decode detail of audit entry %s: %w", stored.ID, err)
	}
	return entry, nil
}

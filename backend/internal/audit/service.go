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

// Authorizer checks a server-wide permission.
type Authorizer interface {
	RequireInServer(ctx context.Context, userID, serverID uuid.UUID, name api.Permission) error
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
	ctx context.Context, caller api.Caller, serverID uuid.UUID, cursor *string,
) (api.AuditEntryPage, error) {
	if err := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionViewAuditLog); err != nil {
		return api.AuditEntryPage{}, err
	}
	beforeSequence, err := api.ParseCursor(cursor)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	rows, err := s.DB.ListAuditEntries(ctx, database.ListAuditEntriesParams{
		ServerID: serverID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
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

func convertEntry(row database.ListAuditEntriesRow) (api.AuditEntry, error) {
	stored := row.AuditEntry
	entry := api.AuditEntry{
		ID:        stored.ID,
		Action:    api.AuditAction(stored.Action),
		Actor:     api.User{ID: stored.ActorID, Username: row.ActorUsername},
		TargetID:  stored.TargetID,
		CreatedAt: stored.CreatedAt,
	}
	if row.TargetUsername != nil {
		entry.TargetUser = &api.User{ID: stored.TargetID, Username: *row.TargetUsername}
	}
	if err := json.Unmarshal(stored.Detail, &entry.Detail); err != nil {
		return entry, fmt.Errorf("decode detail of audit entry %s: %w", stored.ID, err)
	}
	return entry, nil
}

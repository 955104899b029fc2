package server

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// ListInvites returns one page of the usable invites that the caller may revoke.
func (s *Service) ListInvites(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, cursor *string,
) (api.InvitePage, error) {
	viewer, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.InvitePage{}, err
	}
	params := database.ListUsableInvitesParams{ServerID: serverID, Now: s.Clock.Now(), RowLimit: api.PageRowLimit}
	if params.BeforeSequence, err = api.ParseCursor(cursor); err != nil {
		return api.InvitePage{}, err
	}
	if !viewer.Permissions.Has(api.PermissionManageServer) {
		params.CreatorID = &caller.UserID
	}
	rows, err := s.DB.ListUsableInvites(ctx, params)
	if err != nil {
		return api.InvitePage{}, fmt.Errorf("list invites: %w", err)
	}

	rows, nextCursor := api.CutPage(rows, func(row database.ListUsableInvitesRow) int64 { return row.Invite.Sequence })
	return api.InvitePage{Items: api.ConvertAll(rows, s.convertInvite), NextCursor: nextCursor}, nil
}

// RevokeInvite deletes an invite.
func (s *Service) RevokeInvite(ctx context.Context, caller api.Caller, serverID uuid.UUID, code string) error {
	return s.Changes.Run(ctx, caller, serverID, func(change *admin.Change) error {
		creatorID, err := change.Tx.DeleteInvite(ctx, database.DeleteInviteParams{
			ServerID: serverID, Code: normalizeInviteCode(code),
		})
		if err != nil && !database.IsNoRows(err) {
			return fmt.Errorf("delete invite: %w", err)
		}
		// This check comes first, so that the route does not let a member probe for codes.
		if creatorID != caller.UserID {
			if err := change.Actor.Permissions.Require(api.PermissionManageServer); err != nil {
				return err
			}
		}
		if err != nil {
			return errInviteNotFound
		}
		change.PublishUpdate(event.UserTopic(caller.UserID))
		return change.Audit(ctx, api.AuditActionInviteRevoke, creatorID, api.AuditDetail{})
	})
}

func (s *Service) convertInvite(row database.ListUsableInvitesRow) api.Invite {
	return api.Invite{
		Code:      row.Invite.Code,
		URL:       s.getInviteURL(row.Invite.Code),
		ServerID:  row.Invite.ServerID,
		Creator:   api.User{ID: row.Invite.CreatorID, Username: row.CreatorUsername, Appearance: api.Appearance(row.CreatorAppearance)},
		Uses:      row.Invite.Uses,
		MaxUses:   row.Invite.MaxUses,
		ExpiresAt: row.Invite.ExpiresAt,
	}
}

func (s *Service) getInviteURL(code string) string {
	return s.PublicURL.JoinPath("invite", code).String()
}

func normalizeInviteCode(input string) string {
	return strings.ToUpper(api.TrimInvisible(input))
}

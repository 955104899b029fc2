package moderation

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// maxDeletionsPerEvent keeps a message:delete-bulk frame far below a connection's queue size.
const maxDeletionsPerEvent = 1000

// Ban bans all of the users or none, revokes their invites, and can delete their recent messages.
func (s *Service) Ban(ctx context.Context, caller api.Caller, serverID uuid.UUID, request api.BanRequest) (api.BanResult, error) {
	var result api.BanResult
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionBanMembers, func(change *admin.Change) error {
		reason, err := normalizeReason(request.Reason)
		if err != nil {
			return err
		}
		memberIDs, err := authorizeBans(ctx, change, request.UserIds)
		if err != nil {
			return err
		}
		if err := change.RemoveMembers(ctx, memberIDs...); err != nil {
			return err
		}
		if result.BannedCount, err = insertBans(ctx, change, request.UserIds, memberIDs, reason); err != nil {
			return err
		}
		err = change.Tx.DeleteInvitesOfUsers(ctx, database.DeleteInvitesOfUsersParams{ServerID: serverID, UserIDs: request.UserIds})
		if err != nil {
			return fmt.Errorf("delete invites: %w", err)
		}
		result.DeletedMessageCount, err = deleteRecentMessages(ctx, change, request)
		return err
	})
	return result, err
}

// Unban lifts a ban. Repeating it succeeds.
func (s *Service) Unban(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID) error {
	return s.RunWithPermission(ctx, caller, serverID, api.PermissionBanMembers, func(change *admin.Change) error {
		rowCount, err := change.Tx.DeleteBan(ctx, database.DeleteBanParams{ServerID: serverID, UserID: userID})
		if err != nil || rowCount == 0 {
			return err
		}
		return change.Audit(ctx, api.AuditActionMemberUnban, userID, api.AuditDetail{})
	})
}

// ListBans returns one page of the bans that match a search, newest first.
func (s *Service) ListBans(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, query api.ListBansParams,
) (api.BanPage, error) {
	search, searchErr := api.NormalizeSearch(query.Search)
	beforeSequence, cursorErr := api.ParseCursor(query.Cursor)
	permissionErr := s.Permissions.RequireInServer(ctx, caller.UserID, serverID, api.PermissionBanMembers)
	if err := cmp.Or(permissionErr, searchErr, cursorErr); err != nil {
		return api.BanPage{}, err
	}
	rows, err := s.DB.ListBans(ctx, database.ListBansParams{
		ServerID: serverID, Search: search, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
	})
	if err != nil {
		return api.BanPage{}, fmt.Errorf("list bans: %w", err)
	}

	rows, nextCursor := api.CutPage(rows, func(row database.ListBansRow) int64 { return row.Ban.Sequence })
	items := api.ConvertAll(rows, func(row database.ListBansRow) api.Ban {
		return api.Ban{
			User:      api.User{ID: row.Ban.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance)},
			Moderator: api.User{ID: row.Ban.ModeratorID, Username: row.ModeratorUsername, Appearance: api.Appearance(row.ModeratorAppearance)},
			Reason:    row.Ban.Reason,
			CreatedAt: row.Ban.CreatedAt,
		}
	})
	return api.BanPage{Items: items, NextCursor: nextCursor}, nil
}

// authorizeBans returns those of userIDs who are members. The others have no rank to check.
func authorizeBans(ctx context.Context, change *admin.Change, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	rows, err := change.Tx.ListMembers(ctx, database.ListMembersParams{ServerID: change.Server.ID, UserIDs: userIDs})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	var memberIDs []uuid.UUID
	for _, row := range rows {
		target := permission.Evaluate(row.MemberAccess, change.Now)
		if err := change.Actor.RequireAction(api.MemberActionBan, target); err != nil {
			return nil, err
		}
		memberIDs = append(memberIDs, target.UserID)
	}
	return memberIDs, nil
}

// insertBans returns the number of new bans. Only memberIDs get a notice, so that a ban cannot
// carry text to a stranger.
func insertBans(ctx context.Context, change *admin.Change, userIDs, memberIDs []uuid.UUID, reason *string) (int, error) {
	bannedIDs, err := change.Tx.CreateBans(ctx, database.CreateBansParams{
		ServerID: change.Server.ID, UserIDs: userIDs, ModeratorID: change.Actor.UserID, Reason: reason, Now: change.Now,
	})
	if err != nil {
		return 0, fmt.Errorf("create bans: %w", err)
	}
	detail := api.AuditDetail{Reason: reason}
	for _, userID := range userIDs {
		if !slices.Contains(memberIDs, userID) {
			change.PublishAccessChange(event.UserTopic(userID)) // An earlier attempt can have failed to publish it.
		}
	}
	for _, userID := range bannedIDs {
		if slices.Contains(memberIDs, userID) {
			err = reportAction(ctx, change, userID, api.NoticeKindBan, detail)
		} else {
			err = change.Audit(ctx, api.AuditActionMemberBan, userID, detail)
		}
		if err != nil {
			return 0, err
		}
	}
	return len(bannedIDs), nil
}

func deleteRecentMessages(ctx context.Context, change *admin.Change, request api.BanRequest) (int, error) {
	if request.DeleteMessageSeconds == nil || *request.DeleteMessageSeconds == 0 {
		return 0, nil
	}
	rows, err := change.Tx.DeleteRecentMessages(ctx, database.DeleteRecentMessagesParams{
		ServerID: change.Server.ID,
		UserIDs:  request.UserIds,
		Since:    change.Now.Add(-time.Duration(*request.DeleteMessageSeconds) * time.Second),
		Now:      change.Now,
	})
	if err != nil {
		return 0, fmt.Errorf("delete recent messages: %w", err)
	}
	idsByChannel := map[uuid.UUID][]uuid.UUID{}
	for _, row := range rows {
		idsByChannel[row.ChannelID] = append(idsByChannel[row.ChannelID], row.ID)
	}
	for channelID, messageIDs := range idsByChannel {
		for chunk := range slices.Chunk(messageIDs, maxDeletionsPerEvent) {
			deletion := api.MessageBulkDeletion{ChannelID: channelID, Ids: chunk}
			change.Publish(event.ChannelTopic(channelID), event.MessageDeleteBulk, deletion)
		}
	}
	return len(rows), nil
}

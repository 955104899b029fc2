// Package member lists and searches the members of a server, and sets their nicknames.
package member

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// Service implements the member list.
type Service struct {
	*admin.Runner
}

// List returns one page of the members that match a search, by join time.
func (s *Service) List(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, query api.ListMembersParams,
) (api.MemberPage, error) {
	viewer, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.MemberPage{}, err
	}
	matches, err := s.searchMembers(ctx, serverID, query)
	if err != nil {
		return api.MemberPage{}, err
	}
	matches, nextCursor := api.CutPage(matches, func(row database.SearchNewestMembersRow) int64 { return row.Sequence })
	userIDs := api.ConvertAll(matches, func(row database.SearchNewestMembersRow) uuid.UUID { return row.UserID })
	members, err := s.loadMembers(ctx, viewer, userIDs...)
	return api.MemberPage{Items: members, NextCursor: nextCursor}, err
}

// Get returns one member.
func (s *Service) Get(ctx context.Context, caller api.Caller, serverID, userID uuid.UUID) (api.MemberDetail, error) {
	viewer, err := s.Permissions.GetActor(ctx, caller.UserID, serverID)
	if err != nil {
		return api.MemberDetail{}, err
	}
	members, err := s.loadMembers(ctx, viewer, userID)
	if err != nil {
		return api.MemberDetail{}, err
	}
	if len(members) == 0 {
		return api.MemberDetail{}, permission.ErrMemberNotFound
	}

	detail := api.MemberDetail{Member: members[0]}
	if canReadRecord(viewer, userID) {
		warningCount, err := s.DB.CountWarnings(ctx, database.CountWarningsParams{ServerID: serverID, UserID: userID})
		if err != nil {
			return api.MemberDetail{}, fmt.Errorf("count warnings: %w", err)
		}
		detail.WarningCount = &warningCount
	}
	return detail, nil
}

// Update sets or clears a nickname.
func (s *Service) Update(
	ctx context.Context, caller api.Caller, serverID, userID uuid.UUID, update api.MemberUpdate,
) (api.MemberDetail, error) {
	err := s.RunOnMember(ctx, caller, serverID, userID, api.MemberActionSetNickname, func(change *admin.Change) error {
		params := database.SetNicknameParams{ServerID: serverID, UserID: userID}
		if api.TrimInvisible(update.Nickname) != "" {
			nickname, err := api.NormalizeName(update.Nickname, api.MaxNicknameLength, api.ErrorCodeInvalidName)
			if err != nil {
				return err
			}
			params.Nickname, params.NicknameKey = &nickname, strings.ToLower(nickname)
		}
		if err := change.Tx.SetNickname(ctx, params); err != nil {
			return fmt.Errorf("set nickname: %w", err)
		}
		change.PublishMemberUpdate(userID)
		return change.Audit(ctx, api.AuditActionNicknameUpdate, userID, api.AuditDetail{})
	})
	if err != nil {
		return api.MemberDetail{}, err
	}
	return s.Get(ctx, caller, serverID, userID)
}

func (s *Service) searchMembers(
	ctx context.Context, serverID uuid.UUID, query api.ListMembersParams,
) ([]database.SearchNewestMembersRow, error) {
	search, searchErr := api.NormalizeSearch(query.Search)
	bound, cursorErr := api.ParseCursor(query.Cursor)
	if err := cmp.Or(searchErr, cursorErr); err != nil {
		return nil, err
	}
	params := database.SearchNewestMembersParams{
		ServerID: serverID, Search: search, BoundSequence: bound, RowLimit: api.PageRowLimit,
	}
	if query.Sort == nil || *query.Sort == api.MemberSortNewest {
		return s.DB.SearchNewestMembers(ctx, params)
	}

	if query.Cursor == nil {
		params.BoundSequence = 0
	}
	rows, err := s.DB.SearchOldestMembers(ctx, database.SearchOldestMembersParams(params))
	return api.ConvertAll(rows, func(row database.SearchOldestMembersRow) database.SearchNewestMembersRow {
		return database.SearchNewestMembersRow(row)
	}), err
}

func (s *Service) loadMembers(ctx context.Context, viewer permission.Member, userIDs ...uuid.UUID) ([]api.Member, error) {
	rows, err := s.DB.ListMembers(ctx, database.ListMembersParams{ServerID: viewer.ServerID, UserIDs: userIDs})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return api.ConvertAll(rows, func(row database.ListMembersRow) api.Member {
		target := permission.Evaluate(row.MemberAccess, s.Clock.Now())
		member := api.Member{
			User:     api.User{ID: target.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance)},
			Nickname: target.Nickname,
			RoleIds:  append([]uuid.UUID{}, target.RoleIDs...),
			JoinedAt: row.JoinedAt,
			Actions:  viewer.ListActions(target),
		}
		if canReadRecord(viewer, target.UserID) {
			member.MutedUntil = target.ActiveMuteEnd
		}
		return member
	}), nil
}

// canReadRecord reports whether viewer may know the mute and the warnings of userID.
func canReadRecord(viewer permission.Member, userID uuid.UUID) bool {
	return viewer.UserID == userID || viewer.Permissions.Has(api.PermissionModerateMembers)
}

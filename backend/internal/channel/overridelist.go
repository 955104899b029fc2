package channel

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// ListOverrides returns the overrides of a channel: @everyone, the roles by rank, then the members.
func (s *Service) ListOverrides(ctx context.Context, caller api.Caller, channelID uuid.UUID) (api.OverrideList, error) {
	channel, err := s.Permissions.GetChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.OverrideList{}, err
	}
	if err := requireManagement(channel, api.PermissionManageRoles); err != nil {
		return api.OverrideList{}, err
	}
	roles, err := s.DB.ListRoles(ctx, channel.ServerID)
	if err != nil {
		return api.OverrideList{}, fmt.Errorf("list roles: %w", err)
	}
	if len(roles) == 0 {
		return api.OverrideList{}, api.NewError(api.ErrorCodeNotFound, "channel not found") // It was just deleted.
	}

	overrides, everyone := channel.Overrides(), roles[len(roles)-1]
	roleless := database.MemberAccess{ServerID: channel.ServerID, RolePermissions: []int64{everyone.Permissions}}
	var items []api.Override
	for _, role := range slices.Concat([]database.Role{everyone}, roles[:len(roles)-1]) {
		if role.ID != everyone.ID && !slices.Contains(channel.OverrideTargetIDs, role.ID) {
			continue
		}
		holder := roleless
		holder.RoleIDs, holder.RolePermissions = []uuid.UUID{role.ID}, []int64{everyone.Permissions, role.Permissions}
		item := describeOverride(overrides, role.ID, holder)
		item.TargetType, item.IsManageable = api.OverrideTargetTypeRole, requireRoleTarget(channel.Viewer, role) == nil
		items = append(items, item)
	}
	memberItems, err := s.listMemberOverrides(ctx, channel, roleless)
	return api.OverrideList{Items: append(items, memberItems...)}, err
}

// listMemberOverrides treats a former member as roleless.
func (s *Service) listMemberOverrides(
	ctx context.Context, channel permission.Channel, roleless database.MemberAccess,
) ([]api.Override, error) {
	users, err := s.DB.ListOverrideUsers(ctx, channel.ID)
	if err != nil {
		return nil, fmt.Errorf("list override users: %w", err)
	}
	members, err := s.DB.ListMembers(ctx, database.ListMembersParams{
		ServerID: channel.ServerID, UserIDs: channel.OverrideTargetIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	accessByUser := map[uuid.UUID]database.MemberAccess{}
	for _, member := range members {
		accessByUser[member.MemberAccess.UserID] = member.MemberAccess
	}

	overrides := channel.Overrides()
	return api.ConvertAll(users, func(user database.ListOverrideUsersRow) api.Override {
		access, isMember := accessByUser[user.ID]
		if !isMember {
			access = roleless
		}
		item := describeOverride(overrides, user.ID, access)
		item.TargetType, item.User = api.OverrideTargetTypeMember, &api.User{ID: user.ID, Username: user.Username}
		item.IsManageable = channel.Viewer.RequireAboveMember(permission.Member{MemberAccess: access}) == nil
		return item
	}), nil
}

// describeOverride returns the override of targetID, and what holder would have without it.
func describeOverride(overrides []permission.Override, targetID uuid.UUID, holder database.MemberAccess) api.Override {
	own := findOverride(overrides, targetID)
	others := slices.DeleteFunc(slices.Clone(overrides), func(override permission.Override) bool { return override == own })
	holder.MutedUntil = nil
	inherited := permission.Compute(holder, others, time.Time{}) & permission.ChannelScoped
	return api.Override{TargetID: targetID, Allow: own.Allow.ToNames(), Deny: own.Deny.ToNames(), Inherited: inherited.ToNames()}
}

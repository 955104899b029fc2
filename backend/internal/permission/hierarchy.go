package permission

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

var (
	errRankTooLow = api.NewError(api.ErrorCodeRankTooLow, "target is not below the caller's highest role")
	errMuted      = api.NewError(api.ErrorCodeMuted, "caller is muted in this server")
	// ErrMemberNotFound means that the target of an action is not a member.
	ErrMemberNotFound = api.NewError(api.ErrorCodeMemberNotFound, "user is not a member of this server")
)

// Member is a member with their server-wide permissions at one instant.
type Member struct {
	database.MemberAccess
	Permissions Set
	// ActiveMuteEnd is nil unless a mute is in effect.
	ActiveMuteEnd *time.Time
}

// Evaluate applies Compute to access at now.
func Evaluate(access database.MemberAccess, now time.Time) Member {
	member := Member{MemberAccess: access, Permissions: Compute(access, nil, now)}
	if isMuted(access, now) && !member.IsAdministrator() {
		member.ActiveMuteEnd = access.MutedUntil
	}
	return member
}

// IsAdministrator is true for the owner too.
func (m Member) IsAdministrator() bool {
	return m.Permissions.Has(api.PermissionAdministrator)
}

// RequireUnmuted returns a muted error while a mute is in effect.
func (m Member) RequireUnmuted() error {
	if m.ActiveMuteEnd != nil {
		return errMuted
	}
	return nil
}

// RequireAboveRole fails unless the member is the owner or has a role above position.
func (m Member) RequireAboveRole(position int) error {
	if !m.IsOwner && m.Rank <= position {
		return errRankTooLow
	}
	return nil
}

// RequireAboveMember fails unless the member outranks target. Nobody outranks the owner.
func (m Member) RequireAboveMember(target Member) error {
	if target.IsOwner {
		return errRankTooLow
	}
	return m.RequireAboveRole(target.Rank)
}

// RequireRoleManagement fails unless the member may edit, move and delete the role at position.
func (m Member) RequireRoleManagement(position int) error {
	return cmp.Or(m.Permissions.Require(api.PermissionManageRoles), m.RequireAboveRole(position))
}

// RequireAction fails unless the member may apply action to target.
func (m Member) RequireAction(action api.MemberAction, target Member) error {
	requireAbove := func(name api.Permission) error {
		return cmp.Or(m.Permissions.Require(name), m.RequireAboveMember(target))
	}
	isSelf := m.UserID == target.UserID

	switch action {
	case api.MemberActionWarn, api.MemberActionUnmute:
		return requireAbove(api.PermissionModerateMembers)
	case api.MemberActionMute:
		err := requireAbove(api.PermissionModerateMembers)
		if err == nil && target.IsAdministrator() {
			return api.NewError(api.ErrorCodeAdministratorNotMutable, "an administrator cannot be muted")
		}
		return err
	case api.MemberActionKick:
		return requireAbove(api.PermissionKickMembers)
	case api.MemberActionBan:
		return requireAbove(api.PermissionBanMembers)
	case api.MemberActionSetNickname:
		if isSelf {
			return cmp.Or(m.Permissions.Require(api.PermissionChangeNickname), m.RequireUnmuted())
		}
		return requireAbove(api.PermissionManageNicknames)
	case api.MemberActionManageRoles:
		if isSelf {
			return m.Permissions.Require(api.PermissionManageRoles)
		}
		return requireAbove(api.PermissionManageRoles)
	case api.MemberActionTransferOwnership:
		if m.IsOwner && target.IsBot {
			return api.NewError(api.ErrorCodeForbidden, "a bot cannot own a server")
		}
		return cmp.Or(m.RequireOwner(), m.RequireAboveMember(target))
	default:
		return fmt.Errorf("member action %q has no rule", action)
	}
}

// RequireOwner returns a forbidden error unless the member owns the server.
func (m Member) RequireOwner() error {
	if !m.IsOwner {
		return api.NewError(api.ErrorCodeForbidden, "only the owner can do this")
	}
	return nil
}

// ListActions returns the actions that the member can usefully apply to target.
func (m Member) ListActions(target Member) []api.MemberAction {
	actions := []api.MemberAction{
		api.MemberActionWarn, api.MemberActionMute, api.MemberActionUnmute, api.MemberActionKick, api.MemberActionBan,
		api.MemberActionSetNickname, api.MemberActionManageRoles, api.MemberActionTransferOwnership,
	}
	return slices.DeleteFunc(actions, func(action api.MemberAction) bool {
		isNoOp := action == api.MemberActionUnmute && target.ActiveMuteEnd == nil
		return isNoOp || m.RequireAction(action, target) != nil
	})
}

// RequireHeld fails unless the set contains all of changed, the permissions that an action would
// grant or withdraw.
func (s Set) RequireHeld(changed Set) error {
	if missing := changed &^ s; missing != 0 {
		return api.NewError(api.ErrorCodePermissionNotHeld, "caller lacks %v", missing.ToNames())
	}
	return nil
}

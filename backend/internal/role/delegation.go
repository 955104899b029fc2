package role

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// Delegation gives or takes a role that a manager, who could assign it, has entrusted to a bot.
type Delegation struct {
	ServerID, UserID, RoleID uuid.UUID
	IsAssigned               bool
	// Permissions are those that the role had at that time. The bot need not hold them.
	Permissions permission.Set
	// IsMemberRequest means that the member asked for the change, so the member may outrank the bot.
	IsMemberRequest bool
}

// ApplyDelegation is Assign or Unassign for a bot that acts on a delegation.
func (s *Service) ApplyDelegation(ctx context.Context, bot api.Caller, delegation Delegation) error {
	params := database.AssignRoleParams{ServerID: delegation.ServerID, UserID: delegation.UserID, RoleID: delegation.RoleID}
	return s.Run(ctx, bot, params.ServerID, func(change *admin.Change) error {
		member, memberErr := change.Permissions.GetTarget(ctx, params.UserID, params.ServerID)
		role, roleErr := change.GetRole(ctx, params.RoleID)
		held := change.Actor.Permissions | delegation.Permissions
		err := cmp.Or(memberErr, roleErr, change.Actor.RequireRoleManagement(role.Position), held.RequireHeld(permission.Set(role.Permissions)))
		if err == nil && !delegation.IsMemberRequest {
			err = change.Actor.RequireAboveMember(member)
		}
		if err != nil {
			return err
		}
		return writeAssignment(ctx, change, params, role, delegation.IsAssigned)
	})
}

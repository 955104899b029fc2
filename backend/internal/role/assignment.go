package role

import (
	"context"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// Assign gives a role to a member. Repeating it succeeds.
func (s *Service) Assign(ctx context.Context, caller api.Caller, serverID, userID, roleID uuid.UUID) error {
	params := database.AssignRoleParams{ServerID: serverID, UserID: userID, RoleID: roleID}
	return s.changeAssignment(ctx, caller, params, api.AuditActionRoleAssign, func(tx *database.Queries) (int64, error) {
		return tx.AssignRole(ctx, params)
	})
}

// Unassign takes a role from a member. Repeating it succeeds.
func (s *Service) Unassign(ctx context.Context, caller api.Caller, serverID, userID, roleID uuid.UUID) error {
	params := database.AssignRoleParams{ServerID: serverID, UserID: userID, RoleID: roleID}
	return s.changeAssignment(ctx, caller, params, api.AuditActionRoleUnassign, func(tx *database.Queries) (int64, error) {
		return tx.UnassignRole(ctx, database.UnassignRoleParams(params))
	})
}

// changeAssignment authorizes write, which returns the number of rows that it changed.
func (s *Service) changeAssignment(
	ctx context.Context, caller api.Caller, params database.AssignRoleParams, action api.AuditAction,
	write func(*database.Queries) (int64, error),
) error {
	return s.RunOnMember(ctx, caller, params.ServerID, params.UserID, api.MemberActionManageRoles, func(change *admin.Change) error {
		role, err := change.GetRole(ctx, params.RoleID)
		if err != nil {
			return err
		}
		authority, err := change.Permissions.GetRoleAuthority(ctx, change.Actor)
		if err != nil {
			return err
		}
		if err := authority.RequireAssignable(role); err != nil {
			return err
		}
		change.PublishMemberUpdate(params.UserID)
		if rowCount, err := write(change.Tx); err != nil || rowCount == 0 {
			return err
		}
		return change.Audit(ctx, action, params.UserID, api.AuditDetail{RoleName: &role.Name})
	})
}

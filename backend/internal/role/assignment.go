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
	return s.changeAssignment(ctx, caller, database.AssignRoleParams{ServerID: serverID, UserID: userID, RoleID: roleID}, true)
}

// Unassign takes a role from a member. Repeating it succeeds.
func (s *Service) Unassign(ctx context.Context, caller api.Caller, serverID, userID, roleID uuid.UUID) error {
	return s.changeAssignment(ctx, caller, database.AssignRoleParams{ServerID: serverID, UserID: userID, RoleID: roleID}, false)
}

func (s *Service) changeAssignment(ctx context.Context, caller api.Caller, params database.AssignRoleParams, isAssigned bool) error {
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
		return writeAssignment(ctx, change, params, role, isAssigned)
	})
}

func writeAssignment(ctx context.Context, change *admin.Change, params database.AssignRoleParams, role database.Role, isAssigned bool) (err error) {
	var rowCount int64
	action := api.AuditActionRoleAssign
	if isAssigned {
		rowCount, err = change.Tx.AssignRole(ctx, params)
	} else {
		action = api.AuditActionRoleUnassign
		rowCount, err = change.Tx.UnassignRole(ctx, database.UnassignRoleParams(params))
	}
	change.PublishMemberUpdate(params.UserID)
	if err != nil || rowCount == 0 {
		return err
	}
	return change.Audit(ctx, action, params.UserID, api.AuditDetail{RoleName: &role.Name})
}

// Package role manages the roles of a server, their order and their assignment to members.
package role

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// Service implements roles.
type Service struct {
	*admin.Runner
	Servers admin.ServerGetter
}

// Create adds a role directly above @everyone.
func (s *Service) Create(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, creation api.RoleCreation,
) (api.Role, error) {
	var created api.Role
	err := s.Run(ctx, caller, serverID, func(change *admin.Change) error {
		if err := change.Actor.RequireRoleManagement(0); err != nil {
			return err
		}
		role, err := applyUpdate(change.Actor, database.Role{ID: uuid.New(), ServerID: serverID, Position: 1}, api.RoleUpdate{
			Name: &creation.Name, Color: creation.Color, Permissions: creation.Permissions,
		})
		if err != nil {
			return err
		}
		if err := InsertLowest(ctx, change.Tx, role); err != nil {
			return err
		}
		if created, err = describeRole(ctx, change, role); err != nil {
			return err
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionRoleCreate, role.ID, api.AuditDetail{RoleName: &role.Name})
	})
	return created, err
}

// Update changes the name, the color or the permissions of a role.
func (s *Service) Update(
	ctx context.Context, caller api.Caller, serverID, roleID uuid.UUID, update api.RoleUpdate,
) (api.Role, error) {
	var updated api.Role
	err := s.runOnRole(ctx, caller, serverID, roleID, func(change *admin.Change, previous database.Role) error {
		role, err := applyUpdate(change.Actor, previous, update)
		if err != nil {
			return err
		}
		if role.ID == serverID && (role.Name != previous.Name || role.Color != nil) {
			return api.NewError(api.ErrorCodeInvalidRequest, "only the permissions of @everyone can change")
		}
		err = change.Tx.UpdateRole(ctx, database.UpdateRoleParams{
			ID: roleID, Name: role.Name, Color: role.Color, Permissions: role.Permissions,
		})
		if err != nil {
			return fmt.Errorf("update role: %w", err)
		}
		if updated, err = describeRole(ctx, change, role); err != nil {
			return err
		}
		if update.Permissions != nil {
			change.PublishAccessChange(event.ServerTopic(serverID))
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionRoleUpdate, roleID, describeUpdate(previous, role))
	})
	return updated, err
}

// Delete deletes a role with its assignments and overrides.
func (s *Service) Delete(ctx context.Context, caller api.Caller, serverID, roleID uuid.UUID) error {
	return s.runOnRole(ctx, caller, serverID, roleID, func(change *admin.Change, role database.Role) error {
		authority, err := change.Permissions.GetRoleAuthority(ctx, change.Actor)
		if err != nil {
			return err
		}
		if err := authority.RequireDeletable(role); err != nil {
			return err
		}
		if err := change.Tx.DeleteRole(ctx, roleID); err != nil {
			return fmt.Errorf("delete role: %w", err)
		}
		change.PublishAccessChange(event.ServerTopic(serverID))
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionRoleDelete, roleID, api.AuditDetail{RoleName: &role.Name})
	})
}

// Reorder applies a new order, in which only the roles below the caller have moved.
func (s *Service) Reorder(ctx context.Context, caller api.Caller, serverID uuid.UUID, order api.RoleOrder) (api.Server, error) {
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageRoles, func(change *admin.Change) error {
		roles, err := change.Tx.ListRoles(ctx, serverID)
		if err != nil {
			return fmt.Errorf("list roles: %w", err)
		}
		roles = roles[:len(roles)-1] // @everyone stays last.
		currentIDs := api.ConvertAll(roles, func(role database.Role) uuid.UUID { return role.ID })
		if err := api.RequireSameIDs(order.RoleIds, currentIDs); err != nil {
			return err
		}
		for index, role := range roles {
			if err := change.Actor.RequireAboveRole(role.Position); err != nil && order.RoleIds[index] != role.ID {
				return err
			}
		}
		if err := change.Tx.ReorderRoles(ctx, order.RoleIds); err != nil {
			return fmt.Errorf("reorder roles: %w", err)
		}
		change.PublishServerUpdate()
		return change.Audit(ctx, api.AuditActionRoleReorder, serverID, api.AuditDetail{})
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.Servers.Get(ctx, caller, serverID)
}

// runOnRole is Run for an actor who may manage the role roleID.
func (s *Service) runOnRole(
	ctx context.Context, caller api.Caller, serverID, roleID uuid.UUID, apply func(*admin.Change, database.Role) error,
) error {
	return s.Run(ctx, caller, serverID, func(change *admin.Change) error {
		role, err := change.GetRole(ctx, roleID)
		if err != nil {
			return err
		}
		if err := change.Actor.RequireRoleManagement(role.Position); err != nil {
			return err
		}
		return apply(change, role)
	})
}

func applyUpdate(actor permission.Member, role database.Role, update api.RoleUpdate) (database.Role, error) {
	var nameErr, permissionErr error
	if update.Name != nil {
		role.Name, nameErr = api.NormalizeName(*update.Name, api.MaxNameLength, api.ErrorCodeInvalidName)
	}
	if update.Color != nil {
		role.Color = api.OmitZero(strings.ToUpper(*update.Color))
	}
	if update.Permissions != nil {
		requested := permission.NewSet(*update.Permissions...)
		permissionErr = actor.Permissions.RequireHeld(requested ^ permission.Set(role.Permissions))
		role.Permissions = int64(requested)
	}
	return role, cmp.Or(nameErr, permissionErr)
}

// describeRole reloads the actor, whose rank and permissions the change can have altered.
func describeRole(ctx context.Context, change *admin.Change, role database.Role) (api.Role, error) {
	actor, err := change.Permissions.GetActor(ctx, change.Actor.UserID, role.ServerID)
	if err != nil {
		return api.Role{}, err
	}
	authority, err := change.Permissions.GetRoleAuthority(ctx, actor)
	return authority.Describe(role), err
}

func describeUpdate(previous, updated database.Role) api.AuditDetail {
	detail := api.AuditDetail{
		RoleName: &updated.Name,
		Allowed:  new(permission.Set(updated.Permissions &^ previous.Permissions).ToNames()),
		Denied:   new(permission.Set(previous.Permissions &^ updated.Permissions).ToNames()),
	}
	if previous.Name != updated.Name {
		detail.PreviousName = &previous.Name
	}
	return detail
}

package role

import (
	"context"
	"fmt"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// InsertLowest stores role directly above @everyone. tx must hold the server's lock.
func InsertLowest(ctx context.Context, tx *database.Queries, role database.Role) error {
	raisedCount, err := tx.RaiseRoles(ctx, role.ServerID)
	if err != nil {
		return fmt.Errorf("raise roles: %w", err)
	}
	if raisedCount+1 >= api.MaxRoles {
		return api.NewLimitError(api.ErrorCodeRoleLimitReached, "server already has %d roles", api.MaxRoles)
	}
	err = tx.CreateRole(ctx, database.CreateRoleParams{
		ID: role.ID, ServerID: role.ServerID, Name: role.Name, Color: role.Color, Position: 1, Permissions: role.Permissions,
	})
	if err != nil {
		return fmt.Errorf("create role: %w", err)
	}
	return nil
}

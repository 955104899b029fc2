package role

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// CreateRole handles POST /servers/{serverId}/roles.
func (h Handler) CreateRole(
	ctx context.Context, request api.CreateRoleRequestObject,
) (api.CreateRoleResponseObject, error) {
	role, err := h.Service.Create(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.CreateRole201JSONResponse(role), err
}

// UpdateRole handles PATCH /servers/{serverId}/roles/{roleId}.
func (h Handler) UpdateRole(
	ctx context.Context, request api.UpdateRoleRequestObject,
) (api.UpdateRoleResponseObject, error) {
	role, err := h.Service.Update(ctx, api.GetCaller(ctx), request.ServerID, request.RoleID, *request.Body)
	return api.UpdateRole200JSONResponse(role), err
}

// DeleteRole handles DELETE /servers/{serverId}/roles/{roleId}.
func (h Handler) DeleteRole(
	ctx context.Context, request api.DeleteRoleRequestObject,
) (api.DeleteRoleResponseObject, error) {
	err := h.Service.Delete(ctx, api.GetCaller(ctx), request.ServerID, request.RoleID)
	return api.DeleteRole204Response{}, err
}

// ReorderRoles handles PUT /servers/{serverId}/role-order.
func (h Handler) ReorderRoles(
	ctx context.Context, request api.ReorderRolesRequestObject,
) (api.ReorderRolesResponseObject, error) {
	server, err := h.Service.Reorder(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.ReorderRoles200JSONResponse(server), err
}

// AssignRole handles PUT /servers/{serverId}/members/{userId}/roles/{roleId}.
func (h Handler) AssignRole(
	ctx context.Context, request api.AssignRoleRequestObject,
) (api.AssignRoleResponseObject, error) {
	err := h.Service.Assign(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, request.RoleID)
	return api.AssignRole204Response{}, err
}

// UnassignRole handles DELETE /servers/{serverId}/members/{userId}/roles/{roleId}.
func (h Handler) UnassignRole(
	ctx context.Context, request api.UnassignRoleRequestObject,
) (api.UnassignRoleResponseObject, error) {
	err := h.Service.Unassign(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, request.RoleID)
	return api.UnassignRole204Response{}, err
}

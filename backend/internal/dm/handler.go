package dm

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListThreads handles GET /dms.
func (h Handler) ListThreads(
	ctx context.Context, _ api.ListThreadsRequestObject,
) (api.ListThreadsResponseObject, error) {
	result, err := h.Service.List(ctx, api.GetCaller(ctx))
	return api.ListThreads200JSONResponse(result), err
}

// OpenThread handles POST /dms.
func (h Handler) OpenThread(
	ctx context.Context, request api.OpenThreadRequestObject,
) (api.OpenThreadResponseObject, error) {
	result, err := h.Service.Open(ctx, api.GetCaller(ctx), *request.Body)
	return api.OpenThread200JSONResponse(result), err
}

// RenameGroup handles PATCH /dms/{channelId}.
func (h Handler) RenameGroup(
	ctx context.Context, request api.RenameGroupRequestObject,
) (api.RenameGroupResponseObject, error) {
	result, err := h.Service.Rename(ctx, api.GetCaller(ctx), request.ChannelID, request.Body.Name)
	return api.RenameGroup200JSONResponse(result), err
}

// LeaveGroup handles DELETE /dms/{channelId}.
func (h Handler) LeaveGroup(
	ctx context.Context, request api.LeaveGroupRequestObject,
) (api.LeaveGroupResponseObject, error) {
	return api.LeaveGroup204Response{}, h.Service.Leave(ctx, api.GetCaller(ctx), request.ChannelID)
}

// AddGroupMembers handles POST /dms/{channelId}/members.
func (h Handler) AddGroupMembers(
	ctx context.Context, request api.AddGroupMembersRequestObject,
) (api.AddGroupMembersResponseObject, error) {
	result, err := h.Service.AddMembers(ctx, api.GetCaller(ctx), request.ChannelID, request.Body.UserIds)
	return api.AddGroupMembers200JSONResponse(result), err
}

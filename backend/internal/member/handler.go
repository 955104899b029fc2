package member

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListMembers handles GET /servers/{serverId}/members.
func (h Handler) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.ServerID, request.Params)
	return api.ListMembers200JSONResponse(page), err
}

// GetMember handles GET /servers/{serverId}/members/{userId}.
func (h Handler) GetMember(
	ctx context.Context, request api.GetMemberRequestObject,
) (api.GetMemberResponseObject, error) {
	detail, err := h.Service.Get(ctx, api.GetCaller(ctx), request.ServerID, request.UserID)
	return api.GetMember200JSONResponse(detail), err
}

// UpdateMember handles PATCH /servers/{serverId}/members/{userId}.
func (h Handler) UpdateMember(
	ctx context.Context, request api.UpdateMemberRequestObject,
) (api.UpdateMemberResponseObject, error) {
	detail, err := h.Service.Update(ctx, api.GetCaller(ctx), request.ServerID, request.UserID, *request.Body)
	return api.UpdateMember200JSONResponse(detail), err
}

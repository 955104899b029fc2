package friend

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListRelationships handles GET /relationships.
func (h Handler) ListRelationships(
	ctx context.Context, _ api.ListRelationshipsRequestObject,
) (api.ListRelationshipsResponseObject, error) {
	result, err := h.Service.List(ctx, api.GetCaller(ctx))
	return api.ListRelationships200JSONResponse(result), err
}

// AddFriend handles POST /friends.
func (h Handler) AddFriend(
	ctx context.Context, request api.AddFriendRequestObject,
) (api.AddFriendResponseObject, error) {
	result, err := h.Service.Add(ctx, api.GetCaller(ctx), *request.Body)
	return api.AddFriend200JSONResponse(result), err
}

// RemoveFriend handles DELETE /friends/{userId}.
func (h Handler) RemoveFriend(
	ctx context.Context, request api.RemoveFriendRequestObject,
) (api.RemoveFriendResponseObject, error) {
	result, err := h.Service.Remove(ctx, api.GetCaller(ctx), request.UserID)
	return api.RemoveFriend200JSONResponse(result), err
}

// BlockUser handles PUT /blocks/{userId}.
func (h Handler) BlockUser(
	ctx context.Context, request api.BlockUserRequestObject,
) (api.BlockUserResponseObject, error) {
	result, err := h.Service.Block(ctx, api.GetCaller(ctx), request.UserID)
	return api.BlockUser200JSONResponse(result), err
}

// UnblockUser handles DELETE /blocks/{userId}.
func (h Handler) UnblockUser(
	ctx context.Context, request api.UnblockUserRequestObject,
) (api.UnblockUserResponseObject, error) {
	result, err := h.Service.Unblock(ctx, api.GetCaller(ctx), request.UserID)
	return api.UnblockUser200JSONResponse(result), err
}

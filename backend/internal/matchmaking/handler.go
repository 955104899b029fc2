package matchmaking

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListGames handles GET /games.
func (h Handler) ListGames(
	ctx context.Context, _ api.ListGamesRequestObject,
) (api.ListGamesResponseObject, error) {
	result, err := h.Service.ListGames(ctx)
	return api.ListGames200JSONResponse(result), err
}

// GetMatchmaking handles GET /matchmaking.
func (h Handler) GetMatchmaking(
	ctx context.Context, _ api.GetMatchmakingRequestObject,
) (api.GetMatchmakingResponseObject, error) {
	result, err := h.Service.GetState(ctx, api.GetCaller(ctx))
	return api.GetMatchmaking200JSONResponse(result), err
}

// JoinQueue handles PUT /matchmaking/ticket.
func (h Handler) JoinQueue(
	ctx context.Context, request api.JoinQueueRequestObject,
) (api.JoinQueueResponseObject, error) {
	result, err := h.Service.JoinQueue(ctx, api.GetCaller(ctx), *request.Body)
	return api.JoinQueue200JSONResponse(result), err
}

// LeaveQueue handles DELETE /matchmaking/ticket.
func (h Handler) LeaveQueue(
	ctx context.Context, _ api.LeaveQueueRequestObject,
) (api.LeaveQueueResponseObject, error) {
	result, err := h.Service.LeaveQueue(ctx, api.GetCaller(ctx))
	return api.LeaveQueue200JSONResponse(result), err
}

// GetMatch handles GET /matches/{matchId}.
func (h Handler) GetMatch(
	ctx context.Context, request api.GetMatchRequestObject,
) (api.GetMatchResponseObject, error) {
	result, err := h.Service.GetMatch(ctx, api.GetCaller(ctx), request.MatchID)
	return api.GetMatch200JSONResponse(result), err
}

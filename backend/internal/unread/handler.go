package unread

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListReadStates handles GET /me/read-states.
func (h Handler) ListReadStates(
	ctx context.Context, _ api.ListReadStatesRequestObject,
) (api.ListReadStatesResponseObject, error) {
	summary, err := h.Service.GetSummary(ctx, api.GetCaller(ctx))
	return api.ListReadStates200JSONResponse(summary), err
}

// GetReadState handles GET /channels/{channelId}/read-state.
func (h Handler) GetReadState(
	ctx context.Context, request api.GetReadStateRequestObject,
) (api.GetReadStateResponseObject, error) {
	state, err := h.Service.GetState(ctx, api.GetCaller(ctx), request.ChannelID)
	return api.GetReadState200JSONResponse(state), err
}

// MarkRead handles PUT /channels/{channelId}/read-state.
func (h Handler) MarkRead(
	ctx context.Context, request api.MarkReadRequestObject,
) (api.MarkReadResponseObject, error) {
	state, err := h.Service.MarkRead(ctx, api.GetCaller(ctx), request.ChannelID, request.Body.Sequence)
	return api.MarkRead200JSONResponse(state), err
}

// SetChannelNotificationLevel handles PUT /channels/{channelId}/notification-level.
func (h Handler) SetChannelNotificationLevel(
	ctx context.Context, request api.SetChannelNotificationLevelRequestObject,
) (api.SetChannelNotificationLevelResponseObject, error) {
	err := h.Service.SetChannelLevel(ctx, api.GetCaller(ctx), request.ChannelID, request.Body.Level)
	return api.SetChannelNotificationLevel204Response{}, err
}

// SetServerNotificationLevel handles PUT /servers/{serverId}/notification-level.
func (h Handler) SetServerNotificationLevel(
	ctx context.Context, request api.SetServerNotificationLevelRequestObject,
) (api.SetServerNotificationLevelResponseObject, error) {
	err := h.Service.SetServerLevel(ctx, api.GetCaller(ctx), request.ServerID, request.Body.Level)
	return api.SetServerNotificationLevel204Response{}, err
}

package call

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// StartCall handles POST /dms/{channelId}/call.
func (h Handler) StartCall(
	ctx context.Context, request api.StartCallRequestObject,
) (api.StartCallResponseObject, error) {
	return api.StartCall204Response{}, h.Service.Start(ctx, api.GetCaller(ctx), request.ChannelID, request.Body.IsVideo)
}

// DeclineCall handles DELETE /dms/{channelId}/call.
func (h Handler) DeclineCall(
	ctx context.Context, request api.DeclineCallRequestObject,
) (api.DeclineCallResponseObject, error) {
	return api.DeclineCall204Response{}, h.Service.Decline(ctx, api.GetCaller(ctx), request.ChannelID)
}

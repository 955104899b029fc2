package push

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// SetPushToken handles PUT /me/push-token.
func (h Handler) SetPushToken(
	ctx context.Context, request api.SetPushTokenRequestObject,
) (api.SetPushTokenResponseObject, error) {
	return api.SetPushToken204Response{}, h.Service.SetToken(ctx, api.GetCaller(ctx), request.Body.Token)
}

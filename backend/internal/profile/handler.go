package profile

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// GetProfile handles GET /users/{userId}.
func (h Handler) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Service.Get(ctx, api.GetCaller(ctx), request.UserID)
	return api.GetProfile200JSONResponse(profile), err
}

// SetAvatar handles PUT /me/avatar.
func (h Handler) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	account, err := h.Service.SetAvatar(ctx, api.GetCaller(ctx), request.Body)
	return api.SetAvatar200JSONResponse(account), err
}

// DeleteAvatar handles DELETE /me/avatar.
func (h Handler) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	account, err := h.Service.DeleteAvatar(ctx, api.GetCaller(ctx))
	return api.DeleteAvatar200JSONResponse(account), err
}

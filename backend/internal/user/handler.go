package user

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// GetAccount handles GET /me.
func (h Handler) GetAccount(
	ctx context.Context, _ api.GetAccountRequestObject,
) (api.GetAccountResponseObject, error) {
	account, err := h.Service.Get(ctx, api.GetCaller(ctx))
	return api.GetAccount200JSONResponse(account), err
}

// UpdateAccount handles PATCH /me.
func (h Handler) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	account, err := h.Service.Update(ctx, api.GetCaller(ctx), *request.Body)
	return api.UpdateAccount200JSONResponse(account), err
}

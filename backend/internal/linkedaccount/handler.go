package linkedaccount

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListLinkedAccounts handles GET /me/linked-accounts.
func (h Handler) ListLinkedAccounts(
	ctx context.Context, _ api.ListLinkedAccountsRequestObject,
) (api.ListLinkedAccountsResponseObject, error) {
	links, err := h.Service.List(ctx, api.GetCaller(ctx))
	return api.ListLinkedAccounts200JSONResponse(links), err
}

// StartAccountLink handles POST /me/linked-accounts/{provider}/authorization.
func (h Handler) StartAccountLink(
	ctx context.Context, request api.StartAccountLinkRequestObject,
) (api.StartAccountLinkResponseObject, error) {
	flow, err := h.Service.Start(ctx, api.GetCaller(ctx), request.Provider, request.Body.ReturnURL)
	return api.StartAccountLink200JSONResponse(flow), err
}

// LinkAccount handles PUT /me/linked-accounts/{provider}.
func (h Handler) LinkAccount(ctx context.Context, request api.LinkAccountRequestObject) (api.LinkAccountResponseObject, error) {
	link, err := h.Service.Link(ctx, api.GetCaller(ctx), request.Provider, *request.Body)
	return api.LinkAccount200JSONResponse(link), err
}

// UnlinkAccount handles DELETE /me/linked-accounts/{provider}.
func (h Handler) UnlinkAccount(
	ctx context.Context, request api.UnlinkAccountRequestObject,
) (api.UnlinkAccountResponseObject, error) {
	return api.UnlinkAccount204Response{}, h.Service.Unlink(ctx, api.GetCaller(ctx), request.Provider)
}

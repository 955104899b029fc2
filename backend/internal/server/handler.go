package server

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListServers handles GET /servers.
func (h Handler) ListServers(
	ctx context.Context, _ api.ListServersRequestObject,
) (api.ListServersResponseObject, error) {
	servers, err := h.Service.List(ctx, api.GetCaller(ctx))
	return api.ListServers200JSONResponse(servers), err
}

// CreateServer handles POST /servers.
func (h Handler) CreateServer(
	ctx context.Context, request api.CreateServerRequestObject,
) (api.CreateServerResponseObject, error) {
	server, err := h.Service.Create(ctx, api.GetCaller(ctx), *request.Body)
	return api.CreateServer201JSONResponse(server), err
}

// GetServer handles GET /servers/{serverId}.
func (h Handler) GetServer(
	ctx context.Context, request api.GetServerRequestObject,
) (api.GetServerResponseObject, error) {
	server, err := h.Service.Get(ctx, api.GetCaller(ctx), request.ServerID)
	return api.GetServer200JSONResponse(server), err
}

// CreateInvite handles POST /servers/{serverId}/invites.
func (h Handler) CreateInvite(
	ctx context.Context, request api.CreateInviteRequestObject,
) (api.CreateInviteResponseObject, error) {
	invite, err := h.Service.CreateInvite(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.CreateInvite201JSONResponse(invite), err
}

// PreviewInvite handles GET /invites/{code}.
func (h Handler) PreviewInvite(
	ctx context.Context, request api.PreviewInviteRequestObject,
) (api.PreviewInviteResponseObject, error) {
	preview, err := h.Service.PreviewInvite(ctx, api.GetCaller(ctx), request.Code)
	return api.PreviewInvite200JSONResponse(preview), err
}

// RedeemInvite handles POST /invites/{code}/redeem.
func (h Handler) RedeemInvite(
	ctx context.Context, request api.RedeemInviteRequestObject,
) (api.RedeemInviteResponseObject, error) {
	server, err := h.Service.RedeemInvite(ctx, api.GetCaller(ctx), request.Code)
	return api.RedeemInvite200JSONResponse(server), err
}

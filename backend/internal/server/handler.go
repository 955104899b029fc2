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

// UpdateServer handles PATCH /servers/{serverId}.
func (h Handler) UpdateServer(
	ctx context.Context, request api.UpdateServerRequestObject,
) (api.UpdateServerResponseObject, error) {
	server, err := h.Service.Update(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.UpdateServer200JSONResponse(server), err
}

// DeleteServer handles DELETE /servers/{serverId}.
func (h Handler) DeleteServer(
	ctx context.Context, request api.DeleteServerRequestObject,
) (api.DeleteServerResponseObject, error) {
	err := h.Service.Delete(ctx, api.GetCaller(ctx), request.ServerID)
	return api.DeleteServer204Response{}, err
}

// TransferServer handles PUT /servers/{serverId}/owner.
func (h Handler) TransferServer(
	ctx context.Context, request api.TransferServerRequestObject,
) (api.TransferServerResponseObject, error) {
	server, err := h.Service.Transfer(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.TransferServer200JSONResponse(server), err
}

// LeaveServer handles POST /servers/{serverId}/leave.
func (h Handler) LeaveServer(
	ctx context.Context, request api.LeaveServerRequestObject,
) (api.LeaveServerResponseObject, error) {
	err := h.Service.Leave(ctx, api.GetCaller(ctx), request.ServerID)
	return api.LeaveServer204Response{}, err
}

// ListInvites handles GET /servers/{serverId}/invites.
func (h Handler) ListInvites(
	ctx context.Context, request api.ListInvitesRequestObject,
) (api.ListInvitesResponseObject, error) {
	page, err := h.Service.ListInvites(ctx, api.GetCaller(ctx), request.ServerID, request.Params.Cursor)
	return api.ListInvites200JSONResponse(page), err
}

// RevokeInvite handles DELETE /servers/{serverId}/invites/{code}.
func (h Handler) RevokeInvite(
	ctx context.Context, request api.RevokeInviteRequestObject,
) (api.RevokeInviteResponseObject, error) {
	err := h.Service.RevokeInvite(ctx, api.GetCaller(ctx), request.ServerID, request.Code)
	return api.RevokeInvite204Response{}, err
}

// SetServerIcon handles PUT /servers/{serverId}/icon.
func (h Handler) SetServerIcon(
	ctx context.Context, request api.SetServerIconRequestObject,
) (api.SetServerIconResponseObject, error) {
	server, err := h.Service.SetIcon(ctx, api.GetCaller(ctx), request.ServerID, request.Body)
	return api.SetServerIcon200JSONResponse(server), err
}

// DeleteServerIcon handles DELETE /servers/{serverId}/icon.
func (h Handler) DeleteServerIcon(
	ctx context.Context, request api.DeleteServerIconRequestObject,
) (api.DeleteServerIconResponseObject, error) {
	server, err := h.Service.DeleteIcon(ctx, api.GetCaller(ctx), request.ServerID)
	return api.DeleteServerIcon200JSONResponse(server), err
}

// GetIcon handles GET /icons/{iconId}. The generated response closes the object.
func (h Handler) GetIcon(ctx context.Context, request api.GetIconRequestObject) (api.GetIconResponseObject, error) {
	object, err := h.Service.GetIconStore().Open(ctx, request.IconID)
	return api.GetIcon200ImagePngResponse{
		Body:          object,
		ContentLength: object.Size,
		Headers:       api.GetIcon200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, err
}

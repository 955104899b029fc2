package ticket

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// SetTicketConfig handles PUT /servers/{serverId}/ticket-config.
func (h Handler) SetTicketConfig(
	ctx context.Context, request api.SetTicketConfigRequestObject,
) (api.SetTicketConfigResponseObject, error) {
	server, err := h.Service.SetConfig(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.SetTicketConfig200JSONResponse(server), err
}

// DeleteTicketConfig handles DELETE /servers/{serverId}/ticket-config.
func (h Handler) DeleteTicketConfig(
	ctx context.Context, request api.DeleteTicketConfigRequestObject,
) (api.DeleteTicketConfigResponseObject, error) {
	server, err := h.Service.DeleteConfig(ctx, api.GetCaller(ctx), request.ServerID)
	return api.DeleteTicketConfig200JSONResponse(server), err
}

// OpenTicket handles POST /servers/{serverId}/tickets.
func (h Handler) OpenTicket(
	ctx context.Context, request api.OpenTicketRequestObject,
) (api.OpenTicketResponseObject, error) {
	ticket, err := h.Service.Open(ctx, api.GetCaller(ctx), request.ServerID)
	return api.OpenTicket200JSONResponse(ticket), err
}

// CloseTicket handles DELETE /channels/{channelId}/ticket.
func (h Handler) CloseTicket(
	ctx context.Context, request api.CloseTicketRequestObject,
) (api.CloseTicketResponseObject, error) {
	err := h.Service.Close(ctx, api.GetCaller(ctx), request.ChannelID)
	return api.CloseTicket204Response{}, err
}

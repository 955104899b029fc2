package message

import (
	"context"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/realtime"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListMessages handles GET /channels/{channelId}/messages.
func (h Handler) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.ChannelID, request.Params.Cursor)
	return api.ListMessages200JSONResponse(page), err
}

// SendMessage handles POST /channels/{channelId}/messages.
func (h Handler) SendMessage(
	ctx context.Context, request api.SendMessageRequestObject,
) (api.SendMessageResponseObject, error) {
	message, err := h.Service.Send(ctx, api.GetCaller(ctx), api.MessageSendRequest{
		ChannelID: request.ChannelID, ClientID: request.Body.ClientID, Content: request.Body.Content,
	})
	return api.SendMessage201JSONResponse(message), err
}

// EditMessage handles PATCH /channels/{channelId}/messages/{messageId}.
func (h Handler) EditMessage(
	ctx context.Context, request api.EditMessageRequestObject,
) (api.EditMessageResponseObject, error) {
	message, err := h.Service.Edit(ctx, api.GetCaller(ctx), request.ChannelID, request.MessageID, *request.Body)
	return api.EditMessage200JSONResponse(message), err
}

// DeleteMessage handles DELETE /channels/{channelId}/messages/{messageId}.
func (h Handler) DeleteMessage(
	ctx context.Context, request api.DeleteMessageRequestObject,
) (api.DeleteMessageResponseObject, error) {
	err := h.Service.Delete(ctx, api.GetCaller(ctx), request.ChannelID, request.MessageID)
	return api.DeleteMessage204Response{}, err
}

// RegisterEvents registers the package's client events with hub.
func (h Handler) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleRequest(hub, "message:send", h.Service.Send)
	realtime.HandleNotification(hub, "typing", h.Service.NotifyTyping)
}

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
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.ChannelID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

// SendMessage handles POST /channels/{channelId}/messages.
func (h Handler) SendMessage(
	ctx context.Context, request api.SendMessageRequestObject,
) (api.SendMessageResponseObject, error) {
	message, err := h.Service.Send(ctx, api.GetCaller(ctx), api.MessageSendRequest{
		ChannelID: request.ChannelID, ClientID: request.Body.ClientID, Content: request.Body.Content,
		ReplyToID: request.Body.ReplyToID, AttachmentIds: request.Body.AttachmentIds, Components: request.Body.Components,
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

// AddReaction handles PUT /channels/{channelId}/messages/{messageId}/reactions/{emoji}.
func (h Handler) AddReaction(
	ctx context.Context, request api.AddReactionRequestObject,
) (api.AddReactionResponseObject, error) {
	change, err := h.Service.AddReaction(ctx, api.GetCaller(ctx), request.ChannelID, request.MessageID, request.Emoji)
	return api.AddReaction200JSONResponse(change), err
}

// RemoveReaction handles DELETE /channels/{channelId}/messages/{messageId}/reactions/{emoji}.
func (h Handler) RemoveReaction(
	ctx context.Context, request api.RemoveReactionRequestObject,
) (api.RemoveReactionResponseObject, error) {
	change, err := h.Service.RemoveReaction(ctx, api.GetCaller(ctx), request.ChannelID, request.MessageID, request.Emoji)
	return api.RemoveReaction200JSONResponse(change), err
}

// ListMentionSuggestions handles GET /channels/{channelId}/mention-suggestions.
func (h Handler) ListMentionSuggestions(
	ctx context.Context, request api.ListMentionSuggestionsRequestObject,
) (api.ListMentionSuggestionsResponseObject, error) {
	suggestions, err := h.Service.SuggestMentions(ctx, api.GetCaller(ctx), request.ChannelID, request.Params.Search)
	return api.ListMentionSuggestions200JSONResponse(suggestions), err
}

// SearchServer handles GET /servers/{serverId}/search.
func (h Handler) SearchServer(
	ctx context.Context, request api.SearchServerRequestObject,
) (api.SearchServerResponseObject, error) {
	page, err := h.Service.SearchServer(ctx, api.GetCaller(ctx), request.ServerID, request.Params.Query, request.Params.Cursor)
	return api.SearchServer200JSONResponse(page), err
}

// SearchChannel handles GET /channels/{channelId}/search.
func (h Handler) SearchChannel(
	ctx context.Context, request api.SearchChannelRequestObject,
) (api.SearchChannelResponseObject, error) {
	page, err := h.Service.SearchChannel(ctx, api.GetCaller(ctx), request.ChannelID, request.Params.Query, request.Params.Cursor)
	return api.SearchChannel200JSONResponse(page), err
}

// RegisterEvents registers the package's client events with hub.
func (h Handler) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleRequest(hub, "message:send", h.Service.Send)
	realtime.HandleNotification(hub, "typing", h.Service.NotifyTyping)
}

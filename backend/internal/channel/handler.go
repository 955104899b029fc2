package channel

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// CreateChannel handles POST /servers/{serverId}/channels.
func (h Handler) CreateChannel(
	ctx context.Context, request api.CreateChannelRequestObject,
) (api.CreateChannelResponseObject, error) {
	channel, err := h.Service.Create(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.CreateChannel201JSONResponse(channel), err
}

// UpdateChannel handles PATCH /channels/{channelId}.
func (h Handler) UpdateChannel(
	ctx context.Context, request api.UpdateChannelRequestObject,
) (api.UpdateChannelResponseObject, error) {
	channel, err := h.Service.Update(ctx, api.GetCaller(ctx), request.ChannelID, *request.Body)
	return api.UpdateChannel200JSONResponse(channel), err
}

// DeleteChannel handles DELETE /channels/{channelId}.
func (h Handler) DeleteChannel(
	ctx context.Context, request api.DeleteChannelRequestObject,
) (api.DeleteChannelResponseObject, error) {
	err := h.Service.Delete(ctx, api.GetCaller(ctx), request.ChannelID)
	return api.DeleteChannel204Response{}, err
}

// ReorderChannels handles PUT /servers/{serverId}/channel-order.
func (h Handler) ReorderChannels(
	ctx context.Context, request api.ReorderChannelsRequestObject,
) (api.ReorderChannelsResponseObject, error) {
	server, err := h.Service.Reorder(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.ReorderChannels200JSONResponse(server), err
}

// CreateCategory handles POST /servers/{serverId}/categories.
func (h Handler) CreateCategory(
	ctx context.Context, request api.CreateCategoryRequestObject,
) (api.CreateCategoryResponseObject, error) {
	category, err := h.Service.CreateCategory(ctx, api.GetCaller(ctx), request.ServerID, *request.Body)
	return api.CreateCategory201JSONResponse(category), err
}

// UpdateCategory handles PATCH /servers/{serverId}/categories/{categoryId}.
func (h Handler) UpdateCategory(
	ctx context.Context, request api.UpdateCategoryRequestObject,
) (api.UpdateCategoryResponseObject, error) {
	category, err := h.Service.RenameCategory(ctx, api.GetCaller(ctx), request.ServerID, request.CategoryID, *request.Body)
	return api.UpdateCategory200JSONResponse(category), err
}

// DeleteCategory handles DELETE /servers/{serverId}/categories/{categoryId}.
func (h Handler) DeleteCategory(
	ctx context.Context, request api.DeleteCategoryRequestObject,
) (api.DeleteCategoryResponseObject, error) {
	err := h.Service.DeleteCategory(ctx, api.GetCaller(ctx), request.ServerID, request.CategoryID)
	return api.DeleteCategory204Response{}, err
}

// ListOverrides handles GET /channels/{channelId}/overrides.
func (h Handler) ListOverrides(
	ctx context.Context, request api.ListOverridesRequestObject,
) (api.ListOverridesResponseObject, error) {
	overrides, err := h.Service.ListOverrides(ctx, api.GetCaller(ctx), request.ChannelID)
	return api.ListOverrides200JSONResponse(overrides), err
}

// UpdateOverrides handles PATCH /channels/{channelId}/overrides.
func (h Handler) UpdateOverrides(
	ctx context.Context, request api.UpdateOverridesRequestObject,
) (api.UpdateOverridesResponseObject, error) {
	err := h.Service.UpdateOverrides(ctx, api.GetCaller(ctx), request.ChannelID, *request.Body)
	return api.UpdateOverrides204Response{}, err
}

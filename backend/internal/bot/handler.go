package bot

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListOwnBots handles GET /bots.
func (h Handler) ListOwnBots(
	ctx context.Context, _ api.ListOwnBotsRequestObject,
) (api.ListOwnBotsResponseObject, error) {
	result, err := h.Service.ListOwn(ctx, api.GetCaller(ctx))
	return api.ListOwnBots200JSONResponse(result), err
}

// CreateBot handles POST /bots.
func (h Handler) CreateBot(
	ctx context.Context, request api.CreateBotRequestObject,
) (api.CreateBotResponseObject, error) {
	result, err := h.Service.Create(ctx, api.GetCaller(ctx), *request.Body)
	return api.CreateBot201JSONResponse(result), err
}

// GetOwnBot handles GET /bots/{botId}.
func (h Handler) GetOwnBot(
	ctx context.Context, request api.GetOwnBotRequestObject,
) (api.GetOwnBotResponseObject, error) {
	result, err := h.Service.GetOwn(ctx, api.GetCaller(ctx), request.BotID)
	return api.GetOwnBot200JSONResponse(result), err
}

// UpdateBot handles PATCH /bots/{botId}.
func (h Handler) UpdateBot(
	ctx context.Context, request api.UpdateBotRequestObject,
) (api.UpdateBotResponseObject, error) {
	result, err := h.Service.Update(ctx, api.GetCaller(ctx), request.BotID, *request.Body)
	return api.UpdateBot200JSONResponse(result), err
}

// DeleteBot handles DELETE /bots/{botId}.
func (h Handler) DeleteBot(
	ctx context.Context, request api.DeleteBotRequestObject,
) (api.DeleteBotResponseObject, error) {
	err := h.Service.Delete(ctx, api.GetCaller(ctx), request.BotID)
	return api.DeleteBot204Response{}, err
}

// RotateBotToken handles POST /bots/{botId}/token.
func (h Handler) RotateBotToken(
	ctx context.Context, request api.RotateBotTokenRequestObject,
) (api.RotateBotTokenResponseObject, error) {
	result, err := h.Service.RotateToken(ctx, api.GetCaller(ctx), request.BotID)
	return api.RotateBotToken200JSONResponse(result), err
}

// GetFlowDraft handles GET /bots/{botId}/flow.
func (h Handler) GetFlowDraft(
	ctx context.Context, request api.GetFlowDraftRequestObject,
) (api.GetFlowDraftResponseObject, error) {
	result, err := h.Service.GetDraft(ctx, api.GetCaller(ctx), request.BotID)
	return api.GetFlowDraft200JSONResponse(result), err
}

// SaveFlowDraft handles PUT /bots/{botId}/flow.
func (h Handler) SaveFlowDraft(
	ctx context.Context, request api.SaveFlowDraftRequestObject,
) (api.SaveFlowDraftResponseObject, error) {
	result, err := h.Service.SaveDraft(ctx, api.GetCaller(ctx), request.BotID, *request.Body)
	return api.SaveFlowDraft200JSONResponse(result), err
}

// TestFlow handles POST /bots/{botId}/flow/test.
func (h Handler) TestFlow(
	ctx context.Context, request api.TestFlowRequestObject,
) (api.TestFlowResponseObject, error) {
	result, err := h.Service.TestFlow(ctx, api.GetCaller(ctx), request.BotID, *request.Body)
	return api.TestFlow200JSONResponse(result), err
}

// ListFlowVersions handles GET /bots/{botId}/flow/versions.
func (h Handler) ListFlowVersions(
	ctx context.Context, request api.ListFlowVersionsRequestObject,
) (api.ListFlowVersionsResponseObject, error) {
	result, err := h.Service.ListVersions(ctx, api.GetCaller(ctx), request.BotID)
	return api.ListFlowVersions200JSONResponse(result), err
}

// PublishFlow handles POST /bots/{botId}/flow/versions.
func (h Handler) PublishFlow(
	ctx context.Context, request api.PublishFlowRequestObject,
) (api.PublishFlowResponseObject, error) {
	result, err := h.Service.Publish(ctx, api.GetCaller(ctx), request.BotID, *request.Body)
	return api.PublishFlow200JSONResponse(result), err
}

// ListFlowRuns handles GET /bots/{botId}/runs.
func (h Handler) ListFlowRuns(
	ctx context.Context, request api.ListFlowRunsRequestObject,
) (api.ListFlowRunsResponseObject, error) {
	result, err := h.Service.ListRuns(ctx, api.GetCaller(ctx), request.BotID, request.Params.Cursor)
	return api.ListFlowRuns200JSONResponse(result), err
}

// ListBotDirectory handles GET /bot-directory.
func (h Handler) ListBotDirectory(
	ctx context.Context, request api.ListBotDirectoryRequestObject,
) (api.ListBotDirectoryResponseObject, error) {
	result, err := h.Service.ListDirectory(ctx, api.GetCaller(ctx), request.Params.Search)
	return api.ListBotDirectory200JSONResponse(result), err
}

// ListBotInstallations handles GET /servers/{serverId}/bots.
func (h Handler) ListBotInstallations(
	ctx context.Context, request api.ListBotInstallationsRequestObject,
) (api.ListBotInstallationsResponseObject, error) {
	result, err := h.Service.ListInstallations(ctx, api.GetCaller(ctx), request.ServerID)
	return api.ListBotInstallations200JSONResponse(result), err
}

// GetBotConsent handles GET /servers/{serverId}/bots/{botId}.
func (h Handler) GetBotConsent(
	ctx context.Context, request api.GetBotConsentRequestObject,
) (api.GetBotConsentResponseObject, error) {
	result, err := h.Service.GetConsent(ctx, api.GetCaller(ctx), request.ServerID, request.BotID)
	return api.GetBotConsent200JSONResponse(result), err
}

// InstallBot handles PUT /servers/{serverId}/bots/{botId}.
func (h Handler) InstallBot(
	ctx context.Context, request api.InstallBotRequestObject,
) (api.InstallBotResponseObject, error) {
	result, err := h.Service.Install(ctx, api.GetCaller(ctx), request.ServerID, request.BotID, *request.Body)
	return api.InstallBot200JSONResponse(result), err
}

// UninstallBot handles DELETE /servers/{serverId}/bots/{botId}.
func (h Handler) UninstallBot(
	ctx context.Context, request api.UninstallBotRequestObject,
) (api.UninstallBotResponseObject, error) {
	err := h.Service.Uninstall(ctx, api.GetCaller(ctx), request.ServerID, request.BotID)
	return api.UninstallBot204Response{}, err
}

// ListChannelCommands handles GET /channels/{channelId}/commands.
func (h Handler) ListChannelCommands(
	ctx context.Context, request api.ListChannelCommandsRequestObject,
) (api.ListChannelCommandsResponseObject, error) {
	result, err := h.Service.ListCommands(ctx, api.GetCaller(ctx), request.ChannelID)
	return api.ListChannelCommands200JSONResponse(result), err
}

// CreateInteraction handles POST /channels/{channelId}/interactions.
func (h Handler) CreateInteraction(
	ctx context.Context, request api.CreateInteractionRequestObject,
) (api.CreateInteractionResponseObject, error) {
	err := h.Service.Interact(ctx, api.GetCaller(ctx), request.ChannelID, *request.Body)
	return api.CreateInteraction204Response{}, err
}

// GetCurrentBot handles GET /bot.
func (h Handler) GetCurrentBot(
	ctx context.Context, _ api.GetCurrentBotRequestObject,
) (api.GetCurrentBotResponseObject, error) {
	result, err := h.Service.GetCurrent(ctx, api.GetCaller(ctx))
	return api.GetCurrentBot200JSONResponse(result), err
}

// SetBotCommands handles PUT /bot/commands.
func (h Handler) SetBotCommands(
	ctx context.Context, request api.SetBotCommandsRequestObject,
) (api.SetBotCommandsResponseObject, error) {
	err := h.Service.SetCommands(ctx, api.GetCaller(ctx), request.Body.Items)
	return api.SetBotCommands204Response{}, err
}

// RespondToInteraction handles POST /bot/interactions/{interactionId}/response.
func (h Handler) RespondToInteraction(
	ctx context.Context, request api.RespondToInteractionRequestObject,
) (api.RespondToInteractionResponseObject, error) {
	err := h.Service.Respond(ctx, api.GetCaller(ctx), request.InteractionID, *request.Body)
	return api.RespondToInteraction204Response{}, err
}

package testsupport

import (
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// GetBotPath returns the route of one of the caller's bots.
func GetBotPath(botID uuid.UUID) string {
	return "/bots/" + botID.String()
}

// PostBot requests a new bot.
func (c *Client) PostBot(kind api.BotKind, name string) Response {
	return c.Post("/bots", api.BotCreation{ClientID: uuid.New(), Kind: kind, Name: name})
}

// CreateCodeBot creates a code bot that also asks for permissions, and returns its client.
func (c *Client) CreateCodeBot(permissions ...api.BotPermission) *Client {
	c.t.Helper()
	created := Decode[api.BotCreationResult](c.PostBot(api.BotKindCode, "Code Bot"), http.StatusCreated)
	bot := created.OwnBot.Bot
	c.Patch(GetBotPath(bot.ID), api.BotUpdate{Permissions: new(append(bot.Permissions, permissions...))}).RequireSuccess()
	client := c.node.NewClient()
	client.Account, client.Tokens = api.Account{ID: bot.ID, Username: &bot.Name}, api.TokenPair{AccessToken: *created.Token}
	return client
}

// CreateFlowBot creates a flow bot without a version, and returns its id.
func (c *Client) CreateFlowBot() uuid.UUID {
	c.t.Helper()
	return Decode[api.BotCreationResult](c.PostBot(api.BotKindFlow, "Flow Bot"), http.StatusCreated).OwnBot.Bot.ID
}

// PublishFlow requests a new version that has scripts.
func (c *Client) PublishFlow(botID uuid.UUID, scripts ...api.FlowScript) Response {
	return c.Post(GetBotPath(botID)+"/flow/versions", api.Flow{Scripts: scripts})
}

// GetInstallationPath returns the route of a bot in the community's server.
func (c Community) GetInstallationPath(botID uuid.UUID) string {
	return c.GetPath("/bots/" + botID.String())
}

// GetConsent returns the consent that installer would see.
func (c Community) GetConsent(installer *Client, botID uuid.UUID) api.BotConsent {
	c.t.Helper()
	return Decode[api.BotConsent](installer.Get(c.GetInstallationPath(botID)), http.StatusOK)
}

// PutBot requests the installation that the consent proposes, except for the settings chosen.
func (c Community) PutBot(installer *Client, botID uuid.UUID, chosen ...api.BotSetting) Response {
	c.t.Helper()
	consent := c.GetConsent(installer, botID)
	return installer.Put(c.GetInstallationPath(botID), api.BotInstallationRequest{
		Version: consent.Version, Permissions: consent.GrantablePermissions, Settings: append(consent.Settings, chosen...),
	})
}

// InstallBot is PutBot by the owner, which must succeed.
func (c Community) InstallBot(botID uuid.UUID, chosen ...api.BotSetting) api.BotInstallation {
	c.t.Helper()
	return Decode[api.BotInstallation](c.PutBot(c.Owner, botID, chosen...), http.StatusOK)
}

// InstallCodeBot creates and installs a code bot of the owner, and returns its client.
func (c Community) InstallCodeBot(permissions ...api.BotPermission) *Client {
	c.t.Helper()
	bot := c.Owner.CreateCodeBot(permissions...)
	c.InstallBot(bot.Account.ID)
	return bot
}

// InstallFlow creates, publishes and installs a flow bot of the owner, and returns its id.
func (c Community) InstallFlow(scripts ...api.FlowScript) uuid.UUID {
	c.t.Helper()
	botID := c.Owner.CreateFlowBot()
	c.Owner.PublishFlow(botID, scripts...).RequireSuccess()
	c.InstallBot(botID)
	return botID
}

// Interact requests an interaction, under a new id unless request has one.
func (c *Client) Interact(channelID uuid.UUID, request api.InteractionRequest) Response {
	if request.ID == uuid.Nil {
		request.ID = uuid.New()
	}
	return c.Post(GetChannelPath(channelID)+"/interactions", request)
}

// RunCommand requests a command.
func (c *Client) RunCommand(channelID, botID uuid.UUID, command, text string) Response {
	return c.Interact(channelID, api.InteractionRequest{Type: api.InteractionTypeCommand, BotID: &botID, Command: command, Text: text})
}

// PressButton requests a button press.
func (c *Client) PressButton(message api.Message, buttonID string) Response {
	return c.Interact(message.ChannelID, api.InteractionRequest{Type: api.InteractionTypeButton, MessageID: &message.ID, ComponentID: buttonID})
}

// ChooseOption requests a choice from the menu of message.
func (c *Client) ChooseOption(message api.Message, optionID string) Response {
	return c.Interact(message.ChannelID, api.InteractionRequest{
		Type: api.InteractionTypeMenu, MessageID: &message.ID, ComponentID: message.Components.Menu.ID, OptionID: optionID,
	})
}

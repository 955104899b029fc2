package bot

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/permission"
)

// interactionLifetime is the time in which a code bot can respond.
const interactionLifetime = 15 * time.Minute

var (
	errUnavailable         = api.NewError(api.ErrorCodeInteractionUnavailable, "command or component is missing or disabled, or its bot is absent")
	errInteractionNotFound = api.NewError(api.ErrorCodeNotFound, "interaction is unknown, answered or expired")
)

// verifiedInteraction matches a command or a component of bot.
type verifiedInteraction struct {
	api.Interaction
	bot activeBot
	// messageClientID is that of the message with the component.
	messageClientID uuid.UUID
}

// Interact passes a command, a button press or a menu choice to its bot. A flow runs before it returns.
func (s *Service) Interact(ctx context.Context, caller api.Caller, channelID uuid.UUID, request api.InteractionRequest) error {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return err
	}
	if err := cmp.Or(channel.Viewer.RequireUnmuted(), s.InteractionLimiter.Admit(ctx, caller.UserID.String())); err != nil {
		return err
	}
	verify := s.verifyComponent
	if request.Type == api.InteractionTypeCommand {
		verify = s.verifyCommand
	}
	verified, err := verify(ctx, channel, request)
	if err != nil {
		return err
	}
	verified.ID, verified.Type, verified.ServerID, verified.ChannelID = request.ID, request.Type, channel.ServerID, channelID
	verified.Actor = api.InteractionActor{
		User: caller.ToUser(), Nickname: channel.Viewer.Nickname,
		RoleIds: append([]uuid.UUID{}, channel.Viewer.RoleIDs...), Permissions: listEffectivePermissions(channel),
	}

	botID := verified.bot.BotInstallation.BotID
	rowCount, err := s.DB.CreateInteraction(ctx, database.CreateInteractionParams{
		ID: request.ID, BotID: botID, ActorID: caller.UserID, ChannelID: channelID, Now: s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("create interaction: %w", err)
	}
	if rowCount == 0 {
		return s.republishEnd(ctx, verified)
	}
	if !verified.bot.isFlowBot() {
		s.Events.Publish(ctx, event.UserTopic(botID), event.InteractionNew, verified.Interaction)
		return nil
	}
	end := api.InteractionEnd{ID: request.ID, ChannelID: channelID, ErrorCode: s.runInteraction(ctx, verified)}
	s.Events.Publish(ctx, event.UserTopic(caller.UserID), event.InteractionEnd, end)
	return nil
}

// republishEnd answers a repeated request whose interaction has ended. Its client has missed that
// event, and would otherwise report a timeout and offer to run the interaction again.
func (s *Service) republishEnd(ctx context.Context, verified verifiedInteraction) error {
	findEnd := s.findResponse
	if verified.bot.isFlowBot() {
		findEnd = s.findRunEnd
	}
	hasEnded, failureCode, err := findEnd(ctx, verified)
	if err != nil || !hasEnded {
		return err
	}
	end := api.InteractionEnd{ID: verified.ID, ChannelID: verified.ChannelID, ErrorCode: failureCode}
	s.Events.Publish(ctx, event.UserTopic(verified.Actor.User.ID), event.InteractionEnd, end)
	return nil
}

func (s *Service) findResponse(ctx context.Context, verified verifiedInteraction) (hasEnded bool, failureCode *api.ErrorCode, err error) {
	// The zero CreatedAfter keeps an expired interaction from counting as answered.
	_, err = s.DB.GetOpenInteraction(ctx, database.GetOpenInteractionParams{ID: verified.ID, BotID: verified.bot.BotInstallation.BotID})
	if database.IsNoRows(err) {
		return true, nil, nil
	}
	return false, nil, err
}

func (s *Service) findRunEnd(ctx context.Context, verified verifiedInteraction) (hasEnded bool, failureCode *api.ErrorCode, err error) {
	entry, source, err := s.resolveInteraction(ctx, verified)
	if err != nil {
		return false, nil, err
	}
	code, err := s.DB.GetFlowRunErrorCode(ctx, getRunID(source.id, verified.bot.BotInstallation.BotID, entry.ID))
	if database.IsNoRows(err) {
		return false, nil, nil
	}
	return err == nil, (*api.ErrorCode)(code), err
}

func listEffectivePermissions(channel permission.Channel) []api.Permission {
	return (channel.Viewer.Permissions&^permission.ChannelScoped | channel.Permissions).ToNames()
}

func (s *Service) verifyCommand(ctx context.Context, channel permission.Channel, request api.InteractionRequest) (verified verifiedInteraction, err error) {
	if err := channel.Require(api.PermissionSendMessages); err != nil {
		return verified, err
	}
	if request.BotID == nil {
		return verified, api.NewError(api.ErrorCodeInvalidRequest, "a command requires botId")
	}
	if verified.bot, err = s.getBotInChannel(ctx, channel, *request.BotID); err != nil {
		return verified, err
	}
	verified.Command, verified.Text = flow.NormalizeCommand(request.Command), strings.TrimSpace(request.Text)
	if !hasCommand(decodeJSON[[]api.BotCommand](verified.bot.Commands), verified.Command) {
		return verified, errUnavailable
	}
	return verified, nil
}

func (s *Service) verifyComponent(ctx context.Context, channel permission.Channel, request api.InteractionRequest) (verified verifiedInteraction, err error) {
	if request.MessageID == nil {
		return verified, api.NewError(api.ErrorCodeInvalidRequest, "a %s interaction requires messageId", request.Type)
	}
	stored, err := s.DB.GetMessage(ctx, database.GetMessageParams{ID: *request.MessageID, ChannelID: channel.ID})
	if err != nil && !database.IsNoRows(err) {
		return verified, fmt.Errorf("get message: %w", err)
	}
	if stored.Filtered || !message.DecodeComponents(stored).Accepts(request) {
		return verified, errUnavailable
	}
	verified.MessageID, verified.messageClientID, verified.ComponentID = &stored.ID, stored.ClientID, request.ComponentID
	if request.Type == api.InteractionTypeMenu {
		verified.OptionID = request.OptionID
	}
	verified.bot, err = s.getBotInChannel(ctx, channel, stored.AuthorID)
	return verified, err
}

func (s *Service) getBotInChannel(ctx context.Context, channel permission.Channel, botID uuid.UUID) (activeBot, error) {
	bots, err := s.listBotsInChannel(ctx, channel, &botID)
	if err != nil || len(bots) == 0 {
		return activeBot{}, cmp.Or[error](err, errUnavailable)
	}
	return bots[0], nil
}

// Respond ends an interaction of the bot that calls.
func (s *Service) Respond(ctx context.Context, caller api.Caller, interactionID uuid.UUID, response api.InteractionResponse) error {
	open, err := s.DB.GetOpenInteraction(ctx, database.GetOpenInteractionParams{
		ID: interactionID, BotID: caller.UserID, CreatedAfter: s.Clock.Now().Add(-interactionLifetime),
	})
	if database.IsNoRows(err) {
		return errInteractionNotFound
	}
	if err != nil {
		return fmt.Errorf("get interaction: %w", err)
	}
	hasReply := response.Content != "" || response.Card != nil
	var reply api.PrivateReply
	if hasReply {
		if reply, err = s.Messages.BuildPrivateReply(ctx, caller, open.ChannelID, response.Content, response.Card); err != nil {
			return err
		}
	}
	if rowCount, err := s.DB.CloseInteraction(ctx, interactionID); err != nil || rowCount == 0 {
		return cmp.Or[error](err, errInteractionNotFound)
	}
	if hasReply {
		s.Events.Publish(ctx, event.UserTopic(open.ActorID), event.PrivateReplyNew, reply)
	}
	s.Events.Publish(ctx, event.UserTopic(open.ActorID), event.InteractionEnd, api.InteractionEnd{ID: open.ID, ChannelID: open.ChannelID})
	return nil
}

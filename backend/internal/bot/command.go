package bot

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// activeBot is an installed bot that is not stopped.
type activeBot database.ListActiveBotInstallationsRow

func (b activeBot) getCaller() api.Caller {
	return api.Caller{UserID: b.BotInstallation.BotID, Username: b.Username, Appearance: api.Appearance(b.Appearance)}
}

func (b activeBot) isFlowBot() bool {
	return b.BotInstallation.FlowVersion > 0
}

// listActiveBots returns the bots of a server, or only botID when it is not nil.
func (s *Service) listActiveBots(ctx context.Context, serverID uuid.UUID, botID *uuid.UUID) ([]activeBot, error) {
	rows, err := s.DB.ListActiveBotInstallations(ctx, database.ListActiveBotInstallationsParams{
		ServerID: serverID, BotID: botID, Now: s.Clock.Now(),
	})
	if err != nil {
		return nil, fmt.Errorf("list active bots: %w", err)
	}
	return api.ConvertAll(rows, func(row database.ListActiveBotInstallationsRow) activeBot { return activeBot(row) }), nil
}

// listBotsInChannel is listActiveBots for the bots that can view channel.
func (s *Service) listBotsInChannel(ctx context.Context, channel permission.Channel, botID *uuid.UUID) ([]activeBot, error) {
	bots, err := s.listActiveBots(ctx, channel.ServerID, botID)
	if err != nil || len(bots) == 0 {
		return nil, err
	}
	viewers, err := s.Permissions.ListViewers(ctx, channel, api.ConvertAll(bots, func(b activeBot) uuid.UUID { return b.BotInstallation.BotID }))
	return slices.DeleteFunc(bots, func(b activeBot) bool {
		return !slices.ContainsFunc(viewers, func(viewer api.MentionedUser) bool { return viewer.User.ID == b.BotInstallation.BotID })
	}), err
}

// ListCommands returns the commands of the bots that can view a channel.
func (s *Service) ListCommands(ctx context.Context, caller api.Caller, channelID uuid.UUID) (api.ChannelCommandList, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.ChannelCommandList{}, err
	}
	bots, err := s.listBotsInChannel(ctx, channel, nil)
	items := []api.ChannelCommand{}
	for _, installed := range bots {
		for _, command := range decodeJSON[[]api.BotCommand](installed.Commands) {
			description := contentfilter.Mask(command.Description, contentfilter.Level(channel.FilterLevel), channel.Locales...)
			items = append(items, api.ChannelCommand{Bot: installed.getCaller().ToUser(), Name: command.Name, Description: description})
		}
	}
	slices.SortStableFunc(items, func(a, b api.ChannelCommand) int { return strings.Compare(a.Name, b.Name) })
	return api.ChannelCommandList{Items: items}, err
}

// SetCommands replaces the commands of the bot that calls. An unchanged list announces nothing.
func (s *Service) SetCommands(ctx context.Context, caller api.Caller, commands []api.BotCommand) error {
	for index, command := range commands {
		if hasCommand(commands[:index], command.Name) {
			return api.NewError(api.ErrorCodeInvalidRequest, "command %q is listed twice", command.Name)
		}
		commands[index].Description = api.CollapseSpace(command.Description)
	}
	current, err := s.GetCurrent(ctx, caller)
	if err != nil || slices.Equal(current.Commands, commands) {
		return err
	}
	// A change makes the members of all the bot's servers refetch.
	if err := s.CreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	if err := s.DB.UpdateBot(ctx, database.UpdateBotParams{ID: caller.UserID, Commands: encodeJSON(commands)}); err != nil {
		return fmt.Errorf("set commands: %w", err)
	}
	servers, err := s.DB.ListServersOfBot(ctx, database.ListServersOfBotParams{BotID: caller.UserID})
	if err != nil {
		return fmt.Errorf("list servers of bot: %w", err)
	}
	for _, server := range servers {
		s.Events.Publish(ctx, event.ServerTopic(server.ID), event.ServerUpdate, api.ServerReference{ServerID: server.ID})
	}
	return nil
}

func hasCommand(commands []api.BotCommand, name string) bool {
	return slices.ContainsFunc(commands, func(command api.BotCommand) bool { return command.Name == name })
}

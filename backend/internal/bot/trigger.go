package bot

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/markup"
)

// cause is the event that starts runs.
type cause struct {
	// id is the same each time the event is processed.
	id      uuid.UUID
	actorID uuid.UUID
	// channelID is uuid.Nil for a join and an installation.
	channelID uuid.UUID
	text      string
	target    target
	// isDeferred is true when the event is processed again because of a rate limit.
	isDeferred bool
}

// target is what moderation blocks apply to. An absent id is uuid.Nil.
type target struct {
	UserID    uuid.UUID `json:"userId"`
	ChannelID uuid.UUID `json:"channelId"`
	MessageID uuid.UUID `json:"messageId"`
}

func (s *Service) loadInstalledFlow(ctx context.Context, installed activeBot) (api.Flow, error) {
	return loadFlow(ctx, s.DB.Queries, installed.BotInstallation.BotID, installed.BotInstallation.FlowVersion)
}

// runScripts runs the scripts of bots whose trigger satisfies isMatch. A failed run is no error.
// isRateLimited is true when a rate limit has stopped any run.
func (s *Service) runScripts(
	ctx context.Context, bots []activeBot, source cause, isMatch func(api.FlowTrigger) bool,
) (isRateLimited bool, err error) {
	for _, installed := range slices.DeleteFunc(bots, func(b activeBot) bool { return !b.isFlowBot() }) {
		definition, err := s.loadInstalledFlow(ctx, installed)
		if err != nil {
			return isRateLimited, err
		}
		for _, entry := range flow.ListEntries(definition, isMatch) {
			failureCode, err := s.runOnce(ctx, installed, entry, source)
			if err != nil {
				return isRateLimited, err
			}
			if failureCode != nil && *failureCode == api.ErrorCodeRateLimited {
				isRateLimited = true
			}
		}
	}
	return isRateLimited, nil
}

func (s *Service) runKeywordScripts(ctx context.Context, messageID uuid.UUID) error {
	found, err := s.DB.ListMessagesByID(ctx, []uuid.UUID{messageID})
	if err != nil || len(found) == 0 || found[0].Filtered || found[0].DeletedAt != nil {
		return err
	}
	stored := found[0]
	bots, err := s.listKeywordBots(ctx, stored)
	if err != nil {
		return err
	}
	source := cause{id: stored.ID, actorID: stored.AuthorID, channelID: stored.ChannelID, target: target{stored.AuthorID, stored.ChannelID, stored.ID}}
	_, err = s.runScripts(ctx, bots, source, func(trigger api.FlowTrigger) bool {
		return trigger.Type == api.FlowTriggerTypeKeyword && flow.ContainsKeyword(stored.Content, trigger.Keywords)
	})
	return err
}

// listKeywordBots returns the bots with keyword scripts that can view a person's message. Its author
// need not be a member any longer: the run for an earlier message can have banned them.
func (s *Service) listKeywordBots(ctx context.Context, stored database.Message) ([]activeBot, error) {
	serverID, err := s.DB.GetServerIDOfChannel(ctx, stored.ChannelID)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get server of channel: %w", err)
	}
	authors, err := s.DB.ListMessageUsers(ctx, database.ListMessageUsersParams{UserIDs: []uuid.UUID{stored.AuthorID}})
	if err != nil || len(authors) == 0 || authors[0].Appearance.IsBot {
		return nil, err
	}
	bots, err := s.listActiveBots(ctx, serverID, nil)
	if err != nil {
		return nil, err
	}
	var viewers []activeBot
	for _, installed := range slices.DeleteFunc(bots, func(b activeBot) bool { return !b.BotInstallation.HasKeywords }) {
		switch _, err := s.Permissions.GetChannel(ctx, installed.BotInstallation.BotID, stored.ChannelID); {
		case err == nil:
			viewers = append(viewers, installed)
		case !isRefusal(err):
			return nil, err
		}
	}
	return viewers, nil
}

func (s *Service) runJoinScripts(ctx context.Context, join joinPayload) error {
	source := cause{id: join.ID, actorID: join.UserID, target: target{UserID: join.UserID}, isDeferred: join.DeferralCount > 0}
	if source.isDeferred {
		switch _, err := s.Permissions.GetTarget(ctx, join.UserID, join.ServerID); {
		case isRefusal(err):
			return nil // The member has left, or was removed.
		case err != nil:
			return err
		}
	}
	bots, err := s.listActiveBots(ctx, join.ServerID, nil)
	if err != nil {
		return err
	}
	isRateLimited, err := s.runScripts(ctx, bots, source, func(trigger api.FlowTrigger) bool {
		return trigger.Type == api.FlowTriggerTypeMemberJoined
	})
	if isRateLimited {
		s.deferJoin(ctx, join)
	}
	return err
}

// runAddedScripts only logs a failure, because the bot is installed regardless.
func (s *Service) runAddedScripts(ctx context.Context, installer api.Caller, serverID, botID uuid.UUID) {
	bots, err := s.listActiveBots(ctx, serverID, &botID)
	if err == nil {
		source := cause{id: uuid.New(), actorID: installer.UserID}
		_, err = s.runScripts(ctx, bots, source, func(trigger api.FlowTrigger) bool { return trigger.Type == api.FlowTriggerTypeBotAdded })
	}
	if err != nil {
		s.Logger.ErrorContext(ctx, "botAdded scripts not run", "error", err)
	}
}

// runInteraction returns the code of the failure that stopped the run, or nil.
func (s *Service) runInteraction(ctx context.Context, verified verifiedInteraction) *api.ErrorCode {
	var failureCode *api.ErrorCode
	entry, source, err := s.resolveInteraction(ctx, verified)
	if err == nil {
		failureCode, err = s.runOnce(ctx, verified.bot, entry, source)
	}
	if err != nil {
		return new(api.ExposeError(ctx, s.Logger, "run interaction", err).Code)
	}
	return failureCode
}

func (s *Service) resolveInteraction(ctx context.Context, verified verifiedInteraction) (entry flow.Entry, source cause, err error) {
	source = cause{id: verified.ID, actorID: verified.Actor.User.ID, channelID: verified.ChannelID}
	definition, err := s.loadInstalledFlow(ctx, verified.bot)
	if err != nil {
		return entry, source, err
	}
	if verified.Type == api.InteractionTypeCommand {
		source.target.UserID, source.text = cutUserMention(verified.Text)
		// verifyCommand has found the command in this version.
		return flow.ListEntries(definition, func(trigger api.FlowTrigger) bool {
			return trigger.Type == api.FlowTriggerTypeCommand && flow.NormalizeCommand(trigger.Command) == verified.Command
		})[0], source, nil
	}

	entry, isFound := flow.FindChoice(definition, cmp.Or(verified.OptionID, verified.ComponentID))
	if !isFound {
		return entry, source, errUnavailable // An earlier version sent the message.
	}
	inherited, err := s.DB.GetFlowTarget(ctx, verified.messageClientID)
	if err != nil && !database.IsNoRows(err) {
		return entry, source, fmt.Errorf("get flow target: %w", err)
	}
	if source.target = decodeJSON[target](inherited); source.target.MessageID == uuid.Nil {
		source.target.ChannelID, source.target.MessageID = verified.ChannelID, *verified.MessageID
	}
	return entry, source, nil
}

// cutUserMention returns the first user that text mentions, and text without that mention.
func cutUserMention(text string) (uuid.UUID, string) {
	for _, mention := range markup.FindMentions(text) {
		if mention.Kind == markup.User {
			return mention.ID, strings.TrimSpace(text[:mention.Start] + strings.TrimLeft(text[mention.End:], " "))
		}
	}
	return uuid.Nil, text
}

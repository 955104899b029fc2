package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// reactionState is the reactions of a message, and one user's part of them, at one version.
type reactionState struct {
	all api.Reactions
	own api.UserReactions
}

// reactionWriter changes one reaction and returns the number of changed rows.
type reactionWriter func(tx *database.Queries, emoji string, version int) (int64, error)

// AddReaction adds one of the caller's reactions, unless it exists.
func (s *Service) AddReaction(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID, emoji string,
) (api.ReactionChange, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.ReactionChange{}, err
	}
	if err := channel.Require(api.PermissionAddReactions); err != nil {
		return api.ReactionChange{}, err
	}
	return s.changeReaction(ctx, caller, channelID, messageID, emoji, func(tx *database.Queries, emoji string, version int) (int64, error) {
		return tx.CreateReaction(ctx, database.CreateReactionParams{
			MessageID: messageID, Emoji: emoji, UserID: caller.UserID, Version: version,
		})
	})
}

// RemoveReaction removes one of the caller's reactions, if it exists.
func (s *Service) RemoveReaction(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID, emoji string,
) (api.ReactionChange, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.ReactionChange{}, err
	}
	if err := channel.Viewer.RequireUnmuted(); err != nil {
		return api.ReactionChange{}, err
	}
	return s.changeReaction(ctx, caller, channelID, messageID, emoji, func(tx *database.Queries, emoji string, _ int) (int64, error) {
		return tx.DeleteReaction(ctx, database.DeleteReactionParams{MessageID: messageID, Emoji: emoji, UserID: caller.UserID})
	})
}

// changeReaction runs write under the message's row lock, so that each version has one state.
func (s *Service) changeReaction(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID, input string, write reactionWriter,
) (api.ReactionChange, error) {
	change := api.ReactionChange{ChannelID: channelID, MessageID: messageID, UserID: caller.UserID}
	emoji, err := normalizeEmoji(input)
	if err != nil {
		return change, err
	}
	if err := s.ReactionLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return change, err
	}

	var rowCount int64
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		version, err := tx.LockMessage(ctx, database.LockMessageParams{ID: messageID, ChannelID: channelID})
		if err != nil {
			return err
		}
		if rowCount, err = write(tx, emoji, version); err != nil {
			return err
		}
		if rowCount > 0 {
			if err := tx.IncrementReactionVersion(ctx, messageID); err != nil {
				return err
			}
		}
		states, err := loadReactions(ctx, tx, caller.UserID, messageID)
		change.Reactions, change.UserReactions = states[messageID].all, states[messageID].own
		if len(change.Reactions.Counts) > api.MaxEmojiPerMessage {
			return api.NewLimitError(api.ErrorCodeReactionLimitReached, "message has %d distinct emoji", api.MaxEmojiPerMessage)
		}
		return err
	})
	if database.IsNoRows(err) {
		return change, errMessageNotFound
	}
	if err != nil {
		return change, fmt.Errorf("change reaction: %w", err)
	}
	if rowCount > 0 {
		s.Events.Publish(ctx, event.ChannelTopic(channelID), event.ReactionUpdate, change)
	}
	return change, nil
}

func loadReactions(
	ctx context.Context, db *database.Queries, userID uuid.UUID, messageIDs ...uuid.UUID,
) (map[uuid.UUID]reactionState, error) {
	if len(messageIDs) == 0 {
		return nil, nil
	}
	rows, err := db.ListReactions(ctx, database.ListReactionsParams{UserID: userID, IDs: messageIDs})
	if err != nil {
		return nil, fmt.Errorf("list reactions: %w", err)
	}
	states := map[uuid.UUID]reactionState{}
	for _, row := range rows {
		state, exists := states[row.MessageID]
		if !exists {
			state.all = api.Reactions{Version: row.ReactionVersion, Counts: []api.ReactionCount{}}
			state.own = api.UserReactions{Version: row.ReactionVersion, Emojis: []string{}}
		}
		if row.UserCount > 0 {
			state.all.Counts = append(state.all.Counts, api.ReactionCount{Emoji: row.Emoji, Count: row.UserCount})
		}
		if row.IsOwn {
			state.own.Emojis = append(state.own.Emojis, row.Emoji)
		}
		states[row.MessageID] = state
	}
	return states, nil
}

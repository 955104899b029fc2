// Package message implements the history of text channels: sending, editing and deleting
// messages, their replies, mentions, reactions and notifications, search, and typing.
package message

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/task"
)

var errMessageNotFound = api.NewError(api.ErrorCodeNotFound, "message not found")

// Service implements messages.
type Service struct {
	DB              *database.DB
	Clock           clockwork.Clock
	Events          *event.Bus
	Permissions     *permission.Service
	Tasks           *task.Queue
	Attachments     *attachment.Service
	Notifications   *push.Service
	Logger          *slog.Logger
	Batches         *SendBatches
	SendLimiter     *ratelimit.Limiter
	EditLimiter     *ratelimit.Limiter
	TypingLimiter   *ratelimit.Limiter
	ReactionLimiter *ratelimit.Limiter
	SearchLimiter   *ratelimit.Limiter
	// OnKeywordCandidate receives each message that can trigger a flow.
	OnKeywordCandidate func(ctx context.Context, messageID uuid.UUID)
}

// Edit replaces the content of one of the caller's messages. Identical content changes nothing,
// so a retry is harmless.
func (s *Service) Edit(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID, update api.MessageUpdate,
) (api.Message, error) {
	channel, stored, err := s.getMessage(ctx, caller, channelID, messageID)
	if err != nil {
		return api.Message{}, err
	}
	if stored.AuthorID != caller.UserID || stored.Call != nil {
		return api.Message{}, api.NewError(api.ErrorCodeForbidden, "only the author can edit a message, and not a call entry")
	}
	if err := channel.Viewer.RequireUnmuted(); err != nil {
		return api.Message{}, err
	}
	screened, err := screenContent(channel, update.Content, cmp.Or(update.Components, DecodeComponents(stored)), stored.AttachmentCount)
	if err != nil {
		return api.Message{}, err
	}
	if screened.masked == stored.Content && bytes.Equal(screened.components, encodeComponents(DecodeComponents(stored))) {
		return s.describeOwn(ctx, caller, channel, stored)
	}
	if stored.Filtered {
		return api.Message{}, api.NewError(api.ErrorCodeMessageHeld, "a held message cannot be edited")
	}
	if err := s.EditLimiter.Admit(ctx, caller.GetRateSubject(channel.ServerID)); err != nil {
		return api.Message{}, err
	}

	mentionIDs, err := s.resolveMentions(ctx, channel, screened.masked)
	if err != nil {
		return api.Message{}, err
	}
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		stored, err = tx.EditMessage(ctx, database.EditMessageParams{
			ID: messageID, Content: screened.masked, Components: screened.components, MentionIDs: mentionIDs,
			Filtered: screened.verdict.IsHeld(), Now: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		if err := tx.DeleteMentions(ctx, database.DeleteMentionsParams{ChannelID: channelID, Sequence: stored.Sequence}); err != nil {
			return err
		}
		return s.recordScreening(ctx, tx, stored, screened)
	})
	if database.IsNoRows(err) {
		return api.Message{}, errMessageNotFound // The message is deleted.
	}
	if err != nil {
		return api.Message{}, fmt.Errorf("edit message: %w", err)
	}
	message, err := s.describeOwn(ctx, caller, channel, stored)
	if err != nil {
		return api.Message{}, err
	}
	if stored.Filtered {
		s.publishHiding(ctx, stored)
		s.Events.Publish(ctx, getAudience(stored), event.MessageNew, message)
	} else {
		s.Events.Publish(ctx, event.ChannelTopic(channelID), event.MessageEdit, message)
	}
	s.announceToFlows(ctx, channel, stored)
	return message, nil
}

// Delete erases the text of a message. The row remains, so that its client id stays taken.
func (s *Service) Delete(ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID) error {
	channel, stored, err := s.getMessage(ctx, caller, channelID, messageID)
	if err != nil {
		return err
	}
	isModeration := stored.AuthorID != caller.UserID
	if isModeration {
		if err := channel.Permissions.Require(api.PermissionManageMessages); err != nil {
			return err
		}
	}

	now := s.Clock.Now()
	var rowCount int64
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		rowCount, err = tx.DeleteMessage(ctx, database.DeleteMessageParams{ID: messageID, Now: now})
		if err != nil || rowCount == 0 || !isModeration {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			ServerID:  channel.ServerID,
			ActorID:   caller.UserID,
			Action:    api.AuditActionMessageDelete,
			TargetID:  stored.AuthorID,
			ChannelID: &channel.ID,
			Detail:    api.AuditDetail{ChannelName: &channel.Name},
			CreatedAt: now,
		})
	})
	if err != nil {
		return fmt.Errorf("delete message: %w", err)
	}
	if rowCount > 0 {
		deletion := api.MessageDeletion{ID: messageID, ChannelID: channelID}
		s.Events.Publish(ctx, getAudience(stored), event.MessageDelete, deletion)
	}
	return nil
}

// NotifyTyping tells everyone who can view a channel that the caller is typing in it.
func (s *Service) NotifyTyping(ctx context.Context, caller api.Caller, request api.TypingRequest) error {
	if err := s.TypingLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, request.ChannelID)
	if err != nil {
		return err
	}
	if err := channel.Require(api.PermissionSendMessages); err != nil {
		return err
	}
	typing := api.Typing{ChannelID: channel.ID, User: caller.ToUser()}
	s.Events.Publish(ctx, event.ChannelTopic(channel.ID), event.Typing, typing)
	return nil
}

func (s *Service) getMessage(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID,
) (permission.Channel, database.Message, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return channel, database.Message{}, err
	}
	stored, err := s.getStored(ctx, caller, channelID, messageID)
	return channel, stored, err
}

// getStored also returns a deleted message, but not another author's held one. Its caller authorizes the channel.
func (s *Service) getStored(ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID) (database.Message, error) {
	stored, err := s.DB.GetMessage(ctx, database.GetMessageParams{ID: messageID, ChannelID: channelID})
	if database.IsNoRows(err) || stored.Filtered && stored.AuthorID != caller.UserID {
		return database.Message{}, errMessageNotFound
	}
	if err != nil {
		return stored, fmt.Errorf("get message: %w", err)
	}
	return stored, nil
}

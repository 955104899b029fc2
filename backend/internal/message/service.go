// Package message implements the history of text channels: sending, editing and deleting
// messages, and typing notifications.
package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

var errMessageNotFound = api.NewError(api.ErrorCodeNotFound, "message not found")

// Service implements messages.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Events        *event.Bus
	Permissions   *permission.Service
	SendLimiter   *ratelimit.Limiter
	EditLimiter   *ratelimit.Limiter
	TypingLimiter *ratelimit.Limiter
}

// List returns one page of a channel's messages, newest first.
func (s *Service) List(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, cursor *string,
) (api.MessagePage, error) {
	channel, err := s.getTextChannel(ctx, caller, channelID)
	if err != nil {
		return api.MessagePage{}, err
	}
	beforeSequence, err := api.ParseCursor(cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	rows, err := s.DB.ListMessages(ctx, database.ListMessagesParams{
		ChannelID: channelID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
	})
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages: %w", err)
	}

	rows, nextCursor := api.CutPage(rows, func(row database.ListMessagesRow) int64 { return row.Message.Sequence })
	items := make([]api.Message, len(rows))
	for index, row := range rows {
		items[index] = convertMessage(row.Message, api.User{
			ID: row.Message.AuthorID, Username: row.AuthorUsername, Appearance: api.Appearance(row.AuthorAppearance),
		})
	}
	return api.MessagePage{Items: items, NextCursor: nextCursor}, s.addAuthorStyles(ctx, channel.ServerID, items)
}

// Send stores and publishes a message. A repeated client id returns the original message without
// counting against the rate limit.
func (s *Service) Send(ctx context.Context, caller api.Caller, request api.MessageSendRequest) (api.Message, error) {
	channel, err := s.getTextChannel(ctx, caller, request.ChannelID)
	if err != nil {
		return api.Message{}, err
	}
	if original, err := s.getOriginal(ctx, caller, request.ClientID); !database.IsNoRows(err) {
		return withAuthorStyle(original, channel.Viewer.MemberAccess), err
	}
	if err := channel.Require(api.PermissionSendMessages); err != nil {
		return api.Message{}, err
	}
	content, err := normalizeContent(request.Content)
	if err != nil {
		return api.Message{}, err
	}
	if err := s.SendLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Message{}, err
	}

	stored, err := s.storeMessage(ctx, channel, database.CreateMessageParams{
		ChannelID: channel.ID, AuthorID: caller.UserID, ClientID: request.ClientID, Content: content, Now: s.Clock.Now(),
	})
	if database.IsViolation(err, "messages_client_id_key") {
		return s.getOriginal(ctx, caller, request.ClientID) // A concurrent retry stored it first.
	}
	if err != nil {
		return api.Message{}, fmt.Errorf("create message: %w", err)
	}
	message := withAuthorStyle(convertMessage(stored, caller.ToUser()), channel.Viewer.MemberAccess)
	s.Events.Publish(ctx, event.ChannelTopic(channel.ID), event.MessageNew, message)
	return message, nil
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
	content, err := normalizeContent(update.Content)
	if err != nil {
		return api.Message{}, err
	}
	if content == stored.Content {
		return withAuthorStyle(convertMessage(stored, caller.ToUser()), channel.Viewer.MemberAccess), nil
	}
	if err := s.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Message{}, err
	}

	stored, err = s.DB.EditMessage(ctx, database.EditMessageParams{ID: messageID, Content: content, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return api.Message{}, errMessageNotFound // The message is deleted.
	}
	if err != nil {
		return api.Message{}, fmt.Errorf("edit message: %w", err)
	}
	message := withAuthorStyle(convertMessage(stored, caller.ToUser()), channel.Viewer.MemberAccess)
	s.Events.Publish(ctx, event.ChannelTopic(channelID), event.MessageEdit, message)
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
		s.Events.Publish(ctx, event.ChannelTopic(channelID), event.MessageDelete, deletion)
	}
	return nil
}

// NotifyTyping tells everyone who can view a channel that the caller is typing in it.
func (s *Service) NotifyTyping(ctx context.Context, caller api.Caller, request api.TypingRequest) error {
	if err := s.TypingLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	channel, err := s.getTextChannel(ctx, caller, request.ChannelID)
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

func (s *Service) getTextChannel(ctx context.Context, caller api.Caller, channelID uuid.UUID) (permission.Channel, error) {
	channel, err := s.Permissions.GetChannel(ctx, caller.UserID, channelID)
	if err == nil && api.ChannelType(channel.Type) == api.ChannelTypeVoice {
		return channel, api.NewError(api.ErrorCodeInvalidRequest, "a %s channel has no messages", channel.Type)
	}
	return channel, err
}

func (s *Service) getMessage(
	ctx context.Context, caller api.Caller, channelID, messageID uuid.UUID,
) (permission.Channel, database.Message, error) {
	channel, err := s.getTextChannel(ctx, caller, channelID)
	if err != nil {
		return channel, database.Message{}, err
	}
	stored, err := s.DB.GetMessage(ctx, database.GetMessageParams{ID: messageID, ChannelID: channelID})
	if database.IsNoRows(err) {
		return channel, stored, errMessageNotFound
	}
	if err != nil {
		return channel, stored, fmt.Errorf("get message: %w", err)
	}
	return channel, stored, nil
}

func (s *Service) getOriginal(ctx context.Context, caller api.Caller, clientID uuid.UUID) (api.Message, error) {
	stored, err := s.DB.GetMessageByClientID(ctx, database.GetMessageByClientIDParams{
		AuthorID: caller.UserID, ClientID: clientID,
	})
	if err != nil {
		return api.Message{}, fmt.Errorf("get message by client id: %w", err)
	}
	return convertMessage(stored, caller.ToUser()), nil
}

package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// draft is a validated message that is not stored yet.
type draft struct {
	database.CreateMessageParams
	attachmentIDs []uuid.UUID
	screened      screening
}

// Send stores and publishes a message. A repeated client id returns the original message without
// counting against the rate limit.
func (s *Service) Send(ctx context.Context, caller api.Caller, request api.MessageSendRequest) (api.Message, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, request.ChannelID)
	if err != nil {
		return api.Message{}, err
	}
	if sent, err := s.getSent(ctx, caller, channel, request.ClientID); !database.IsNoRows(err) {
		return sent, err
	}
	prepared, err := s.prepareDraft(ctx, caller, channel, request)
	if err != nil {
		return api.Message{}, err
	}
	if err := s.SendLimiter.Admit(ctx, caller.GetRateSubject(channel.ServerID)); err != nil {
		return api.Message{}, err
	}

	stored, err := s.storeDraft(ctx, channel, prepared)
	if database.IsViolation(err, "messages_client_id_key") {
		return s.getSent(ctx, caller, channel, request.ClientID) // A concurrent retry stored it first.
	}
	if database.IsNoRows(err) {
		return api.Message{}, api.NewError(api.ErrorCodeNotFound, "channel not found") // It was just deleted.
	}
	if err != nil {
		return api.Message{}, fmt.Errorf("create message: %w", err)
	}
	message, err := s.describeOwn(ctx, caller, channel, stored)
	if err != nil {
		return api.Message{}, err
	}
	s.publishNew(ctx, stored, message)
	s.announceToFlows(ctx, channel, stored)
	return message, nil
}

func (s *Service) prepareDraft(
	ctx context.Context, caller api.Caller, channel permission.Channel, request api.MessageSendRequest,
) (prepared draft, err error) {
	if err := channel.Require(api.PermissionSendMessages); err != nil {
		return prepared, err
	}
	if request.AttachmentIds != nil && len(*request.AttachmentIds) > 0 {
		prepared.attachmentIDs = *request.AttachmentIds
		if err := attachment.RequirePermission(channel); err != nil {
			return prepared, err
		}
	}
	if len(prepared.attachmentIDs) > api.MaxAttachmentsPerMessage {
		return prepared, api.NewLimitError(
			api.ErrorCodeTooManyAttachments, "attachmentIds exceeds %d items", api.MaxAttachmentsPerMessage)
	}
	if request.ReplyToID != nil {
		if _, err := s.getStored(ctx, caller, channel.ID, *request.ReplyToID); err != nil {
			return prepared, err
		}
	}
	prepared.CreateMessageParams = database.CreateMessageParams{
		ChannelID: channel.ID, AuthorID: caller.UserID, ClientID: request.ClientID, ReplyToID: request.ReplyToID,
		AttachmentCount: len(prepared.attachmentIDs), Now: s.Clock.Now(),
	}
	if prepared.screened, err = screenContent(channel, request.Content, request.Components, prepared.AttachmentCount); err != nil {
		return prepared, err
	}
	prepared.Components = prepared.screened.components
	prepared.Content, prepared.Filtered = prepared.screened.masked, prepared.screened.verdict.IsHeld()
	prepared.MentionIDs, err = s.resolveMentions(ctx, channel, prepared.Content)
	return prepared, err
}

// storeDraft inserts a message with its attachments and its mentions or report, unless slow mode rejects it.
func (s *Service) storeDraft(ctx context.Context, channel permission.Channel, prepared draft) (stored database.Message, err error) {
	hasMentions := len(prepared.MentionIDs) > 0 || prepared.ReplyToID != nil
	if channel.GetSlowModeInterval() == 0 && !hasMentions && prepared.AttachmentCount == 0 && !prepared.Filtered {
		return s.DB.CreateMessage(ctx, prepared.CreateMessageParams) // One statement holds the channel's lock for less time.
	}
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		nextSendAt, err := s.lockNextSendTime(ctx, tx, channel, prepared.AuthorID)
		if err != nil {
			return err
		}
		// The insert precedes the rejections, so that a concurrent retry is reported as a duplicate.
		if stored, err = tx.CreateMessage(ctx, prepared.CreateMessageParams); err != nil {
			return err
		}
		if nextSendAt != nil {
			return newSlowModeError(s.Clock.Until(*nextSendAt))
		}
		if err := attachUploads(ctx, tx, stored, prepared.attachmentIDs); err != nil {
			return err
		}
		return s.recordScreening(ctx, tx, stored, prepared.screened)
	})
	return stored, err
}

// lockNextSendTime returns nil unless slow mode makes the author wait. Under slow mode it first takes
// the channel's row lock, so that of several concurrent sends only the first passes.
func (s *Service) lockNextSendTime(
	ctx context.Context, tx *database.Queries, channel permission.Channel, authorID uuid.UUID,
) (*time.Time, error) {
	if channel.GetSlowModeInterval() == 0 {
		return nil, nil
	}
	if err := tx.LockChannel(ctx, channel.ID); err != nil {
		return nil, err
	}
	nextSendTimes, err := s.Permissions.WithTx(tx).ListNextSendTimes(ctx, authorID, channel)
	return nextSendTimes[channel.ID], err
}

func newSlowModeError(remaining time.Duration) error {
	err := api.NewError(api.ErrorCodeSlowMode, "slow mode allows the next message after %s", remaining)
	err.RetryAfterMs = new(max(int(remaining.Milliseconds()), 1))
	return err
}

func attachUploads(ctx context.Context, tx *database.Queries, message database.Message, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	rowCount, err := tx.AttachUploads(ctx, database.AttachUploadsParams{
		IDs: ids, MessageID: message.ID, ChannelID: message.ChannelID, UploaderID: message.AuthorID,
	})
	if err == nil && rowCount != int64(len(ids)) {
		return api.NewError(api.ErrorCodeAttachmentNotFound, "attachmentIds must be distinct unsent uploads to this channel")
	}
	return err
}

// getSent returns the caller's message that has clientID.
func (s *Service) getSent(
	ctx context.Context, caller api.Caller, channel permission.Channel, clientID uuid.UUID,
) (api.Message, error) {
	stored, err := s.DB.GetMessageByClientID(ctx, database.GetMessageByClientIDParams{
		AuthorID: caller.UserID, ClientID: clientID,
	})
	if err != nil {
		return api.Message{}, fmt.Errorf("get message by client id: %w", err)
	}
	if stored.ChannelID != channel.ID {
		return convertMessage(stored, caller.ToUser()), nil // The caller may have lost access to what it references.
	}
	return s.describeOwn(ctx, caller, channel, stored)
}

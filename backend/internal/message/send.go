package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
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
	stored, err := s.Batches.getSent(ctx, caller.UserID, request.ClientID)
	if database.IsNoRows(err) {
		stored, err = s.createMessage(ctx, caller, channel, request)
	}
	if err != nil {
		return api.Message{}, err
	}
	if stored.ChannelID != channel.ID {
		return convertMessage(stored, caller.ToUser()), nil // The caller may have lost access to what it references.
	}
	message, err := s.describeOwn(ctx, caller, channel, stored)
	if err != nil {
		return api.Message{}, err
	}
	return message, s.announceSend(ctx, channel, stored, message)
}

// announceSend also runs for a retry, whose first attempt may have ended right after its commit.
// Its error makes the client retry.
func (s *Service) announceSend(ctx context.Context, channel permission.Channel, stored database.Message, message api.Message) error {
	if stored.Revision > 0 || stored.DeletedAt != nil || s.Clock.Since(stored.CreatedAt) >= event.OnceWindow {
		return nil
	}
	isPublished, err := s.publishNew(ctx, stored, message)
	if !isPublished || stored.Filtered {
		return err
	}
	if channel.NotifiesAlways || len(stored.MentionIDs) > 0 || stored.ReplyToID != nil {
		s.enqueueNotification(ctx, stored)
	}
	s.announceToFlows(ctx, channel, stored)
	return nil
}

func (s *Service) createMessage(
	ctx context.Context, caller api.Caller, channel permission.Channel, request api.MessageSendRequest,
) (database.Message, error) {
	prepared, err := s.prepareDraft(ctx, caller, channel, request)
	if err != nil {
		return database.Message{}, err
	}
	if err := s.SendLimiter.Admit(ctx, caller.GetRateSubject(channel.ServerID)); err != nil {
		return database.Message{}, err
	}
	stored, err := s.storeDraft(ctx, channel, prepared)
	switch {
	case database.IsViolation(err, "messages_client_id_key"):
		return s.Batches.getSent(ctx, caller.UserID, request.ClientID) // A concurrent retry stored it first.
	case database.IsNoRows(err):
		return stored, api.NewError(api.ErrorCodeNotFound, "channel not found") // It was just deleted.
	case err != nil:
		return stored, fmt.Errorf("create message: %w", err)
	}
	return stored, nil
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

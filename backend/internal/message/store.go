package message

import (
	"context"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// storeDraft inserts a message with its attachments and its mentions or report, unless slow mode
// rejects it. Plain text shares a commit with other sends. When that fails, the message gets its own
// transaction, and so its own outcome.
func (s *Service) storeDraft(ctx context.Context, channel permission.Channel, prepared draft) (stored database.Message, err error) {
	hasMentions := len(prepared.MentionIDs) > 0 || prepared.ReplyToID != nil
	if channel.GetSlowModeInterval() == 0 && !hasMentions && prepared.AttachmentCount == 0 && !prepared.Filtered {
		if inserted := s.Batches.tryInsert(ctx, prepared.CreateMessageParams); inserted != nil {
			return *inserted, nil
		}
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

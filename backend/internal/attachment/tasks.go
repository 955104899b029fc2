package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/task"
)

// PurgeTask is the type of the periodic task that deletes the files of deleted messages, channels
// and servers, and the uploads that were never sent.
const PurgeTask = "attachment:purge"

const (
	unsentRetention = 24 * time.Hour
	purgeBatchSize  = 100
)

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(PurgeTask, "@every 1m", s.purgeDiscarded)
}

func (s *Service) purgeDiscarded(ctx context.Context) error {
	if err := s.DB.DiscardUnsentAttachments(ctx, s.Clock.Now().Add(-unsentRetention)); err != nil {
		return fmt.Errorf("discard unsent attachments: %w", err)
	}
	for {
		ids, err := s.DB.ListDiscardedAttachments(ctx, database.ListDiscardedAttachmentsParams{Now: s.Clock.Now(), RowLimit: purgeBatchSize})
		if err != nil || len(ids) == 0 {
			return err
		}
		for _, id := range ids {
			err := errors.Join(
				s.Bucket.Delete(ctx, GetObjectKey(id, api.AttachmentVariantOriginal)),
				s.Bucket.Delete(ctx, GetObjectKey(id, api.AttachmentVariantThumbnail)),
			)
			if err != nil {
				return err
			}
			if err := s.DB.DeleteAttachment(ctx, id); err != nil {
				return fmt.Errorf("delete attachment: %w", err)
			}
		}
	}
}

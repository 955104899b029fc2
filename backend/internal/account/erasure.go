package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/task"
)

const (
	// SweepTask is the type of the periodic task that finds the accounts whose grace period has ended.
	SweepTask = "account:sweep"
	eraseTask = "account:erase"
	// retryDelay is the time after which a sweep enqueues a failed erasure again.
	retryDelay = time.Minute
)

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(SweepTask, "@every 10s", s.enqueueErasures)
	queue.Fanout.Handle(eraseTask, func(ctx context.Context, payload []byte) error {
		userID, err := uuid.FromBytes(payload)
		if err != nil {
			return err
		}
		return s.erase(ctx, userID)
	})
}

func (s *Service) enqueueErasures(ctx context.Context) error {
	userIDs, err := s.DB.ListUsersDueForErasure(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list users due for erasure: %w", err)
	}
	for _, userID := range userIDs {
		err := s.Tasks.Fanout.Enqueue(ctx, eraseTask, userID[:], asynq.Unique(retryDelay), asynq.MaxRetry(0))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return err
		}
	}
	return nil
}

// erase removes everything of a user but their messages. Each step can be repeated, and the user
// stays due until the last one has succeeded.
func (s *Service) erase(ctx context.Context, userID uuid.UUID) error {
	// From this statement on, the account cannot be restored.
	appearance, err := s.DB.AnonymizeUser(ctx, database.AnonymizeUserParams{ID: userID, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("anonymize user: %w", err)
	}
	if avatarID := icon.ParseURL(appearance.AvatarURL); avatarID != nil {
		if err := s.Bucket.Delete(ctx, icon.GetObjectKey(*avatarID)); err != nil {
			return err
		}
	}
	if err := s.Servers.EraseIcons(ctx, userID); err != nil {
		return err
	}
	if err := s.RevokeGrants(ctx, userID); err != nil {
		return err
	}
	if err := s.deleteRows(ctx, userID); err != nil {
		return err
	}
	if err := s.Tasks.Enqueue(ctx, attachment.PurgeTask, nil, asynq.MaxRetry(0)); err != nil {
		return err
	}
	if s.EraseBots != nil {
		if err := s.EraseBots(ctx, userID); err != nil {
			return fmt.Errorf("erase bots: %w", err)
		}
	}

	err = s.leaveServers(ctx, api.Caller{UserID: userID})
	if refusal, ok := errors.AsType[*api.Error](err); ok && refusal.Code == api.ErrorCodeRateLimited {
		return nil // A later sweep continues with the remaining servers.
	}
	if err != nil {
		return fmt.Errorf("leave servers: %w", err)
	}
	return s.DB.CompleteErasure(ctx, userID)
}

func (s *Service) deleteRows(ctx context.Context, userID uuid.UUID) error {
	threadIDs, err := s.DB.ListThreadIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list threads: %w", err)
	}
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		now := s.Clock.Now()
		return cmp.Or(
			tx.DeleteUserRows(ctx, userID),
			tx.EraseSafetyData(ctx, userID),
			tx.DetachUploadsFromMessages(ctx, database.DetachUploadsFromMessagesParams{UserID: userID, Now: now}),
			tx.DeleteMessagesNamingUser(ctx, database.DeleteMessagesNamingUserParams{UserID: userID, Now: now}),
			tx.DiscardUploads(ctx, userID),
			tx.DeleteAbandonedThreads(ctx, userID),
			tx.LeaveGroupsAndMatches(ctx, userID),
			tx.DeleteExpiredSignInCodes(ctx, now),
		)
	})
	if err != nil {
		return fmt.Errorf("delete rows of user: %w", err)
	}
	for _, threadID := range threadIDs {
		s.Events.Publish(ctx, event.ChannelTopic(threadID), event.DMUpdate, api.DMThreadReference{ChannelID: threadID})
	}
	return nil
}

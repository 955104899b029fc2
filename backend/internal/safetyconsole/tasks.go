package safetyconsole

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/task"
)

// PurgeTask is the type of the periodic task that makes removals final and deletes old reports.
const PurgeTask = "safety:purge"

const (
	restorationTask = "safety:restore-server"
	reportRetention = 365 * 24 * time.Hour
)

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(PurgeTask, "@hourly", s.purgeExpired)
	queue.Fanout.Handle(restorationTask, func(ctx context.Context, payload []byte) error {
		return s.Servers.PublishRestoration(ctx, uuid.UUID(payload))
	})
}

func (s *Service) purgeExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.ClearRemovedContent(ctx, now.Add(-reversalPeriod)),
		s.Servers.DeleteRemoved(ctx, now.Add(-reversalPeriod)),
		s.DB.DeleteOldReports(ctx, now.Add(-reportRetention)),
	)
}

package audit

import (
	"context"
	"time"

	"fivestack/backend/internal/task"
)

const retention = 90 * 24 * time.Hour

// PurgeTask is the type of the periodic task that deletes the entries older than 90 days.
const PurgeTask = "audit:purge"

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(PurgeTask, "@hourly", func(ctx context.Context) error {
		return s.DB.DeleteAuditEntriesBefore(ctx, s.Clock.Now().Add(-retention))
	})
}

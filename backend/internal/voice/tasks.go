package voice

import (
	"context"
	"fmt"

	"fivestack/backend/internal/task"
)

// TaskExpire removes the participants whose clients have stopped renewing them.
const TaskExpire = "voice:expire"

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(TaskExpire, "@every 2s", s.expireParticipants)
}

func (s *Service) expireParticipants(ctx context.Context) error {
	participants, err := s.DB.ListExpiredVoiceParticipants(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list expired voice participants: %w", err)
	}
	for _, participant := range participants {
		if err := s.removeParticipant(ctx, participant); err != nil {
			return err
		}
	}
	return nil
}

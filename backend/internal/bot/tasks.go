package bot

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"fivestack/backend/internal/task"
)

const (
	// MessageTask is the type of the task that runs the keyword scripts of one message, whose id is its payload.
	MessageTask = "bot:message"
	// PurgeTask is the type of the periodic task that deletes old runs and interactions.
	PurgeTask = "bot:purge"
	joinTask  = "bot:join"

	runRetention  = 7 * 24 * time.Hour
	maxRetryCount = 3
	// With asynq's backoff, the last attempt comes 7 to 15 minutes after the join.
	maxDeferralCount = 5
)

type joinPayload struct {
	ID       uuid.UUID `json:"id"`
	ServerID uuid.UUID `json:"serverId"`
	UserID   uuid.UUID `json:"userId"`
	// DeferralCount is the number of earlier attempts that a rate limit has stopped.
	DeferralCount int `json:"deferralCount"`
}

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(PurgeTask, "@hourly", s.purge)
	queue.Bulk.Handle(MessageTask, func(ctx context.Context, payload []byte) error {
		messageID, err := uuid.FromBytes(payload)
		if err != nil {
			return err
		}
		return s.runKeywordScripts(ctx, messageID)
	})
	queue.Bulk.Handle(joinTask, func(ctx context.Context, payload []byte) error {
		return s.runJoinScripts(ctx, decodeJSON[joinPayload](payload))
	})
}

// EnqueueMessage schedules the keyword scripts of a message that was sent, edited or released.
func (s *Service) EnqueueMessage(ctx context.Context, messageID uuid.UUID) {
	s.enqueue(ctx, MessageTask, messageID[:])
}

// EnqueueJoin schedules the memberJoined scripts of a server.
func (s *Service) EnqueueJoin(ctx context.Context, serverID, userID uuid.UUID) {
	s.enqueue(ctx, joinTask, encodeJSON(joinPayload{ID: uuid.New(), ServerID: serverID, UserID: userID}))
}

// deferJoin schedules another attempt. The random delays spread a burst of joins over the bot's rate limit.
func (s *Service) deferJoin(ctx context.Context, join joinPayload) {
	if join.DeferralCount >= maxDeferralCount {
		return
	}
	delay := asynq.DefaultRetryDelayFunc(join.DeferralCount, nil, nil)
	join.DeferralCount++
	s.enqueue(ctx, joinTask, encodeJSON(join), asynq.ProcessIn(delay))
}

// enqueue only logs a failure, because the message or the join is already committed.
func (s *Service) enqueue(ctx context.Context, taskType string, payload []byte, options ...asynq.Option) {
	if err := s.Tasks.Bulk.Enqueue(ctx, taskType, payload, append(options, asynq.MaxRetry(maxRetryCount))...); err != nil {
		s.Logger.ErrorContext(ctx, "flows not scheduled", "error", err)
	}
}

func (s *Service) purge(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.DeleteOldFlowRuns(ctx, now.Add(-runRetention)),
		s.DB.DeleteOldInteractions(ctx, now.Add(-interactionLifetime)),
	)
}

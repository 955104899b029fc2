// Package task runs background and periodic tasks on asynq. A task runs at least once, and every
// node schedules every periodic task, so handlers must be idempotent.
package task

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	concurrency = 10
	// asynq polls an empty queue, which is most of an idle node's CPU time. The bulk queue has the
	// shortest interval, because a member watches for the reply of a keyword flow.
	mainPollInterval   = 250 * time.Millisecond
	bulkPollInterval   = 100 * time.Millisecond
	fanoutPollInterval = 500 * time.Millisecond
)

// Queue enqueues and processes the tasks of the nodes that have the same key prefix.
type Queue struct {
	// Bulk and Fanout have their own workers, so their backlog never delays a sign-in email or a
	// periodic task. Bulk takes one task per message, and Fanout one per member of a large audience.
	// They are set only in the queue that NewQueue returns.
	Bulk, Fanout *Queue

	redis     *redis.Client
	client    *asynq.Client
	name      string
	handlers  *asynq.ServeMux
	cronSpecs map[string]string
	logger    *slog.Logger
}

// NewQueue returns a queue without handlers. Register them before calling Run.
func NewQueue(client *redis.Client, keyPrefix string, logger *slog.Logger) *Queue {
	names := ListQueueNames(keyPrefix)
	queue := newQueue(client, names[0], logger)
	queue.Bulk, queue.Fanout = newQueue(client, names[1], logger), newQueue(client, names[2], logger)
	return queue
}

func newQueue(client *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		redis:     client,
		client:    asynq.NewClientFromRedisClient(client),
		name:      name,
		handlers:  asynq.NewServeMux(),
		cronSpecs: map[string]string{},
		logger:    logger,
	}
}

// GetQueueName returns the name of the main asynq queue of keyPrefix.
func GetQueueName(keyPrefix string) string {
	return keyPrefix + "tasks"
}

// ListQueueNames returns the names of the main, the bulk and the fan-out queue.
func ListQueueNames(keyPrefix string) []string {
	return []string{GetQueueName(keyPrefix), keyPrefix + "bulk-tasks", keyPrefix + "fanout-tasks"}
}

// Handle registers the handler of taskType. An error makes asynq retry the task.
func (q *Queue) Handle(taskType string, handler func(ctx context.Context, payload []byte) error) {
	q.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, task.Payload())
	})
}

// Schedule registers handler to run at the times of cronSpec, such as "@hourly" or "@every 10s".
func (q *Queue) Schedule(taskType, cronSpec string, handler func(context.Context) error) {
	q.cronSpecs[taskType] = cronSpec
	q.Handle(taskType, func(ctx context.Context, _ []byte) error { return handler(ctx) })
}

// Enqueue adds a task. Redis keeps the payload of a task that exhausts its retries for 90 days.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload []byte, options ...asynq.Option) error {
	task := asynq.NewTask(taskType, payload, options...)
	if _, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name)); err != nil {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}
	return nil
}

// Run processes the tasks of the three queues until ctx ends, then waits for the active ones.
func (q *Queue) Run(ctx context.Context) error {
	// The scheduler closes its Redis client on shutdown, so it cannot share q.redis.
	options := q.redis.Options()
	scheduler := asynq.NewScheduler(asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}, &asynq.SchedulerOpts{
		Logger:   asynqLogger{q.logger},
		LogLevel: asynq.WarnLevel,
	})
	for taskType, cronSpec := range q.cronSpecs {
		task := asynq.NewTask(taskType, nil, asynq.Queue(q.name), asynq.MaxRetry(0))
		if _, err := scheduler.Register(cronSpec, task); err != nil {
			return fmt.Errorf("schedule %s: %w", taskType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start task scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return q.runWorker(ctx, mainPollInterval) })
	group.Go(func() error { return q.Bulk.runWorker(ctx, bulkPollInterval) })
	group.Go(func() error { return q.Fanout.runWorker(ctx, fanoutPollInterval) })
	return group.Wait()
}

func (q *Queue) runWorker(ctx context.Context, pollInterval time.Duration) error {
	worker := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:            map[string]int{q.name: 1},
		Concurrency:       concurrency,
		TaskCheckInterval: pollInterval,
		ErrorHandler:      asynq.ErrorHandlerFunc(q.logFailure),
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(q.handlers); err != nil {
		return fmt.Errorf("start task worker: %w", err)
	}
	defer worker.Shutdown()

	<-ctx.Done()
	return nil
}

func (q *Queue) logFailure(ctx context.Context, task *asynq.Task, err error) {
	q.logger.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

package task_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/task"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestFanoutBacklogDelaysNoOtherQueue(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Stop()
	queue := task.NewQueue(backend.Redis, backend.Sandbox.KeyPrefix, slog.Default())
	ctx, cancel := context.WithCancel(t.Context())
	completed := make(chan struct{}, 2)
	queue.Fanout.Handle("block", func(context.Context, []byte) error { <-ctx.Done(); return nil })
	for range 50 {
		require.NoError(t, queue.Fanout.Enqueue(ctx, "block", nil))
	}
	for _, other := range []*task.Queue{queue, queue.Bulk} {
		other.Handle("complete", func(context.Context, []byte) error { completed <- struct{}{}; return nil })
		require.NoError(t, other.Enqueue(ctx, "complete", nil))
	}

	runErr := make(chan error)
	go func() { runErr <- queue.Run(ctx) }()
	defer func() { cancel(); require.NoError(t, <-runErr) }()

	for range 2 {
		select {
		case <-completed:
		case <-time.After(testsupport.Timeout):
			require.Fail(t, "task did not run")
		}
	}
}

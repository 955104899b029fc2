// Package testsupport runs real backend nodes for tests. Each Backend has its own database, Redis
// key prefix, mailbox and fake clock, so tests run in parallel.
package testsupport

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/mailbox"
	"fivestack/backend/dev/objectstore"
	"fivestack/backend/dev/providers"
	"fivestack/backend/dev/pushqueue"
	"fivestack/backend/dev/sandbox"
	"fivestack/backend/dev/templates"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/task"
)

const (
	// Timeout bounds every wait for something that is expected to happen.
	Timeout      = 15 * time.Second
	pollInterval = 5 * time.Millisecond
	// These two keep `go test ./...` within PostgreSQL's default limit of 100 connections.
	maxBackendsPerPackage = 3
	maxPoolConnections    = "4"
)

var (
	templateName = sandbox.GenerateName("template")
	backendSlots = make(chan struct{}, maxBackendsPerPackage)
)

// RunMain runs a package's tests with a migrated template database. Call it from TestMain.
func RunMain(m *testing.M) {
	if err := runWithTemplate(context.Background(), m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithTemplate(ctx context.Context, m *testing.M) (err error) {
	template, err := sandbox.Open(ctx, templateName, "template0")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, template.Drop(ctx)) }()

	db, err := database.Open(ctx, template.DatabaseURL)
	if err != nil {
		return err
	}
	err = db.Migrate()
	db.Pool.Close() // PostgreSQL copies only a database that has no connections.
	if err == nil {
		m.Run()
	}
	return err
}

// Backend is one deployment. It embeds its first node.
type Backend struct {
	*Node
	Clock     *clockwork.FakeClock
	DB        *database.DB
	Redis     *redis.Client
	Events    *event.Bus
	Mailbox   *mailbox.Mailbox
	Sandbox   sandbox.Sandbox
	PushQueue pushqueue.Queue
	Objects   *objectstore.Store
	Templates *templates.Source
	// Providers and ProviderServer are set only by StartWithProviders.
	Providers      *providers.Set
	ProviderServer *httptest.Server

	t *testing.T
}

// Start marks the test as parallel and starts a backend with one node. Each setting has the form
// NAME=value.
func Start(t *testing.T, settings ...string) *Backend {
	t.Helper()
	b := startServices(t)
	b.Node = b.StartNode(settings...)
	return b
}

// startServices starts everything but a node.
func startServices(t *testing.T) *Backend {
	t.Helper()
	t.Parallel()
	backendSlots <- struct{}{}
	t.Cleanup(func() { <-backendSlots })

	storage, err := sandbox.Open(t.Context(), sandbox.GenerateName("test"), templateName)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, storage.Drop(context.Background())) })

	b := &Backend{t: t, Sandbox: storage, Clock: clockwork.NewFakeClockAt(time.Date(2030, 1, 1, 0, 0, 0, 0, time.UTC))}
	b.DB, err = database.Open(t.Context(), storage.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(b.DB.Pool.Close)
	b.Redis, err = database.OpenRedis(t.Context(), storage.RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = b.Redis.Close() })
	b.Events = event.NewBus(b.Redis, storage.KeyPrefix, slog.Default())
	b.Mailbox, err = mailbox.Start(func(mailbox.Email) {})
	require.NoError(t, err)
	t.Cleanup(b.Mailbox.Close)
	b.Objects, err = objectstore.Start(storage.ObjectDirectory)
	require.NoError(t, err)
	t.Cleanup(b.Objects.Close)
	b.Templates = templates.Start()
	t.Cleanup(b.Templates.Close)
	return b
}

// Execute runs a SQL statement, to arrange state that no route can create.
func (b *Backend) Execute(statement string, args ...any) {
	b.t.Helper()
	_, err := b.DB.Pool.Exec(b.t.Context(), statement, args...)
	require.NoError(b.t, err)
}

// CountRows returns the number of rows of source: a table, optionally with a WHERE clause.
func (b *Backend) CountRows(source string, args ...any) int {
	b.t.Helper()
	var rowCount int
	require.NoError(b.t, b.DB.Pool.QueryRow(b.t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// EnqueueTask starts a periodic task ahead of its schedule.
func (b *Backend) EnqueueTask(taskType string) {
	b.t.Helper()
	queue := task.NewQueue(b.Redis, b.Sandbox.KeyPrefix, slog.Default())
	require.NoError(b.t, queue.Enqueue(b.t.Context(), taskType, nil))
}

// RunScheduledBulkTasks runs the delayed tasks of the bulk queue now, and returns their number.
func (b *Backend) RunScheduledBulkTasks() int {
	b.t.Helper()
	queueName := task.ListQueueNames(b.Sandbox.KeyPrefix)[1]
	taskCount, err := asynq.NewInspectorFromRedisClient(b.Redis).RunAllScheduledTasks(queueName)
	require.NoError(b.t, err)
	b.WaitForIdleQueue()
	return taskCount
}

// WaitUntil polls condition on the test's goroutine, and fails the test after Timeout.
func (b *Backend) WaitUntil(description string, condition func() bool) {
	b.t.Helper()
	deadline := time.Now().Add(Timeout)
	for !condition() {
		require.True(b.t, time.Now().Before(deadline), "timeout waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// WaitForIdleQueue waits until no task is pending or running.
func (b *Backend) WaitForIdleQueue() {
	b.t.Helper()
	inspector := asynq.NewInspectorFromRedisClient(b.Redis)
	for _, name := range task.ListQueueNames(b.Sandbox.KeyPrefix) {
		b.WaitUntil(name+" is idle", func() bool {
			createdNames, err := inspector.Queues()
			require.NoError(b.t, err)
			if !slices.Contains(createdNames, name) {
				return true
			}
			queue, err := inspector.GetQueueInfo(name)
			require.NoError(b.t, err)
			return queue.Pending+queue.Active == 0
		})
	}
}

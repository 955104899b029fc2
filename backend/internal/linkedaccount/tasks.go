package linkedaccount

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/task"
)

// PollTask is the type of the periodic task that polls the linked accounts that are due.
const PollTask = "linked-account:poll"

const (
	// pollBatchSize is also the number of concurrent requests to a provider in one run.
	pollBatchSize = 8
	// A run starts no batch after maxRunTime, so runs do not accumulate behind a slow provider.
	maxRunTime = 4 * time.Second
	pollLease  = time.Minute
)

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(PollTask, "@every 5s", s.pollProviders)
}

func (s *Service) pollProviders(ctx context.Context) error {
	var group errgroup.Group
	for kind := range s.Providers {
		group.Go(func() error { return s.pollProvider(ctx, kind) })
	}
	return errors.Join(group.Wait(), s.clearStaleActivities(ctx))
}

func (s *Service) pollProvider(ctx context.Context, kind api.LinkProvider) error {
	for start := time.Now(); time.Since(start) < maxRunTime; {
		if isPaused, err := s.isPaused(ctx, kind); err != nil || isPaused {
			return err
		}
		now := s.Clock.Now()
		batch, err := s.DB.LeaseDueLinkedAccounts(ctx, database.LeaseDueLinkedAccountsParams{
			Provider: string(kind), Now: now, LeaseEnd: now.Add(pollLease), RowLimit: pollBatchSize,
		})
		if err != nil || len(batch) == 0 {
			return err
		}
		var group errgroup.Group
		for _, row := range batch {
			group.Go(func() error { return s.pollAccount(ctx, row.LinkedAccount, api.Presence(row.Presence)) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
	return nil
}

// clearStaleActivities hides what a failing or removed provider can no longer confirm.
func (s *Service) clearStaleActivities(ctx context.Context) error {
	rows, err := s.DB.ClearStaleActivities(ctx, s.Clock.Now().Add(-activityLifetime))
	for _, row := range rows {
		err = errors.Join(err, s.publishChange(ctx, row.UserID, api.LinkProvider(row.Provider)))
	}
	return err
}

// pause stops every node from polling a provider, whose quota belongs to the whole application.
func (s *Service) pause(ctx context.Context, kind api.LinkProvider, delay time.Duration) error {
	return s.Redis.Set(ctx, s.getPauseKey(kind), s.Clock.Now().Add(delay), delay).Err()
}

func (s *Service) isPaused(ctx context.Context, kind api.LinkProvider) (bool, error) {
	end, err := s.Redis.Get(ctx, s.getPauseKey(kind)).Time()
	if err != nil && !errors.Is(err, redis.Nil) {
		return false, fmt.Errorf("read pause of provider %s: %w", kind, err)
	}
	return s.Clock.Now().Before(end), nil
}

func (s *Service) getPauseKey(kind api.LinkProvider) string {
	return s.KeyPrefix + "link-pause:" + string(kind)
}

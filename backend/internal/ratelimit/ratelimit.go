// Package ratelimit enforces sliding-window rate limits that all nodes share through Redis.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/batch"
	"fivestack/backend/internal/config"
)

// admitScript checks one action per key, whose arguments are the time, the count and the window.
// A key is a list of the times of the latest admitted actions, newest first. For each key, the
// script returns the milliseconds until the next action is allowed, or records the action and
// returns 0.
var admitScript = redis.NewScript(`
local delays = {}
for index, key in ipairs(KEYS) do
	local now, count, window = unpack(ARGV, index * 3 - 2, index * 3)
	local oldest = redis.call('LINDEX', key, count - 1)
	delays[index] = oldest and math.max(oldest + window - now, 0) or 0
	if delays[index] == 0 then
		redis.call('LPUSH', key, now)
		if oldest then
			redis.call('LTRIM', key, 0, count - 1)
		end
		redis.call('PEXPIRE', key, window)
	end
end
return delays
`)

// Store creates limiters that keep their state in one Redis.
type Store struct {
	redis     *redis.Client
	keyPrefix string
	clock     clockwork.Clock
	attempts  *batch.Runner[attempt, int64]
}

type attempt struct {
	key  string
	rate config.Rate
}

// NewStore returns a store whose keys start with keyPrefix.
func NewStore(client *redis.Client, keyPrefix string, clock clockwork.Clock) *Store {
	store := &Store{redis: client, keyPrefix: keyPrefix + "rate:", clock: clock}
	store.attempts = batch.NewRunner(store.admitAttempts)
	return store
}

func (s *Store) admitAttempts(ctx context.Context, attempts []attempt) (delaysMs []int64, err error) {
	var keys []string
	var arguments []any
	now := s.clock.Now().UnixMilli()
	for _, attempt := range attempts {
		keys = append(keys, attempt.key)
		arguments = append(arguments, now, attempt.rate.Count, attempt.rate.Window.Milliseconds())
	}
	return admitScript.Run(ctx, s.redis, keys, arguments...).Int64Slice()
}

// Limiter limits one action.
type Limiter struct {
	store  *Store
	action string
	rate   config.Rate
}

// NewLimiter returns the limiter of action, a name that is unique in the store.
func (s *Store) NewLimiter(action string, rate config.Rate) *Limiter {
	return &Limiter{store: s, action: action, rate: rate}
}

// Admit counts one action of subject, or returns a rate_limited error without counting it.
func (l *Limiter) Admit(ctx context.Context, subject string) error {
	delayMs, err := l.store.attempts.Do(ctx, attempt{key: l.store.keyPrefix + l.action + ":" + subject, rate: l.rate})
	if err != nil {
		return fmt.Errorf("check %s rate limit: %w", l.action, err)
	}
	if delayMs > 0 {
		return api.NewRateLimitError(time.Duration(delayMs) * time.Millisecond)
	}
	return nil
}

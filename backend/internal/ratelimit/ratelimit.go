// Package ratelimit enforces sliding-window rate limits that all nodes share through Redis.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
)

// admitScript keeps the times of the latest admitted actions in a list, newest first. It returns
// the milliseconds until the next action is allowed, or records the action and returns 0.
var admitScript = redis.NewScript(`
local now, count, window = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
local oldest = tonumber(redis.call('LINDEX', KEYS[1], count - 1))
if oldest and oldest + window > now then
	return oldest + window - now
end
redis.call('LPUSH', KEYS[1], ARGV[1])
redis.call('LTRIM', KEYS[1], 0, count - 1)
redis.call('PEXPIRE', KEYS[1], window)
return 0
`)

// Store creates limiters that keep their state in one Redis.
type Store struct {
	redis     *redis.Client
	keyPrefix string
	clock     clockwork.Clock
}

// NewStore returns a store whose keys start with keyPrefix.
func NewStore(client *redis.Client, keyPrefix string, clock clockwork.Clock) *Store {
	return &Store{redis: client, keyPrefix: keyPrefix + "rate:", clock: clock}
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
	keys := []string{l.store.keyPrefix + l.action + ":" + subject}
	now := l.store.clock.Now().UnixMilli()
	delayMs, err := admitScript.Run(ctx, l.store.redis, keys, now, l.rate.Count, l.rate.Window.Milliseconds()).Int64()
	if err != nil {
		return fmt.Errorf("check %s rate limit: %w", l.action, err)
	}
	if delayMs > 0 {
		return api.NewRateLimitError(time.Duration(delayMs) * time.Millisecond)
	}
	return nil
}

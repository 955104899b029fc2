package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/redis/go-redis/v9"
)

// go-redis has one logger per process. By default it prints every failed dial to stderr, which
// repeats the error that the caller receives.
func init() {
	redis.SetLogger(redisLogger{})
}

type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, args...))
}

// OpenRedis connects to Redis. Its error names the address and never the password.
func OpenRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if _, ok := errors.AsType[*url.Error](err); ok {
		return nil, errors.New("REDIS_URL: not a valid URL") // A url.Error quotes the password.
	}
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := client.Ping(ctx).Err(); err != nil {
		_ = client.Close()
		return nil, fmt.Errorf("REDIS_URL: cannot connect to Redis at %s: %w", options.Addr, err)
	}
	return client, nil
}

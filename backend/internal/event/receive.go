package event

import (
	"context"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	// A subscription is lost when it receives nothing, not even a pong, for receiveTimeout.
	pingInterval   = 3 * time.Second
	receiveTimeout = 10 * time.Second
)

// Receive subscribes, calls onSubscribed, and sends the envelopes to output in order. It returns
// when ctx ends or the subscription is interrupted; it never reconnects, which would hide a gap.
func (b *Bus) Receive(ctx context.Context, onSubscribed func(), output chan<- []Envelope) error {
	subscription := b.redis.Subscribe(ctx, b.channel)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer subscription.Close() // Unblocks readSubscription.
		return pingSubscription(ctx, subscription)
	})
	group.Go(func() error {
		return readSubscription(ctx, subscription, onSubscribed, output)
	})
	return group.Wait()
}

func pingSubscription(ctx context.Context, subscription *redis.PubSub) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(pingInterval):
			if err := subscription.Ping(ctx); err != nil {
				return fmt.Errorf("ping Redis: %w", err)
			}
		}
	}
}

func readSubscription(
	ctx context.Context, subscription *redis.PubSub, onSubscribed func(), output chan<- []Envelope,
) error {
	for {
		received, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
		if err != nil {
			return fmt.Errorf("receive from Redis: %w", err)
		}
		switch message := received.(type) {
		case *redis.Subscription:
			onSubscribed()
		case *redis.Message:
			envelopes, err := decodeEnvelopes(message.Payload)
			if err != nil {
				return err
			}
			select {
			case output <- envelopes:
			case <-ctx.Done():
				return ctx.Err()
			}
		}
	}
}

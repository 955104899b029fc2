package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	publishTimeout = 3 * time.Second
	// A subscription is lost when it receives nothing, not even a pong, for receiveTimeout.
	pingInterval   = 3 * time.Second
	receiveTimeout = 10 * time.Second
)

// Bus publishes and receives envelopes. Publish only after the transaction has committed.
type Bus struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger

	accessListeners []func(context.Context, Topic) error
}

// NewBus returns the bus shared by the nodes that have the same keyPrefix.
func NewBus(client *redis.Client, keyPrefix string, logger *slog.Logger) *Bus {
	return &Bus{redis: client, channel: keyPrefix + "events", logger: logger}
}

// Publish sends an event to the subscribers of topic. It only logs a failure: the change is
// already committed, and clients refetch when the loss of Redis closes their sockets.
func (b *Bus) Publish(ctx context.Context, topic Topic, name Name, payload any) {
	arguments, err := json.Marshal([]any{name, payload})
	if err == nil {
		err = b.publishEnvelope(ctx, Envelope{Topic: topic, Arguments: arguments})
	}
	if err != nil {
		b.logger.ErrorContext(ctx, "event not published", "event", name, "error", err)
	}
}

// PublishAccessChange makes every node reload the session and the topics of the subscribers of
// topic before it delivers any later event. An operation must fail when this call fails, and must
// call it again when the client retries.
func (b *Bus) PublishAccessChange(ctx context.Context, topic Topic) error {
	if err := b.publishEnvelope(ctx, Envelope{Topic: topic, IsAccessChange: true}); err != nil {
		return fmt.Errorf("publish access change: %w", err)
	}
	for _, listener := range b.accessListeners {
		if err := listener(ctx, topic); err != nil {
			return fmt.Errorf("apply access change: %w", err)
		}
	}
	return nil
}

// OnAccessChange makes PublishAccessChange call listener on the publishing node, for state that
// depends on access. Call it before the node serves.
func (b *Bus) OnAccessChange(listener func(context.Context, Topic) error) {
	b.accessListeners = append(b.accessListeners, listener)
}

func (b *Bus) publishEnvelope(ctx context.Context, envelope Envelope) error {
	encoded, err := json.Marshal(envelope)
	if err != nil {
		return err
	}
	// A committed change is announced even when its operation has timed out.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channel, encoded).Err()
}

// Receive subscribes, calls onSubscribed, and sends each envelope to output in order. It returns
// when ctx ends or the subscription is interrupted; it never reconnects, which would hide a gap.
func (b *Bus) Receive(ctx context.Context, onSubscribed func(), output chan<- Envelope) error {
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
	ctx context.Context, subscription *redis.PubSub, onSubscribed func(), output chan<- Envelope,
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
			var envelope Envelope
			if err := json.Unmarshal([]byte(message.Payload), &envelope); err != nil {
				return fmt.Errorf("decode envelope: %w", err)
			}
			select {
			case output <- envelope:
			case <-ctx.Done():
				return ctx.Err()
			}
		}
	}
}

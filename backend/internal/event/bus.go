package event

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/batch"
)

const (
	publishTimeout = 3 * time.Second
	// OnceWindow is the time for which PublishOnce remembers a key.
	OnceWindow = 5 * time.Minute
)

// publishScript sends the lines of several publications as one message. It omits a publication
// whose key exists, and returns 1 or 0 for each. An empty key is never stored.
var publishScript = redis.NewScript(`
local channel, lifetime, lines, results = ARGV[1], ARGV[2], {}, {}
for index, key in ipairs(KEYS) do
	results[index] = 0
	if key == '' or redis.call('SET', key, '1', 'NX', 'PX', lifetime) then
		results[index] = 1
		lines[#lines + 1] = ARGV[index + 2]
	end
end
redis.call('PUBLISH', channel, table.concat(lines))
return results
`)

// Bus publishes and receives envelopes. Publish only after the transaction has committed.
type Bus struct {
	redis        *redis.Client
	channel      string
	logger       *slog.Logger
	publications *batch.Runner[publication, bool]

	accessListeners []func(context.Context, Topic) error
}

type publication struct{ lines, onceKey string }

// NewBus returns the bus shared by the nodes that have the same keyPrefix.
func NewBus(client *redis.Client, keyPrefix string, logger *slog.Logger) *Bus {
	bus := &Bus{redis: client, channel: keyPrefix + "events", logger: logger}
	bus.publications = batch.NewRunner(bus.sendPublications)
	return bus
}

// Publish sends an event to the subscribers of topic. It only logs a failure: the change is
// already committed, and clients refetch when the loss of Redis closes their sockets.
func (b *Bus) Publish(ctx context.Context, topic Topic, name Name, payload any) {
	b.PublishToAll(ctx, []Topic{topic}, name, payload)
}

// PublishToAll is Publish for several topics, in one round trip.
func (b *Bus) PublishToAll(ctx context.Context, topics []Topic, name Name, payload any) {
	lines, err := encodeEvent(topics, name, payload)
	if err == nil && lines != "" {
		_, err = b.publishLines(ctx, publication{lines: lines})
	}
	if err != nil {
		b.logger.ErrorContext(ctx, "event not published", "event", name, "error", err)
	}
}

// PublishOnce sends an event unless any node has sent one with key within OnceWindow, and reports
// whether it did. A retried operation uses it, since its first attempt may have ended
// between the commit and the event.
func (b *Bus) PublishOnce(ctx context.Context, key string, topic Topic, name Name, payload any) (bool, error) {
	lines, err := encodeEvent([]Topic{topic}, name, payload)
	if err != nil {
		return false, err
	}
	isPublished, err := b.publishLines(ctx, publication{lines: lines, onceKey: b.channel + ":" + key})
	if err != nil {
		return false, fmt.Errorf("publish %s: %w", name, err)
	}
	return isPublished, nil
}

// PublishAccessChange makes every node reload the session and the topics of the subscribers of
// topic before it delivers any later event. An operation must fail when this call fails, and must
// call it again when the client retries.
func (b *Bus) PublishAccessChange(ctx context.Context, topic Topic) error {
	if _, err := b.publishLines(ctx, publication{lines: encodeEnvelope(Envelope{Topic: topic})}); err != nil {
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

func (b *Bus) publishLines(ctx context.Context, pending publication) (bool, error) {
	// A committed change is announced even when its operation has timed out.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return b.publications.Do(ctx, pending)
}

func (b *Bus) sendPublications(ctx context.Context, publications []publication) ([]bool, error) {
	var keys []string
	arguments := []any{b.channel, OnceWindow.Milliseconds()}
	for _, pending := range publications {
		keys, arguments = append(keys, pending.onceKey), append(arguments, pending.lines)
	}
	return publishScript.Run(ctx, b.redis, keys, arguments...).BoolSlice()
}

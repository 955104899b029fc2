package realtime

import (
	"context"
	"time"

	"fivestack/backend/internal/event"
)

const (
	messageBufferSize = 256
	// The events of a topic with at least minPacedSubscribers are written at most once per
	// flushInterval, so a busy channel costs each subscriber one write for many events. An event
	// after a pause is written at once.
	minPacedSubscribers = 100
	flushInterval       = 25 * time.Millisecond
	// maxChunkBytes keeps one chunk well below maxQueuedBytes.
	maxChunkBytes = 64 << 10
)

// dispatcher delivers a node's events for the duration of one Redis subscription. Only its
// goroutine changes the topics of a connection, so no event passes an earlier access change.
type dispatcher struct {
	*Hub
	// load is nil unless the access of new connections is being loaded.
	load *subscriptionLoad
	// unflushed holds the connections whose queued events wait for flushTimer.
	unflushed   []*connection
	flushTimer  <-chan time.Time
	nextFlushAt time.Time
}

func newDispatcher(hub *Hub) *dispatcher {
	return &dispatcher{Hub: hub}
}

func (d *dispatcher) run(ctx context.Context) error {
	defer d.registry.close()
	messages := make(chan []event.Envelope, messageBufferSize)
	receiveErr := make(chan error)
	go func() { receiveErr <- d.events.Receive(ctx, d.registry.open, messages) }()

	for {
		requests, loaded := d.subscriptions, (<-chan access)(nil)
		if d.load != nil {
			requests, loaded = nil, d.load.result
		}
		select {
		case err := <-receiveErr:
			return err
		case envelopes := <-messages:
			d.dispatchEnvelopes(ctx, envelopes)
		case <-d.flushTimer:
			d.flushConnections()
		case request := <-requests:
			d.load = d.startSubscriptions(ctx, request)
		case result := <-loaded:
			d.finishSubscriptions(ctx, d.load, result)
			d.load = nil
		case c := <-d.unsubscriptions:
			d.registry.subscribe(c, nil)
		}
	}
}

func (d *dispatcher) dispatchEnvelopes(ctx context.Context, envelopes []event.Envelope) {
	for len(envelopes) > 0 {
		if topic := envelopes[0].Topic; envelopes[0].IsAccessChange() {
			d.applyAccessChange(ctx, topic)
			envelopes = envelopes[1:]
		} else {
			chunk, eventCount := encodeChunk(envelopes)
			d.broadcastChunk(topic, chunk, eventCount)
			envelopes = envelopes[eventCount:]
		}
	}
	if len(d.unflushed) > 0 && d.flushTimer == nil {
		d.flushTimer = time.After(time.Until(d.nextFlushAt))
	}
}

func (d *dispatcher) applyAccessChange(ctx context.Context, topic event.Topic) {
	if d.load != nil {
		d.load.changedTopics = append(d.load.changedTopics, topic)
	}
	d.reloadAccess(ctx, d.registry.listSubscribers(topic))
}

// encodeChunk returns the frames of the leading events that share a topic, and their number.
func encodeChunk(envelopes []event.Envelope) (chunk []byte, eventCount int) {
	for _, envelope := range envelopes {
		if envelope.Topic != envelopes[0].Topic || envelope.IsAccessChange() || len(chunk) > maxChunkBytes {
			break
		}
		chunk = appendTextFrame(chunk, frameEvent, envelope.Arguments)
		eventCount++
	}
	return chunk, eventCount
}

func (d *dispatcher) broadcastChunk(topic event.Topic, chunk []byte, eventCount int) {
	subscribers := d.registry.listSubscribers(topic)
	isPaced := len(subscribers) >= minPacedSubscribers
	for _, c := range subscribers {
		if !isPaced {
			c.send(chunk)
		} else if isFirst := c.enqueueFrames(chunk); isFirst {
			d.unflushed = append(d.unflushed, c)
		}
	}
	d.metrics.deliveries.Add(float64(len(subscribers) * eventCount))
}

func (d *dispatcher) flushConnections() {
	for _, c := range d.unflushed {
		c.flush()
	}
	clear(d.unflushed)
	d.unflushed, d.flushTimer, d.nextFlushAt = d.unflushed[:0], nil, time.Now().Add(flushInterval)
}

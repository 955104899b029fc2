package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/event"
)

const (
	messageBufferSize = 256
	// The events of a topic with at least minPacedSubscribers are written at most once per
	// flushInterval, so a busy channel costs each subscriber one write for many events. An event
	// after a pause is written at once.
	minPacedSubscribers = 100
	flushInterval       = 50 * time.Millisecond
	// flushGroupSize is the number of connections that one goroutine writes to.
	flushGroupSize = 128
	// maxChunkBytes keeps one chunk well below maxQueuedBytes.
	maxChunkBytes = 64 << 10
)

// dispatcher delivers a node's events for the duration of one Redis subscription. Only its
// goroutine changes the topics of a connection, so no event passes an earlier access change.
type dispatcher struct {
	*Hub
	// load is nil unless the access of new connections is being loaded.
	load *subscriptionLoad
	// paced holds the connections whose queued events wait for flushTimer.
	paced       []*connection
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
			flushConnections(d.paced)
			d.paced, d.flushTimer, d.nextFlushAt = nil, nil, time.Now().Add(flushInterval)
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
	var ready []*connection
	for len(envelopes) > 0 {
		topic := envelopes[0].Topic
		if envelopes[0].IsAccessChange() {
			flushConnections(ready) // The change can close them.
			d.applyAccessChange(ctx, topic)
			envelopes, ready = envelopes[1:], nil
			continue
		}
		chunk, eventCount := encodeChunk(envelopes)
		ready = append(ready, d.enqueueChunk(topic, chunk, eventCount)...)
		envelopes = envelopes[eventCount:]
	}
	flushConnections(ready)
	if len(d.paced) > 0 && d.flushTimer == nil {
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
		chunk = appendFrame(chunk, websocket.TextMessage, frameEvent, envelope.Arguments)
		eventCount++
	}
	return chunk, eventCount
}

// enqueueChunk queues chunk for the subscribers of topic, and returns those to flush at once.
func (d *dispatcher) enqueueChunk(topic event.Topic, chunk []byte, eventCount int) []*connection {
	subscribers := d.registry.listSubscribers(topic)
	d.metrics.deliveries.Add(float64(len(subscribers) * eventCount))
	isPaced := len(subscribers) >= minPacedSubscribers
	for _, c := range subscribers {
		if isFirst := c.enqueueFrames(chunk); isFirst && isPaced {
			d.paced = append(d.paced, c)
		}
	}
	if isPaced {
		return nil
	}
	return subscribers
}

// flushConnections writes in the background. The caller must not reuse the slice.
func flushConnections(connections []*connection) {
	for group := range slices.Chunk(connections, flushGroupSize) {
		go func() {
			for _, c := range group {
				c.flush()
			}
		}()
	}
}

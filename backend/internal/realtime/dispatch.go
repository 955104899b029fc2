package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
)

const (
	envelopeBufferSize = 1024
	// maxSubscriptionBatch limits the connections that subscribe between two deliveries.
	maxSubscriptionBatch = 256
	accessLoadTimeout    = 5 * time.Second
)

type subscriptionRequest struct {
	connection *connection
	done       chan struct{}
}

// receiveEvents is the node's dispatcher for the duration of one Redis subscription. Only this
// goroutine loads access and delivers events, so no event or access change can pass between the
// loading of a connection's topics and their use.
func (h *Hub) receiveEvents(ctx context.Context) error {
	defer h.registry.close()
	envelopes := make(chan event.Envelope, envelopeBufferSize)
	receiveErr := make(chan error)
	go func() { receiveErr <- h.events.Receive(ctx, h.registry.open, envelopes) }()

	for {
		select {
		case err := <-receiveErr:
			return err
		case envelope := <-envelopes:
			h.dispatchEnvelope(ctx, envelope)
		case request := <-h.subscriptions:
			h.acceptSubscriptions(ctx, request)
		case c := <-h.unsubscriptions:
			h.registry.subscribe(c, nil)
		}
	}
}

func (h *Hub) dispatchEnvelope(ctx context.Context, envelope event.Envelope) {
	if envelope.IsAccessChange {
		h.reloadAccess(ctx, h.registry.listSubscribers(envelope.Topic))
		return
	}
	frame := append([]byte(frameEvent), envelope.Arguments...)
	h.metrics.deliveries.Add(float64(h.registry.broadcast(envelope.Topic, frame)))
}

// requestSubscription waits until the dispatcher has subscribed c and accepted its CONNECT. It
// returns false when c has closed instead.
func (h *Hub) requestSubscription(c *connection) bool {
	request := subscriptionRequest{connection: c, done: make(chan struct{})}
	select {
	case h.subscriptions <- request:
		<-request.done
	case <-c.closed:
	}
	return !c.isClosed()
}

func (h *Hub) requestUnsubscription(c *connection) {
	select {
	case h.unsubscriptions <- c:
	case <-c.closed:
	}
}

// acceptSubscriptions serves first and the requests that are already waiting with one access load,
// so a wave of reconnects costs few queries.
func (h *Hub) acceptSubscriptions(ctx context.Context, first subscriptionRequest) {
	requests := h.collectRequests(first)
	connections := make([]*connection, len(requests))
	for index, request := range requests {
		connections[index] = request.connection
	}
	h.reloadAccess(ctx, connections)

	for _, request := range requests {
		if !request.connection.isClosed() {
			request.connection.acceptConnect()
		}
		close(request.done)
	}
}

func (h *Hub) collectRequests(first subscriptionRequest) []subscriptionRequest {
	requests := []subscriptionRequest{first}
	for len(requests) < maxSubscriptionBatch {
		select {
		case request := <-h.subscriptions:
			requests = append(requests, request)
		default:
			return requests
		}
	}
	return requests
}

// reloadAccess replaces the caller and the topics of connections. It closes a connection whose
// session has ended or whose access cannot be loaded.
func (h *Hub) reloadAccess(ctx context.Context, connections []*connection) {
	if len(connections) == 0 {
		return
	}
	reason := closeSessionEnded
	callers, topicsByUser, err := h.loadAccess(ctx, connections)
	if err != nil {
		h.logger.ErrorContext(ctx, "access not loaded; closing sockets", "count", len(connections), "error", err)
		reason = closeUnavailable
	}

	for _, c := range connections {
		caller, isActive := callers[c.caller.Load().SessionID]
		if !isActive {
			h.registry.subscribe(c, nil)
			c.close(reason)
			continue
		}
		c.caller.Store(&caller)
		ownTopics := []event.Topic{event.SessionTopic(caller.SessionID), event.UserTopic(caller.UserID)}
		h.registry.subscribe(c, slices.Concat(ownTopics, topicsByUser[caller.UserID]))
	}
}

// loadAccess runs the same number of queries for any number of connections.
func (h *Hub) loadAccess(
	ctx context.Context, connections []*connection,
) (map[uuid.UUID]api.Caller, map[uuid.UUID][]event.Topic, error) {
	ctx, cancel := context.WithTimeout(ctx, accessLoadTimeout)
	defer cancel()

	var sessionIDs, userIDs []uuid.UUID
	for _, c := range connections {
		caller := c.caller.Load()
		sessionIDs = append(sessionIDs, caller.SessionID)
		userIDs = append(userIDs, caller.UserID)
	}
	callers, err := h.sessions.ResolveSessions(ctx, sessionIDs)
	if err != nil {
		return nil, nil, err
	}
	topicsByUser, err := h.topics.ResolveTopics(ctx, userIDs)
	if err != nil {
		return nil, nil, err
	}
	return callers, topicsByUser, nil
}

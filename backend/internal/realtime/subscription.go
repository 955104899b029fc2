package realtime

import (
	"context"
	"slices"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
)

// maxSubscriptionBatch limits the connections that subscribe between two deliveries.
const maxSubscriptionBatch = 256

type subscriptionRequest struct {
	connection *connection
	done       chan struct{}
}

// subscriptionLoad is the access load of new connections. The dispatcher keeps delivering while it
// runs, and records the access changes that can make its result stale.
type subscriptionLoad struct {
	requests      []subscriptionRequest
	connections   []*connection
	result        chan access
	changedTopics []event.Topic
}

// requestSubscription waits until the dispatcher has subscribed c and accepted its CONNECT. It
// returns false when c has closed instead.
func (h *Hub) requestSubscription(c *connection) bool {
	request := subscriptionRequest{connection: c, done: make(chan struct{})}
	select {
	case h.subscriptions <- request:
	case <-c.closed:
	}
	select {
	case <-request.done:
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

// startSubscriptions serves first and the requests that are already waiting with one access load,
// so a wave of reconnects costs few queries.
func (h *Hub) startSubscriptions(ctx context.Context, first subscriptionRequest) *subscriptionLoad {
	load := &subscriptionLoad{requests: h.collectRequests(first), result: make(chan access, 1)}
	load.connections = api.ConvertAll(load.requests, func(request subscriptionRequest) *connection { return request.connection })
	go func() { load.result <- h.loadAccess(ctx, load.connections) }()
	return load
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

// finishSubscriptions subscribes the connections of load, applies to them the access changes that
// they missed, and accepts them.
func (h *Hub) finishSubscriptions(ctx context.Context, load *subscriptionLoad, loaded access) {
	h.applyAccess(ctx, load.connections, loaded)
	var stale []*connection
	for _, c := range load.connections {
		if slices.ContainsFunc(load.changedTopics, func(topic event.Topic) bool { return h.registry.isSubscribed(c, topic) }) {
			stale = append(stale, c)
		}
	}
	h.reloadAccess(ctx, stale)

	for _, request := range load.requests {
		if !request.connection.isClosed() {
			request.connection.acceptConnect()
		}
		close(request.done)
	}
}

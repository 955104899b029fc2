// Package realtime serves the WebSocket-only subset of Engine.IO 4 and Socket.IO 5. It passes
// client events to the handlers that features register, and delivers the events of the event bus
// to the connections that may see them.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/event"
)

const resubscribeDelay = 500 * time.Millisecond

// Sessions identifies callers.
type Sessions interface {
	Authenticate(ctx context.Context, accessToken string) (api.Caller, error)
	// ResolveSessions omits the sessions that have ended.
	ResolveSessions(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]api.Caller, error)
}

// TopicResolver lists the topics that users may receive, besides their own user and session.
type TopicResolver interface {
	ResolveTopics(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]event.Topic, error)
}

// Options holds the dependencies of a Hub.
type Options struct {
	Settings config.Socket
	Spec     *openapi3.T
	Events   *event.Bus
	Sessions Sessions
	Topics   TopicResolver
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
}

// Hub owns the sockets of one node.
type Hub struct {
	settings     config.Socket
	clientEvents openapi3.Schemas
	botEvents    openapi3.Schemas
	events       *event.Bus
	sessions     Sessions
	topics       TopicResolver
	logger       *slog.Logger
	metrics      metrics

	handlers            map[string]eventHandler
	disconnectListeners []func(context.Context, api.Caller) error
	registry            *registry
	subscriptions       chan subscriptionRequest
	unsubscriptions     chan *connection
}

// NewHub returns a hub that refuses connections until Run has subscribed to the event bus.
func NewHub(options Options) *Hub {
	return &Hub{
		settings:        options.Settings,
		clientEvents:    getProperties(options.Spec, "ClientEvents"),
		botEvents:       getProperties(options.Spec, "BotClientEvents"),
		events:          options.Events,
		sessions:        options.Sessions,
		topics:          options.Topics,
		logger:          options.Logger,
		metrics:         newMetrics(options.Metrics),
		handlers:        map[string]eventHandler{},
		registry:        newRegistry(),
		subscriptions:   make(chan subscriptionRequest),
		unsubscriptions: make(chan *connection),
	}
}

func getProperties(spec *openapi3.T, schemaName string) openapi3.Schemas {
	if schema, exists := spec.Components.Schemas[schemaName]; exists {
		return schema.Value.Properties
	}
	return nil
}

// Run delivers events until ctx ends, then closes the connections and waits for them. While the
// event bus is lost it holds no connections, because they would miss events.
func (h *Hub) Run(ctx context.Context) {
	defer h.registry.active.Wait()
	for {
		err := newDispatcher(h).run(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.ErrorContext(ctx, "event subscription lost; refusing sockets", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(resubscribeDelay):
		}
	}
}

// OnDisconnect calls listener when a client ends its connection, as the system also does for a
// killed app. It is not called after a timeout or a close by the backend, because the device may
// already have another connection. Call it before the hub runs.
func (h *Hub) OnDisconnect(listener func(context.Context, api.Caller) error) {
	h.disconnectListeners = append(h.disconnectListeners, listener)
}

// IsReady reports whether the hub accepts connections.
func (h *Hub) IsReady() bool {
	return h.registry.acceptsConnections()
}

// ServeHTTP upgrades a request and returns at once, which frees the request's buffers and stack.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if query := r.URL.Query(); query.Get("EIO") != "4" || query.Get("transport") != "websocket" {
		api.WriteError(w, api.NewError(api.ErrorCodeInvalidRequest, "query must have EIO=4 and transport=websocket"))
		return
	}
	if !h.IsReady() {
		api.WriteError(w, api.NewError(api.ErrorCodeUnavailable, "node is not receiving events"))
		return
	}
	transport, err := upgradeTransport(w, r)
	if err != nil {
		return
	}

	c := newConnection(h, transport)
	if !h.registry.add(c) {
		transport.closeWithReason(closeUnavailable)
		return
	}
	go func() {
		defer h.registry.remove(c)
		h.metrics.connections.Inc()
		defer h.metrics.connections.Dec()
		defer transport.Close() // In case of a panic.
		defer c.recoverPanic()
		c.serve()
	}()
}

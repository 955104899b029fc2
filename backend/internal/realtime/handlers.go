package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"fivestack/backend/internal/api"
)

type eventHandler func(ctx context.Context, caller api.Caller, payload json.RawMessage) (any, error)

// HandleRequest registers the handler of a client event whose result is acknowledged. The payload
// is validated against the event's property of the ClientEvents schema, which must exist. Call it
// before the hub runs.
func HandleRequest[Request, Result any](
	hub *Hub, eventName string, handler func(context.Context, api.Caller, Request) (Result, error),
) {
	schema, ok := hub.clientEvents[eventName]
	if !ok {
		panic(fmt.Sprintf("event %q is not a property of the ClientEvents schema", eventName))
	}
	hub.handlers[eventName] = func(ctx context.Context, caller api.Caller, payload json.RawMessage) (any, error) {
		if err := api.ValidateJSON(schema.Value, payload); err != nil {
			return nil, err
		}
		var request Request
		if err := json.Unmarshal(payload, &request); err != nil {
			return nil, api.NewValidationError(err)
		}
		return handler(ctx, caller, request)
	}
}

// HandleNotification is HandleRequest for an event that has no result.
func HandleNotification[Request any](
	hub *Hub, eventName string, handler func(context.Context, api.Caller, Request) error,
) {
	HandleRequest(hub, eventName, func(ctx context.Context, caller api.Caller, request Request) (struct{}, error) {
		return struct{}{}, handler(ctx, caller, request)
	})
}

func (h *Hub) callHandler(ctx context.Context, caller api.Caller, received packet) (any, error) {
	handler, ok := h.handlers[received.eventName]
	if !ok {
		return nil, api.NewError(api.ErrorCodeNotFound, "unknown event %.64q", received.eventName)
	}
	if caller.Appearance.IsBot && h.botEvents[received.eventName] == nil {
		return nil, api.NewError(api.ErrorCodeForbidden, "a bot cannot emit %q", received.eventName)
	}
	start := time.Now()
	result, err := handler(ctx, caller, received.payload)
	h.metrics.eventDuration.WithLabelValues(received.eventName).Observe(time.Since(start).Seconds())
	return result, err
}

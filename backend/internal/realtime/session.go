package realtime

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"runtime/debug"
	"time"

	"fivestack/backend/internal/api"
)

// connectError is the payload of a CONNECT_ERROR packet.
type connectError struct {
	Message string     `json:"message"`
	Data    *api.Error `json:"data,omitempty"`
}

// acknowledgement is the only argument of an ACK packet.
type acknowledgement struct {
	Data  any        `json:"data,omitempty"`
	Error *api.Error `json:"error,omitempty"`
}

// enqueuePacket refuses a packet that does not fit: blocking would stop the reading of pongs.
func (c *connection) enqueuePacket(parsed packet) {
	switch c.incoming.push(parsed) {
	case 0:
		c.acknowledge(parsed, acknowledgement{Error: api.NewRateLimitError(time.Second)})
	case 1:
		c.handlers.Go(func() { c.handlePackets(parsed) })
	}
}

// handlePackets handles first and the packets behind it one at a time, until the queue is empty.
func (c *connection) handlePackets(first packet) {
	defer c.recoverPanic()
	for received, exists := first, true; exists && !c.isClosed(); received, exists = c.incoming.advance() {
		c.handlePacket(received)
	}
}

func (c *connection) handlePacket(received packet) {
	ctx, cancel := api.NewOperationContext(context.Background())
	defer cancel()

	isDefault := received.namespace == defaultNamespace
	switch {
	case received.frameType == frameConnect && !isDefault:
		c.sendJSON(frameConnectError+received.namespace+",", connectError{Message: "Invalid namespace"})
	case received.frameType == frameConnect && !c.isConnected:
		if c.isConnected = c.handleConnect(ctx, received); c.isConnected {
			c.connectTimer.Stop()
		}
	case received.frameType == frameDisconnect && isDefault && c.isConnected:
		c.isConnected = false
		c.hub.requestUnsubscription(c)
		c.connectTimer.Reset(c.hub.settings.ConnectTimeout)
		c.notifyDisconnect()
	case received.frameType == frameEvent && isDefault && c.isConnected:
		c.handleEvent(ctx, received)
	default:
		c.close(closeOutOfOrder)
	}
}

func (c *connection) notifyDisconnect() {
	defer c.recoverPanic()
	ctx, cancel := api.NewOperationContext(context.Background())
	defer cancel()
	for _, listener := range c.hub.disconnectListeners {
		if err := listener(ctx, *c.caller.Load()); err != nil {
			c.hub.logger.ErrorContext(ctx, "disconnect listener failed", "error", err)
		}
	}
}

// handleConnect authenticates and subscribes the connection, and reports whether it succeeded.
func (c *connection) handleConnect(ctx context.Context, received packet) bool {
	var auth struct {
		Token string `json:"token"`
	}
	_ = json.Unmarshal(received.payload, &auth) // Authenticate rejects the empty token.
	caller, err := c.hub.sessions.Authenticate(ctx, auth.Token)
	if err == nil {
		err = caller.RequireUsername()
	}
	if err != nil {
		c.refuseConnect(api.ExposeError(ctx, c.hub.logger, "CONNECT", err))
		return false
	}

	c.caller.Store(&caller)
	return c.hub.requestSubscription(c)
}

func (c *connection) acceptConnect() {
	c.sendJSON(frameConnect, map[string]string{"sid": rand.Text()})
}

func (c *connection) refuseConnect(failure *api.Error) {
	if failure.HTTPStatus() >= http.StatusInternalServerError {
		c.close(closeUnavailable) // A client retries after a close, but not after a CONNECT_ERROR.
		return
	}
	c.sendJSON(frameConnectError, connectError{Message: failure.Message, Data: failure})
}

func (c *connection) handleEvent(ctx context.Context, received packet) {
	result, err := c.hub.callHandler(ctx, *c.caller.Load(), received)
	if err != nil {
		c.acknowledge(received, acknowledgement{Error: api.ExposeError(ctx, c.hub.logger, received.eventName, err)})
		return
	}
	c.acknowledge(received, acknowledgement{Data: result})
}

func (c *connection) acknowledge(received packet, reply acknowledgement) {
	if received.ackID != "" {
		c.sendJSON(frameAck+received.ackID, []acknowledgement{reply})
	}
}

// recoverPanic confines a handler's panic to its connection, as net/http does for a request.
func (c *connection) recoverPanic() {
	if value := recover(); value != nil {
		c.hub.logger.Error("socket handler panicked", "panic", value, "stack", string(debug.Stack()))
		c.close(closeInternalError)
	}
}

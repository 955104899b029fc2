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

// handlePackets runs the Socket.IO session: it handles packets one at a time, in arrival order.
func (c *connection) handlePackets(ctx context.Context) {
	defer c.recoverPanic()
	connectTimer := time.NewTimer(c.hub.settings.ConnectTimeout)
	defer connectTimer.Stop()

	isConnected := false
	for {
		select {
		case <-c.closed:
			return
		case <-connectTimer.C:
			c.close(closeConnectTimeout)
		case received := <-c.incoming:
			isDefault := received.namespace == defaultNamespace
			switch {
			case c.isClosed():
				return
			case received.frameType == frameConnect && !isDefault:
				c.sendJSON(frameConnectError+received.namespace+",", connectError{Message: "Invalid namespace"})
			case received.frameType == frameConnect && !isConnected:
				if isConnected = c.handleConnect(ctx, received); isConnected {
					connectTimer.Stop()
				}
			case received.frameType == frameDisconnect && isDefault && isConnected:
				isConnected = false
				c.hub.requestUnsubscription(c)
				connectTimer.Reset(c.hub.settings.ConnectTimeout)
			case received.frameType == frameEvent && isDefault && isConnected:
				c.handleEvent(ctx, received)
			default:
				c.close(closeOutOfOrder)
			}
		}
	}
}

// handleConnect authenticates and subscribes the connection, and reports whether it succeeded.
func (c *connection) handleConnect(ctx context.Context, received packet) bool {
	ctx, cancel := api.NewOperationContext(ctx)
	defer cancel()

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
	ctx, cancel := api.NewOperationContext(ctx)
	defer cancel()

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

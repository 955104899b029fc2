package realtime

import (
	"context"
	"crypto/rand"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/api"
)

// maxPendingPackets limits the packets of one connection that wait for their handler. Joining a
// full voice room sends an offer and several candidates to each participant at once.
const maxPendingPackets = 64

// The reasons for which the backend closes a connection. socket.io-client reconnects after each.
var (
	closeNormal         = &websocket.CloseError{Code: websocket.CloseNormalClosure}
	closeUnavailable    = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "node is unavailable"}
	closeQueueOverflow  = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "send queue overflow"}
	closeSessionEnded   = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "session has ended"}
	closeConnectTimeout = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "CONNECT timeout"}
	closeBinaryFrame    = &websocket.CloseError{Code: websocket.CloseUnsupportedData, Text: "binary frames are not supported"}
	closeOutOfOrder     = &websocket.CloseError{Code: websocket.CloseProtocolError, Text: "packet is out of order"}
	closeInternalError  = &websocket.CloseError{Code: websocket.CloseInternalServerErr, Text: "internal error"}
)

// connection is one Engine.IO session. It runs a reader, a writer and a packet handler, so that
// neither a slow handler nor a slow peer delays the others.
type connection struct {
	hub       *Hub
	transport transport
	outgoing  *sendQueue
	incoming  chan packet
	// caller is set before the connection subscribes, and replaced after each access change.
	caller atomic.Pointer[api.Caller]

	closeOnce   sync.Once
	closeReason *websocket.CloseError
	closed      chan struct{}
}

func newConnection(hub *Hub, transport transport) *connection {
	return &connection{
		hub:       hub,
		transport: transport,
		outgoing:  newSendQueue(),
		incoming:  make(chan packet, maxPendingPackets),
		closed:    make(chan struct{}),
	}
}

// serve returns when the connection has closed and its last handler has finished.
func (c *connection) serve(ctx context.Context) {
	c.sendJSON(frameOpen, map[string]any{
		"sid":          rand.Text(),
		"upgrades":     []string{},
		"pingInterval": c.hub.settings.PingInterval.Milliseconds(),
		"pingTimeout":  c.hub.settings.PingTimeout.Milliseconds(),
		"maxPayload":   api.MaxPayloadBytes,
	})

	var workers sync.WaitGroup
	workers.Go(c.writeFrames)
	workers.Go(func() { c.handlePackets(ctx) })
	c.close(c.readFrames())
	workers.Wait()
}

// close makes the writer close the connection. It never blocks, and the first reason wins.
func (c *connection) close(reason *websocket.CloseError) {
	c.closeOnce.Do(func() {
		c.closeReason = reason
		c.hub.metrics.closes.WithLabelValues(strconv.Itoa(reason.Code)).Inc()
		close(c.closed)
		// Interrupts a write to a peer that has stopped reading.
		_ = c.transport.network.SetWriteDeadline(time.Now().Add(closeTimeout))
	})
}

func (c *connection) isClosed() bool {
	select {
	case <-c.closed:
		return true
	default:
		return false
	}
}

func (c *connection) send(frame []byte) {
	if !c.outgoing.push(frame) {
		c.close(closeQueueOverflow)
	}
}

func (c *connection) sendJSON(header string, payload any) {
	frame, err := encodeFrame(header, payload)
	if err != nil {
		c.hub.logger.Error("frame not sent", "error", err)
		c.close(closeInternalError)
		return
	}
	c.send(frame)
}

// readFrames reads until the connection must close, and returns the reason.
func (c *connection) readFrames() *websocket.CloseError {
	c.extendReadDeadline()
	for {
		messageType, frame, err := c.transport.ReadMessage()
		if err != nil {
			return closeNormal // The peer has left or missed its pong.
		}
		if messageType != websocket.TextMessage {
			return closeBinaryFrame
		}
		parsed, err := parsePacket(frame)
		if err != nil {
			return &websocket.CloseError{Code: websocket.CloseProtocolError, Text: err.Error()}
		}

		switch parsed.frameType {
		case frameClose:
			return closeNormal
		case framePong:
			c.extendReadDeadline()
		default:
			c.enqueuePacket(parsed)
		}
	}
}

func (c *connection) extendReadDeadline() {
	timeout := c.hub.settings.PingInterval + c.hub.settings.PingTimeout
	_ = c.transport.SetReadDeadline(time.Now().Add(timeout)) // On a closed connection the next read fails.
}

// enqueuePacket refuses a packet that does not fit: blocking would stop the reading of pongs.
func (c *connection) enqueuePacket(parsed packet) {
	select {
	case c.incoming <- parsed:
	default:
		c.acknowledge(parsed, acknowledgement{Error: api.NewRateLimitError(time.Second)})
	}
}

func (c *connection) writeFrames() {
	pingTicker := time.NewTicker(c.hub.settings.PingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-c.outgoing.ready:
			if err := c.transport.writeFrames(c.outgoing.drain()); err != nil {
				c.close(closeNormal)
			}
		case <-pingTicker.C:
			c.send([]byte(framePing))
		case <-c.closed:
			c.transport.closeWithReason(c.closeReason)
			return
		}
	}
}

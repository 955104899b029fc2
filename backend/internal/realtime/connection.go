package realtime

import (
	"crypto/rand"
	"encoding/json"
	"os"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/api"
)

// The reasons for which the backend closes a connection. socket.io-client reconnects after each.
var (
	closeByPeer         = &websocket.CloseError{Code: websocket.CloseNormalClosure}
	closePeerTimeout    = &websocket.CloseError{Code: websocket.CloseNormalClosure, Text: "timeout"}
	closeUnavailable    = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "node is unavailable"}
	closeQueueOverflow  = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "send queue overflow"}
	closeSessionEnded   = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "session has ended"}
	closeConnectTimeout = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "CONNECT timeout"}
	closeBinaryFrame    = &websocket.CloseError{Code: websocket.CloseUnsupportedData, Text: "binary frames are not supported"}
	closeOutOfOrder     = &websocket.CloseError{Code: websocket.CloseProtocolError, Text: "packet is out of order"}
	closeInternalError  = &websocket.CloseError{Code: websocket.CloseInternalServerErr, Text: "internal error"}
)

var pingFrame = appendFrame(nil, websocket.TextMessage, framePing, "")

// connection is one Engine.IO session. Its reader is its only lasting goroutine. A handler runs
// while packets wait and a writer while the peer is behind, so neither delays anything else.
type connection struct {
	hub       *Hub
	transport *transport
	outgoing  sendQueue
	incoming  packetQueue
	handlers  sync.WaitGroup
	// caller is set before the connection subscribes, and replaced after each access change.
	caller atomic.Pointer[api.Caller]
	// isConnected is true between an accepted CONNECT and a DISCONNECT. Only the handler changes it.
	isConnected  bool
	connectTimer *time.Timer

	closeOnce   sync.Once
	closeReason *websocket.CloseError
	closed      chan struct{}
}

func newConnection(hub *Hub, transport *transport) *connection {
	return &connection{hub: hub, transport: transport, closed: make(chan struct{})}
}

// serve returns when the connection has closed and its last handler has finished.
func (c *connection) serve() {
	c.sendJSON(frameOpen, map[string]any{
		"sid":          rand.Text(),
		"upgrades":     []string{},
		"pingInterval": c.hub.settings.PingInterval.Milliseconds(),
		"pingTimeout":  c.hub.settings.PingTimeout.Milliseconds(),
		"maxPayload":   api.MaxPayloadBytes,
	})
	// A pong that bypassed the queue could land inside a partly written frame.
	c.transport.SetPingHandler(func(payload string) error {
		c.send(appendFrame(nil, websocket.PongMessage, "", payload))
		return nil
	})
	c.connectTimer = time.AfterFunc(c.hub.settings.ConnectTimeout, func() { c.close(closeConnectTimeout) })
	defer c.connectTimer.Stop()
	pingTimer := time.AfterFunc(c.hub.settings.PingInterval, func() { c.send(pingFrame) })
	defer pingTimer.Stop()

	c.close(c.readFrames(pingTimer))
	c.transport.closeWithReason(c.closeReason)
	c.handlers.Wait()
	if c.isConnected && c.closeReason == closeByPeer {
		c.notifyDisconnect()
	}
}

// close makes the reader close the connection. It never blocks, and the first reason wins.
func (c *connection) close(reason *websocket.CloseError) {
	c.closeOnce.Do(func() {
		c.closeReason = reason
		c.hub.metrics.closes.WithLabelValues(strconv.Itoa(reason.Code)).Inc()
		close(c.closed)
		c.transport.interrupt()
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

// send writes encoded WebSocket frames. It never blocks.
func (c *connection) send(frames []byte) {
	c.enqueueFrames(frames)
	c.flush()
}

// enqueueFrames queues encoded WebSocket frames for the next flush, and reports whether the queue
// was empty.
func (c *connection) enqueueFrames(frames []byte) (isFirst bool) {
	length := c.outgoing.push(frames)
	if length == 0 {
		c.close(closeQueueOverflow)
	}
	return length == 1
}

// flush writes the queued frames, unless another goroutine already does. It never blocks.
func (c *connection) flush() {
	if c.outgoing.claimWriter() {
		c.drainQueue()
	}
}

func (c *connection) drainQueue() {
	for chunks := c.outgoing.drain(); chunks != nil; chunks = c.outgoing.drain() {
		if !c.transport.startWrite(chunks) {
			go c.waitForPeer()
			return
		}
	}
}

// waitForPeer takes over as the writer of a connection whose peer is behind.
func (c *connection) waitForPeer() {
	if err := c.transport.finishWrite(); err != nil {
		c.close(getFailureReason(err))
		return
	}
	c.drainQueue()
}

func (c *connection) sendJSON(header string, payload any) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		c.hub.logger.Error("frame not sent", "header", header, "error", err)
		c.close(closeInternalError)
		return
	}
	c.send(appendFrame(nil, websocket.TextMessage, header, string(encoded)))
}

// readFrames reads until the connection must close, and returns the reason.
func (c *connection) readFrames(pingTimer *time.Timer) *websocket.CloseError {
	c.extendReadDeadline()
	for !c.isClosed() {
		messageType, frame, err := c.transport.ReadMessage()
		if err != nil {
			return getFailureReason(err)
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
			return closeByPeer
		case framePong:
			c.extendReadDeadline()
			pingTimer.Reset(c.hub.settings.PingInterval)
		default:
			c.enqueuePacket(parsed)
		}
	}
	return c.closeReason
}

func (c *connection) extendReadDeadline() {
	timeout := c.hub.settings.PingInterval + c.hub.settings.PingTimeout
	_ = c.transport.SetReadDeadline(time.Now().Add(timeout)) // On a closed connection the next read fails.
}

func getFailureReason(err error) *websocket.CloseError {
	if os.IsTimeout(err) {
		return closePeerTimeout
	}
	return closeByPeer
}

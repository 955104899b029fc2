package testsupport

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
)

// SocketPath is the path and query of the WebSocket endpoint.
const SocketPath = "/socket.io/?EIO=4&transport=websocket"

// Socket is a Socket.IO client. It reads, and answers pings, only while a method waits for a frame.
type Socket struct {
	Conn *websocket.Conn
	// OpenFrame is the Engine.IO handshake that the node sent.
	OpenFrame string

	client    *Client
	t         *testing.T
	nextAckID int
	// pendingEvents holds the event frames that arrived before an awaited acknowledgement.
	pendingEvents []string
}

// Ack is the acknowledgement of a client event.
type Ack struct {
	Data  json.RawMessage `json:"data"`
	Error *api.Error      `json:"error"`

	t *testing.T
}

// OpenSocket completes the Engine.IO handshake without sending CONNECT.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.node.URL, "http")+SocketPath, c.Header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = conn.Close() })

	socket := &Socket{Conn: conn, client: c, t: c.t}
	socket.OpenFrame = socket.ReadFrame()
	return socket
}

// Connect returns a socket whose CONNECT has been accepted. It discards the earlier events that
// were still on their way through Redis: delivery is ordered, so they precede a new barrier event.
func (c *Client) Connect() *Socket {
	c.t.Helper()
	socket := c.OpenSocket()
	socket.WriteConnect()
	require.Regexp(c.t, `^40\{"sid":"\w+"\}$`, socket.ReadFrame())

	barrierID := uuid.NewString()
	c.node.backend.Events.Publish(c.t.Context(), event.UserTopic(c.Account.ID), "barrier", barrierID)
	require.NoError(c.t, socket.Conn.SetReadDeadline(time.Now().Add(Timeout)))
	for {
		_, frame, err := socket.Conn.ReadMessage()
		require.NoError(c.t, err)
		if string(frame) == "2" {
			socket.WriteFrame("3")
		}
		if strings.Contains(string(frame), barrierID) {
			return socket
		}
	}
}

// RequireConnectError stops the test unless CONNECT is refused with the expected code.
func (c *Client) RequireConnectError(expected api.ErrorCode) {
	c.t.Helper()
	socket := c.OpenSocket()
	socket.WriteConnect()
	var refusal struct{ Data api.Error }
	socket.decodeFrame(socket.ReadFrame(), "44", &refusal)
	require.Equal(c.t, expected, refusal.Data.Code)
}

// WriteConnect sends CONNECT with the client's access token.
func (s *Socket) WriteConnect() {
	s.t.Helper()
	s.WriteFrame(fmt.Sprintf(`40{"token":%q}`, s.client.Tokens.AccessToken))
}

// WriteFrame sends one text frame.
func (s *Socket) WriteFrame(frame string) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// ReadFrame returns the next frame, which can be a ping.
func (s *Socket) ReadFrame() string {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(Timeout)))
	frame, err := s.readMessage()
	require.NoError(s.t, err)
	return frame
}

// readMessage skips the barrier events that Connect publishes for the user's other sockets.
func (s *Socket) readMessage() (string, error) {
	for {
		_, frame, err := s.Conn.ReadMessage()
		if !strings.HasPrefix(string(frame), `42["barrier",`) {
			return string(frame), err
		}
	}
}

// WriteEvent sends an event that requests an acknowledgement, and returns its ack id. A string
// payload is sent verbatim.
func (s *Socket) WriteEvent(name string, payload any) int {
	s.t.Helper()
	encoded, err := encodePayload(payload)
	require.NoError(s.t, err)
	s.WriteFrame(fmt.Sprintf("42%d[%q,%s]", s.nextAckID, name, encoded))
	s.nextAckID++
	return s.nextAckID - 1
}

// ReadAck returns the next acknowledgement, which must have ackID.
func (s *Socket) ReadAck(ackID int) Ack {
	s.t.Helper()
	frame := s.readPacket()
	for ; strings.HasPrefix(frame, "42"); frame = s.readPacket() {
		s.pendingEvents = append(s.pendingEvents, frame)
	}
	arguments := [1]Ack{{t: s.t}}
	s.decodeFrame(frame, fmt.Sprintf("43%d", ackID), &arguments)
	return arguments[0]
}

// Emit sends an event and returns its acknowledgement.
func (s *Socket) Emit(name string, payload any) Ack {
	s.t.Helper()
	return s.ReadAck(s.WriteEvent(name, payload))
}

// ReadEvent returns the payload of the next event, which must have the expected name.
func ReadEvent[Payload any](s *Socket, expected event.Name) Payload {
	s.t.Helper()
	if len(s.pendingEvents) == 0 {
		s.pendingEvents = append(s.pendingEvents, s.readPacket())
	}
	frame := s.pendingEvents[0]
	s.pendingEvents = s.pendingEvents[1:]

	var payload Payload
	s.decodeFrame(frame, "42", &[]any{new(string), &payload})
	require.True(s.t, strings.HasPrefix(frame, fmt.Sprintf("42[%q,", expected)), "expected %s, got %s", expected, frame)
	return payload
}

// WaitForEvent is ReadEvent that first discards the events that have another name.
func WaitForEvent[Payload any](s *Socket, expected event.Name) Payload {
	s.t.Helper()
	for {
		if len(s.pendingEvents) == 0 {
			s.pendingEvents = append(s.pendingEvents, s.readPacket())
		}
		if strings.HasPrefix(s.pendingEvents[0], fmt.Sprintf("42[%q,", expected)) {
			return ReadEvent[Payload](s, expected)
		}
		s.pendingEvents = s.pendingEvents[1:]
	}
}

// RequireNoEvent stops the test if an unread event has been published to the socket. Delivery is
// ordered, so it publishes a marker and expects that marker next.
func (s *Socket) RequireNoEvent() {
	s.t.Helper()
	s.client.node.backend.Events.Publish(s.t.Context(), event.UserTopic(s.client.Account.ID), "marker", nil)
	ReadEvent[any](s, "marker")
}

// RequireClose stops the test unless the next frame, pings aside, closes with the expected code.
func (s *Socket) RequireClose(expected int) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(Timeout)))
	frame, err := s.readMessage()
	for err == nil && frame == "2" {
		frame, err = s.readMessage()
	}
	require.True(s.t, websocket.IsCloseError(err, expected), "frame: %s, error: %v", frame, err)
}

func (s *Socket) readPacket() string {
	s.t.Helper()
	frame := s.ReadFrame()
	for ; frame == "2"; frame = s.ReadFrame() {
		s.WriteFrame("3")
	}
	return frame
}

func (s *Socket) decodeFrame(frame, header string, target any) {
	s.t.Helper()
	body, hasHeader := strings.CutPrefix(frame, header)
	require.True(s.t, hasHeader, "expected header %s, got %s", header, frame)
	require.NoError(s.t, json.Unmarshal([]byte(body), target), "frame: %s", frame)
}

// RequireError stops the test unless the acknowledgement is an error with the expected code.
func (a Ack) RequireError(expected api.ErrorCode) api.Error {
	a.t.Helper()
	require.NotNil(a.t, a.Error, "data: %s", a.Data)
	require.Equal(a.t, expected, a.Error.Code, a.Error.Message)
	return *a.Error
}

// DecodeAck returns the result of an acknowledgement that must be a success.
func DecodeAck[Result any](a Ack) Result {
	a.t.Helper()
	require.Nil(a.t, a.Error)
	var result Result
	require.NoError(a.t, json.Unmarshal(a.Data, &result))
	return result
}

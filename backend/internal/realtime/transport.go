package realtime

import (
	"encoding/binary"
	"math"
	"net"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/api"
)

const (
	writeTimeout   = 10 * time.Second
	closeTimeout   = time.Second
	readBufferSize = 1024

	// The header of a frame, from RFC 6455, section 5.2.
	finalTextFrame  = 0x81
	maxShortLength  = 125
	has16BitLength  = 126
	has64BitLength  = 127
	maxHeaderLength = 10
)

var upgrader = websocket.Upgrader{
	ReadBufferSize: readBufferSize,
	// With a pool, a connection holds no write buffer.
	WriteBufferPool: new(sync.Pool),
	// A socket authenticates with a token, never a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, _ *http.Request, _ int, reason error) {
		api.WriteError(w, api.NewValidationError(reason))
	},
}

// appendTextFrame appends the WebSocket frame of a packet. A server's frames are not masked, so
// every connection can write the same bytes.
func appendTextFrame(frames []byte, header, body string) []byte {
	length := len(header) + len(body)
	frames = append(slices.Grow(frames, maxHeaderLength+length), finalTextFrame)
	switch {
	case length <= maxShortLength:
		frames = append(frames, byte(length))
	case length <= math.MaxUint16:
		frames = binary.BigEndian.AppendUint16(append(frames, has16BitLength), uint16(length))
	default:
		frames = binary.BigEndian.AppendUint64(append(frames, has64BitLength), uint64(length))
	}
	return append(append(frames, header...), body...)
}

// transport is a WebSocket that writes many encoded frames in one system call.
type transport struct {
	*websocket.Conn
	// writeMutex keeps the close frame from following a partly written frame.
	writeMutex sync.Mutex
}

// upgradeTransport completes the WebSocket handshake, or writes an error response.
func upgradeTransport(w http.ResponseWriter, r *http.Request) (*transport, error) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return nil, err
	}
	socket.SetReadLimit(api.MaxPayloadBytes) // A larger frame closes the socket with code 1009.
	return &transport{Conn: socket}, nil
}

// writeFrames closes the connection when it fails. A TCP connection completes one write before it
// starts another, so the control frames with which the reader replies cannot split a frame.
func (t *transport) writeFrames(frames net.Buffers) error {
	t.writeMutex.Lock()
	defer t.writeMutex.Unlock()
	_ = t.NetConn().SetWriteDeadline(time.Now().Add(writeTimeout)) // On a closed connection the write fails.
	_, err := frames.WriteTo(t.NetConn())
	if err != nil {
		_ = t.Close()
	}
	return err
}

// interrupt ends the current read, and soon ends a write to a peer that has stopped reading.
func (t *transport) interrupt() {
	_ = t.NetConn().SetReadDeadline(time.Now())
	_ = t.NetConn().SetWriteDeadline(time.Now().Add(closeTimeout))
}

// closeWithReason sends a close frame if the peer still reads, and closes the connection.
func (t *transport) closeWithReason(reason *websocket.CloseError) {
	t.writeMutex.Lock()
	defer t.writeMutex.Unlock()
	message := websocket.FormatCloseMessage(reason.Code, reason.Text)
	_ = t.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	_ = t.Close()
}

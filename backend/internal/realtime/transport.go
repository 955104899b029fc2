package realtime

import (
	"bytes"
	"net/http"
	"slices"
	"sync"
	"syscall"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/api"
)

const (
	writeTimeout   = 10 * time.Second
	closeTimeout   = time.Second
	readBufferSize = 1024
)

var writeBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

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

// transport is a WebSocket that writes many encoded frames in one system call.
type transport struct {
	*websocket.Conn
	// descriptor is nil for a connection that is not a plain socket.
	descriptor syscall.RawConn

	writeMutex sync.Mutex
	// unsent is the part of a write that the kernel has not accepted.
	unsent []byte
}

// upgradeTransport completes the WebSocket handshake, or writes an error response.
func upgradeTransport(w http.ResponseWriter, r *http.Request) (*transport, error) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return nil, err
	}
	socket.SetReadLimit(api.MaxPayloadBytes)                       // A larger frame closes the socket with code 1009.
	socket.SetCloseHandler(func(int, string) error { return nil }) // closeWithReason replies.
	t := &transport{Conn: socket}
	if network, isSocket := socket.NetConn().(syscall.Conn); isSocket {
		t.descriptor, _ = network.SyscallConn() // Fails only for an invalid connection.
	}
	return t, nil
}

// startWrite writes what the kernel accepts at once, which is everything unless the peer is behind.
// When it returns false, call finishWrite.
func (t *transport) startWrite(chunks [][]byte) (isComplete bool) {
	if !t.writeMutex.TryLock() {
		return true // Only closeWithReason competes, and no frame may follow its own.
	}
	defer t.writeMutex.Unlock()

	frames := chunks[0]
	if len(chunks) > 1 {
		buffer := writeBuffers.Get().(*bytes.Buffer)
		defer writeBuffers.Put(buffer)
		buffer.Reset()
		for _, chunk := range chunks {
			buffer.Write(chunk)
		}
		frames = buffer.Bytes()
	}
	if rest := frames[t.writeWithoutBlocking(frames):]; len(rest) > 0 {
		t.unsent = slices.Clone(rest)
	}
	return t.unsent == nil
}

// writeWithoutBlocking returns the number of bytes written. finishWrite meets any error again.
func (t *transport) writeWithoutBlocking(frames []byte) (byteCount int) {
	if t.descriptor != nil {
		_ = t.descriptor.Write(func(descriptor uintptr) (isDone bool) {
			byteCount, _ = syscall.Write(int(descriptor), frames)
			return true
		})
	}
	return max(byteCount, 0)
}

// finishWrite waits until the kernel has accepted the rest of a write. After an error, the
// stream may end inside a frame, so the caller must write nothing more.
func (t *transport) finishWrite() error {
	t.writeMutex.Lock()
	defer t.writeMutex.Unlock()
	network := t.NetConn()
	_ = network.SetWriteDeadline(time.Now().Add(writeTimeout)) // On a closed connection the write fails.
	if _, err := network.Write(t.unsent); err != nil {
		return err
	}
	t.unsent = nil
	return network.SetWriteDeadline(time.Time{})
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
	if t.unsent == nil {
		message := websocket.FormatCloseMessage(reason.Code, reason.Text)
		_ = t.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	}
	_ = t.Close()
}

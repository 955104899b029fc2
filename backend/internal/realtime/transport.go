package realtime

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"fivestack/backend/internal/api"
)

const (
	writeTimeout   = 10 * time.Second
	closeTimeout   = time.Second
	readBufferSize = 1024
)

var batchBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

var upgrader = websocket.Upgrader{
	ReadBufferSize:  readBufferSize,
	WriteBufferPool: new(sync.Pool),
	// A socket authenticates with a token, never a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, _ *http.Request, _ int, reason error) {
		api.WriteError(w, api.NewValidationError(reason))
	},
}

// transport is a WebSocket that can write many frames in one system call.
type transport struct {
	*websocket.Conn
	network *batchConn
}

// upgradeTransport completes the WebSocket handshake, or writes an error response.
func upgradeTransport(w http.ResponseWriter, r *http.Request) (transport, error) {
	network := &batchConn{}
	socket, err := upgrader.Upgrade(batchHijacker{ResponseWriter: w, network: network}, r, nil)
	if err != nil {
		return transport{}, err
	}
	socket.SetReadLimit(api.MaxPayloadBytes) // A larger frame closes the socket with code 1009.
	return transport{Conn: socket, network: network}, nil
}

func (t transport) writeFrames(frames [][]byte) error {
	if err := t.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	t.network.beginBatch()
	for _, frame := range frames {
		if err := t.WriteMessage(websocket.TextMessage, frame); err != nil {
			return err
		}
	}
	return t.network.flushBatch()
}

// closeWithReason sends a close frame if the peer still reads, and closes the connection.
func (t transport) closeWithReason(reason *websocket.CloseError) {
	message := websocket.FormatCloseMessage(reason.Code, reason.Text)
	_ = t.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	_ = t.Close()
}

// batchConn buffers the writes between beginBatch and flushBatch, and passes others through. The
// mutex is needed because the WebSocket reader writes control frames.
type batchConn struct {
	net.Conn
	mutex sync.Mutex
	batch *bytes.Buffer
}

func (c *batchConn) Write(data []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.batch != nil {
		return c.batch.Write(data)
	}
	return c.Conn.Write(data)
}

func (c *batchConn) beginBatch() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.batch = batchBuffers.Get().(*bytes.Buffer)
}

func (c *batchConn) flushBatch() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	_, err := c.batch.WriteTo(c.Conn)
	if err != nil {
		_ = c.Close() // A later control frame would land inside the partly written one.
	}
	c.batch.Reset()
	batchBuffers.Put(c.batch)
	c.batch = nil
	return err
}

// batchHijacker gives the upgrader a batchConn in place of the request's connection.
type batchHijacker struct {
	http.ResponseWriter
	network *batchConn
}

func (h batchHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, buffers, err := http.NewResponseController(h.ResponseWriter).Hijack()
	h.network.Conn = conn
	return h.network, buffers, err
}

package realtime

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestWriteBeyondSocketBufferArrivesIntact(t *testing.T) {
	transports := make(chan *transport, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		upgraded, _ := upgradeTransport(w, r)
		transports <- upgraded
	}))
	defer server.Close()
	peer, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	defer peer.Close()
	writer := <-transports
	defer writer.Close()
	payload := strings.Repeat("0123456789", 2<<20)
	frame := appendFrame(nil, websocket.TextMessage, "", payload)

	require.False(t, writer.startWrite([][]byte{frame[:100], frame[100:]}))
	finished := make(chan error)
	go func() { finished <- writer.finishWrite() }()

	_, received, err := peer.ReadMessage()
	require.NoError(t, err)
	require.NoError(t, <-finished)
	assert.True(t, bytes.Equal([]byte(payload), received), "the payload differs")
}

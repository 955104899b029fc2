package realtime_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestHandshakeAcceptsAnyOriginAndAnnouncesLimits(t *testing.T) {
	client := testsupport.Start(t).NewClient()
	client.Header.Set("Origin", "https://other.example")

	assert.Regexp(t,
		`^0\{"maxPayload":262144,"pingInterval":25000,"pingTimeout":20000,"sid":"\w+","upgrades":\[\]\}$`,
		client.OpenSocket().OpenFrame)
}

func TestOtherTransportsAreRejected(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	for _, query := range []string{"EIO=4&transport=polling", "EIO=3&transport=websocket", "EIO=4&transport=websocket"} {
		client.Get("/socket.io/?" + query).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestConnectWithoutTokenIsRefused(t *testing.T) {
	testsupport.Start(t).NewClient().RequireConnectError(api.ErrorCodeUnauthorized)
}

func TestUnknownNamespaceIsRefused(t *testing.T) {
	socket := testsupport.Start(t).NewClient().OpenSocket()

	socket.WriteFrame("40/admin,")

	assert.Equal(t, `44/admin,{"message":"Invalid namespace"}`, socket.ReadFrame())
}

func TestMissingConnectTimesOut(t *testing.T) {
	socket := testsupport.Start(t, "SOCKET_CONNECT_TIMEOUT=200ms").NewClient().OpenSocket()

	socket.RequireClose(websocket.ClosePolicyViolation)
}

func TestEventBeforeConnectClosesSocket(t *testing.T) {
	socket := testsupport.Start(t).NewClient().OpenSocket()

	socket.WriteFrame(`42["typing",{}]`)

	socket.RequireClose(websocket.CloseProtocolError)
}

func TestMalformedFrameClosesSocket(t *testing.T) {
	socket := testsupport.Start(t).SignUp("player").Connect()

	socket.WriteFrame(`42["message:send",{`)

	socket.RequireClose(websocket.CloseProtocolError)
}

func TestBinaryFrameClosesSocket(t *testing.T) {
	socket := testsupport.Start(t).NewClient().OpenSocket()

	require.NoError(t, socket.Conn.WriteMessage(websocket.BinaryMessage, []byte{1}))

	socket.RequireClose(websocket.CloseUnsupportedData)
}

func TestOversizedFrameClosesSocket(t *testing.T) {
	socket := testsupport.Start(t).SignUp("player").Connect()

	socket.WriteFrame(strings.Repeat("4", api.MaxPayloadBytes+1))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestInvalidPayloadIsAcknowledgedWithError(t *testing.T) {
	socket := testsupport.Start(t).SignUp("player").Connect()

	for _, payload := range []string{`null`, `[]`, `{}`, `{"channelId":7}`, `{"channelId":"general"}`} {
		socket.Emit("typing", payload).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestUnknownEventIsAcknowledgedWithError(t *testing.T) {
	socket := testsupport.Start(t).SignUp("player").Connect()

	socket.Emit("unknown", `{}`).RequireError(api.ErrorCodeNotFound)
}

func TestMissingPongClosesSocket(t *testing.T) {
	socket := testsupport.Start(t, "SOCKET_PING_INTERVAL=100ms", "SOCKET_PING_TIMEOUT=200ms").NewClient().OpenSocket()

	socket.RequireClose(websocket.CloseNormalClosure)
}

func TestHeartbeatContinuesWhileHandlerWaits(t *testing.T) {
	community := testsupport.StartCommunity(t, "SOCKET_PING_INTERVAL=100ms", "SOCKET_PING_TIMEOUT=1s")
	lock, err := community.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lock.Rollback(context.Background()) })
	_, err = lock.Exec(t.Context(), "SELECT FROM channels FOR UPDATE")
	require.NoError(t, err)
	socket := community.Member.Connect()

	ackID := socket.WriteEvent("message:send", testsupport.NewSendRequest(community.ChannelID, "blocked"))
	for range 15 {
		require.Equal(t, "2", socket.ReadFrame())
		socket.WriteFrame("3")
	}
	require.NoError(t, lock.Commit(t.Context()))

	assert.Equal(t, "blocked", testsupport.DecodeAck[api.Message](socket.ReadAck(ackID)).Content)
}

func TestPipelinedEventsAreHandledInOrder(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	for range 10 {
		socket.WriteEvent("message:send", testsupport.NewSendRequest(community.ChannelID, "queued"))
	}

	for ackID := range 10 {
		assert.EqualValues(t, ackID+1, testsupport.DecodeAck[api.Message](socket.ReadAck(ackID)).Sequence)
	}
}

func TestSocketConnectsAgainAfterDisconnect(t *testing.T) {
	socket := testsupport.Start(t).SignUp("player").Connect()

	socket.WriteFrame("41")
	socket.WriteConnect()

	assert.Regexp(t, `^40\{"sid"`, socket.ReadFrame())
}

func TestSocketOutlivesItsAccessToken(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	community.Clock.Advance(24 * time.Hour)

	ack := socket.Emit("message:send", testsupport.NewSendRequest(community.ChannelID, "still here"))
	assert.Nil(t, ack.Error)
}

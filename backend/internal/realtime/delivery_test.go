package realtime_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMessageCrossesNodes(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.WithNode(community.StartNode()).Connect()

	message := community.Owner.SendMessage(community.ChannelID, "hello")

	assert.Equal(t, message, testsupport.ReadEvent[api.Message](socket, event.MessageNew))
}

func TestNoEventFollowsSignOutOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.WithNode(community.StartNode()).Connect()

	community.Member.SignOut()
	community.Owner.SendMessage(community.ChannelID, "secret")

	socket.RequireClose(websocket.ClosePolicyViolation)
}

func TestAccessChangePrecedesLaterEventsOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	otherNode := community.StartNode()
	memberSocket, ownerSocket := community.Member.WithNode(otherNode).Connect(), community.Owner.WithNode(otherNode).Connect()

	community.DenyEveryone(api.PermissionViewChannel)
	require.NoError(t, community.Events.PublishAccessChange(t.Context(), event.ServerTopic(community.Server.ID)))
	community.Events.Publish(t.Context(), event.ChannelTopic(community.ChannelID), event.Typing, api.Typing{})

	testsupport.ReadEvent[api.Typing](ownerSocket, event.Typing)
	memberSocket.RequireNoEvent()
}

func TestAccessChangeDuringConnectIsApplied(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.OpenSocket()
	// The lock stops the CONNECT after it has read the membership, before it reads the channels.
	lock, err := community.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lock.Rollback(context.Background()) })
	_, err = lock.Exec(t.Context(), "LOCK channels")
	require.NoError(t, err)
	socket.WriteConnect()
	community.WaitUntil("the CONNECT waits for the lock", func() bool {
		return community.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'") == 1
	})

	community.Execute("DELETE FROM memberships WHERE user_id = $1", community.Member.Account.ID)
	require.NoError(t, community.Events.PublishAccessChange(t.Context(), event.ServerTopic(community.Server.ID)))
	require.NoError(t, lock.Commit(t.Context()))
	community.Owner.SendMessage(community.ChannelID, "secret")

	require.Regexp(t, `^40\{"sid"`, socket.ReadFrame())
	socket.RequireNoEvent()
}

func TestSocketClosesWhenAccessCannotBeReloaded(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()
	community.Execute("DROP VIEW member_access")

	require.NoError(t, community.Events.PublishAccessChange(t.Context(), event.ServerTopic(community.Server.ID)))

	socket.RequireClose(websocket.CloseTryAgainLater)
}

func TestNodeWithoutRedisHoldsNoSocketsUntilItReturns(t *testing.T) {
	community := testsupport.StartCommunity(t)
	proxy := community.StartRedisProxy()
	node := community.StartNode("REDIS_URL=" + proxy.URL)
	member := community.Member.WithNode(node)
	socket := member.Connect()

	proxy.SetDown(true)
	socket.RequireClose(websocket.CloseTryAgainLater)
	member.Get(testsupport.SocketPath).RequireError(api.ErrorCodeUnavailable)
	member.Get("/readyz").RequireError(api.ErrorCodeUnavailable)

	proxy.SetDown(false)
	node.WaitForReadiness(http.StatusOK)
	socket = member.Connect()
	message := community.Owner.SendMessage(community.ChannelID, "back")
	assert.Equal(t, message, testsupport.ReadEvent[api.Message](socket, event.MessageNew))
}

func TestSlowConsumerIsClosedWithoutDelayingOthers(t *testing.T) {
	community := testsupport.StartCommunity(t)
	slowSocket, activeSocket := community.Member.Connect(), community.Owner.Connect()
	// 12 MiB exceeds the send queue and the kernel's socket buffers together.
	const eventCount = 96
	payload := strings.Repeat("a", 128<<10)

	for range eventCount {
		community.Events.Publish(t.Context(), event.ChannelTopic(community.ChannelID), "filler", payload)
		activeSocket.ReadFrame()
	}

	require.NoError(t, slowSocket.Conn.SetReadDeadline(time.Now().Add(testsupport.Timeout)))
	var err error
	for err == nil {
		_, _, err = slowSocket.Conn.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure), err)
}

func TestShutdownClosesSocketsWithoutDisconnectPacket(t *testing.T) {
	backend := testsupport.Start(t)
	socket := backend.SignUp("player").Connect()

	backend.Stop()

	socket.RequireClose(websocket.CloseTryAgainLater)
}

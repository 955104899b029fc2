package friend_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func connectActiveDevice(t *testing.T, client *testsupport.Client) *testsupport.Socket {
	socket := client.Connect()
	require.Nil(t, socket.Emit("presence:update", api.PresenceReport{}).Error)
	return socket
}

func TestKilledAppGoesOfflineAtOnce(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	device := connectActiveDevice(t, community.Member)
	friendSocket := community.Owner.Connect()

	require.NoError(t, device.Conn.Close())

	assert.Equal(t, api.PresenceOffline, testsupport.ReadEvent[api.PresenceChange](friendSocket, event.Presence).Presence)
}

func TestDisconnectLeavesActivityOfOtherDevice(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	device := connectActiveDevice(t, community.Member)
	reportPresence(community.SignIn(community.Member.Account.Email), true)
	friendSocket := community.Owner.Connect()

	device.WriteFrame("41")

	assert.Equal(t, api.PresenceIdle, testsupport.ReadEvent[api.PresenceChange](friendSocket, event.Presence).Presence)
}

func TestNodeShutdownKeepsUserOnline(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	otherNode := community.StartNode()
	connectActiveDevice(t, community.Member.WithNode(otherNode))

	otherNode.Stop()

	assert.Equal(t, new(api.PresenceOnline), community.Owner.ListRelationships()[0].Presence)
}

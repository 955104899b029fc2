package message_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

const raisedSendLimit = "RATE_LIMIT_MESSAGE_SEND=100/1s"

// storeUnannounced leaves what a node leaves when it dies right after the commit.
func storeUnannounced(c testsupport.Community, request api.MessageSendRequest) {
	c.Execute(`INSERT INTO messages (channel_id, sequence, author_id, client_id, content, created_at) VALUES ($1, 1, $2, $3, $4, $5)`,
		request.ChannelID, c.Member.Account.ID, request.ClientID, request.Content, c.Clock.Now())
}

func TestConcurrentSendsOnTwoNodesGetConsecutiveSequences(t *testing.T) {
	c := testsupport.StartCommunity(t, raisedSendLimit)
	senders := []*testsupport.Client{c.Owner, c.Member.WithNode(c.StartNode(raisedSendLimit))}

	responses := testsupport.RunConcurrently(60, func(index int) testsupport.Response {
		return senders[index%2].PostMessage(c.ChannelID, "hello")
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 60}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 60, c.CountRows("messages WHERE sequence BETWEEN 1 AND 60"))
}

func TestFailingSendDoesNotFailConcurrentOnes(t *testing.T) {
	c := testsupport.StartCommunity(t, raisedSendLimit)
	c.Execute("ALTER TABLE messages ADD CHECK (content <> 'refused')")

	responses := testsupport.RunConcurrently(40, func(index int) testsupport.Response {
		return c.Member.PostMessage(c.ChannelID, []string{"accepted", "refused"}[index%2])
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 20, api.ErrorCodeInternal: 20}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 20, c.CountRows("messages WHERE sequence BETWEEN 1 AND 20"))
}

func TestConcurrentSendsAreAuthorizedSeparately(t *testing.T) {
	c := testsupport.StartCommunity(t, raisedSendLimit)
	c.DenyEveryone(api.PermissionSendMessages)
	senders := []*testsupport.Client{c.Owner, c.Member, c.Outsider}

	responses := testsupport.RunConcurrently(30, func(index int) testsupport.Response {
		return senders[index%3].PostMessage(c.ChannelID, "hello")
	})

	expected := map[api.ErrorCode]int{"": 10, api.ErrorCodeForbidden: 10, api.ErrorCodeNotFound: 10}
	assert.Equal(t, expected, testsupport.CountOutcomes(responses))
	assert.Equal(t, 10, c.CountRows("messages WHERE author_id = $1", c.Owner.Account.ID))
}

func TestLockedChannelDoesNotDelayAnother(t *testing.T) {
	c := testsupport.StartCommunity(t)
	otherChannelID := c.Owner.CreateServer("Other").Channels[0].ID
	lock, err := c.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lock.Rollback(context.Background()) })
	_, err = lock.Exec(t.Context(), "SELECT FROM channels WHERE id = $1 FOR UPDATE", c.ChannelID)
	require.NoError(t, err)
	socket := c.Member.Connect()
	ackID := socket.WriteEvent("message:send", testsupport.NewSendRequest(c.ChannelID, "blocked"))
	c.WaitUntil("the send waits for the lock", func() bool {
		return c.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == 1
	})

	c.Owner.SendMessage(otherChannelID, "not blocked")

	require.NoError(t, lock.Commit(t.Context()))
	assert.Equal(t, "blocked", testsupport.DecodeAck[api.Message](socket.ReadAck(ackID)).Content)
}

func TestRetryAnnouncesUnannouncedMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)
	request := testsupport.NewSendRequest(c.ChannelID, "committed")
	storeUnannounced(c, request)
	readerSocket := c.Owner.Connect()

	retried := sendOverSocket(c.Member.Connect(), request)

	assert.Equal(t, retried, testsupport.ReadEvent[api.Message](readerSocket, event.MessageNew))
}

func TestLateRetryAnnouncesNothing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	request := testsupport.NewSendRequest(c.ChannelID, "committed")
	storeUnannounced(c, request)
	readerSocket := c.Owner.Connect()
	c.Clock.Advance(event.OnceWindow)

	sendOverSocket(c.Member.Connect(), request)

	readerSocket.RequireNoEvent()
}

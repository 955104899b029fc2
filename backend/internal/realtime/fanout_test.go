package realtime_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestFramesAroundEachLengthEncodingArrive(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	for _, frameLength := range []int{125, 126, 65535, 65536} {
		payload := strings.Repeat("a", frameLength-len(`42["filler",""]`))
		community.Events.Publish(t.Context(), event.ChannelTopic(community.ChannelID), "filler", payload)

		assert.Equal(t, payload, testsupport.ReadEvent[string](socket, "filler"))
	}
}

func TestEventsOfLargeAndSmallTopicsKeepTheirOrder(t *testing.T) {
	community := testsupport.StartCommunity(t)
	ownerSocket := community.Owner.Connect()
	for range 100 {
		community.Member.Connect()
	}
	large, small := event.ChannelTopic(community.ChannelID), event.UserTopic(community.Owner.Account.ID)
	topics := []event.Topic{large, large, small, large, small, large, large}

	for index, topic := range topics {
		community.Events.Publish(t.Context(), topic, "numbered", index)
	}

	for index := range topics {
		assert.Equal(t, index, testsupport.ReadEvent[int](ownerSocket, "numbered"))
	}
}

func TestDeliveryContinuesDuringConnect(t *testing.T) {
	community := testsupport.StartCommunity(t)
	ownerSocket := community.Owner.Connect()
	lock, err := community.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lock.Rollback(context.Background()) })
	_, err = lock.Exec(t.Context(), "LOCK categories")
	require.NoError(t, err)
	memberSocket := community.Member.OpenSocket()
	memberSocket.WriteConnect()
	community.WaitUntil("the CONNECT waits for the lock", func() bool {
		return community.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'") == 1
	})

	community.Events.Publish(t.Context(), event.ChannelTopic(community.ChannelID), "filler", nil)

	testsupport.ReadEvent[any](ownerSocket, "filler")
	require.NoError(t, lock.Commit(t.Context()))
	assert.Regexp(t, `^40\{"sid"`, memberSocket.ReadFrame(), "the event waited until the CONNECT timed out")
}

func TestPublishOnceSkipsRepeatedKey(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	for _, expected := range []bool{true, false} {
		isPublished, err := community.Events.PublishOnce(t.Context(), "key", event.ChannelTopic(community.ChannelID), "once", nil)
		require.NoError(t, err)
		assert.Equal(t, expected, isPublished)
	}

	testsupport.ReadEvent[any](socket, "once")
	socket.RequireNoEvent()
}

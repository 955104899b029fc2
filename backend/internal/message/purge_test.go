package message_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/message"
	"fivestack/backend/internal/testsupport"
)

func TestShortHistoryIsDeletedWithItsServer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.SendMessage(c.ChannelID, "hello")

	c.Owner.Delete(c.GetPath("")).RequireSuccess()

	assert.Zero(t, c.CountRows("messages"))
}

func TestLongHistoryIsDeletedByTask(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.SendMessage(c.CreateChannel("other", false).ID, "kept")
	c.Execute(`INSERT INTO messages (channel_id, sequence, author_id, client_id, content, created_at)
		SELECT $1, number, $2, gen_random_uuid(), '', now() FROM generate_series(1, 5001) number`, c.ChannelID, c.Member.Account.ID)
	c.Owner.Delete(testsupport.GetChannelPath(c.ChannelID)).RequireSuccess()

	c.EnqueueTask(message.PurgeTask)
	c.WaitForIdleQueue()

	assert.Equal(t, 1, c.CountRows("messages"))
	assert.Zero(t, c.CountRows("deleted_channels"))
}

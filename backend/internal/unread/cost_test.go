package unread_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/testsupport"
)

const unreadMessageCount = 5000

// insertUnreadMessages inserts messages of the owner that mention everyone.
func insertUnreadMessages(c testsupport.Community, channelID uuid.UUID) {
	c.Execute(`
		WITH inserted AS (
			INSERT INTO messages (channel_id, sequence, author_id, client_id, content, created_at)
			SELECT $1, n, $2, gen_random_uuid(), '', $3 FROM generate_series(1, $4) n ORDER BY md5(n::text)
			RETURNING *
		)
		INSERT INTO message_mentions (channel_id, target_id, sequence, author_id)
		SELECT channel_id, channel_id, sequence, author_id FROM inserted`,
		channelID, c.Owner.Account.ID, c.Clock.Now(), unreadMessageCount)
	c.Execute("ANALYZE messages, message_mentions")
}

// countReadRows returns the number of rows and index entries that the member's read state reads.
func countReadRows(t *testing.T, c testsupport.Community, channelID uuid.UUID) int {
	const countSQL = `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::integer FROM pg_class WHERE relname LIKE 'message%'`
	var before, after int
	require.NoError(t, pgx.BeginFunc(t.Context(), c.DB.Pool, func(tx pgx.Tx) error {
		require.NoError(t, tx.QueryRow(t.Context(), countSQL).Scan(&before))
		states, err := c.DB.WithTx(tx).ListReadStates(t.Context(), database.ListReadStatesParams{
			UserID: c.Member.Account.ID, ChannelIDs: []uuid.UUID{channelID}, MaxCount: api.MaxMentionCount,
		})
		require.NoError(t, err)
		require.Equal(t, api.MaxMentionCount, states[0].MentionCount)
		return tx.QueryRow(t.Context(), countSQL).Scan(&after)
	}))
	return after - before
}

func TestChannelStateReadsOnlyCountedMentions(t *testing.T) {
	c := testsupport.StartCommunity(t)
	insertUnreadMessages(c, c.ChannelID)

	assert.Less(t, countReadRows(t, c, c.ChannelID), 2*api.MaxMentionCount)
}

func TestDMStateReadsOnlyCountedMessages(t *testing.T) {
	c := testsupport.StartCommunity(t)
	threadID := c.Owner.OpenThread(c.Member).ID
	insertUnreadMessages(c, threadID)

	assert.Less(t, countReadRows(t, c, threadID), 2*api.MaxMentionCount)
}

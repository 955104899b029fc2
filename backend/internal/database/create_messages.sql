-- $1 is a JSON array of partial rows of messages. sqlc cannot analyze json_populate_recordset.
--
-- A channel's row lock is held until the commit, so sequences follow commit order. The drafts of a
-- channel that another transaction has locked are skipped, so they delay no others. A repeated
-- client id fails the whole statement, which leaves no gap. Sending marks the channel as read.
WITH draft AS (
    SELECT *, count(*) OVER same_channel AS draft_count, row_number() OVER same_channel AS position
    FROM json_populate_recordset(NULL::messages, $1)
    WINDOW same_channel AS (
        PARTITION BY channel_id ORDER BY created_at ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
    )
), channel AS (
    UPDATE channels SET last_sequence = last_sequence + draft.draft_count
    FROM draft
    WHERE draft.position = 1 AND channels.id = (
        SELECT locked.id FROM channels locked WHERE locked.id = draft.channel_id FOR NO KEY UPDATE SKIP LOCKED
    )
    RETURNING channels.id, last_sequence - draft.draft_count AS previous_sequence
), numbered AS (
    SELECT draft.*, channel.previous_sequence + draft.position AS next_sequence
    FROM draft JOIN channel ON channel.id = draft.channel_id
), read_state AS (
    INSERT INTO read_states (user_id, channel_id, read_sequence)
    SELECT author_id, channel_id, max(next_sequence) FROM numbered GROUP BY author_id, channel_id
    ON CONFLICT (user_id, channel_id) DO UPDATE SET read_sequence = excluded.read_sequence
)
INSERT INTO messages (
    channel_id, sequence, author_id, client_id, content, call, components, reply_to_id, mention_ids, attachment_count,
    filtered, created_at
)
SELECT
    channel_id, next_sequence, author_id, client_id, content, call, components, reply_to_id, mention_ids, attachment_count,
    filtered, created_at
FROM numbered
RETURNING *

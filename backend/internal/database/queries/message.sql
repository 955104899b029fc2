-- name: CreateMessage :one
-- The channel's row lock is held until the commit, so sequences follow commit order. A repeated
-- client id fails the whole statement, which leaves no gap.
WITH channel AS (
    UPDATE channels SET last_sequence = last_sequence + 1
    WHERE channels.id = @channel_id
    RETURNING channels.id, last_sequence
)
INSERT INTO messages (channel_id, sequence, author_id, client_id, content, call, created_at)
SELECT channel.id, channel.last_sequence, @author_id, @client_id, @content, @call, @now FROM channel
RETURNING *;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = @id AND channel_id = @channel_id;

-- name: GetMessageByClientID :one
SELECT * FROM messages WHERE author_id = @author_id AND client_id = @client_id;

-- name: ListMessages :many
SELECT sqlc.embed(m), author.username AS author_username, author.appearance AS author_appearance
FROM messages m
JOIN users author ON author.id = m.author_id
WHERE m.channel_id = @channel_id AND m.sequence < @before_sequence AND m.deleted_at IS NULL
ORDER BY m.sequence DESC
LIMIT @row_limit;

-- name: EditMessage :one
UPDATE messages SET content = @content, revision = revision + 1, edited_at = @now::timestamptz
WHERE id = @id AND deleted_at IS NULL
RETURNING *;

-- name: DeleteMessage :execrows
UPDATE messages SET content = '', deleted_at = @now::timestamptz
WHERE id = @id AND deleted_at IS NULL;

-- name: ListLatestMessages :many
SELECT sqlc.embed(m), author.username AS author_username, author.appearance AS author_appearance
FROM messages m
JOIN users author ON author.id = m.author_id
WHERE m.id IN (
    SELECT (
        SELECT latest.id FROM messages latest
        WHERE latest.channel_id = c.id AND latest.deleted_at IS NULL
        ORDER BY latest.sequence DESC LIMIT 1
    )
    FROM channels c WHERE c.id = ANY(@channel_ids::uuid[])
);

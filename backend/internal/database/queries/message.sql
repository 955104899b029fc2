-- name: GetMessage :one
SELECT * FROM messages WHERE id = @id AND channel_id = @channel_id;

-- name: ListMessagesByClientID :many
SELECT m.*
FROM (SELECT unnest((SELECT @author_ids::uuid[])) AS author_id, unnest((SELECT @client_ids::uuid[])) AS client_id) sent
JOIN messages m ON m.author_id = sent.author_id AND m.client_id = sent.client_id;

-- name: ListMessagesByID :many
SELECT * FROM messages WHERE id = ANY(@ids::uuid[]);

-- name: ListOlderMessages :many
SELECT * FROM messages
WHERE channel_id = @channel_id AND sequence < @before_sequence AND deleted_at IS NULL
    AND (NOT filtered OR author_id = @viewer_id)
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: ListNewerMessages :many
SELECT * FROM messages
WHERE channel_id = @channel_id AND sequence > @after_sequence AND deleted_at IS NULL
    AND (NOT filtered OR author_id = @viewer_id)
ORDER BY sequence
LIMIT @row_limit;

-- name: ListMessageUsers :many
-- The users who left the server, and all users when server_id is nil, have no nickname or color.
SELECT u.id, u.username, u.appearance, coalesce(style.nickname, '')::text AS nickname, coalesce(style.color, '')::text AS color
FROM users u
LEFT JOIN LATERAL (
    SELECT a.nickname, a.color FROM member_access a WHERE a.server_id = @server_id AND a.user_id = u.id LIMIT 1
) style ON true
WHERE u.id = ANY(@user_ids::uuid[]);

-- name: EditMessage :one
UPDATE messages
SET content = @content, components = @components, mention_ids = @mention_ids, filtered = @filtered,
    revision = revision + 1, edited_at = @now::timestamptz
WHERE id = @id AND deleted_at IS NULL AND NOT filtered
RETURNING *;

-- name: DeleteMessage :execrows
UPDATE messages SET content = '', deleted_at = @now::timestamptz
WHERE id = @id AND deleted_at IS NULL;

-- name: ListLatestMessages :many
SELECT m.*
FROM messages m
WHERE m.id IN (
    SELECT (
        SELECT latest.id FROM messages latest
        WHERE latest.channel_id = c.id AND latest.deleted_at IS NULL AND NOT latest.filtered
        ORDER BY latest.sequence DESC LIMIT 1
    )
    FROM channels c WHERE c.id = ANY(@channel_ids::uuid[])
);

-- name: ReleaseMessage :one
-- Moves a message to the end of its channel unless an edit was held, and returns whether it did.
WITH held AS (
    SELECT m.id, m.channel_id, m.author_id, m.edited_at IS NULL AS is_moved FROM messages m
    WHERE m.id = @id AND m.filtered AND m.deleted_at IS NULL
    FOR NO KEY UPDATE
), channel AS (
    UPDATE channels SET last_sequence = last_sequence + 1
    FROM held WHERE channels.id = held.channel_id AND held.is_moved
    RETURNING last_sequence
), read_state AS (
    UPDATE read_states r SET read_sequence = channel.last_sequence
    FROM held, channel
    WHERE r.user_id = held.author_id AND r.channel_id = held.channel_id AND r.read_sequence = channel.last_sequence - 1
)
UPDATE messages
SET filtered = false, revision = messages.revision + 1,
    sequence = coalesce((SELECT last_sequence FROM channel), sequence),
    created_at = CASE WHEN held.is_moved THEN @now::timestamptz ELSE created_at END
FROM held WHERE messages.id = held.id
RETURNING held.is_moved::boolean;

-- name: HoldMessage :exec
WITH held AS (
    UPDATE messages SET filtered = true, revision = revision + 1
    WHERE id = @id AND NOT filtered AND deleted_at IS NULL
    RETURNING channel_id, sequence
)
DELETE FROM message_mentions mm USING held WHERE mm.channel_id = held.channel_id AND mm.sequence = held.sequence;

-- name: GetServerIDOfChannel :one
SELECT server_id FROM channels WHERE id = @id;

-- name: ListDeletedChannelIDs :many
SELECT id FROM deleted_channels;

-- name: PurgeMessages :execrows
DELETE FROM messages WHERE id = ANY(ARRAY(
    SELECT m.id FROM messages m WHERE m.channel_id = @channel_id ORDER BY m.sequence LIMIT @row_limit FOR UPDATE SKIP LOCKED
));

-- name: CompleteChannelPurge :exec
DELETE FROM deleted_channels d WHERE d.id = @id AND NOT EXISTS (SELECT FROM messages WHERE channel_id = d.id);

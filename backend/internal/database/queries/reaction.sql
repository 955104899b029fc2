-- name: LockMessage :one
SELECT reaction_version FROM messages
WHERE id = @id AND channel_id = @channel_id AND deleted_at IS NULL AND NOT filtered
FOR NO KEY UPDATE;

-- name: CreateReaction :execrows
INSERT INTO reactions (message_id, emoji, user_id, position)
VALUES (@message_id, @emoji, @user_id, coalesce(
    (SELECT r.position FROM reactions r WHERE r.message_id = @message_id AND r.emoji = @emoji LIMIT 1), @version::integer
))
ON CONFLICT DO NOTHING;

-- name: DeleteReaction :execrows
DELETE FROM reactions WHERE message_id = @message_id AND emoji = @emoji AND user_id = @user_id;

-- name: IncrementReactionVersion :exec
UPDATE messages SET reaction_version = reaction_version + 1 WHERE id = @id;

-- name: ListReactions :many
-- One statement reads the version and the counts, so they agree. A message without reactions has
-- one row with a user_count of 0.
SELECT
    m.id AS message_id, m.reaction_version, coalesce(r.emoji, '')::text AS emoji,
    count(r.user_id)::integer AS user_count, coalesce(bool_or(r.user_id = @user_id), false)::boolean AS is_own
FROM messages m
LEFT JOIN reactions r ON r.message_id = m.id
WHERE m.id = ANY(@ids::uuid[])
GROUP BY m.id, r.emoji
ORDER BY min(r.position);

-- name: LockChannel :exec
SELECT FROM channels WHERE id = @id FOR NO KEY UPDATE;

-- name: ListLastSendTimes :many
-- A deleted message keeps its row, so it counts.
SELECT c.id AS channel_id, last.created_at
FROM channels c
CROSS JOIN LATERAL (
    SELECT m.created_at FROM messages m
    WHERE m.author_id = @author_id AND m.channel_id = c.id
    ORDER BY m.created_at DESC
    LIMIT 1
) last
WHERE c.id = ANY(@channel_ids::uuid[]);

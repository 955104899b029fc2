-- name: CanMessage :one
SELECT can_message(@sender_id, @recipient_id)::boolean;

-- name: CountFriendsAmong :one
SELECT count(*) FROM users WHERE id = ANY(@other_ids::uuid[]) AND are_friends(@user_id, id);

-- name: GetThreadIDByKey :one
SELECT channel_id FROM dm_threads WHERE unique_key = @unique_key;

-- name: CreateThread :exec
INSERT INTO dm_threads (channel_id, unique_key, created_at) VALUES (@channel_id, @unique_key, @now);

-- name: ListThreads :many
-- Lists all of the user's threads, or only thread_id, most recently active first.
SELECT c.id, c.type, c.name, coalesce(m.created_at, t.created_at)::timestamptz AS last_activity_at
FROM channel_members own
JOIN dm_threads t ON t.channel_id = own.channel_id
JOIN channels c ON c.id = t.channel_id
LEFT JOIN LATERAL (
    SELECT created_at FROM messages WHERE messages.channel_id = c.id AND NOT filtered ORDER BY sequence DESC LIMIT 1
) m ON true
WHERE own.user_id = @user_id AND (sqlc.narg(thread_id)::uuid IS NULL OR c.id = sqlc.narg(thread_id))
ORDER BY last_activity_at DESC, c.id;

-- name: ListThreadMembers :many
SELECT m.channel_id, u.id, u.username, u.appearance
FROM channel_members m
JOIN users u ON u.id = m.user_id
WHERE m.channel_id = ANY(@channel_ids::uuid[])
ORDER BY lower(u.username);

-- name: AddThreadMembers :exec
-- The messages from before a member joined count as read.
WITH added AS (
    INSERT INTO channel_members (channel_id, user_id) SELECT @channel_id, unnest(@user_ids::uuid[])
    ON CONFLICT DO NOTHING
    RETURNING *
)
INSERT INTO read_states (user_id, channel_id, read_sequence)
SELECT added.user_id, c.id, c.last_sequence FROM added JOIN channels c ON c.id = added.channel_id
ON CONFLICT (user_id, channel_id) DO UPDATE SET read_sequence = excluded.read_sequence;

-- name: RemoveThreadMember :exec
DELETE FROM channel_members WHERE channel_id = @channel_id AND user_id = @user_id;

-- name: DeleteThreadIfEmpty :exec
DELETE FROM channels WHERE id = @channel_id AND NOT EXISTS (SELECT FROM channel_members WHERE channel_id = @channel_id);

-- name: RenameThread :exec
UPDATE channels SET name = @name WHERE id = @channel_id;

-- name: CreateDirectChannel :exec
WITH channel AS (
    INSERT INTO channels (id, type, name, position) VALUES (@id, @type, @name, 0) RETURNING channels.id
)
INSERT INTO channel_members (channel_id, user_id) SELECT channel.id, unnest(@user_ids::uuid[]) FROM channel;

-- name: GetDirectChannel :one
SELECT
    c.id, c.type, c.name, viewer.locale,
    (c.type <> 'dm' OR EXISTS (
        SELECT FROM channel_members other WHERE other.channel_id = c.id AND can_message(m.user_id, other.user_id)
    ))::boolean AS can_send,
    (c.type <> 'dm' OR EXISTS (
        SELECT FROM channel_members other WHERE other.channel_id = c.id AND are_friends(m.user_id, other.user_id)
    ))::boolean AS can_call,
    EXISTS (SELECT FROM calls WHERE calls.channel_id = c.id AND calls.ended_at IS NULL) AS has_call
FROM channels c
JOIN channel_members m ON m.channel_id = c.id
JOIN users viewer ON viewer.id = m.user_id
WHERE c.id = @channel_id AND m.user_id = @user_id;

-- name: ListDirectChannelMembers :many
SELECT user_id, channel_id FROM channel_members WHERE user_id = ANY(@user_ids::uuid[]);

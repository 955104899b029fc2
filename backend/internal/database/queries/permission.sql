-- name: GetMemberAccess :one
SELECT * FROM member_access WHERE server_id = @server_id AND user_id = @user_id;

-- name: ListMemberAccess :many
SELECT * FROM member_access WHERE user_id = ANY(@user_ids::uuid[]);

-- name: ListRequestedChannelAccess :many
-- Selecting an array hides its length, so PostgreSQL reuses one plan for every batch. LIMIT keeps
-- that plan to lookups by key, where a join could read all members of a server.
SELECT sqlc.embed(channel_access), sqlc.embed(member_access), s.filter_level, ARRAY[viewer.locale, owner.locale]::text[] AS locales,
    coalesce(
        (SELECT true FROM memberships m WHERE m.server_id = s.id AND m.notification_level = 'all' LIMIT 1),
        (SELECT true FROM read_states r WHERE r.channel_id = channel_access.id AND r.notification_level = 'all' LIMIT 1),
        false
    )::boolean AS notifies_always
FROM (SELECT unnest((SELECT @channel_ids::uuid[])) AS channel_id, unnest((SELECT @user_ids::uuid[])) AS user_id) requested
CROSS JOIN LATERAL (SELECT * FROM channel_access c WHERE c.id = requested.channel_id LIMIT 1) channel_access
CROSS JOIN LATERAL (
    SELECT * FROM member_access m WHERE m.server_id = channel_access.server_id AND m.user_id = requested.user_id LIMIT 1
) member_access
JOIN servers s ON s.id = channel_access.server_id
JOIN users viewer ON viewer.id = member_access.user_id
JOIN users owner ON owner.id = s.owner_id;

-- name: ListChannelAccess :many
SELECT channel_access.*
FROM channel_access
LEFT JOIN categories ON categories.id = channel_access.category_id
WHERE channel_access.server_id = ANY(@server_ids::uuid[])
ORDER BY categories.position NULLS FIRST, categories.id, channel_access.position, channel_access.id;

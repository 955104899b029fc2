-- name: GetMemberAccess :one
SELECT * FROM member_access WHERE server_id = @server_id AND user_id = @user_id;

-- name: ListMemberAccess :many
SELECT * FROM member_access WHERE user_id = ANY(@user_ids::uuid[]);

-- name: GetChannelAccess :one
SELECT sqlc.embed(channel_access), sqlc.embed(member_access), s.filter_level, ARRAY[viewer.locale, owner.locale]::text[] AS locales
FROM channel_access
JOIN member_access ON member_access.server_id = channel_access.server_id
JOIN servers s ON s.id = channel_access.server_id
JOIN users viewer ON viewer.id = member_access.user_id
JOIN users owner ON owner.id = s.owner_id
WHERE channel_access.id = @channel_id AND member_access.user_id = @user_id;

-- name: ListChannelAccess :many
SELECT channel_access.*
FROM channel_access
LEFT JOIN categories ON categories.id = channel_access.category_id
WHERE channel_access.server_id = ANY(@server_ids::uuid[])
ORDER BY categories.position NULLS FIRST, categories.id, channel_access.position, channel_access.id;

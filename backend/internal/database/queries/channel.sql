-- name: GetCategory :one
SELECT * FROM categories WHERE id = @id AND server_id = @server_id;

-- name: GetCategoryTotals :one
SELECT count(*)::integer AS category_count, coalesce(max(position) + 1, 0)::integer AS next_position
FROM categories WHERE server_id = @server_id;

-- name: CreateCategory :one
INSERT INTO categories (server_id, name, position) VALUES (@server_id, @name, @position) RETURNING id;

-- name: RenameCategory :exec
UPDATE categories SET name = @name WHERE id = @id;

-- name: DeleteCategory :exec
DELETE FROM categories WHERE id = @id;

-- name: ReorderCategories :exec
UPDATE categories SET position = array_position(@ids::uuid[], id) WHERE id = ANY(@ids::uuid[]);

-- name: GetChannelTotals :one
SELECT count(*)::integer AS channel_count, coalesce(max(position) + 1, 0)::integer AS next_position
FROM channels WHERE server_id = @server_id AND type <> 'ticket';

-- name: UpdateChannel :exec
UPDATE channels SET name = @name, topic = @topic, slow_mode_sec = @slow_mode_sec WHERE id = @id;

-- name: DeleteChannel :exec
DELETE FROM channels WHERE id = @id;

-- name: ReorderChannels :exec
-- The two arrays are parallel. The nil UUID means no category.
UPDATE channels
SET position = array_position(@ids::uuid[], id),
    category_id = nullif(
        (@category_ids::uuid[])[array_position(@ids::uuid[], id)], '00000000-0000-0000-0000-000000000000'
    )
WHERE id = ANY(@ids::uuid[]);

-- name: ListOverrideUsers :many
SELECT u.id, u.username
FROM permission_overrides o
JOIN users u ON u.id = o.user_id
WHERE o.channel_id = @channel_id
ORDER BY lower(u.username);

-- name: CountOverrides :one
SELECT count(*) FROM permission_overrides WHERE channel_id = @channel_id;

-- name: CreateOverride :exec
INSERT INTO permission_overrides (channel_id, role_id, user_id, allow, deny)
VALUES (@channel_id, @role_id, @user_id, @allow, @deny);

-- name: DeleteOverride :exec
DELETE FROM permission_overrides WHERE channel_id = @channel_id AND (role_id = @role_id OR user_id = @user_id);

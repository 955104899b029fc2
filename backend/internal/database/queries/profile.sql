-- name: GetProfile :one
-- A missing relationship gives the empty string.
SELECT
    sqlc.embed(u),
    coalesce((SELECT r.type FROM relationships r WHERE r.user_id = @viewer_id AND r.other_id = u.id), '')::text AS own_type,
    coalesce((SELECT r.type FROM relationships r WHERE r.user_id = u.id AND r.other_id = @viewer_id), '')::text AS other_type,
    can_message(@viewer_id, u.id)::boolean AS can_message
FROM users u
WHERE u.id = @user_id AND u.username <> '';

-- name: ListMutualServers :many
SELECT s.id, s.name, s.icon_id
FROM memberships own
JOIN memberships other ON other.server_id = own.server_id AND other.user_id = @user_id
JOIN servers s ON s.id = own.server_id AND s.removed_at IS NULL
WHERE own.user_id = @viewer_id AND own.user_id <> other.user_id
ORDER BY own.sequence;

-- name: SetAvatarURL :one
-- An empty URL removes the avatar.
UPDATE users
SET appearance = jsonb_strip_nulls(appearance || jsonb_build_object('avatarUrl', nullif(@url::text, '')))
WHERE id = @id
RETURNING *;

-- name: IsAvatarInUse :one
SELECT EXISTS (SELECT FROM users WHERE appearance ->> 'avatarUrl' = @url::text);

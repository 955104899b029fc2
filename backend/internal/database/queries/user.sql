-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateUser :one
UPDATE users
SET username = coalesce(sqlc.narg(username), username), locale = coalesce(sqlc.narg(locale), locale),
    dm_policy = coalesce(sqlc.narg(dm_policy), dm_policy),
    chosen_presence = coalesce(sqlc.narg(chosen_presence), chosen_presence),
    bio = coalesce(sqlc.narg(bio), bio), status_text = coalesce(sqlc.narg(status_text), status_text),
    disabled_notifications = coalesce(sqlc.narg(disabled_notifications)::text[], disabled_notifications)
WHERE id = @id
RETURNING *;

-- name: ListVisibleActivities :many
SELECT l.user_id, l.provider, l.activity_title, l.activity_detail, l.activity_started_at, u.locale
FROM linked_accounts l
JOIN users u ON u.id = l.user_id
WHERE l.user_id = ANY(@user_ids::uuid[]) AND l.activity_title <> ''
    AND u.chosen_presence <> 'offline' AND u.erases_at IS NULL
ORDER BY l.provider;

-- name: HasActivity :one
SELECT EXISTS (SELECT FROM linked_accounts WHERE user_id = @user_id AND activity_title <> '');

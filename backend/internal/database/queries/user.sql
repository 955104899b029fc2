-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateUser :one
UPDATE users
SET username = coalesce(sqlc.narg(username), username), locale = coalesce(sqlc.narg(locale), locale),
    dm_policy = coalesce(sqlc.narg(dm_policy), dm_policy),
    chosen_presence = coalesce(sqlc.narg(chosen_presence), chosen_presence)
WHERE id = @id
RETURNING *;

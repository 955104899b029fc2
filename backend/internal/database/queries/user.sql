-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpdateUser :one
UPDATE users
SET username = coalesce(sqlc.narg(username), username), locale = coalesce(sqlc.narg(locale), locale)
WHERE id = @id
RETURNING *;

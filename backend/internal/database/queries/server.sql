-- name: CreateServer :one
INSERT INTO servers (owner_id, client_id, name, created_at)
VALUES (@owner_id, @client_id, @name, @now)
RETURNING id;

-- name: GetServer :one
SELECT * FROM servers WHERE id = @id;

-- name: GetServerIDByClientID :one
SELECT id FROM servers WHERE owner_id = @owner_id AND client_id = @client_id;

-- name: ListServersOfUser :many
SELECT s.id, s.name
FROM memberships m
JOIN servers s ON s.id = m.server_id
WHERE m.user_id = @user_id
ORDER BY m.sequence;

-- name: CreateChannel :one
INSERT INTO channels (server_id, category_id, type, name, position)
VALUES (@server_id, @category_id, @type, @name, @position)
RETURNING id;

-- name: ListCategories :many
SELECT * FROM categories WHERE server_id = @server_id ORDER BY position, id;

-- name: CreateRole :exec
INSERT INTO roles (id, server_id, name, color, position, permissions)
VALUES (@id, @server_id, @name, @color, @position, @permissions);

-- name: ListRoles :many
SELECT * FROM roles WHERE server_id = @server_id ORDER BY position DESC, id;

-- name: LockUser :exec
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: CountMembershipsOfUser :one
SELECT count(*) FROM memberships WHERE user_id = @user_id;

-- name: CreateMembership :execrows
-- Inserts no row when the server already has max_members members.
WITH server AS (
    UPDATE servers SET member_count = member_count + 1
    WHERE id = @server_id AND member_count < @max_members
    RETURNING id
)
INSERT INTO memberships (server_id, user_id, joined_at)
SELECT id, @user_id, @now FROM server;

-- name: CreateInvite :execrows
-- Inserts no row when the code is taken.
INSERT INTO invites (code, server_id, creator_id, max_uses, expires_at)
VALUES (@code, @server_id, @creator_id, @max_uses, @expires_at)
ON CONFLICT (code) DO NOTHING;

-- name: GetInvite :one
SELECT
    sqlc.embed(i),
    s.name AS server_name,
    s.member_count,
    creator.username AS creator_username,
    EXISTS (
        SELECT FROM memberships m WHERE m.server_id = i.server_id AND m.user_id = @user_id
    ) AS is_member
FROM invites i
JOIN servers s ON s.id = i.server_id
JOIN users creator ON creator.id = i.creator_id
WHERE i.code = @code;

-- name: ConsumeInviteUse :execrows
-- Updates no row when the invite has no use left.
UPDATE invites SET uses = uses + 1 WHERE code = @code AND (max_uses IS NULL OR uses < max_uses);

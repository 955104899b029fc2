-- name: CreateServer :one
INSERT INTO servers (owner_id, client_id, name, created_at)
VALUES (@owner_id, @client_id, @name, @now)
RETURNING id;

-- name: GetServer :one
SELECT * FROM servers WHERE id = @id;

-- name: GetServerIDByClientID :one
SELECT id FROM servers WHERE owner_id = @owner_id AND client_id = @client_id;

-- name: ListServersOfUser :many
SELECT s.id, s.name, s.icon_id
FROM memberships m
JOIN servers s ON s.id = m.server_id
WHERE m.user_id = @user_id AND s.removed_at IS NULL
ORDER BY m.sequence;

-- name: CreateChannel :one
INSERT INTO channels (server_id, category_id, type, name, topic, position)
VALUES (@server_id, @category_id, @type, @name, @topic, @position)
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
SELECT count(*) FROM memberships m JOIN servers s ON s.id = m.server_id WHERE m.user_id = @user_id AND s.removed_at IS NULL;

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
INSERT INTO invites (code, server_id, channel_id, creator_id, max_uses, expires_at)
VALUES (@code, @server_id, @channel_id, @creator_id, @max_uses, @expires_at)
ON CONFLICT (code) DO NOTHING;

-- name: GetInvite :one
SELECT
    sqlc.embed(i),
    s.name AS server_name,
    s.icon_id,
    s.member_count,
    s.are_invites_paused,
    creator.username AS creator_username, creator.appearance AS creator_appearance,
    EXISTS (
        SELECT FROM memberships m WHERE m.server_id = i.server_id AND m.user_id = @user_id
    ) AS is_member,
    EXISTS (SELECT FROM bans b WHERE b.server_id = i.server_id AND b.user_id = @user_id) AS is_banned
FROM invites i
JOIN servers s ON s.id = i.server_id
JOIN users creator ON creator.id = i.creator_id
WHERE i.code = @code AND s.removed_at IS NULL;

-- name: ConsumeInviteUse :execrows
-- Updates no row when the invite has no use left.
UPDATE invites SET uses = uses + 1 WHERE code = @code AND (max_uses IS NULL OR uses < max_uses);

-- name: LockServer :one
SELECT * FROM servers WHERE id = @id FOR NO KEY UPDATE;

-- name: LockServerOfInvite :exec
SELECT FROM servers WHERE id = (SELECT server_id FROM invites WHERE code = @code) FOR NO KEY UPDATE;

-- name: RenameServer :exec
UPDATE servers SET name = @name WHERE id = @id;

-- name: SetInvitesPaused :exec
UPDATE servers SET are_invites_paused = @are_invites_paused WHERE id = @id;

-- name: SetFilterLevel :exec
UPDATE servers SET filter_level = @filter_level WHERE id = @id;

-- name: SetServerIcon :exec
UPDATE servers SET icon_id = @icon_id, icon_uploader_id = @icon_uploader_id WHERE id = @id;

-- name: ListUploadedServerIcons :many
SELECT id AS server_id, icon_id::uuid FROM servers WHERE icon_uploader_id = @user_id::uuid;

-- name: ClearServerIcon :exec
UPDATE servers SET icon_id = NULL, icon_uploader_id = NULL WHERE icon_id = @icon_id::uuid;

-- name: IsIconInUse :one
SELECT EXISTS (SELECT FROM servers WHERE icon_id = @icon_id::uuid);

-- name: TransferServer :exec
-- The client id is unique per owner, and the new owner may have used the same one.
UPDATE servers SET owner_id = @owner_id, client_id = gen_random_uuid() WHERE id = @id;

-- name: DeleteServer :exec
DELETE FROM servers WHERE id = @id;

-- name: DeleteMemberships :one
-- Returns the number of members that remain.
WITH deleted AS (
    DELETE FROM memberships WHERE server_id = @server_id AND user_id = ANY(@user_ids::uuid[]) RETURNING user_id
)
UPDATE servers SET member_count = member_count - (SELECT count(*) FROM deleted)
WHERE id = @server_id
RETURNING member_count;

-- name: ClearMemberAllows :exec
-- Denials stay, so that rejoining lifts none. An open ticket stays visible to its opener.
WITH own AS (
    SELECT id FROM channels WHERE server_id = @server_id AND type <> 'ticket'
), deleted AS (
    DELETE FROM permission_overrides
    WHERE channel_id IN (SELECT id FROM own) AND user_id = ANY(@user_ids::uuid[]) AND deny = 0
)
UPDATE permission_overrides SET allow = 0
WHERE channel_id IN (SELECT id FROM own) AND user_id = ANY(@user_ids::uuid[]) AND deny <> 0;

-- name: ListUsableInvites :many
SELECT sqlc.embed(i), creator.username AS creator_username, creator.appearance AS creator_appearance
FROM invites i
JOIN users creator ON creator.id = i.creator_id
WHERE i.server_id = @server_id AND i.sequence < @before_sequence
    AND (sqlc.narg(creator_id)::uuid IS NULL OR i.creator_id = sqlc.narg(creator_id))
    AND (i.expires_at <= @now::timestamptz OR i.uses >= i.max_uses) IS NOT TRUE
ORDER BY i.sequence DESC
LIMIT @row_limit;

-- name: CountUsableInvites :one
SELECT count(*)::integer FROM invites
WHERE server_id = @server_id AND (expires_at <= @now::timestamptz OR uses >= max_uses) IS NOT TRUE;

-- name: DeleteInvite :one
DELETE FROM invites WHERE server_id = @server_id AND code = @code RETURNING creator_id;

-- name: DeleteInvitesOfUsers :exec
DELETE FROM invites WHERE server_id = @server_id AND creator_id = ANY(@user_ids::uuid[]);

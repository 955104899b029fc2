-- name: CreateWarning :exec
INSERT INTO warnings (server_id, user_id, moderator_id, reason, created_at)
VALUES (@server_id, @user_id, @moderator_id, @reason, @now);

-- name: CountWarnings :one
SELECT count(*)::integer FROM warnings WHERE server_id = @server_id AND user_id = @user_id;

-- name: ListWarnings :many
SELECT sqlc.embed(w), moderator.username AS moderator_username, moderator.appearance AS moderator_appearance
FROM warnings w
JOIN users moderator ON moderator.id = w.moderator_id
WHERE w.server_id = @server_id AND w.user_id = @user_id AND w.sequence < @before_sequence
ORDER BY w.sequence DESC
LIMIT @row_limit;

-- name: SetMute :exec
INSERT INTO mutes (server_id, user_id, muted_until) VALUES (@server_id, @user_id, @muted_until)
ON CONFLICT (server_id, user_id) DO UPDATE SET muted_until = excluded.muted_until;

-- name: DeleteActiveMute :execrows
DELETE FROM mutes WHERE server_id = @server_id AND user_id = @user_id AND muted_until > @now;

-- name: CreateBans :many
-- Returns the users who exist and were not yet banned.
INSERT INTO bans (server_id, user_id, moderator_id, reason, created_at)
SELECT @server_id, users.id, @moderator_id, sqlc.narg(reason), @now FROM users
WHERE users.id = ANY(@user_ids::uuid[])
ON CONFLICT DO NOTHING
RETURNING user_id;

-- name: DeleteBan :execrows
DELETE FROM bans WHERE server_id = @server_id AND user_id = @user_id;

-- name: ListBans :many
SELECT sqlc.embed(b), u.username, u.appearance, moderator.username AS moderator_username, moderator.appearance AS moderator_appearance
FROM bans b
JOIN users u ON u.id = b.user_id
JOIN users moderator ON moderator.id = b.moderator_id
WHERE b.server_id = @server_id AND b.sequence < @before_sequence AND strpos(lower(u.username), @search::text) > 0
ORDER BY b.sequence DESC
LIMIT @row_limit;

-- name: DeleteRecentMessages :many
UPDATE messages SET content = '', deleted_at = @now::timestamptz
WHERE author_id = ANY(@user_ids::uuid[]) AND created_at >= @since AND deleted_at IS NULL
    AND channel_id IN (SELECT channels.id FROM channels WHERE server_id = @server_id)
RETURNING id, channel_id;

-- name: CreateNotice :one
INSERT INTO notices (user_id, server_id, server_name, kind, reason, muted_until, created_at)
VALUES (@user_id, @server_id, @server_name, @kind, @reason, @muted_until, @now)
RETURNING *;

-- name: ListNotices :many
SELECT * FROM notices WHERE user_id = @user_id ORDER BY sequence LIMIT @row_limit;

-- name: DeleteNotice :execrows
DELETE FROM notices WHERE id = @id AND user_id = @user_id;

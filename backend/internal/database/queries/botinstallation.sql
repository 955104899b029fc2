-- name: MarkBotMembership :exec
UPDATE memberships SET is_bot = true WHERE server_id = @server_id AND user_id = @user_id;

-- name: IsUserBanned :one
SELECT EXISTS (SELECT FROM bans WHERE server_id = @server_id AND user_id = @user_id);

-- name: SetBotRole :exec
UPDATE roles SET bot_id = @bot_id, permissions = @permissions WHERE id = @id;

-- name: DeleteBotRoles :execrows
DELETE FROM roles WHERE server_id = @server_id AND bot_id = ANY(@user_ids::uuid[]);

-- name: ExtendMemberOverride :exec
-- An existing denial stays in force.
INSERT INTO permission_overrides AS o (channel_id, user_id, allow, deny) VALUES (@channel_id, @user_id::uuid, @allow, @deny)
ON CONFLICT (user_id, channel_id) DO UPDATE
SET allow = (o.allow | excluded.allow) & ~(o.deny | excluded.deny), deny = o.deny | excluded.deny;

-- name: WithdrawMemberOverride :exec
-- Removes the allowed bits, and the override when nothing remains of it.
WITH deleted AS (
    DELETE FROM permission_overrides
    WHERE channel_id = @channel_id AND user_id = @user_id::uuid AND (allow & ~sqlc.arg(withdrawn)::bigint) | deny = 0
)
UPDATE permission_overrides o SET allow = o.allow & ~sqlc.arg(withdrawn)::bigint
WHERE o.channel_id = @channel_id AND o.user_id = @user_id::uuid AND (o.allow & ~sqlc.arg(withdrawn)::bigint) | o.deny <> 0;

-- name: SetBotInstallation :exec
INSERT INTO bot_installations (server_id, bot_id, flow_version, bindings, has_keywords, installer_id, installed_at)
VALUES (@server_id, @bot_id, @flow_version, @bindings, @has_keywords, @installer_id, @now)
ON CONFLICT (server_id, bot_id) DO UPDATE
SET flow_version = excluded.flow_version, bindings = excluded.bindings, has_keywords = excluded.has_keywords;

-- name: CountBotInstallations :one
SELECT count(*)::integer FROM bot_installations WHERE server_id = @server_id;

-- name: ListBotInstallations :many
SELECT
    sqlc.embed(i),
    installer.username AS installer_username,
    installer.appearance AS installer_appearance,
    coalesce(r.permissions, 0)::bigint AS permissions,
    coalesce((
        SELECT run.error_code FROM flow_runs run
        WHERE run.server_id = i.server_id AND run.bot_id = i.bot_id AND run.started_at >= i.installed_at
        ORDER BY run.sequence DESC LIMIT 1
    ), '')::text AS last_run_error_code,
    EXISTS (
        SELECT FROM jsonb_each(i.bindings) AS binding
        WHERE binding.value ->> 'targetId' IS NOT NULL
            AND NOT EXISTS (SELECT FROM roles WHERE roles.id = (binding.value ->> 'targetId')::uuid)
            AND NOT EXISTS (SELECT FROM channels WHERE channels.id = (binding.value ->> 'targetId')::uuid)
    ) AS has_deleted_target
FROM bot_installations i
JOIN users installer ON installer.id = i.installer_id
LEFT JOIN roles r ON r.server_id = i.server_id AND r.bot_id = i.bot_id
WHERE i.server_id = @server_id AND (sqlc.narg(bot_id)::uuid IS NULL OR i.bot_id = sqlc.narg(bot_id))
ORDER BY i.installed_at, i.bot_id;

-- name: ListActiveBotInstallations :many
-- Omits the bots that are stopped.
SELECT sqlc.embed(i), u.username, u.appearance, s.name AS server_name, coalesce(v.commands, b.commands)::jsonb AS commands
FROM bot_installations i
JOIN bots b ON b.id = i.bot_id
JOIN users u ON u.id = i.bot_id
JOIN servers s ON s.id = i.server_id
LEFT JOIN flow_versions v ON v.bot_id = i.bot_id AND v.version = i.flow_version
WHERE i.server_id = @server_id AND (sqlc.narg(bot_id)::uuid IS NULL OR i.bot_id = sqlc.narg(bot_id))
    AND is_bot_active(i.bot_id, @now::timestamptz)
ORDER BY i.installed_at, i.bot_id;

-- name: ListServersOfBot :many
-- member_id, when given, keeps only the servers of that user.
SELECT s.id, s.name, s.icon_id, i.flow_version
FROM bot_installations i
JOIN servers s ON s.id = i.server_id
WHERE i.bot_id = @bot_id AND (sqlc.narg(member_id)::uuid IS NULL OR EXISTS (
    SELECT FROM memberships m WHERE m.server_id = i.server_id AND m.user_id = sqlc.narg(member_id)
))
ORDER BY i.installed_at;

-- name: CreateInteraction :execrows
-- Inserts no row for a repeated id.
INSERT INTO bot_interactions (id, bot_id, actor_id, channel_id, created_at) VALUES (@id, @bot_id, @actor_id, @channel_id, @now)
ON CONFLICT DO NOTHING;

-- name: GetOpenInteraction :one
SELECT * FROM bot_interactions WHERE id = @id AND bot_id = @bot_id AND NOT is_answered AND created_at > @created_after;

-- name: CloseInteraction :execrows
UPDATE bot_interactions SET is_answered = true WHERE id = @id AND NOT is_answered;

-- name: DeleteOldInteractions :exec
DELETE FROM bot_interactions WHERE created_at <= @created_before;

-- name: SetBotUser :exec
INSERT INTO users (id, email, username, locale, appearance, created_at)
VALUES (@id, '', @name, @locale, '{"isBot": true}', @now)
ON CONFLICT (id) DO UPDATE SET username = excluded.username, locale = excluded.locale;

-- name: CreateBot :exec
-- Inserts no row for a ready-made bot that the server has had before.
INSERT INTO bots (id, owner_id, template, client_id, kind, description, permissions, draft, draft_saved_at, created_at)
VALUES (@id, @owner_id, @template, @client_id, @kind, @description, @permissions, @draft, @now, @now)
ON CONFLICT (id) DO NOTHING;

-- name: GetUserLocale :one
SELECT locale FROM users WHERE id = @id;

-- name: ListBotsOfOwner :many
SELECT id, client_id FROM bots WHERE owner_id = @owner_id::uuid ORDER BY created_at DESC, id;

-- name: ListBots :many
-- Keeps the order of ids.
SELECT
    b.id, b.owner_id, b.template, b.kind, b.description, b.is_public, b.permissions, b.commands, b.flow_version, b.created_at,
    u.username AS name,
    coalesce(owner.username, '')::text AS owner_username,
    is_bot_active(b.id, @now::timestamptz)::boolean AS is_active,
    (SELECT count(*) FROM bot_installations i WHERE i.bot_id = b.id)::integer AS server_count
FROM bots b
JOIN users u ON u.id = b.id
LEFT JOIN users owner ON owner.id = b.owner_id
WHERE b.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], b.id);

-- name: SearchPublicBots :many
SELECT b.id
FROM bots b
JOIN users u ON u.id = b.id
WHERE b.is_public AND strpos(fold_text(u.username || ' ' || b.description), fold_text(@search::text)) > 0
    AND is_bot_active(b.id, @now::timestamptz)
ORDER BY (SELECT count(*) FROM bot_installations i WHERE i.bot_id = b.id) DESC, b.created_at, b.id
LIMIT @row_limit;

-- name: CountTemplateInstallations :many
SELECT b.template::text AS template, count(*)::integer AS server_count
FROM bot_installations i
JOIN bots b ON b.id = i.bot_id
WHERE b.template IS NOT NULL
GROUP BY b.template;

-- name: UpdateBot :exec
WITH renamed AS (
    UPDATE users SET username = sqlc.narg(name)::text WHERE users.id = @id AND sqlc.narg(name)::text IS NOT NULL
)
UPDATE bots
SET description = coalesce(sqlc.narg(description), description),
    is_public = coalesce(sqlc.narg(is_public), is_public),
    permissions = coalesce(sqlc.narg(permissions), permissions),
    commands = coalesce(sqlc.narg(commands), commands)
WHERE bots.id = @id;

-- name: SetBotToken :exec
-- A null hash revokes the token.
UPDATE bots SET token_id = gen_random_uuid(), token_hash = @token_hash WHERE id = @id;

-- name: ListBotCallers :many
SELECT b.token_id::uuid AS token_id, u.id, u.username, u.appearance
FROM bots b
JOIN users u ON u.id = b.id
WHERE (b.token_hash = sqlc.narg(token_hash) OR b.token_id = ANY(@token_ids::uuid[])) AND is_bot_active(b.id, @now::timestamptz);

-- name: DeleteBot :exec
-- The user remains as the author of its messages.
WITH deleted AS (
    DELETE FROM bots WHERE bots.id = @id RETURNING bots.id
)
UPDATE users SET username = '', appearance = '{"isBot": true, "isDeleted": true}' WHERE users.id IN (SELECT deleted.id FROM deleted);

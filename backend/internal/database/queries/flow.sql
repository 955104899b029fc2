-- name: GetFlowDraft :one
SELECT b.draft, b.draft_saved_at, b.flow_version, coalesce(b.draft = v.flow, false)::boolean AS is_published
FROM bots b
LEFT JOIN flow_versions v ON v.bot_id = b.id AND v.version = b.flow_version
WHERE b.id = @id;

-- name: SaveFlowDraft :exec
UPDATE bots SET draft = @draft, draft_saved_at = @now WHERE id = @id;

-- name: SetFlowVersion :exec
-- Only a ready-made bot replaces a version, when it is added again.
WITH bot AS (
    UPDATE bots SET flow_version = @version, permissions = @permissions, commands = @commands WHERE id = @bot_id
)
INSERT INTO flow_versions (bot_id, version, flow, commands, published_at) VALUES (@bot_id, @version, @flow, @commands, @now)
ON CONFLICT (bot_id, version) DO UPDATE SET flow = excluded.flow, commands = excluded.commands;

-- name: DeleteOldFlowVersions :exec
DELETE FROM flow_versions v
WHERE v.bot_id = @bot_id AND v.version <= @max_version
    AND NOT EXISTS (SELECT FROM bot_installations i WHERE i.bot_id = v.bot_id AND i.flow_version = v.version);

-- name: GetFlowVersion :one
SELECT flow FROM flow_versions WHERE bot_id = @bot_id AND version = @version;

-- name: ListFlowVersions :many
SELECT * FROM flow_versions WHERE bot_id = @bot_id ORDER BY version DESC LIMIT @row_limit;

-- name: CreateFlowRun :execrows
-- Inserts no row when the run has started before.
INSERT INTO flow_runs (id, bot_id, server_id, version, trigger_type, start_id, started_at)
VALUES (@id, @bot_id, @server_id, @version, @trigger_type, @start_id, @now)
ON CONFLICT DO NOTHING;

-- name: ResumeFlowRun :one
-- Restarts a run of the given version that a rate limit has stopped, and returns its previous steps.
UPDATE flow_runs SET steps = NULL, error_code = NULL
FROM (
    SELECT r.id, r.steps FROM flow_runs r WHERE r.id = @id AND r.version = @version AND r.error_code = 'rate_limited' FOR UPDATE
) stopped
WHERE flow_runs.id = stopped.id
RETURNING stopped.steps;

-- name: EndFlowRun :exec
UPDATE flow_runs SET steps = @steps, error_code = @error_code, duration_ms = @duration_ms WHERE id = @id;

-- name: GetFlowRunErrorCode :one
-- Returns no row until the run has ended.
SELECT error_code FROM flow_runs WHERE id = @id AND steps IS NOT NULL;

-- name: ListFlowRuns :many
SELECT sqlc.embed(r), s.name AS server_name, s.icon_id
FROM flow_runs r
JOIN servers s ON s.id = r.server_id
WHERE r.bot_id = @bot_id AND r.sequence < @before_sequence AND r.steps IS NOT NULL
ORDER BY r.sequence DESC
LIMIT @row_limit;

-- name: DeleteOldFlowRuns :exec
DELETE FROM flow_runs WHERE started_at <= @started_before;

-- name: CreateFlowTarget :exec
-- Inserts no row for a deleted channel.
INSERT INTO flow_targets (client_id, channel_id, target) SELECT @client_id, id, @target FROM channels WHERE id = @channel_id
ON CONFLICT DO NOTHING;

-- name: GetFlowTarget :one
SELECT target FROM flow_targets WHERE client_id = @client_id;

-- name: CreateFlowNamedUser :exec
-- Inserts no row for a deleted channel.
INSERT INTO flow_named_users (user_id, bot_id, client_id, channel_id)
SELECT @user_id, @bot_id, @client_id, id FROM channels WHERE id = @channel_id
ON CONFLICT DO NOTHING;

-- name: DeleteMessagesNamingUser :exec
WITH named AS (DELETE FROM flow_named_users WHERE user_id = @user_id RETURNING bot_id, client_id)
UPDATE messages SET content = '', deleted_at = @now::timestamptz
FROM named WHERE messages.author_id = named.bot_id AND messages.client_id = named.client_id AND deleted_at IS NULL;

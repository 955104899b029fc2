-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (server_id, actor_id, action, target_id, channel_id, detail, created_at)
VALUES (@server_id, @actor_id, @action, @target_id, @channel_id, @detail, @created_at);

-- name: ListAuditEntries :many
SELECT sqlc.embed(e), actor.username AS actor_username, actor.appearance AS actor_appearance, target.username AS target_username,
    coalesce(target.appearance @> '{"isDeleted": true}', false)::boolean AS is_target_deleted
FROM audit_entries e
JOIN users actor ON actor.id = e.actor_id
LEFT JOIN users target ON target.id = e.target_id
WHERE e.server_id = @server_id AND e.sequence < @before_sequence
    AND (sqlc.narg(actor_id)::uuid IS NULL OR e.actor_id = sqlc.narg(actor_id))
    AND (sqlc.narg(action)::text IS NULL OR e.action = sqlc.narg(action))
    AND (e.channel_id = ANY(@hidden_channel_ids::uuid[])) IS NOT TRUE
ORDER BY e.sequence DESC
LIMIT @row_limit;

-- name: ListAuditActors :many
SELECT u.id, u.username, u.appearance
FROM users u
WHERE u.id IN (
    SELECT e.actor_id FROM audit_entries e
    WHERE e.server_id = @server_id AND (e.channel_id = ANY(@hidden_channel_ids::uuid[])) IS NOT TRUE
    GROUP BY e.actor_id
    ORDER BY max(e.sequence) DESC
    LIMIT @row_limit
)
ORDER BY lower(u.username);

-- name: DeleteAuditEntriesBefore :exec
DELETE FROM audit_entries WHERE created_at < @cutoff;

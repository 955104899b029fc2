-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (server_id, actor_id, action, target_id, detail, created_at)
VALUES (@server_id, @actor_id, @action, @target_id, @detail, @created_at);

-- name: ListAuditEntries :many
SELECT sqlc.embed(e), actor.username AS actor_username, target.username AS target_username
FROM audit_entries e
JOIN users actor ON actor.id = e.actor_id
LEFT JOIN users target ON target.id = e.target_id
WHERE e.server_id = @server_id AND e.sequence < @before_sequence
ORDER BY e.sequence DESC
LIMIT @row_limit;

-- name: DeleteAuditEntriesBefore :exec
DELETE FROM audit_entries WHERE created_at < @cutoff;

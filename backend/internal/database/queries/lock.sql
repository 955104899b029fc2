-- name: LockKey :exec
-- Serializes the transactions that name the same key, until each commits.
SELECT pg_advisory_xact_lock(hashtextextended(@key::text, 0));

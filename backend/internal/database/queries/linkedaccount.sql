-- name: ListLinkedAccounts :many
SELECT * FROM linked_accounts WHERE user_id = @user_id ORDER BY provider;

-- name: ReplaceLinkedAccount :one
INSERT INTO linked_accounts (
    user_id, provider, external_id, display_name, encrypted_tokens, activity_started_at, linked_at, polled_at, next_poll_at
)
VALUES (@user_id, @provider, @external_id, @display_name, @encrypted_tokens, @now, @now, @now, @now)
ON CONFLICT (user_id, provider) DO UPDATE
SET id = excluded.id, external_id = excluded.external_id, display_name = excluded.display_name,
    encrypted_tokens = excluded.encrypted_tokens, activity_title = '', activity_detail = '',
    linked_at = excluded.linked_at, polled_at = excluded.polled_at, next_poll_at = excluded.next_poll_at
RETURNING *;

-- name: DeleteLinkedAccount :one
DELETE FROM linked_accounts WHERE user_id = @user_id AND provider = @provider RETURNING *;

-- name: LeaseDueLinkedAccounts :many
-- The lease keeps other nodes from polling a row, and is the retry delay after a failure.
WITH due AS MATERIALIZED (
    SELECT l.id, u.presence FROM linked_accounts l
    JOIN users u ON u.id = l.user_id
    WHERE l.provider = @provider AND l.encrypted_tokens IS NOT NULL AND l.next_poll_at <= @now AND u.erases_at IS NULL
    ORDER BY l.next_poll_at
    LIMIT @row_limit
    FOR NO KEY UPDATE OF l SKIP LOCKED
)
UPDATE linked_accounts SET next_poll_at = @lease_end FROM due
WHERE linked_accounts.id = due.id
RETURNING sqlc.embed(linked_accounts), due.presence;

-- name: SetLinkedAccountTokens :exec
UPDATE linked_accounts SET encrypted_tokens = @encrypted_tokens WHERE id = @id;

-- name: ExpireLinkedAccount :exec
UPDATE linked_accounts SET encrypted_tokens = NULL, activity_title = '', activity_detail = '' WHERE id = @id;

-- name: RecordActivity :execrows
-- Updates no row when the link was removed, replaced or polled since it was read.
UPDATE linked_accounts
SET activity_title = @title, activity_detail = @detail, activity_started_at = @started_at,
    polled_at = @now, next_poll_at = @next_poll_at
WHERE id = @id AND polled_at = @previous_polled_at;

-- name: ClearStaleActivities :many
UPDATE linked_accounts SET activity_title = '', activity_detail = ''
WHERE activity_title <> '' AND polled_at < @cutoff
RETURNING user_id, provider;

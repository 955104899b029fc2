-- name: ReplaceSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, locale, expires_at)
VALUES (@email, @code_hash, @locale, @expires_at)
ON CONFLICT (email) DO UPDATE
SET code_hash = excluded.code_hash, locale = excluded.locale, expires_at = excluded.expires_at,
    attempt_count = 0;

-- name: CountSignInAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > @now AND attempt_count < @max_attempts
RETURNING code_hash;

-- name: ConsumeSignInCode :one
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash RETURNING locale;

-- name: EnsureUser :one
INSERT INTO users (email, locale, created_at) VALUES (@email, @locale, @now)
ON CONFLICT (email) WHERE email <> '' DO UPDATE SET email = excluded.email
RETURNING *;

-- name: CreateSession :one
INSERT INTO sessions (user_id, device_name, created_at, expires_at)
VALUES (@user_id, @device_name, @now, @expires_at)
RETURNING id;

-- name: StoreRefreshToken :exec
-- Makes the token the newest of its session and extends both. A repeated refresh stores it again.
WITH session AS (
    UPDATE sessions SET generation = @generation, expires_at = @expires_at
    WHERE id = @session_id
    RETURNING id, generation, expires_at
)
INSERT INTO refresh_tokens (token_hash, session_id, generation, expires_at)
SELECT @token_hash, id, generation, expires_at FROM session
ON CONFLICT (session_id, generation) DO UPDATE
SET token_hash = excluded.token_hash, expires_at = excluded.expires_at;

-- name: LockSessionByRefreshToken :one
SELECT s.id, s.generation, t.generation AS token_generation
FROM refresh_tokens t
JOIN sessions s ON s.id = t.session_id
WHERE t.token_hash = @token_hash AND s.expires_at > @now
FOR NO KEY UPDATE OF s;

-- name: RevokeSessionByRefreshToken :one
WITH revoked AS (
    UPDATE sessions SET expires_at = 'epoch'
    WHERE sessions.id = (SELECT r.session_id FROM refresh_tokens r WHERE r.token_hash = @token_hash)
    RETURNING sessions.id
), unregistered AS (
    DELETE FROM push_tokens WHERE push_tokens.session_id IN (SELECT revoked.id FROM revoked)
)
SELECT revoked.id FROM revoked;

-- name: ListActiveSessions :many
-- Selecting the array hides its length. PostgreSQL would otherwise plan this query for each request.
SELECT s.id AS session_id, s.user_id, u.username, u.appearance
FROM sessions s
JOIN users u ON u.id = s.user_id
WHERE s.id = ANY((SELECT @session_ids::uuid[])::uuid[]) AND s.expires_at > @now;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteExpiredRefreshTokens :exec
DELETE FROM refresh_tokens WHERE expires_at <= @now;

-- name: RefundSignInAttempt :exec
UPDATE sign_in_codes SET attempt_count = attempt_count - 1 WHERE email = @email AND code_hash = @code_hash;

-- name: ReleaseErasedEmail :exec
-- Frees the address of an account whose grace period has ended, ahead of the erasure task.
UPDATE users SET email = '' WHERE email = @email AND email <> '' AND erases_at <= @now::timestamptz;

-- name: RestoreUser :exec
UPDATE users SET erases_at = NULL WHERE id = @id;

-- name: ListDevices :many
SELECT id, device_name, created_at, expires_at FROM sessions
WHERE user_id = @user_id AND expires_at > @now
ORDER BY id = @current_id DESC, expires_at DESC, id
LIMIT @row_limit;

-- name: RevokeSessions :exec
-- Revokes the user's session only_id, or else all of them but except_id.
WITH revoked AS (
    UPDATE sessions SET expires_at = 'epoch'
    WHERE sessions.user_id = @user_id AND sessions.id <> @except_id
        AND (sqlc.narg(only_id)::uuid IS NULL OR sessions.id = sqlc.narg(only_id))
    RETURNING sessions.id
)
DELETE FROM push_tokens WHERE push_tokens.session_id IN (SELECT revoked.id FROM revoked);

-- name: LockUserByIdentity :one
SELECT u.* FROM social_identities i
JOIN users u ON u.id = i.user_id
WHERE i.issuer = @issuer AND i.subject = @subject
    AND u.email <> '' AND (u.erases_at IS NULL OR u.erases_at > @now::timestamptz)
FOR NO KEY UPDATE OF u;

-- name: AttachIdentity :exec
-- The identity can still belong to an account that awaits erasure.
INSERT INTO social_identities (issuer, subject, user_id, created_at) VALUES (@issuer, @subject, @user_id, @now)
ON CONFLICT (issuer, subject) DO UPDATE SET user_id = excluded.user_id, created_at = excluded.created_at;

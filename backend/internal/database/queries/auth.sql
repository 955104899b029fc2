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
SELECT s.id AS session_id, s.user_id, u.username, u.appearance
FROM sessions s
JOIN users u ON u.id = s.user_id
WHERE s.id = ANY(@session_ids::uuid[]) AND s.expires_at > @now;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteExpiredRefreshTokens :exec
DELETE FROM refresh_tokens WHERE expires_at <= @now;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE token = @token OR session_id = @session_id;

-- name: CreatePushToken :exec
INSERT INTO push_tokens (session_id, token) VALUES (@session_id, @token) ON CONFLICT DO NOTHING;

-- name: ListUserLocales :many
SELECT id, locale FROM users WHERE id = ANY(@user_ids::uuid[]);

-- name: ListPushTokens :many
SELECT t.token
FROM push_tokens t
JOIN sessions s ON s.id = t.session_id
WHERE s.user_id = @user_id AND s.expires_at > @now;

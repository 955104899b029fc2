-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE token = @token OR session_id = @session_id;

-- name: CreatePushToken :exec
INSERT INTO push_tokens (session_id, token) VALUES (@session_id, @token) ON CONFLICT DO NOTHING;

-- name: ListUserLocales :many
SELECT
    u.id, u.locale, u.disabled_notifications,
    EXISTS (SELECT FROM sessions s JOIN push_tokens t ON t.session_id = s.id WHERE s.user_id = u.id) AS has_push_token
FROM users u WHERE u.id = ANY(@user_ids::uuid[]);

-- name: ListPushTokens :many
SELECT t.token
FROM push_tokens t
JOIN sessions s ON s.id = t.session_id
WHERE s.user_id = @user_id AND s.expires_at > @now;

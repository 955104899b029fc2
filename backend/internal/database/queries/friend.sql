-- name: FindUser :one
SELECT id, erases_at FROM users
WHERE username <> '' AND email <> '' AND (id = @id OR lower(username) = lower(@username::text));

-- name: ListRelationships :many
-- A deleted account is listed only as a block.
SELECT r.type, u.id, u.username, u.appearance, u.presence, u.status_text, u.locale
FROM relationships r
JOIN users u ON u.id = r.other_id
WHERE r.user_id = @user_id AND (u.erases_at IS NULL OR r.type = 'blocked')
ORDER BY lower(u.username);

-- name: GetRelationshipTypes :one
-- A missing row gives the empty string.
SELECT
    coalesce((SELECT r.type FROM relationships r WHERE r.user_id = @user_id AND r.other_id = @other_id), '')::text AS own,
    coalesce((SELECT r.type FROM relationships r WHERE r.user_id = @other_id AND r.other_id = @user_id), '')::text AS other,
    (SELECT count(*) FROM relationships r WHERE r.user_id = @user_id AND r.type <> 'incoming') AS own_count;

-- name: SetRelationship :exec
INSERT INTO relationships (user_id, other_id, type, created_at) VALUES (@user_id, @other_id, @type, @now)
ON CONFLICT (user_id, other_id) DO UPDATE SET type = excluded.type;

-- name: DeleteRelationship :exec
DELETE FROM relationships WHERE user_id = @user_id AND other_id = @other_id;

-- name: ListFriendIDs :many
SELECT other_id FROM relationships WHERE user_id = @user_id AND type = 'friend';

-- name: ListBlocksAmong :many
SELECT user_id, other_id FROM relationships
WHERE type = 'blocked' AND user_id = ANY(@user_ids::uuid[]) AND other_id = ANY(@user_ids::uuid[]);

-- name: UpdatePresence :one
-- Returns no row when the presence is unchanged.
WITH next AS (
    SELECT u.id, CASE
        WHEN @activity::text <> 'offline' AND u.chosen_presence <> 'online' THEN u.chosen_presence
        ELSE @activity::text
    END AS presence
    FROM users u WHERE u.id = @user_id
)
UPDATE users SET presence = next.presence FROM next
WHERE users.id = next.id AND users.presence <> next.presence
RETURNING users.presence;

-- name: ListPresentUserIDs :many
SELECT id FROM users WHERE presence <> 'offline';

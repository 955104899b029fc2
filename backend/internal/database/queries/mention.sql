-- name: FilterMentionTargets :many
SELECT m.user_id AS id FROM memberships m WHERE m.server_id = @server_id AND m.user_id = ANY(@user_ids::uuid[])
UNION ALL
SELECT c.user_id FROM channel_members c WHERE c.channel_id = @channel_id AND c.user_id = ANY(@user_ids::uuid[])
UNION ALL
SELECT r.id FROM roles r WHERE r.server_id = @server_id AND r.id <> r.server_id AND r.id = ANY(@role_ids::uuid[]);

-- name: DeleteMentions :exec
DELETE FROM message_mentions WHERE channel_id = @channel_id AND sequence = @sequence;

-- name: CreateMentions :exec
-- A reply counts as a mention of the original's author.
INSERT INTO message_mentions (channel_id, target_id, sequence, author_id)
SELECT m.channel_id, target.id, m.sequence, m.author_id
FROM messages m
CROSS JOIN LATERAL (
    SELECT unnest(m.mention_ids) AS id
    UNION
    SELECT original.author_id FROM messages original WHERE original.id = m.reply_to_id
) target
WHERE m.id = @message_id;

-- name: ListMentionedRoles :many
SELECT * FROM roles WHERE server_id = @server_id AND id = ANY(@ids::uuid[]);

-- name: ListMentionCandidates :many
-- For a private channel, it omits the members whom no override or administrator role can admit.
SELECT m.user_id
FROM memberships m
JOIN users u ON u.id = m.user_id
WHERE m.server_id = @server_id
    AND (starts_with(lower(u.username), @search::text) OR starts_with(m.nickname_key, @search::text))
    AND (NOT @is_private::boolean OR m.user_id IN (
        SELECT unnest(@override_target_ids::uuid[])
        UNION ALL
        SELECT s.owner_id FROM servers s WHERE s.id = @server_id
        UNION ALL
        SELECT mr.user_id FROM roles r JOIN member_roles mr ON mr.role_id = r.id
        WHERE r.server_id = @server_id
            AND (r.id = ANY(@override_target_ids::uuid[]) OR r.permissions & @administrator_bit::bigint <> 0)
    ))
ORDER BY lower(u.username)
LIMIT @row_limit;

-- name: ListMentionableRoles :many
SELECT * FROM roles WHERE server_id = @server_id AND id <> server_id ORDER BY position DESC;

-- name: ListNotificationCandidates :many
-- The users whom a message notifies if they can view its channel. Only @everyone reads all members.
WITH targets AS (
    SELECT mm.target_id AS id FROM message_mentions mm WHERE mm.channel_id = @channel_id AND mm.sequence = @sequence
), mentioned AS (
    SELECT targets.id AS user_id FROM targets
    UNION ALL
    SELECT mr.user_id FROM member_roles mr JOIN targets ON targets.id = mr.role_id
    UNION ALL
    SELECT m.user_id FROM memberships m WHERE m.server_id = @server_id AND @is_everyone::boolean
    UNION ALL
    SELECT c.user_id FROM channel_members c WHERE c.channel_id = @channel_id AND @is_everyone::boolean
), candidates AS (
    SELECT mentioned.user_id, true AS is_mentioned FROM mentioned
    UNION ALL
    SELECT m.user_id, false FROM memberships m WHERE m.server_id = @server_id AND m.notification_level = 'all'
    UNION ALL
    SELECT r.user_id, false FROM read_states r WHERE r.channel_id = @channel_id AND r.notification_level = 'all'
    UNION ALL
    SELECT c.user_id, false FROM channel_members c WHERE c.channel_id = @channel_id
)
SELECT DISTINCT u.id
FROM candidates
JOIN users u ON u.id = candidates.user_id
LEFT JOIN memberships m ON m.server_id = @server_id AND m.user_id = u.id
LEFT JOIN read_states r ON r.user_id = u.id AND r.channel_id = @channel_id
WHERE u.chosen_presence <> 'dnd'
    AND coalesce(r.read_sequence, 0) < @sequence
    AND CASE resolve_notification_level(r.notification_level, m.notification_level, m.server_id)
        WHEN 'all' THEN true WHEN 'mentions' THEN candidates.is_mentioned ELSE false
    END
    AND NOT EXISTS (
        SELECT FROM relationships b WHERE b.user_id = u.id AND b.other_id = @author_id AND b.type = 'blocked'
    );

-- name: GetServerName :one
SELECT name FROM servers WHERE id = @id;

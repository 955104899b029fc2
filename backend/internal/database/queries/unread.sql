-- name: ListReadStates :many
-- Each channel costs a few index lookups and at most max_count entries per mention target.
-- With author_id <> ALL(...), the planner expects no match among few authors, and sorts every row.
SELECT
    c.id AS channel_id,
    c.server_id,
    state.last_sequence::bigint AS last_sequence,
    state.read_sequence::bigint AS read_sequence,
    (CASE
        WHEN state.last_sequence <= state.read_sequence THEN 0
        WHEN c.server_id IS NULL THEN (
            SELECT count(*) FROM (
                SELECT FROM messages unread
                WHERE unread.channel_id = c.id AND unread.sequence > state.read_sequence
                    AND unread.deleted_at IS NULL AND NOT unread.filtered AND NOT ARRAY[unread.author_id] <@ blocked.ids
                ORDER BY unread.sequence
                LIMIT @max_count::integer
            ) counted
        )
        ELSE (
            SELECT least(count(DISTINCT counted.sequence), @max_count::integer)
            FROM unnest(ARRAY[@user_id::uuid, c.id] || ARRAY(
                SELECT mr.role_id FROM member_roles mr WHERE mr.server_id = c.server_id AND mr.user_id = @user_id::uuid
            )) AS target (id)
            CROSS JOIN LATERAL (
                SELECT mm.sequence FROM message_mentions mm
                -- This range is one target's unread mentions. With target_id = target.id, the planner
                -- can scan all mentions by sequence. With BETWEEN, it expects few rows and sorts them all.
                WHERE mm.channel_id = c.id
                    AND (mm.target_id, mm.sequence) > (target.id, state.read_sequence) AND mm.target_id <= target.id
                    AND NOT ARRAY[mm.author_id] <@ blocked.ids
                ORDER BY mm.target_id, mm.sequence
                LIMIT @max_count::integer
            ) counted
        )
    END)::integer AS mention_count,
    resolve_notification_level(r.notification_level, m.notification_level, c.server_id)::text AS notification_level,
    (r.notification_level IS NULL)::boolean AS is_level_inherited
FROM channels c
LEFT JOIN memberships m ON m.server_id = c.server_id AND m.user_id = @user_id::uuid
LEFT JOIN read_states r ON r.user_id = @user_id::uuid AND r.channel_id = c.id
CROSS JOIN (
    SELECT ARRAY(SELECT b.other_id FROM relationships b WHERE b.user_id = @user_id::uuid AND b.type = 'blocked') AS ids
) blocked
CROSS JOIN LATERAL (
    SELECT
        coalesce((
            SELECT newest.sequence FROM messages newest
            WHERE newest.channel_id = c.id AND newest.deleted_at IS NULL AND NOT newest.filtered
            ORDER BY newest.sequence DESC LIMIT 1
        ), 0) AS last_sequence,
        greatest(0, r.read_sequence, (
            SELECT earlier.sequence FROM messages earlier
            WHERE earlier.channel_id = c.id AND earlier.created_at < m.joined_at
            ORDER BY earlier.created_at DESC, earlier.sequence DESC LIMIT 1
        )) AS read_sequence
    OFFSET 0 -- Keeps the planner from repeating these lookups at each use.
) state
WHERE c.id = ANY(@channel_ids::uuid[]) AND c.type <> 'voice';

-- name: ListServerNotificationLevels :many
SELECT server_id, resolve_notification_level(NULL, notification_level, server_id)::text AS notification_level
FROM memberships WHERE user_id = @user_id;

-- name: MarkRead :execrows
INSERT INTO read_states (user_id, channel_id, read_sequence)
SELECT @user_id, c.id, least(@sequence::bigint, c.last_sequence) FROM channels c WHERE c.id = @channel_id
ON CONFLICT (user_id, channel_id) DO UPDATE SET read_sequence = excluded.read_sequence
WHERE read_states.read_sequence < excluded.read_sequence;

-- name: SetChannelNotificationLevel :exec
INSERT INTO read_states (user_id, channel_id, notification_level) VALUES (@user_id, @channel_id, @level)
ON CONFLICT (user_id, channel_id) DO UPDATE SET notification_level = excluded.notification_level;

-- name: SetServerNotificationLevel :exec
UPDATE memberships SET notification_level = @level WHERE server_id = @server_id AND user_id = @user_id;

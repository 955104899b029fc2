CREATE OR REPLACE FUNCTION can_message(sender uuid, recipient uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT are_friends(sender, recipient) OR (
        sender <> recipient
        AND NOT is_blocked(sender, recipient)
        AND EXISTS (
            SELECT FROM users WHERE id = recipient AND dm_policy = 'community' AND email <> '' AND erases_at IS NULL
        )
        AND (
            EXISTS (
                SELECT FROM memberships a JOIN memberships b USING (server_id)
                WHERE a.user_id = sender AND b.user_id = recipient
            ) OR EXISTS (
                SELECT FROM match_tickets a JOIN match_tickets b USING (match_id)
                WHERE a.user_id = sender AND b.user_id = recipient
            )
        )
    )
$$;

DROP VIEW member_access;
CREATE VIEW member_access AS
SELECT
    m.server_id,
    m.user_id,
    (s.owner_id = m.user_id)::boolean AS is_owner,
    array_append(assigned.permissions, everyone.permissions)::bigint[] AS role_permissions,
    assigned.ids::uuid[] AS role_ids,
    coalesce(assigned.rank, 0)::integer AS rank,
    coalesce(assigned.colors[1], '')::text AS color,
    m.nickname,
    mutes.muted_until
FROM memberships m
JOIN servers s ON s.id = m.server_id
JOIN roles everyone ON everyone.id = m.server_id
LEFT JOIN mutes ON mutes.server_id = m.server_id AND mutes.user_id = m.user_id
CROSS JOIN LATERAL (
    SELECT
        array_agg(r.id ORDER BY r.position DESC) AS ids,
        array_agg(r.permissions) AS permissions,
        array_agg(r.color ORDER BY r.position DESC) FILTER (WHERE r.color IS NOT NULL) AS colors,
        max(r.position) AS rank
    FROM member_roles mr
    JOIN roles r ON r.id = mr.role_id
    WHERE mr.server_id = m.server_id AND mr.user_id = m.user_id
) assigned;

DROP TABLE safety_actions, reports, reviewers;
DELETE FROM notices WHERE server_id IS NULL;
ALTER TABLE notices ALTER COLUMN server_id SET NOT NULL, ALTER COLUMN server_name SET NOT NULL;
ALTER TABLE attachments DROP COLUMN retained_until;
UPDATE messages SET content = '', deleted_at = created_at WHERE filtered AND deleted_at IS NULL;
ALTER TABLE messages DROP COLUMN filtered;
DELETE FROM servers WHERE removed_at IS NOT NULL;
ALTER TABLE servers DROP COLUMN filter_level, DROP COLUMN removed_at;

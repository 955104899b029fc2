UPDATE roles SET permissions = permissions & ((1 << 11) - 1);

DROP VIEW member_access, channel_access;
DROP TABLE server_imports, notices, bans, warnings, mutes;
DROP INDEX messages_by_author, audit_entries_by_action, audit_entries_by_actor, memberships_join_order;
ALTER TABLE audit_entries DROP COLUMN channel_id;
ALTER TABLE invites DROP COLUMN sequence;
ALTER TABLE memberships DROP COLUMN nickname, DROP COLUMN nickname_key;
ALTER TABLE channels DROP COLUMN topic, DROP COLUMN slow_mode_sec;
ALTER TABLE servers DROP COLUMN icon_id, DROP COLUMN are_invites_paused;

CREATE VIEW member_access AS
SELECT
    m.server_id,
    m.user_id,
    (s.owner_id = m.user_id)::boolean AS is_owner,
    array_append(assigned.permissions, everyone.permissions)::bigint[] AS role_permissions,
    assigned.ids::uuid[] AS role_ids
FROM memberships m
JOIN servers s ON s.id = m.server_id
JOIN roles everyone ON everyone.id = m.server_id
CROSS JOIN LATERAL (
    SELECT array_agg(r.id) AS ids, array_agg(r.permissions) AS permissions
    FROM member_roles mr
    JOIN roles r ON r.id = mr.role_id
    WHERE mr.server_id = m.server_id AND mr.user_id = m.user_id
) assigned;

CREATE VIEW channel_access AS
SELECT
    c.id,
    c.server_id,
    c.category_id,
    c.type,
    c.name,
    c.position,
    overrides.target_ids::uuid[] AS override_target_ids,
    overrides.allows::bigint[] AS override_allows,
    overrides.denies::bigint[] AS override_denies
FROM channels c
CROSS JOIN LATERAL (
    SELECT
        array_agg(coalesce(o.role_id, o.user_id)) AS target_ids,
        array_agg(o.allow) AS allows,
        array_agg(o.deny) AS denies
    FROM permission_overrides o
    WHERE o.channel_id = c.id
) overrides;

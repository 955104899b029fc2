-- Arrays load faster than JSON. The three arrays are parallel.
DROP VIEW channel_access;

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

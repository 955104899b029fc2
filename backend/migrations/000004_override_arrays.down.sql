DROP VIEW channel_access;

CREATE VIEW channel_access AS
SELECT
    c.id,
    c.server_id,
    c.category_id,
    c.type,
    c.name,
    c.position,
    (
        SELECT coalesce(json_agg(json_build_object(
            'targetId', coalesce(o.role_id, o.user_id), 'allow', o.allow, 'deny', o.deny
        )), '[]')
        FROM permission_overrides o
        WHERE o.channel_id = c.id
    )::json AS overrides
FROM channels c;

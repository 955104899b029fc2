DROP VIEW channel_access, member_access;
DROP TABLE audit_entries, invites, permission_overrides, member_roles, memberships, roles,
    channels, categories, servers;

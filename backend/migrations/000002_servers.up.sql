CREATE TABLE servers (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id     uuid NOT NULL REFERENCES users,
    client_id    uuid NOT NULL,
    name         text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
    member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
    created_at   timestamptz NOT NULL,
    UNIQUE (owner_id, client_id)
);

CREATE TABLE categories (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    name      text NOT NULL,
    position  integer NOT NULL
);
CREATE INDEX ON categories (server_id);

CREATE TABLE channels (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id   uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    category_id uuid REFERENCES categories ON DELETE SET NULL,
    type        text NOT NULL CHECK (type IN ('text', 'voice')),
    name        text NOT NULL,
    position    integer NOT NULL
);
CREATE INDEX ON channels (server_id);
CREATE INDEX ON channels (category_id);

-- The @everyone role has the id of its server and position 0, and no member_roles rows.
CREATE TABLE roles (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id   uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    name        text NOT NULL,
    color       text CHECK (color ~ '^#[0-9A-F]{6}$'),
    position    integer NOT NULL,
    permissions bigint NOT NULL,
    UNIQUE (server_id, id)
);

CREATE TABLE memberships (
    server_id uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence  bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (server_id, user_id)
);
CREATE INDEX ON memberships (user_id, sequence);

CREATE TABLE member_roles (
    server_id uuid NOT NULL,
    user_id   uuid NOT NULL,
    role_id   uuid NOT NULL CHECK (role_id <> server_id),
    PRIMARY KEY (server_id, user_id, role_id),
    FOREIGN KEY (server_id, user_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (server_id, role_id) REFERENCES roles (server_id, id) ON DELETE CASCADE
);
CREATE INDEX ON member_roles (role_id);

CREATE TABLE permission_overrides (
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    role_id    uuid REFERENCES roles ON DELETE CASCADE,
    user_id    uuid REFERENCES users ON DELETE CASCADE,
    allow      bigint NOT NULL,
    deny       bigint NOT NULL,
    CHECK (num_nonnulls(role_id, user_id) = 1),
    UNIQUE (role_id, channel_id),
    UNIQUE (user_id, channel_id)
);
CREATE INDEX ON permission_overrides (channel_id);

CREATE TABLE invites (
    code       text PRIMARY KEY,
    server_id  uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    creator_id uuid NOT NULL REFERENCES users,
    uses       integer NOT NULL DEFAULT 0,
    max_uses   integer,
    expires_at timestamptz,
    CHECK (uses <= max_uses)
);
CREATE INDEX ON invites (server_id);

CREATE TABLE audit_entries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id  uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    sequence   bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    actor_id   uuid NOT NULL REFERENCES users,
    action     text NOT NULL,
    target_id  uuid NOT NULL,
    detail     jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (server_id, sequence);
CREATE INDEX ON audit_entries (created_at);

-- The two inputs of the permission function: a member's roles and a channel's overrides.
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
    (
        SELECT coalesce(json_agg(json_build_object(
            'targetId', coalesce(o.role_id, o.user_id), 'allow', o.allow, 'deny', o.deny
        )), '[]')
        FROM permission_overrides o
        WHERE o.channel_id = c.id
    )::json AS overrides
FROM channels c;

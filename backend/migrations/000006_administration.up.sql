ALTER TABLE servers
    ADD COLUMN icon_id uuid UNIQUE,
    ADD COLUMN are_invites_paused boolean NOT NULL DEFAULT false;

ALTER TABLE channels
    ADD COLUMN topic text CHECK (char_length(topic) BETWEEN 1 AND 1024),
    ADD COLUMN slow_mode_sec integer NOT NULL DEFAULT 0 CHECK (slow_mode_sec BETWEEN 0 AND 21600);

ALTER TABLE memberships
    ADD COLUMN nickname text CHECK (char_length(nickname) BETWEEN 1 AND 32),
    -- Lowercased by the backend: lower() depends on the locale of the database.
    ADD COLUMN nickname_key text NOT NULL DEFAULT '';
CREATE INDEX memberships_join_order ON memberships (server_id, sequence);

ALTER TABLE invites ADD COLUMN sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY;

-- No foreign key: an entry outlives its channel.
ALTER TABLE audit_entries ADD COLUMN channel_id uuid;
CREATE INDEX audit_entries_by_actor ON audit_entries (server_id, actor_id, sequence);
CREATE INDEX audit_entries_by_action ON audit_entries (server_id, action, sequence);

-- Serves slow mode and the deletion of a banned user's messages.
CREATE INDEX messages_by_author ON messages (author_id, channel_id, created_at);

-- Mutes, warnings and bans reference the user and not the membership, so they survive leaving.
CREATE TABLE mutes (
    server_id   uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    muted_until timestamptz NOT NULL,
    PRIMARY KEY (server_id, user_id)
);

CREATE TABLE warnings (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id    uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence     bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    moderator_id uuid NOT NULL REFERENCES users,
    reason       text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON warnings (server_id, user_id, sequence);

CREATE TABLE bans (
    server_id    uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence     bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    moderator_id uuid NOT NULL REFERENCES users,
    reason       text,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (server_id, user_id)
);
CREATE INDEX ON bans (server_id, sequence);

CREATE TABLE notices (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    server_id   uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    server_name text NOT NULL,
    kind        text NOT NULL,
    reason      text,
    muted_until timestamptz,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON notices (user_id, sequence);
CREATE INDEX ON notices (server_id);

CREATE TABLE server_imports (
    server_id     uuid PRIMARY KEY REFERENCES servers ON DELETE CASCADE,
    template_code text NOT NULL,
    summary       jsonb NOT NULL
);

DROP VIEW member_access, channel_access;

-- role_ids is ordered from the highest role. rank is the position of that role.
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

CREATE VIEW channel_access AS
SELECT
    c.id,
    c.server_id,
    c.category_id,
    c.type,
    c.name,
    c.position,
    c.topic,
    c.slow_mode_sec,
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

-- Bits 14, 16 and 17 are changeNickname, attachFiles and addReactions, which @everyone has by default.
UPDATE roles SET permissions = permissions | (1 << 14) | (1 << 16) | (1 << 17) WHERE id = server_id;

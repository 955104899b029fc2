ALTER TABLE servers
    ADD COLUMN filter_level text NOT NULL DEFAULT 'standard' CHECK (filter_level IN ('off', 'standard', 'strict')),
    -- Set while a reviewer's removal can be reversed. The server is then absent from member_access.
    ADD COLUMN removed_at timestamptz;
CREATE INDEX ON servers (removed_at) WHERE removed_at IS NOT NULL;

-- A filtered message is held for review, and visible only to its author.
ALTER TABLE messages ADD COLUMN filtered boolean NOT NULL DEFAULT false;

-- The purge keeps a discarded attachment until this time, for the reviewer of its report.
ALTER TABLE attachments ADD COLUMN retained_until timestamptz;

-- The safety team's notices belong to no server.
ALTER TABLE notices ALTER COLUMN server_id DROP NOT NULL, ALTER COLUMN server_name DROP NOT NULL;

CREATE TABLE reviewers (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    granted_at timestamptz NOT NULL
);

CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- Null for a report by the classifier.
    reporter_id uuid REFERENCES users,
    target_type text NOT NULL CHECK (target_type IN ('message', 'user', 'server')),
    target_id   uuid NOT NULL,
    -- The user who answers for the target: the author, the user, or the owner of a server or a bot.
    subject_id  uuid NOT NULL REFERENCES users,
    reason      text NOT NULL CHECK (reason IN ('spam', 'harassment', 'sexual', 'violence', 'other')),
    note        text CHECK (char_length(note) <= 1000),
    snapshot    jsonb NOT NULL,
    status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    CHECK ((status = 'open') = (resolved_at IS NULL))
);
CREATE INDEX ON reports (status, sequence);
CREATE INDEX ON reports (reporter_id, sequence);
CREATE INDEX ON reports (subject_id, sequence);
CREATE INDEX ON reports (target_id);

CREATE TABLE safety_actions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence        bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
    report_id       uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    -- report_id, and the other reports of the target that the action resolved.
    report_ids      uuid[] NOT NULL,
    reviewer_id     uuid NOT NULL REFERENCES users,
    kind            text NOT NULL CHECK (kind IN ('dismiss', 'removeContent', 'warn', 'suspend', 'removeServer')),
    note            text,
    notice_id       uuid,
    suspended_until timestamptz,
    -- What removeContent removed, while the action can be reversed.
    removed_content jsonb,
    created_at      timestamptz NOT NULL,
    reverted_at     timestamptz,
    reverted_by     uuid REFERENCES users
);
CREATE INDEX ON safety_actions (report_id);
CREATE INDEX ON safety_actions USING gin (report_ids);

CREATE OR REPLACE VIEW member_access AS
SELECT
    m.server_id,
    m.user_id,
    (s.owner_id = m.user_id)::boolean AS is_owner,
    array_append(assigned.permissions, everyone.permissions)::bigint[] AS role_permissions,
    assigned.ids::uuid[] AS role_ids,
    coalesce(assigned.rank, 0)::integer AS rank,
    coalesce(assigned.colors[1], '')::text AS color,
    m.nickname,
    mutes.muted_until,
    m.is_bot,
    s.has_keyword_flows
FROM memberships m
JOIN servers s ON s.id = m.server_id AND s.removed_at IS NULL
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
                JOIN servers s ON s.id = a.server_id AND s.removed_at IS NULL
                WHERE a.user_id = sender AND b.user_id = recipient
            ) OR EXISTS (
                SELECT FROM match_tickets a JOIN match_tickets b USING (match_id)
                WHERE a.user_id = sender AND b.user_id = recipient
            )
        )
    )
$$;

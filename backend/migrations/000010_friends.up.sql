ALTER TABLE users
    ADD COLUMN dm_policy text NOT NULL DEFAULT 'community' CHECK (dm_policy IN ('community', 'friends')),
    -- What the user has chosen to show while connected, and what others were last told.
    ADD COLUMN chosen_presence text NOT NULL DEFAULT 'online',
    ADD COLUMN presence text NOT NULL DEFAULT 'offline';
CREATE INDEX ON users (id) WHERE presence <> 'offline';

-- Each user has a row for the other, so a friendship or a request is two rows and a block is one.
CREATE TABLE relationships (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    other_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type       text NOT NULL CHECK (type IN ('friend', 'incoming', 'outgoing', 'blocked')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, other_id),
    CHECK (user_id <> other_id)
);
CREATE INDEX ON relationships (other_id);

CREATE FUNCTION are_friends(a uuid, b uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM relationships WHERE user_id = a AND other_id = b AND type = 'friend')
$$;

-- True when either has blocked the other.
CREATE FUNCTION is_blocked(a uuid, b uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM relationships WHERE (user_id, other_id) IN ((a, b), (b, a)) AND type = 'blocked')
$$;

CREATE FUNCTION can_message(sender uuid, recipient uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT are_friends(sender, recipient) OR (
        sender <> recipient
        AND NOT is_blocked(sender, recipient)
        AND EXISTS (SELECT FROM users WHERE id = recipient AND dm_policy = 'community')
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

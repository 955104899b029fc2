ALTER TABLE users
    ADD COLUMN bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 190),
    ADD COLUMN status_text text NOT NULL DEFAULT '' CHECK (char_length(status_text) <= 128),
    ADD COLUMN disabled_notifications text[] NOT NULL DEFAULT '{}',
    -- The end of a deleted account's grace period. Null again once it is restored or fully erased.
    ADD COLUMN erases_at timestamptz;
CREATE INDEX users_by_erasure ON users (erases_at) WHERE erases_at IS NOT NULL;
CREATE INDEX users_by_avatar ON users ((appearance ->> 'avatarUrl')) WHERE appearance ->> 'avatarUrl' IS NOT NULL;
CREATE INDEX attachments_by_uploader ON attachments (uploader_id);

CREATE TABLE social_identities (
    issuer     text NOT NULL,
    subject    text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON social_identities (user_id);

CREATE TABLE linked_accounts (
    -- Linking again changes the id, which discards the result of a poll in progress.
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider            text NOT NULL CHECK (provider IN ('game', 'music')),
    external_id         text NOT NULL,
    display_name        text NOT NULL,
    -- Null once the provider has ended the grant.
    encrypted_tokens    bytea,
    -- Empty when nothing is active.
    activity_title      text NOT NULL DEFAULT '',
    activity_detail     text NOT NULL DEFAULT '',
    activity_started_at timestamptz NOT NULL,
    linked_at           timestamptz NOT NULL,
    -- The time of the last successful poll.
    polled_at           timestamptz NOT NULL,
    next_poll_at        timestamptz NOT NULL,
    UNIQUE (user_id, provider),
    CONSTRAINT linked_accounts_external_key UNIQUE (provider, external_id)
);
CREATE INDEX ON linked_accounts (provider, next_poll_at) WHERE encrypted_tokens IS NOT NULL;
CREATE INDEX ON linked_accounts (polled_at) WHERE activity_title <> '';

-- A deleted account keeps its friendships for a restoration, but they grant nothing meanwhile.
CREATE OR REPLACE FUNCTION are_friends(a uuid, b uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM relationships WHERE user_id = a AND other_id = b AND type = 'friend')
        AND EXISTS (SELECT FROM users WHERE id = b AND erases_at IS NULL)
$$;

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

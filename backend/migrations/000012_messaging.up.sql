CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Removes case, accents and width variants. The ICU collation makes the result independent of the
-- locale of the database.
CREATE FUNCTION fold_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT replace(lower(upper(
        normalize(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f]', '', 'g'), NFC) COLLATE "und-x-icu"
    )), 'ς', 'σ') COLLATE "default"
$$;

ALTER TABLE messages
    -- No foreign key: the original is in the same channel, and a row is deleted only with its channel.
    ADD COLUMN reply_to_id uuid,
    -- The mentioned users and roles, and the id of the channel for @everyone.
    ADD COLUMN mention_ids uuid[],
    ADD COLUMN attachment_count integer NOT NULL DEFAULT 0,
    ADD COLUMN reaction_version integer NOT NULL DEFAULT 0,
    ADD COLUMN search_text text NOT NULL
        GENERATED ALWAYS AS (fold_text(regexp_replace(content, '<@&?[0-9a-f-]{36}>', ' ', 'g'))) STORED;
CREATE INDEX messages_by_time ON messages (channel_id, created_at, sequence);
CREATE INDEX messages_by_text ON messages USING gin (channel_id, search_text gin_trgm_ops);

-- One row per target, however many members it covers: a user, a role, or the channel for @everyone.
CREATE TABLE message_mentions (
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    target_id  uuid NOT NULL,
    sequence   bigint NOT NULL,
    author_id  uuid NOT NULL,
    PRIMARY KEY (channel_id, target_id, sequence)
);
CREATE INDEX ON message_mentions (channel_id, sequence);

CREATE TABLE reactions (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    emoji      text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The same for all rows of an emoji: the reaction_version at which the emoji appeared.
    position   integer NOT NULL,
    PRIMARY KEY (message_id, emoji, user_id)
);
CREATE INDEX ON reactions (user_id);

-- A row without a channel is discarded: it is not served, and a task deletes it with its objects.
CREATE TABLE attachments (
    id           uuid PRIMARY KEY,
    channel_id   uuid REFERENCES channels ON DELETE SET NULL,
    message_id   uuid,
    position     integer NOT NULL DEFAULT 0,
    uploader_id  uuid NOT NULL REFERENCES users,
    name         text NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('image', 'video', 'audio', 'file')),
    content_type text NOT NULL,
    size_bytes   bigint NOT NULL,
    width        integer,
    height       integer,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON attachments (channel_id);
CREATE INDEX ON attachments (message_id);

-- A trigger covers every statement that deletes messages, including those of moderation.
CREATE FUNCTION discard_message_parts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM message_mentions WHERE channel_id = NEW.channel_id AND sequence = NEW.sequence;
    DELETE FROM reactions WHERE message_id = NEW.id;
    UPDATE attachments SET channel_id = NULL, message_id = NULL WHERE message_id = NEW.id;
    NEW.reply_to_id := NULL;
    NEW.mention_ids := NULL;
    NEW.attachment_count := 0;
    RETURN NEW;
END
$$;
CREATE TRIGGER discard_parts BEFORE UPDATE OF deleted_at ON messages
    FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION discard_message_parts();

-- A null notification_level is the default.
ALTER TABLE memberships ADD COLUMN notification_level text CHECK (notification_level IN ('all', 'mentions', 'none'));
CREATE INDEX ON memberships (server_id) WHERE notification_level = 'all';

CREATE TABLE read_states (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    channel_id         uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    read_sequence      bigint NOT NULL DEFAULT 0,
    notification_level text CHECK (notification_level IN ('all', 'mentions', 'none')),
    PRIMARY KEY (user_id, channel_id)
);
CREATE INDEX ON read_states (channel_id, notification_level);

INSERT INTO read_states (user_id, channel_id, read_sequence)
SELECT author_id, channel_id, max(sequence) FROM messages GROUP BY author_id, channel_id;

CREATE FUNCTION resolve_notification_level(channel_level text, server_level text, server_id uuid) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(channel_level, server_level, CASE WHEN server_id IS NULL THEN 'all' ELSE 'mentions' END)
$$;

ALTER TABLE channels ADD COLUMN last_sequence bigint NOT NULL DEFAULT 0;

CREATE TABLE messages (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    sequence   bigint NOT NULL,
    author_id  uuid NOT NULL REFERENCES users,
    client_id  uuid NOT NULL,
    content    text NOT NULL CHECK (char_length(content) <= 4000),
    revision   integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    edited_at  timestamptz,
    deleted_at timestamptz,
    CHECK (deleted_at IS NULL OR content = ''),
    UNIQUE (channel_id, sequence),
    CONSTRAINT messages_client_id_key UNIQUE (author_id, client_id)
);

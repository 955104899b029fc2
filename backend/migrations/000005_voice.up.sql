-- A room's row lock serializes the changes of its participants.
CREATE TABLE voice_rooms (
    channel_id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
    revision   bigint NOT NULL
);

CREATE TABLE voice_participants (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    channel_id        uuid NOT NULL REFERENCES voice_rooms ON DELETE CASCADE,
    user_id           uuid NOT NULL UNIQUE REFERENCES users,
    session_id        uuid NOT NULL,
    sequence          bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    can_speak         boolean NOT NULL,
    is_muted          boolean NOT NULL,
    is_deafened       boolean NOT NULL,
    is_sharing_screen boolean NOT NULL,
    expires_at        timestamptz NOT NULL
);
CREATE INDEX ON voice_participants (channel_id);

CREATE TABLE voice_settings (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    volume         integer NOT NULL CHECK (volume BETWEEN 0 AND 200),
    PRIMARY KEY (user_id, target_user_id)
);

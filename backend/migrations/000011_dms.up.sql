ALTER TABLE channels
    DROP CONSTRAINT channels_type_check,
    ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice', 'ticket', 'match', 'dm', 'group'));

-- A thread is a channel of type dm or group.
CREATE TABLE dm_threads (
    channel_id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
    -- The ordered pair of user ids of a DM, or the creator and the client id of a group.
    unique_key text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE calls (
    id           uuid PRIMARY KEY,
    channel_id   uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    caller_id    uuid NOT NULL REFERENCES users,
    is_video     boolean NOT NULL,
    status       text NOT NULL CHECK (status IN ('ringing', 'connected', 'declined', 'missed', 'ended')),
    ringing_ids  uuid[] NOT NULL,
    -- The caller joins the voice room after the call is created.
    was_occupied boolean NOT NULL DEFAULT false,
    started_at   timestamptz NOT NULL,
    answered_at  timestamptz,
    ended_at     timestamptz
);
CREATE UNIQUE INDEX calls_one_active ON calls (channel_id) WHERE ended_at IS NULL;
CREATE INDEX ON calls (channel_id, started_at);

-- The entry of a call in its conversation is a message without text whose client id is the call's id.
ALTER TABLE messages ADD COLUMN call jsonb;
ALTER TABLE voice_participants ADD COLUMN is_camera_on boolean NOT NULL DEFAULT false;

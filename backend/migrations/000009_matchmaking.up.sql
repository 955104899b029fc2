-- A channel without a server is open to its channel_members only.
ALTER TABLE channels ALTER COLUMN server_id DROP NOT NULL;
ALTER TABLE channels DROP CONSTRAINT channels_type_check;
ALTER TABLE channels ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice', 'ticket', 'match'));

CREATE TABLE channel_members (
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (channel_id, user_id)
);
CREATE INDEX ON channel_members (user_id);

-- While a match is open, a channel has its id.
CREATE TABLE matches (
    id          uuid PRIMARY KEY,
    game_id     text NOT NULL,
    created_at  timestamptz NOT NULL,
    -- The last time at which its voice room was seen occupied. Null once the match is closed.
    occupied_at timestamptz
);
CREATE INDEX ON matches (occupied_at) WHERE occupied_at IS NOT NULL;

CREATE TABLE match_tickets (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence    bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id   uuid NOT NULL,
    game_id     text NOT NULL,
    -- Null means Unranked.
    tier_index  integer,
    team_size   integer NOT NULL CHECK (team_size BETWEEN 2 AND 5),
    -- Null matches every region.
    region      text,
    player_name text NOT NULL,
    status      text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'matched', 'cancelled', 'expired')),
    match_id    uuid REFERENCES matches,
    queued_at   timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL,
    UNIQUE (user_id, client_id),
    CHECK ((status = 'matched') = (match_id IS NOT NULL))
);
CREATE UNIQUE INDEX match_tickets_one_queued ON match_tickets (user_id) WHERE status = 'queued';
CREATE INDEX ON match_tickets (game_id, team_size) WHERE status = 'queued';
CREATE INDEX ON match_tickets (user_id, sequence);
CREATE INDEX ON match_tickets (match_id);

CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL UNIQUE
);

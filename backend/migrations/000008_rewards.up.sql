ALTER TABLE users
    ADD COLUMN token_balance integer NOT NULL DEFAULT 0 CHECK (token_balance >= 0),
    ADD COLUMN appearance jsonb NOT NULL DEFAULT '{}';

-- The amounts of a user add up to users.token_balance.
CREATE TABLE token_ledger (
    id         bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    amount     integer NOT NULL,
    reason     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON token_ledger (user_id);

CREATE TABLE quest_progress (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quest_id     text NOT NULL,
    period_start timestamptz NOT NULL,
    -- Milliseconds for a quest that counts minutes, and otherwise a count.
    value        bigint NOT NULL,
    is_claimed   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, quest_id, period_start)
);

CREATE TABLE ownerships (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    cosmetic_id  text NOT NULL,
    purchased_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, cosmetic_id)
);

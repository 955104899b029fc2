CREATE TABLE users (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    -- Empty until the user has chosen one.
    username   text NOT NULL DEFAULT '',
    locale     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_username_key ON users (lower(username)) WHERE username <> '';

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    locale        text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    -- The generation of the newest refresh token.
    generation  integer NOT NULL DEFAULT 0,
    created_at  timestamptz NOT NULL,
    -- Rotation extends the deadline. Revocation sets it to the epoch.
    expires_at  timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Superseded tokens are kept so that their reuse can be detected.
CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    generation integer NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (session_id, generation)
);
CREATE INDEX ON refresh_tokens (expires_at);

-- The name of a bot is the username of its row in users. A ready-made bot has a row per server,
-- with a template and no owner.
CREATE TABLE bots (
    id             uuid PRIMARY KEY REFERENCES users,
    owner_id       uuid REFERENCES users,
    template       text,
    client_id      uuid NOT NULL,
    kind           text NOT NULL CHECK (kind IN ('code', 'flow')),
    description    text NOT NULL,
    is_public      boolean NOT NULL DEFAULT false,
    -- What it asks for and offers: set by its owner or its code, or derived from its newest flow.
    permissions    bigint NOT NULL,
    commands       jsonb NOT NULL DEFAULT '[]',
    -- token_id takes the place of a session id, and changes with the token.
    token_id       uuid UNIQUE,
    token_hash     bytea UNIQUE,
    draft          jsonb NOT NULL,
    draft_saved_at timestamptz NOT NULL,
    -- The newest row of flow_versions, or 0.
    flow_version   integer NOT NULL DEFAULT 0,
    created_at     timestamptz NOT NULL,
    CHECK (num_nonnulls(owner_id, template) = 1),
    UNIQUE (owner_id, client_id)
);
CREATE INDEX ON bots (id) WHERE is_public;

CREATE TABLE flow_versions (
    bot_id       uuid NOT NULL REFERENCES bots ON DELETE CASCADE,
    version      integer NOT NULL,
    flow         jsonb NOT NULL,
    commands     jsonb NOT NULL,
    published_at timestamptz NOT NULL,
    PRIMARY KEY (bot_id, version)
);

-- The end of the membership, by removal, kick or ban, deletes the installation and the bot's role.
CREATE TABLE bot_installations (
    server_id    uuid NOT NULL,
    bot_id       uuid NOT NULL REFERENCES bots,
    -- The version that the server has accepted, or 0 for a code bot.
    flow_version integer NOT NULL,
    bindings     jsonb NOT NULL,
    has_keywords boolean NOT NULL,
    installer_id uuid NOT NULL REFERENCES users,
    installed_at timestamptz NOT NULL,
    PRIMARY KEY (server_id, bot_id),
    FOREIGN KEY (server_id, bot_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON bot_installations (bot_id);

ALTER TABLE roles
    ADD COLUMN bot_id uuid,
    ADD FOREIGN KEY (server_id, bot_id) REFERENCES memberships ON DELETE CASCADE;
CREATE UNIQUE INDEX ON roles (server_id, bot_id) WHERE bot_id IS NOT NULL;

-- member_access carries both columns, so that a permission check or a send needs no further query.
ALTER TABLE memberships ADD COLUMN is_bot boolean NOT NULL DEFAULT false;
ALTER TABLE servers ADD COLUMN has_keyword_flows boolean NOT NULL DEFAULT false;

CREATE FUNCTION update_has_keyword_flows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE servers
    SET has_keyword_flows = EXISTS (SELECT FROM bot_installations WHERE server_id = servers.id AND has_keywords)
    WHERE id = coalesce(NEW.server_id, OLD.server_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER update_server AFTER INSERT OR UPDATE OR DELETE ON bot_installations
    FOR EACH ROW EXECUTE FUNCTION update_has_keyword_flows();

ALTER TABLE messages ADD COLUMN components jsonb;

CREATE FUNCTION discard_message_components() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.components := NULL;
    RETURN NEW;
END
$$;
CREATE TRIGGER discard_components BEFORE UPDATE OF deleted_at ON messages
    FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION discard_message_components();

CREATE TABLE bot_interactions (
    id          uuid PRIMARY KEY,
    bot_id      uuid NOT NULL,
    actor_id    uuid NOT NULL,
    channel_id  uuid NOT NULL,
    is_answered boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL
);

-- The id of a run derives from its cause, so a repeated task finds the row and does nothing.
CREATE TABLE flow_runs (
    id           uuid PRIMARY KEY,
    sequence     bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    bot_id       uuid NOT NULL REFERENCES bots ON DELETE CASCADE,
    server_id    uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    version      integer NOT NULL,
    trigger_type text NOT NULL,
    start_id     text NOT NULL,
    -- Null until the run has ended.
    steps        jsonb,
    error_code   text,
    duration_ms  integer NOT NULL DEFAULT 0,
    started_at   timestamptz NOT NULL
);
CREATE INDEX ON flow_runs (bot_id, sequence);
CREATE INDEX ON flow_runs (server_id, bot_id, sequence);
CREATE INDEX ON flow_runs (started_at);

-- The target of the run that sent a message with components, by the client id of that message.
CREATE TABLE flow_targets (
    client_id  uuid PRIMARY KEY,
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    target     jsonb NOT NULL
);
CREATE INDEX ON flow_targets (channel_id);

-- A bot is stopped while it or its owner is suspended, and once its owner has deleted the account.
CREATE FUNCTION is_bot_active(bot_id uuid, at_time timestamptz) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT NOT EXISTS (
        SELECT FROM bots b JOIN users u ON u.id IN (b.id, b.owner_id)
        WHERE b.id = bot_id AND (u.suspended_until > at_time OR u.erases_at IS NOT NULL)
    )
$$;

-- The messages into which a flow inserted a user's name. Erasing the user deletes them.
CREATE TABLE flow_named_users (
    user_id    uuid NOT NULL REFERENCES users,
    bot_id     uuid NOT NULL,
    client_id  uuid NOT NULL,
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    PRIMARY KEY (user_id, client_id)
);
CREATE INDEX ON flow_named_users (channel_id);

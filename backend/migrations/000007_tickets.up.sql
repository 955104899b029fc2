ALTER TABLE channels
    DROP CONSTRAINT channels_type_check,
    ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice', 'ticket'));

CREATE TABLE ticket_configs (
    server_id        uuid PRIMARY KEY REFERENCES servers ON DELETE CASCADE,
    panel_channel_id uuid NOT NULL UNIQUE REFERENCES channels ON DELETE CASCADE,
    staff_role_id    uuid NOT NULL UNIQUE REFERENCES roles ON DELETE CASCADE,
    button_label     text NOT NULL
);

CREATE TABLE tickets (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    server_id  uuid NOT NULL REFERENCES servers ON DELETE CASCADE,
    channel_id uuid UNIQUE REFERENCES channels ON DELETE SET NULL,
    opener_id  uuid NOT NULL REFERENCES users,
    number     integer NOT NULL,
    status     text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    opened_at  timestamptz NOT NULL,
    closed_at  timestamptz,
    CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
    UNIQUE (server_id, number)
);
CREATE UNIQUE INDEX tickets_open_key ON tickets (server_id, opener_id) WHERE status = 'open';

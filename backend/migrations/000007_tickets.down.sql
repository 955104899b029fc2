DROP TABLE tickets, ticket_configs;
DELETE FROM channels WHERE type = 'ticket';
ALTER TABLE channels
    DROP CONSTRAINT channels_type_check,
    ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice'));

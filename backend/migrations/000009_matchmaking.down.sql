DROP TABLE push_tokens, match_tickets, matches, channel_members;
DELETE FROM channels WHERE server_id IS NULL;
ALTER TABLE channels DROP CONSTRAINT channels_type_check;
ALTER TABLE channels ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice', 'ticket'));
ALTER TABLE channels ALTER COLUMN server_id SET NOT NULL;

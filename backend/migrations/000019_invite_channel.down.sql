ALTER TABLE invites DROP COLUMN channel_id;

-- The text channel that an invite opens. Without one, it opens the server's channel list.
ALTER TABLE invites ADD COLUMN channel_id uuid REFERENCES channels ON DELETE SET NULL;
CREATE INDEX invites_by_channel ON invites (channel_id) WHERE channel_id IS NOT NULL;

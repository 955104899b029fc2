DROP FUNCTION delete_channel_messages CASCADE;
DELETE FROM messages WHERE channel_id IN (SELECT id FROM deleted_channels);
DROP TABLE deleted_channels;
ALTER TABLE messages ADD FOREIGN KEY (channel_id) REFERENCES channels ON DELETE CASCADE;

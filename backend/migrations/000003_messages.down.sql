DROP TABLE messages;
ALTER TABLE channels DROP COLUMN last_sequence;

ALTER TABLE voice_participants DROP COLUMN is_camera_on;
ALTER TABLE messages DROP COLUMN call;
DROP TABLE calls, dm_threads;
DELETE FROM channels WHERE type IN ('dm', 'group');
ALTER TABLE channels
    DROP CONSTRAINT channels_type_check,
    ADD CONSTRAINT channels_type_check CHECK (type IN ('text', 'voice', 'ticket', 'match'));

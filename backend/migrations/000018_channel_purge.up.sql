-- A cascade would delete a million messages within the request. A long history is deleted by a task
-- instead, and is unreachable meanwhile, because access to a message is checked on its channel.
ALTER TABLE messages DROP CONSTRAINT messages_channel_id_fkey;

CREATE TABLE deleted_channels (id uuid PRIMARY KEY);

CREATE FUNCTION delete_channel_messages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM messages WHERE channel_id = OLD.id AND sequence > 500) THEN
        INSERT INTO deleted_channels (id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
    ELSE
        DELETE FROM messages WHERE channel_id = OLD.id;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER delete_messages AFTER DELETE ON channels FOR EACH ROW EXECUTE FUNCTION delete_channel_messages();

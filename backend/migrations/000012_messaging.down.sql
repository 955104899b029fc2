DROP TRIGGER discard_parts ON messages;
DROP TABLE read_states, attachments, reactions, message_mentions;
DROP INDEX messages_by_time, messages_by_text;
ALTER TABLE memberships DROP COLUMN notification_level;
ALTER TABLE messages
    DROP COLUMN reply_to_id,
    DROP COLUMN mention_ids,
    DROP COLUMN attachment_count,
    DROP COLUMN reaction_version,
    DROP COLUMN search_text;
DROP FUNCTION resolve_notification_level, discard_message_parts, fold_text;
DROP EXTENSION btree_gin, pg_trgm;

-- Grows a server, and the lists of its owner. The id of a row is the MD5 of its kind and number.
CREATE FUNCTION pg_temp.get_id(kind text, number integer) RETURNS uuid LANGUAGE sql IMMUTABLE
    RETURN md5(kind || number::text)::uuid;

INSERT INTO users (id, email, username, locale, created_at)
SELECT pg_temp.get_id('user', n), 'grown' || n || '@example.com', 'grown' || n, 'en', :now
FROM generate_series(0, :member_count + :channel_count) n;
INSERT INTO memberships (server_id, user_id, joined_at)
SELECT :server_id, pg_temp.get_id('user', n), :now FROM generate_series(0, :member_count - 1) n;
UPDATE servers SET member_count = member_count + :member_count WHERE id = :server_id;

INSERT INTO roles (id, server_id, name, position, permissions)
SELECT pg_temp.get_id('role', n), :server_id, 'Role ' || n, n + 10, 0 FROM generate_series(0, :channel_count / 2 - 1) n;
INSERT INTO member_roles (server_id, user_id, role_id)
SELECT :server_id, pg_temp.get_id('user', n), pg_temp.get_id('role', (n + k) % (:channel_count / 2))
FROM generate_series(0, :member_count - 1) n, generate_series(0, 1) k;

INSERT INTO channels (id, server_id, type, name, position)
SELECT pg_temp.get_id('channel', n), :server_id, 'text', 'channel-' || n, n + 10 FROM generate_series(1, :channel_count) n;
INSERT INTO permission_overrides (channel_id, role_id, allow, deny)
SELECT pg_temp.get_id('channel', n), pg_temp.get_id('role', (n + k) % (:channel_count / 2)), 0, 0
FROM generate_series(1, :channel_count) n, generate_series(0, 1) k;

INSERT INTO audit_entries (server_id, actor_id, action, target_id, detail, created_at)
SELECT :server_id, pg_temp.get_id('user', n % :member_count), e.action, e.target_id, e.detail, :now
FROM generate_series(1, :message_count / 10) n, (SELECT * FROM audit_entries ORDER BY sequence LIMIT 1) e;
INSERT INTO invites (code, server_id, creator_id)
SELECT 'grown' || n, :server_id, pg_temp.get_id('user', n) FROM generate_series(1, :channel_count) n;
INSERT INTO bans (server_id, user_id, moderator_id, created_at)
SELECT :server_id, pg_temp.get_id('user', :member_count + n), :owner_id, :now FROM generate_series(1, :channel_count) n;
INSERT INTO relationships (user_id, other_id, type, created_at)
SELECT pair.*, 'friend', :now
FROM generate_series(1, :channel_count) n,
    LATERAL (VALUES (:owner_id, pg_temp.get_id('user', n)), (pg_temp.get_id('user', n), :owner_id)) pair;

-- Every tenth message mentions everyone. Building the text index afterwards is faster.
DROP INDEX messages_by_text;
INSERT INTO messages (channel_id, sequence, author_id, client_id, content, mention_ids, created_at)
SELECT c.id, c.last_sequence + n, pg_temp.get_id('user', n % :member_count), pg_temp.get_id('client', n),
    (ARRAY['ranked tonight?', 'gg well played', 'need a healer'])[n % 3 + 1] || ' ' || n,
    CASE WHEN n % 10 = 0 THEN ARRAY[c.id] END, :now
FROM channels c, generate_series(1, :message_count) n WHERE c.id = :channel_id;
INSERT INTO message_mentions (channel_id, target_id, sequence, author_id)
SELECT channel_id, channel_id, sequence, author_id FROM messages WHERE channel_id = ANY(mention_ids);
UPDATE channels SET last_sequence = last_sequence + :message_count WHERE id = :channel_id;
CREATE INDEX messages_by_text ON messages USING gin (channel_id, search_text gin_trgm_ops);
ANALYZE;

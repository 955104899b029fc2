UPDATE users SET email = id || '@invalid', username = left(replace(id::text, '-', ''), 32) WHERE email = '';
DROP INDEX users_email_key, users_username_key;
ALTER TABLE users DROP COLUMN is_bot, DROP COLUMN suspended_until, ADD UNIQUE (email);
CREATE UNIQUE INDEX users_username_key ON users (lower(username)) WHERE username <> '';

-- A bot and an erased account are rows of users, so that they can be authors. Neither has an email
-- address, and their names are not usernames: they are not unique and cannot be looked up.
ALTER TABLE users
    DROP CONSTRAINT users_email_key,
    ADD COLUMN is_bot boolean NOT NULL GENERATED ALWAYS AS (appearance ? 'isBot') STORED,
    ADD COLUMN suspended_until timestamptz;
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email <> '';
DROP INDEX users_username_key;
CREATE UNIQUE INDEX users_username_key ON users (lower(username)) WHERE username <> '' AND email <> '';

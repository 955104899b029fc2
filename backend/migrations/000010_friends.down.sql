DROP FUNCTION can_message, is_blocked, are_friends;
DROP TABLE relationships;
ALTER TABLE users DROP COLUMN dm_policy, DROP COLUMN chosen_presence, DROP COLUMN presence;

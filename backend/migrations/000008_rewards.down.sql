DROP TABLE ownerships, quest_progress, token_ledger;
ALTER TABLE users DROP COLUMN token_balance, DROP COLUMN appearance;

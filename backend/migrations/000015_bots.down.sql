DROP TABLE flow_named_users, flow_targets, flow_runs, bot_interactions, bot_installations, flow_versions, bots;
DROP FUNCTION is_bot_active, update_has_keyword_flows, discard_message_components CASCADE;
ALTER TABLE messages DROP COLUMN components;
ALTER TABLE servers DROP COLUMN has_keyword_flows;
ALTER TABLE memberships DROP COLUMN is_bot;
ALTER TABLE roles DROP COLUMN bot_id;

-- Erasing an account deletes the server icons that it uploaded.
ALTER TABLE servers ADD COLUMN icon_uploader_id uuid REFERENCES users;
CREATE INDEX ON servers (icon_uploader_id) WHERE icon_uploader_id IS NOT NULL;

UPDATE servers s SET icon_uploader_id = (
    SELECT a.actor_id FROM audit_entries a
    WHERE a.server_id = s.id AND a.action = 'server_icon_update'
    ORDER BY a.sequence DESC LIMIT 1
)
WHERE s.icon_id IS NOT NULL;

ALTER TABLE servers DROP COLUMN icon_uploader_id;

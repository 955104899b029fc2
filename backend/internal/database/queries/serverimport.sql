-- name: GetImportByClientID :one
SELECT i.server_id, i.summary
FROM servers s
JOIN server_imports i ON i.server_id = s.id
WHERE s.owner_id = @owner_id AND s.client_id = @client_id;

-- name: CreateImport :exec
INSERT INTO server_imports (server_id, template_code, summary) VALUES (@server_id, @template_code, @summary);

-- name: CopyRoles :copyfrom
INSERT INTO roles (id, server_id, name, color, position, permissions) VALUES ($1, $2, $3, $4, $5, $6);

-- name: CopyCategories :copyfrom
INSERT INTO categories (id, server_id, name, position) VALUES ($1, $2, $3, $4);

-- name: CopyChannels :copyfrom
INSERT INTO channels (id, server_id, category_id, type, name, topic, slow_mode_sec, position)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: CopyOverrides :copyfrom
INSERT INTO permission_overrides (channel_id, role_id, allow, deny) VALUES ($1, $2, $3, $4);

-- name: GetRole :one
SELECT * FROM roles WHERE id = @id AND server_id = @server_id;

-- name: RaiseRoles :execrows
-- Frees position 1 by raising every role except @everyone.
UPDATE roles SET position = position + 1 WHERE server_id = @server_id AND id <> server_id;

-- name: UpdateRole :exec
UPDATE roles SET name = @name, color = @color, permissions = @permissions WHERE id = @id;

-- name: DeleteRole :exec
DELETE FROM roles WHERE id = @id;

-- name: ReorderRoles :exec
-- ids is ordered from the highest role.
UPDATE roles SET position = cardinality(@ids::uuid[]) + 1 - array_position(@ids::uuid[], id)
WHERE id = ANY(@ids::uuid[]);

-- name: AssignRole :execrows
INSERT INTO member_roles (server_id, user_id, role_id) VALUES (@server_id, @user_id, @role_id)
ON CONFLICT DO NOTHING;

-- name: UnassignRole :execrows
DELETE FROM member_roles WHERE server_id = @server_id AND user_id = @user_id AND role_id = @role_id;

-- name: SearchNewestMembers :many
SELECT m.user_id, m.sequence
FROM memberships m
JOIN users u ON u.id = m.user_id
WHERE m.server_id = @server_id AND m.sequence < @bound_sequence
    AND (strpos(lower(u.username), @search::text) > 0 OR strpos(m.nickname_key, @search::text) > 0)
ORDER BY m.sequence DESC
LIMIT @row_limit;

-- name: SearchOldestMembers :many
SELECT m.user_id, m.sequence
FROM memberships m
JOIN users u ON u.id = m.user_id
WHERE m.server_id = @server_id AND m.sequence > @bound_sequence
    AND (strpos(lower(u.username), @search::text) > 0 OR strpos(m.nickname_key, @search::text) > 0)
ORDER BY m.sequence
LIMIT @row_limit;

-- name: ListMembers :many
-- Returns those of user_ids who are members, in the order of user_ids.
SELECT sqlc.embed(member_access), u.username, u.appearance, m.joined_at
FROM member_access
JOIN memberships m ON m.server_id = member_access.server_id AND m.user_id = member_access.user_id
JOIN users u ON u.id = m.user_id
WHERE member_access.server_id = @server_id AND member_access.user_id = ANY(@user_ids::uuid[])
ORDER BY array_position(@user_ids::uuid[], m.user_id);

-- name: SetNickname :exec
UPDATE memberships SET nickname = @nickname, nickname_key = @nickname_key
WHERE server_id = @server_id AND user_id = @user_id;

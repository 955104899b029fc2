-- name: GetTicketConfig :one
SELECT * FROM ticket_configs WHERE server_id = @server_id;

-- name: SetTicketConfig :exec
INSERT INTO ticket_configs (server_id, panel_channel_id, staff_role_id, button_label)
VALUES (@server_id, @panel_channel_id, @staff_role_id, @button_label)
ON CONFLICT (server_id) DO UPDATE SET
    panel_channel_id = excluded.panel_channel_id,
    staff_role_id = excluded.staff_role_id,
    button_label = excluded.button_label;

-- name: DeleteTicketConfig :execrows
DELETE FROM ticket_configs WHERE server_id = @server_id;

-- name: SetTicketStaff :exec
WITH deleted AS (
    DELETE FROM permission_overrides
    WHERE channel_id = ANY(@channel_ids::uuid[]) AND role_id NOT IN (@server_id::uuid, @staff_role_id::uuid)
)
INSERT INTO permission_overrides (channel_id, role_id, allow, deny)
SELECT unnest(@channel_ids::uuid[]), @staff_role_id::uuid, @allow, 0
ON CONFLICT DO NOTHING;

-- name: GetOpenTicket :one
SELECT * FROM tickets WHERE server_id = @server_id AND opener_id = @opener_id AND status = 'open';

-- name: GetTicketTotals :one
SELECT
    (count(*) FILTER (WHERE status = 'open'))::integer AS open_count,
    coalesce(max(number) + 1, 1)::integer AS next_number
FROM tickets WHERE server_id = @server_id;

-- name: CreateTicket :one
INSERT INTO tickets (server_id, channel_id, opener_id, number, opened_at)
VALUES (@server_id, @channel_id, @opener_id, @number, @now)
RETURNING *;

-- name: CloseTicket :one
UPDATE tickets SET status = 'closed', closed_at = @now::timestamptz WHERE channel_id = @channel_id::uuid RETURNING *;

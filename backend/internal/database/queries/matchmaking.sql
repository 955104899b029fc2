-- name: HasMatchTicket :one
SELECT EXISTS (SELECT FROM match_tickets WHERE user_id = @user_id AND client_id = @client_id);

-- name: CancelMatchTicket :exec
UPDATE match_tickets SET status = 'cancelled' WHERE user_id = @user_id AND status = 'queued';

-- name: CreateMatchTicket :exec
INSERT INTO match_tickets (user_id, client_id, game_id, tier_index, team_size, region, player_name, queued_at, expires_at)
VALUES (@user_id, @client_id, @game_id, @tier_index, @team_size, @region, @player_name, @now, @expires_at);

-- name: ListPoolTickets :many
SELECT * FROM match_tickets
WHERE status = 'queued' AND game_id = @game_id AND team_size = @team_size AND expires_at > @now
ORDER BY sequence;

-- name: LockQueuedTickets :many
-- A ticket that a concurrent transaction cancels or expires is left out once that has committed.
SELECT id FROM match_tickets WHERE id = ANY(@ids::uuid[]) AND status = 'queued' ORDER BY id FOR UPDATE;

-- name: CreateMatch :exec
INSERT INTO matches (id, game_id, created_at, occupied_at) VALUES (@id, @game_id, @now, @now);

-- name: MarkTicketsMatched :exec
UPDATE match_tickets SET status = 'matched', match_id = @match_id::uuid WHERE id = ANY(@ids::uuid[]);

-- name: ExpireMatchTickets :many
UPDATE match_tickets SET status = 'expired'
WHERE id IN (SELECT t.id FROM match_tickets t WHERE t.status = 'queued' AND t.expires_at <= @now FOR UPDATE SKIP LOCKED)
RETURNING id, user_id, game_id;

-- name: CountQueuedTickets :many
SELECT game_id, team_size, count(*)::integer AS ticket_count
FROM match_tickets WHERE status = 'queued' GROUP BY game_id, team_size;

-- name: ListLatestTicketPerGame :many
SELECT * FROM match_tickets
WHERE id IN (
    SELECT DISTINCT ON (t.game_id) t.id FROM match_tickets t WHERE t.user_id = @user_id ORDER BY t.game_id, t.sequence DESC
)
ORDER BY sequence DESC;

-- name: GetLatestOpenMatchID :one
SELECT m.id FROM matches m
JOIN channel_members c ON c.channel_id = m.id
WHERE c.user_id = @user_id
ORDER BY m.created_at DESC
LIMIT 1;

-- name: ListOpenMatchMembers :many
SELECT t.game_id, t.tier_index, t.player_name, u.id AS user_id, u.username, u.appearance
FROM match_tickets t
JOIN matches m ON m.id = t.match_id
JOIN users u ON u.id = t.user_id
WHERE m.id = @match_id AND m.occupied_at IS NOT NULL
ORDER BY t.sequence;

-- name: MarkOccupiedMatches :exec
UPDATE matches SET occupied_at = @now::timestamptz
WHERE occupied_at IS NOT NULL AND id IN (SELECT channel_id FROM voice_participants);

-- name: CloseEmptyMatches :many
WITH closed AS (
    UPDATE matches SET occupied_at = NULL WHERE occupied_at <= @empty_since::timestamptz RETURNING matches.id
)
DELETE FROM channels WHERE channels.id IN (SELECT closed.id FROM closed) RETURNING channels.id;

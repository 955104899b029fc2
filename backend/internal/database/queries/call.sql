-- name: CreateCall :one
-- Returns no row when the thread has an active call.
INSERT INTO calls (id, channel_id, caller_id, is_video, status, started_at, ringing_ids)
VALUES (@id, @channel_id, @caller_id, @is_video, 'ringing', @now, ARRAY(
    SELECT m.user_id FROM channel_members m
    WHERE m.channel_id = @channel_id AND m.user_id <> @caller_id AND NOT is_blocked(m.user_id, @caller_id)
))
ON CONFLICT (channel_id) WHERE ended_at IS NULL DO NOTHING
RETURNING *;

-- name: LockActiveCall :one
SELECT sqlc.embed(calls), channels.type AS channel_type
FROM calls JOIN channels ON channels.id = calls.channel_id
WHERE calls.channel_id = @channel_id AND calls.ended_at IS NULL
FOR UPDATE OF calls;

-- name: ListVoiceUserIDs :many
SELECT user_id FROM voice_participants WHERE channel_id = @channel_id;

-- name: UpdateCall :exec
UPDATE calls
SET status = @status, ringing_ids = @ringing_ids, was_occupied = @was_occupied, answered_at = @answered_at, ended_at = @ended_at
WHERE id = @id;

-- name: ListActiveCallChannelIDs :many
SELECT channel_id FROM calls WHERE ended_at IS NULL;

-- name: ListLatestCalls :many
SELECT DISTINCT ON (channel_id) * FROM calls
WHERE channel_id = ANY(@channel_ids::uuid[])
ORDER BY channel_id, ended_at DESC NULLS FIRST;

-- name: SetCallEntry :one
UPDATE messages SET call = @call, revision = revision + 1
WHERE author_id = @caller_id AND client_id = @call_id AND deleted_at IS NULL
RETURNING *;

-- name: CreateReport :one
INSERT INTO reports (reporter_id, target_type, target_id, subject_id, reason, note, snapshot, created_at)
VALUES (@reporter_id, @target_type, @target_id, @subject_id, @reason, @note, @snapshot, @now)
RETURNING *;

-- name: GetRepeatedReport :one
SELECT * FROM reports
WHERE reporter_id = @reporter_id AND target_id = @target_id AND status = 'open' AND reason = @reason
    AND note IS NOT DISTINCT FROM sqlc.narg(note) AND snapshot = @snapshot
LIMIT 1;

-- name: ListReportsOfReporter :many
-- A report about a bot shows the bot and not its owner.
SELECT sqlc.embed(r), shown.id AS user_id, shown.username, shown.appearance
FROM reports r
JOIN users shown ON shown.id = coalesce((r.snapshot ->> 'botId')::uuid, r.subject_id)
WHERE r.reporter_id = @reporter_id AND r.sequence < @before_sequence
ORDER BY r.sequence DESC
LIMIT @row_limit;

-- name: RetainAttachments :many
UPDATE attachments SET retained_until = greatest(retained_until, @retained_until::timestamptz)
WHERE message_id = @message_id::uuid
RETURNING id;

-- name: ListChannelNames :many
SELECT name FROM channels WHERE server_id = @server_id AND type <> 'ticket' ORDER BY position, id;

-- name: EraseSafetyData :exec
-- Removes what reports keep of an account besides its id and the text of its messages. It reads
-- flow_named_users, so it precedes DeleteMessagesNamingUser.
WITH profile_reports AS (
    UPDATE reports SET snapshot = '{}' WHERE target_type = 'user' AND subject_id = @user_id::uuid RETURNING reports.id
), naming_reports AS (
    UPDATE reports SET snapshot = snapshot - 'content' - 'components'
    FROM flow_named_users named JOIN messages m ON m.author_id = named.bot_id AND m.client_id = named.client_id
    WHERE named.user_id = @user_id::uuid AND reports.target_type = 'message' AND reports.target_id = m.id
    RETURNING reports.id
), removed_contents AS (
    UPDATE safety_actions SET removed_content = NULL
    WHERE report_id IN (SELECT profile_reports.id FROM profile_reports UNION ALL SELECT naming_reports.id FROM naming_reports)
), uploads AS (
    UPDATE attachments SET retained_until = NULL WHERE uploader_id = @user_id::uuid AND retained_until IS NOT NULL
)
DELETE FROM reviewers WHERE reviewers.user_id = @user_id::uuid;

-- name: GetOwnedBot :one
SELECT owner_id::uuid, description FROM bots WHERE id = @id AND owner_id IS NOT NULL;

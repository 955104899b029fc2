-- name: GrantReviewer :execrows
INSERT INTO reviewers (user_id, granted_at)
SELECT users.id, @now FROM users WHERE email = @email AND email <> ''
ON CONFLICT (user_id) DO UPDATE SET granted_at = reviewers.granted_at;

-- name: RevokeReviewer :execrows
DELETE FROM reviewers WHERE user_id IN (SELECT users.id FROM users WHERE email = @email);

-- name: GetReviewerByRefreshToken :one
SELECT u.id, u.username
FROM refresh_tokens t
JOIN sessions s ON s.id = t.session_id
JOIN reviewers r ON r.user_id = s.user_id
JOIN users u ON u.id = s.user_id
WHERE t.token_hash = sha256(@refresh_token::bytea) AND t.generation = s.generation
    AND s.expires_at > @now AND s.created_at > @signed_in_after;

-- name: ListReportQueue :many
-- Open reports are oldest first, and the others newest first. A reviewer sees none about themselves.
SELECT sqlc.embed(r), subject.username AS subject_name, coalesce(reporter.username, '')::text AS reporter_name
FROM reports r
JOIN users subject ON subject.id = r.subject_id
LEFT JOIN users reporter ON reporter.id = r.reporter_id
WHERE r.id IN (
    (
        SELECT oldest.id FROM reports oldest
        WHERE @status::text = 'open' AND oldest.status = 'open' AND oldest.subject_id <> @reviewer_id
            AND oldest.sequence > coalesce(sqlc.narg(cursor)::bigint, 0)
        ORDER BY oldest.sequence LIMIT @row_limit
    ) UNION ALL (
        SELECT newest.id FROM reports newest
        WHERE @status::text <> 'open' AND newest.status = @status::text AND newest.subject_id <> @reviewer_id
            AND newest.sequence < coalesce(sqlc.narg(cursor)::bigint, 9223372036854775807)
        ORDER BY newest.sequence DESC LIMIT @row_limit
    )
)
ORDER BY CASE WHEN r.status = 'open' THEN r.sequence ELSE -r.sequence END;

-- name: CountOpenReports :one
SELECT count(*) FROM reports WHERE status = 'open' AND subject_id <> @reviewer_id;

-- name: GetReportForReview :one
SELECT sqlc.embed(r), sqlc.embed(subject), coalesce(reporter.username, '')::text AS reporter_name
FROM reports r
JOIN users subject ON subject.id = r.subject_id
LEFT JOIN users reporter ON reporter.id = r.reporter_id
WHERE r.id = @id AND r.subject_id <> @reviewer_id;

-- name: LockReportsOfTarget :exec
SELECT FROM reports WHERE target_id = (SELECT r.target_id FROM reports r WHERE r.id = @id) ORDER BY sequence FOR UPDATE;

-- name: ListReportsOfSubject :many
SELECT * FROM reports WHERE subject_id = @subject_id AND id <> @excluded_id ORDER BY sequence DESC LIMIT @row_limit;

-- name: GetMessageLocation :one
SELECT c.type, c.name, coalesce(s.name, '')::text AS server_name
FROM channels c LEFT JOIN servers s ON s.id = c.server_id
WHERE c.id = @id;

-- name: ListAttachmentsByID :many
SELECT * FROM attachments WHERE id = ANY(@ids::uuid[]) ORDER BY position;

-- name: GetReportState :one
SELECT
    (CASE r.target_type
        WHEN 'message' THEN EXISTS (SELECT FROM messages m WHERE m.id = r.target_id AND m.deleted_at IS NULL)
        WHEN 'server' THEN EXISTS (SELECT FROM servers s WHERE s.id = r.target_id AND s.removed_at IS NULL)
        ELSE EXISTS (
            SELECT FROM users u WHERE u.id = r.target_id AND (u.bio <> '' OR u.status_text <> '' OR u.appearance ? 'avatarUrl')
        )
    END)::boolean AS is_target_present,
    ARRAY(SELECT a.kind FROM safety_actions a WHERE a.report_ids @> ARRAY[r.id] AND a.reverted_at IS NULL)::text[] AS applied_kinds
FROM reports r WHERE r.id = @id;

-- name: ListAffectedReportIDs :many
-- The report, and the open ones that need no decision of their own: all reports of a removed target,
-- or else those of the same message text.
SELECT other.id
FROM reports r JOIN reports other ON other.target_id = r.target_id AND other.target_type = r.target_type
WHERE r.id = @id AND (other.id = r.id OR other.status = 'open' AND (
    @is_target_removed::boolean OR r.target_type = 'message' AND other.snapshot = r.snapshot
));

-- name: CreateSafetyAction :exec
INSERT INTO safety_actions (
    report_id, report_ids, reviewer_id, kind, note, notice_id, suspended_until, removed_content, created_at
) VALUES (
    @report_id, @report_ids, @reviewer_id, @kind, @note, @notice_id, @suspended_until, @removed_content, @now
);

-- name: GetSafetyAction :one
SELECT * FROM safety_actions WHERE id = @id AND report_id = @report_id;

-- name: MarkSafetyActionReverted :exec
UPDATE safety_actions SET reverted_at = @now::timestamptz, reverted_by = @reviewer_id::uuid WHERE id = @id;

-- name: WithdrawNotice :one
DELETE FROM notices WHERE id = @id RETURNING user_id;

-- name: UpdateReportStatuses :many
-- A report's status follows from its actions that stand. Returns the reports whose status changed.
WITH derived AS (
    SELECT r.id, CASE
        WHEN count(a.id) = 0 THEN 'open' WHEN bool_and(a.kind = 'dismiss') THEN 'dismissed' ELSE 'actioned'
    END AS status
    FROM reports r LEFT JOIN safety_actions a ON a.report_ids @> ARRAY[r.id] AND a.reverted_at IS NULL
    WHERE r.id = ANY(@ids::uuid[])
    GROUP BY r.id
)
UPDATE reports
SET status = derived.status, resolved_at = CASE WHEN derived.status <> 'open' THEN @now::timestamptz END
FROM derived
WHERE reports.id = derived.id AND reports.status <> derived.status
RETURNING reports.id, reports.reporter_id;

-- name: ListSafetyActions :many
SELECT
    sqlc.embed(a), r.target_type, r.sequence AS report_number, subject.username AS subject_name,
    reviewer.username AS reviewer_name, coalesce(reverter.username, '')::text AS reverter_name
FROM safety_actions a
JOIN reports r ON r.id = a.report_id
JOIN users subject ON subject.id = r.subject_id
JOIN users reviewer ON reviewer.id = a.reviewer_id
LEFT JOIN users reverter ON reverter.id = a.reverted_by
WHERE a.sequence < @before_sequence AND r.subject_id <> @reviewer_id
    AND (sqlc.narg(subject_id)::uuid IS NULL OR r.subject_id = sqlc.narg(subject_id))
ORDER BY a.sequence DESC
LIMIT @row_limit;

-- name: UpdateSuspension :exec
UPDATE users SET suspended_until = (
    SELECT max(a.suspended_until) FROM safety_actions a JOIN reports r ON r.id = a.report_id
    WHERE r.subject_id = users.id AND a.reverted_at IS NULL
)
WHERE users.id = @user_id;

-- name: LockUndeletedMessage :one
SELECT * FROM messages WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: RemoveMessage :exec
UPDATE messages SET content = '', deleted_at = @now::timestamptz, revision = revision + 1 WHERE id = @id;

-- name: RestoreMessage :exec
WITH attached AS (
    UPDATE attachments SET channel_id = m.channel_id, message_id = m.id
    FROM messages m
    WHERE m.id = @id AND attachments.id = ANY(@attachment_ids::uuid[]) AND attachments.retained_until IS NOT NULL
    RETURNING attachments.id
)
UPDATE messages
SET content = @content, components = @components, reply_to_id = @reply_to_id, mention_ids = @mention_ids,
    attachment_count = (SELECT count(*) FROM attached), deleted_at = NULL, revision = revision + 1
WHERE messages.id = @id;

-- name: ClearProfile :exec
UPDATE users SET bio = '', status_text = '', appearance = appearance - 'avatarUrl' WHERE id = @id;

-- name: RestoreProfile :exec
-- Keeps what the user has written since.
UPDATE users SET bio = coalesce(nullif(bio, ''), @bio::text), status_text = coalesce(nullif(status_text, ''), @status_text::text)
WHERE id = @id;

-- name: SetServerRemoval :one
UPDATE servers SET removed_at = @removed_at WHERE id = @id RETURNING *;

-- name: ListMemberIDs :many
SELECT user_id FROM memberships WHERE server_id = @server_id;

-- name: DeleteRemovedServers :many
DELETE FROM servers WHERE removed_at <= @cutoff::timestamptz RETURNING icon_id;

-- name: ClearRemovedContent :exec
UPDATE safety_actions SET removed_content = NULL WHERE removed_content IS NOT NULL AND created_at <= @cutoff;

-- name: DeleteOldReports :exec
-- A report stays while its suspension lasts.
DELETE FROM reports
WHERE resolved_at <= @cutoff::timestamptz AND NOT EXISTS (
    SELECT FROM safety_actions a WHERE a.report_id = reports.id AND a.reverted_at IS NULL AND a.suspended_until > @cutoff::timestamptz
);

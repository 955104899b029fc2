-- name: CreateAttachment :one
INSERT INTO attachments (id, channel_id, uploader_id, name, kind, content_type, size_bytes, width, height, created_at)
VALUES (@id, @channel_id::uuid, @uploader_id, @name, @kind, @content_type, @size_bytes, @width, @height, @now)
RETURNING *;

-- name: GetAttachment :one
SELECT * FROM attachments WHERE id = @id AND channel_id IS NOT NULL;

-- name: AttachUploads :execrows
UPDATE attachments SET message_id = @message_id::uuid, position = array_position(@ids::uuid[], id)
WHERE id = ANY(@ids::uuid[]) AND channel_id = @channel_id::uuid AND uploader_id = @uploader_id AND message_id IS NULL;

-- name: ListAttachments :many
SELECT * FROM attachments WHERE message_id = ANY(@ids::uuid[]) ORDER BY position;

-- name: DiscardUnsentAttachments :exec
UPDATE attachments SET channel_id = NULL WHERE message_id IS NULL AND channel_id IS NOT NULL AND created_at < @cutoff;

-- name: ListDiscardedAttachments :many
SELECT id FROM attachments WHERE channel_id IS NULL AND (retained_until > @now::timestamptz) IS NOT TRUE LIMIT @row_limit;

-- name: DeleteAttachment :exec
DELETE FROM attachments WHERE id = @id;

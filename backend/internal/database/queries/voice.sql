-- name: LockVoiceUser :exec
-- Serializes the joins of one user.
SELECT 1 FROM users WHERE id = @user_id FOR NO KEY UPDATE;

-- name: AdvanceVoiceRoom :exec
-- Locks the room until the commit and gives it a new revision.
INSERT INTO voice_rooms (channel_id, revision) VALUES (@channel_id, 1)
ON CONFLICT (channel_id) DO UPDATE SET revision = voice_rooms.revision + 1;

-- name: ListVoiceRooms :many
-- One statement, so that each revision matches its participants.
SELECT r.channel_id, r.revision, c.server_id, (
    SELECT coalesce(json_agg(json_build_object(
        'id', p.id,
        'user', json_build_object('id', u.id, 'username', u.username, 'appearance', u.appearance),
        'canSpeak', p.can_speak,
        'flags', json_build_object(
            'isMuted', p.is_muted, 'isDeafened', p.is_deafened, 'isSharingScreen', p.is_sharing_screen,
            'isCameraOn', p.is_camera_on
        )
    ) ORDER BY p.sequence), '[]')
    FROM voice_participants p
    JOIN users u ON u.id = p.user_id
    WHERE p.channel_id = r.channel_id
)::json AS participants
FROM voice_rooms r
JOIN channels c ON c.id = r.channel_id
WHERE r.channel_id = ANY(@channel_ids::uuid[]);

-- name: GetVoiceParticipantByUser :one
SELECT * FROM voice_participants WHERE user_id = @user_id;

-- name: CountVoiceParticipants :one
SELECT count(*) FROM voice_participants WHERE channel_id = @channel_id;

-- name: CreateVoiceParticipant :one
INSERT INTO voice_participants (
    channel_id, user_id, session_id, can_speak, is_muted, is_deafened, is_sharing_screen, is_camera_on, expires_at
) VALUES (
    @channel_id, @user_id, @session_id, @can_speak, @is_muted, @is_deafened, @is_sharing_screen, @is_camera_on, @expires_at
)
RETURNING id;

-- name: ExtendVoiceParticipant :one
-- The lock makes concurrent renewals see each other's deadline, so no time is counted twice.
WITH previous AS (
    SELECT v.id, v.expires_at FROM voice_participants v WHERE v.id = @id AND v.session_id = @session_id FOR UPDATE
)
UPDATE voice_participants SET expires_at = greatest(previous.expires_at, @expires_at::timestamptz)
FROM previous
WHERE voice_participants.id = previous.id
RETURNING sqlc.embed(voice_participants), previous.expires_at AS previous_expires_at;

-- name: SetVoiceFlags :exec
UPDATE voice_participants
SET is_muted = @is_muted, is_deafened = @is_deafened, is_sharing_screen = @is_sharing_screen, is_camera_on = @is_camera_on
WHERE id = @id;

-- name: SetVoiceCanSpeak :exec
UPDATE voice_participants SET can_speak = @can_speak WHERE id = @id;

-- name: DeleteVoiceParticipant :exec
DELETE FROM voice_participants WHERE id = @id;

-- name: ListExpiredVoiceParticipants :many
SELECT * FROM voice_participants WHERE expires_at <= @now;

-- name: ListVoiceParticipantsByTopic :many
SELECT p.*
FROM voice_participants p
JOIN channels c ON c.id = p.channel_id
WHERE @topic_id::uuid IN (p.session_id, p.user_id, p.channel_id, c.server_id);

-- name: GetVoiceSignalRecipient :one
SELECT recipient.session_id
FROM voice_participants sender
JOIN voice_participants recipient ON recipient.channel_id = sender.channel_id
WHERE sender.id = @sender_id AND sender.session_id = @session_id AND recipient.id = @recipient_id;

-- name: ListVoiceVolumes :many
SELECT target_user_id, volume FROM voice_settings WHERE user_id = @user_id AND volume <> 100;

-- name: SetVoiceVolume :exec
INSERT INTO voice_settings (user_id, target_user_id, volume) VALUES (@user_id, @target_user_id, @volume)
ON CONFLICT (user_id, target_user_id) DO UPDATE SET volume = excluded.volume;

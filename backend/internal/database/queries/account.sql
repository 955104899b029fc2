-- name: ScheduleErasure :exec
UPDATE users SET erases_at = @erases_at::timestamptz, presence = 'offline' WHERE id = @id;

-- name: ListRelatedUserIDs :many
-- The users who list the user as a friend or a request.
SELECT user_id FROM relationships WHERE other_id = @user_id AND type <> 'blocked';

-- name: ListServersWithOwner :many
SELECT s.id, s.name, s.icon_id, s.owner_id, s.removed_at
FROM memberships m
JOIN servers s ON s.id = m.server_id
WHERE m.user_id = @user_id
ORDER BY m.sequence;

-- name: FindSuccessor :one
-- The highest-ranked, longest-standing member who is a person, and neither deleted nor suspended.
WITH ranked AS (
    SELECT m.user_id, r.position AS rank, m.sequence
    FROM roles r
    JOIN member_roles mr ON mr.role_id = r.id
    JOIN memberships m ON m.server_id = mr.server_id AND m.user_id = mr.user_id
    JOIN users u ON u.id = m.user_id
    WHERE r.server_id = @server_id AND u.id <> @owner_id AND u.email <> '' AND u.erases_at IS NULL
        AND (u.suspended_until > @now::timestamptz) IS NOT TRUE
    ORDER BY r.position DESC, m.sequence
    LIMIT 1
), earliest AS (
    SELECT m.user_id FROM memberships m
    JOIN users u ON u.id = m.user_id
    WHERE m.server_id = @server_id AND u.id <> @owner_id AND u.email <> '' AND u.erases_at IS NULL
        AND (u.suspended_until > @now::timestamptz) IS NOT TRUE
    ORDER BY m.sequence
    LIMIT 1
), unavailable AS (
    -- A member who cannot sign in comes last. A deleted one passes the server on unless they return.
    SELECT m.user_id FROM users u
    JOIN memberships m ON m.user_id = u.id AND m.server_id = @server_id
    WHERE u.id <> @owner_id AND u.email <> ''
    ORDER BY m.sequence
    LIMIT 1
)
SELECT id, username, appearance FROM users
WHERE id = coalesce((SELECT user_id FROM ranked), (SELECT user_id FROM earliest), (SELECT user_id FROM unavailable));

-- name: ListUsersDueForErasure :many
SELECT id FROM users WHERE erases_at <= @now::timestamptz ORDER BY erases_at;

-- name: AnonymizeUser :one
-- Returns no row when the account was restored. The avatar stays until its object is deleted.
UPDATE users
SET email = '', username = 'Deleted user', bio = '', status_text = '', locale = 'en', token_balance = 0,
    disabled_notifications = DEFAULT, dm_policy = DEFAULT, chosen_presence = DEFAULT, presence = DEFAULT,
    suspended_until = NULL,
    appearance = jsonb_strip_nulls(jsonb_build_object('isDeleted', true, 'avatarUrl', appearance -> 'avatarUrl'))
WHERE id = @id AND erases_at <= @now::timestamptz
RETURNING appearance;

-- name: DeleteUserRows :exec
WITH deleted_sessions AS (DELETE FROM sessions WHERE sessions.user_id = @user_id),
    deleted_identities AS (DELETE FROM social_identities WHERE social_identities.user_id = @user_id),
    deleted_links AS (DELETE FROM linked_accounts WHERE linked_accounts.user_id = @user_id),
    deleted_relationships AS (DELETE FROM relationships WHERE @user_id IN (relationships.user_id, relationships.other_id)),
    deleted_volumes AS (DELETE FROM voice_settings WHERE @user_id IN (voice_settings.user_id, voice_settings.target_user_id)),
    deleted_invites AS (DELETE FROM invites WHERE invites.creator_id = @user_id),
    deleted_overrides AS (DELETE FROM permission_overrides WHERE permission_overrides.user_id = @user_id),
    deleted_mutes AS (DELETE FROM mutes WHERE mutes.user_id = @user_id),
    deleted_warnings AS (DELETE FROM warnings WHERE warnings.user_id = @user_id),
    deleted_bans AS (DELETE FROM bans WHERE bans.user_id = @user_id),
    deleted_notices AS (DELETE FROM notices WHERE notices.user_id = @user_id),
    deleted_ledger AS (DELETE FROM token_ledger WHERE token_ledger.user_id = @user_id),
    deleted_progress AS (DELETE FROM quest_progress WHERE quest_progress.user_id = @user_id),
    deleted_ownerships AS (DELETE FROM ownerships WHERE ownerships.user_id = @user_id),
    deleted_tickets AS (DELETE FROM match_tickets WHERE match_tickets.user_id = @user_id),
    deleted_reactions AS (DELETE FROM reactions WHERE reactions.user_id = @user_id)
DELETE FROM read_states WHERE read_states.user_id = @user_id;

-- name: DetachUploadsFromMessages :exec
-- A message that consisted only of uploads is deleted with them.
UPDATE messages
SET attachment_count = 0, revision = revision + 1,
    deleted_at = CASE WHEN content = '' THEN @now::timestamptz END
WHERE id IN (SELECT message_id FROM attachments WHERE uploader_id = @user_id) AND deleted_at IS NULL;

-- name: DiscardUploads :exec
UPDATE attachments SET channel_id = NULL, message_id = NULL, name = '' WHERE uploader_id = @user_id;

-- name: DeleteAbandonedThreads :exec
-- Deletes the user's DMs and groups in which no other account remains.
DELETE FROM channels
WHERE channels.type IN ('dm', 'group')
    AND channels.id IN (SELECT own.channel_id FROM channel_members own WHERE own.user_id = @user_id)
    AND NOT EXISTS (
        SELECT FROM channel_members other JOIN users u ON u.id = other.user_id
        WHERE other.channel_id = channels.id AND u.email <> ''
    );

-- name: ListThreadIDs :many
SELECT m.channel_id FROM channel_members m JOIN dm_threads USING (channel_id) WHERE m.user_id = @user_id;

-- name: LeaveGroupsAndMatches :exec
-- The user stays in a DM, where the other member sees "Deleted user".
DELETE FROM channel_members m USING channels c WHERE c.id = m.channel_id AND m.user_id = @user_id AND c.type <> 'dm';

-- name: CompleteErasure :exec
UPDATE users SET erases_at = NULL, appearance = appearance - 'avatarUrl' WHERE id = @id;

-- name: ListUploads :many
SELECT id, name FROM attachments WHERE uploader_id = @user_id AND channel_id IS NOT NULL ORDER BY created_at, id;

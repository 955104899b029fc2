CREATE OR REPLACE FUNCTION are_friends(a uuid, b uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM relationships WHERE user_id = a AND other_id = b AND type = 'friend')
$$;

CREATE OR REPLACE FUNCTION can_message(sender uuid, recipient uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT are_friends(sender, recipient) OR (
        sender <> recipient
        AND NOT is_blocked(sender, recipient)
        AND EXISTS (SELECT FROM users WHERE id = recipient AND dm_policy = 'community')
        AND (
            EXISTS (
                SELECT FROM memberships a JOIN memberships b USING (server_id)
                WHERE a.user_id = sender AND b.user_id = recipient
            ) OR EXISTS (
                SELECT FROM match_tickets a JOIN match_tickets b USING (match_id)
                WHERE a.user_id = sender AND b.user_id = recipient
            )
        )
    )
$$;

DROP TABLE linked_accounts, social_identities;
DROP INDEX attachments_by_uploader, users_by_avatar;
ALTER TABLE users DROP COLUMN bio, DROP COLUMN status_text, DROP COLUMN disabled_notifications, DROP COLUMN erases_at;

package account

// section is one JSON file of an export. The only parameter of its query is the id of the user.
// sqlc does not compile these queries, because its functions hold a whole result in memory.
type section struct {
	name, query string
}

// sections names every column that it exports, so a new column that holds a secret stays out.
var sections = []section{
	{"account", `
		SELECT id, email, username, bio, status_text, locale, appearance, dm_policy, chosen_presence,
			disabled_notifications, token_balance, suspended_until, created_at
		FROM users WHERE id = $1`},
	{"devices", `
		SELECT device_name, created_at FROM sessions WHERE user_id = $1 ORDER BY created_at`},
	{"sign-in-identities", `
		SELECT issuer, subject, created_at FROM social_identities WHERE user_id = $1 ORDER BY created_at`},
	{"linked-accounts", `
		SELECT provider, external_id, display_name, activity_title, activity_detail, linked_at
		FROM linked_accounts WHERE user_id = $1 ORDER BY provider`},
	{"relationships", `
		SELECT r.other_id AS user_id, u.username, r.type, r.created_at
		FROM relationships r JOIN users u ON u.id = r.other_id
		WHERE r.user_id = $1 ORDER BY r.created_at`},
	{"servers", `
		SELECT s.id, s.name, s.owner_id = $1 AS is_owner, m.nickname, m.notification_level, m.joined_at,
			ARRAY(
				SELECT r.name FROM member_roles mr JOIN roles r ON r.id = mr.role_id
				WHERE mr.server_id = s.id AND mr.user_id = $1 ORDER BY r.position DESC
			) AS roles
		FROM memberships m JOIN servers s ON s.id = m.server_id
		WHERE m.user_id = $1 ORDER BY m.sequence`},
	{"conversations", `
		SELECT c.id AS channel_id, c.type, c.name,
			ARRAY(SELECT other.user_id FROM channel_members other WHERE other.channel_id = c.id) AS user_ids
		FROM channel_members own JOIN channels c ON c.id = own.channel_id
		WHERE own.user_id = $1`},
	{"messages", `
		SELECT m.id, c.server_id, m.channel_id, m.content, m.reply_to_id, m.call, m.created_at, m.edited_at
		FROM messages m JOIN channels c ON c.id = m.channel_id
		WHERE m.author_id = $1 AND m.deleted_at IS NULL ORDER BY m.channel_id, m.created_at`},
	{"attachments", `
		SELECT id, message_id, name, content_type, size_bytes, created_at
		FROM attachments WHERE uploader_id = $1 AND channel_id IS NOT NULL ORDER BY created_at`},
	{"reactions", `
		SELECT message_id, emoji FROM reactions WHERE user_id = $1`},
	{"channel-settings", `
		SELECT channel_id, read_sequence, notification_level FROM read_states WHERE user_id = $1`},
	{"voice-volumes", `
		SELECT target_user_id, volume FROM voice_settings WHERE user_id = $1`},
	{"invites", `
		SELECT server_id, uses, max_uses, expires_at FROM invites WHERE creator_id = $1 ORDER BY sequence`},
	{"support-tickets", `
		SELECT server_id, number, status, opened_at, closed_at FROM tickets WHERE opener_id = $1 ORDER BY opened_at`},
	{"moderation-received", `
		SELECT server_id, 'warning' AS kind, reason, created_at, NULL::timestamptz AS ends_at FROM warnings WHERE user_id = $1
		UNION ALL SELECT server_id, 'ban', reason, created_at, NULL FROM bans WHERE user_id = $1
		UNION ALL SELECT server_id, 'mute', NULL, NULL, muted_until FROM mutes WHERE user_id = $1`},
	{"notices", `
		SELECT server_id, server_name, kind, reason, muted_until, created_at FROM notices WHERE user_id = $1 ORDER BY sequence`},
	{"server-actions", `
		SELECT server_id, action, target_id, created_at FROM audit_entries WHERE actor_id = $1 ORDER BY sequence`},
	{"reports-filed", `
		SELECT target_type, target_id, reason, note, status, created_at, resolved_at
		FROM reports WHERE reporter_id = $1 ORDER BY sequence`},
	{"bots", `
		SELECT b.id, u.username AS name, b.kind, b.description, b.is_public, b.commands, b.draft, b.created_at,
			ARRAY(SELECT v.flow FROM flow_versions v WHERE v.bot_id = b.id ORDER BY v.version) AS published_flows
		FROM bots b JOIN users u ON u.id = b.id
		WHERE b.owner_id = $1 ORDER BY b.created_at`},
	{"matchmaking", `
		SELECT game_id, tier_index, team_size, region, player_name, status, match_id, queued_at
		FROM match_tickets WHERE user_id = $1 ORDER BY sequence`},
	{"quests", `
		SELECT quest_id, period_start, value, is_claimed FROM quest_progress WHERE user_id = $1 ORDER BY period_start`},
	{"token-history", `
		SELECT amount, reason, created_at FROM token_ledger WHERE user_id = $1 ORDER BY id`},
	{"cosmetics", `
		SELECT cosmetic_id, purchased_at FROM ownerships WHERE user_id = $1 ORDER BY purchased_at`},
}

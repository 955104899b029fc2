package seed

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// addModerationHistory gives the first sample server a ticket panel, a nickname, a warning and a
// ban. Their audit entries mark them as applied, so a repeated seed does not undo an unban.
func (b *seedBatch) addModerationHistory() {
	name := servers[0].name
	serverID, ownerID, moderatorID := deriveID(name), deriveID("kestrel"), deriveID("mikaflick")
	warnedID, bannedID := deriveID("frostbyte"), deriveID("free_skins_4u")
	warnedAt, bannedAt := b.now.Add(-50*time.Hour), b.now.Add(-7*time.Hour)
	warningReason, banReason := "Spoilers outside #clips", "Posted scam links in every channel"

	b.insert("users (id, email, username, locale, created_at) VALUES ($1, 'skins@example.com', 'free_skins_4u', 'en', $2)",
		bannedID, bannedAt)
	for index, entry := range []struct {
		action            api.AuditAction
		actorID, targetID uuid.UUID
		detail            api.AuditDetail
		createdAt         time.Time
		// statement reads the new audit entry from the table entry, which is empty in a repeated seed.
		statement string
	}{
		{
			api.AuditActionTicketConfigUpdate, ownerID, serverID,
			api.AuditDetail{},
			b.now.AddDate(0, 0, -20),
			fmt.Sprintf(`INSERT INTO ticket_configs (server_id, panel_channel_id, staff_role_id, button_label)
				SELECT server_id, '%s', '%s', 'Open a ticket' FROM entry ON CONFLICT DO NOTHING`,
				deriveID(name, "channel", "support"), deriveID(name, "role", moderator)),
		},
		{
			api.AuditActionNicknameUpdate, ownerID, deriveID("oldmanrook"),
			api.AuditDetail{},
			b.now.AddDate(0, 0, -9),
			`UPDATE memberships m SET nickname = 'Rook', nickname_key = 'rook'
				FROM entry WHERE m.server_id = entry.server_id AND m.user_id = entry.target_id`,
		},
		{
			api.AuditActionMemberWarn, moderatorID, warnedID,
			api.AuditDetail{Reason: &warningReason},
			warnedAt,
			`INSERT INTO warnings (server_id, user_id, moderator_id, reason, created_at)
				SELECT server_id, target_id, actor_id, detail->>'reason', created_at FROM entry`,
		},
		{
			api.AuditActionMemberBan, moderatorID, bannedID,
			api.AuditDetail{Reason: &banReason},
			bannedAt,
			`INSERT INTO bans (server_id, user_id, moderator_id, reason, created_at)
				SELECT server_id, target_id, actor_id, detail->>'reason', created_at FROM entry ON CONFLICT DO NOTHING`,
		},
	} {
		b.Queue(`WITH entry AS (
				INSERT INTO audit_entries (id, server_id, actor_id, action, target_id, detail, created_at)
				VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING *
			) `+entry.statement,
			deriveID(name, "audit", strconv.Itoa(index)), serverID, entry.actorID, entry.action, entry.targetID,
			entry.detail, entry.createdAt)
	}
}

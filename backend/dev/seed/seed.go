// Package seed fills a development database with sample accounts and communities.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// ListEmails returns the addresses of the sample accounts.
func ListEmails() []string {
	emails := make([]string, len(accounts))
	for index, account := range accounts {
		emails[index] = account.email
	}
	return emails
}

// Apply inserts the sample rows that are missing, with message times relative to now. Every row
// has a deterministic id, so a repeated call keeps what the developer has changed.
func Apply(ctx context.Context, db *database.DB, now time.Time) error {
	batch := &seedBatch{now: now}
	for _, account := range accounts {
		batch.insert("users (id, email, username, locale, created_at) VALUES ($1, $2, $3, 'en', $4)",
			deriveID(account.username), account.email, account.username, batch.getCreationTime())
	}
	for _, server := range servers {
		if err := batch.addServer(server); err != nil {
			return err
		}
	}
	if err := batch.addSocial(); err != nil {
		return err
	}
	batch.addRewards()
	batch.addProfiles()
	batch.addModerationHistory()
	batch.addScrimBot()
	batch.addSafety()
	batch.Queue("UPDATE servers SET member_count = (SELECT count(*) FROM memberships WHERE server_id = servers.id)")
	batch.Queue(`UPDATE channels
		SET last_sequence = (SELECT coalesce(max(sequence), 0) FROM messages WHERE channel_id = channels.id)`)

	if err := db.Pool.SendBatch(ctx, &batch.Batch).Close(); err != nil { // One implicit transaction.
		return fmt.Errorf("seed database: %w", err)
	}
	return nil
}

type seedBatch struct {
	pgx.Batch
	now time.Time
}

func (b *seedBatch) insert(clause string, args ...any) {
	b.Queue("INSERT INTO "+clause+" ON CONFLICT DO NOTHING", args...)
}

func (b *seedBatch) getCreationTime() time.Time {
	return b.now.AddDate(0, 0, -30)
}

func (b *seedBatch) addServer(server server) error {
	serverID, ownerID, createdAt := deriveID(server.name), deriveID(server.members[0]), b.getCreationTime()
	b.insert("servers (id, owner_id, client_id, name, created_at) VALUES ($1, $2, $1, $3, $4)",
		serverID, ownerID, server.name, createdAt)
	b.insert(`audit_entries (id, server_id, actor_id, action, target_id, detail, created_at)
		VALUES ($1, $1, $2, $3, $1, $4, $5)`,
		serverID, ownerID, api.AuditActionServerCreate, api.AuditDetail{ServerName: &server.name}, createdAt)
	b.insert("roles (id, server_id, name, position, permissions) VALUES ($1, $1, '@everyone', 0, $2)",
		serverID, permission.Default)
	for index, username := range server.members {
		b.insert("memberships (server_id, user_id, joined_at) VALUES ($1, $2, $3)",
			serverID, deriveID(username), createdAt.AddDate(0, 0, 3*index))
	}

	roleIDs := map[string]uuid.UUID{everyone: serverID}
	for index, role := range server.roles {
		roleIDs[role.name] = deriveID(server.name, "role", role.name)
		b.insert("roles (id, server_id, name, color, position, permissions) VALUES ($1, $2, $3, $4, $5, $6)",
			roleIDs[role.name], serverID, role.name, role.color, index+1, role.permissions)
		for _, username := range role.members {
			b.insert("member_roles (server_id, user_id, role_id) VALUES ($1, $2, $3)",
				serverID, deriveID(username), roleIDs[role.name])
		}
	}

	for position, channel := range server.channels {
		var categoryID *uuid.UUID
		if channel.category != "" {
			categoryID = new(deriveID(server.name, "category", channel.category))
			b.insert("categories (id, server_id, name, position) VALUES ($1, $2, $3, $4)",
				categoryID, serverID, channel.category, position)
		}
		channelID := deriveID(server.name, "channel", channel.name)
		b.insert("channels (id, server_id, category_id, type, name, position) VALUES ($1, $2, $3, $4, $5, $6)",
			channelID, serverID, categoryID, channel.channelType, channel.name, position)
		for _, override := range channel.overrides {
			b.insert("permission_overrides (channel_id, role_id, allow, deny) VALUES ($1, $2, $3, $4)",
				channelID, roleIDs[override.role], override.allow, override.deny)
		}
		if err := b.addTranscript(channelID, channel.transcript); err != nil {
			return fmt.Errorf("transcript of %s in %s: %w", channel.name, server.name, err)
		}
	}
	return nil
}

func deriveID(names ...string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendf(nil, "%q", names))
}

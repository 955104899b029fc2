package server

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
)

// AddBot makes bot a member of the server of change. The limit of servers per user does not apply.
func AddBot(ctx context.Context, change *admin.Change, bot api.User) error {
	stored := change.Server
	if err := insertMembership(ctx, change.Tx, stored.ID, bot.ID, change.Now); err != nil {
		return err
	}
	if err := change.Tx.MarkBotMembership(ctx, database.MarkBotMembershipParams{ServerID: stored.ID, UserID: bot.ID}); err != nil {
		return fmt.Errorf("mark membership of bot: %w", err)
	}
	change.PublishAccessChange(event.UserTopic(bot.ID))
	change.Publish(event.UserTopic(bot.ID), event.ServerJoin, Summarize(stored.ID, stored.Name, stored.IconID))
	change.Publish(event.ServerTopic(stored.ID), event.MemberJoin, api.MemberJoin{
		ServerID: stored.ID, User: bot, MemberCount: stored.MemberCount + 1,
	})
	return nil
}

// Summarize returns the API form of a server's id, name and icon.
func Summarize(id uuid.UUID, name string, iconID *uuid.UUID) api.ServerSummary {
	return api.ServerSummary{ID: id, Name: name, IconURL: icon.GetURL(iconID)}
}

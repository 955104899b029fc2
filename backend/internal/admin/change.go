package admin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// Change is one transaction on a server. Its announcements run after the commit, in call order.
type Change struct {
	Tx *database.Queries
	// Permissions reads inside Tx.
	Permissions *permission.Service
	// Server and Actor hold the state before the change.
	Server database.Server
	Actor  permission.Member
	Now    time.Time

	events      *event.Bus
	afterCommit []func(context.Context) error
}

// Audit records an action of the actor.
func (c *Change) Audit(ctx context.Context, action api.AuditAction, targetID uuid.UUID, detail api.AuditDetail) error {
	return c.record(ctx, audit.Entry{Action: action, TargetID: targetID, Detail: detail})
}

// AuditInChannel records an action that only the viewers of channel can read about while it exists.
func (c *Change) AuditInChannel(
	ctx context.Context, channel permission.Channel, action api.AuditAction, targetID uuid.UUID, detail api.AuditDetail,
) error {
	detail.ChannelName = &channel.Name
	return c.record(ctx, audit.Entry{Action: action, TargetID: targetID, ChannelID: &channel.ID, Detail: detail})
}

func (c *Change) record(ctx context.Context, entry audit.Entry) error {
	entry.ServerID, entry.ActorID, entry.CreatedAt = c.Server.ID, c.Actor.UserID, c.Now
	return audit.Record(ctx, c.Tx, entry)
}

// GetRole returns a role of the server, or not_found.
func (c *Change) GetRole(ctx context.Context, roleID uuid.UUID) (database.Role, error) {
	role, err := c.Tx.GetRole(ctx, database.GetRoleParams{ID: roleID, ServerID: c.Server.ID})
	if database.IsNoRows(err) {
		return role, api.NewError(api.ErrorCodeNotFound, "role not found")
	}
	if err != nil {
		return role, fmt.Errorf("get role: %w", err)
	}
	return role, nil
}

// Publish announces an event.
func (c *Change) Publish(topic event.Topic, name event.Name, payload any) {
	c.afterCommit = append(c.afterCommit, func(ctx context.Context) error {
		c.events.Publish(ctx, topic, name, payload)
		return nil
	})
}

// PublishAccessChange reloads the access of the subscribers of topic before later announcements.
func (c *Change) PublishAccessChange(topic event.Topic) {
	c.afterCommit = append(c.afterCommit, func(ctx context.Context) error {
		return c.events.PublishAccessChange(ctx, topic)
	})
}

// PublishUpdate makes the subscribers of topic refetch the server.
func (c *Change) PublishUpdate(topic event.Topic) {
	c.Publish(topic, event.ServerUpdate, api.ServerReference{ServerID: c.Server.ID})
}

// PublishServerUpdate makes every member refetch the server.
func (c *Change) PublishServerUpdate() {
	c.PublishUpdate(event.ServerTopic(c.Server.ID))
}

// PublishMemberUpdate applies and announces a change to one member.
func (c *Change) PublishMemberUpdate(userID uuid.UUID) {
	c.PublishAccessChange(event.UserTopic(userID))
	c.PublishUpdate(event.UserTopic(userID))
	c.Publish(event.ServerTopic(c.Server.ID), event.MemberUpdate, api.MemberReference{ServerID: c.Server.ID, UserID: userID})
}

// EndVoice tells the voice participants of a channel or a server that their room has ended. Call
// it before deleting that channel or server, which deletes the participants.
func (c *Change) EndVoice(ctx context.Context, topic event.Topic) error {
	participants, err := c.Tx.ListVoiceParticipantsByTopic(ctx, topic.ID)
	if err != nil {
		return fmt.Errorf("list voice participants: %w", err)
	}
	for _, participant := range participants {
		reference := api.VoiceParticipantReference{ParticipantID: participant.ID}
		c.Publish(event.SessionTopic(participant.SessionID), event.VoiceEnd, reference)
	}
	return nil
}

// RemoveMembers ends the memberships of userIDs, and what channel overrides allowed them. That also
// uninstalls a bot.
func (c *Change) RemoveMembers(ctx context.Context, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	serverID := c.Server.ID
	botRoleCount, err := c.Tx.DeleteBotRoles(ctx, database.DeleteBotRolesParams{ServerID: serverID, UserIDs: userIDs})
	if err != nil {
		return fmt.Errorf("delete roles of bots: %w", err)
	}
	memberCount, err := c.Tx.DeleteMemberships(ctx, database.DeleteMembershipsParams{ServerID: serverID, UserIDs: userIDs})
	if err != nil {
		return fmt.Errorf("delete memberships: %w", err)
	}
	if err := c.Tx.ClearMemberAllows(ctx, database.ClearMemberAllowsParams{ServerID: serverID, UserIDs: userIDs}); err != nil {
		return fmt.Errorf("clear member overrides: %w", err)
	}
	for _, userID := range userIDs {
		c.PublishAccessChange(event.UserTopic(userID))
		c.Publish(event.UserTopic(userID), event.ServerLeave, api.ServerReference{ServerID: serverID})
	}
	c.Publish(event.ServerTopic(serverID), event.MemberLeave, api.MemberLeave{
		ServerID: serverID, UserIds: userIDs, MemberCount: memberCount,
	})
	if botRoleCount > 0 {
		c.PublishServerUpdate()
	}
	return nil
}

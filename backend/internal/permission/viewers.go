package permission

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// GetTextChannel is GetChannel for a channel that must have messages.
func (s *Service) GetTextChannel(ctx context.Context, userID, channelID uuid.UUID) (Channel, error) {
	channel, err := s.GetChannel(ctx, userID, channelID)
	if err == nil && api.ChannelType(channel.Type) == api.ChannelTypeVoice {
		return channel, api.NewError(api.ErrorCodeInvalidRequest, "a %s channel has no messages", channel.Type)
	}
	return channel, err
}

// ListVisibleChannelIDs returns every channel that the user can view, with or without a server.
func (s *Service) ListVisibleChannelIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	topicsByUser, err := s.ResolveTopics(ctx, []uuid.UUID{userID})
	var channelIDs []uuid.UUID
	for _, topic := range topicsByUser[userID] {
		if topic == event.ChannelTopic(topic.ID) {
			channelIDs = append(channelIDs, topic.ID)
		}
	}
	return channelIDs, err
}

// ListViewers returns those of userIDs who can view channel.
func (s *Service) ListViewers(ctx context.Context, channel Channel, userIDs []uuid.UUID) ([]api.MentionedUser, error) {
	if channel.ServerID == uuid.Nil {
		return s.listDirectViewers(ctx, channel.ID, userIDs)
	}
	rows, err := s.db.ListMembers(ctx, database.ListMembersParams{ServerID: channel.ServerID, UserIDs: userIDs})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	var viewers []api.MentionedUser
	rules, now := newChannelRules(channel.ChannelAccess), s.clock.Now()
	for _, row := range rows {
		member := row.MemberAccess
		if _, isVisible := rules.evaluate(Member{MemberAccess: member}, now); isVisible {
			user := api.User{ID: member.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance)}
			viewers = append(viewers, api.MentionedUser{User: user, Nickname: member.Nickname})
		}
	}
	return viewers, nil
}

func (s *Service) listDirectViewers(ctx context.Context, channelID uuid.UUID, userIDs []uuid.UUID) ([]api.MentionedUser, error) {
	members, err := s.db.ListThreadMembers(ctx, []uuid.UUID{channelID})
	if err != nil {
		return nil, fmt.Errorf("list channel members: %w", err)
	}
	var viewers []api.MentionedUser
	for _, member := range members {
		if slices.Contains(userIDs, member.ID) {
			user := api.User{ID: member.ID, Username: member.Username, Appearance: api.Appearance(member.Appearance)}
			viewers = append(viewers, api.MentionedUser{User: user})
		}
	}
	return viewers, nil
}

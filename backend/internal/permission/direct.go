package permission

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

var directTextPermissions = NewSet(
	api.PermissionSendMessages, api.PermissionAttachFiles, api.PermissionAddReactions, api.PermissionMentionEveryone,
)

// ErrUserUnavailable does not reveal whether a block or a setting is its cause.
var ErrUserUnavailable = api.NewError(api.ErrorCodeUserUnavailable, "user does not accept this")

// getDirectChannel returns a channel whose ServerID is uuid.Nil.
func (s *Service) getDirectChannel(ctx context.Context, userID, channelID uuid.UUID) (Channel, error) {
	row, err := s.db.GetDirectChannel(ctx, database.GetDirectChannelParams{ChannelID: channelID, UserID: userID})
	if database.IsNoRows(err) {
		return Channel{}, errChannelNotFound
	}
	if err != nil {
		return Channel{}, fmt.Errorf("get direct channel: %w", err)
	}
	granted := NewSet(api.PermissionViewChannel)
	if row.CanSend {
		granted |= directTextPermissions
	}
	// The voice room of a DM or a group is open only during a call.
	if row.CanCall && (row.HasCall || api.ChannelType(row.Type) == api.ChannelTypeMatch) {
		granted |= NewSet(api.PermissionConnect, api.PermissionSpeak)
	}
	access := database.ChannelAccess{ID: row.ID, Type: row.Type, Name: row.Name}
	channel := Channel{
		ChannelAccess: access, IsPrivate: true, Permissions: granted, FilterLevel: api.FilterLevelOff, Locales: []string{row.Locale},
		NotifiesAlways: true,
	}
	if api.ChannelType(row.Type) == api.ChannelTypeMatch {
		channel.FilterLevel = api.FilterLevelStandard // Its members are strangers.
	}
	return channel, nil
}

func (s *Service) resolveDirectTopics(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]event.Topic, error) {
	members, err := s.db.ListDirectChannelMembers(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list direct channel members: %w", err)
	}
	topicsByUser := map[uuid.UUID][]event.Topic{}
	for _, member := range members {
		topicsByUser[member.UserID] = append(topicsByUser[member.UserID], event.ChannelTopic(member.ChannelID))
	}
	return topicsByUser, nil
}

// IsThread reports whether the channel is a DM or a group.
func (c Channel) IsThread() bool {
	return api.ChannelType(c.Type) == api.ChannelTypeDm || api.ChannelType(c.Type) == api.ChannelTypeGroup
}

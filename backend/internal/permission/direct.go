package permission

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// directPermissions are those of each member of a channel that has no server.
var directPermissions = NewSet(
	api.PermissionViewChannel, api.PermissionSendMessages, api.PermissionConnect, api.PermissionSpeak,
)

// getDirectChannel returns a channel whose ServerID is uuid.Nil.
func (s *Service) getDirectChannel(ctx context.Context, userID, channelID uuid.UUID) (Channel, error) {
	row, err := s.db.GetDirectChannel(ctx, database.GetDirectChannelParams{ChannelID: channelID, UserID: userID})
	if database.IsNoRows(err) {
		return Channel{}, errChannelNotFound
	}
	if err != nil {
		return Channel{}, fmt.Errorf("get direct channel: %w", err)
	}
	access := database.ChannelAccess{ID: row.ID, Type: row.Type, Name: row.Name}
	return Channel{ChannelAccess: access, IsPrivate: true, Permissions: directPermissions}, nil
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

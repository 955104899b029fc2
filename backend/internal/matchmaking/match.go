package matchmaking

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// GetMatch returns an open match of the caller.
func (s *Service) GetMatch(ctx context.Context, caller api.Caller, matchID uuid.UUID) (api.Match, error) {
	match, err := s.loadMatch(ctx, matchID)
	isMember := slices.ContainsFunc(match.Members, func(member api.MatchMember) bool { return member.User.ID == caller.UserID })
	if err == nil && !isMember {
		return api.Match{}, api.NewError(api.ErrorCodeNotFound, "match not found")
	}
	return match, err
}

// findLatestMatch returns nil when the caller has no open match.
func (s *Service) findLatestMatch(ctx context.Context, caller api.Caller) (*api.Match, error) {
	matchID, err := s.DB.GetLatestOpenMatchID(ctx, caller.UserID)
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get latest open match: %w", err)
	}
	match, err := s.loadMatch(ctx, matchID)
	if err != nil || len(match.Members) == 0 {
		return nil, err
	}
	return &match, nil
}

// loadMatch returns no members for a match that is closed.
func (s *Service) loadMatch(ctx context.Context, matchID uuid.UUID) (api.Match, error) {
	rows, err := s.DB.ListOpenMatchMembers(ctx, matchID)
	if err != nil {
		return api.Match{}, fmt.Errorf("list match members: %w", err)
	}
	match := api.Match{ID: matchID}
	for _, row := range rows {
		match.Game, _ = findGame(row.GameID)
		match.Members = append(match.Members, api.MatchMember{
			User:       api.User{ID: row.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance)},
			TierIndex:  row.TierIndex,
			PlayerName: row.PlayerName,
		})
	}
	return match, nil
}

func (s *Service) announceMatch(ctx context.Context, created createdMatch) error {
	match, err := s.loadMatch(ctx, created.id)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	for _, member := range match.Members {
		topic := event.UserTopic(member.User.ID)
		// The sockets subscribe to the room before they hear of it.
		err = errors.Join(err, s.Events.PublishAccessChange(ctx, topic))
		s.Events.Publish(ctx, topic, event.MatchFound, match)
		userIDs = append(userIDs, member.User.ID)
	}
	s.Notifications.Notify(ctx, userIDs, composeMatchFound(match))
	s.Quests.Publish(ctx, created.questUpdates)
	return err
}

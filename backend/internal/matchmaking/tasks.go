package matchmaking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/task"
)

// The periodic tasks of the package.
const (
	TaskExpireTickets = "matchmaking:expire-tickets"
	TaskCloseRooms    = "matchmaking:close-rooms"
	// TaskMatchPools forms the teams that no arrival has formed, as after a node's failure.
	TaskMatchPools = "matchmaking:match-pools"
)

const emptyRoomLifetime = 10 * time.Minute

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(TaskExpireTickets, "@every 5s", s.expireTickets)
	queue.Schedule(TaskCloseRooms, "@every 5s", s.closeEmptyRooms)
	queue.Schedule(TaskMatchPools, "@every 15s", s.matchAllPools)
}

func (s *Service) expireTickets(ctx context.Context) error {
	tickets, err := s.DB.ExpireMatchTickets(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("expire match tickets: %w", err)
	}
	for _, ticket := range tickets {
		game, _ := findGame(ticket.GameID)
		s.Notifications.Notify(ctx, []uuid.UUID{ticket.UserID}, composeTicketExpired(ticket.ID, game))
	}
	return nil
}

func (s *Service) closeEmptyRooms(ctx context.Context) error {
	now := s.Clock.Now()
	if err := s.DB.MarkOccupiedMatches(ctx, now); err != nil {
		return fmt.Errorf("mark occupied matches: %w", err)
	}
	matchIDs, err := s.DB.CloseEmptyMatches(ctx, now.Add(-emptyRoomLifetime))
	for _, matchID := range matchIDs {
		topic := event.ChannelTopic(matchID)
		s.Events.Publish(ctx, topic, event.MatchClosed, api.MatchReference{ID: matchID})
		err = errors.Join(err, s.Events.PublishAccessChange(ctx, topic))
	}
	return err
}

func (s *Service) matchAllPools(ctx context.Context) error {
	pools, err := s.DB.CountQueuedTickets(ctx)
	for _, counted := range pools {
		if counted.TicketCount >= counted.TeamSize {
			err = errors.Join(err, s.matchPool(ctx, pool{counted.GameID, counted.TeamSize}))
		}
	}
	return err
}

package matchmaking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/quest"
)

var errTicketGone = errors.New("ticket left the queue during matching")

// pool is the set of tickets that can share a team.
type pool struct {
	gameID   string
	teamSize int
}

type createdMatch struct {
	id           uuid.UUID
	questUpdates []quest.Update
}

// matchPool creates every match that the pool allows, one per transaction.
func (s *Service) matchPool(ctx context.Context, pool pool) error {
	for {
		var match *createdMatch
		err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
			match, err = createNextMatch(ctx, tx, pool, s.Clock.Now())
			return err
		})
		switch {
		case errors.Is(err, errTicketGone):
			continue
		case err != nil:
			return fmt.Errorf("match pool %v: %w", pool, err)
		case match == nil:
			return nil
		}
		if err := s.announceMatch(ctx, *match); err != nil {
			return err
		}
	}
}

// createNextMatch matches the oldest team of the pool. It returns nil when there is none.
func createNextMatch(ctx context.Context, tx *database.Queries, pool pool, now time.Time) (*createdMatch, error) {
	if err := tx.LockKey(ctx, fmt.Sprintf("pool:%s:%d", pool.gameID, pool.teamSize)); err != nil {
		return nil, err
	}
	tickets, blocked, err := loadPool(ctx, tx, pool, now)
	if err != nil {
		return nil, err
	}
	teams := FormTeams(tickets, blocked)
	if len(teams) == 0 {
		return nil, nil
	}
	return createMatch(ctx, tx, teams[0], now)
}

func loadPool(ctx context.Context, queries *database.Queries, pool pool, now time.Time) ([]Ticket, BlockedPairs, error) {
	tickets, err := queries.ListPoolTickets(ctx, database.ListPoolTicketsParams{
		GameID: pool.gameID, TeamSize: pool.teamSize, Now: now,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list pool tickets: %w", err)
	}
	blocks, err := queries.ListBlocksAmong(ctx, api.ConvertAll(tickets, func(ticket Ticket) uuid.UUID { return ticket.UserID }))
	if err != nil {
		return nil, nil, fmt.Errorf("list blocks: %w", err)
	}
	blocked := BlockedPairs{}
	for _, block := range blocks {
		blocked[[2]uuid.UUID{block.UserID, block.OtherID}] = true
	}
	return tickets, blocked, nil
}

func createMatch(ctx context.Context, tx *database.Queries, team []Ticket, now time.Time) (*createdMatch, error) {
	var ticketIDs, userIDs []uuid.UUID
	for _, ticket := range team {
		ticketIDs, userIDs = append(ticketIDs, ticket.ID), append(userIDs, ticket.UserID)
	}
	lockedIDs, err := tx.LockQueuedTickets(ctx, ticketIDs)
	if err != nil {
		return nil, err
	}
	if len(lockedIDs) < len(team) {
		return nil, errTicketGone
	}

	match := &createdMatch{id: uuid.New()}
	game, _ := findGame(team[0].GameID)
	if err := tx.CreateMatch(ctx, database.CreateMatchParams{ID: match.id, GameID: game.ID, Now: now}); err != nil {
		return nil, err
	}
	if err := tx.MarkTicketsMatched(ctx, database.MarkTicketsMatchedParams{MatchID: match.id, IDs: ticketIDs}); err != nil {
		return nil, err
	}
	for _, userID := range userIDs {
		updates, err := quest.RecordMatch(ctx, tx, userID, now)
		if err != nil {
			return nil, err
		}
		match.questUpdates = append(match.questUpdates, updates...)
	}
	return match, tx.CreateDirectChannel(ctx, database.CreateDirectChannelParams{
		ID: match.id, Type: string(api.ChannelTypeMatch), Name: game.Name, UserIDs: userIDs,
	})
}

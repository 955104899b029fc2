// Package matchmaking queues players by game and rank, and gives each team a room.
package matchmaking

import (
	"context"
	"fmt"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/quest"
	"fivestack/backend/internal/ratelimit"
)

const ticketLifetime = 30 * time.Minute

// Service implements the queue and the matches.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Events        *event.Bus
	Notifications *push.Service
	Quests        *quest.Service
	QueueLimiter  *ratelimit.Limiter
}

// ListGames returns the catalogue with the number of queued players per game.
func (s *Service) ListGames(ctx context.Context) (api.GameCatalogue, error) {
	pools, err := s.DB.CountQueuedTickets(ctx)
	if err != nil {
		return api.GameCatalogue{}, fmt.Errorf("count queued tickets: %w", err)
	}
	items := slices.Clone(games)
	for index := range items {
		for _, pool := range pools {
			if pool.GameID == items[index].ID {
				items[index].QueuedCount += pool.TicketCount
			}
		}
	}
	return api.GameCatalogue{Items: items}, nil
}

// JoinQueue replaces the caller's queued ticket and forms the teams that the new one completes.
func (s *Service) JoinQueue(ctx context.Context, caller api.Caller, creation api.TicketCreation) (api.MatchmakingState, error) {
	choice, err := normalizeChoice(creation.Choice)
	if err != nil {
		return api.MatchmakingState{}, err
	}
	if err := s.QueueLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.MatchmakingState{}, err
	}

	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockKey(ctx, "user:"+caller.UserID.String()); err != nil {
			return err
		}
		isRepeated, err := tx.HasMatchTicket(ctx, database.HasMatchTicketParams{UserID: caller.UserID, ClientID: creation.ClientID})
		if err != nil || isRepeated {
			return err
		}
		if err := tx.CancelMatchTicket(ctx, caller.UserID); err != nil {
			return err
		}
		now := s.Clock.Now()
		return tx.CreateMatchTicket(ctx, database.CreateMatchTicketParams{
			UserID: caller.UserID, ClientID: creation.ClientID, GameID: choice.GameID, TierIndex: choice.TierIndex,
			TeamSize: choice.TeamSize, Region: (*string)(choice.Region), PlayerName: choice.PlayerName,
			Now: now, ExpiresAt: now.Add(ticketLifetime),
		})
	})
	if err != nil {
		return api.MatchmakingState{}, fmt.Errorf("create match ticket: %w", err)
	}
	if err := s.matchPool(ctx, pool{choice.GameID, choice.TeamSize}); err != nil {
		return api.MatchmakingState{}, err
	}
	return s.GetState(ctx, caller)
}

// LeaveQueue cancels the caller's ticket if it is still queued.
func (s *Service) LeaveQueue(ctx context.Context, caller api.Caller) (api.MatchmakingState, error) {
	if err := s.DB.CancelMatchTicket(ctx, caller.UserID); err != nil {
		return api.MatchmakingState{}, fmt.Errorf("cancel match ticket: %w", err)
	}
	return s.GetState(ctx, caller)
}

// GetState returns the caller's latest ticket, in-game names and latest open match.
func (s *Service) GetState(ctx context.Context, caller api.Caller) (api.MatchmakingState, error) {
	state := api.MatchmakingState{PlayerNames: map[string]string{}}
	tickets, err := s.DB.ListLatestTicketPerGame(ctx, caller.UserID)
	if err != nil {
		return state, fmt.Errorf("list latest tickets: %w", err)
	}
	if len(tickets) == 0 {
		return state, nil
	}
	for _, ticket := range tickets {
		state.PlayerNames[ticket.GameID] = ticket.PlayerName
	}
	if state.Ticket, err = s.describeTicket(ctx, tickets[0]); err != nil {
		return state, err
	}
	state.Match, err = s.findLatestMatch(ctx, caller)
	return state, err
}

func (s *Service) describeTicket(ctx context.Context, ticket Ticket) (*api.MatchTicket, error) {
	now := s.Clock.Now()
	result := &api.MatchTicket{
		ID:     ticket.ID,
		Status: api.MatchTicketStatus(ticket.Status),
		Choice: api.QueueChoice{
			GameID: ticket.GameID, TierIndex: ticket.TierIndex, TeamSize: ticket.TeamSize,
			Region: (*api.Region)(ticket.Region), PlayerName: ticket.PlayerName,
		},
		ElapsedMs:   now.Sub(ticket.QueuedAt).Milliseconds(),
		RemainingMs: max(0, ticket.ExpiresAt.Sub(now).Milliseconds()),
	}
	if result.Status != api.MatchTicketStatusQueued {
		return result, nil
	}
	tickets, blocked, err := loadPool(ctx, s.DB.Queries, pool{ticket.GameID, ticket.TeamSize}, now)
	result.CompatibleCount = len(listCompatible(ticket, tickets, blocked))
	return result, err
}

func normalizeChoice(choice api.QueueChoice) (api.QueueChoice, error) {
	choice.PlayerName = api.TrimInvisible(api.CollapseSpace(choice.PlayerName))
	game, exists := findGame(choice.GameID)
	switch {
	case !exists:
		return choice, api.NewError(api.ErrorCodeInvalidRequest, "gameId is not in the catalogue")
	case choice.TierIndex != nil && *choice.TierIndex >= len(game.Tiers):
		return choice, api.NewLimitError(api.ErrorCodeInvalidRequest, "tierIndex must be below %d", len(game.Tiers))
	case choice.TeamSize > game.MaxTeamSize:
		return choice, api.NewLimitError(api.ErrorCodeInvalidRequest, "teamSize exceeds %d", game.MaxTeamSize)
	case utf8.RuneCountInString(choice.PlayerName) > api.MaxPlayerNameLength:
		return choice, api.NewLimitError(
			api.ErrorCodeInvalidPlayerName, "playerName exceeds %d code points", api.MaxPlayerNameLength)
	}
	return choice, nil
}

package matchmaking_test

import (
	"math/bits"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/matchmaking"
)

// forEachQueue calls check with 500 seeded random queues and the teams formed from each.
func forEachQueue(check func(tickets []matchmaking.Ticket, blocked matchmaking.BlockedPairs, teams [][]matchmaking.Ticket)) {
	random := rand.New(rand.NewPCG(5, 5))
	for range 500 {
		tickets := make([]matchmaking.Ticket, random.IntN(14))
		smallestSize := 2 + random.IntN(3)
		for index := range tickets {
			tickets[index] = matchmaking.Ticket{
				ID: uuid.New(), UserID: uuid.New(),
				GameID:    []string{"a", "a", "a", "a", "b"}[random.IntN(5)],
				TeamSize:  smallestSize + random.IntN(5)/4,
				TierIndex: []*int{nil, new(0), new(1), new(1), new(2)}[random.IntN(5)],
				Region:    []*string{nil, nil, new("west"), new("east")}[random.IntN(4)],
			}
		}
		blocked := matchmaking.BlockedPairs{}
		for range len(tickets) / 2 {
			blocked[[2]uuid.UUID{tickets[random.IntN(len(tickets))].UserID, tickets[random.IntN(len(tickets))].UserID}] = true
		}
		check(tickets, blocked, matchmaking.FormTeams(tickets, blocked))
	}
}

// isValidTeam states the rules for a whole team, independently of the pairwise implementation.
func isValidTeam(team []matchmaking.Ticket, blocked matchmaking.BlockedPairs) bool {
	var tiers []int
	regions := map[string]bool{}
	for _, ticket := range team {
		if ticket.GameID != team[0].GameID || ticket.TeamSize != len(team) {
			return false
		}
		if ticket.TierIndex != nil {
			tiers = append(tiers, *ticket.TierIndex)
		}
		if ticket.Region != nil {
			regions[*ticket.Region] = true
		}
		for _, other := range team {
			if other.ID != ticket.ID && blocked[[2]uuid.UUID{ticket.UserID, other.UserID}] {
				return false
			}
		}
	}
	areTiersValid := len(tiers) == 0 || (len(tiers) == len(team) && slices.Max(tiers)-slices.Min(tiers) <= 1)
	return areTiersValid && len(regions) <= 1
}

func TestEveryTeamIsValid(t *testing.T) {
	teamCount := 0
	forEachQueue(func(_ []matchmaking.Ticket, blocked matchmaking.BlockedPairs, teams [][]matchmaking.Ticket) {
		for _, team := range teams {
			require.True(t, isValidTeam(team, blocked), "%+v", team)
			teamCount++
		}
	})
	assert.Greater(t, teamCount, 100)
}

func TestNoTicketIsInTwoTeams(t *testing.T) {
	forEachQueue(func(_ []matchmaking.Ticket, _ matchmaking.BlockedPairs, teams [][]matchmaking.Ticket) {
		isMatched := map[uuid.UUID]bool{}
		for _, ticket := range slices.Concat(teams...) {
			require.False(t, isMatched[ticket.ID])
			isMatched[ticket.ID] = true
		}
	})
}

func TestNoValidTeamRemains(t *testing.T) {
	forEachQueue(func(tickets []matchmaking.Ticket, blocked matchmaking.BlockedPairs, teams [][]matchmaking.Ticket) {
		remaining := slices.DeleteFunc(tickets, func(ticket matchmaking.Ticket) bool {
			return slices.Contains(slices.Concat(teams...), ticket)
		})
		for subset := uint(1); subset < 1<<len(remaining); subset++ {
			if bits.OnesCount(subset) > 5 {
				continue
			}
			var team []matchmaking.Ticket
			for index, ticket := range remaining {
				if subset&(1<<index) != 0 {
					team = append(team, ticket)
				}
			}
			if isValidTeam(team, blocked) {
				require.Fail(t, "a valid team remains", "%+v", team)
			}
		}
	})
}

func TestOldestTicketsMatchFirst(t *testing.T) {
	tickets := make([]matchmaking.Ticket, 3)
	for index := range tickets {
		tickets[index] = matchmaking.Ticket{ID: uuid.New(), UserID: uuid.New(), TeamSize: 2}
	}

	assert.Equal(t, [][]matchmaking.Ticket{tickets[:2]}, matchmaking.FormTeams(tickets, nil))
}

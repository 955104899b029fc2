package matchmaking

import (
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/database"
)

// Ticket is one user's place in the queue.
type Ticket = database.MatchTicket

// BlockedPairs holds the users of whom the first has blocked the second.
type BlockedPairs map[[2]uuid.UUID]bool

// FormTeams groups tickets, which are ordered oldest first, into complete teams. An older ticket
// gets its team first, with the oldest teammates that fit. No team can be formed from the rest.
func FormTeams(tickets []Ticket, blocked BlockedPairs) [][]Ticket {
	var teams [][]Ticket
	for waiting := slices.Clone(tickets); len(waiting) > 0; {
		oldest := waiting[0]
		waiting = waiting[1:]
		if team := completeTeam([]Ticket{oldest}, waiting, blocked); team != nil {
			teams = append(teams, team)
			waiting = slices.DeleteFunc(waiting, func(ticket Ticket) bool {
				return slices.ContainsFunc(team, func(member Ticket) bool { return member.ID == ticket.ID })
			})
		}
	}
	return teams
}

// completeTeam fills team from candidates, which fit every member except perhaps the last. It
// returns nil when that is impossible.
func completeTeam(team, candidates []Ticket, blocked BlockedPairs) []Ticket {
	newest := team[len(team)-1]
	if len(team) == newest.TeamSize {
		return team
	}
	candidates = listCompatible(newest, candidates, blocked)
	for index, candidate := range candidates {
		if completed := completeTeam(append(slices.Clip(team), candidate), candidates[index+1:], blocked); completed != nil {
			return completed
		}
	}
	return nil
}

func listCompatible(ticket Ticket, others []Ticket, blocked BlockedPairs) []Ticket {
	var compatible []Ticket
	for index := range others {
		if areCompatible(&ticket, &others[index], blocked) {
			compatible = append(compatible, others[index])
		}
	}
	return compatible
}

func areCompatible(a, b *Ticket, blocked BlockedPairs) bool {
	return areTiersClose(a.TierIndex, b.TierIndex) &&
		(a.Region == nil || b.Region == nil || *a.Region == *b.Region) &&
		a.GameID == b.GameID && a.TeamSize == b.TeamSize && a.UserID != b.UserID &&
		!blocked[[2]uuid.UUID{a.UserID, b.UserID}] && !blocked[[2]uuid.UUID{b.UserID, a.UserID}]
}

// areTiersClose treats Unranked, which is nil, as a pool of its own.
func areTiersClose(a, b *int) bool {
	if a == nil || b == nil {
		return a == nil && b == nil
	}
	return *a-*b <= 1 && *b-*a <= 1
}

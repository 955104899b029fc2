package matchmaking

import "fivestack/backend/internal/api"

// games is in display order. Tickets store a game's id and a tier's index, so keep the ids, and
// migrate the tickets of a game when a tier is inserted.
var games = []api.Game{
	{ID: "valorant", Name: "Valorant", MaxTeamSize: 5, Tiers: []string{
		"Iron", "Bronze", "Silver", "Gold", "Platinum", "Diamond", "Ascendant", "Immortal", "Radiant",
	}},
	{ID: "league-of-legends", Name: "League of Legends", MaxTeamSize: 5, Tiers: []string{
		"Iron", "Bronze", "Silver", "Gold", "Platinum", "Emerald", "Diamond", "Master", "Grandmaster", "Challenger",
	}},
	{ID: "counter-strike-2", Name: "Counter-Strike 2", MaxTeamSize: 5, Tiers: []string{
		"Under 5,000", "5,000+", "10,000+", "15,000+", "20,000+", "25,000+", "30,000+",
	}},
	{ID: "fortnite", Name: "Fortnite", MaxTeamSize: 4, Tiers: []string{
		"Bronze", "Silver", "Gold", "Platinum", "Diamond", "Elite", "Champion", "Unreal",
	}},
	{ID: "rocket-league", Name: "Rocket League", MaxTeamSize: 3, Tiers: []string{
		"Bronze", "Silver", "Gold", "Platinum", "Diamond", "Champion", "Grand Champion", "Supersonic Legend",
	}},
	{ID: "apex-legends", Name: "Apex Legends", MaxTeamSize: 3, Tiers: []string{
		"Rookie", "Bronze", "Silver", "Gold", "Platinum", "Diamond", "Master", "Apex Predator",
	}},
	{ID: "dota-2", Name: "Dota 2", MaxTeamSize: 5, Tiers: []string{
		"Herald", "Guardian", "Crusader", "Archon", "Legend", "Ancient", "Divine", "Immortal",
	}},
	{ID: "overwatch", Name: "Overwatch", MaxTeamSize: 5, Tiers: []string{
		"Bronze", "Silver", "Gold", "Platinum", "Diamond", "Master", "Grandmaster", "Champion",
	}},
	{ID: "marvel-rivals", Name: "Marvel Rivals", MaxTeamSize: 5, Tiers: []string{
		"Bronze", "Silver", "Gold", "Platinum", "Diamond", "Grandmaster", "Celestial", "Eternity", "One Above All",
	}},
	{ID: "rainbow-six-siege", Name: "Rainbow Six Siege", MaxTeamSize: 5, Tiers: []string{
		"Copper", "Bronze", "Silver", "Gold", "Platinum", "Emerald", "Diamond", "Champion",
	}},
	{ID: "mobile-legends", Name: "Mobile Legends: Bang Bang", MaxTeamSize: 5, Tiers: []string{
		"Warrior", "Elite", "Master", "Grandmaster", "Epic", "Legend", "Mythic", "Mythical Honor", "Mythical Glory", "Mythical Immortal",
	}},
	{ID: "pubg-mobile", Name: "PUBG Mobile", MaxTeamSize: 4, Tiers: []string{
		"Bronze", "Silver", "Gold", "Platinum", "Diamond", "Crown", "Ace", "Ace Master", "Ace Dominator", "Conqueror",
	}},
	{ID: "brawl-stars", Name: "Brawl Stars", MaxTeamSize: 3, Tiers: []string{
		"Bronze", "Silver", "Gold", "Diamond", "Mythic", "Legendary", "Masters", "Pro",
	}},
}

func findGame(id string) (api.Game, bool) {
	for _, game := range games {
		if game.ID == id {
			return game, true
		}
	}
	return api.Game{}, false
}

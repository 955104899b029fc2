package matchmaking

import (
	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/translation"
)

func composeMatchFound(match api.Match) push.Composer {
	return func(locale api.Locale) api.Notification {
		return api.Notification{
			ID: match.ID.String(), Title: translation.GetText(string(locale), "match.foundTitle"),
			Body: translation.GetText(string(locale), "match.foundBody", "{game}", match.Game.Name),
			Data: map[string]string{"type": "match:found", "matchId": match.ID.String()},
		}
	}
}

func composeTicketExpired(ticketID uuid.UUID, game api.Game) push.Composer {
	return func(locale api.Locale) api.Notification {
		return api.Notification{
			ID: ticketID.String(), Title: translation.GetText(string(locale), "match.expiredTitle"),
			Body: translation.GetText(string(locale), "match.expiredBody", "{game}", game.Name),
			Data: map[string]string{"type": "match:expired"},
		}
	}
}

package matchmaking

import (
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/push"
)

// Each body has one %s verb for the name of the game.
type notificationTexts struct {
	foundTitle, foundBody, expiredTitle, expiredBody string
}

var textsByLocale = map[api.Locale]notificationTexts{
	api.LocaleEn: {
		"Team found", "Your %s team is ready. Tap to join the room.",
		"No team found", "Nobody matched for %s in 30 minutes. Tap to queue again.",
	},
	api.LocaleEs: {
		"Equipo encontrado", "Tu equipo de %s está listo. Toca para entrar en la sala.",
		"No se encontró equipo", "Nadie coincidió en %s en 30 minutos. Toca para volver a buscar.",
	},
}

func composeMatchFound(match api.Match) push.Composer {
	return func(locale api.Locale) api.Notification {
		texts := textsByLocale[locale]
		return api.Notification{
			ID: match.ID.String(), Title: texts.foundTitle, Body: fmt.Sprintf(texts.foundBody, match.Game.Name),
			Data: map[string]string{"type": "match:found", "matchId": match.ID.String()},
		}
	}
}

func composeTicketExpired(ticketID uuid.UUID, game api.Game) push.Composer {
	return func(locale api.Locale) api.Notification {
		texts := textsByLocale[locale]
		return api.Notification{
			ID: ticketID.String(), Title: texts.expiredTitle, Body: fmt.Sprintf(texts.expiredBody, game.Name),
			Data: map[string]string{"type": "match:expired"},
		}
	}
}

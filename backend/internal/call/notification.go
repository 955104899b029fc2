package call

import (
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/push"
)

var bodiesByLocale = map[api.Locale]struct{ voice, video string }{
	api.LocaleEn: {"Incoming voice call", "Incoming video call"},
	api.LocaleEs: {"Llamada de voz entrante", "Videollamada entrante"},
}

func composeRinging(call database.Call, callerName string) push.Composer {
	return func(locale api.Locale) api.Notification {
		body := bodiesByLocale[locale].voice
		if call.IsVideo {
			body = bodiesByLocale[locale].video
		}
		return api.Notification{
			ID: call.ID.String(), Title: callerName, Body: body,
			Data: map[string]string{"type": "call", "channelId": call.ChannelID.String()},
		}
	}
}

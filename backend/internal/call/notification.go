package call

import (
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/translation"
)

func composeRinging(call database.Call, callerName string) push.Composer {
	return func(locale api.Locale) api.Notification {
		body := translation.GetText(string(locale), "call.voice")
		if call.IsVideo {
			body = translation.GetText(string(locale), "call.video")
		}
		return api.Notification{
			ID: call.ID.String(), Title: callerName, Body: body,
			Data: map[string]string{"type": "call", "channelId": call.ChannelID.String()},
		}
	}
}

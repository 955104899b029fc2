package providers

import (
	"hash/fnv"
	"net/http"

	"fivestack/backend/internal/api"
)

type object = map[string]any

// format is what differs between the two services: their replies, and the settings that read them.
type format struct {
	name          string
	settings      map[string]string
	writeProfile  func(w http.ResponseWriter, account string)
	writeActivity func(w http.ResponseWriter, activity Activity)
}

// gameStore has numeric ids above 53 bits, and omits the game when there is none.
var gameStore = format{
	name: "Dev Games",
	settings: map[string]string{
		"ID_FIELD": "/player/id", "NAME_FIELD": "/player/name",
		"TITLE_FIELD": "/players/0/game/title", "DETAIL_FIELD": "/players/0/game/mode",
	},
	writeProfile: func(w http.ResponseWriter, account string) {
		api.WriteJSON(w, http.StatusOK, object{"player": object{"id": GetAccountID(account), "name": account}})
	},
	writeActivity: func(w http.ResponseWriter, activity Activity) {
		player := object{}
		if activity.Title != "" {
			player["game"] = object{"title": activity.Title, "mode": activity.Detail}
		}
		api.WriteJSON(w, http.StatusOK, object{"players": []object{player}})
	},
}

// musicService answers 204 when nothing is playing.
var musicService = format{
	name: "Dev Music",
	settings: map[string]string{
		"ID_FIELD": "/id", "NAME_FIELD": "/display_name",
		"TITLE_FIELD": "/item/name", "DETAIL_FIELD": "/item/artists/0/name", "ACTIVE_FIELD": "/is_playing",
	},
	writeProfile: func(w http.ResponseWriter, account string) {
		api.WriteJSON(w, http.StatusOK, object{"id": GetAccountID(account), "display_name": account})
	},
	writeActivity: func(w http.ResponseWriter, activity Activity) {
		if activity.Title == "" {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		track := object{"name": activity.Title, "artists": []object{{"name": activity.Detail}}}
		api.WriteJSON(w, http.StatusOK, object{"is_playing": true, "item": track})
	},
}

// GetAccountID returns the id of an account name at either service.
func GetAccountID(account string) uint64 {
	hash := fnv.New64a()
	hash.Write([]byte(account))
	return hash.Sum64() | 1<<62
}

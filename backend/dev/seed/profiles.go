package seed

import (
	"context"
	"crypto/cipher"
	"fmt"
	"strconv"
	"time"

	"fivestack/backend/dev/providers"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/linkedaccount"
)

var profiles = map[string]struct{ bio, statusText string }{
	"kestrel":    {"IGL for Night Owls. Controller main, retakes at 9 pm.", "Looking for a fifth"},
	"toastie":    {"Smokes, lineups and terrible puns.", "one more game"},
	"mikaflick":  {"I run the Saturday bracket. Ask me for a slot.", "Setting up the bracket"},
	"frostbyte":  {"Entry fragger. Usually five minutes late.", ""},
	"oldmanrook": {"Playing since LAN cafés. Support main.", ""},
}

var links = []struct {
	username string
	provider api.LinkProvider
	activity providers.Activity
}{
	{"kestrel", api.LinkProviderGame, providers.Activity{Title: "Valorant", Detail: "Competitive"}},
	{"kestrel", api.LinkProviderMusic, providers.Activity{Title: "Night Drive", Detail: "Neon Harbor"}},
	{"toastie", api.LinkProviderGame, providers.Activity{Title: "Valorant", Detail: "Deathmatch"}},
	{"mikaflick", api.LinkProviderMusic, providers.Activity{Title: "Paper Satellites", Detail: "Low Orbit"}},
	{"nyx.exe", api.LinkProviderGame, providers.Activity{Title: "Rocket League"}},
}

// addProfiles fills the profiles that are still empty.
func (b *seedBatch) addProfiles() {
	for username, profile := range profiles {
		b.Queue("UPDATE users SET bio = $2, status_text = $3 WHERE id = $1 AND email <> '' AND bio = '' AND status_text = ''",
			deriveID(username), profile.bio, profile.statusText)
	}
}

// LinkAccounts links some sample accounts to the stand-ins, under their usernames, and gives them
// an activity there. Call it after Apply.
func LinkAccounts(ctx context.Context, db *database.DB, tokenKey cipher.AEAD, standIns *providers.Set) error {
	batch := &seedBatch{now: time.Now()}
	for _, link := range links {
		standIns.Services[link.provider].SetActivity(link.username, link.activity)
		userID, tokens := deriveID(link.username), linkedaccount.Tokens{RefreshToken: providers.GetRefreshToken(link.username)}
		batch.insert(`linked_accounts (
				user_id, provider, external_id, display_name, encrypted_tokens, activity_title, activity_detail,
				activity_started_at, linked_at, polled_at, next_poll_at
			) SELECT id, $2, $3, $4, $5, $6, $7, $8, $9, $9, $9 FROM users WHERE id = $1 AND email <> ''`,
			userID, link.provider, strconv.FormatUint(providers.GetAccountID(link.username), 10), link.username,
			linkedaccount.EncryptTokens(tokenKey, tokens, userID, link.provider), link.activity.Title, link.activity.Detail,
			batch.now.Add(-42*time.Minute), batch.now)
	}
	if err := db.Pool.SendBatch(ctx, &batch.Batch).Close(); err != nil {
		return fmt.Errorf("seed linked accounts: %w", err)
	}
	return nil
}

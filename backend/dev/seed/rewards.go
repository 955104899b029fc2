package seed

import "fivestack/backend/internal/database"

const startingBalance = 1240

var appearances = map[string]database.Appearance{
	"kestrel":   {Frame: "glacier", NameColor: "frost", Banner: "ringworld"},
	"mikaflick": {Frame: "catnip", NameColor: "prism"},
	"toastie":   {NameColor: "ember"},
}

// addRewards gives each account that has no ledger yet some tokens, and a few accounts cosmetics.
func (b *seedBatch) addRewards() {
	for _, account := range accounts {
		userID, appearance := deriveID(account.username), appearances[account.username]
		b.Queue(`WITH granted AS (
				INSERT INTO token_ledger (user_id, amount, reason, created_at)
				SELECT $1, $2, 'sample', $3 WHERE NOT EXISTS (SELECT FROM token_ledger WHERE user_id = $1)
				RETURNING amount
			)
			UPDATE users SET token_balance = granted.amount, appearance = $4 FROM granted WHERE id = $1`,
			userID, startingBalance, b.now, appearance)
		for _, cosmeticID := range []string{appearance.Frame, appearance.NameColor, appearance.Banner} {
			if cosmeticID != "" {
				b.insert("ownerships (user_id, cosmetic_id, purchased_at) VALUES ($1, $2, $3)", userID, cosmeticID, b.now)
			}
		}
	}
}

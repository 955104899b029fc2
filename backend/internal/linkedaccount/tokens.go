package linkedaccount

import (
	"crypto/cipher"
	"encoding/json"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// EncryptTokens returns the form in which tokens are stored. It opens only in a row of the same user
// and provider.
func EncryptTokens(key cipher.AEAD, tokens Tokens, userID uuid.UUID, provider api.LinkProvider) []byte {
	plaintext, _ := json.Marshal(tokens) // Strings always encode.
	return key.Seal(nil, nil, plaintext, append(userID[:], provider...))
}

// decryptTokens fails with ErrGrantExpired after a change of TOKEN_SECRET, since the remedy is the same.
func decryptTokens(key cipher.AEAD, link database.LinkedAccount) (tokens Tokens, err error) {
	plaintext, err := key.Open(nil, nil, link.EncryptedTokens, append(link.UserID[:], link.Provider...))
	if err != nil {
		return tokens, ErrGrantExpired
	}
	err = json.Unmarshal(plaintext, &tokens)
	return tokens, err
}

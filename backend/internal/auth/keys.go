package auth

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
)

// Keys holds one key per purpose, each derived from TOKEN_SECRET.
type Keys struct {
	accessToken  []byte
	refreshToken []byte
	signInCode   []byte
	taskPayload  cipher.AEAD
	// AttachmentURL signs download URLs.
	AttachmentURL []byte
	// OAuthFlow encrypts the state of browser flows, and ProviderToken the tokens of linked accounts.
	OAuthFlow, ProviderToken cipher.AEAD
}

// DeriveKeys returns the keys of secret.
func DeriveKeys(secret string) (Keys, error) {
	taskPayload, taskErr := deriveCipher(secret, "task payload")
	oauthFlow, flowErr := deriveCipher(secret, "OAuth flow")
	providerToken, tokenErr := deriveCipher(secret, "provider token")
	return Keys{
		accessToken:   computeMAC([]byte(secret), "access token"),
		refreshToken:  computeMAC([]byte(secret), "refresh token"),
		signInCode:    computeMAC([]byte(secret), "sign-in code"),
		taskPayload:   taskPayload,
		AttachmentURL: computeMAC([]byte(secret), "attachment URL"),
		OAuthFlow:     oauthFlow,
		ProviderToken: providerToken,
	}, errors.Join(taskErr, flowErr, tokenErr)
}

func deriveCipher(secret, purpose string) (cipher.AEAD, error) {
	block, err := aes.NewCipher(computeMAC([]byte(secret), purpose))
	if err != nil {
		return nil, fmt.Errorf("create %s cipher: %w", purpose, err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

func computeMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

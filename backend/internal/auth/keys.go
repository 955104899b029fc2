package auth

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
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
}

// DeriveKeys returns the keys of secret.
func DeriveKeys(secret string) (Keys, error) {
	block, err := aes.NewCipher(computeMAC([]byte(secret), "task payload"))
	if err != nil {
		return Keys{}, fmt.Errorf("create task payload cipher: %w", err)
	}
	taskPayload, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return Keys{}, fmt.Errorf("create task payload AEAD: %w", err)
	}
	return Keys{
		accessToken:   computeMAC([]byte(secret), "access token"),
		refreshToken:  computeMAC([]byte(secret), "refresh token"),
		signInCode:    computeMAC([]byte(secret), "sign-in code"),
		taskPayload:   taskPayload,
		AttachmentURL: computeMAC([]byte(secret), "attachment URL"),
	}, nil
}

func computeMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

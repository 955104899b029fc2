package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/dev/sandbox"
	"fivestack/backend/internal/config"
)

func loadWith(settings map[string]string) error {
	storage := sandbox.Sandbox{DatabaseURL: "postgres:///fivestack", RedisURL: "redis://127.0.0.1"}
	environment := storage.GetEnvironment("https://fivestack.example", 25)
	maps.Copy(environment, map[string]string{
		"S3_ENDPOINT": "https://s3.example", "S3_BUCKET": "fivestack", "S3_ACCESS_KEY": "access", "S3_SECRET_KEY": "secret",
	})
	maps.Copy(environment, settings)
	_, err := config.Load(environment)
	return err
}

func TestInvalidAccountSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"OAUTH_RETURN_URLS":      "com.fivestack.app://oauth?next=",
		"OAUTH_CALLBACK_ORIGIN":  "api.example",
		"LINK_POLL_INTERVAL":     "1s",
		"RATE_LIMIT_DATA_EXPORT": "6",
		"OIDC_0_ID":              "Not an id",
	} {
		assert.ErrorContains(t, loadWith(map[string]string{name: value}), name)
	}
}

func TestIncompleteProviderNamesMissingSettings(t *testing.T) {
	err := loadWith(map[string]string{"OIDC_0_ID": "example", "LINK_MUSIC_NAME": "Example", "LINK_MUSIC_TITLE_FIELD": "item.name"})

	for _, name := range []string{"OIDC_0_ISSUER", "OIDC_0_EMAIL_DOMAINS", "LINK_MUSIC_TOKEN_URL", "LINK_MUSIC_TITLE_FIELD"} {
		assert.ErrorContains(t, err, name)
	}
}

package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/config"
)

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":            "short",
		"PUBLIC_URL":              "fivestack.example",
		"SOCKET_PING_INTERVAL":    "0s",
		"S3_ENDPOINT":             "s3.example",
		"TEMPLATE_API_URL":        "templates.example",
		"TEMPLATE_TIMEOUT":        "0s",
		"SMTP_PORT":               "submission",
		"TRUSTED_PROXIES":         "10.0.0.1",
		"RATE_LIMIT_MESSAGE_SEND": "10",
		"RATE_LIMIT_TYPING":       "0/5s",
	} {
		environment := map[string]string{
			"DATABASE_URL": "postgres:///fivestack",
			"REDIS_URL":    "redis://127.0.0.1",
			"PUBLIC_URL":   "https://fivestack.example",
			"TOKEN_SECRET": strings.Repeat("x", 32),
			"TURN_URLS":    "turn:127.0.0.1:3478",
			"TURN_SECRET":  "secret",
			"SMTP_HOST":    "127.0.0.1",
			"SMTP_FROM":    "no-reply@fivestack.example",

			"S3_ENDPOINT":   "http://127.0.0.1:9000",
			"S3_BUCKET":     "fivestack",
			"S3_ACCESS_KEY": "access",
			"S3_SECRET_KEY": "secret",
		}
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

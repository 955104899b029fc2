package main

import (
	"context"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/sandbox"
	"fivestack/backend/internal/database"
)

func TestServeNamesEveryMissingSetting(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "TOKEN_SECRET", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestMigrateCreatesSchemaWithoutAccounts(t *testing.T) {
	storage, err := sandbox.Open(t.Context(), sandbox.GenerateName("test"), "template0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, storage.Drop(context.Background())) })

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, map[string]string{"DATABASE_URL": storage.DatabaseURL}))

	db, err := database.Open(t.Context(), storage.DatabaseURL)
	require.NoError(t, err)
	defer db.Pool.Close()
	var userCount int
	require.NoError(t, db.Pool.QueryRow(t.Context(), "SELECT count(*) FROM users").Scan(&userCount))
	assert.Zero(t, userCount)
}

func TestBinaryContainsNoDevCode(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	require.Contains(t, string(dependencies), "fivestack/backend/internal/app")
	for _, forbidden := range []string{
		"fivestack/backend/dev", "fivestack/backend/internal/testsupport",
		"github.com/emersion/go-smtp", "github.com/go-chi/cors", "github.com/stretchr/testify",
		"github.com/pion/turn", "github.com/johannesboyne/gofakes3",
	} {
		assert.NotContains(t, string(dependencies), forbidden)
	}
}

package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/seed"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestRepeatedSeedKeepsUsableCommunity(t *testing.T) {
	backend := testsupport.Start(t)
	require.NoError(t, seed.Apply(t.Context(), backend.DB, backend.Clock.Now()))
	client := backend.SignIn("toastie@example.com")
	servers := testsupport.Decode[api.ServerList](client.Get("/servers"), http.StatusOK).Items
	generalID := client.GetServer(servers[0].ID).Channels[1].ID
	first := client.SendMessage(generalID, "before")

	require.NoError(t, seed.Apply(t.Context(), backend.DB, backend.Clock.Now()))

	assert.Greater(t, first.Sequence, int64(120))
	assert.Equal(t, first.Sequence+1, client.SendMessage(generalID, "after").Sequence)
}

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	for origin, expected := range map[string]bool{
		"http://localhost:5173":        true,
		"http://127.0.0.1:5173":        true,
		"http://[::1]:5173":            true,
		"http://localhost.example.com": false,
		"http://192.0.2.1":             false,
		"null":                         false,
	} {
		assert.Equal(t, expected, isLoopbackOrigin(origin), origin)
	}
}

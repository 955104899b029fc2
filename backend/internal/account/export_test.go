package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func createExportURL(client *testsupport.Client) string {
	return testsupport.Decode[api.DataExport](client.Post("/me/export", nil), http.StatusCreated).URL
}

// downloadExport returns the content of each file of the client's export by base name.
func downloadExport(t *testing.T, b *testsupport.Backend, client *testsupport.Client) map[string]string {
	response := b.NewClient().Get(createExportURL(client))
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[path.Base(file.Name)] = string(content)
	}
	return files
}

func TestExportHasUsersDataAndUploads(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	subject, _ := createActiveUser(b)

	files := downloadExport(t, b, subject)

	for name, expected := range map[string]string{
		"account.json": subject.Account.Email, "devices.json": marker + "'s phone", "sign-in-identities.json": "/oidc",
		"linked-accounts.json": marker + " title", "relationships.json": "other", "servers.json": marker + " nickname",
		"conversations.json": `"dm"`, "messages.json": "direct message", "attachments.json": marker + ".txt",
		"reactions.json": "🔥", "moderation-received.json": "Spam", "matchmaking.json": marker + "#1",
		"reports-filed.json": "server", "bots.json": marker + " bot",
		"quests.json": "daily_team", "avatar.png": "PNG", marker + ".txt": marker + " sent",
	} {
		assert.Contains(t, files[name], expected, name)
	}
	for name, content := range files {
		assert.True(t, path.Ext(name) != ".json" || json.Valid([]byte(content)), name)
	}
}

func TestExportHasNoSecretAndNoDataOfOthers(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	subject, other := createActiveUser(b)

	files := downloadExport(t, b, subject)

	delete(files, "avatar.png")
	content := strings.Join(slices.Collect(maps.Values(files)), "")
	for _, unexpected := range []string{"-token", "hash", "encrypted", `\\x`, subject.Tokens.RefreshToken, other.Account.Email, "hello"} {
		assert.NotContains(t, content, unexpected)
	}
}

func TestExportURLExpiresAfterFiveMinutes(t *testing.T) {
	b := testsupport.Start(t)
	url := createExportURL(b.SignUp("player"))
	b.NewClient().Get(url).RequireStatus(http.StatusOK)

	b.Clock.Advance(5 * time.Minute)

	b.NewClient().Get(url).RequireError(api.ErrorCodeNotFound)
}

func TestExportURLEndsWithItsDevice(t *testing.T) {
	b := testsupport.Start(t)
	client := b.SignUp("player")
	url := createExportURL(client)

	client.SignOut()

	b.NewClient().Get(url).RequireError(api.ErrorCodeNotFound)
}

func TestFailedExportBreaksDownload(t *testing.T) {
	b := testsupport.Start(t)
	url := createExportURL(b.SignUp("player"))

	b.Execute("ALTER TABLE ownerships RENAME TO unavailable")

	b.NewClient().Get(url).RequireStatus(0)
}

package serverimport_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/dev/templates"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func previewLink(client *testsupport.Client, link string) testsupport.Response {
	return client.Post("/server-imports/preview", api.ImportPreviewRequest{Link: link})
}

func importLink(client *testsupport.Client, link string) testsupport.Response {
	return client.Post("/server-imports", api.ImportRequest{ClientID: uuid.New(), Link: link})
}

func TestPreviewDescribesTemplate(t *testing.T) {
	client := testsupport.Start(t).SignUp("owner")

	summary := testsupport.Decode[api.ImportSummary](previewLink(client, templates.SampleLink), http.StatusOK)

	assert.Equal(t, api.ImportSummary{
		Name: "Clutch Club", ChannelCount: 18, CategoryCount: 4, RoleCount: 7,
		Categories: []api.ImportCategory{
			{Name: new("Welcome"), TextCount: 3},
			{Name: new("Hangout"), TextCount: 5, VoiceCount: 2},
			{Name: new("Competitive"), TextCount: 3, VoiceCount: 3},
			{Name: new("Staff"), TextCount: 2, IsPrivate: true},
		},
		DroppedPermissions: []api.DroppedPermission{
			{Name: "CREATE_PUBLIC_THREADS", RoleCount: 4}, {Name: "PRIORITY_SPEAKER", RoleCount: 2}, {Name: "MANAGE_WEBHOOKS", RoleCount: 1},
		},
		ConvertedChannels: []api.ConvertedChannel{
			{Name: "announcements", From: "announcement", To: "text"}, {Name: "setups", From: "forum", To: "text"},
		},
	}, summary)
}

func TestImportedServerHidesPrivateChannels(t *testing.T) {
	clients := testsupport.Start(t).SignUpAll("owner", "member")

	server := testsupport.Decode[api.ImportResult](importLink(clients[0], templates.SampleLink), http.StatusCreated).Server
	clients[1].RedeemInvite(clients[0].CreateInvite(server.ID, api.InviteCreation{}).Code).RequireSuccess()

	visibleNames := clients[1].ListChannelNames(server.ID)
	hiddenNames := slices.DeleteFunc(clients[0].ListChannelNames(server.ID), func(name string) bool {
		return slices.Contains(visibleNames, name)
	})
	assert.Equal(t, []string{"vod-review", "staff-chat", "mod-log"}, hiddenNames)
	assert.Equal(t, "Admin", server.Roles[0].Name)
}

func TestConfirmationReusesPreviewedTemplate(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignUp("owner")
	previewLink(client, templates.SampleLink).RequireSuccess()

	importLink(client, templates.SampleCode).RequireSuccess()

	assert.Equal(t, 1, backend.Templates.CountRequests())
}

func TestRepeatedClientIDImportsOnce(t *testing.T) {
	backend := testsupport.Start(t)
	client := backend.SignUp("owner")
	request := api.ImportRequest{ClientID: uuid.New(), Link: templates.SampleLink}

	responses := testsupport.RunConcurrently(3, func(int) testsupport.Response { return client.Post("/server-imports", request) })
	later := client.Post("/server-imports", request)

	later.RequireSuccess()
	for _, response := range responses {
		assert.JSONEq(t, string(later.Body), string(response.Body))
	}
	assert.Equal(t, 1, backend.CountRows("servers"))
}

func TestEachFailureHasItsOwnCode(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Templates.Add("html", "<html>")
	backend.Templates.Add("empty", "{}")
	client := backend.SignUp("owner")

	for link, expected := range map[string]api.ErrorCode{
		"https://example.com/a":   api.ErrorCodeTemplateLinkInvalid,
		"discord.gg/abc":          api.ErrorCodeTemplateLinkIsInvite,
		"discord.new/unknown":     api.ErrorCodeTemplateNotFound,
		templates.RateLimitedCode: api.ErrorCodeTemplateRateLimited,
		templates.NonJSONCode:     api.ErrorCodeTemplateMalformed,
		"html":                    api.ErrorCodeTemplateMalformed,
		"empty":                   api.ErrorCodeTemplateMalformed,
	} {
		importLink(client, link).RequireError(expected)
	}
}

func TestRateLimitOfSourceGivesItsDelay(t *testing.T) {
	client := testsupport.Start(t).SignUp("owner")

	failure := previewLink(client, templates.RateLimitedCode).RequireError(api.ErrorCodeTemplateRateLimited)

	assert.Equal(t, new(12500), failure.RetryAfterMs)
}

func TestSilentSourceTimesOut(t *testing.T) {
	client := testsupport.Start(t, "TEMPLATE_TIMEOUT=50ms").SignUp("owner")

	previewLink(client, templates.TimeoutCode).RequireError(api.ErrorCodeTemplateTimeout)
}

func TestStoppedSourceIsUnreachable(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Templates.Close()

	previewLink(backend.SignUp("owner"), templates.SampleLink).RequireError(api.ErrorCodeTemplateUnreachable)
}

func TestLateFailureLeavesNothing(t *testing.T) {
	backend := testsupport.Start(t)
	backend.Execute("ALTER TABLE server_imports ADD CHECK (false)")

	importLink(backend.SignUp("owner"), templates.SampleLink).RequireError(api.ErrorCodeInternal)

	for _, table := range []string{"servers", "memberships", "roles", "channels"} {
		assert.Zero(t, backend.CountRows(table), table)
	}
}

package report_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/report"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestReporterListsOwnReportsNewestFirst(t *testing.T) {
	c := testsupport.StartCommunity(t)

	userReport := c.Member.CreateReport(api.ReportTargetTypeUser, c.Owner.Account.ID)
	serverReport := c.Member.CreateReport(api.ReportTargetTypeServer, c.Server.ID)

	assert.Equal(t, []api.Report{serverReport, userReport}, c.Member.ListReports())
	assert.Empty(t, c.Owner.ListReports())
}

func TestReportNamesItsTarget(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "hello")

	assert.Equal(t, new(c.Owner.GetUser()), c.Member.CreateReport(api.ReportTargetTypeMessage, message.ID).User)
	assert.Equal(t, new("Night Shift"), c.Member.CreateReport(api.ReportTargetTypeServer, c.Server.ID).ServerName)
}

func TestSnapshotSurvivesEditAndDeletion(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "original")
	c.Member.CreateReport(api.ReportTargetTypeMessage, message.ID)

	c.Owner.EditMessage(message, "edited").RequireSuccess()
	c.Owner.DeleteMessage(message).RequireSuccess()

	assert.Equal(t, 1, c.CountRows("reports WHERE snapshot ->> 'content' = 'original'"))
}

func TestConcurrentRepeatsCreateOneReport(t *testing.T) {
	c := testsupport.StartCommunity(t)

	responses := testsupport.RunConcurrently(3, func(int) testsupport.Response {
		return c.Member.PostReport(api.ReportTargetTypeUser, c.Owner.Account.ID)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 3}, testsupport.CountOutcomes(responses))
	assert.Len(t, c.Member.ListReports(), 1)
}

func TestInvisibleTargetLooksMissing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	expected := c.Outsider.PostReport(api.ReportTargetTypeMessage, uuid.New())
	expected.RequireError(api.ErrorCodeNotFound)

	visible, held := c.Owner.SendMessage(c.ChannelID, "hello"), c.Owner.SendMessage(c.ChannelID, testsupport.HeldText)

	assert.Equal(t, expected.Body, c.Outsider.PostReport(api.ReportTargetTypeMessage, visible.ID).Body)
	assert.Equal(t, expected.Body, c.Member.PostReport(api.ReportTargetTypeMessage, held.ID).Body)
	assert.Equal(t, expected.Body, c.Outsider.PostReport(api.ReportTargetTypeServer, c.Server.ID).Body)
}

func TestUserCannotReportThemselves(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.PostReport(api.ReportTargetTypeUser, c.Member.Account.ID).RequireError(api.ErrorCodeForbidden)
}

func TestNoteLengthIsCountedInCodePoints(t *testing.T) {
	c := testsupport.StartCommunity(t)
	postNote := func(length int) testsupport.Response {
		return c.Member.Post("/reports", api.ReportCreation{
			TargetType: api.ReportTargetTypeServer, TargetID: c.Server.ID, Reason: api.ReportReasonOther,
			Note: new(strings.Repeat("🔥", length)),
		})
	}

	postNote(report.MaxNoteLength).RequireStatus(http.StatusCreated)
	postNote(report.MaxNoteLength + 1).RequireError(api.ErrorCodeReportNoteTooLong)
}

func TestReportsAreRateLimited(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_REPORT_CREATE=1/1h")

	c.Member.CreateReport(api.ReportTargetTypeServer, c.Server.ID)

	c.Member.PostReport(api.ReportTargetTypeUser, c.Owner.Account.ID).RequireError(api.ErrorCodeRateLimited)
}

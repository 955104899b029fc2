package safetyconsole_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/safetyconsole"
	"fivestack/backend/internal/testsupport"
)

func assertRedirectToSignIn(t *testing.T, result response) {
	t.Helper()
	assert.Equal(t, "/safety/sign-in", result.header.Get("Location"))
}

func TestVisitorIsSentToSignIn(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	visitor := newBrowser(t, f.Backend)

	for _, path := range []string{"/", "/log", "/reports/" + reportID.String()} {
		assertRedirectToSignIn(t, visitor.get(path))
	}
	assertRedirectToSignIn(t, visitor.postDecision(reportID, "dismiss"))
}

func TestNonReviewerCannotSignIn(t *testing.T) {
	c := testsupport.StartCommunity(t)

	result := newBrowser(t, c.Backend).signIn("member@example.com")

	assert.Equal(t, http.StatusForbidden, result.status)
	assert.Empty(t, result.header.Get("Set-Cookie"))
}

func TestRevokedReviewerLosesAccess(t *testing.T) {
	f := startFixture(t)

	require.NoError(t, safetyconsole.RevokeReviewer(t.Context(), f.DB, "outsider@example.com"))

	assertRedirectToSignIn(t, f.console.get("/"))
}

func TestSessionEndsAfterTwelveHours(t *testing.T) {
	f := startFixture(t)

	f.Clock.Advance(12 * time.Hour)

	assertRedirectToSignIn(t, f.console.get("/"))
}

func TestSignOutRevokesCookie(t *testing.T) {
	f := startFixture(t)
	cookie := f.console.header.Get("Cookie")

	f.console.send(http.MethodPost, "/sign-out", nil)

	f.console.header.Set("Cookie", cookie)
	assertRedirectToSignIn(t, f.console.get("/"))
}

func TestGrantNamesUnknownAddress(t *testing.T) {
	backend := testsupport.Start(t)

	err := safetyconsole.GrantReviewer(t.Context(), backend.DB, "nobody@example.com", backend.Clock.Now())

	assert.ErrorContains(t, err, "nobody@example.com")
}

func TestCrossOriginPostIsRefused(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")

	f.console.header.Set("Origin", "https://other.example")

	assert.Equal(t, http.StatusForbidden, f.console.postDecision(reportID, "dismiss").status)
	assert.Zero(t, f.CountRows("safety_actions"))
}

func TestReviewerCannotSeeReportAboutThemselves(t *testing.T) {
	f := startFixture(t)

	reportID := f.Member.CreateReport(api.ReportTargetTypeUser, f.Outsider.Account.ID).ID

	assert.NotContains(t, f.console.get("/").body, reportID.String())
	assert.Equal(t, http.StatusNotFound, f.console.postDecision(reportID, "dismiss").status)
}

func TestMarkupStaysText(t *testing.T) {
	f := startFixture(t)

	_, reportID := f.reportMessage("<script>alert(1)</script>")

	for _, path := range []string{"/", "/reports/" + reportID.String()} {
		assert.Contains(t, f.console.get(path).body, "&lt;script&gt;alert(1)&lt;/script&gt;")
	}
}

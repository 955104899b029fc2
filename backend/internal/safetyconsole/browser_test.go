package safetyconsole_test

import (
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/safetyconsole"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// browser calls the console without following redirects, and keeps the session cookie.
type browser struct {
	t       *testing.T
	backend *testsupport.Backend
	header  http.Header
}

type response struct {
	status int
	header http.Header
	body   string
}

func newBrowser(t *testing.T, backend *testsupport.Backend) browser {
	return browser{t: t, backend: backend, header: http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}}
}

func (b browser) send(method, path string, form url.Values) response {
	request, err := http.NewRequest(method, b.backend.URL+safetyconsole.Path+path, strings.NewReader(form.Encode()))
	require.NoError(b.t, err)
	request.Header, request.Close = b.header.Clone(), true
	received, err := http.DefaultTransport.RoundTrip(request)
	require.NoError(b.t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(b.t, err)
	for _, cookie := range received.Cookies() {
		b.header.Set("Cookie", cookie.Name+"="+cookie.Value)
	}
	return response{received.StatusCode, received.Header, string(body)}
}

func (b browser) get(path string) response {
	return b.send(http.MethodGet, path, nil)
}

func (b browser) signIn(email string) response {
	emailCount := len(b.backend.Mailbox.List(email))
	b.send(http.MethodPost, "/sign-in", url.Values{"email": {email}})
	code := b.backend.WaitForEmail(email, emailCount+1).Code
	return b.send(http.MethodPost, "/verify", url.Values{"email": {email}, "code": {code}})
}

func (b browser) postDecision(reportID uuid.UUID, kind string) response {
	form := url.Values{"kind": {kind}, "note": {"Against the rules"}, "suspension": {"7d"}}
	return b.send(http.MethodPost, "/reports/"+reportID.String()+"/actions", form)
}

func (b browser) decide(reportID uuid.UUID, kind string) {
	result := b.postDecision(reportID, kind)
	require.Equal(b.t, http.StatusSeeOther, result.status, result.body)
}

// postUndo requests the reversal of the newest action of kind.
func (b browser) postUndo(kind string) response {
	var path string
	query := "SELECT format('/reports/%s/actions/%s/undo', report_id, id) FROM safety_actions WHERE kind = $1 ORDER BY sequence DESC"
	require.NoError(b.t, b.backend.DB.Pool.QueryRow(b.t.Context(), query, kind).Scan(&path))
	return b.send(http.MethodPost, path, nil)
}

func (b browser) undo(kind string) {
	result := b.postUndo(kind)
	require.Equal(b.t, http.StatusSeeOther, result.status, result.body)
}

// fixture is a community whose outsider is signed in to the console as a reviewer.
type fixture struct {
	testsupport.Community
	console browser
}

func startFixture(t *testing.T) fixture {
	c := testsupport.StartCommunity(t)
	require.NoError(t, safetyconsole.GrantReviewer(t.Context(), c.DB, " Outsider@Example.com", c.Clock.Now()))
	console := newBrowser(t, c.Backend)
	require.Equal(t, http.StatusSeeOther, console.signIn("outsider@example.com").status)
	return fixture{Community: c, console: console}
}

// reportMessage has the member send content and the owner report it.
func (f fixture) reportMessage(content string) (api.Message, uuid.UUID) {
	message := f.Member.SendMessage(f.ChannelID, content)
	return message, f.Owner.CreateReport(api.ReportTargetTypeMessage, message.ID).ID
}

func (f fixture) getAutomaticReportID() (reportID uuid.UUID) {
	row := f.DB.Pool.QueryRow(f.console.t.Context(), "SELECT id FROM reports WHERE reporter_id IS NULL")
	require.NoError(f.console.t, row.Scan(&reportID))
	return reportID
}

func listNoticeKinds(client *testsupport.Client) []api.NoticeKind {
	notices := testsupport.Decode[api.NoticeList](client.Get("/me/notices"), http.StatusOK).Items
	return api.ConvertAll(notices, func(notice api.Notice) api.NoticeKind { return notice.Kind })
}

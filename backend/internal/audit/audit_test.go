package audit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/audit"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestEntriesDescribeActionsNewestFirst(t *testing.T) {
	owner := testsupport.Start(t).SignUp("owner")
	server := owner.CreateServer("Night Shift")
	owner.CreateInvite(server.ID, api.InviteCreation{MaxUses: new(5)})

	entries := owner.ListAuditEntries(server.ID).Items

	require.Len(t, entries, 2)
	assert.Equal(t, api.AuditActionInviteCreate, entries[0].Action)
	assert.Equal(t, api.AuditDetail{MaxUses: new(5)}, entries[0].Detail)
	assert.Equal(t, api.AuditActionServerCreate, entries[1].Action)
	assert.Equal(t, api.AuditDetail{ServerName: new("Night Shift")}, entries[1].Detail)
	assert.Equal(t, owner.GetUser(), entries[1].Actor)
}

func TestLogRequiresPermission(t *testing.T) {
	community := testsupport.StartCommunity(t)
	path := testsupport.GetServerPath(community.Server.ID) + "/audit-entries"
	community.Member.Get(path).RequireError(api.ErrorCodeForbidden)

	community.GrantRole(api.PermissionViewAuditLog)

	community.Member.Get(path).RequireStatus(http.StatusOK)
}

func TestCursorContinuesAfterFiftyEntries(t *testing.T) {
	owner := testsupport.Start(t, "RATE_LIMIT_INVITE_CREATE=50/1m").SignUp("owner")
	server := owner.CreateServer("Night Shift")
	for range 50 {
		owner.CreateInvite(server.ID, api.InviteCreation{})
	}

	first := owner.ListAuditEntries(server.ID)
	require.NotNil(t, first.NextCursor)
	response := owner.Get(testsupport.GetServerPath(server.ID) + "/audit-entries?cursor=" + *first.NextCursor)

	second := testsupport.Decode[api.AuditEntryPage](response, http.StatusOK)
	require.Len(t, second.Items, 1)
	assert.Equal(t, api.AuditActionServerCreate, second.Items[0].Action)
	assert.Nil(t, second.NextCursor)
}

func TestPurgeKeepsNinetyDays(t *testing.T) {
	backend := testsupport.Start(t)
	owner := backend.SignUp("owner")
	server := owner.CreateServer("Night Shift")
	backend.Clock.Advance(time.Minute)
	owner.CreateInvite(server.ID, api.InviteCreation{})
	backend.Clock.Advance(90 * 24 * time.Hour)

	backend.EnqueueTask(audit.PurgeTask)

	backend.WaitUntil("an entry is deleted", func() bool { return backend.CountRows("audit_entries") < 2 })
	assert.Equal(t, 1, backend.CountRows("audit_entries WHERE action = 'invite_create'"))
}

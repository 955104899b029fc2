package account_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/testsupport"
)

func eraseAccount(c testsupport.Community, client *testsupport.Client, remaining ...*testsupport.Client) {
	client.DeleteAccount()
	sweepAfter(c.Backend, 30*day, remaining...)
}

func requireOwner(t *testing.T, c testsupport.Community, expected *testsupport.Client) {
	t.Helper()
	assert.Equal(t, expected.Account.ID, expected.GetServer(c.Server.ID).OwnerID)
}

func TestErasureLeavesNoPersonalDataInAnyStore(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	subject, other := createActiveUser(b)
	require.Subset(t, findMarker(t, b), []string{"users.email", "users.username", "linked_accounts.display_name", "bucket"})

	subject.DeleteAccount()
	sweepAfter(b, 30*day, other)

	assert.Empty(t, findMarker(t, b))
	assert.Empty(t, listObjects(t, b))
}

func TestErasureRevokesGrantOfLinkedAccount(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	player := b.SignUp("player")
	player.LinkAccount(api.LinkProviderGame, "gamer")

	player.DeleteAccount()
	sweepAfter(b, 30*day)

	assert.True(t, b.Providers.Services[api.LinkProviderGame].IsGrantExpired("gamer"))
}

func TestErasureLeavesReferencesOnlyInSharedHistory(t *testing.T) {
	b := testsupport.StartWithProviders(t)
	subject, _ := createActiveUser(b)

	subject.DeleteAccount()
	sweepAfter(b, 30*day)

	assert.Subset(t, []string{
		"users.id", "messages.author_id", "messages.mention_ids", "messages.content", "message_mentions.author_id",
		"message_mentions.target_id", "audit_entries.actor_id", "audit_entries.target_id", "channel_members.user_id",
		"dm_threads.unique_key", "reports.reporter_id", "reports.subject_id", "reports.target_id",
	}, findInTables(t, b, subject.Account.ID.String()))
}

func TestMessagesOfErasedAccountShowDeletedUser(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.UploadAvatar()
	c.Member.SendMessage(c.ChannelID, "gg")

	eraseAccount(c, c.Member, c.Owner)

	message := c.Owner.ListMessages(c.ChannelID).Items[0]
	assert.Equal(t, "gg", message.Content)
	assert.Equal(t, api.User{ID: c.Member.Account.ID, Username: "Deleted user", Appearance: api.Appearance{IsDeleted: true}}, message.Author)
	assert.Equal(t, 1, c.Owner.GetServer(c.Server.ID).MemberCount)
}

func TestAuditLogMarksErasedTarget(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Put(c.GetPath("/owner"), api.ServerTransfer{UserID: c.Member.Account.ID}).RequireSuccess()

	eraseAccount(c, c.Member, c.Owner)

	entries := c.Owner.ListAuditEntries(c.Server.ID).Items
	index := slices.IndexFunc(entries, func(entry api.AuditEntry) bool { return entry.TargetID == c.Member.Account.ID })
	require.NotEqual(t, -1, index)
	assert.True(t, entries[index].TargetUser.Appearance.IsDeleted)
}

func TestAuditLogMarksErasedActor(t *testing.T) {
	c := testsupport.StartCommunity(t)

	eraseAccount(c, c.Owner, c.Member)

	actors := testsupport.Decode[api.UserList](c.Member.Get(c.GetPath("/audit-actors")), http.StatusOK).Items
	assert.Contains(t, actors, api.User{ID: c.Owner.Account.ID, Username: "Deleted user", Appearance: api.Appearance{IsDeleted: true}})
}

func TestMessageWithOnlyUploadsIsDeleted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	upload := c.Member.UploadFile(c.ChannelID, "notes.txt", []byte("notes"))
	c.Member.PostAttachments(c.ChannelID, upload).RequireSuccess()

	eraseAccount(c, c.Member, c.Owner)

	assert.Empty(t, c.Owner.ListMessages(c.ChannelID).Items)
}

func TestDMWithErasedAccountIsReadOnly(t *testing.T) {
	c := testsupport.StartCommunity(t)
	thread := c.Member.OpenThread(c.Owner)
	c.Member.SendMessage(thread.ID, "bye")

	eraseAccount(c, c.Member, c.Owner)

	assert.Len(t, c.Owner.ListMessages(thread.ID).Items, 1)
	c.Owner.PostMessage(thread.ID, "hello?").RequireError(api.ErrorCodeUserUnavailable)
}

func TestDMIsDeletedWithItsLastAccount(t *testing.T) {
	c := testsupport.StartCommunity(t)
	thread := c.Member.OpenThread(c.Owner)
	eraseAccount(c, c.Member, c.Owner)

	eraseAccount(c, c.Owner)

	assert.Zero(t, c.CountRows("channels WHERE id = $1", thread.ID))
}

func TestServerPassesToLongestStandingMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Join(c.Outsider)

	eraseAccount(c, c.Owner, c.Member)

	requireOwner(t, c, c.Member)
}

func TestServerLosesIconOfErasedUploader(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.UploadServerIcon(c.Server.ID)

	eraseAccount(c, c.Owner, c.Member)

	assert.Nil(t, c.Member.GetServer(c.Server.ID).IconURL)
}

func TestServerKeepsIconOfAnotherUploader(t *testing.T) {
	c := testsupport.StartCommunity(t)
	iconURL := c.Owner.UploadServerIcon(c.Server.ID)

	eraseAccount(c, c.Member, c.Owner)

	assert.Equal(t, &iconURL, c.Owner.GetServer(c.Server.ID).IconURL)
}

func TestServerPassesToHighestRankBeforeSeniority(t *testing.T) {
	c := testsupport.StartCommunity(t)
	roles := []api.Role{c.CreateRole("First", c.Member), c.CreateRole("Second", c.Join(c.Outsider))}
	c.Owner.Put(c.GetPath("/role-order"), api.RoleOrder{RoleIds: []uuid.UUID{roles[1].ID, roles[0].ID}}).RequireStatus(http.StatusOK)

	eraseAccount(c, c.Owner, c.Outsider)

	requireOwner(t, c, c.Outsider)
}

func TestServerSkipsMemberInGracePeriod(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Join(c.Outsider)
	c.Owner.DeleteAccount()
	sweepAfter(c.Backend, day, c.Member)
	c.Member.DeleteAccount()

	sweepAfter(c.Backend, 29*day, c.Outsider)

	requireOwner(t, c, c.Outsider)
}

func TestServerIsDeletedWhenAllItsMembersAreErased(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.DeleteAccount()

	eraseAccount(c, c.Owner)

	assert.Zero(t, c.CountRows("servers"))
}

func TestInterruptedErasureContinues(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_SERVER_CHANGE=1/1m")
	eraseAccount(c, c.Owner)
	require.Equal(t, 1, c.CountRows("users WHERE erases_at IS NOT NULL"))

	sweepAfter(c.Backend, day, c.Member)

	assert.Zero(t, c.CountRows("users WHERE erases_at IS NOT NULL"))
	assert.Equal(t, 1, c.Member.GetServer(c.Server.ID).MemberCount)
}

func TestRemovedServerPassesToSuccessor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Execute("UPDATE servers SET removed_at = $1", c.Clock.Now().Add(29*day))

	eraseAccount(c, c.Owner)

	assert.Equal(t, 1, c.CountRows("servers WHERE owner_id = $1 AND member_count = 1", c.Member.Account.ID))
}

func TestServerSkipsSuspendedMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Join(c.Outsider)
	c.Execute("UPDATE users SET suspended_until = $1 WHERE id = $2", c.Clock.Now().Add(365*day), c.Member.Account.ID)

	eraseAccount(c, c.Owner, c.Outsider)

	requireOwner(t, c, c.Outsider)
}

func TestRemovedServerWithoutSuccessorIsDeleted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Execute("UPDATE servers SET removed_at = $1", c.Clock.Now().Add(29*day))
	c.Execute("DELETE FROM memberships WHERE user_id = $1", c.Member.Account.ID)

	eraseAccount(c, c.Owner)

	assert.Zero(t, c.CountRows("servers"))
}

func TestErasureDeletesGreetingThatNamesUser(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallBot(template.GetID(api.BotTemplateWelcome))
	c.Join(c.Outsider)
	c.WaitForIdleQueue()
	require.Contains(t, findInTables(t, c.Backend, "outsider"), "messages.components")

	eraseAccount(c, c.Outsider)

	assert.Empty(t, findInTables(t, c.Backend, "outsider"))
}

func TestErasureClearsSnapshotOfGreetingThatNamesUser(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallBot(template.GetID(api.BotTemplateWelcome))
	c.Join(c.Outsider)
	c.WaitForIdleQueue()
	c.Member.CreateReport(api.ReportTargetTypeMessage, c.Member.ListMessages(c.ChannelID).Items[0].ID)
	require.Contains(t, findInTables(t, c.Backend, "outsider"), "reports.snapshot")

	eraseAccount(c, c.Outsider)

	assert.Empty(t, findInTables(t, c.Backend, "outsider"))
}

package safetyconsole_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/safetyconsole"
	"fivestack/backend/internal/testsupport"
)

const day = 24 * time.Hour

func TestReporterSeesOutcome(t *testing.T) {
	f := startFixture(t)
	_, dismissedID := f.reportMessage("fine")
	_, actionedID := f.reportMessage("rude")

	f.console.decide(dismissedID, "dismiss")
	f.console.decide(actionedID, "warn")

	statuses := api.ConvertAll(f.Owner.ListReports(), func(filed api.Report) api.ReportStatus { return filed.Status })
	assert.Equal(t, []api.ReportStatus{api.ReportStatusActioned, api.ReportStatusDismissed}, statuses)
}

func TestDecisionResolvesOtherReportsOfSameMessage(t *testing.T) {
	f := startFixture(t)
	message, reportID := f.reportMessage("rude")
	witness := f.Join(f.SignUp("witness"))
	witness.CreateReport(api.ReportTargetTypeMessage, message.ID)

	f.console.decide(reportID, "dismiss")

	assert.Equal(t, api.ReportStatusDismissed, witness.ListReports()[0].Status)
}

func TestRepeatedDecisionIsRefused(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.console.decide(reportID, "warn")

	assert.Equal(t, http.StatusBadRequest, f.console.postDecision(reportID, "warn").status)
	assert.Equal(t, []api.NoticeKind{api.NoticeKindSafetyWarning}, listNoticeKinds(f.Member))
}

func TestUndoReopensReportAndWithdrawsNotice(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.console.decide(reportID, "warn")

	f.console.undo("warn")

	assert.Equal(t, api.ReportStatusOpen, f.Owner.ListReports()[0].Status)
	assert.Empty(t, listNoticeKinds(f.Member))
}

func TestLogNamesActionAndReversal(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.console.decide(reportID, "warn")

	f.console.undo("warn")

	assert.Regexp(t, `(?s)Warned.*Against the rules.*undone by <bdi>outsider`, f.console.get("/log").body)
}

func TestUndoEndsAfterThirtyDays(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.console.decide(reportID, "removeContent")

	f.Clock.Advance(30 * day)
	f.console.signIn("outsider@example.com")

	assert.Equal(t, http.StatusBadRequest, f.console.postUndo("removeContent").status)
}

func TestDismissalReleasesHeldMessageAsUnread(t *testing.T) {
	f := startFixture(t)
	heldContent := f.Owner.FormatMention() + " " + testsupport.HeldText
	f.Member.SendMessage(f.ChannelID, heldContent)
	f.Owner.SendMessage(f.ChannelID, "later")
	socket := f.Owner.Connect()

	f.console.decide(f.getAutomaticReportID(), "dismiss")

	assert.False(t, testsupport.ReadEvent[api.Message](socket, event.MessageNew).Filtered)
	assert.Equal(t, []string{heldContent, "later"}, f.Owner.ListContents(f.ChannelID))
	assert.Equal(t, 1, f.Owner.GetReadState(f.ChannelID).MentionCount)
}

func TestKeywordFlowRunsWhenHeldMessageIsReleased(t *testing.T) {
	f := startFixture(t)
	f.InstallFlow(api.FlowScript{
		Trigger: api.FlowTrigger{ID: "keyword", Type: api.FlowTriggerTypeKeyword, Keywords: []string{"scrim"}},
		Blocks:  []api.FlowBlock{{ID: "answer", Type: api.FlowBlockTypeSendMessage, Text: "Friday at eight"}},
	})
	heldContent := "scrim? " + testsupport.HeldText
	f.Member.SendMessage(f.ChannelID, heldContent)
	f.WaitForIdleQueue()
	require.Empty(t, f.Owner.ListContents(f.ChannelID))

	f.console.decide(f.getAutomaticReportID(), "dismiss")
	f.WaitForIdleQueue()

	assert.Equal(t, []string{"Friday at eight", heldContent}, f.Owner.ListContents(f.ChannelID))
}

func TestDismissalReleasesHeldEditInPlace(t *testing.T) {
	f := startFixture(t)
	f.Member.EditMessage(f.Member.SendMessage(f.ChannelID, "hello"), testsupport.HeldText).RequireSuccess()
	f.Owner.SendMessage(f.ChannelID, "later")

	f.console.decide(f.getAutomaticReportID(), "dismiss")

	assert.Equal(t, []string{"later", testsupport.HeldText}, f.Owner.ListContents(f.ChannelID))
}

func TestDismissingReportOfEarlierTextKeepsHold(t *testing.T) {
	f := startFixture(t)
	message, reportID := f.reportMessage("hello")
	f.Member.EditMessage(message, testsupport.HeldText).RequireSuccess()

	f.console.decide(reportID, "dismiss")

	assert.Empty(t, f.Owner.ListContents(f.ChannelID))
}

func TestUndoneDismissalHoldsMessageAgain(t *testing.T) {
	f := startFixture(t)
	f.Member.SendMessage(f.ChannelID, testsupport.HeldText)
	f.console.decide(f.getAutomaticReportID(), "dismiss")

	f.console.undo("dismiss")

	assert.Empty(t, f.Owner.ListContents(f.ChannelID))
}

func TestWarningForHeldMessageRemovesIt(t *testing.T) {
	f := startFixture(t)
	f.Member.SendMessage(f.ChannelID, testsupport.HeldText)

	f.console.decide(f.getAutomaticReportID(), "warn")

	assert.Empty(t, f.Member.ListContents(f.ChannelID))
}

func TestRemovalDeletesMessage(t *testing.T) {
	f := startFixture(t)
	message, reportID := f.reportMessage("rude")
	socket := f.Owner.Connect()

	f.console.decide(reportID, "removeContent")

	assert.Equal(t, message.ID, testsupport.WaitForEvent[api.MessageDeletion](socket, event.MessageDelete).ID)
	assert.Empty(t, f.Owner.ListContents(f.ChannelID))
}

func TestUndoneRemovalRestoresMessageWithFile(t *testing.T) {
	f := startFixture(t)
	upload := f.Member.UploadFile(f.ChannelID, "notes.txt", []byte("notes"))
	expected := testsupport.Decode[api.Message](f.Member.PostAttachments(f.ChannelID, upload), http.StatusCreated)
	f.console.decide(f.Owner.CreateReport(api.ReportTargetTypeMessage, expected.ID).ID, "removeContent")

	f.console.undo("removeContent")

	expected.Revision = 2
	assert.Equal(t, []api.Message{expected}, f.Owner.ListMessages(f.ChannelID).Items)
}

func TestReportedFileSurvivesDeletionForReviewer(t *testing.T) {
	f := startFixture(t)
	upload := f.Member.UploadFile(f.ChannelID, "notes.txt", []byte("evidence"))
	message := testsupport.Decode[api.Message](f.Member.PostAttachments(f.ChannelID, upload), http.StatusCreated)
	reportID := f.Owner.CreateReport(api.ReportTargetTypeMessage, message.ID).ID

	f.Member.DeleteMessage(message).RequireSuccess()
	f.EnqueueTask(attachment.PurgeTask)
	f.WaitForIdleQueue()

	assert.Equal(t, "evidence", f.console.get("/reports/"+reportID.String()+"/attachments/"+upload.ID.String()).body)
	f.Owner.Get(upload.URL).RequireError(api.ErrorCodeNotFound)
}

func TestProfileRemovalIsReversible(t *testing.T) {
	f := startFixture(t)
	f.Member.Patch("/me", api.AccountUpdate{Bio: new("rude bio")}).RequireSuccess()
	f.console.decide(f.Owner.CreateReport(api.ReportTargetTypeUser, f.Member.Account.ID).ID, "removeContent")
	assert.Zero(t, f.CountRows("users WHERE bio <> ''"))

	f.console.undo("removeContent")

	assert.Equal(t, 1, f.CountRows("users WHERE bio = 'rude bio'"))
}

func TestSuspensionEndsSessionsAndRefusesSignIn(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")

	f.console.decide(reportID, "suspend")

	f.Member.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	email := f.RequestCode("member@example.com")
	f.VerifyCode(email.To, email.Code).RequireError(api.ErrorCodeAccountSuspended)
}

func TestUndoneSuspensionAllowsSignIn(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.console.decide(reportID, "suspend")

	f.console.undo("suspend")

	assert.Equal(t, f.Member.Account.ID, f.SignIn("member@example.com").Account.ID)
}

func TestRemovedServerIsGoneForEveryone(t *testing.T) {
	f := startFixture(t)
	invite := f.Owner.CreateInvite(f.Server.ID, api.InviteCreation{})

	f.console.decide(f.Member.CreateReport(api.ReportTargetTypeServer, f.Server.ID).ID, "removeServer")

	assert.NotContains(t, string(f.Member.Get("/servers").Body), f.Server.ID.String())
	f.Owner.PostMessage(f.ChannelID, "hello").RequireError(api.ErrorCodeNotFound)
	f.Outsider.RedeemInvite(invite.Code).RequireError(api.ErrorCodeInviteNotFound)
}

func TestRestoredServerReachesConnectedMembers(t *testing.T) {
	f := startFixture(t)
	f.console.decide(f.Member.CreateReport(api.ReportTargetTypeServer, f.Server.ID).ID, "removeServer")
	socket := f.Member.Connect()

	f.console.undo("removeServer")

	testsupport.WaitForEvent[api.ServerSummary](socket, event.ServerJoin)
	f.Owner.SendMessage(f.ChannelID, "back")
	assert.Equal(t, "back", testsupport.WaitForEvent[api.Message](socket, event.MessageNew).Content)
}

func TestRemovedServerIsDeletedAfterThirtyDays(t *testing.T) {
	f := startFixture(t)
	f.console.decide(f.Member.CreateReport(api.ReportTargetTypeServer, f.Server.ID).ID, "removeServer")

	f.Clock.Advance(30 * day)
	f.EnqueueTask(safetyconsole.PurgeTask)
	f.WaitForIdleQueue()

	assert.Zero(t, f.CountRows("servers"))
}

func TestSuspensionCancelsMatchTicket(t *testing.T) {
	f := startFixture(t)
	_, reportID := f.reportMessage("rude")
	f.Member.JoinQueue(testsupport.DuoChoice)

	f.console.decide(reportID, "suspend")

	assert.Zero(t, f.CountRows("match_tickets WHERE status = 'queued'"))
}

func TestOwnerAnswersForReportedBot(t *testing.T) {
	f := startFixture(t)
	message := f.InstallCodeBot().SendMessage(f.ChannelID, "rude")
	filed := f.Member.CreateReport(api.ReportTargetTypeMessage, message.ID)

	f.console.decide(filed.ID, "warn")

	assert.Equal(t, message.Author, *filed.User)
	assert.Equal(t, []api.NoticeKind{api.NoticeKindSafetyWarning}, listNoticeKinds(f.Owner))
}

func TestReleasedDMIsNotUnreadForItsAuthor(t *testing.T) {
	f := startFixture(t)
	threadID := f.Member.OpenThread(f.Owner).ID
	f.Member.SendMessage(threadID, testsupport.HeldText)

	f.console.decide(f.getAutomaticReportID(), "dismiss")

	assert.Zero(t, f.Member.GetReadState(threadID).MentionCount)
}

func TestRemovedServerAllowsNoDM(t *testing.T) {
	f := startFixture(t)

	f.console.decide(f.Member.CreateReport(api.ReportTargetTypeServer, f.Server.ID).ID, "removeServer")

	f.Owner.PostThread(f.Member).RequireError(api.ErrorCodeUserUnavailable)
}

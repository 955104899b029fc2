package bot_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/testsupport"
)

var (
	warnBlock = api.FlowBlock{ID: "warn", Type: api.FlowBlockTypeWarn, Text: "No spam"}
	kickBlock = api.FlowBlock{ID: "kick", Type: api.FlowBlockTypeKick, Text: "{text}"}
)

func TestButtonGivesRoleEvenToOwner(t *testing.T) {
	c := testsupport.StartCommunity(t)
	runFlowCommand(c, c.Member, c.InstallFlow(newCommandScript(newButtonBlock(newRoleBlock()))), "")

	c.Owner.PressButton(getLastMessage(c), "press").RequireSuccess()

	assert.Equal(t, []string{"Scrim"}, listHeldRoleNames(c, c.Owner))
}

func TestKeywordChangesNoRoleOfHigherMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newKeywordScript(newRoleBlock()))

	c.Owner.SendMessage(c.ChannelID, "spam")
	c.WaitForIdleQueue()

	assert.Equal(t, new(api.ErrorCodeRankTooLow), listInstallations(c)[0].LastRunErrorCode)
}

func TestRoleThatGainedPermissionIsNotGiven(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newRoleBlock()))

	update := api.RoleUpdate{Permissions: &[]api.Permission{api.PermissionAdministrator}}
	c.Owner.Patch(c.GetPath("/roles/"+findRole(t, c, "Scrim").ID.String()), update).RequireSuccess()

	assert.Equal(t, api.ErrorCodePermissionNotHeld, runFlowCommand(c, c.Member, botID, ""))
}

func TestVariablesCreateNoMention(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newMessageBlock("{user} {text}")))
	c.Owner.Patch(c.GetPath("/roles/"+c.Server.ID.String()), api.RoleUpdate{Permissions: &[]api.Permission{
		api.PermissionViewChannel, api.PermissionSendMessages, api.PermissionMentionEveryone,
	}}).RequireSuccess()
	c.Owner.Patch(c.GetMemberPath(c.Member, ""), api.MemberUpdate{Nickname: "@everyone"}).RequireSuccess()

	require.Empty(t, runFlowCommand(c, c.Member, botID, c.Member.FormatMention()+c.Owner.FormatMention()))

	assert.Nil(t, getLastMessage(c).Mentions)
}

func TestCommandModeratesOnlyForModerator(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID, target := c.InstallFlow(newCommandScript(kickBlock)), c.Join(c.Outsider)

	assert.Equal(t, api.ErrorCodeForbidden, runFlowCommand(c, c.Member, botID, target.FormatMention()))
	assert.Empty(t, runFlowCommand(c, c.Owner, botID, target.FormatMention()+" flaming"))

	entry := c.GetLastAuditEntry()
	assert.Equal(t, []any{api.AuditActionMemberKick, botID, new("flaming")}, []any{entry.Action, entry.Actor.ID, entry.Detail.Reason})
}

func TestCommandModeratesOnlyBelowRankOfActor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID, target := c.InstallFlow(newCommandScript(kickBlock)), c.Join(c.Outsider)
	c.CreateRole("Senior", target)
	c.CreateRole("Moderator", c.Member, api.PermissionKickMembers)
	require.Equal(t, []string{"Flow Bot", "Senior", "Moderator", "@everyone"}, listRoleNames(c))

	assert.Equal(t, api.ErrorCodeRankTooLow, runFlowCommand(c, c.Member, botID, target.FormatMention()))
}

// banFormerMember returns the outcome of a command in which actor bans a user who has left.
func banFormerMember(c testsupport.Community, actor *testsupport.Client) api.ErrorCode {
	botID, target := c.InstallFlow(newCommandScript(api.FlowBlock{ID: "ban", Type: api.FlowBlockTypeBan})), c.Join(c.Outsider)
	target.Post(c.GetPath("/leave"), nil).RequireSuccess()
	return runFlowCommand(c, actor, botID, target.FormatMention())
}

func TestCommandBansFormerMember(t *testing.T) {
	c := testsupport.StartCommunity(t)

	require.Empty(t, banFormerMember(c, c.Owner))

	assert.Equal(t, 1, c.CountRows("bans WHERE user_id = $1", c.Outsider.Account.ID))
}

func TestBanOfFormerMemberRequiresPermissionOfActor(t *testing.T) {
	c := testsupport.StartCommunity(t)

	assert.Equal(t, api.ErrorCodeForbidden, banFormerMember(c, c.Member))
}

func TestButtonModeratesAuthorOfKeywordOnlyForModerator(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newKeywordScript(newButtonBlock(
		api.FlowBlock{ID: "delete", Type: api.FlowBlockTypeDeleteMessage}, api.FlowBlock{ID: "ban", Type: api.FlowBlockTypeBan},
	)))
	c.Join(c.Outsider).SendMessage(c.ChannelID, "spam")
	c.WaitForIdleQueue()
	alert := getLastMessage(c)

	assert.Equal(t, api.ErrorCodeForbidden, readOutcome(c.Member, func() testsupport.Response { return c.Member.PressButton(alert, "press") }))
	c.Owner.PressButton(alert, "press").RequireSuccess()

	assert.Equal(t, []api.Message{alert}, c.Owner.ListMessages(c.ChannelID).Items)
	assert.Equal(t, 1, c.CountRows("bans WHERE user_id = $1", c.Outsider.Account.ID))
}

func TestChannelConditionSelectsBranch(t *testing.T) {
	c := testsupport.StartCommunity(t)
	otherID := c.CreateChannel("other", false).ID
	botID := c.InstallFlow(newCommandScript(api.FlowBlock{
		ID: "where", Type: api.FlowBlockTypeInChannel, ChannelName: "other", ThenBlocks: []api.FlowBlock{newMessageBlock("in {channel}")},
	}))

	c.Member.RunCommand(c.ChannelID, botID, "go", "").RequireSuccess()
	c.Member.RunCommand(otherID, botID, "go", "").RequireSuccess()

	assert.Empty(t, c.Owner.ListMessages(c.ChannelID).Items)
	assert.Equal(t, "in other", c.Owner.ListMessages(otherID).Items[0].Content)
}

func TestKeywordMutesAuthor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newKeywordScript(api.FlowBlock{ID: "mute", Type: api.FlowBlockTypeMute, DurationSec: 60}))

	c.Member.SendMessage(c.ChannelID, "SPAM!")
	c.WaitForIdleQueue()

	c.Member.PostMessage(c.ChannelID, "sorry").RequireError(api.ErrorCodeMuted)
}

func TestBotMessageTriggersNoFlow(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newKeywordScript(newMessageBlock("spam")))

	enqueueKeywordTask(t, c, c.InstallCodeBot().SendMessage(c.ChannelID, "spam")) // As a reviewer's release does.
	c.Member.SendMessage(c.ChannelID, "spam")
	c.WaitForIdleQueue()

	assert.Len(t, listRuns(c.Owner, botID), 1)
}

func enqueueKeywordTask(t *testing.T, c testsupport.Community, message api.Message) {
	require.NoError(t, task.NewQueue(c.Redis, c.Sandbox.KeyPrefix, slog.Default()).Bulk.Enqueue(t.Context(), bot.MessageTask, message.ID[:]))
}

func TestRetriedTaskRepeatsNoAction(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newKeywordScript(warnBlock))
	message := c.Member.SendMessage(c.ChannelID, "spam")

	for range 3 {
		enqueueKeywordTask(t, c, message)
	}
	c.WaitForIdleQueue()

	assert.Equal(t, 1, c.CountRows("warnings"))
}

func TestRepeatedInteractionRunsOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(warnBlock))
	request := api.InteractionRequest{ID: uuid.New(), Type: api.InteractionTypeCommand, BotID: &botID, Command: "go", Text: c.Member.FormatMention()}

	testsupport.RunConcurrently(3, func(int) testsupport.Response { return c.Owner.Interact(c.ChannelID, request) })

	assert.Equal(t, 1, c.CountRows("warnings"))
}

func TestRepeatedInteractionGetsOutcomeOfItsRun(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(warnBlock))
	request := api.InteractionRequest{ID: uuid.New(), Type: api.InteractionTypeCommand, BotID: &botID, Command: "go", Text: c.Owner.FormatMention()}
	interact := func() testsupport.Response { return c.Member.Interact(c.ChannelID, request) }

	first, repeated := readOutcome(c.Member, interact), readOutcome(c.Member, interact)

	assert.Equal(t, []api.ErrorCode{api.ErrorCodeForbidden, api.ErrorCodeForbidden}, []api.ErrorCode{first, repeated})
}

// lockServer blocks every change to the server until the test ends.
func lockServer(t *testing.T, c testsupport.Community) {
	tx, err := c.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Conn().Close(t.Context()); _ = tx.Rollback(t.Context()) })
	_, err = tx.Exec(t.Context(), "SELECT FROM servers FOR NO KEY UPDATE")
	require.NoError(t, err)
}

func TestBlockedFlowDelaysNoMessage(t *testing.T) {
	c := testsupport.StartCommunity(t, "FLOW_RUN_TIMEOUT=1h")
	c.InstallFlow(newKeywordScript(warnBlock))
	lockServer(t, c)

	c.Member.SendMessage(c.ChannelID, "spam")
	c.WaitUntil("the run starts", func() bool { return c.CountRows("flow_runs") == 1 })
	c.Member.SendMessage(c.ChannelID, "next")

	assert.Equal(t, 1, c.CountRows("flow_runs WHERE steps IS NULL"))
}

func TestBlockedRunTimesOut(t *testing.T) {
	c := testsupport.StartCommunity(t, "FLOW_RUN_TIMEOUT=100ms")
	botID := c.InstallFlow(newCommandScript(newRoleBlock()))
	lockServer(t, c)

	assert.Equal(t, api.ErrorCodeFlowTimeout, runFlowCommand(c, c.Member, botID, ""))
}

func TestRunLogEndsAtFailedBlockAndHasNoText(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newMessageBlock("{text}"), kickBlock, newRoleBlock()))

	runFlowCommand(c, c.Owner, botID, "secret")

	assert.Equal(t, []api.FlowStep{
		{BlockID: "message", Type: api.FlowBlockTypeSendMessage},
		{BlockID: "kick", Type: api.FlowBlockTypeKick, ErrorCode: new(api.ErrorCodeMemberNotFound)},
	}, listRuns(c.Owner, botID)[0].Steps)
}

func TestServerStopsFlowTasksWithItsLastKeywordFlow(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.InstallFlow(newCommandScript(newMessageBlock("hello")))
	c.Owner.Delete(c.GetInstallationPath(c.InstallFlow(newKeywordScript(warnBlock)))).RequireSuccess()
	c.WaitForIdleQueue()
	inspector, queueName := asynq.NewInspectorFromRedisClient(c.Redis), task.ListQueueNames(c.Sandbox.KeyPrefix)[1]
	require.NoError(t, inspector.PauseQueue(queueName))

	c.Member.SendMessage(c.ChannelID, "spam "+c.Owner.FormatMention()) // Its notification task creates the queue.

	pending, err := inspector.ListPendingTasks(queueName)
	require.NoError(t, err)
	assert.NotContains(t, api.ConvertAll(pending, func(info *asynq.TaskInfo) string { return info.Type }), bot.MessageTask)
}

func TestOldRunsArePurged(t *testing.T) {
	c := testsupport.StartCommunity(t)
	runFlowCommand(c, c.Member, c.InstallFlow(newCommandScript(newMessageBlock("hello"))), "")
	c.Clock.Advance(7 * 24 * time.Hour)

	c.EnqueueTask(bot.PurgeTask)
	c.WaitForIdleQueue()

	assert.Zero(t, c.CountRows("flow_runs")+c.CountRows("bot_interactions"))
}

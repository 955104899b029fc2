package bot_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

// sendWindow is the window of the bot's limit, which is one message in these tests.
const sendWindow = 5 * time.Second

var greetingBlock = api.FlowBlock{ID: "greeting", Type: api.FlowBlockTypeSendMessage, ChannelName: "general", Text: "Hi {user}"}

// joinPastSendLimit installs a join script of blocks, and lets the outsider join after another member
// has used up the bot's limit.
func joinPastSendLimit(t *testing.T, blocks ...api.FlowBlock) (c testsupport.Community, botID uuid.UUID) {
	c = testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1/5s")
	c.WaitForIdleQueue() // The community's own join must not reach the script.
	botID = c.InstallFlow(api.FlowScript{Trigger: api.FlowTrigger{ID: "joined", Type: api.FlowTriggerTypeMemberJoined}, Blocks: blocks})
	for _, client := range []*testsupport.Client{c.SignUp("first"), c.Outsider} {
		c.Join(client)
		c.WaitForIdleQueue()
	}
	require.Equal(t, new(api.ErrorCodeRateLimited), listRuns(c.Owner, botID)[0].ErrorCode)
	return c, botID
}

func retryAfterSendWindow(c testsupport.Community) {
	c.Clock.Advance(sendWindow)
	c.RunScheduledBulkTasks()
}

func TestJoinPastRateLimitIsGreetedLater(t *testing.T) {
	c, _ := joinPastSendLimit(t, greetingBlock)

	retryAfterSendWindow(c)

	assert.Equal(t, "Hi outsider", getLastMessage(c).Content)
}

func TestResumedRunPerformsRemainingActions(t *testing.T) {
	c, _ := joinPastSendLimit(t, greetingBlock, newRoleBlock())

	retryAfterSendWindow(c)

	assert.Equal(t, []string{"Scrim"}, listHeldRoleNames(c, c.Outsider))
}

func TestResumedRunRepeatsNoAction(t *testing.T) {
	c, _ := joinPastSendLimit(t, warnBlock, greetingBlock)

	retryAfterSendWindow(c)

	assert.Equal(t, 1, c.CountRows("warnings WHERE user_id = $1", c.Outsider.Account.ID))
}

func TestResumedRunKeepsBranchOfCondition(t *testing.T) {
	c, botID := joinPastSendLimit(t, api.FlowBlock{
		ID: "check", Type: api.FlowBlockTypeHasRole, RoleName: "Scrim", ElseBlocks: []api.FlowBlock{newRoleBlock(), greetingBlock},
	})

	retryAfterSendWindow(c)

	assert.Equal(t, []api.FlowStep{
		{BlockID: "check", Type: api.FlowBlockTypeHasRole, IsMet: new(false)},
		{BlockID: "role", Type: api.FlowBlockTypeAddRole},
		{BlockID: "greeting", Type: api.FlowBlockTypeSendMessage},
	}, listRuns(c.Owner, botID)[0].Steps)
}

func TestResumedRunSendsButtons(t *testing.T) {
	buttons := newButtonBlock(newRoleBlock())
	buttons.ChannelName = "general"
	c, botID := joinPastSendLimit(t, buttons)

	retryAfterSendWindow(c)

	assert.Nil(t, listRuns(c.Owner, botID)[0].ErrorCode)
}

func TestRemovedMemberIsNotGreetedLater(t *testing.T) {
	c, _ := joinPastSendLimit(t, greetingBlock)
	c.Owner.Post(c.GetMemberPath(c.Outsider, "/kick"), api.ModerationRequest{}).RequireSuccess()

	retryAfterSendWindow(c)

	assert.Equal(t, "Hi first", getLastMessage(c).Content)
}

func TestRunOfReplacedVersionIsNotResumed(t *testing.T) {
	c, botID := joinPastSendLimit(t, greetingBlock)
	c.Owner.PublishFlow(botID, api.FlowScript{
		Trigger: api.FlowTrigger{ID: "joined", Type: api.FlowTriggerTypeMemberJoined}, Blocks: []api.FlowBlock{greetingBlock, warnBlock},
	}).RequireSuccess()
	c.InstallBot(botID)

	retryAfterSendWindow(c)

	assert.Equal(t, "Hi first", getLastMessage(c).Content)
}

func TestDeferredJoinStartsNoScriptOfLaterBot(t *testing.T) {
	c, _ := joinPastSendLimit(t, greetingBlock)
	c.InstallFlow(api.FlowScript{
		Trigger: api.FlowTrigger{ID: "joined", Type: api.FlowTriggerTypeMemberJoined}, Blocks: []api.FlowBlock{warnBlock},
	})

	retryAfterSendWindow(c)

	assert.Zero(t, c.CountRows("warnings"))
}

func TestJoinIsDeferredFiveTimes(t *testing.T) {
	c, _ := joinPastSendLimit(t, greetingBlock)

	var taskCounts []int
	for range 6 {
		taskCounts = append(taskCounts, c.RunScheduledBulkTasks())
	}

	assert.Equal(t, []int{1, 1, 1, 1, 1, 0}, taskCounts)
}

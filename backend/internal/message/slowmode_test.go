package message_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func startSlowCommunity(t *testing.T) testsupport.Community {
	c := testsupport.StartCommunity(t)
	c.Owner.Patch(testsupport.GetChannelPath(c.ChannelID), api.ChannelUpdate{SlowModeSec: new(10)}).RequireSuccess()
	return c
}

func TestSlowModeBlocksUntilIntervalHasPassed(t *testing.T) {
	c := startSlowCommunity(t)
	c.Member.SendMessage(c.ChannelID, "first")
	c.Clock.Advance(4 * time.Second)

	failure := c.Member.PostMessage(c.ChannelID, "early").RequireError(api.ErrorCodeSlowMode)
	assert.Equal(t, new(6000), failure.RetryAfterMs)

	c.Clock.Advance(6 * time.Second)
	assert.Equal(t, int64(2), c.Member.SendMessage(c.ChannelID, "second").Sequence)
}

func TestChannelTellsNextSendTime(t *testing.T) {
	c := startSlowCommunity(t)

	c.Member.SendMessage(c.ChannelID, "first")

	assert.Equal(t, 10*time.Second, c.Clock.Until(*c.Member.GetServer(c.Server.ID).Channels[0].NextSendAt))
	assert.Nil(t, c.Owner.GetServer(c.Server.ID).Channels[0].NextSendAt)
}

func TestSlowModeSurvivesDeletionAndRejoining(t *testing.T) {
	c := startSlowCommunity(t)

	c.Member.DeleteMessage(c.Member.SendMessage(c.ChannelID, "first")).RequireSuccess()
	c.Member.Post(c.GetPath("/leave"), nil).RequireSuccess()

	c.Join(c.Member).PostMessage(c.ChannelID, "second").RequireError(api.ErrorCodeSlowMode)
}

func TestSlowModeAdmitsOneOfConcurrentSends(t *testing.T) {
	c := startSlowCommunity(t)

	responses := testsupport.RunConcurrently(8, func(int) testsupport.Response { return c.Member.PostMessage(c.ChannelID, "spam") })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeSlowMode: 7}, testsupport.CountOutcomes(responses))
}

func TestDeduplicationPrecedesSlowMode(t *testing.T) {
	c := startSlowCommunity(t)
	creation := api.MessageCreation{ClientID: uuid.New(), Content: "once"}

	responses := testsupport.RunConcurrently(8, func(int) testsupport.Response {
		return c.Member.Post(testsupport.GetMessagesPath(c.ChannelID), creation)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 8}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 1, c.CountRows("messages"))
}

func TestManageMessagesExemptsFromSlowMode(t *testing.T) {
	c := startSlowCommunity(t)
	c.GrantRole(api.PermissionManageMessages)
	c.Member.SendMessage(c.ChannelID, "first")

	c.Member.PostMessage(c.ChannelID, "second").RequireSuccess()
}

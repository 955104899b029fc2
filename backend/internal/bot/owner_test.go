package bot_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/account"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestTokenIsStoredOnlyAsHash(t *testing.T) {
	c := testsupport.StartCommunity(t)

	token := c.Owner.CreateCodeBot().Tokens.AccessToken

	assert.Equal(t, 1, c.CountRows("bots WHERE token_hash = sha256($1::text::bytea) AND strpos(bots::text, $1::text) = 0", token))
}

func TestRotationEndsPreviousTokenAtOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	socket := bot.Connect()

	rotated := testsupport.Decode[api.BotToken](c.Owner.Post(testsupport.GetBotPath(bot.Account.ID)+"/token", nil), http.StatusOK)

	socket.RequireClose(websocket.ClosePolicyViolation)
	bot.Get("/bot").RequireError(api.ErrorCodeUnauthorized)
	bot.Tokens.AccessToken = rotated.Token
	bot.Get("/bot").RequireSuccess()
}

func TestRepeatedCreationReturnsSameBot(t *testing.T) {
	c := testsupport.StartCommunity(t)
	creation := api.BotCreation{ClientID: uuid.New(), Kind: api.BotKindCode, Name: "  Scrim   Bot "}

	c.Owner.Post("/bots", creation).RequireSuccess()
	c.Owner.Post("/bots", creation).RequireSuccess()

	items := testsupport.Decode[api.OwnBotList](c.Owner.Get("/bots"), http.StatusOK).Items
	assert.Equal(t, []string{"Scrim Bot"}, api.ConvertAll(items, func(own api.OwnBot) string { return own.Bot.Name }))
}

func TestLongNameIsRefused(t *testing.T) {
	c := testsupport.StartCommunity(t)

	failure := c.Owner.PostBot(api.BotKindCode, strings.Repeat("a", api.MaxBotNameLength+1)).RequireError(api.ErrorCodeInvalidName)

	assert.Equal(t, api.MaxBotNameLength, *failure.Limit)
}

func TestConcurrentCreationsStopAtLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)

	responses := testsupport.RunConcurrently(api.MaxBotsPerOwner+2, func(int) testsupport.Response { return c.Owner.PostBot(api.BotKindFlow, "Bot") })

	assert.Equal(t, map[api.ErrorCode]int{"": api.MaxBotsPerOwner, api.ErrorCodeBotLimitReached: 2}, testsupport.CountOutcomes(responses))
}

func TestBotNameTakesNoUsername(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.PostBot(api.BotKindCode, "kestrel").RequireSuccess()

	c.Member.SetUsername("kestrel").RequireSuccess()
}

func TestDeletedBotLeavesOnlyItsMessages(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	bot.SendMessage(c.ChannelID, "beep")

	c.Owner.Delete(testsupport.GetBotPath(bot.Account.ID)).RequireSuccess()

	bot.Get("/bot").RequireError(api.ErrorCodeUnauthorized)
	assert.Equal(t, 2, c.Owner.GetServer(c.Server.ID).MemberCount)
	assert.Equal(t, api.User{ID: bot.Account.ID, Appearance: api.Appearance{IsBot: true, IsDeleted: true}}, getLastMessage(c).Author)
}

func TestSuspensionOfBotOrOwnerStopsCodeBot(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()

	for _, userID := range []uuid.UUID{bot.Account.ID, c.Owner.Account.ID} {
		c.Execute("UPDATE users SET suspended_until = $1 WHERE id = $2", c.Clock.Now().Add(time.Minute), userID)
		bot.Get("/bot").RequireError(api.ErrorCodeUnauthorized)
		c.Clock.Advance(time.Minute)
		bot.Get("/bot").RequireSuccess()
	}
}

func TestSuspensionOfOwnerStopsFlowBot(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newMessageBlock("hello")))

	c.Execute("UPDATE users SET suspended_until = $1 WHERE id = $2", c.Clock.Now().Add(time.Minute), c.Owner.Account.ID)

	c.Member.RunCommand(c.ChannelID, botID, "go", "").RequireError(api.ErrorCodeInteractionUnavailable)
}

func TestDeletionOfOwnerStopsBotAtOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.Outsider.CreateCodeBot()
	socket := bot.Connect()

	c.Outsider.DeleteAccount()

	socket.RequireClose(websocket.ClosePolicyViolation)
	bot.RequireConnectError(api.ErrorCodeUnauthorized)
}

func TestErasureOfOwnerErasesBots(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := publishStrangerFlow(c, newCommandScript(newMessageBlock("hello")))
	c.InstallBot(botID)
	c.Outsider.DeleteAccount()
	c.Clock.Advance(31 * 24 * time.Hour)

	c.EnqueueTask(account.SweepTask)

	c.WaitUntil("the bot is erased", func() bool { return c.CountRows("bots") == 0 })
	assert.Zero(t, c.CountRows("memberships WHERE is_bot")+c.CountRows("users WHERE is_bot AND username <> ''"))
}

func TestBotRequestsAreRateLimited(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.Owner.CreateCodeBot()

	responses := testsupport.RunConcurrently(51, func(int) testsupport.Response { return bot.Get("/bot") })

	require.Equal(t, map[api.ErrorCode]int{"": 50, api.ErrorCodeRateLimited: 1}, testsupport.CountOutcomes(responses))
}

func TestSendLimitOfBotIsPerServer(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1/5s")
	bot, other := c.InstallCodeBot(), c
	other.Server = c.Owner.CreateServer("Other")
	other.InstallBot(bot.Account.ID)

	bot.SendMessage(c.ChannelID, "first")

	bot.PostMessage(c.ChannelID, "second").RequireError(api.ErrorCodeRateLimited)
	bot.PostMessage(other.Server.Channels[0].ID, "elsewhere").RequireSuccess()
}

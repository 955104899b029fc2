package bot_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func enableTickets(c testsupport.Community, staffRole api.Role) {
	c.Owner.Put(c.GetPath("/ticket-config"), api.TicketConfig{PanelChannelID: c.ChannelID, StaffRoleID: staffRole.ID, ButtonLabel: "Help"}).RequireSuccess()
}

func openTicket(c testsupport.Community) api.Ticket {
	response := c.Member.Post(c.GetPath("/tickets"), nil)
	response.RequireSuccess()
	return testsupport.Decode[api.Ticket](response, response.Status)
}

func TestBotReceivesMessagesAndJoins(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.InstallCodeBot().Connect()

	c.Member.SendMessage(c.ChannelID, "hello")
	c.Join(c.Outsider)

	assert.Equal(t, c.Member.GetUser(), testsupport.ReadEvent[api.Message](socket, event.MessageNew).Author)
	assert.Equal(t, c.Outsider.GetUser(), testsupport.ReadEvent[api.MemberJoin](socket, event.MemberJoin).User)
}

func TestBotGetsNothingFromHiddenChannel(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot, channel := c.InstallCodeBot(), c.CreateChannel("staff", true)
	socket := bot.Connect()

	c.Owner.SendMessage(channel.ID, "secret "+bot.FormatMention())
	c.WaitForIdleQueue()

	socket.RequireNoEvent()
	bot.Get(testsupport.GetMessagesPath(channel.ID)).RequireError(api.ErrorCodeNotFound)
}

func TestAdministratorBotGetsNothingFromTicket(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	enableTickets(c, c.CreateRole("Staff", bot, api.PermissionAdministrator))
	socket := bot.Connect()

	ticket := openTicket(c)
	c.Member.SendMessage(ticket.ChannelID, "secret "+bot.FormatMention())
	c.WaitForIdleQueue()

	socket.RequireNoEvent()
	bot.Get(testsupport.GetMessagesPath(ticket.ChannelID)).RequireError(api.ErrorCodeNotFound)
	assert.Equal(t, []string{"general", "General"}, bot.ListChannelNames(c.Server.ID))
}

func TestBotGetsNothingFromDM(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot, thread := c.InstallCodeBot(), c.Member.OpenThread(c.Owner)
	socket := bot.Connect()

	c.Member.SendMessage(thread.ID, "secret "+bot.FormatMention())
	c.WaitForIdleQueue()

	socket.RequireNoEvent()
	bot.Get(testsupport.GetMessagesPath(thread.ID)).RequireError(api.ErrorCodeNotFound)
}

func TestBotGetsNothingFromHeldMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	socket := bot.Connect()

	c.Member.SendMessage(c.ChannelID, testsupport.HeldText)
	c.WaitForIdleQueue()

	socket.RequireNoEvent()
	assert.Empty(t, bot.ListMessages(c.ChannelID).Items)
}

func TestFlowIgnoresHiddenChannelsTicketsDMsAndHeldMessages(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newKeywordScript(newMessageBlock("seen")))
	staffRole := c.CreateRole("Staff", nil)
	c.Owner.Put(c.GetPath("/members/"+botID.String()+"/roles/"+staffRole.ID.String()), nil).RequireSuccess()
	enableTickets(c, staffRole)

	c.Owner.SendMessage(c.CreateChannel("staff", true).ID, "spam")
	c.Member.SendMessage(openTicket(c).ChannelID, "spam")
	c.Member.SendMessage(c.Member.OpenThread(c.Owner).ID, "spam")
	c.Member.SendMessage(c.ChannelID, "spam "+testsupport.HeldText)
	c.WaitForIdleQueue()

	assert.Empty(t, listRuns(c.Owner, botID))
}

func TestRemovalCutsAccessAtOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()
	socket := bot.Connect()

	c.Owner.Delete(c.GetInstallationPath(bot.Account.ID)).RequireSuccess()
	c.Owner.SendMessage(c.ChannelID, "secret")

	testsupport.ReadEvent[api.ServerReference](socket, event.ServerLeave)
	socket.RequireNoEvent()
	bot.Get(testsupport.GetMessagesPath(c.ChannelID)).RequireError(api.ErrorCodeNotFound)
}

func TestBotCannotBeMessagedOrBefriended(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()

	c.Member.PostThread(bot).RequireError(api.ErrorCodeUserUnavailable)
	c.Member.Post("/friends", api.FriendRequest{UserID: &bot.Account.ID}).RequireError(api.ErrorCodeUserNotFound)
}

func TestBotCannotOwnServer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	bot := c.InstallCodeBot()

	c.Owner.Put(c.GetPath("/owner"), api.ServerTransfer{UserID: bot.Account.ID}).RequireError(api.ErrorCodeForbidden)
}

func TestCodeBotModeratesOnlyBelowItsRank(t *testing.T) {
	c := testsupport.StartCommunity(t)
	moderator := c.Join(c.Outsider)
	c.CreateRole("Moderator", moderator)
	bot := c.InstallCodeBot(api.BotPermissionKickMembers)

	bot.Post(c.GetMemberPath(moderator, "/kick"), api.ModerationRequest{}).RequireError(api.ErrorCodeRankTooLow)
	bot.Post(c.GetMemberPath(c.Member, "/kick"), api.ModerationRequest{}).RequireStatus(http.StatusNoContent)
}

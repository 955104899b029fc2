package message_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestFilterLevelSelectsMaskedWords(t *testing.T) {
	c := testsupport.StartCommunity(t)
	expectedByLevel := map[api.FilterLevel]string{
		api.FilterLevelOff:      "fuck, idiot",
		api.FilterLevelStandard: "••••, idiot",
		api.FilterLevelStrict:   "••••, •••••",
	}

	for level, expected := range expectedByLevel {
		c.Owner.Patch(c.GetPath(""), api.ServerUpdate{FilterLevel: &level}).RequireSuccess()
		assert.Equal(t, expected, c.Member.SendMessage(c.ChannelID, "fuck, idiot").Content, level)
	}
}

func TestFilterLevelChangeIsAudited(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Patch(c.GetPath(""), api.ServerUpdate{FilterLevel: new(api.FilterLevelStrict)}).RequireSuccess()

	assert.Equal(t, api.AuditDetail{FilterLevel: new(api.FilterLevelStrict)}, c.GetLastAuditEntry().Detail)
}

func TestEditIsMasked(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.EditMessage(c.Member.SendMessage(c.ChannelID, "well"), "well fuck").RequireSuccess()

	assert.Equal(t, []string{"well ••••"}, c.Owner.ListContents(c.ChannelID))
}

func TestDMIsNotMasked(t *testing.T) {
	c := testsupport.StartCommunity(t)

	assert.Equal(t, "fuck", c.Member.SendMessage(c.Member.OpenThread(c.Owner).ID, "fuck").Content)
}

func TestHeldMessageIsListedOnlyForItsAuthor(t *testing.T) {
	c := testsupport.StartCommunity(t)

	held := c.Member.SendMessage(c.ChannelID, testsupport.HeldText)

	assert.True(t, held.Filtered)
	assert.Equal(t, []api.Message{held}, c.Member.ListMessages(c.ChannelID).Items)
	assert.Empty(t, c.Owner.ListContents(c.ChannelID))
}

func TestHeldMessageIsAnnouncedOnlyToItsAuthor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	authorSocket, otherSocket := c.Member.Connect(), c.Owner.Connect()

	c.Member.SendMessage(c.ChannelID, c.Owner.FormatMention()+" "+testsupport.HeldText)
	c.WaitForIdleQueue()

	assert.True(t, testsupport.ReadEvent[api.Message](authorSocket, event.MessageNew).Filtered)
	otherSocket.RequireNoEvent()
}

func TestHeldMessageIsNotUnread(t *testing.T) {
	c := testsupport.StartCommunity(t)
	threadID := c.Member.OpenThread(c.Owner).ID
	expectedChannelState, expectedThreads := c.Owner.GetReadState(c.ChannelID), c.Owner.ListThreads()
	c.Clock.Advance(time.Second)

	c.Member.SendMessage(c.ChannelID, c.Owner.FormatMention()+" "+testsupport.HeldText)
	c.Member.SendMessage(threadID, testsupport.HeldText)

	assert.Equal(t, expectedChannelState, c.Owner.GetReadState(c.ChannelID))
	assert.Zero(t, c.Owner.GetReadState(threadID).MentionCount)
	assert.Equal(t, expectedThreads, c.Owner.ListThreads())
}

func TestHeldMessageIsNoSearchResult(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.SendMessage(c.ChannelID, testsupport.HeldText)

	assert.Empty(t, testsupport.Decode[api.MessagePage](c.Owner.Get(c.GetPath("/search?query=yourself")), http.StatusOK).Items)
}

func TestOthersCannotReferenceHeldMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)

	held := c.Member.SendMessage(c.ChannelID, testsupport.HeldText)

	c.Owner.PostReply(c.ChannelID, held).RequireError(api.ErrorCodeNotFound)
	c.Owner.Put(testsupport.GetMessagePath(held)+"/reactions/🔥", nil).RequireError(api.ErrorCodeNotFound)
	c.Owner.Get(testsupport.GetMessagesPath(c.ChannelID) + "?around=" + held.ID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestReplyDoesNotQuoteHeldMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.PostReply(c.ChannelID, c.Member.SendMessage(c.ChannelID, testsupport.HeldText)).RequireSuccess()

	assert.NotContains(t, string(c.Owner.Get(testsupport.GetMessagesPath(c.ChannelID)).Body), "yourself")
}

func TestHeldMessageCreatesOneReport(t *testing.T) {
	c := testsupport.StartCommunity(t)
	request := testsupport.NewSendRequest(c.ChannelID, testsupport.HeldText)
	socket := c.Member.Connect()

	socket.Emit("message:send", request)
	socket.Emit("message:send", request)

	assert.Equal(t, 1, c.CountRows("reports WHERE reporter_id IS NULL AND snapshot ->> 'content' = $1", testsupport.HeldText))
}

func TestHeldEditHidesMessageFromOthers(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Member.SendMessage(c.ChannelID, "hello")
	socket := c.Owner.Connect()

	c.Member.EditMessage(message, testsupport.HeldText).RequireSuccess()

	expected := api.MessageDeletion{ID: message.ID, ChannelID: c.ChannelID, Revision: new(0)}
	assert.Equal(t, expected, testsupport.ReadEvent[api.MessageDeletion](socket, event.MessageDelete))
	socket.RequireNoEvent()
	assert.Empty(t, c.Owner.ListContents(c.ChannelID))
}

func TestHeldMessageCannotBeEdited(t *testing.T) {
	c := testsupport.StartCommunity(t)

	held := c.Member.SendMessage(c.ChannelID, testsupport.HeldText)

	c.Member.EditMessage(held, "sorry").RequireError(api.ErrorCodeMessageHeld)
}

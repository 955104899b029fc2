package message_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestReplyShowsOriginal(t *testing.T) {
	c := testsupport.StartCommunity(t)
	original := c.Owner.SendMessage(c.ChannelID, "who is in?")

	reply := testsupport.Decode[api.Message](c.Member.PostReply(c.ChannelID, original), http.StatusCreated)

	expected := &api.ReplyPreview{ID: original.ID, Sequence: 1, Author: original.Author, Content: "who is in?"}
	assert.Equal(t, expected, reply.ReplyTo)
	assert.Equal(t, expected, c.Owner.ListMessages(c.ChannelID).Items[0].ReplyTo)
}

func TestReplyLosesTextOfDeletedOriginal(t *testing.T) {
	c := testsupport.StartCommunity(t)
	original := c.Owner.SendMessage(c.ChannelID, "secret "+c.Member.FormatMention())
	c.Member.PostReply(c.ChannelID, original).RequireSuccess()

	c.Owner.DeleteMessage(original).RequireSuccess()

	expected := &api.ReplyPreview{ID: original.ID, Sequence: 1, Author: original.Author, IsDeleted: true}
	assert.Equal(t, expected, c.Member.ListMessages(c.ChannelID).Items[0].ReplyTo)
}

func TestMessageOfOtherChannelCannotBeReferenced(t *testing.T) {
	c := testsupport.StartCommunity(t)
	hidden := c.Owner.SendMessage(c.CreateChannel("staff", true).ID, "secret")

	c.Member.PostReply(c.ChannelID, hidden).RequireError(api.ErrorCodeNotFound)
	c.Member.Get(testsupport.GetMessagesPath(c.ChannelID) + "?around=" + hidden.ID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestPagesAroundMessageCoverHistoryOnce(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1000/1s")
	var newestFirst []api.Message
	for index := range 120 {
		newestFirst = slices.Insert(newestFirst, 0, c.Owner.SendMessage(c.ChannelID, strconv.Itoa(index)))
	}
	getPage := func(query string) api.MessagePage {
		return testsupport.Decode[api.MessagePage](c.Member.Get(testsupport.GetMessagesPath(c.ChannelID)+query), http.StatusOK)
	}

	around := getPage("?around=" + newestFirst[85].ID.String())
	older := getPage("?cursor=" + *around.NextCursor)
	newer := getPage("?after=" + *around.NewerCursor)
	newest := getPage("?after=" + *newer.NewerCursor)

	assert.Equal(t, newestFirst[85], around.Items[25])
	assert.Equal(t, newestFirst, slices.Concat(newest.Items, newer.Items, around.Items, older.Items))
	assert.Equal(t, "61", *newer.NextCursor)
	assert.Nil(t, older.NextCursor)
	assert.Nil(t, newest.NewerCursor)
}

func TestHistoryRefusesTwoPositions(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.Get(testsupport.GetMessagesPath(c.ChannelID) + "?cursor=5&after=1").RequireError(api.ErrorCodeInvalidRequest)
}

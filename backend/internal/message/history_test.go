package message_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func editMessage(author *testsupport.Client, message api.Message, content string) api.Message {
	return testsupport.Decode[api.Message](author.EditMessage(message, content), http.StatusOK)
}

func TestPagesHoldMissedMessagesEditAndDeletion(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=120/1s")
	var expected []api.Message
	for index := range 120 {
		expected = append(expected, community.Owner.SendMessage(community.ChannelID, strconv.Itoa(index)))
	}
	expected[3] = editMessage(community.Owner, expected[3], "edited")
	community.Owner.DeleteMessage(expected[70]).RequireStatus(http.StatusNoContent)
	expected = slices.Delete(expected, 70, 71)
	slices.Reverse(expected)

	page := community.Member.ListMessages(community.ChannelID)
	pages := [][]api.Message{page.Items}
	for page.NextCursor != nil {
		response := community.Member.Get(testsupport.GetMessagesPath(community.ChannelID) + "?cursor=" + *page.NextCursor)
		page = testsupport.Decode[api.MessagePage](response, http.StatusOK)
		pages = append(pages, page.Items)
	}

	assert.Equal(t, slices.Collect(slices.Chunk(expected, 50)), pages)
}

func TestEmptyChannelHasEmptyArray(t *testing.T) {
	community := testsupport.StartCommunity(t)

	response := community.Member.Get(testsupport.GetMessagesPath(community.ChannelID))

	assert.JSONEq(t, `{"items":[]}`, string(response.Body))
}

func TestMalformedCursorIsRejected(t *testing.T) {
	community := testsupport.StartCommunity(t)

	response := community.Member.Get(testsupport.GetMessagesPath(community.ChannelID) + "?cursor=newest")

	response.RequireError(api.ErrorCodeInvalidRequest)
}

func TestRepeatedEditIsPublishedOnce(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Owner.Connect()
	message := community.Member.SendMessage(community.ChannelID, "first draft")
	testsupport.ReadEvent[api.Message](socket, event.MessageNew)

	editMessage(community.Member, message, "final")
	edited := editMessage(community.Member, message, "final")

	assert.Equal(t, 1, edited.Revision)
	assert.NotNil(t, edited.EditedAt)
	assert.Equal(t, edited, testsupport.ReadEvent[api.Message](socket, event.MessageEdit))
	socket.RequireNoEvent()
}

func TestOwnerCannotEditAnotherAuthorsMessage(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Member.SendMessage(community.ChannelID, "mine")

	community.Owner.EditMessage(message, "yours").RequireError(api.ErrorCodeForbidden)
}

func TestEditNamesLengthLimit(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Member.SendMessage(community.ChannelID, "short")

	response := community.Member.EditMessage(message, strings.Repeat("🎮", 4001))

	assert.Equal(t, new(4000), response.RequireError(api.ErrorCodeMessageTooLong).Limit)
}

func TestEditsAreRateLimited(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_EDIT=1/5s")
	message := community.Member.SendMessage(community.ChannelID, "one")
	editMessage(community.Member, message, "two")

	community.Member.EditMessage(message, "three").RequireError(api.ErrorCodeRateLimited)
}

func TestDeletionErasesTextPermanently(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Member.SendMessage(community.ChannelID, "secret")

	community.Member.DeleteMessage(message).RequireStatus(http.StatusNoContent)

	community.Member.EditMessage(message, "restored").RequireError(api.ErrorCodeNotFound)
	assert.Zero(t, community.CountRows("messages WHERE content <> ''"))
}

func TestRepeatedDeletionIsPublishedOnce(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Owner.Connect()
	message := community.Member.SendMessage(community.ChannelID, "oops")
	testsupport.ReadEvent[api.Message](socket, event.MessageNew)

	community.Member.DeleteMessage(message).RequireStatus(http.StatusNoContent)
	community.Member.DeleteMessage(message).RequireStatus(http.StatusNoContent)

	expected := api.MessageDeletion{ID: message.ID, ChannelID: community.ChannelID}
	assert.Equal(t, expected, testsupport.ReadEvent[api.MessageDeletion](socket, event.MessageDelete))
	socket.RequireNoEvent()
}

func TestDeletingAnotherAuthorsMessageRequiresPermission(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Owner.SendMessage(community.ChannelID, "rules")
	community.Member.DeleteMessage(message).RequireError(api.ErrorCodeForbidden)

	community.GrantRole(api.PermissionManageMessages)

	community.Member.DeleteMessage(message).RequireStatus(http.StatusNoContent)
}

func TestOnlyDeletionByModeratorIsAudited(t *testing.T) {
	community := testsupport.StartCommunity(t)

	for _, author := range []*testsupport.Client{community.Member, community.Owner} {
		community.Owner.DeleteMessage(author.SendMessage(community.ChannelID, "spam")).RequireStatus(http.StatusNoContent)
	}

	entry := community.Owner.ListAuditEntries(community.Server.ID).Items[0]
	assert.Equal(t, api.AuditActionMessageDelete, entry.Action)
	assert.Equal(t, new(community.Member.GetUser()), entry.TargetUser)
	assert.Equal(t, api.AuditDetail{ChannelName: new("general")}, entry.Detail)
}

func TestMessageIsNotReachableThroughAnotherChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Member.SendMessage(community.ChannelID, "hello")

	message.ChannelID = community.Outsider.CreateServer("Own").Channels[0].ID

	community.Outsider.DeleteMessage(message).RequireError(api.ErrorCodeNotFound)
}

package message_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func sendOverSocket(socket *testsupport.Socket, request api.MessageSendRequest) api.Message {
	return testsupport.DecodeAck[api.Message](socket.Emit("message:send", request))
}

func TestSentMessageReachesAuthorMembersAndHistory(t *testing.T) {
	community := testsupport.StartCommunity(t)
	authorSocket, readerSocket := community.Member.Connect(), community.Owner.Connect()
	request := testsupport.NewSendRequest(community.ChannelID, "ranked tonight?")

	message := sendOverSocket(authorSocket, request)

	assert.Equal(t, request.Content, message.Content)
	assert.Equal(t, request.ClientID, message.ClientID)
	assert.Equal(t, community.Member.GetUser(), message.Author)
	assert.Equal(t, message, testsupport.ReadEvent[api.Message](authorSocket, event.MessageNew))
	assert.Equal(t, message, testsupport.ReadEvent[api.Message](readerSocket, event.MessageNew))
	assert.Equal(t, []api.Message{message}, community.Owner.ListMessages(community.ChannelID).Items)
}

func TestRetryAfterLostAckStoresOneMessage(t *testing.T) {
	community := testsupport.StartCommunity(t)
	lostSocket, readerSocket := community.Member.Connect(), community.Owner.Connect()
	request := testsupport.NewSendRequest(community.ChannelID, "once")
	lostSocket.WriteEvent("message:send", request)
	original := testsupport.ReadEvent[api.Message](readerSocket, event.MessageNew)
	require.NoError(t, lostSocket.Conn.Close())

	retried := sendOverSocket(community.Member.Connect(), request)

	assert.Equal(t, original, retried)
	assert.Equal(t, 1, community.CountRows("messages"))
	readerSocket.RequireNoEvent()
}

func TestConcurrentRetriesLeaveNoSequenceGap(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=100/1s")
	clientIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}

	responses := testsupport.RunConcurrently(18, func(index int) testsupport.Response {
		creation := api.MessageCreation{ClientID: clientIDs[index%3], Content: "retry"}
		return community.Member.Post(testsupport.GetMessagesPath(community.ChannelID), creation)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 18}, testsupport.CountOutcomes(responses))
	assert.EqualValues(t, 4, community.Member.SendMessage(community.ChannelID, "next").Sequence)
}

func TestRetryOfDeletedMessageDoesNotRestoreIt(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()
	request := testsupport.NewSendRequest(community.ChannelID, "oops")
	community.Member.DeleteMessage(sendOverSocket(socket, request)).RequireStatus(http.StatusNoContent)

	retried := sendOverSocket(socket, request)

	assert.NotNil(t, retried.DeletedAt)
	assert.Empty(t, retried.Content)
}

func TestSendLimitHoldsAcrossNodesUntilWindowPasses(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.WithNode(community.StartNode()).Connect()
	for range 10 {
		community.Member.SendMessage(community.ChannelID, "spam")
	}
	community.Clock.Advance(2 * time.Second)
	request := testsupport.NewSendRequest(community.ChannelID, "eleventh")

	failure := socket.Emit("message:send", request).RequireError(api.ErrorCodeRateLimited)

	assert.Equal(t, new(3000), failure.RetryAfterMs)
	community.Clock.Advance(3 * time.Second)
	assert.EqualValues(t, 11, sendOverSocket(socket, request).Sequence)
}

func TestDeduplicationPrecedesRateLimit(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1/5s")
	socket := community.Member.Connect()
	request := testsupport.NewSendRequest(community.ChannelID, "once")
	original := sendOverSocket(socket, request)

	assert.Equal(t, original, sendOverSocket(socket, request))
}

func TestFourThousandEmojiAreAccepted(t *testing.T) {
	community := testsupport.StartCommunity(t)
	content := strings.Repeat("🎮", 4000)
	escaped := fmt.Sprintf(`{"clientId":%q,"content":"%s"}`, uuid.New(), strings.Repeat(`\ud83c\udfae`, 4000))

	overSocket := sendOverSocket(community.Member.Connect(), testsupport.NewSendRequest(community.ChannelID, content))
	overHTTP := community.Member.Post(testsupport.GetMessagesPath(community.ChannelID), escaped)

	assert.Equal(t, content, overSocket.Content)
	assert.Equal(t, content, testsupport.Decode[api.Message](overHTTP, http.StatusCreated).Content)
}

func TestInvalidContentIsRejectedOnBothTransports(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	for encodedContent, expected := range map[string]api.ErrorCode{
		strings.Repeat("a", 4001): api.ErrorCodeMessageTooLong,
		``:                        api.ErrorCodeMessageEmpty,
		` \n\u200b `:              api.ErrorCodeMessageEmpty,
		`a\u0000b`:                api.ErrorCodeInvalidText,
		`a\ud83cb`:                api.ErrorCodeInvalidText,
		"a\xffb":                  api.ErrorCodeInvalidText,
	} {
		payload := fmt.Sprintf(`{"channelId":%q,"clientId":%q,"content":"%s"}`, community.ChannelID, uuid.New(), encodedContent)
		socket.Emit("message:send", payload).RequireError(expected)
		community.Member.Post(testsupport.GetMessagesPath(community.ChannelID), payload).RequireError(expected)
	}
	assert.Zero(t, community.CountRows("messages"))
}

func TestPastedContentIsNormalized(t *testing.T) {
	community := testsupport.StartCommunity(t)
	const scottishFlag = "🏴\U000E0067\U000E0062\U000E0073\U000E0063\U000E0074\U000E007F"

	message := community.Member.SendMessage(community.ChannelID, "\r\n gg\r\n  "+scottishFlag+" \r\n")

	assert.Equal(t, "gg\n  "+scottishFlag, message.Content)
}

func TestReadOnlyChannelRefusesMessagesAndTyping(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.DenyEveryone(api.PermissionSendMessages)

	community.Member.PostMessage(community.ChannelID, "hello").RequireError(api.ErrorCodeForbidden)
	typing := api.TypingRequest{ChannelID: community.ChannelID}
	community.Member.Connect().Emit("typing", typing).RequireError(api.ErrorCodeForbidden)
}

func TestVoiceChannelRefusesMessages(t *testing.T) {
	community := testsupport.StartCommunity(t)

	community.Member.PostMessage(community.Server.Channels[1].ID, "hello").RequireError(api.ErrorCodeInvalidRequest)
}

func TestTypingReachesChannelWithinRateLimit(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_TYPING=1/5s")
	typistSocket, readerSocket := community.Member.Connect(), community.Owner.Connect()
	request := api.TypingRequest{ChannelID: community.ChannelID}

	typistSocket.WriteFrame(fmt.Sprintf(`42["typing",{"channelId":%q}]`, community.ChannelID))
	typistSocket.Emit("typing", request).RequireError(api.ErrorCodeRateLimited)

	expected := api.Typing{ChannelID: community.ChannelID, User: community.Member.GetUser()}
	assert.Equal(t, expected, testsupport.ReadEvent[api.Typing](readerSocket, event.Typing))
	readerSocket.RequireNoEvent()
}

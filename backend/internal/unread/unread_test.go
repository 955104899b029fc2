package unread_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func markRead(client *testsupport.Client, channelID uuid.UUID, sequence int64) api.ReadState {
	response := client.Put(testsupport.GetChannelPath(channelID)+"/read-state", api.ReadStateUpdate{Sequence: sequence})
	return testsupport.Decode[api.ReadState](response, http.StatusOK)
}

func getSummary(client *testsupport.Client) api.UnreadSummary {
	return testsupport.Decode[api.UnreadSummary](client.Get("/me/read-states"), http.StatusOK)
}

func TestSummaryListsVisibleTextChannelsAndDMs(t *testing.T) {
	c := testsupport.StartCommunity(t)
	threadID := c.Owner.OpenThread(c.Member).ID
	c.Owner.SendMessage(c.CreateChannel("staff", true).ID, c.Member.FormatMention())
	c.Owner.SendMessage(c.ChannelID, "hi")
	c.Owner.SendMessage(threadID, "hi")

	summary := getSummary(c.Member)

	assert.ElementsMatch(t, []api.ReadState{
		{ChannelID: c.ChannelID, ServerID: &c.Server.ID, LastSequence: 1, NotificationLevel: "mentions", IsLevelInherited: true},
		{ChannelID: threadID, LastSequence: 1, MentionCount: 1, NotificationLevel: "all", IsLevelInherited: true},
	}, summary.Channels)
	assert.Equal(t, []api.ServerNotificationLevel{{ServerID: c.Server.ID, NotificationLevel: "mentions"}}, summary.Servers)
}

func TestEachMentioningMessageCountsOnce(t *testing.T) {
	c := testsupport.StartCommunity(t)
	own, other := testsupport.FormatRoleMention(c.CreateRole("Own", c.Member)), testsupport.FormatRoleMention(c.CreateRole("Other", nil))

	c.Owner.PostReply(c.ChannelID, c.Member.SendMessage(c.ChannelID, "question")).RequireSuccess()
	for _, content := range []string{c.Member.FormatMention(), own, "@everyone", own + " @everyone", other, "plain"} {
		c.Owner.SendMessage(c.ChannelID, content)
	}

	assert.Equal(t, 5, c.Member.GetReadState(c.ChannelID).MentionCount)
}

func TestMentionCountStopsAtLimit(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1000/1s")

	for index := range api.MaxMentionCount + 2 {
		c.Owner.SendMessage(c.ChannelID, []string{"@everyone", c.Member.FormatMention()}[index%2])
	}

	assert.Equal(t, api.MaxMentionCount, c.Member.GetReadState(c.ChannelID).MentionCount)
}

func TestMarkReadReachesOtherDevice(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.SendMessage(c.ChannelID, "@everyone")
	c.Owner.SendMessage(c.ChannelID, "@everyone")
	socket := c.Member.WithNode(c.StartNode()).Connect()

	state := markRead(c.Member, c.ChannelID, 1)

	assert.Equal(t, 1, state.MentionCount)
	assert.Equal(t, state, testsupport.WaitForEvent[api.ReadState](socket, event.ReadStateUpdate))
}

func TestReadSequenceNeitherDecreasesNorPassesNewestMessage(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.SendMessage(c.ChannelID, "hi")

	assert.EqualValues(t, 1, markRead(c.Member, c.ChannelID, 99).ReadSequence)
	assert.EqualValues(t, 1, markRead(c.Member, c.ChannelID, 0).ReadSequence)
}

func TestOwnMessageIsRead(t *testing.T) {
	c := testsupport.StartCommunity(t)

	message := c.Owner.SendMessage(c.ChannelID, "@everyone")

	state := c.Owner.GetReadState(c.ChannelID)
	assert.Equal(t, message.Sequence, state.ReadSequence)
	assert.Zero(t, state.MentionCount)
}

func TestHistoryBeforeJoiningServerIsRead(t *testing.T) {
	c := testsupport.StartCommunity(t)
	earlier := c.Owner.SendMessage(c.ChannelID, "@everyone")
	c.Clock.Advance(time.Second)

	c.Join(c.Outsider)
	c.Owner.SendMessage(c.ChannelID, "welcome")

	state := c.Outsider.GetReadState(c.ChannelID)
	assert.Equal(t, earlier.Sequence, state.ReadSequence)
	assert.Zero(t, state.MentionCount)
}

func TestHistoryBeforeJoiningGroupIsRead(t *testing.T) {
	c := testsupport.StartCommunity(t)
	newcomer := c.SignUp("newcomer")
	c.Owner.Befriend(c.Member, c.Outsider, newcomer)
	groupID := c.Owner.OpenThread(c.Member, c.Outsider).ID
	c.Owner.SendMessage(groupID, "earlier")

	c.Owner.Post("/dms/"+groupID.String()+"/members", api.GroupAddition{UserIds: testsupport.ListUserIDs(newcomer)}).RequireSuccess()
	c.Owner.SendMessage(groupID, "welcome")

	assert.Equal(t, 1, newcomer.GetReadState(groupID).MentionCount)
}

func TestDeletedMessageIsNotUnread(t *testing.T) {
	c := testsupport.StartCommunity(t)
	earlier := c.Owner.SendMessage(c.ChannelID, "hi")

	c.Owner.DeleteMessage(c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention())).RequireSuccess()

	state := c.Member.GetReadState(c.ChannelID)
	assert.Equal(t, earlier.Sequence, state.LastSequence)
	assert.Zero(t, state.MentionCount)
}

func TestMentionByBlockedUserDoesNotCount(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.Block(c.Owner)

	c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention())

	assert.Zero(t, c.Member.GetReadState(c.ChannelID).MentionCount)
}

func TestChannelInheritsServerLevelUntilItHasOne(t *testing.T) {
	c := testsupport.StartCommunity(t)
	channelPath := testsupport.GetChannelPath(c.ChannelID)
	c.Member.SetNotificationLevel(c.GetPath(""), api.NotificationLevelNone)

	c.Member.SetNotificationLevel(channelPath, api.NotificationLevelAll)
	assert.Equal(t, api.NotificationLevelAll, c.Member.GetReadState(c.ChannelID).NotificationLevel)
	c.Member.SetNotificationLevel(channelPath, "")
	assert.Equal(t, api.NotificationLevelNone, c.Member.GetReadState(c.ChannelID).NotificationLevel)
}

func TestLevelChangeReachesOtherDevice(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.Member.Connect()

	c.Member.SetNotificationLevel(c.GetPath(""), api.NotificationLevelAll)

	assert.Equal(t, c.Server.ID, testsupport.ReadEvent[api.NotificationLevelChange](socket, event.NotificationLevelUpdate).TargetID)
}

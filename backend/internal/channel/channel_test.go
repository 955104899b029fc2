package channel_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func createCategory(c testsupport.Community, name string) uuid.UUID {
	response := c.Owner.Post(c.GetPath("/categories"), api.CategoryInput{Name: name})
	return testsupport.Decode[api.Category](response, http.StatusCreated).ID
}

func TestTextChannelNameIsNormalized(t *testing.T) {
	c := testsupport.StartCommunity(t)

	for _, input := range []string{"patch-notes", " #Patch  Notes\n", "# patch\u00a0notes"} {
		assert.Equal(t, "patch-notes", c.CreateChannel(input, false).Name, input)
	}
}

func TestInvalidUpdateNamesItsField(t *testing.T) {
	c := testsupport.StartCommunity(t)
	path := testsupport.GetChannelPath(c.ChannelID)

	c.Owner.Patch(path, api.ChannelUpdate{Name: new(" # ")}).RequireError(api.ErrorCodeInvalidName)
	c.Owner.Patch(path, api.ChannelUpdate{Topic: new(strings.Repeat("🎮", 1025))}).RequireError(api.ErrorCodeInvalidTopic)
}

func TestNewChannelReachesConnectedMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.Member.Connect()

	c.Owner.SendMessage(c.CreateChannel("clips", false).ID, "first")

	assert.Equal(t, c.Server.ID, testsupport.ReadEvent[api.ServerReference](socket, event.ServerUpdate).ServerID)
	assert.Equal(t, "first", testsupport.ReadEvent[api.Message](socket, event.MessageNew).Content)
}

func TestHiddenChannelCausesNoEvent(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.Member.Connect()

	path := testsupport.GetChannelPath(c.CreateChannel("staff", true).ID)
	c.Owner.Patch(path, api.ChannelUpdate{Name: new("mods")}).RequireSuccess()
	c.Owner.Delete(path).RequireSuccess()

	socket.RequireNoEvent()
}

func TestAuditLogOmitsHiddenChannel(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionViewAuditLog)
	c.CreateChannel("clips", false)

	c.CreateChannel("staff", true)

	assert.Equal(t, new("clips"), c.Member.ListAuditEntries(c.Server.ID).Items[0].Detail.ChannelName)
	assert.Equal(t, new("staff"), c.GetLastAuditEntry().Detail.ChannelName)
}

func TestCreatorOfPrivateChannelCanViewIt(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionManageChannels, api.PermissionManageRoles)

	creation := api.ChannelCreation{Type: api.ChannelTypeText, Name: "mine", IsPrivate: new(true)}
	c.Member.Post(c.GetPath("/channels"), creation).RequireSuccess()

	assert.Contains(t, c.Member.ListChannelNames(c.Server.ID), "mine")
	assert.NotContains(t, c.Join(c.Outsider).ListChannelNames(c.Server.ID), "mine")
}

func TestManageMessagesChangesOnlySlowMode(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionManageMessages)
	path := testsupport.GetChannelPath(c.ChannelID)

	c.Member.Patch(path, api.ChannelUpdate{SlowModeSec: new(10)}).RequireSuccess()
	c.Member.Patch(path, api.ChannelUpdate{SlowModeSec: new(20), Topic: new("Mine")}).RequireError(api.ErrorCodeForbidden)

	assert.Equal(t, new(10), c.GetLastAuditEntry().Detail.SlowModeSec)
}

func TestDeletingVoiceChannelEndsItsRoom(t *testing.T) {
	c := testsupport.StartCommunity(t)
	voice := c.Member.JoinVoice(c.GetVoiceChannelID())

	c.Owner.Delete(testsupport.GetChannelPath(c.GetVoiceChannelID())).RequireSuccess()

	ended := testsupport.ReadEvent[api.VoiceParticipantReference](voice.Socket, event.VoiceEnd)
	assert.Equal(t, voice.ParticipantID, ended.ParticipantID)
}

func TestReorderMovesChannelsBetweenCategories(t *testing.T) {
	c := testsupport.StartCommunity(t)
	first, second, clips := createCategory(c, "First"), createCategory(c, "Second"), c.CreateChannel("clips", false)

	c.Owner.Put(c.GetPath("/channel-order"), api.ChannelOrder{
		CategoryIds: []uuid.UUID{second, first},
		Channels: []api.ChannelPlacement{
			{ID: clips.ID}, {ID: c.GetVoiceChannelID(), CategoryID: &second}, {ID: c.ChannelID, CategoryID: &first},
		},
	}).RequireSuccess()

	assert.Equal(t, []string{"clips", "General", "general"}, c.Member.ListChannelNames(c.Server.ID))
}

func TestOutdatedOrderChangesNothing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	first, second := createCategory(c, "First"), createCategory(c, "Second")

	c.Owner.Put(c.GetPath("/channel-order"), api.ChannelOrder{
		CategoryIds: []uuid.UUID{second, first}, Channels: []api.ChannelPlacement{{ID: c.ChannelID}},
	}).RequireError(api.ErrorCodeOrderOutdated)

	assert.Equal(t, first, c.Owner.GetServer(c.Server.ID).Categories[0].ID)
}

func TestDeletingCategoryKeepsItsChannels(t *testing.T) {
	c := testsupport.StartCommunity(t)
	categoryID := createCategory(c, "Chat")
	path := c.GetPath("/categories/" + categoryID.String())
	c.Owner.Post(c.GetPath("/channels"), api.ChannelCreation{Type: api.ChannelTypeText, Name: "clips", CategoryID: &categoryID}).RequireSuccess()
	c.Owner.Patch(path, api.CategoryInput{Name: "Talk"}).RequireSuccess()

	c.Owner.Delete(path).RequireSuccess()

	assert.Contains(t, c.Member.ListChannelNames(c.Server.ID), "clips")
	assert.Equal(t, new("Talk"), c.GetLastAuditEntry().Detail.CategoryName)
}

func TestChannelLimitHoldsUnderConcurrency(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Execute("INSERT INTO channels (server_id, type, name, position) SELECT $1, 'text', 'c', n FROM generate_series(3, 499) n",
		c.Server.ID)

	responses := testsupport.RunConcurrently(3, func(int) testsupport.Response {
		return c.Owner.Post(c.GetPath("/channels"), api.ChannelCreation{Type: api.ChannelTypeText, Name: "last"})
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeChannelLimitReached: 2}, testsupport.CountOutcomes(responses))
}

package dm_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func startGroup(t *testing.T) (testsupport.Community, string) {
	t.Helper()
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member, community.Outsider)
	return community, "/dms/" + community.Owner.OpenThread(community.Member, community.Outsider).ID.String()
}

func TestConcurrentFirstMessagesShareOneThread(t *testing.T) {
	community := testsupport.StartCommunity(t)
	clients := []*testsupport.Client{community.Owner, community.Member}

	responses := testsupport.RunConcurrently(10, func(index int) testsupport.Response {
		return clients[index%2].PostThread(clients[1-index%2])
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 10}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 1, community.CountRows("dm_threads"))
}

func TestFirstMessageReachesAnOpenSocket(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	sent := community.Owner.SendMessage(community.Owner.OpenThread(community.Member).ID, "hi")

	assert.Equal(t, sent.ID, testsupport.WaitForEvent[api.Message](socket, event.MessageNew).ID)
}

func TestStrangerCannotOpenDM(t *testing.T) {
	community := testsupport.StartCommunity(t)

	community.Outsider.PostThread(community.Owner).RequireError(api.ErrorCodeUserUnavailable)
}

func TestTeammateCanOpenDM(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.MatchWith(community.Outsider)

	community.Outsider.PostThread(community.Owner).RequireStatus(http.StatusOK)
}

func TestFriendsOnlyPolicyRefusesFellowMember(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Do(http.MethodPatch, "/me", api.AccountUpdate{DmPolicy: new(api.DMPolicyFriends)})

	community.Member.PostThread(community.Owner).RequireError(api.ErrorCodeUserUnavailable)
}

func TestBlockStopsMessagesInExistingDM(t *testing.T) {
	community := testsupport.StartCommunity(t)
	thread := community.Member.OpenThread(community.Owner)

	community.Owner.Block(community.Member)

	community.Member.PostMessage(thread.ID, "hi").RequireError(api.ErrorCodeUserUnavailable)
}

func TestThirdUserCannotReadDM(t *testing.T) {
	community := testsupport.StartCommunity(t)
	thread := community.Member.OpenThread(community.Owner)

	community.Outsider.Get(testsupport.GetMessagesPath(thread.ID)).RequireError(api.ErrorCodeNotFound)
}

func TestPreviewOmitsDeletedMessage(t *testing.T) {
	community := testsupport.StartCommunity(t)
	thread := community.Member.OpenThread(community.Owner)
	community.Member.SendMessage(thread.ID, "kept")

	community.Member.DeleteMessage(community.Member.SendMessage(thread.ID, "deleted"))

	assert.Equal(t, "kept", community.Owner.ListThreads()[0].LastMessage.Content)
}

func TestGroupTakesOnlyFriends(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Outsider)

	community.Owner.PostThread(community.Member, community.Outsider).RequireError(api.ErrorCodeFriendsOnly)
}

func TestConcurrentAdditionsRefuseTheEleventhMember(t *testing.T) {
	community, path := startGroup(t)
	friends := community.SignUpMany(8)
	community.Owner.Befriend(friends...)

	responses := testsupport.RunConcurrently(len(friends), func(index int) testsupport.Response {
		return community.Owner.Post(path+"/members", api.GroupAddition{UserIds: testsupport.ListUserIDs(friends[index])})
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 7, api.ErrorCodeGroupFull: 1}, testsupport.CountOutcomes(responses))
}

func TestRenameIsSeenByMembers(t *testing.T) {
	community, path := startGroup(t)

	community.Member.Do(http.MethodPatch, path, api.GroupUpdate{Name: "  Raid   night "}).RequireStatus(http.StatusOK)

	assert.Equal(t, new("Raid night"), community.Owner.ListThreads()[0].Name)
}

func TestMemberWhoLeftReceivesNothing(t *testing.T) {
	community, path := startGroup(t)
	socket := community.Member.Connect()
	community.Member.Do(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	groupID := testsupport.ReadEvent[api.DMThreadReference](socket, event.DMUpdate).ChannelID

	community.Owner.SendMessage(groupID, "secret")

	socket.RequireNoEvent()
}

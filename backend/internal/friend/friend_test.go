package friend_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/friend"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func reportPresence(client *testsupport.Client, isIdle bool) {
	client.Connect().Emit("presence:update", api.PresenceReport{IsIdle: isIdle})
}

func TestRequestAcceptsPastedUsername(t *testing.T) {
	community := testsupport.StartCommunity(t)

	community.Owner.Post("/friends", api.FriendRequest{Username: new(" @MEMBER\u200b")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Relationship{{User: community.Owner.GetUser(), Type: api.RelationshipTypeIncoming}},
		community.Member.ListRelationships())
}

func TestCrossedRequestsBecomeOneFriendship(t *testing.T) {
	community := testsupport.StartCommunity(t)
	clients := []*testsupport.Client{community.Owner, community.Member}

	testsupport.RunConcurrently(2, func(index int) testsupport.Response {
		return clients[index].RequestFriendship(clients[1-index])
	})

	assert.Equal(t, 2, community.CountRows("relationships WHERE type = 'friend'"))
}

func TestBlockEndsFriendship(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)

	community.Owner.Block(community.Member)

	assert.Empty(t, community.Member.ListRelationships())
}

func TestBlockedUserCannotSendRequest(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Block(community.Member)

	community.Member.RequestFriendship(community.Owner).RequireError(api.ErrorCodeUserUnavailable)
}

func TestBlockedUserCannotRemoveTheBlock(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Block(community.Member)

	community.Member.Do(http.MethodDelete, "/friends/"+community.Owner.Account.ID.String(), nil)
	community.Member.Do(http.MethodDelete, "/blocks/"+community.Owner.Account.ID.String(), nil)

	assert.Equal(t, api.RelationshipTypeBlocked, community.Owner.ListRelationships()[0].Type)
}

func TestBlockSendsNothingToTheBlockedUser(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Member.Connect()

	community.Owner.Block(community.Member)

	socket.RequireNoEvent()
}

func TestBlockPreventsMatching(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Block(community.Member)
	community.Owner.JoinQueue(testsupport.DuoChoice)

	assert.Nil(t, community.Member.JoinQueue(testsupport.DuoChoice).Match)
}

func TestPresenceReachesFriendOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	socket := community.Owner.WithNode(community.StartNode()).Connect()

	reportPresence(community.Member, false)

	assert.Equal(t, api.PresenceChange{UserID: community.Member.Account.ID, Presence: api.PresenceOnline},
		testsupport.ReadEvent[api.PresenceChange](socket, event.Presence))
}

func TestPresenceDoesNotReachOtherMembers(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Owner.Connect()

	reportPresence(community.Member, false)

	socket.RequireNoEvent()
}

func TestActiveDeviceOutranksIdleOne(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	reportPresence(community.Member, false)

	reportPresence(community.SignIn(community.Member.Account.Email), true)

	assert.Equal(t, new(api.PresenceOnline), community.Owner.ListRelationships()[0].Presence)
}

func TestChosenPresenceReplacesActivity(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	community.Member.Do(http.MethodPatch, "/me", api.AccountUpdate{ChosenPresence: new(api.PresenceDnd)})

	reportPresence(community.Member, false)

	assert.Equal(t, new(api.PresenceDnd), community.Owner.ListRelationships()[0].Presence)
}

func TestUserWithoutReportsGoesOffline(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	reportPresence(community.Member, false)

	community.Clock.Advance(50 * time.Second)
	community.EnqueueTask(friend.TaskExpirePresence)

	community.WaitUntil("the friend is offline", func() bool {
		return *community.Owner.ListRelationships()[0].Presence == api.PresenceOffline
	})
}

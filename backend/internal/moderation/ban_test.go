package moderation_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func newBanRequest(targets ...*testsupport.Client) api.BanRequest {
	userIDs := api.ConvertAll(targets, func(target *testsupport.Client) uuid.UUID { return target.Account.ID })
	return api.BanRequest{UserIds: userIDs, Reason: spam.Reason}
}

func TestBanBlocksRejoiningUntilLifted(t *testing.T) {
	c := testsupport.StartCommunity(t)
	invite := c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{MaxUses: new(1)})

	c.Owner.Post(c.GetPath("/bans"), newBanRequest(c.Member)).RequireSuccess()
	c.Member.RedeemInvite(invite.Code).RequireError(api.ErrorCodeBanned)

	c.Owner.Delete(c.GetPath("/bans/" + c.Member.Account.ID.String())).RequireSuccess()
	c.Member.RedeemInvite(invite.Code).RequireSuccess()
}

func TestBulkBanRemovesAndListsEveryTarget(t *testing.T) {
	c := testsupport.StartCommunity(t)

	response := c.Owner.Post(c.GetPath("/bans"), newBanRequest(c.Member, c.Join(c.Outsider), c.Member))

	assert.Equal(t, 2, testsupport.Decode[api.BanResult](response, http.StatusOK).BannedCount)
	assert.Equal(t, 1, c.Owner.GetServer(c.Server.ID).MemberCount)
	bans := testsupport.Decode[api.BanPage](c.Owner.Get(c.GetPath("/bans?search=OUT")), http.StatusOK).Items
	require.Len(t, bans, 1)
	assert.Equal(t, c.Outsider.GetUser(), bans[0].User)
}

func TestBulkBanWithProtectedTargetBansNobody(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionBanMembers)

	c.Member.Post(c.GetPath("/bans"), newBanRequest(c.Join(c.Outsider), c.Owner)).RequireError(api.ErrorCodeRankTooLow)

	assert.Zero(t, c.CountRows("bans"))
}

func TestBanDeletesOnlyRecentMessagesOfTargetInServer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Member.SendMessage(c.ChannelID, "old")
	c.Clock.Advance(2 * time.Minute)
	recent := c.Member.SendMessage(c.ChannelID, "recent")
	c.Member.SendMessage(c.Member.CreateServer("Other").Channels[0].ID, "elsewhere")
	c.Owner.SendMessage(c.ChannelID, "reply")
	socket := c.Owner.Connect()

	request := newBanRequest(c.Member)
	request.DeleteMessageSeconds = new(60)
	c.Owner.Post(c.GetPath("/bans"), request).RequireSuccess()

	assert.Equal(t, []uuid.UUID{recent.ID}, testsupport.WaitForEvent[api.MessageBulkDeletion](socket, event.MessageDeleteBulk).Ids)
	assert.Equal(t, 3, c.CountRows("messages WHERE deleted_at IS NULL"))
}

func TestBanRevokesInvitesOfTarget(t *testing.T) {
	c := testsupport.StartCommunity(t)
	invite := c.Member.CreateInvite(c.Server.ID, api.InviteCreation{})

	c.Owner.Post(c.GetPath("/bans"), newBanRequest(c.Member)).RequireSuccess()

	c.Outsider.RedeemInvite(invite.Code).RequireError(api.ErrorCodeInviteNotFound)
}

func TestBanOfNonMemberSendsNoNotice(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.Post(c.GetPath("/bans"), newBanRequest(c.Outsider)).RequireSuccess()

	assert.Empty(t, listNotices(c.Outsider))
	assert.Equal(t, 1, c.CountRows("bans"))
}

func TestJoinConcurrentWithBanLeavesNoBannedMember(t *testing.T) {
	c := testsupport.StartCommunity(t)
	code := c.Owner.CreateInvite(c.Server.ID, api.InviteCreation{}).Code

	for _, raider := range c.SignUpMany(8) {
		var group sync.WaitGroup
		group.Go(func() { raider.RedeemInvite(code) })
		c.Owner.Post(c.GetPath("/bans"), newBanRequest(raider)).RequireSuccess()
		group.Wait()
	}

	assert.Equal(t, 2, c.CountRows("memberships"))
}

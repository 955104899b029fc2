package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestInviteHasUnambiguousCodeAndLink(t *testing.T) {
	community := testsupport.StartCommunity(t)

	invite := community.Member.CreateInvite(community.Server.ID, api.InviteCreation{})

	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, invite.Code)
	assert.Equal(t, testsupport.PublicURL+"/invite/"+invite.Code, invite.URL)
}

func TestInviteCreationRequiresPermission(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Execute("UPDATE roles SET permissions = 0")

	response := community.Member.Post(testsupport.GetServerPath(community.Server.ID)+"/invites", api.InviteCreation{})

	response.RequireError(api.ErrorCodeForbidden)
}

func TestInviteCreationIsRateLimited(t *testing.T) {
	community := testsupport.StartCommunity(t, "RATE_LIMIT_INVITE_CREATE=1/1m")

	response := community.Owner.Post(testsupport.GetServerPath(community.Server.ID)+"/invites", api.InviteCreation{})

	response.RequireError(api.ErrorCodeRateLimited)
}

func TestPreviewAcceptsPastedLowerCaseCode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Member.CreateInvite(community.Server.ID, api.InviteCreation{})

	response := community.Outsider.Get("/invites/%20" + strings.ToLower(invite.Code) + "%0A")

	assert.Equal(t, api.InvitePreview{
		Server:      api.ServerSummary{ID: community.Server.ID, Name: "Night Shift"},
		MemberCount: 2,
		Inviter:     community.Member.GetUser(),
	}, testsupport.Decode[api.InvitePreview](response, http.StatusOK))
}

func TestUnknownCodesCountTowardLookupLimit(t *testing.T) {
	client := testsupport.Start(t, "RATE_LIMIT_INVITE_LOOKUP=2/1m").SignUp("player")
	client.Get("/invites/AAAAAAAA").RequireError(api.ErrorCodeInviteNotFound)
	client.RedeemInvite("BBBBBBBB").RequireError(api.ErrorCodeInviteNotFound)

	client.Get("/invites/CCCCCCCC").RequireError(api.ErrorCodeRateLimited)
}

func TestInviteExpiresAtItsDeadline(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{ExpiresInSeconds: new(60)})

	community.Clock.Advance(time.Minute)

	community.Outsider.Get("/invites/" + invite.Code).RequireError(api.ErrorCodeInviteExpired)
	community.Outsider.RedeemInvite(invite.Code).RequireError(api.ErrorCodeInviteExpired)
}

func TestTwentyConcurrentRedemptionsOfOneUseAdmitOne(t *testing.T) {
	community := testsupport.StartCommunity(t)
	nodes := []*testsupport.Node{community.Node, community.StartNode()}
	clients := community.SignUpMany(20)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{MaxUses: new(1)})

	responses := testsupport.RunConcurrently(20, func(index int) testsupport.Response {
		return clients[index].WithNode(nodes[index%2]).RedeemInvite(invite.Code)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInviteExpired: 19}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 3, community.Owner.GetServer(community.Server.ID).MemberCount)
}

func TestRepeatedRedemptionConsumesOneUse(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{MaxUses: new(1)})

	responses := testsupport.RunConcurrently(5, func(int) testsupport.Response {
		return community.Outsider.RedeemInvite(invite.Code)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 5}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 1, community.CountRows("invites WHERE code = $1 AND uses = 1", invite.Code))
}

func TestMemberPreviewsExpiredInvite(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{ExpiresInSeconds: new(60)})
	community.Clock.Advance(time.Minute)

	response := community.Member.Get("/invites/" + invite.Code)

	assert.True(t, testsupport.Decode[api.InvitePreview](response, http.StatusOK).IsMember)
}

func TestConcurrentRedemptionsStopAtMemberLimit(t *testing.T) {
	community := testsupport.StartCommunity(t)
	clients := community.SignUpMany(5)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	community.Execute("UPDATE servers SET member_count = 99999")

	responses := testsupport.RunConcurrently(5, func(index int) testsupport.Response {
		return clients[index].RedeemInvite(invite.Code)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeServerFull: 4}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 1, community.CountRows("invites WHERE code = $1 AND uses = 1", invite.Code))
}

func TestJoinIsAnnouncedToJoinerAndMembers(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	memberSocket, joinerSocket := community.Member.Connect(), community.Outsider.Connect()

	community.Outsider.RedeemInvite(invite.Code).RequireStatus(http.StatusOK)

	expected := api.MemberJoin{ServerID: community.Server.ID, User: community.Outsider.GetUser(), MemberCount: 3}
	assert.Equal(t, expected, testsupport.ReadEvent[api.MemberJoin](memberSocket, event.MemberJoin))
	assert.Equal(t, community.Server.ID, testsupport.ReadEvent[api.ServerSummary](joinerSocket, event.ServerJoin).ID)
	assert.Equal(t, expected, testsupport.ReadEvent[api.MemberJoin](joinerSocket, event.MemberJoin))
}

func redeemForChannel(community testsupport.Community, code string) *uuid.UUID {
	return testsupport.Decode[api.Server](community.Outsider.RedeemInvite(code), http.StatusOK).InviteChannelID
}

func TestRedemptionNamesChannelOfInvite(t *testing.T) {
	community := testsupport.StartCommunity(t)

	invite := community.Member.CreateInvite(community.Server.ID, api.InviteCreation{ChannelID: &community.ChannelID})

	assert.Equal(t, &community.ChannelID, redeemForChannel(community, invite.Code))
}

func TestRedemptionOmitsHiddenChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)
	staff := community.CreateChannel("staff", true)

	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{ChannelID: &staff.ID})

	assert.Nil(t, redeemForChannel(community, invite.Code))
}

func TestInviteOutlivesItsChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{ChannelID: &community.ChannelID})

	community.Owner.Delete(testsupport.GetChannelPath(community.ChannelID)).RequireSuccess()

	assert.Nil(t, redeemForChannel(community, invite.Code))
}

func TestInviteRefusesChannelOfAnotherServer(t *testing.T) {
	community := testsupport.StartCommunity(t)
	path := testsupport.GetServerPath(community.Owner.CreateServer("Solo").ID) + "/invites"

	response := community.Owner.Post(path, api.InviteCreation{ChannelID: &community.ChannelID})

	response.RequireError(api.ErrorCodeInvalidRequest)
}

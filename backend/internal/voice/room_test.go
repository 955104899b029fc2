package voice_test

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/dev/sandbox"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
	"fivestack/backend/internal/voice"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func denyEveryone(community testsupport.Community, name api.Permission) {
	community.Execute("INSERT INTO permission_overrides (channel_id, role_id, allow, deny) VALUES ($1, $2, 0, $3)",
		community.GetVoiceChannelID(), community.Server.ID, permission.NewSet(name))
}

func emitJoin(community testsupport.Community, client *testsupport.Client) testsupport.Ack {
	return client.Connect().Emit("voice:join", api.VoiceJoinRequest{ChannelID: community.GetVoiceChannelID()})
}

func TestJoinReachesMembersOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	observer := community.Owner.WithNode(community.StartNode()).Connect()

	community.Member.JoinVoice(community.GetVoiceChannelID())

	room := testsupport.ReadEvent[api.VoiceRoom](observer, event.VoiceState)
	require.Len(t, room.Participants, 1)
	assert.Equal(t, community.Member.GetUser(), room.Participants[0].User)
}

func TestNonMemberCannotJoin(t *testing.T) {
	community := testsupport.StartCommunity(t)

	emitJoin(community, community.Outsider).RequireError(api.ErrorCodeNotFound)
}

func TestJoinRequiresConnect(t *testing.T) {
	community := testsupport.StartCommunity(t)
	denyEveryone(community, api.PermissionConnect)

	emitJoin(community, community.Member).RequireError(api.ErrorCodeForbidden)
}

func TestMemberWithoutSpeakJoinsAsListener(t *testing.T) {
	community := testsupport.StartCommunity(t)
	denyEveryone(community, api.PermissionSpeak)

	member := community.Member.JoinVoice(community.GetVoiceChannelID())

	assert.False(t, member.Room.Participants[0].CanSpeak)
}

func TestHiddenRoomIsNotListed(t *testing.T) {
	community := testsupport.StartCommunity(t)
	denyEveryone(community, api.PermissionViewChannel)

	community.Owner.JoinVoice(community.GetVoiceChannelID())

	assert.Empty(t, community.Member.ListVoiceParticipants(community.Server.ID))
}

func TestConcurrentJoinsAdmitTenParticipants(t *testing.T) {
	community := testsupport.StartCommunity(t)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	var sockets []*testsupport.Socket
	for _, client := range community.SignUpMany(13) {
		client.RedeemInvite(invite.Code).RequireStatus(http.StatusOK)
		sockets = append(sockets, client.Connect())
	}

	ackIDs := make([]int, len(sockets))
	for index, socket := range sockets {
		ackIDs[index] = socket.WriteEvent("voice:join", api.VoiceJoinRequest{ChannelID: community.GetVoiceChannelID()})
	}
	for index, socket := range sockets {
		if ack := socket.ReadAck(ackIDs[index]); ack.Error != nil {
			ack.RequireError(api.ErrorCodeVoiceRoomFull)
		}
	}

	assert.Len(t, community.Owner.ListVoiceParticipants(community.Server.ID), 10)
}

func TestJoinFromAnotherDeviceReplacesParticipant(t *testing.T) {
	community := testsupport.StartCommunity(t)
	first := community.Member.JoinVoice(community.GetVoiceChannelID())

	community.SignIn(community.Member.Account.Email).JoinVoice(community.GetVoiceChannelID())

	first.Update(api.VoiceFlags{}).RequireError(api.ErrorCodeVoiceReplaced)
}

func TestJoinLeavesPreviousRoom(t *testing.T) {
	community := testsupport.StartCommunity(t)
	member := community.Member.JoinVoice(community.GetVoiceChannelID())
	otherServer := community.Member.CreateServer("Other")

	member.Emit("voice:join", api.VoiceJoinRequest{ChannelID: otherServer.Channels[1].ID})

	assert.Empty(t, community.Owner.ListVoiceParticipants(community.Server.ID))
}

func TestLeaveOfAnotherParticipantChangesNothing(t *testing.T) {
	community := testsupport.StartCommunity(t)
	owner := community.Owner.JoinVoice(community.GetVoiceChannelID())
	member := community.Member.JoinVoice(community.GetVoiceChannelID())

	member.Emit("voice:leave", api.VoiceParticipantReference{ParticipantID: owner.ParticipantID})

	assert.Len(t, community.Owner.ListVoiceParticipants(community.Server.ID), 2)
}

func TestDeafenAlsoMutes(t *testing.T) {
	community := testsupport.StartCommunity(t)
	member := community.Member.JoinVoice(community.GetVoiceChannelID())

	member.Update(api.VoiceFlags{IsDeafened: true})

	room := testsupport.ReadEvent[api.VoiceRoom](member.Socket, event.VoiceState)
	assert.Equal(t, api.VoiceFlags{IsMuted: true, IsDeafened: true}, room.Participants[0].Flags)
}

func TestParticipantResumesOnAnotherNode(t *testing.T) {
	community := testsupport.StartCommunity(t)
	member := community.Member.JoinVoice(community.GetVoiceChannelID())

	member.Socket = community.Member.WithNode(community.StartNode()).Connect()

	result := testsupport.DecodeAck[api.VoiceUpdateResult](member.Update(api.VoiceFlags{}))
	assert.Equal(t, member.Room, result.Room)
}

func TestOnlyUnrenewedParticipantExpires(t *testing.T) {
	community := testsupport.StartCommunity(t)
	owner := community.Owner.JoinVoice(community.GetVoiceChannelID())
	community.Member.JoinVoice(community.GetVoiceChannelID())
	community.Clock.Advance(20 * time.Second)
	owner.Update(api.VoiceFlags{})

	community.Clock.Advance(5 * time.Second)
	community.EnqueueTask(voice.TaskExpire)

	community.WaitUntil("one participant remains", func() bool { return community.CountRows("voice_participants") == 1 })
	assert.Equal(t, owner.ParticipantID, community.Owner.ListVoiceParticipants(community.Server.ID)[0].ID)
}

func TestSignOutRemovesParticipant(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Member.JoinVoice(community.GetVoiceChannelID())

	community.Member.SignOut()

	assert.Empty(t, community.Owner.ListVoiceParticipants(community.Server.ID))
}

func TestTURNCredentialFollowsCoturnScheme(t *testing.T) {
	community := testsupport.StartCommunity(t)

	iceServer := community.Member.JoinVoice(community.GetVoiceChannelID()).IceServer

	expectedUsername := fmt.Sprintf("%d:%s", community.Clock.Now().Add(time.Hour).Unix(), community.Member.Account.ID)
	mac := hmac.New(sha1.New, []byte(sandbox.TURNSecret))
	mac.Write([]byte(expectedUsername))
	assert.Equal(t, expectedUsername, iceServer.Username)
	assert.Equal(t, base64.StdEncoding.EncodeToString(mac.Sum(nil)), iceServer.Credential)
}

func TestJoinReturnsStoredVolumes(t *testing.T) {
	community := testsupport.StartCommunity(t)
	ownerID := community.Owner.Account.ID.String()
	community.Member.Do(http.MethodPut, "/me/voice-volumes/"+ownerID, api.VoiceVolumeUpdate{Volume: 50}).
		RequireStatus(http.StatusNoContent)

	member := community.Member.JoinVoice(community.GetVoiceChannelID())

	assert.Equal(t, map[string]int{ownerID: 50}, member.Volumes)
}

func TestVolumeAbove200IsRefused(t *testing.T) {
	community := testsupport.StartCommunity(t)
	path := "/me/voice-volumes/" + community.Owner.Account.ID.String()

	community.Member.Do(http.MethodPut, path, api.VoiceVolumeUpdate{Volume: 201}).RequireError(api.ErrorCodeInvalidRequest)
}

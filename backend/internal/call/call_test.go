package call_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/call"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func getCallPath(threadID uuid.UUID) string { return "/dms/" + threadID.String() + "/call" }

func getCall(client *testsupport.Client) api.Call { return *client.ListThreads()[0].Call }

// startCall makes the owner ring the member, and returns the owner's participant.
func startCall(t *testing.T) (testsupport.Community, uuid.UUID, testsupport.VoiceClient) {
	t.Helper()
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	threadID := community.Owner.OpenThread(community.Member).ID
	community.Owner.Post(getCallPath(threadID), api.CallCreation{IsVideo: true}).RequireStatus(http.StatusNoContent)
	return community, threadID, community.Owner.JoinVoice(threadID)
}

func hangUp(participant testsupport.VoiceClient) {
	participant.Emit("voice:leave", api.VoiceParticipantReference{ParticipantID: participant.ParticipantID})
}

func TestCallRingsOnlyForTheOtherMember(t *testing.T) {
	community, _, _ := startCall(t)

	assert.True(t, getCall(community.Member).IsRinging)
	assert.False(t, getCall(community.Owner).IsRinging)
}

func TestCallIsPushed(t *testing.T) {
	community := testsupport.StartCommunity(t)
	community.Owner.Befriend(community.Member)
	token := community.Member.RegisterPushToken()

	community.Owner.Post(getCallPath(community.Owner.OpenThread(community.Member).ID), api.CallCreation{})

	assert.Equal(t, "Incoming voice call", community.WaitForPush(token).Body)
}

func TestJoiningAnswersAndStopsTheRinging(t *testing.T) {
	community, threadID, _ := startCall(t)

	community.Member.JoinVoice(threadID)

	answered := getCall(community.Member)
	assert.Equal(t, api.CallStatusConnected, answered.Status)
	assert.False(t, answered.IsRinging)
}

func TestDeclineEndsCallAndEmptiesRoom(t *testing.T) {
	community, threadID, _ := startCall(t)

	community.Member.Do(http.MethodDelete, getCallPath(threadID), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.CallStatusDeclined, getCall(community.Owner).Status)
	assert.Zero(t, community.CountRows("voice_participants"))
}

func TestCallIsMissedAfter45Seconds(t *testing.T) {
	community, _, _ := startCall(t)
	community.Execute("UPDATE voice_participants SET expires_at = expires_at + interval '1 hour'")

	community.Clock.Advance(45 * time.Second)
	community.EnqueueTask(call.TaskReconcile)

	community.WaitUntil("the call is missed", func() bool { return getCall(community.Member).Status == api.CallStatusMissed })
}

func TestCallIsMissedWhenCallerHangsUp(t *testing.T) {
	community, _, owner := startCall(t)

	hangUp(owner)

	assert.Equal(t, api.CallStatusMissed, getCall(community.Member).Status)
}

func TestEntryRecordsTheDuration(t *testing.T) {
	community, threadID, _ := startCall(t)
	member := community.Member.JoinVoice(threadID)
	community.Clock.Advance(20 * time.Second)

	hangUp(member)

	assert.Equal(t, &api.CallEntry{IsVideo: true, Status: api.CallStatusEnded, DurationSec: new(20)},
		community.Owner.ListMessages(threadID).Items[0].Call)
}

func TestBlockEndsCall(t *testing.T) {
	community, threadID, _ := startCall(t)
	community.Member.JoinVoice(threadID)

	community.Member.Block(community.Owner)

	assert.Zero(t, community.CountRows("voice_participants"))
}

func TestOnlyFriendsCanBeCalled(t *testing.T) {
	community := testsupport.StartCommunity(t)
	threadID := community.Owner.OpenThread(community.Member).ID

	community.Owner.Post(getCallPath(threadID), api.CallCreation{}).RequireError(api.ErrorCodeFriendsOnly)
}

func TestCameraIsAllowedInCall(t *testing.T) {
	_, _, owner := startCall(t)

	result := testsupport.DecodeAck[api.VoiceUpdateResult](owner.Update(api.VoiceFlags{IsCameraOn: true}))

	assert.True(t, result.Room.Participants[0].Flags.IsCameraOn)
}

func TestCameraIsRefusedInVoiceChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)

	community.Owner.JoinVoice(community.GetVoiceChannelID()).Update(api.VoiceFlags{IsCameraOn: true}).
		RequireError(api.ErrorCodeForbidden)
}

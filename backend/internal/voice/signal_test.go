package voice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

// joinPair returns two participants of one room. They use different nodes.
func joinPair(t *testing.T) (community testsupport.Community, sender, recipient testsupport.VoiceClient) {
	t.Helper()
	community = testsupport.StartCommunity(t)
	sender = community.Owner.JoinVoice(community.GetVoiceChannelID())
	recipient = community.Member.WithNode(community.StartNode()).JoinVoice(community.GetVoiceChannelID())
	return community, sender, recipient
}

func newOffer(sender, recipient testsupport.VoiceClient, sdp string) api.VoiceSignal {
	return api.VoiceSignal{
		From: sender.ParticipantID, To: recipient.ParticipantID, Type: api.VoiceSignalTypeOffer, Negotiation: 1, Sdp: &sdp,
	}
}

func TestSignalReachesRecipientOnAnotherNode(t *testing.T) {
	_, sender, recipient := joinPair(t)
	offer := newOffer(sender, recipient, "v=0\r\n")

	sender.Emit("voice:signal", offer)

	assert.Equal(t, offer, testsupport.WaitForEvent[api.VoiceSignal](recipient.Socket, event.VoiceSignal))
}

func TestSignalToAnotherRoomIsRefused(t *testing.T) {
	community, sender, _ := joinPair(t)
	outsider := community.Outsider.JoinVoice(community.Outsider.CreateServer("Other").Channels[1].ID)

	sender.Emit("voice:signal", newOffer(sender, outsider, "v=0")).RequireError(api.ErrorCodeForbidden)
}

func TestSignalInAnotherParticipantsNameIsRefused(t *testing.T) {
	community, sender, recipient := joinPair(t)

	community.Outsider.Connect().Emit("voice:signal", newOffer(sender, recipient, "v=0")).
		RequireError(api.ErrorCodeForbidden)
}

func TestDescriptionLosesSendersAddresses(t *testing.T) {
	_, sender, recipient := joinPair(t)

	sender.Emit("voice:signal", newOffer(sender, recipient, "c=IN IP4 203.0.113.7\r\n"+
		"a=rtcp:9 IN IP6 2001:db8::7\r\n"+
		"a=candidate:1 1 udp 2122260223 203.0.113.7 5000 typ host\r\n"+
		"a=candidate:2 1 udp 41885439 198.51.100.1 6000 typ relay raddr 203.0.113.7 rport 5000\r\n"))

	received := testsupport.WaitForEvent[api.VoiceSignal](recipient.Socket, event.VoiceSignal)
	assert.Equal(t, "c=IN IP4 0.0.0.0\r\n"+
		"a=rtcp:9 IN IP4 0.0.0.0\r\n"+
		"a=candidate:2 1 udp 41885439 198.51.100.1 6000 typ relay raddr 0.0.0.0 rport 0\r\n", *received.Sdp)
}

func TestHostCandidateIsRefused(t *testing.T) {
	_, sender, recipient := joinPair(t)
	signal := newOffer(sender, recipient, "candidate:1 1 udp 2122260223 203.0.113.7 5000 typ host")
	signal.Type = api.VoiceSignalTypeCandidate

	sender.Emit("voice:signal", signal).RequireError(api.ErrorCodeInvalidRequest)
}

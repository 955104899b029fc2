package testsupport

import (
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
)

// VoiceClient is a socket whose user has joined a voice room.
type VoiceClient struct {
	*Socket
	api.VoiceJoinResult
}

// GetVoiceChannelID returns the id of the server's voice channel.
func (c Community) GetVoiceChannelID() uuid.UUID {
	return c.Server.Channels[1].ID
}

// JoinVoice connects a socket and joins the room of channelID.
func (c *Client) JoinVoice(channelID uuid.UUID) VoiceClient {
	socket := c.Connect()
	result := DecodeAck[api.VoiceJoinResult](socket.Emit("voice:join", api.VoiceJoinRequest{ChannelID: channelID}))
	WaitForEvent[api.VoiceRoom](socket, event.VoiceState)
	return VoiceClient{Socket: socket, VoiceJoinResult: result}
}

// Update renews the participant with flags.
func (v VoiceClient) Update(flags api.VoiceFlags) Ack {
	return v.Emit("voice:update", api.VoiceUpdateRequest{ParticipantID: v.ParticipantID, Flags: flags})
}

// ListVoiceParticipants returns the participants of every room that the client sees in a server.
func (c *Client) ListVoiceParticipants(serverID uuid.UUID) []api.VoiceParticipant {
	var participants []api.VoiceParticipant
	for _, room := range Decode[api.VoiceRoomList](c.Get(GetServerPath(serverID)+"/voice-rooms"), http.StatusOK).Items {
		participants = append(participants, room.Participants...)
	}
	return participants
}

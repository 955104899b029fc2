package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestNonMemberCannotEmitToChannel(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Outsider.Connect()

	for _, name := range []string{"message:send", "typing"} {
		socket.Emit(name, testsupport.NewSendRequest(community.ChannelID, "hello")).RequireError(api.ErrorCodeNotFound)
	}
}

func TestNonMemberReceivesNoEvent(t *testing.T) {
	community := testsupport.StartCommunity(t)
	socket := community.Outsider.Connect()

	message := community.Owner.SendMessage(community.ChannelID, "secret")
	community.Owner.EditMessage(message, "edited").RequireStatus(http.StatusOK)
	community.Owner.DeleteMessage(message).RequireStatus(http.StatusNoContent)
	require.Nil(t, community.Owner.Connect().Emit("typing", api.TypingRequest{ChannelID: community.ChannelID}).Error)
	invite := community.Owner.CreateInvite(community.Server.ID, api.InviteCreation{})
	community.SignUp("joiner").RedeemInvite(invite.Code).RequireStatus(http.StatusOK)

	socket.RequireNoEvent()
}

package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// sendToRoutes calls every operation of the OpenAPI document whose path starts with a prefix, with
// the ids of message and a body that every operation accepts. It returns the responses by route.
func sendToRoutes(
	t *testing.T, client *testsupport.Client, serverID uuid.UUID, message api.Message, prefixes ...string,
) map[string]testsupport.Response {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	parameters := strings.NewReplacer("{serverId}", serverID.String(),
		"{channelId}", message.ChannelID.String(), "{messageId}", message.ID.String(), "{code}", "AAAAAAAA")

	responses := map[string]testsupport.Response{}
	for path, pathItem := range spec.Paths.Map() {
		if !slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(path, prefix) }) {
			continue
		}
		for method := range pathItem.Operations() {
			body := api.MessageCreation{ClientID: uuid.New(), Content: "hello"}
			responses[method+" "+path] = client.Do(method, parameters.Replace(path), body)
		}
	}
	require.NotEmpty(t, responses)
	return responses
}

func TestOnlyAuthRoutesArePublic(t *testing.T) {
	client := testsupport.Start(t).NewClient()

	for route, response := range sendToRoutes(t, client, uuid.New(), api.Message{}, "/") {
		assert.Equal(t, strings.Contains(route, " /auth/"), response.Status != http.StatusUnauthorized, route)
	}
}

func TestNonMemberCannotTellServerFromMissingOne(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Owner.SendMessage(community.ChannelID, "secret")

	existing := sendToRoutes(t, community.Outsider, community.Server.ID, message, "/servers/", "/channels/")
	missing := sendToRoutes(t, community.Outsider, uuid.New(), api.Message{}, "/servers/", "/channels/")

	for route, response := range existing {
		response.RequireError(api.ErrorCodeNotFound)
		assert.Equal(t, missing[route].Body, response.Body, route)
	}
}

func TestPrivateChannelIsMissingOnEveryRoute(t *testing.T) {
	community := testsupport.StartCommunity(t)
	message := community.Member.SendMessage(community.ChannelID, "before")

	community.DenyEveryone(api.PermissionViewChannel)

	for _, response := range sendToRoutes(t, community.Member, community.Server.ID, message, "/channels/") {
		response.RequireError(api.ErrorCodeNotFound)
	}
}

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

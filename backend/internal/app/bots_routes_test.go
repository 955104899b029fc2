package app_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

var onlyForBots = routeRule{nonMember: forbidden, unprivileged: forbidden}

var botRoutes = routeGroup{
	rules: map[string]routeRule{
		"listOwnBots":      openToUsers,
		"createBot":        openToUsers,
		"listBotDirectory": openToUsers,

		"getOwnBot":        notInvolved,
		"updateBot":        notInvolved,
		"deleteBot":        notInvolved,
		"rotateBotToken":   notInvolved,
		"getFlowDraft":     notInvolved,
		"saveFlowDraft":    notInvolved,
		"testFlow":         notInvolved,
		"listFlowVersions": notInvolved,
		"publishFlow":      notInvolved,
		"listFlowRuns":     notInvolved,

		"listChannelCommands":  openToMembers,
		"createInteraction":    privileged,
		"listBotInstallations": privileged,
		"getBotConsent":        privileged,
		"installBot":           privileged,
		"uninstallBot":         privileged,

		"getCurrentBot":        onlyForBots,
		"setBotCommands":       onlyForBots,
		"respondToInteraction": onlyForBots,
	},
	prepare: func(c testsupport.Community) ([]string, map[string]any) {
		botID := c.Owner.CreateFlowBot()
		return []string{"{botId}", botID.String(), "{interactionId}", uuid.NewString()}, map[string]any{
			"scripts": []any{}, "flow": api.Flow{Scripts: []api.FlowScript{}}, "startId": "start", "version": 0, "settings": []any{},
		}
	},
	bodies: map[string]map[string]any{
		"createBot":         {"kind": api.BotKindFlow},
		"installBot":        {"permissions": []any{}},
		"createInteraction": {"id": uuid.New(), "type": api.InteractionTypeCommand},
	},
}

// botOperations is written out, so that opening an operation to bots is a deliberate change.
var botOperations = []string{
	"getCurrentBot", "setBotCommands", "respondToInteraction", "listServers", "getServer", "listMembers", "getMember",
	"listMessages", "sendMessage", "editMessage", "deleteMessage", "addReaction", "removeReaction", "uploadAttachment", "getAttachment",
	"assignRole", "unassignRole", "warnMember", "muteMember", "unmuteMember", "kickMember", "banUsers", "unbanUser",
}

func TestAdministratorBotCanCallOnlyBotOperations(t *testing.T) {
	f := startRouteFixture(t)
	bot := f.InstallCodeBot()
	f.CreateRole("Admin", bot, api.PermissionAdministrator)

	for _, r := range listRoutes(t) {
		f.Clock.Advance(time.Second) // Keeps the bot within its rate limit.
		isRefused := slices.Equal(f.send(bot, r).Body, bot.Get("/me").Body)
		assert.Equal(t, !slices.Contains(botOperations, r.operationID) && !rulesByOperation[r.operationID].isPublic, isRefused, r.operationID)
	}
	bot.Get("/me").RequireError(forbidden)
}

func TestBotCanEmitOnlyMessageEvents(t *testing.T) {
	c := testsupport.StartCommunity(t)
	socket := c.InstallCodeBot().Connect()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for name := range spec.Components.Schemas["ClientEvents"].Value.Properties {
		expected := forbidden
		if name == "message:send" || name == "typing" {
			expected = api.ErrorCodeInvalidRequest
		}
		socket.Emit(name, struct{}{}).RequireError(expected)
	}
}

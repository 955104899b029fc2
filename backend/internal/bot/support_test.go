package bot_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// newCommandScript returns the script of the command /go.
func newCommandScript(blocks ...api.FlowBlock) api.FlowScript {
	return api.FlowScript{Trigger: api.FlowTrigger{ID: "command", Type: api.FlowTriggerTypeCommand, Command: "go"}, Blocks: blocks}
}

// newKeywordScript returns the script of the keyword "spam".
func newKeywordScript(blocks ...api.FlowBlock) api.FlowScript {
	return api.FlowScript{Trigger: api.FlowTrigger{ID: "keyword", Type: api.FlowTriggerTypeKeyword, Keywords: []string{"spam"}}, Blocks: blocks}
}

func newMessageBlock(text string) api.FlowBlock {
	return api.FlowBlock{ID: "message", Type: api.FlowBlockTypeSendMessage, Text: text}
}

// newRoleBlock returns a block that gives the role Scrim.
func newRoleBlock() api.FlowBlock {
	return api.FlowBlock{ID: "role", Type: api.FlowBlockTypeAddRole, RoleName: "Scrim"}
}

// newButtonBlock returns a block that sends the button "press".
func newButtonBlock(branch ...api.FlowBlock) api.FlowBlock {
	return api.FlowBlock{ID: "buttons", Type: api.FlowBlockTypeSendButtons, Buttons: []api.FlowChoice{{ID: "press", Label: "Press", Blocks: branch}}}
}

func chooseRole(roleID uuid.UUID) api.BotSetting {
	return api.BotSetting{Kind: api.BotSettingKindRole, Name: "Scrim", TargetID: &roleID}
}

// runFlowCommand runs /go and returns the code with which the run stopped, or the empty code.
func runFlowCommand(c testsupport.Community, actor *testsupport.Client, botID uuid.UUID, text string) api.ErrorCode {
	return readOutcome(actor, func() testsupport.Response { return actor.RunCommand(c.ChannelID, botID, "go", text) })
}

func readOutcome(actor *testsupport.Client, interact func() testsupport.Response) api.ErrorCode {
	socket := actor.Connect()
	interact().RequireSuccess()
	if code := testsupport.WaitForEvent[api.InteractionEnd](socket, event.InteractionEnd).ErrorCode; code != nil {
		return *code
	}
	return ""
}

func getLastMessage(c testsupport.Community) api.Message {
	return c.Owner.ListMessages(c.ChannelID).Items[0]
}

func listRoleNames(c testsupport.Community) []string {
	return api.ConvertAll(c.Owner.GetServer(c.Server.ID).Roles, func(role api.Role) string { return role.Name })
}

func listHeldRoleNames(c testsupport.Community, member *testsupport.Client) []string {
	roleIDs := testsupport.Decode[api.MemberDetail](c.Owner.Get(c.GetMemberPath(member, "")), http.StatusOK).Member.RoleIds
	roles := slices.DeleteFunc(c.Owner.GetServer(c.Server.ID).Roles, func(role api.Role) bool { return !slices.Contains(roleIDs, role.ID) })
	return api.ConvertAll(roles, func(role api.Role) string { return role.Name })
}

func listInstallations(c testsupport.Community) []api.BotInstallation {
	return testsupport.Decode[api.BotInstallationList](c.Owner.Get(c.GetPath("/bots")), http.StatusOK).Items
}

func listRuns(owner *testsupport.Client, botID uuid.UUID) []api.FlowRun {
	return testsupport.Decode[api.FlowRunPage](owner.Get(testsupport.GetBotPath(botID)+"/runs"), http.StatusOK).Items
}

func makePublic(owner *testsupport.Client, botID uuid.UUID) {
	owner.Patch(testsupport.GetBotPath(botID), api.BotUpdate{IsPublic: new(true)}).RequireSuccess()
}

// publishStrangerFlow returns the id of a public flow bot of the outsider.
func publishStrangerFlow(c testsupport.Community, scripts ...api.FlowScript) uuid.UUID {
	botID := c.Outsider.CreateFlowBot()
	c.Outsider.PublishFlow(botID, scripts...).RequireSuccess()
	makePublic(c.Outsider, botID)
	return botID
}

func findRole(t *testing.T, c testsupport.Community, name string) api.Role {
	roles := c.Owner.GetServer(c.Server.ID).Roles
	index := slices.IndexFunc(roles, func(role api.Role) bool { return role.Name == name })
	require.GreaterOrEqual(t, index, 0, "role %s", name)
	return roles[index]
}

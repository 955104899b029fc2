package bot_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

var blankProblems = []api.FlowProblem{{BlockID: "message", Code: api.FlowProblemCodeTextRequired}}

func TestDraftWithProblemsIsSaved(t *testing.T) {
	c := testsupport.StartCommunity(t)
	path, draft := testsupport.GetBotPath(c.Owner.CreateFlowBot())+"/flow", api.Flow{Scripts: []api.FlowScript{newCommandScript(newMessageBlock(""))}}

	c.Owner.Put(path, draft).RequireSuccess()

	saved := testsupport.Decode[api.FlowDraft](c.Owner.Get(path), http.StatusOK)
	assert.Equal(t, draft, saved.Flow)
	assert.Equal(t, blankProblems, saved.Problems)
}

func TestPublicationNamesMalformedBlock(t *testing.T) {
	c := testsupport.StartCommunity(t)

	failure := c.Owner.PublishFlow(c.Owner.CreateFlowBot(), newCommandScript(newMessageBlock(""))).RequireError(api.ErrorCodeFlowInvalid)

	assert.Equal(t, blankProblems, failure.Problems)
}

func TestUnknownBlockTypeNamesBlockAndPath(t *testing.T) {
	c := testsupport.StartCommunity(t)

	response := c.Owner.PublishFlow(c.Owner.CreateFlowBot(), newCommandScript(api.FlowBlock{ID: "block", Type: "launch"}))

	assert.Contains(t, response.RequireError(api.ErrorCodeInvalidRequest).Message, `block "block": /scripts/0/blocks/0/type`)
}

func TestSchemaViolationNamesInnermostBlock(t *testing.T) {
	c := testsupport.StartCommunity(t)
	path, malformed := testsupport.GetBotPath(c.Owner.CreateFlowBot())+"/flow", api.FlowBlock{ID: "inner", Type: "launch"}
	misnamedButton := api.FlowBlock{ID: "owner", Type: api.FlowBlockTypeSendButtons, Buttons: []api.FlowChoice{{ID: "two words"}}}
	scriptsByBlockID := map[string]api.FlowScript{
		"inner": newCommandScript(newButtonBlock(malformed)),
		"owner": newCommandScript(misnamedButton),
		"start": {Trigger: api.FlowTrigger{ID: "start", Type: "sunrise"}, Blocks: []api.FlowBlock{}},
	}

	for blockID, script := range scriptsByBlockID {
		failure := c.Owner.Put(path, api.Flow{Scripts: []api.FlowScript{script}}).RequireError(api.ErrorCodeInvalidRequest)

		assert.Contains(t, failure.Message, `block "`+blockID+`"`)
	}
}

func TestDeeplyNestedFlowIsOversized(t *testing.T) {
	c := testsupport.StartCommunity(t)
	const depth = 4900 // Just within the nesting that encoding/json accepts.
	blocks := strings.Repeat(`{"id":"deep","type":"hasRole","thenBlocks":[`, depth) + strings.Repeat("]}", depth)
	body := `{"scripts":[{"trigger":{"id":"start","type":"botAdded"},"blocks":[` + blocks + `]}]}`

	response := c.Owner.Put(testsupport.GetBotPath(c.Owner.CreateFlowBot())+"/flow", body)

	assert.Equal(t, api.FlowProblemCodeTooManyBlocks, testsupport.Decode[api.FlowDraft](response, http.StatusOK).Problems[0].Code)
}

func TestOnlyChangedFlowGetsNewVersion(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.Owner.CreateFlowBot()

	for _, text := range []string{"first", "first", "second"} {
		c.Owner.PublishFlow(botID, newCommandScript(newMessageBlock(text))).RequireSuccess()
	}

	versions := testsupport.Decode[api.FlowVersionList](c.Owner.Get(testsupport.GetBotPath(botID)+"/flow/versions"), http.StatusOK).Items
	assert.Equal(t, []int{2, 1}, api.ConvertAll(versions, func(version api.FlowVersion) int { return version.Version }))
}

func TestTestRunChangesNothing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	script := newCommandScript(newRoleBlock(), newMessageBlock("hello {user}"))
	botID := c.InstallFlow(script)
	socket := c.Owner.Connect()

	response := c.Owner.Post(testsupport.GetBotPath(botID)+"/flow/test", api.FlowTestRequest{Flow: api.Flow{Scripts: []api.FlowScript{script}}, StartID: "command"})

	assert.Equal(t, "hello owner", testsupport.Decode[api.FlowTestResult](response, http.StatusOK).Steps[1].Text)
	socket.RequireNoEvent()
	assert.Zero(t, c.CountRows("messages")+c.CountRows("flow_runs"))
	assert.Empty(t, listHeldRoleNames(c, c.Owner))
}

func TestPublicationUpdatesServerOfPublisher(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newRoleBlock(), newMessageBlock("first")))

	c.Owner.PublishFlow(botID, newCommandScript(newRoleBlock(), newMessageBlock("second"))).RequireSuccess()

	runFlowCommand(c, c.Member, botID, "")
	assert.Equal(t, "second", getLastMessage(c).Content)
}

func TestVersionThatNeedsMoreWaitsForConsent(t *testing.T) {
	c := testsupport.StartCommunity(t)
	botID := c.InstallFlow(newCommandScript(newMessageBlock("first")))

	published := testsupport.Decode[api.FlowPublication](c.Owner.PublishFlow(botID, newCommandScript(newRoleBlock())), http.StatusOK)

	assert.Equal(t, []api.ServerSummary{{ID: c.Server.ID, Name: c.Server.Name}}, published.ServersToReview)
	assert.True(t, listInstallations(c)[0].NeedsReview)
}

func TestPublicationByNonManagerChangesNothingInServer(t *testing.T) {
	c := testsupport.StartCommunity(t)
	guarded := api.FlowBlock{ID: "guard", Type: api.FlowBlockTypeHasRole, RoleName: "Staff", ThenBlocks: []api.FlowBlock{newRoleBlock()}}
	botID := publishStrangerFlow(c, newCommandScript(guarded))
	c.InstallBot(botID)
	author := c.Join(c.Outsider)

	author.PublishFlow(botID, newCommandScript(newRoleBlock())).RequireSuccess()

	assert.Empty(t, runFlowCommand(c, author, botID, ""))
	assert.Empty(t, listHeldRoleNames(c, author))
}

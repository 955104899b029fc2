package flow_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
)

var (
	commandTrigger = api.FlowTrigger{ID: "trigger", Type: api.FlowTriggerTypeCommand, Command: "scrim"}
	greeting       = api.FlowBlock{ID: "greeting", Type: api.FlowBlockTypeSendMessage, Text: "hello"}
)

func newFlow(trigger api.FlowTrigger, blocks ...api.FlowBlock) api.Flow {
	return api.Flow{Scripts: []api.FlowScript{{Trigger: trigger, Blocks: blocks}}}
}

func newButtonBlock(blockID, buttonID string, branch ...api.FlowBlock) api.FlowBlock {
	return api.FlowBlock{ID: blockID, Type: api.FlowBlockTypeSendButtons, Buttons: []api.FlowChoice{{ID: buttonID, Label: "Press", Blocks: branch}}}
}

func newButtonScript(triggerID, buttonID string, blocks ...api.FlowBlock) api.FlowScript {
	return api.FlowScript{Trigger: api.FlowTrigger{ID: triggerID, Type: api.FlowTriggerTypeButton, ComponentID: buttonID}, Blocks: blocks}
}

func TestFlowWithoutScriptsIsEmpty(t *testing.T) {
	assert.Equal(t, []api.FlowProblem{{Code: api.FlowProblemCodeFlowEmpty}}, flow.Validate(api.Flow{}))
}

func TestMalformedNestedBlockIsNamed(t *testing.T) {
	blankChoices := []api.FlowChoice{{ID: "choice", Label: " "}}
	for expected, block := range map[api.FlowProblemCode]api.FlowBlock{
		api.FlowProblemCodeTextRequired:    {Type: api.FlowBlockTypeWarn, Text: " \u200b"},
		api.FlowProblemCodeTitleRequired:   {Type: api.FlowBlockTypeSendCard, Card: &api.Card{}},
		api.FlowProblemCodeLabelRequired:   {Type: api.FlowBlockTypeSendMenu, Options: blankChoices},
		api.FlowProblemCodeChoicesRequired: {Type: api.FlowBlockTypeSendButtons, Options: blankChoices},
		api.FlowProblemCodeRoleRequired:    {Type: api.FlowBlockTypeAddRole},
		api.FlowProblemCodeChannelRequired: {Type: api.FlowBlockTypeInChannel, ChannelName: "#"},
		api.FlowProblemCodeDurationInvalid: {Type: api.FlowBlockTypeMute},
		api.FlowProblemCodeDuplicateID:     newButtonBlock("", "button"),
	} {
		block.ID = "nested"
		condition := api.FlowBlock{ID: "condition", Type: api.FlowBlockTypeHasRole, RoleName: "Staff", ElseBlocks: []api.FlowBlock{block}}

		problems := flow.Validate(newFlow(commandTrigger, newButtonBlock("buttons", "button", condition)))

		assert.Equal(t, []api.FlowProblem{{BlockID: "nested", Code: expected}}, problems)
	}
}

func TestMalformedTriggerIsNamed(t *testing.T) {
	for expected, trigger := range map[api.FlowProblemCode]api.FlowTrigger{
		api.FlowProblemCodeCommandInvalid:   {Type: api.FlowTriggerTypeCommand, Command: "two words"},
		api.FlowProblemCodeCommandDuplicate: {Type: api.FlowTriggerTypeCommand, Command: " /Scrim "},
		api.FlowProblemCodeKeywordsRequired: {Type: api.FlowTriggerTypeKeyword, Keywords: []string{" "}},
		api.FlowProblemCodeComponentMissing: {Type: api.FlowTriggerTypeMenuChoice, ComponentID: "button"},
	} {
		trigger.ID = "second"
		definition := newFlow(commandTrigger, newButtonBlock("buttons", "button"))
		definition.Scripts = append(definition.Scripts, api.FlowScript{Trigger: trigger, Blocks: []api.FlowBlock{greeting}})

		assert.Equal(t, []api.FlowProblem{{BlockID: "second", Code: expected}}, flow.Validate(definition))
	}
}

func TestLongTextNamesItsLimit(t *testing.T) {
	block := api.FlowBlock{ID: "ban", Type: api.FlowBlockTypeBan, Text: strings.Repeat("🔥", api.MaxReasonLength+1)}

	expected := api.FlowProblem{BlockID: "ban", Code: api.FlowProblemCodeTextTooLong, Limit: api.MaxReasonLength}
	assert.Equal(t, []api.FlowProblem{expected}, flow.Validate(newFlow(commandTrigger, block)))
}

func TestJoinTriggerHasNoChannelOrMessage(t *testing.T) {
	joined := api.FlowTrigger{ID: "trigger", Type: api.FlowTriggerTypeMemberJoined}

	problems := flow.Validate(newFlow(joined, greeting, api.FlowBlock{ID: "delete", Type: api.FlowBlockTypeDeleteMessage}))

	assert.Equal(t, []api.FlowProblem{
		{BlockID: "greeting", Code: api.FlowProblemCodeChannelRequired}, {BlockID: "delete", Code: api.FlowProblemCodeTriggerUnsupported},
	}, problems)
}

func TestFirstBlockPastTheLimitIsNamed(t *testing.T) {
	var blocks []api.FlowBlock
	for index := range api.MaxFlowBlockCount {
		blocks = append(blocks, api.FlowBlock{ID: fmt.Sprint("block", index), Type: api.FlowBlockTypeSendMessage, Text: "hello"})
	}

	assert.Empty(t, flow.Validate(newFlow(commandTrigger, blocks[1:]...)))
	expected := api.FlowProblem{BlockID: "block99", Code: api.FlowProblemCodeTooManyBlocks, Limit: api.MaxFlowBlockCount}
	assert.Equal(t, []api.FlowProblem{expected}, flow.Validate(newFlow(commandTrigger, blocks...)))
}

func TestOnlyTriggersOnCycleAreNamed(t *testing.T) {
	problems := flow.Validate(api.Flow{Scripts: []api.FlowScript{
		newButtonScript("first", "ping", newButtonBlock("sends-pong", "pong")),
		newButtonScript("second", "pong", newButtonBlock("sends-ping", "ping")),
		newButtonScript("outside", "ping", greeting),
	}})

	assert.Equal(t, []api.FlowProblem{
		{BlockID: "first", Code: api.FlowProblemCodeCycle}, {BlockID: "second", Code: api.FlowProblemCodeCycle},
	}, problems)
}

package flow

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"fivestack/backend/internal/api"
)

const maxMuteSeconds = api.MaxMuteDays * 24 * 60 * 60

var commandPattern = regexp.MustCompile(`^[a-z0-9_-]+$`)

type validator struct {
	problems []api.FlowProblem
	usedIDs  map[string]bool
	commands map[string]bool
}

// Validate returns the problems that keep flow from running. It never returns nil.
func Validate(flow api.Flow) []api.FlowProblem {
	if len(flow.Scripts) == 0 {
		return []api.FlowProblem{{Code: api.FlowProblemCodeFlowEmpty}}
	}
	if blockID, isOversized := findExcessBlock(flow); isOversized {
		return []api.FlowProblem{{BlockID: blockID, Code: api.FlowProblemCodeTooManyBlocks, Limit: api.MaxFlowBlockCount}}
	}
	v := &validator{problems: []api.FlowProblem{}, usedIDs: map[string]bool{}, commands: map[string]bool{}}
	for _, script := range flow.Scripts {
		v.checkTrigger(script)
		for block, trigger := range walkScript(script) {
			v.checkIDs(block)
			v.checkFields(block)
			v.checkComponents(block)
			v.checkPlacement(block, trigger)
		}
	}
	v.checkReferences(flow)
	return v.problems
}

// RequireValid returns a flow_invalid error that carries the problems of flow, if it has any.
func RequireValid(flow api.Flow) error {
	problems := Validate(flow)
	if len(problems) == 0 {
		return nil
	}
	err := api.NewError(api.ErrorCodeFlowInvalid, "block %q has the problem %s", problems[0].BlockID, problems[0].Code)
	err.Problems = problems
	return err
}

func findExcessBlock(flow api.Flow) (blockID string, isFound bool) {
	var ids []string
	for _, script := range flow.Scripts {
		ids = append(ids, script.Trigger.ID)
		for block := range walkScript(script) {
			ids = append(ids, block.ID)
		}
	}
	if len(ids) <= api.MaxFlowBlockCount {
		return "", false
	}
	return ids[api.MaxFlowBlockCount], true
}

func (v *validator) reportIf(isProblem bool, blockID string, code api.FlowProblemCode) {
	if isProblem {
		v.report(api.FlowProblem{BlockID: blockID, Code: code})
	}
}

func (v *validator) report(problem api.FlowProblem) {
	if !slices.Contains(v.problems, problem) {
		v.problems = append(v.problems, problem)
	}
}

func (v *validator) checkLength(blockID, text string, maxLength int) {
	if utf8.RuneCountInString(strings.TrimSpace(text)) > maxLength {
		v.report(api.FlowProblem{BlockID: blockID, Code: api.FlowProblemCodeTextTooLong, Limit: maxLength})
	}
}

func (v *validator) checkCount(blockID string, itemCount, maxCount int) {
	if itemCount > maxCount {
		v.report(api.FlowProblem{BlockID: blockID, Code: api.FlowProblemCodeTooManyItems, Limit: maxCount})
	}
}

func (v *validator) checkID(blockID, id string) {
	v.reportIf(v.usedIDs[id], blockID, api.FlowProblemCodeDuplicateID)
	v.usedIDs[id] = true
}

func (v *validator) checkIDs(block api.FlowBlock) {
	v.checkID(block.ID, block.ID)
	for _, choice := range slices.Concat(getButtons(block), getOptions(block)) {
		v.checkID(block.ID, choice.ID)
	}
}

func (v *validator) checkTrigger(script api.FlowScript) {
	trigger, id := script.Trigger, script.Trigger.ID
	v.checkID(id, id)
	v.reportIf(len(script.Blocks) == 0, id, api.FlowProblemCodeScriptEmpty)
	switch trigger.Type {
	case api.FlowTriggerTypeCommand:
		name := NormalizeCommand(trigger.Command)
		isValid := commandPattern.MatchString(name) && len(name) <= api.MaxCommandNameLength
		v.reportIf(!isValid, id, api.FlowProblemCodeCommandInvalid)
		v.reportIf(isValid && v.commands[name], id, api.FlowProblemCodeCommandDuplicate)
		v.commands[name] = true
		v.checkLength(id, trigger.Description, api.MaxCommandDescriptionLength)
	case api.FlowTriggerTypeKeyword:
		v.reportIf(isBlank(strings.Join(trigger.Keywords, "")), id, api.FlowProblemCodeKeywordsRequired)
		v.checkCount(id, len(trigger.Keywords), api.MaxKeywordCount)
		for _, keyword := range trigger.Keywords {
			v.checkLength(id, keyword, api.MaxKeywordLength)
		}
	}
}

// checkReferences finds the component triggers that no script fires, or only their own.
func (v *validator) checkReferences(flow api.Flow) {
	type component struct {
		trigger api.FlowTriggerType
		id      string
	}
	senders := map[component]api.FlowTrigger{}
	for _, script := range flow.Scripts {
		for block := range walkScript(script) {
			for _, button := range getButtons(block) {
				senders[component{api.FlowTriggerTypeButton, button.ID}] = script.Trigger
			}
			for _, option := range getOptions(block) {
				senders[component{api.FlowTriggerTypeMenuChoice, option.ID}] = script.Trigger
				senders[component{api.FlowTriggerTypeMenuChoice, block.ID}] = script.Trigger
			}
		}
	}
	for _, script := range flow.Scripts {
		id := script.Trigger.ID
		sender, exists := senders[component{script.Trigger.Type, script.Trigger.ComponentID}]
		v.reportIf(isComponentTrigger(script.Trigger.Type) && !exists, id, api.FlowProblemCodeComponentMissing)
		for remaining := len(flow.Scripts); exists && remaining > 0; remaining-- {
			v.reportIf(sender.ID == id, id, api.FlowProblemCodeCycle)
			sender, exists = senders[component{sender.Type, sender.ComponentID}]
		}
	}
}

func isBlank(text string) bool {
	return FoldText(text) == ""
}

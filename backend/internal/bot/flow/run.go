package flow

import (
	"context"
	"maps"
	"slices"
	"strings"

	"fivestack/backend/internal/api"
)

// Action is a block that is not a condition, with its variables filled in.
type Action struct {
	Block api.FlowBlock
	// Text is the content of a message or the reason of a moderation action.
	Text       string
	Components *api.MessageComponents
	// templates holds the texts before their variables were filled.
	templates []string
}

// UsesVariable reports whether a text of the action contains the variable name.
func (a Action) UsesVariable(name api.FlowVariable) bool {
	return strings.Contains(strings.ToLower(strings.Join(a.templates, " ")), "{"+string(name)+"}")
}

// Environment answers the conditions of a run and performs its actions.
type Environment interface {
	HasRole(ctx context.Context, roleName string) (bool, error)
	IsInChannel(channelName string) bool
	Perform(ctx context.Context, action Action) error
}

type interpreter struct {
	environment Environment
	variables   Variables
	steps       []api.FlowStep
	// completedSteps are those of an earlier attempt. The run starts with the same steps.
	completedSteps []api.FlowStep
}

// Run runs the blocks of entry in order until one fails, and returns the steps, that one included.
// The steps hold the texts of the run. It takes the branches of completedSteps, and does not repeat
// their actions.
func Run(
	ctx context.Context, entry Entry, variables Variables, environment Environment, completedSteps []api.FlowStep,
) ([]api.FlowStep, error) {
	variables.Values = maps.Clone(variables.Values)
	variables.Values[api.FlowVariableChoice] = variables.fillText(entry.Label, api.MaxComponentLabelLength)
	run := &interpreter{environment: environment, variables: variables, steps: []api.FlowStep{}, completedSteps: completedSteps}
	err := run.runBlocks(ctx, entry.Blocks)
	return run.steps, err
}

func (i *interpreter) runBlocks(ctx context.Context, blocks []api.FlowBlock) error {
	for _, block := range blocks {
		runBlock := i.runAction
		switch {
		case len(i.steps) < len(i.completedSteps):
			runBlock = i.replayStep
		case isCondition(block.Type):
			runBlock = i.runCondition
		}
		if err := runBlock(ctx, block); err != nil {
			return err
		}
	}
	return nil
}

func (i *interpreter) replayStep(ctx context.Context, block api.FlowBlock) error {
	step := i.completedSteps[len(i.steps)]
	i.steps = append(i.steps, step)
	if step.IsMet == nil {
		return nil
	}
	return i.runBranch(ctx, block, *step.IsMet)
}

func (i *interpreter) runCondition(ctx context.Context, block api.FlowBlock) (err error) {
	var isMet bool
	if block.Type == api.FlowBlockTypeHasRole {
		isMet, err = i.environment.HasRole(ctx, block.RoleName)
	} else {
		isMet = i.environment.IsInChannel(block.ChannelName)
	}
	i.steps = append(i.steps, api.FlowStep{BlockID: block.ID, Type: block.Type, IsMet: &isMet})
	if err != nil {
		return err
	}
	return i.runBranch(ctx, block, isMet)
}

func (i *interpreter) runBranch(ctx context.Context, condition api.FlowBlock, isMet bool) error {
	if isMet {
		return i.runBlocks(ctx, condition.ThenBlocks)
	}
	return i.runBlocks(ctx, condition.ElseBlocks)
}

func (i *interpreter) runAction(ctx context.Context, block api.FlowBlock) error {
	action := Action{Block: block, Components: BuildComponents(block), templates: []string{getText(block)}}
	if hasReason(block.Type) {
		action.Text = i.variables.fillText(block.Text, api.MaxReasonLength)
	} else {
		action.Text = i.variables.fillContent(getText(block))
	}
	for _, text := range action.Components.ListTexts() {
		action.templates = append(action.templates, *text.Value)
		*text.Value = i.variables.fillText(*text.Value, text.MaxLength)
	}
	i.steps = append(i.steps, api.FlowStep{BlockID: block.ID, Type: block.Type, Text: action.Text, Components: action.Components})
	return i.environment.Perform(ctx, action)
}

// simulation is the environment of a test run. Its roles change only in memory.
type simulation struct {
	roles       map[string]bool
	channelName string
}

// Simulate returns the steps of a test run in which userName is the acting member and the target.
func Simulate(ctx context.Context, request api.FlowTestRequest, userName string) ([]api.FlowStep, error) {
	if err := RequireValid(request.Flow); err != nil {
		return nil, err
	}
	entries := ListEntries(request.Flow, func(trigger api.FlowTrigger) bool { return trigger.ID == request.StartID })
	if choice, isFound := FindChoice(request.Flow, request.StartID); isFound {
		entries = slices.Insert(entries, 0, choice)
	}
	if len(entries) == 0 {
		return nil, api.NewError(api.ErrorCodeNotFound, "startId is not a trigger, button or option of the flow")
	}
	environment := simulation{roles: map[string]bool{}, channelName: request.ChannelName}
	for _, name := range request.RoleNames {
		environment.roles[FoldText(name)] = true
	}
	return Run(ctx, entries[0], Variables{Values: map[api.FlowVariable]string{
		api.FlowVariableUser: userName, api.FlowVariableTarget: userName, api.FlowVariableText: request.Text,
		api.FlowVariableServer: request.ServerName, api.FlowVariableChannel: NormalizeChannelName(request.ChannelName),
	}}, environment, nil)
}

func (s simulation) HasRole(_ context.Context, roleName string) (bool, error) {
	return s.roles[FoldText(roleName)], nil
}

func (s simulation) IsInChannel(channelName string) bool {
	return NormalizeChannelName(channelName) == NormalizeChannelName(s.channelName)
}

func (s simulation) Perform(_ context.Context, action Action) error {
	if block := action.Block; block.Type == api.FlowBlockTypeAddRole || block.Type == api.FlowBlockTypeRemoveRole {
		s.roles[FoldText(block.RoleName)] = block.Type == api.FlowBlockTypeAddRole
	}
	return nil
}

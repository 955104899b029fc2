// Package flow validates and interprets the flows of no-code bots. It does no I/O: a run acts
// through an Environment.
package flow

import (
	"iter"
	"slices"

	"fivestack/backend/internal/api"
)

// IsSend reports whether a block of blockType sends a message to a channel.
func IsSend(blockType api.FlowBlockType) bool {
	return slices.Contains([]api.FlowBlockType{
		api.FlowBlockTypeSendMessage, api.FlowBlockTypeSendCard, api.FlowBlockTypeSendButtons, api.FlowBlockTypeSendMenu,
	}, blockType)
}

func isCondition(blockType api.FlowBlockType) bool {
	return blockType == api.FlowBlockTypeHasRole || blockType == api.FlowBlockTypeInChannel
}

func hasReason(blockType api.FlowBlockType) bool {
	return slices.Contains([]api.FlowBlockType{
		api.FlowBlockTypeWarn, api.FlowBlockTypeMute, api.FlowBlockTypeKick, api.FlowBlockTypeBan,
	}, blockType)
}

// getText, getButtons and getOptions return a field only when the block's type uses it.
func getText(block api.FlowBlock) string {
	if IsSend(block.Type) || hasReason(block.Type) || block.Type == api.FlowBlockTypeReplyPrivately {
		return block.Text
	}
	return ""
}

func getButtons(block api.FlowBlock) []api.FlowChoice {
	if block.Type == api.FlowBlockTypeSendCard || block.Type == api.FlowBlockTypeSendButtons {
		return block.Buttons
	}
	return nil
}

func getOptions(block api.FlowBlock) []api.FlowChoice {
	if block.Type == api.FlowBlockTypeSendCard || block.Type == api.FlowBlockTypeSendMenu {
		return block.Options
	}
	return nil
}

// BuildComponents returns a copy of the block's components with their variables unfilled, or nil.
func BuildComponents(block api.FlowBlock) *api.MessageComponents {
	components := &api.MessageComponents{}
	if block.Type == api.FlowBlockTypeSendCard && block.Card != nil {
		components.Card = new(*block.Card)
		components.Card.Fields = slices.Clone(block.Card.Fields)
	}
	for _, choice := range getButtons(block) {
		components.Buttons = append(components.Buttons, api.Button{ID: choice.ID, Label: choice.Label, Style: choice.Style})
	}
	if options := getOptions(block); len(options) > 0 {
		components.Menu = &api.Menu{
			ID: block.ID, Placeholder: block.Placeholder,
			Options: api.ConvertAll(options, func(choice api.FlowChoice) api.MenuOption {
				return api.MenuOption{ID: choice.ID, Label: choice.Label}
			}),
		}
	}
	if components.IsEmpty() {
		return nil
	}
	return components
}

// walkScript yields every block of script, parents first, with the type of trigger that reaches it.
func walkScript(script api.FlowScript) iter.Seq2[api.FlowBlock, api.FlowTriggerType] {
	return func(yield func(api.FlowBlock, api.FlowTriggerType) bool) {
		walkBlocks(script.Blocks, script.Trigger.Type, yield)
	}
}

func walkBlocks(blocks []api.FlowBlock, trigger api.FlowTriggerType, yield func(api.FlowBlock, api.FlowTriggerType) bool) bool {
	walkChoices := func(choices []api.FlowChoice, trigger api.FlowTriggerType) bool {
		return !slices.ContainsFunc(choices, func(choice api.FlowChoice) bool { return !walkBlocks(choice.Blocks, trigger, yield) })
	}
	for _, block := range blocks {
		if !yield(block, trigger) {
			return false
		}
		if isCondition(block.Type) && !walkBlocks(slices.Concat(block.ThenBlocks, block.ElseBlocks), trigger, yield) {
			return false
		}
		if !walkChoices(getButtons(block), api.FlowTriggerTypeButton) || !walkChoices(getOptions(block), api.FlowTriggerTypeMenuChoice) {
			return false
		}
	}
	return true
}

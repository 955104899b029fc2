package flow

import (
	"strings"

	"fivestack/backend/internal/api"
)

func (v *validator) checkFields(block api.FlowBlock) {
	id := block.ID
	switch block.Type {
	case api.FlowBlockTypeHasRole, api.FlowBlockTypeAddRole, api.FlowBlockTypeRemoveRole:
		v.reportIf(isBlank(block.RoleName), id, api.FlowProblemCodeRoleRequired)
		v.checkLength(id, block.RoleName, api.MaxNameLength)
	case api.FlowBlockTypeInChannel:
		v.reportIf(NormalizeChannelName(block.ChannelName) == "", id, api.FlowProblemCodeChannelRequired)
	case api.FlowBlockTypeSendMessage, api.FlowBlockTypeReplyPrivately, api.FlowBlockTypeWarn:
		v.reportIf(isBlank(block.Text), id, api.FlowProblemCodeTextRequired)
	case api.FlowBlockTypeSendCard:
		v.reportIf(block.Card == nil, id, api.FlowProblemCodeTitleRequired)
	case api.FlowBlockTypeSendButtons:
		v.reportIf(len(block.Buttons) == 0, id, api.FlowProblemCodeChoicesRequired)
	case api.FlowBlockTypeSendMenu:
		v.reportIf(len(block.Options) == 0, id, api.FlowProblemCodeChoicesRequired)
	case api.FlowBlockTypeMute:
		v.reportIf(block.DurationSec < 1 || block.DurationSec > maxMuteSeconds, id, api.FlowProblemCodeDurationInvalid)
	}
	if IsSend(block.Type) || block.Type == api.FlowBlockTypeInChannel {
		v.checkLength(id, block.ChannelName, api.MaxNameLength)
	}
	if hasReason(block.Type) {
		v.checkLength(id, block.Text, api.MaxReasonLength)
	} else {
		v.checkLength(id, getText(block), api.MaxFlowTextLength)
	}
}

func (v *validator) checkComponents(block api.FlowBlock) {
	components := BuildComponents(block)
	if components == nil {
		return
	}
	v.checkCount(block.ID, len(getButtons(block)), api.MaxButtonCount)
	v.checkCount(block.ID, len(getOptions(block)), api.MaxMenuOptionCount)
	if components.Card != nil {
		v.checkCount(block.ID, len(components.Card.Fields), api.MaxCardFieldCount)
	}
	for _, text := range components.ListTexts() {
		code := api.FlowProblemCodeTextRequired
		switch {
		case strings.HasSuffix(text.Path, "/title"):
			code = api.FlowProblemCodeTitleRequired
		case strings.HasSuffix(text.Path, "/label"):
			code = api.FlowProblemCodeLabelRequired
		}
		v.reportIf(text.IsRequired && isBlank(*text.Value), block.ID, code)
		v.checkLength(block.ID, *text.Value, text.MaxLength)
	}
}

// checkPlacement checks that the trigger provides the channel, message or member that block needs.
func (v *validator) checkPlacement(block api.FlowBlock, trigger api.FlowTriggerType) {
	hasMember := trigger != api.FlowTriggerTypeBotAdded
	hasChannel := hasMember && trigger != api.FlowTriggerTypeMemberJoined
	hasMessage := hasChannel && trigger != api.FlowTriggerTypeCommand
	switch {
	case IsSend(block.Type):
		v.reportIf(!hasChannel && NormalizeChannelName(block.ChannelName) == "", block.ID, api.FlowProblemCodeChannelRequired)
	case block.Type == api.FlowBlockTypeInChannel, block.Type == api.FlowBlockTypeReplyPrivately:
		v.reportIf(!hasChannel, block.ID, api.FlowProblemCodeTriggerUnsupported)
	case block.Type == api.FlowBlockTypeDeleteMessage:
		v.reportIf(!hasMessage, block.ID, api.FlowProblemCodeTriggerUnsupported)
	default:
		v.reportIf(!hasMember, block.ID, api.FlowProblemCodeTriggerUnsupported)
	}
}

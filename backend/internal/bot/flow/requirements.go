package flow

import (
	"slices"
	"strings"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

var permissionByBlockType = map[api.FlowBlockType]api.Permission{
	api.FlowBlockTypeSendMessage:   api.PermissionSendMessages,
	api.FlowBlockTypeSendCard:      api.PermissionSendMessages,
	api.FlowBlockTypeSendButtons:   api.PermissionSendMessages,
	api.FlowBlockTypeSendMenu:      api.PermissionSendMessages,
	api.FlowBlockTypeAddRole:       api.PermissionManageRoles,
	api.FlowBlockTypeRemoveRole:    api.PermissionManageRoles,
	api.FlowBlockTypeDeleteMessage: api.PermissionManageMessages,
	api.FlowBlockTypeWarn:          api.PermissionModerateMembers,
	api.FlowBlockTypeMute:          api.PermissionModerateMembers,
	api.FlowBlockTypeKick:          api.PermissionKickMembers,
	api.FlowBlockTypeBan:           api.PermissionBanMembers,
}

// Setting is a role or a channel that a flow names.
type Setting struct {
	Kind api.BotSettingKind
	Name string
	// IsWritten is true for a role that the flow gives or takes, and a channel that it sends to.
	IsWritten bool
}

// Requirements is what a valid flow needs from a server, and what it offers there.
type Requirements struct {
	Permissions permission.Set
	Settings    []Setting
	Commands    []api.BotCommand
	HasKeywords bool
}

// GetSettingKey returns the key that all spellings of a role's or a channel's name share.
func GetSettingKey(kind api.BotSettingKind, name string) string {
	if kind == api.BotSettingKindChannel {
		return "channel:" + NormalizeChannelName(name)
	}
	return "role:" + FoldText(name)
}

// GetKey is GetSettingKey for the setting.
func (s Setting) GetKey() string {
	return GetSettingKey(s.Kind, s.Name)
}

// NormalizeChannelName returns name as a text channel would have it.
func NormalizeChannelName(name string) string {
	return strings.ReplaceAll(FoldText(strings.TrimLeft(FoldText(name), "#")), " ", "-")
}

// GetRequirements derives the requirements of a valid flow.
func GetRequirements(flow api.Flow) Requirements {
	required := Requirements{Permissions: permission.NewSet(api.PermissionViewChannel), Commands: []api.BotCommand{}}
	for _, script := range flow.Scripts {
		trigger := script.Trigger
		required.HasKeywords = required.HasKeywords || trigger.Type == api.FlowTriggerTypeKeyword
		if trigger.Type == api.FlowTriggerTypeCommand {
			required.Commands = append(required.Commands, api.BotCommand{
				Name: NormalizeCommand(trigger.Command), Description: api.CollapseSpace(trigger.Description),
			})
		}
		for block := range walkScript(script) {
			required.addBlock(block)
		}
	}
	return required
}

func (r *Requirements) addBlock(block api.FlowBlock) {
	name, needsPermission := permissionByBlockType[block.Type]
	if needsPermission {
		r.Permissions |= permission.NewSet(name)
	}
	if name == api.PermissionManageRoles || block.Type == api.FlowBlockTypeHasRole {
		r.addSetting(Setting{api.BotSettingKindRole, api.CollapseSpace(block.RoleName), needsPermission})
	}
	if IsSend(block.Type) || block.Type == api.FlowBlockTypeInChannel {
		r.addSetting(Setting{api.BotSettingKindChannel, NormalizeChannelName(block.ChannelName), needsPermission})
	}
}

func (r *Requirements) addSetting(setting Setting) {
	index := slices.IndexFunc(r.Settings, func(other Setting) bool { return other.GetKey() == setting.GetKey() })
	switch {
	case index >= 0:
		r.Settings[index].IsWritten = r.Settings[index].IsWritten || setting.IsWritten
	case setting.Name != "":
		r.Settings = append(r.Settings, setting)
	}
}

package template

import (
	"net/url"
	"strings"

	"fivestack/backend/internal/api"
)

// translator returns the text of a key of the locale files.
type translator func(key string) string

func buildWelcome(translate translator) []api.FlowScript {
	channelName := translate("welcome.channel")
	return []api.FlowScript{
		{
			Trigger: api.FlowTrigger{ID: "joined", Type: api.FlowTriggerTypeMemberJoined},
			Blocks: []api.FlowBlock{{
				ID: "greeting", Type: api.FlowBlockTypeSendCard, ChannelName: channelName,
				Card: &api.Card{Title: translate("welcome.title"), Description: translate("welcome.text"), Color: "#8FE0FF"},
			}},
		},
		{
			Trigger: api.FlowTrigger{ID: "added", Type: api.FlowTriggerTypeBotAdded},
			Blocks: []api.FlowBlock{
				{ID: "introduction", Type: api.FlowBlockTypeSendMessage, ChannelName: channelName, Text: translate("welcome.introduction")},
			},
		},
	}
}

func buildRolePicker(translate translator) []api.FlowScript {
	return buildPanelScripts(translate, "rolePicker", "roles", func(id string) api.FlowBlock {
		panel := api.FlowBlock{
			Type: api.FlowBlockTypeSendCard, Placeholder: translate("rolePicker.placeholder"),
			Card: &api.Card{Title: translate("rolePicker.title"), Description: translate("rolePicker.text"), Color: "#B9A0FF"},
		}
		for _, role := range []string{"casual", "competitive", "lookingForTeam"} {
			panel.Options = append(panel.Options, buildRoleToggle(translate, id+"-"+role, translate("rolePicker."+role)))
		}
		return panel
	})
}

func buildRoleToggle(translate translator, id, roleName string) api.FlowChoice {
	buildBranch := func(blockType api.FlowBlockType, result string) []api.FlowBlock {
		return []api.FlowBlock{
			{ID: id + "-" + string(blockType), Type: blockType, RoleName: roleName},
			{ID: id + "-" + result, Type: api.FlowBlockTypeReplyPrivately, Text: translate("rolePicker." + result)},
		}
	}
	return api.FlowChoice{ID: id, Label: "{role:" + roleName + "}", Blocks: []api.FlowBlock{{
		ID: id + "-check", Type: api.FlowBlockTypeHasRole, RoleName: roleName,
		ThenBlocks: buildBranch(api.FlowBlockTypeRemoveRole, "removed"),
		ElseBlocks: buildBranch(api.FlowBlockTypeAddRole, "added"),
	}}}
}

func buildRules(translate translator) []api.FlowScript {
	return buildPanelScripts(translate, "rules", "rules", func(id string) api.FlowBlock {
		return api.FlowBlock{
			Type: api.FlowBlockTypeSendCard,
			Card: &api.Card{Title: translate("rules.title"), Description: translate("rules.text"), Color: "#FFC07A"},
			Buttons: []api.FlowChoice{{
				ID: id + "-accept", Label: translate("rules.accept"), Style: new(api.ButtonStylePrimary),
				Blocks: []api.FlowBlock{
					{ID: id + "-role", Type: api.FlowBlockTypeAddRole, RoleName: translate("rules.role")},
					{ID: id + "-reply", Type: api.FlowBlockTypeReplyPrivately, Text: translate("rules.accepted")},
				},
			}},
		}
	})
}

// buildPanelScripts posts a panel when the bot is added, and again wherever its command is run.
func buildPanelScripts(translate translator, key, command string, buildPanel func(id string) api.FlowBlock) []api.FlowScript {
	first, repeated := buildPanel("first"), buildPanel("repeated")
	first.ID, first.ChannelName = "first", translate(key+".channel")
	repeated.ID = "repeated"
	return []api.FlowScript{
		{Trigger: api.FlowTrigger{ID: "added", Type: api.FlowTriggerTypeBotAdded}, Blocks: []api.FlowBlock{first}},
		{
			Trigger: api.FlowTrigger{ID: "command", Type: api.FlowTriggerTypeCommand, Command: command, Description: translate(key + ".command")},
			Blocks:  []api.FlowBlock{repeated},
		},
	}
}

func buildInviteGuard(translate translator, publicURL url.URL) []api.FlowScript {
	ownPrefix := publicURL.Host + strings.TrimSuffix(publicURL.Path, "/") + "/invite/"
	return []api.FlowScript{{
		Trigger: api.FlowTrigger{
			ID: "link", Type: api.FlowTriggerTypeKeyword,
			Keywords: []string{ownPrefix, "discord.gg/", "discord.com/invite/", "discordapp.com/invite/"},
		},
		Blocks: []api.FlowBlock{{
			ID: "exempt", Type: api.FlowBlockTypeHasRole, RoleName: translate("inviteGuard.role"),
			ElseBlocks: []api.FlowBlock{
				{ID: "delete", Type: api.FlowBlockTypeDeleteMessage},
				{ID: "explain", Type: api.FlowBlockTypeReplyPrivately, Text: translate("inviteGuard.removed")},
			},
		}},
	}}
}

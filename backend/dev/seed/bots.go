package seed

import (
	"time"

	"github.com/jackc/pgx/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/permission"
)

const (
	scrimBotName = "Scrim Bot"
	scrimRole    = "Scrim"
)

func buildScrimChoice(id, label, reply string, blocks ...api.FlowBlock) api.FlowChoice {
	replyBlock := api.FlowBlock{ID: id + "-reply", Type: api.FlowBlockTypeReplyPrivately, Text: reply}
	return api.FlowChoice{ID: id, Label: label, Blocks: append(blocks, replyBlock)}
}

func buildScrimFlow() api.Flow {
	join := buildScrimChoice("join", "Sign me up", "You're on the list, {user}. See you Friday!",
		api.FlowBlock{ID: "give-role", Type: api.FlowBlockTypeAddRole, RoleName: scrimRole})
	join.Style = new(api.ButtonStylePrimary)
	const positionReply = "Got it, you play {choice}."
	return api.Flow{Scripts: []api.FlowScript{{
		Trigger: api.FlowTrigger{ID: "command", Type: api.FlowTriggerTypeCommand, Command: "scrim", Description: "Post the scrim sign-up"},
		Blocks: []api.FlowBlock{{
			ID: "sign-up", Type: api.FlowBlockTypeSendCard, Placeholder: "Choose your role",
			Card: &api.Card{Title: "Friday scrim sign-up", Color: "#B9A0FF", Fields: []api.CardField{
				{Name: "Starts", Value: "8:00 PM"}, {Name: "Format", Value: "Best of 3"}, {Name: "Players", Value: "7 / 10"},
			}},
			Options: []api.FlowChoice{buildScrimChoice("entry", "Entry", positionReply), buildScrimChoice("support", "Support", positionReply)},
			Buttons: []api.FlowChoice{join, buildScrimChoice("skip", "Can't play", "No problem, catch the next one.")},
		}},
	}}}
}

// addScrimBot gives the first sample server a public flow bot, which has posted its card in #support.
// The bot's user marks it as applied, so a repeated seed does not undo a removal.
func (b *seedBatch) addScrimBot() {
	name, definition := servers[0].name, buildScrimFlow()
	required, roleID := flow.GetRequirements(definition), deriveID(name, "role", scrimRole)
	bindings := map[string]any{flow.GetSettingKey(api.BotSettingKindRole, scrimRole): map[string]any{"targetId": roleID, "isWritable": true}}
	b.Queue(`WITH bot AS (
			INSERT INTO users (id, email, username, locale, appearance, created_at)
			VALUES (@botID, '', @name, 'en', '{"isBot": true}', @now) ON CONFLICT DO NOTHING RETURNING id
		), details AS (
			INSERT INTO bots (
				id, owner_id, client_id, kind, description, is_public, permissions, commands, draft, draft_saved_at, flow_version, created_at
			)
			SELECT id, @ownerID, id, 'flow', 'Posts a sign-up card and gives players the Scrim role.', true, @permissions, @commands,
				@flow, @now, 1, @now
			FROM bot
		), version AS (
			INSERT INTO flow_versions (bot_id, version, flow, commands, published_at) SELECT id, 1, @flow, @commands, @now FROM bot
		), membership AS (
			INSERT INTO memberships (server_id, user_id, joined_at, is_bot) SELECT @serverID, id, @now, true FROM bot
		), raised AS (
			UPDATE roles SET position = position + 2 FROM bot WHERE server_id = @serverID AND roles.id <> server_id
		), new_roles AS (
			INSERT INTO roles (id, server_id, name, position, permissions, bot_id)
			SELECT @botRoleID::uuid, @serverID, @name, 2, @permissions, id FROM bot
			UNION ALL SELECT @roleID, @serverID, @roleName, 1, 0, NULL FROM bot
		), assignment AS (
			INSERT INTO member_roles (server_id, user_id, role_id) SELECT @serverID, id, @botRoleID FROM bot
		), override AS (
			INSERT INTO permission_overrides (channel_id, user_id, allow, deny) SELECT @channelID, id, @sendMessages, 0 FROM bot
		), installation AS (
			INSERT INTO bot_installations (server_id, bot_id, flow_version, bindings, has_keywords, installer_id, installed_at)
			SELECT @serverID, id, 1, @bindings, false, @ownerID, @now FROM bot
		)
		INSERT INTO messages (channel_id, sequence, author_id, client_id, content, components, created_at)
		SELECT @channelID, (SELECT max(sequence) + 1 FROM messages WHERE channel_id = @channelID), id, id, '', @card, @now FROM bot`,
		pgx.NamedArgs{
			"botID": deriveID(scrimBotName), "name": scrimBotName, "ownerID": deriveID(servers[0].members[0]), "now": b.now.Add(-time.Hour),
			"serverID": deriveID(name), "channelID": deriveID(name, "channel", "support"), "botRoleID": deriveID(name, "role", scrimBotName),
			"roleID": roleID, "roleName": scrimRole, "permissions": int64(required.Permissions), "commands": required.Commands,
			"sendMessages": int64(permission.NewSet(api.PermissionSendMessages)),
			"flow":         definition, "bindings": bindings, "card": flow.BuildComponents(definition.Scripts[0].Blocks[0]),
		})
}

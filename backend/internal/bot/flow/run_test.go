package flow_test

import (
	"math/rand/v2"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/markup"
	"fivestack/backend/internal/permission"
)

func simulate(t *testing.T, request api.FlowTestRequest) []api.FlowStep {
	steps, err := flow.Simulate(t.Context(), request, "juno_aim")
	require.NoError(t, err)
	return steps
}

func renderContent(t *testing.T, template, text string) string {
	block := api.FlowBlock{ID: "send", Type: api.FlowBlockTypeSendMessage, Text: template}
	return simulate(t, api.FlowTestRequest{
		Flow: newFlow(commandTrigger, block), StartID: commandTrigger.ID, Text: text, ServerName: "Night Shift", ChannelName: "general",
	})[0].Text
}

func listBlockIDs(steps []api.FlowStep) []string {
	return api.ConvertAll(steps, func(step api.FlowStep) string { return step.BlockID })
}

func TestKnownVariablesAreFilled(t *testing.T) {
	assert.Equal(t, "juno_aim, Night Shift, general, Tank, {other}", renderContent(t, "{User}, {server}, {channel}, {role:Tank}, {other}", ""))
}

func TestValueIsNeitherMarkupNorVariable(t *testing.T) {
	assert.Equal(t, `**\_\_a\_\_ \*b\* \|\| {server}**`, renderContent(t, "**{text}**", "__a__ *b* || {server}"))
}

func TestNoTemplateAndValueCreateMention(t *testing.T) {
	random, id := rand.New(rand.NewPCG(1, 2)), uuid.NewString()
	parts := []string{"@", "everyone", "@everyone", "<", "<@", "&", id, id + ">", "<@" + id + ">", ">", `\`, "`", " ", "{text}"}
	generateText := func() (text string) {
		for range 1 + random.IntN(5) {
			text += parts[random.IntN(len(parts))]
		}
		return text
	}

	for range 2000 {
		content := renderContent(t, generateText()+"{text}"+generateText(), generateText())
		require.Empty(t, markup.FindMentions(content), content)
	}
}

func TestFilledContentIsCutToMessageLength(t *testing.T) {
	assert.Equal(t, api.MaxMessageLength, utf8.RuneCountInString(renderContent(t, "{text}{text}", strings.Repeat("🔥", 3000))))
}

func TestConditionSeesEarlierRoleChange(t *testing.T) {
	definition := newFlow(commandTrigger,
		api.FlowBlock{ID: "remove", Type: api.FlowBlockTypeRemoveRole, RoleName: "tank"},
		api.FlowBlock{ID: "check", Type: api.FlowBlockTypeHasRole, RoleName: "TANK", ThenBlocks: []api.FlowBlock{greeting}},
		api.FlowBlock{ID: "last", Type: api.FlowBlockTypeKick},
	)

	steps := simulate(t, api.FlowTestRequest{Flow: definition, StartID: commandTrigger.ID, RoleNames: []string{"Tank"}})

	assert.Equal(t, []string{"remove", "check", "last"}, listBlockIDs(steps))
}

func TestButtonRunsItsBranchThenItsScripts(t *testing.T) {
	definition := newFlow(commandTrigger, newButtonBlock("buttons", "button", greeting))
	definition.Scripts = append(definition.Scripts, newButtonScript("pressed", "button", api.FlowBlock{ID: "kick", Type: api.FlowBlockTypeKick}))

	assert.Equal(t, []string{"greeting", "kick"}, listBlockIDs(simulate(t, api.FlowTestRequest{Flow: definition, StartID: "button"})))
}

func TestKeywordMatchesWholeWords(t *testing.T) {
	keywords := []string{"GG wp", "discord.gg/", "组队", ""}
	for content, expected := range map[string]bool{
		"gg\n  WP!":                  true,
		"egg wp, gg wp":              true,
		"egg wp":                     false,
		"gg wpa":                     false,
		"https://Disc\u200bord.gg/x": true,
		"有人组队吗":                      true,
		"":                           false,
	} {
		assert.Equal(t, expected, flow.ContainsKeyword(content, keywords), content)
	}
}

func TestRequirementsMergeSpellingsOfName(t *testing.T) {
	required := flow.GetRequirements(newFlow(commandTrigger,
		api.FlowBlock{ID: "check", Type: api.FlowBlockTypeHasRole, RoleName: " Tank"},
		api.FlowBlock{ID: "add", Type: api.FlowBlockTypeAddRole, RoleName: "tank"},
		api.FlowBlock{ID: "where", Type: api.FlowBlockTypeInChannel, ChannelName: "#Find Team"},
	))

	assert.Equal(t, flow.Requirements{
		Permissions: permission.NewSet(api.PermissionViewChannel, api.PermissionManageRoles),
		Settings:    []flow.Setting{{Kind: api.BotSettingKindRole, Name: "Tank", IsWritten: true}, {Kind: api.BotSettingKindChannel, Name: "find-team"}},
		Commands:    []api.BotCommand{{Name: "scrim"}},
	}, required)
}

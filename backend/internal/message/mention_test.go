package message_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/testsupport"
)

func suggestMentions(client *testsupport.Client, channelID uuid.UUID, search string) api.MentionSuggestions {
	path := testsupport.GetChannelPath(channelID) + "/mention-suggestions?search=" + url.QueryEscape(search)
	return testsupport.Decode[api.MentionSuggestions](client.Get(path), http.StatusOK)
}

func listUsernames(users []api.MentionedUser) []string {
	return api.ConvertAll(users, func(mentioned api.MentionedUser) string { return mentioned.User.Username })
}

func TestMentionsHaveCurrentNames(t *testing.T) {
	c := testsupport.StartCommunity(t)
	role := c.CreateRole("Squad", nil)
	c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention()+testsupport.FormatRoleMention(role)+" @everyone")

	c.Member.SetUsername("renamed").RequireSuccess()

	mentions := c.Member.ListMessages(c.ChannelID).Items[0].Mentions
	assert.Equal(t, []string{"renamed"}, listUsernames(mentions.Users))
	assert.Equal(t, []api.MentionedRole{{ID: role.ID, Name: "Squad"}}, mentions.Roles)
	assert.True(t, mentions.IsEveryone)
}

func TestRoleAndEveryoneMentionsRequirePermission(t *testing.T) {
	c := testsupport.StartCommunity(t)
	content := "@everyone " + testsupport.FormatRoleMention(c.CreateRole("Squad", c.Owner))

	assert.Nil(t, c.Member.SendMessage(c.ChannelID, content).Mentions)
	c.CreateRole("Caller", c.Member, api.PermissionMentionEveryone)
	assert.True(t, c.Member.SendMessage(c.ChannelID, content).Mentions.IsEveryone)
}

func TestMentionOfNonMemberIsNotResolved(t *testing.T) {
	c := testsupport.StartCommunity(t)

	assert.Nil(t, c.Owner.SendMessage(c.ChannelID, c.Outsider.FormatMention()).Mentions)
}

func TestEditReplacesMentions(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention())

	edited := testsupport.Decode[api.Message](c.Owner.EditMessage(message, "`"+c.Member.FormatMention()+"`"), http.StatusOK)

	assert.Nil(t, edited.Mentions)
	assert.Zero(t, c.Member.GetReadState(c.ChannelID).MentionCount)
}

func TestSuggestionsListOnlyViewers(t *testing.T) {
	c := testsupport.StartCommunity(t)
	channelID := c.CreateChannel("staff", true).ID
	c.CreateRole("Admin", c.Join(c.SignUp("admin")), api.PermissionAdministrator)
	staff, denied := c.CreateRole("Staff", c.Join(c.SignUp("helper"))), c.CreateRole("Denied", c.Member)
	view := permission.NewSet(api.PermissionViewChannel)
	c.Owner.UpdateOverrides(channelID,
		testsupport.NewOverride(api.OverrideTargetTypeRole, staff.ID, view, 0),
		testsupport.NewOverride(api.OverrideTargetTypeRole, denied.ID, 0, view),
	).RequireSuccess()

	assert.Equal(t, []string{"admin", "helper", "owner"}, listUsernames(suggestMentions(c.Owner, channelID, "").Users))
}

func TestRolesAreSuggestedOnlyWithPermission(t *testing.T) {
	c := testsupport.StartCommunity(t)
	role := c.CreateRole("Events", nil)

	assert.Equal(t, api.MentionSuggestions{
		Users: []api.MentionedUser{}, Roles: []api.MentionedRole{{ID: role.ID, Name: "Events"}}, IsEveryoneSuggested: true,
	}, suggestMentions(c.Owner, c.ChannelID, "@EVE"))
	assert.Equal(t, api.MentionSuggestions{Users: []api.MentionedUser{}, Roles: []api.MentionedRole{}},
		suggestMentions(c.Member, c.ChannelID, "@EVE"))
}

func TestSuggestionsInDMListItsMembers(t *testing.T) {
	c := testsupport.StartCommunity(t)

	suggestions := suggestMentions(c.Owner, c.Owner.OpenThread(c.Member).ID, "M")

	assert.Equal(t, []string{"member"}, listUsernames(suggestions.Users))
}

package member_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// listUsernames follows the cursors through every page.
func listUsernames(c testsupport.Community, query url.Values) (usernames []string) {
	for {
		page := testsupport.Decode[api.MemberPage](c.Member.Get(c.GetPath("/members?"+query.Encode())), http.StatusOK)
		for _, member := range page.Items {
			usernames = append(usernames, member.User.Username)
		}
		if page.NextCursor == nil {
			return usernames
		}
		query.Set("cursor", *page.NextCursor)
	}
}

func setNickname(c testsupport.Community, actor, target *testsupport.Client, nickname string) testsupport.Response {
	return actor.Patch(c.GetMemberPath(target, ""), api.MemberUpdate{Nickname: nickname})
}

func TestPagesFollowJoinOrderInBothDirections(t *testing.T) {
	c := testsupport.StartCommunity(t)
	expected := []string{"owner", "member"}
	for index := range 60 {
		expected = append(expected, fmt.Sprintf("raider%d", index))
		c.Execute(`WITH u AS (INSERT INTO users (email, username, locale, created_at) VALUES ($1, $1, 'en', now()) RETURNING id)
			INSERT INTO memberships (server_id, user_id, joined_at) SELECT $2, id, now() FROM u`, expected[index+2], c.Server.ID)
	}

	assert.Equal(t, expected, listUsernames(c, url.Values{"sort": {"oldest"}}))
	slices.Reverse(expected)
	assert.Equal(t, expected, listUsernames(c, url.Values{}))
}

func TestSearchMatchesUsernameAndNickname(t *testing.T) {
	c := testsupport.StartCommunity(t)
	setNickname(c, c.Member, c.Member, "Ñandú Azul").RequireSuccess()

	for search, expected := range map[string][]string{
		" @OWN ": {"owner"}, "ñANDÚ  a": {"member"}, "er": {"member", "owner"}, "%": nil, "_": nil, "outsider": nil,
	} {
		assert.Equal(t, expected, listUsernames(c, url.Values{"search": {search}}), search)
	}
}

func TestSearchRejectsNUL(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Member.Get(c.GetPath("/members?search=%00")).RequireError(api.ErrorCodeInvalidText)
}

func TestActionsFollowPermissionAndRank(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.GrantRole(api.PermissionModerateMembers, api.PermissionKickMembers)

	for target, expected := range map[*testsupport.Client][]api.MemberAction{
		c.Join(c.Outsider): {api.MemberActionWarn, api.MemberActionMute, api.MemberActionKick},
		c.Member:           {api.MemberActionSetNickname},
		c.Owner:            {},
	} {
		detail := testsupport.Decode[api.MemberDetail](c.Member.Get(c.GetMemberPath(target, "")), http.StatusOK)
		assert.Equal(t, expected, detail.Member.Actions, detail.Member.User.Username)
	}
}

func TestMuteAndWarningsAreHiddenFromOrdinaryMembers(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.Put(c.GetMemberPath(c.Member, "/mute"), api.MuteRequest{DurationSec: new(60)}).RequireSuccess()

	for viewer, isShown := range map[*testsupport.Client]bool{c.Owner: true, c.Member: true, c.Join(c.Outsider): false} {
		detail := testsupport.Decode[api.MemberDetail](viewer.Get(c.GetMemberPath(c.Member, "")), http.StatusOK)
		assert.Equal(t, isShown, detail.Member.MutedUntil != nil)
		assert.Equal(t, isShown, detail.WarningCount != nil)
	}
}

func TestBlankNicknameClearsIt(t *testing.T) {
	c := testsupport.StartCommunity(t)
	setNickname(c, c.Owner, c.Member, "Rook").RequireSuccess()

	detail := testsupport.Decode[api.MemberDetail](setNickname(c, c.Member, c.Member, " \u200b"), http.StatusOK)

	assert.Nil(t, detail.Member.Nickname)
}

func TestMessagesShowNicknameAndHighestColor(t *testing.T) {
	c := testsupport.StartCommunity(t)
	for _, color := range []string{"", "#FF0000", "#0000FF"} {
		role := c.CreateRole("Role", c.Member)
		c.Owner.Patch(c.GetPath("/roles/"+role.ID.String()), api.RoleUpdate{Color: &color}).RequireSuccess()
	}
	setNickname(c, c.Member, c.Member, "Rook").RequireSuccess()

	sent := c.Member.SendMessage(c.ChannelID, "hello")

	assert.Equal(t, []*string{new("Rook"), new("#FF0000")}, []*string{sent.AuthorNickname, sent.AuthorColor})
	assert.Equal(t, sent, c.Owner.ListMessages(c.ChannelID).Items[0])
}

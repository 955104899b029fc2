package message_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func searchPage(client *testsupport.Client, scopePath, parameters string) api.MessagePage {
	return testsupport.Decode[api.MessagePage](client.Get(scopePath+"/search?"+parameters), http.StatusOK)
}

func searchContents(client *testsupport.Client, scopePath, query string) []string {
	page := searchPage(client, scopePath, "query="+url.QueryEscape(query))
	return api.ConvertAll(page.Items, func(message api.Message) string { return message.Content })
}

func TestSearchMatchesTextAsPeopleTypeIt(t *testing.T) {
	c := testsupport.StartCommunity(t)
	contents := []string{"Ranked TONIGHT", "今晚一起打排位吗", "¿Qué canción?", "ПРИВЕТ всем", `100% a_b \o/`, "오늘 랭크", "คืนนี้เล่นไหม"}
	for _, content := range contents {
		c.Owner.SendMessage(c.ChannelID, content)
	}

	for query, index := range map[string]int{
		" tonight\u00a0rank ": 0, "ＲＡＮＫ": 0, "排": 1, "排位": 1, "一起打": 1, "CANCION": 2, "que\u0301": 2, "привет": 3,
		"%": 4, "_": 4, `\`: 4, "랭크": 5, "เล่น": 6,
	} {
		assert.Equal(t, contents[index:index+1], searchContents(c.Member, c.GetPath(""), query), query)
	}
	for _, query := range []string{" ", "ranked missing", "r%d", "' OR 1=1 --"} {
		assert.Empty(t, searchContents(c.Member, c.GetPath(""), query), query)
	}
}

func TestSearchOmitsHiddenChannels(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.SendMessage(c.CreateChannel("staff", true).ID, "secret plan")

	assert.Empty(t, searchContents(c.Member, c.GetPath(""), "plan"))
	assert.Equal(t, []string{"secret plan"}, searchContents(c.Owner, c.GetPath(""), "plan"))
}

func TestSearchFollowsEditsAndDeletions(t *testing.T) {
	c := testsupport.StartCommunity(t)

	c.Owner.EditMessage(c.Owner.SendMessage(c.ChannelID, "old plan"), "new plan").RequireSuccess()
	c.Owner.DeleteMessage(c.Owner.SendMessage(c.ChannelID, "deleted plan")).RequireSuccess()

	assert.Equal(t, []string{"new plan"}, searchContents(c.Member, c.GetPath(""), "plan"))
	assert.Empty(t, searchContents(c.Member, c.GetPath(""), "old"))
}

func TestSearchIgnoresIDsOfMentions(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.SendMessage(c.ChannelID, c.Member.FormatMention())

	assert.Empty(t, searchContents(c.Member, c.GetPath(""), c.Member.Account.ID.String()[:4]))
}

func TestSearchOfDMStaysInIt(t *testing.T) {
	c := testsupport.StartCommunity(t)
	threadID := c.Owner.OpenThread(c.Member).ID
	c.Owner.SendMessage(threadID, "private plan")
	c.Owner.SendMessage(c.ChannelID, "public plan")

	assert.Equal(t, []string{"private plan"}, searchContents(c.Member, testsupport.GetChannelPath(threadID), "plan"))
}

func TestSearchPagesCoverEachResultOnce(t *testing.T) {
	c := testsupport.StartCommunity(t, "RATE_LIMIT_MESSAGE_SEND=1000/1s")
	channelIDs := []uuid.UUID{c.ChannelID, c.CreateChannel("clips", false).ID}
	var sent []api.Message
	for index := range 61 { // The clock stands still, so all have the same time.
		sent = append(sent, c.Owner.SendMessage(channelIDs[index%2], "gg"))
	}

	first := searchPage(c.Member, c.GetPath(""), "query=gg")
	second := searchPage(c.Member, c.GetPath(""), "query=gg&cursor="+*first.NextCursor)

	assert.ElementsMatch(t, sent, slices.Concat(first.Items, second.Items))
	assert.Nil(t, second.NextCursor)
}

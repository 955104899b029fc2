package message_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func getReactionPath(message api.Message, emoji string) string {
	return testsupport.GetMessagePath(message) + "/reactions/" + url.PathEscape(emoji)
}

func addReaction(client *testsupport.Client, message api.Message, emoji string) api.ReactionChange {
	return testsupport.Decode[api.ReactionChange](client.Put(getReactionPath(message, emoji), nil), http.StatusOK)
}

func TestHistoryShowsCountsAndOwnReactions(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")

	addReaction(c.Owner, message, "🔥")
	addReaction(c.Owner, message, "👍")
	addReaction(c.Member, message, "🔥")

	listed := c.Member.ListMessages(c.ChannelID).Items[0]
	counts := []api.ReactionCount{{Emoji: "🔥", Count: 2}, {Emoji: "👍", Count: 1}}
	assert.Equal(t, &api.Reactions{Version: 3, Counts: counts}, listed.Reactions)
	assert.Equal(t, &api.UserReactions{Version: 3, Emojis: []string{"🔥"}}, listed.OwnReactions)
}

func TestRepeatedReactionRequestChangesNothing(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")
	socket := c.Owner.Connect()

	added := addReaction(c.Member, message, "🔥")
	assert.Equal(t, added, addReaction(c.Member, message, "🔥"))
	c.Member.Delete(getReactionPath(message, "🔥")).RequireSuccess()
	c.Member.Delete(getReactionPath(message, "🔥")).RequireSuccess()

	assert.Equal(t, added, testsupport.ReadEvent[api.ReactionChange](socket, event.ReactionUpdate))
	removed := testsupport.ReadEvent[api.ReactionChange](socket, event.ReactionUpdate)
	assert.Equal(t, api.Reactions{Version: 2, Counts: []api.ReactionCount{}}, removed.Reactions)
	socket.RequireNoEvent()
}

func TestEmojiIsStoredFullyQualified(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")

	for input, expected := range map[string]string{
		"❤": "❤\ufe0f", "👍\ufe0f": "👍", "👍🏽": "👍🏽", "🇪🇸": "🇪🇸", "#\u20e3": "#\ufe0f\u20e3", "🫡": "🫡",
		"🏳\u200d🌈": "🏳\ufe0f\u200d🌈", "👩🏾\u200d💻": "👩🏾\u200d💻",
	} {
		emojis := addReaction(c.Member, message, input).UserReactions.Emojis
		assert.Equal(t, expected, emojis[len(emojis)-1])
	}
}

func TestReactionMustBeOneEmoji(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")

	for _, input := range []string{"a", "1", "🔥🔥", ":fire:", "\ufe0f"} {
		c.Member.Put(getReactionPath(message, input), nil).RequireError(api.ErrorCodeInvalidEmoji)
	}
}

func TestConcurrentReactionsStayWithinEmojiLimit(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")

	responses := testsupport.RunConcurrently(api.MaxEmojiPerMessage+3, func(index int) testsupport.Response {
		return c.Member.Put(getReactionPath(message, string('😀'+rune(index))), nil)
	})

	expected := map[api.ErrorCode]int{"": api.MaxEmojiPerMessage, api.ErrorCodeReactionLimitReached: 3}
	assert.Equal(t, expected, testsupport.CountOutcomes(responses))
}

func TestMutedMemberCannotReact(t *testing.T) {
	c := testsupport.StartCommunity(t)
	path := getReactionPath(c.Owner.SendMessage(c.ChannelID, "gg"), "🔥")

	c.Owner.Put(c.GetMemberPath(c.Member, "/mute"), map[string]any{"durationSec": 60}).RequireSuccess()

	c.Member.Put(path, nil).RequireError(api.ErrorCodeMuted)
	c.Member.Delete(path).RequireError(api.ErrorCodeMuted)
}

func TestDeletedMessageTakesNoReaction(t *testing.T) {
	c := testsupport.StartCommunity(t)
	message := c.Owner.SendMessage(c.ChannelID, "gg")

	c.Owner.DeleteMessage(message).RequireSuccess()

	c.Member.Put(getReactionPath(message, "🔥"), nil).RequireError(api.ErrorCodeNotFound)
}

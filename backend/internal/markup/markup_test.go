package markup_test

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/markup"
)

func TestFindMentionsCountsOnlyThoseInText(t *testing.T) {
	user := "<@" + uuid.NewString() + ">"
	for content, expectedCount := range map[string]int{
		"hi " + user + user:             2,
		"(@everyone), 大家@everyone好":     2,
		"`" + user + "`":                0,
		"``a ` @everyone``":             0,
		"```go\n@everyone\n```":         0,
		"`code` @everyone `code`":       1,
		"it`s @everyone":                1,
		`\@everyone`:                    0,
		"me@everyone.com @everyones":    0,
		"https://example.com/@everyone": 0,
		"<@123> <@&> \\":                0,
	} {
		assert.Len(t, markup.FindMentions(content), expectedCount, content)
	}
}

func generateText(random *rand.Rand, tokens ...string) string {
	var text strings.Builder
	for range random.IntN(12) {
		text.WriteString(tokens[random.IntN(len(tokens))])
	}
	return text.String()
}

func TestCodeBlockNeverContainsMention(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 1000 {
		content := "```\n" + generateText(random, "@everyone", "<@"+uuid.Nil.String()+">", " ", "` ", `\`, "é") + "\n```"

		require.Empty(t, markup.FindMentions(content), content)
	}
}

func TestMaskSpoilersHidesSpoilerInAnyContext(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	tokens := []string{"|", "||", "`", "a", "\n", `\`}
	for range 1000 {
		content := generateText(random, tokens...) + "||secret||" + generateText(random, tokens...)

		require.NotContains(t, markup.MaskSpoilers(content), "secret", content)
	}
}

func TestMaskSpoilersKeepsTextWithoutPair(t *testing.T) {
	for _, content := range []string{"a || b", "a ||| b", "a | b"} {
		assert.Equal(t, content, markup.MaskSpoilers(content))
	}
}

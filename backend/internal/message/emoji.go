package message

import (
	"regexp"
	"strings"
	"sync"

	"github.com/forPelevin/gomoji"

	"fivestack/backend/internal/api"
)

const variationSelector = "\ufe0f"

// getQualifiedEmojis maps each Unicode emoji without its variation selectors to its fully qualified
// form, which is its longest.
var getQualifiedEmojis = sync.OnceValue(func() map[string]string {
	// gomoji also lists vendor sequences. Only the name of a standard one starts with its version.
	versionPattern := regexp.MustCompile(`^E\d+\.\d+ `)
	qualified := map[string]string{}
	for _, emoji := range gomoji.AllEmojis() {
		key := strings.ReplaceAll(emoji.Character, variationSelector, "")
		if versionPattern.MatchString(emoji.UnicodeName) && len(emoji.Character) > len(qualified[key]) {
			qualified[key] = emoji.Character
		}
	}
	return qualified
})

// normalizeEmoji makes the forms in which keyboards write one emoji count as one reaction.
func normalizeEmoji(input string) (string, error) {
	emoji, exists := getQualifiedEmojis()[strings.ReplaceAll(strings.TrimSpace(input), variationSelector, "")]
	if !exists {
		return "", api.NewError(api.ErrorCodeInvalidEmoji, "emoji must be exactly one Unicode emoji")
	}
	return emoji, nil
}

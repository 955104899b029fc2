package contentfilter

import (
	"regexp"
	"strings"
)

// reference is the byte range of a mention, a URL or an executable's name.
type reference struct {
	start, end int
}

const (
	mentionPattern      = `<[@#]&?[0-9a-f-]{36}>`
	urlCharacterPattern = "[^\\s\\pZ<>()\\[\\]*|`\"]"
	// Parentheses belong to a URL only in pairs, as in "/wiki/Go_(game)".
	urlTailPattern = `(?:` + urlCharacterPattern + `|\(` + urlCharacterPattern + `*\))`
	// A name without a scheme is a reference only with one of these endings.
	bareNameEndings = `com|net|org|io|gg|co|me|ru|xyz|ly|gd|tv|app|gift|info|link|site|shop|exe|scr|msi|apk`
)

var referencePattern = regexp.MustCompile(`(?i)` + mentionPattern +
	`|(?:https?://|fivestack://|\bwww\.)` + urlTailPattern + `+` +
	`|[a-z0-9][a-z0-9.-]*\.(?:` + bareNameEndings + `)\b(?:/` + urlTailPattern + `*)?`)

// findReferences returns the references of text in order.
func findReferences(text string) []reference {
	var references []reference
	offset := 0
	for field := range strings.SplitAfterSeq(text, " ") {
		// The pattern is slow relative to the rest of the package, so most fields skip it.
		if strings.ContainsAny(strings.TrimRight(field, ".: "), ".:<") {
			for _, bounds := range referencePattern.FindAllStringIndex(field, -1) {
				references = append(references, reference{start: offset + bounds[0], end: offset + bounds[1]})
			}
		}
		offset += len(field)
	}
	return references
}

// isMention distinguishes the text of a mention from that of another reference.
func isMention(source string) bool {
	return source[0] == '<'
}

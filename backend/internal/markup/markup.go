// Package markup reads the parts of a message's syntax that the backend acts on: mentions, code
// and spoilers.
package markup

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
)

// Kind is the type of a mention's target.
type Kind int

// The kinds of mention.
const (
	User Kind = iota
	Role
	Everyone
)

const (
	everyoneToken    = "@everyone"
	spoilerDelimiter = "||"
	spoilerMask      = "▒▒▒"
)

var idMentionPattern = regexp.MustCompile(`^<@(&?)([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>`)

// Mention is a mention at the byte offsets Start to End of a text.
type Mention struct {
	Kind Kind
	// ID is uuid.Nil for Everyone.
	ID         uuid.UUID
	Start, End int
}

// FindMentions returns the mentions of content that are not in code or escaped with a backslash.
func FindMentions(content string) []Mention {
	var mentions []Mention
	for index := 0; index < len(content); {
		if mention, ok := parseMention(content, index); ok {
			mentions = append(mentions, mention)
			index = mention.End
			continue
		}
		switch content[index] {
		case '\\':
			index += 2
		case '`':
			index = skipCode(content, index)
		default:
			index++
		}
	}
	return mentions
}

func parseMention(content string, start int) (Mention, bool) {
	rest := content[start:]
	if strings.HasPrefix(rest, everyoneToken) {
		// The adjacent characters exclude an email address, a URL path and a longer name.
		end := start + len(everyoneToken)
		previous, _ := utf8.DecodeLastRuneInString(content[:start])
		next, _ := utf8.DecodeRuneInString(content[end:])
		return Mention{Kind: Everyone, Start: start, End: end},
			!isASCIIAlphanumeric(previous) && previous != '/' && !isASCIIAlphanumeric(next)
	}
	if !strings.HasPrefix(rest, "<@") {
		return Mention{}, false
	}
	match := idMentionPattern.FindStringSubmatch(rest)
	if match == nil {
		return Mention{}, false
	}
	mention := Mention{Kind: User, ID: uuid.MustParse(match[2]), Start: start, End: start + len(match[0])}
	if match[1] == "&" {
		mention.Kind = Role
	}
	return mention, true
}

func isASCIIAlphanumeric(character rune) bool {
	return 'a' <= character && character <= 'z' || 'A' <= character && character <= 'Z' || '0' <= character && character <= '9'
}

// skipCode returns the offset after the code that the backticks at start open. Code ends at the next
// run of as many backticks; without one, the opening run is text.
func skipCode(content string, start int) int {
	countBackticks := func(index int) int { return len(content[index:]) - len(strings.TrimLeft(content[index:], "`")) }
	openingLength := countBackticks(start)
	for index := start + openingLength; index < len(content); {
		runLength := countBackticks(index)
		if runLength == openingLength {
			return index + runLength
		}
		index += max(runLength, 1)
	}
	return start + openingLength
}

// MaskSpoilers replaces everything from the first spoiler delimiter to the last. That covers each
// spoiler however a client pairs the delimiters.
func MaskSpoilers(content string) string {
	start, end := strings.Index(content, spoilerDelimiter), strings.LastIndex(content, spoilerDelimiter)
	if end-start < len(spoilerDelimiter) {
		return content
	}
	return content[:start] + spoilerMask + content[end+len(spoilerDelimiter):]
}

// ReplaceMentions writes each user and role mention as "@" and its name in namesByID.
func ReplaceMentions(content string, namesByID map[uuid.UUID]string) string {
	var text strings.Builder
	offset := 0
	for _, mention := range FindMentions(content) {
		if mention.Kind != Everyone {
			text.WriteString(content[offset:mention.Start] + "@" + namesByID[mention.ID])
			offset = mention.End
		}
	}
	return text.String() + content[offset:]
}

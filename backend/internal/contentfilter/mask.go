// Package contentfilter masks profanity in a message and scores the message for abuse.
//
// Both operations split the text into runs of normalized letters and match the runs against the
// embedded word lists. The functions are pure and safe for concurrent use.
package contentfilter

import (
	"slices"
	"strings"
	"unicode"
)

// Level selects the words that Mask hides.
type Level string

// The levels of a server's Moderation settings.
const (
	// LevelOff masks nothing.
	LevelOff Level = "off"
	// LevelStandard masks slurs and strong profanity.
	LevelStandard Level = "standard"
	// LevelStrict also masks mild swearing and insults.
	LevelStrict Level = "strict"
)

// maskCharacter has no meaning in Markdown.
const maskCharacter = '•'

var maskedCues = map[Level]cueSet{
	LevelStandard: cueSlur | cueStrong,
	LevelStrict:   cueSlur | cueStrong | cueMild,
}

// Mask replaces the letters of every word that level covers with "•". The English list applies in
// addition to those of locales; an unknown locale is ignored and an unknown level masks nothing.
// Markdown markers, mentions and URLs are preserved, and the result has no more code points than
// text.
func Mask(text string, level Level, locales ...string) string {
	if maskedCues[level] == 0 {
		return text
	}
	return maskMatches(scanText(text, removeBareNames(text, findReferences(text)), selectSearches(locales)), level)
}

// removeBareNames modifies references. A bare name is not a link in the app, and is often a missing
// space: "noob.gg".
func removeBareNames(text string, references []reference) []reference {
	return slices.DeleteFunc(references, func(reference reference) bool {
		return !strings.ContainsAny(text[reference.start:reference.end], "/<")
	})
}

func maskMatches(scanned scan, level Level) string {
	text, cues := scanned.text, maskedCues[level]
	var masked strings.Builder
	offset := 0
	for _, match := range scanned.matches {
		start, end := max(offset, scanned.runs[match.first].start), scanned.runs[match.last].end
		if match.cues&cues == 0 || start >= end {
			continue
		}
		masked.WriteString(text[offset:start])
		masked.WriteString(strings.Map(maskRune, text[start:end]))
		offset = end
	}
	if offset == 0 {
		return text
	}
	masked.WriteString(text[offset:])
	return masked.String()
}

// maskRune returns the replacement of a character inside a match, or -1 to drop the character.
func maskRune(character rune) rune {
	switch {
	case unicode.IsSpace(character), isMarkdownMarker(character):
		return character
	case isIgnorable(character):
		return -1
	default:
		return maskCharacter
	}
}

package contentfilter

import (
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// characterInfo holds the properties of a character that splitRuns needs.
type characterInfo struct {
	letter      rune // Lowercase, with accents.
	base        rune // Lowercase, without accents.
	script      script
	isIgnorable bool
	// isNormalized states that NFKC neither changes the character nor joins it to the previous one.
	isNormalized bool
}

// characterTable caches the characters up to the end of the kana blocks, which include the
// alphabets of every supported language. The Unicode lookups dominate the cost without it.
var characterTable = buildCharacterTable(0x3100)

func buildCharacterTable(size int) []characterInfo {
	table := make([]characterInfo, size)
	for character := range table {
		table[character] = computeCharacterInfo(rune(character))
	}
	return table
}

func getCharacterInfo(character rune) characterInfo {
	switch {
	case int(character) < len(characterTable):
		return characterTable[character]
	case '一' <= character && character <= '鿿', '가' <= character && character <= '힣':
		return characterInfo{letter: character, base: character, script: scriptUnspaced, isNormalized: true}
	default:
		return computeCharacterInfo(character)
	}
}

func computeCharacterInfo(character rune) characterInfo {
	letter, text := foldCase(character), string(character)
	return characterInfo{
		letter:       letter,
		base:         removeAccents(letter),
		script:       getScript(letter),
		isIgnorable:  isIgnorable(character),
		isNormalized: norm.NFKC.IsNormalString(text) && norm.NFKC.PropertiesString(text).BoundaryBefore(),
	}
}

// measureNormalizedCharacter returns the first character of text and its size in bytes. The size
// is 0 if NFKC can change that character or join the next one to it.
func measureNormalizedCharacter(text string) (character rune, size int) {
	character, size = utf8.DecodeRuneInString(text)
	if !getCharacterInfo(character).isNormalized {
		return character, 0
	}
	if next, nextSize := utf8.DecodeRuneInString(text[size:]); nextSize > 1 && !getCharacterInfo(next).isNormalized {
		return character, 0
	}
	return character, size
}

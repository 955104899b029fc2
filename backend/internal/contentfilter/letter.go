package contentfilter

import (
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// script is a bit that classifies a character of a word.
type script uint8

const (
	scriptNone  script = 0 // The character separates words.
	scriptLatin script = 1 << iota
	scriptCyrillic
	scriptGreek
	scriptOther    // Another script that separates words with spaces.
	scriptUnspaced // A script in which a word can start at any character.
	scriptDigit
	scriptSymbol // Punctuation that can replace a letter.

	scriptAnyLetter = scriptLatin | scriptCyrillic | scriptGreek | scriptOther | scriptUnspaced
)

// lookalikes maps a character to the Latin, Cyrillic and Greek letters that it can replace.
var lookalikes = map[rune]string{
	'0': "oоο", '1': "ilіι", '3': "eезε", '4': "aачα", '5': "s", '6': "gб", '7': "tтτ", '8': "bв",
	'9': "g", '@': "aаα", '$': "s", '!': "iіι", '€': "eе", '¢': "cс",

	'a': "аα", 'b': "бвβ", 'c': "с", 'e': "еε", 'h': "нη", 'i': "іι", 'k': "кκ", 'm': "мμ",
	'n': "пη", 'o': "оο", 'p': "рρ", 't': "тτ", 'u': "иυ", 'v': "ν", 'x': "хχ", 'y': "уυ",

	'а': "a", 'в': "b", 'ь': "b", 'с': "c", 'ԁ': "d", 'е': "e", 'г': "r", 'н': "h", 'һ': "h",
	'і': "i", 'ј': "j", 'к': "k", 'ӏ': "li", 'м': "m", 'п': "n", 'о': "o", 'р': "p", 'ѕ': "s",
	'т': "t", 'и': "un", 'ц': "u", 'ԝ': "w", 'х': "x", 'у': "y",

	'α': "aа", 'β': "b", 'ϲ': "c", 'σ': "co", 'ε': "e", 'η': "nh", 'ι': "i", 'κ': "kк", 'μ': "um",
	'ν': "vn", 'ο': "oо", 'ρ': "pр", 'τ': "t", 'υ': "uy", 'χ': "xх",
}

// baseLetters maps the letter variants that have no Unicode decomposition.
var baseLetters = map[rune]rune{
	'ø': 'o', 'ł': 'l', 'đ': 'd', 'ħ': 'h', 'ı': 'i', 'ƒ': 'f', 'ɑ': 'a', 'ɡ': 'g', 'ى': 'ي', 'ة': 'ه',

	'ᴀ': 'a', 'ʙ': 'b', 'ᴄ': 'c', 'ᴅ': 'd', 'ᴇ': 'e', 'ꜰ': 'f', 'ɢ': 'g', 'ʜ': 'h', 'ɪ': 'i',
	'ᴊ': 'j', 'ᴋ': 'k', 'ʟ': 'l', 'ᴍ': 'm', 'ɴ': 'n', 'ᴏ': 'o', 'ᴘ': 'p', 'ʀ': 'r', 'ꜱ': 's',
	'ᴛ': 't', 'ᴜ': 'u', 'ᴠ': 'v', 'ᴡ': 'w', 'ʏ': 'y', 'ᴢ': 'z',
}

// enclosedAlphabets holds the "A" of each enclosed alphabet that NFKC does not decompose.
var enclosedAlphabets = []rune{'🅐', '🅰', '🇦'}

// optionalMarks holds the diacritics, Hebrew points, Arabic vowel marks and variation selectors.
// The vowel signs of Thai and Devanagari are absent because they are part of the spelling.
var optionalMarks = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x036f, Stride: 1},
	{Lo: 0x0483, Hi: 0x0489, Stride: 1},
	{Lo: 0x0591, Hi: 0x05bd, Stride: 1},
	{Lo: 0x05c1, Hi: 0x05c2, Stride: 1},
	{Lo: 0x0640, Hi: 0x0640, Stride: 1},
	{Lo: 0x064b, Hi: 0x065f, Stride: 1},
	{Lo: 0x093c, Hi: 0x093c, Stride: 1},
	{Lo: 0x1ab0, Hi: 0x1aff, Stride: 1},
	{Lo: 0x1dc0, Hi: 0x1dff, Stride: 1},
	{Lo: 0x20d0, Hi: 0x20ff, Stride: 1},
	{Lo: 0xfe00, Hi: 0xfe0f, Stride: 1},
	{Lo: 0xfe20, Hi: 0xfe2f, Stride: 1},
}}

// isIgnorable reports whether character is invisible or an optional mark.
func isIgnorable(character rune) bool {
	return character >= utf8.RuneSelf &&
		unicode.In(character, optionalMarks, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}

func isMarkdownMarker(character rune) bool {
	switch character {
	case '*', '_', '|', '~', '`', '\\':
		return true
	default:
		return false
	}
}

// foldCase returns character in lowercase, without an enclosure.
func foldCase(character rune) rune {
	if character == 'ς' {
		return 'σ'
	}
	for _, first := range enclosedAlphabets {
		if index := character - first; index >= 0 && index < 26 {
			return 'a' + index
		}
	}
	return unicode.ToLower(character)
}

// removeAccents returns the base letter of a lowercase letter.
func removeAccents(letter rune) rune {
	if letter < utf8.RuneSelf {
		return letter
	}
	if base, ok := baseLetters[letter]; ok {
		return base
	}
	decomposition := norm.NFD.PropertiesString(string(letter)).Decomposition()
	base, size := utf8.DecodeRune(decomposition)
	if mark, _ := utf8.DecodeRune(decomposition[size:]); unicode.Is(optionalMarks, mark) {
		return base
	}
	return letter
}

// getScript classifies a lowercase character.
func getScript(character rune) script {
	switch {
	case 'a' <= character && character <= 'z':
		return scriptLatin
	case '0' <= character && character <= '9':
		return scriptDigit
	case !unicode.IsLetter(character) && !unicode.IsMark(character):
		if lookalikes[character] != "" {
			return scriptSymbol
		}
		return scriptNone
	case unicode.Is(unicode.Latin, character):
		return scriptLatin
	case unicode.Is(unicode.Cyrillic, character):
		return scriptCyrillic
	case unicode.Is(unicode.Greek, character):
		return scriptGreek
	case character == 'ー',
		unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai, unicode.Hangul):
		return scriptUnspaced
	default:
		return scriptOther
	}
}

package contentfilter_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/contentfilter"
)

const mention = "<@0a55a55e-4ba5-4a55-8a55-a55a55a55a55>"

func maskStrictly(text string, locales ...string) string {
	return contentfilter.Mask(text, contentfilter.LevelStrict, locales...)
}

func TestLevelSelectsTheMaskedWords(t *testing.T) {
	for level, expected := range map[contentfilter.Level]string{
		contentfilter.LevelOff:      "faggot, shit, idiot",
		contentfilter.LevelStandard: "••••••, ••••, idiot",
		contentfilter.LevelStrict:   "••••••, ••••, •••••",
	} {
		assert.Equal(t, expected, contentfilter.Mask("faggot, shit, idiot", level), level)
	}
}

func TestMaskSeesThroughDisguises(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"case":                 {"ShIt", "••••"},
		"accents":              {"shït", "••••"},
		"decomposed accents":   {"shi\u0308t", "••••"},
		"stacked marks":        {"s\u0336h\u0336i\u0336t\u0336", "••••"},
		"doubled letter":       {"shiit", "•••••"},
		"doubled consonant":    {"fuckk sshit", "••••• •••••"},
		"repeated letters":     {"ssshiiiittt", "•••••••••••"},
		"digits":               {"5h1t n00b a55", "•••• •••• •••"},
		"symbols":              {"$h!t @ss", "•••• •••"},
		"missing space":        {"noob.gg", "••••.gg"},
		"numeric suffix":       {"noob123", "••••123"},
		"Cyrillic look-alike":  {"bit\u0441h", "•••••"},
		"Greek look-alike":     {"wh\u03bfre", "•••••"},
		"zero-width character": {"s\u200bh\u200di\u00adt", "••••"},
		"full-width letters":   {"ｓｈｉｔ", "••••"},
		"mathematical letters": {"𝐬𝐡𝐢𝐭", "••••"},
		"small capitals":       {"ꜱʜɪᴛ", "••••"},
		"enclosed letters":     {"🆂🅷🅸🆃", "••••"},
		"spaced letters":       {"s h i t!", "• • • •!"},
		"dotted letters":       {"s.h.i.t", "•••••••"},
		"inner Markdown":       {"sh**i**t", "••**•**•"},
		"underscores":          {"my_shit_aim", "my_••••_aim"},
		"compound":             {"clusterfucked", "•••••••••••••"},
	} {
		assert.Equal(t, test.expected, maskStrictly(test.text), name)
	}
}

func TestMaskReadsPastedWhitespace(t *testing.T) {
	for _, space := range []string{"\u00a0", "\t", "  ", "\u3000", "\u202f"} {
		assert.Equal(t, "••••"+space+"••", maskStrictly("shut"+space+"up"))
	}
}

func TestMaskKeepsInnocentWords(t *testing.T) {
	for _, text := range []string{
		"Scunthorpe", "class", "cl@ss", "assassin", "**ass**assin", "as", "assess", "Niger", "Nigeria",
		"snigger", "cocktail", "Dickens", "therapist", "rapping", "shiitake", "Shiite", "document",
		"who're you", "this hit", "45s left", "455", "a chink in the armor", "diamond hoe", "I am gay",
		"сор", "kikke", "kyss", "kill him", "ez",
	} {
		assert.Equal(t, text, maskStrictly(text))
	}
}

func TestMaskKeepsMarkdown(t *testing.T) {
	assert.Equal(t, "**••••** _••••_ ||••••|| `••••`", maskStrictly("**shit** _shit_ ||shit|| `shit`"))
}

func TestMaskKeepsMentionsAndURLs(t *testing.T) {
	for _, reference := range []string{
		mention, "@everyone", "https://example.com/shit?ass=1", "HTTP://EXAMPLE.COM/SHIT",
		"www.example.org/shit", "example.com/shit", "fivestack://invite/SHIT", "https://example.com/a_(shit)",
	} {
		assert.Equal(t, "•••• "+reference+" ••••", maskStrictly("shit "+reference+" shit"))
	}
}

func TestMaskHidesTheLabelOfALink(t *testing.T) {
	assert.Equal(t, "[••••](https://example.com/shit)••••", maskStrictly("[shit](https://example.com/shit)shit"))
}

func TestMaskAppliesOnlyTheGivenLocales(t *testing.T) {
	assert.Equal(t, "•••••• kurwa", maskStrictly("mierda kurwa", "es"))
}

func TestMaskAppliesEnglishWithEveryLocale(t *testing.T) {
	for locale := range profanityByLocale {
		assert.Equal(t, "•••• ••••", maskStrictly("shit fück", locale), locale)
	}
}

func TestMaskIgnoresAnUnknownLocale(t *testing.T) {
	assert.Equal(t, "•••• mierda", maskStrictly("shit mierda", "xx", ""))
}

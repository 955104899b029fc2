package contentfilter_test

import (
	"math/rand/v2"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/contentfilter"
)

const propertyCaseCount = 2000

var (
	fragments = []string{
		"shit", "fuck", "ass", "a", "s", "kys", "free nitro", "coño", "хуй", "傻逼", "เหี้ย", "씨발", "ﷺ", "ﬁ", "1", "!",
		"@", " ", " ", ".", "\n", "*", "_", "||", "`", "\\", "\u200b", "\u0301", "😀", "\x00", "\xff", "\xe2\x82",
		"](", "https://", "a.com", mention,
	}
	propertyLocales = []string{"es", "ru", "zh-CN", "th", "ko"}
)

func generateText(random *rand.Rand) string {
	var text strings.Builder
	for range random.IntN(12) {
		text.WriteString(fragments[random.IntN(len(fragments))])
	}
	return text.String()
}

func checkProperty(check func(random *rand.Rand, text string)) {
	random := rand.New(rand.NewPCG(1, 2))
	for range propertyCaseCount {
		check(random, generateText(random))
	}
}

func TestMaskNeverLengthensText(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		masked := maskStrictly(text, propertyLocales...)
		require.LessOrEqual(t, utf8.RuneCountInString(masked), utf8.RuneCountInString(text), "%q", text)
	})
}

func TestMaskKeepsUTF8Valid(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		masked := maskStrictly(strings.ToValidUTF8(text, ""), propertyLocales...)
		require.True(t, utf8.ValidString(masked), "%q", text)
	})
}

func TestMaskKeepsEveryMarkerAndMention(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		masked := maskStrictly(text, propertyLocales...)
		for _, syntax := range []string{"*", "_", "|", "`", "\\", "\n", mention} {
			require.Equal(t, strings.Count(text, syntax), strings.Count(masked, syntax), "%q", text)
		}
	})
}

func TestStrictMasksWhateverStandardMasks(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		standard := contentfilter.Mask(text, contentfilter.LevelStandard)
		require.GreaterOrEqual(t, strings.Count(maskStrictly(text), "•"), strings.Count(standard, "•"), "%q", text)
	})
}

func TestScoreIsBetweenZeroAndOne(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		require.InDelta(t, 0.5, contentfilter.Classify(text, propertyLocales...).Score, 0.5, "%q", text)
	})
}

func TestScreenAgreesWithMaskAndClassify(t *testing.T) {
	checkProperty(func(_ *rand.Rand, text string) {
		masked, verdict := contentfilter.Screen(text, contentfilter.LevelStrict, propertyLocales...)
		require.Equal(t, maskStrictly(text, propertyLocales...), masked, "%q", text)
		require.Equal(t, contentfilter.Classify(text, propertyLocales...), verdict, "%q", text)
	})
}

func disguiseWord(random *rand.Rand, word string) string {
	substitutes := map[rune][]rune{'i': []rune("1íі"), 'o': []rune("0öо"), 'e': []rune("3éе"), 'a': []rune("4@àа")}
	var disguised strings.Builder
	for _, letter := range word {
		if options := substitutes[letter]; options != nil && random.IntN(2) == 0 {
			letter = options[random.IntN(len(options))]
		}
		if random.IntN(2) == 0 {
			letter = unicode.ToUpper(letter)
		}
		disguised.WriteString(strings.Repeat(string(letter), []int{1, 1, 3, 7}[random.IntN(4)]))
		disguised.WriteString([]string{"", "", "\u200b", "\u2060"}[random.IntN(4)])
	}
	return disguised.String()
}

func TestCombinedDisguisesAreMasked(t *testing.T) {
	words := []string{"shit", "bitch", "whore", "bastard", "faggot", "moron"}
	checkProperty(func(random *rand.Rand, _ string) {
		text := disguiseWord(random, words[random.IntN(len(words))])
		require.Empty(t, strings.Trim(maskStrictly(text), "•\u200b\u2060"), "%q", text)
	})
}

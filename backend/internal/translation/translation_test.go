package translation

import (
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
)

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

func listPlaceholdersByKey(locale string) map[string][]string {
	placeholdersByKey := map[string][]string{}
	for key, text := range textsByLocale[locale] {
		placeholdersByKey[key] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1)))
	}
	return placeholdersByKey
}

func TestEveryLocaleOfContractHasFile(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	assert.ElementsMatch(t, spec.Components.Schemas["Locale"].Value.Enum, ListLocales())
}

func TestEveryLocaleHasKeysAndPlaceholdersOfEnglish(t *testing.T) {
	for locale := range textsByLocale {
		assert.Equal(t, listPlaceholdersByKey(defaultLocale), listPlaceholdersByKey(locale), locale)
	}
}

func TestNoLocaleIsLeftInEnglish(t *testing.T) {
	for locale, texts := range textsByLocale {
		if locale != defaultLocale {
			assert.NotEqual(t, textsByLocale[defaultLocale]["signIn.body"], texts["signIn.body"], locale)
		}
	}
}

func TestValueThatLooksLikePlaceholderStaysText(t *testing.T) {
	assert.Equal(t, "Your {game} team is ready. Tap to join the room.", GetText("en", "match.foundBody", "{game}", "{game}"))
}

func TestUnknownLocaleGetsEnglish(t *testing.T) {
	assert.Equal(t, "Team found", GetText("xx", "match.foundTitle"))
}

package template_test

import (
	"net/url"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/bot/template"
)

var catalogue = template.Load(url.URL{Scheme: "https", Host: "fivestack.example"})

func TestEveryTemplateIsValidInEveryLocale(t *testing.T) {
	for locale, templates := range catalogue {
		for _, readyMade := range templates {
			assert.Empty(t, flow.Validate(readyMade.Flow), "%s in %s", readyMade.Key, locale)
			assert.LessOrEqual(t, utf8.RuneCountInString(readyMade.Name), api.MaxBotNameLength, "%s in %s", readyMade.Key, locale)
			assert.LessOrEqual(t, utf8.RuneCountInString(readyMade.Description), api.MaxBotDescriptionLength, "%s in %s", readyMade.Key, locale)
		}
	}
}

func TestLocaleWithoutTextsGetsEnglish(t *testing.T) {
	assert.Equal(t, catalogue.List("en"), catalogue.List("xx"))
}

package translation

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func negotiateLocale(t *testing.T, acceptLanguage string) string {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	return NegotiatePage(httptest.NewRecorder(), request).Locale
}

func TestEveryLocaleCanBeRequested(t *testing.T) {
	for _, locale := range ListLocales() {
		assert.Equal(t, locale, negotiateLocale(t, locale))
	}
}

func TestPageGetsClosestLocale(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{
		"de-AT,de;q=0.9,en;q=0.8": "de",
		"en;q=0.5,fr":             "fr",
		"zu,es-MX;q=0.8":          "es",
		"nb-NO":                   "no",
		"nn":                      "no",
		"pt-PT":                   "pt-BR",
		"zh":                      "zh-CN",
		"zh-HK":                   "zh-TW",
	} {
		assert.Equal(t, expected, negotiateLocale(t, acceptLanguage), acceptLanguage)
	}
}

func TestPageFallsBackToEnglish(t *testing.T) {
	for _, acceptLanguage := range []string{"", "*", "zu", "<b>;q=x"} {
		assert.Equal(t, "en", negotiateLocale(t, acceptLanguage), acceptLanguage)
	}
}

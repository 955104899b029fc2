package translation

import (
	"net/http"
	"slices"

	"golang.org/x/text/language"
)

var (
	// pageLocales starts with the default locale, because the matcher falls back to its first tag.
	pageLocales   = slices.Concat([]string{defaultLocale}, ListLocales())
	localeMatcher = newMatcher(pageLocales)

	rightToLeftLocales = []string{"ar", "he"}
)

// Page is the language of an HTML page, as its template reads it.
type Page struct {
	Locale string
	// Direction is the value of the dir attribute: "ltr" or "rtl".
	Direction string
}

// NegotiatePage selects the locale that best matches the Accept-Language header of r, or English,
// and declares it in the headers of w. Call it before w.WriteHeader.
func NegotiatePage(w http.ResponseWriter, r *http.Request) Page {
	_, index := language.MatchStrings(localeMatcher, r.Header.Get("Accept-Language"))
	page := Page{Locale: pageLocales[index], Direction: "ltr"}
	if slices.Contains(rightToLeftLocales, page.Locale) {
		page.Direction = "rtl"
	}
	w.Header().Add("Vary", "Accept-Language")
	w.Header().Set("Content-Language", page.Locale)
	return page
}

// GetText returns the text of key in the locale of the page.
func (p Page) GetText(key string) string {
	return GetText(p.Locale, key)
}

func newMatcher(locales []string) language.Matcher {
	tags := make([]language.Tag, len(locales))
	for index, locale := range locales {
		if locale == "no" {
			locale = "nb" // Browsers send nb-NO, which the matcher rates closer to "da" than to "no".
		}
		tags[index] = language.MustParse(locale)
	}
	return language.NewMatcher(tags)
}

// Package translation holds the texts that the backend writes to users, one file per locale.
package translation

import (
	"cmp"
	"embed"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
)

const defaultLocale = "en"

//go:embed locales/*.json
var localeFiles embed.FS

var textsByLocale = mustLoadTexts()

// GetText returns the text of key in locale, or in English for an unknown locale. replacements are
// pairs of a placeholder, such as "{game}", and its value.
func GetText(locale, key string, replacements ...string) string {
	text := cmp.Or(textsByLocale[locale][key], textsByLocale[defaultLocale][key])
	return strings.NewReplacer(replacements...).Replace(text)
}

// ListLocales returns the locales that have texts.
func ListLocales() []string {
	return slices.Sorted(maps.Keys(textsByLocale))
}

func mustLoadTexts() map[string]map[string]string {
	files, err := localeFiles.ReadDir("locales")
	if err != nil {
		panic(err)
	}
	loaded := map[string]map[string]string{}
	for _, file := range files {
		var texts map[string]string
		encoded, err := localeFiles.ReadFile("locales/" + file.Name())
		if err = cmp.Or(err, json.Unmarshal(encoded, &texts)); err != nil {
			panic(fmt.Errorf("read %s: %w", file.Name(), err))
		}
		loaded[strings.TrimSuffix(file.Name(), ".json")] = texts
	}
	return loaded
}

package contentfilter

import (
	"embed"
	"fmt"
	"io/fs"
	"path"
	"slices"
	"strings"
)

const defaultLocale = "en"

// listFiles holds one file per locale, in the format that docs/filter.md describes.
//
//go:embed lists/*.txt
var listFiles embed.FS

var listsByLocale = mustLoadLists()

// wordList is the compiled list of one locale.
type wordList struct {
	wordStarts trie // Entries that match at the start of a word.
	infixes    trie // Entries with a leading wildcard.
	spelling   spelling
}

// search is a trie with the spelling under which a text is read for it.
type search struct {
	trie     trie
	spelling spelling
	isInfix  bool
}

// selectSearches returns the searches of the English list and of each known locale.
//
// English words are read with the spelling of all the locales, so that Swedish "löser" is not
// "loser". English infixes are unambiguous and keep the English spelling.
func selectSearches(locales []string) []search {
	english := listsByLocale[defaultLocale]
	combined := english.spelling
	searches := make([]search, 0, 2*len(locales)+2)
	for index, locale := range locales {
		list := listsByLocale[locale]
		if list == nil || list == english || slices.Contains(locales[:index], locale) {
			continue
		}
		searches = list.appendSearches(searches, list.spelling)
		combined.letters = slices.Concat(combined.letters, list.spelling.letters)
		combined.doubles = slices.Concat(combined.doubles, list.spelling.doubles)
	}
	return english.appendSearches(searches, combined)
}

func (l *wordList) appendSearches(searches []search, wordSpelling spelling) []search {
	return append(searches,
		search{trie: l.wordStarts, spelling: wordSpelling},
		search{trie: l.infixes, spelling: l.spelling, isInfix: true})
}

func mustLoadLists() map[string]*wordList {
	lists, err := loadLists(listFiles)
	if err != nil {
		panic(err)
	}
	return lists
}

func loadLists(files fs.FS) (map[string]*wordList, error) {
	names, err := fs.Glob(files, "lists/*.txt")
	if err != nil {
		return nil, fmt.Errorf("find word lists: %w", err)
	}
	lists := map[string]*wordList{}
	for _, name := range names {
		source, err := fs.ReadFile(files, name)
		if err != nil {
			return nil, fmt.Errorf("read word list: %w", err)
		}
		list, err := parseList(string(source))
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", name, err)
		}
		lists[strings.TrimSuffix(path.Base(name), ".txt")] = list
	}
	return lists, nil
}

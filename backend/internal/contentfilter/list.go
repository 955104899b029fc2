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
	wordStarts *node // Entries that match at the start of a word.
	infixes    *node // Entries with a leading wildcard.
	// distinctLetters holds the accented letters that the language treats as separate letters.
	distinctLetters []rune
	// distinctDoubles holds the letters whose doubling makes a different word.
	distinctDoubles map[rune]bool
}

// selectLists returns the English list and the list of each known locale, without duplicates.
func selectLists(locales []string) []*wordList {
	lists := []*wordList{listsByLocale[defaultLocale]}
	for _, locale := range locales {
		if list, ok := listsByLocale[locale]; ok && !slices.Contains(lists, list) {
			lists = append(lists, list)
		}
	}
	return lists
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

func parseList(source string) (*wordList, error) {
	list := &wordList{wordStarts: &node{}, infixes: &node{}, distinctDoubles: map[rune]bool{}}
	var cue cueSet
	for index, line := range strings.Split(source, "\n") {
		line = strings.TrimSpace(line)
		var err error
		switch name, value, _ := strings.Cut(line, ": "); {
		case line == "" || line[0] == '#':
		case line[0] == '[':
			if cue = cuesBySection[line]; cue == 0 {
				err = fmt.Errorf("unknown section %s", line)
			}
		case cue != 0:
			err = list.addEntries(line, cue)
		case name == "letters":
			list.distinctLetters = []rune(value)
		case name == "doubles":
			for _, letter := range value {
				list.distinctDoubles[letter] = true
			}
		default:
			err = fmt.Errorf("expected a section, letters or doubles, got %q", line)
		}
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", index+1, err)
		}
	}
	return list, nil
}

func (l *wordList) addEntries(line string, cue cueSet) error {
	for pattern := range strings.SplitSeq(line, ",") {
		for _, entry := range expandAlternatives(strings.TrimSpace(pattern)) {
			runs := splitRuns(entry, nil)
			if len(runs) == 0 || strings.ContainsAny(entry, "(|)") {
				return fmt.Errorf("entry %q is empty or has unbalanced parentheses", pattern)
			}
			l.addEntry(entry, runs, cue)
		}
	}
	return nil
}

func (l *wordList) addEntry(entry string, runs []run, cue cueSet) {
	current := l.wordStarts
	if strings.HasPrefix(entry, "*") {
		current = l.infixes
	}
	for index, run := range runs {
		if index > 0 && run.start > runs[index-1].end {
			current = current.ensureChild(' ')
		}
		for range run.count {
			current = current.ensureChild(l.getKey(&run))
		}
	}
	if strings.HasSuffix(entry, "*") {
		current.prefixCues |= cue
	} else {
		current.wordCues |= cue
	}
}

// getKey returns the trie letter of run, which keeps its accents only if they are distinctive.
func (l *wordList) getKey(run *run) rune {
	if run.letter != run.base && slices.Contains(l.distinctLetters, run.letter) {
		return run.letter
	}
	return run.base
}

// expandAlternatives expands "a(b|c)" to "ab" and "ac". Groups do not nest.
func expandAlternatives(pattern string) []string {
	prefix, rest, _ := strings.Cut(pattern, "(")
	group, suffix, hasGroup := strings.Cut(rest, ")")
	if !hasGroup {
		return []string{pattern}
	}
	var entries []string
	for _, tail := range expandAlternatives(suffix) {
		for alternative := range strings.SplitSeq(group, "|") {
			entries = append(entries, prefix+alternative+tail)
		}
	}
	return entries
}

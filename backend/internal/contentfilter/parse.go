package contentfilter

import (
	"fmt"
	"strings"
)

// parseList compiles the source of one list file.
func parseList(source string) (*wordList, error) {
	list := &wordList{wordStarts: newTrie(), infixes: newTrie()}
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
			list.spelling.letters = []rune(value)
		case name == "doubles":
			list.spelling.doubles = []rune(value)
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
	target, current := &l.wordStarts, rootNode
	if strings.HasPrefix(entry, "*") {
		target = &l.infixes
	}
	for index, run := range runs {
		if index > 0 && run.start > runs[index-1].end {
			current = target.ensureChild(current, ' ')
		}
		for range run.count {
			current = target.ensureChild(current, l.spelling.getKey(&run))
		}
	}
	if strings.HasSuffix(entry, "*") {
		(*target)[current].prefixCues |= cue
	} else {
		(*target)[current].wordCues |= cue
	}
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

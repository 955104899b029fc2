package contentfilter

import "slices"

// match is an occurrence of a list entry in runs[first] through runs[last].
type match struct {
	first, last int
	cues        cueSet
}

// matcher walks a trie from one run. The depth of a trie bounds the walk, so the
// time to match a text is linear in its length.
type matcher struct {
	runs    []run
	search  *search
	first   int
	matches []match
	// isAllowed marks the runs that an [allowed] entry covers. It is nil until one matches.
	isAllowed []bool
}

// findMatches returns the matches that overlap no [allowed] entry, ordered by their first run.
// A match of an entry with a wildcard extends to the whole word.
func findMatches(runs []run, searches []search) []match {
	m := matcher{runs: runs}
	for first := range runs {
		m.first = first
		for index := range searches {
			m.search = &searches[index]
			if m.search.isInfix || runs[first].canStartWord() {
				m.consumeRun(rootNode, m.first, true)
			}
		}
	}
	if m.isAllowed != nil {
		m.matches = slices.DeleteFunc(m.matches, func(match match) bool {
			return slices.Contains(m.isAllowed[match.first:match.last+1], true)
		})
	}
	extendToWords(m.matches, runs)
	return m.matches
}

// consumeRun follows every reading of runs[index] from parent. isLiteral states that the walk has
// used no look-alike and skipped no repetition.
func (m *matcher) consumeRun(parent nodeIndex, index int, isLiteral bool) {
	run := &m.runs[index]
	m.consumeLetter(parent, m.search.spelling.getKey(run), index, isLiteral)
	if run.isSubstitute {
		for _, letter := range lookalikes[run.base] {
			m.consumeLetter(parent, letter, index, false)
		}
	}
}

// consumeLetter follows letter once for each repetition in runs[index], and continues the walk
// wherever the remaining repetitions can be ignored.
func (m *matcher) consumeLetter(parent nodeIndex, letter rune, index int, isLiteral bool) {
	count := m.runs[index].count
	current := m.search.trie.getChild(parent, letter)
	for consumed := 1; current != noNode && consumed <= count; consumed++ {
		if consumed == count {
			m.visitNode(current, index, isLiteral)
		} else if m.search.spelling.isElongation(letter, count) {
			m.visitNode(current, index, false)
		}
		current = m.search.trie.getChild(current, letter)
	}
}

// visitNode records the entries that end with runs[index] and continues with the next run.
func (m *matcher) visitNode(current nodeIndex, index int, isLiteral bool) {
	nextGap := gapSentence
	if index+1 < len(m.runs) {
		nextGap = m.runs[index+1].gap
	}
	cues := m.search.trie[current].prefixCues
	if nextGap != gapNone {
		cues |= m.search.trie[current].wordCues
	}
	if cues&cueAllowed != 0 && isLiteral {
		m.allowRuns(index)
	}
	if cues &^= cueAllowed; cues != 0 {
		m.matches = append(m.matches, match{first: m.first, last: index, cues: cues})
	}

	if nextGap <= gapOptional {
		m.consumeRun(current, index+1, isLiteral)
	}
	if nextGap == gapOptional || nextGap == gapWord {
		if space := m.search.trie.getChild(current, ' '); space != noNode {
			m.consumeRun(space, index+1, isLiteral)
		}
	}
}

func (m *matcher) allowRuns(last int) {
	if m.isAllowed == nil {
		m.isAllowed = make([]bool, len(m.runs))
	}
	for index := m.first; index <= last; index++ {
		m.isAllowed[index] = true
	}
}

// extendToWords moves both ends of each match outward to the nearest gap.
func extendToWords(matches []match, runs []run) {
	if len(matches) == 0 {
		return
	}
	wordFirst, wordLast := make([]int, len(runs)), make([]int, len(runs))
	for index := range runs {
		wordFirst[index] = index
		if runs[index].gap == gapNone {
			wordFirst[index] = wordFirst[index-1]
		}
		wordLast[wordFirst[index]] = index
	}
	for index, match := range matches {
		matches[index].first = wordFirst[match.first]
		matches[index].last = wordLast[wordFirst[match.last]]
	}
}

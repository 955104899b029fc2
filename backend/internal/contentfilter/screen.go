package contentfilter

// Screen returns the results of Mask and Classify. It scans most texts once for both.
func Screen(text string, level Level, locales ...string) (masked string, verdict Verdict) {
	references, searches := findReferences(text), selectSearches(locales)
	scanned := scanText(text, references, searches)
	verdict = classifyMatches(scanned, references, searches)
	if links := removeBareNames(text, references); len(links) < len(references) {
		scanned = scanText(text, links, searches)
	}
	return maskMatches(scanned, level), verdict
}

// scan holds the list entries that occur in a text.
type scan struct {
	text    string
	runs    []run
	matches []match
}

// scanText searches the parts of text that lie outside references.
func scanText(text string, references []reference, searches []search) scan {
	runs := splitRuns(text, references)
	return scan{text: text, runs: runs, matches: findMatches(runs, searches)}
}

func (s scan) mergeCues() cueSet {
	var cues cueSet
	for _, match := range s.matches {
		cues |= match.cues
	}
	return cues
}

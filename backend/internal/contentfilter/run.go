package contentfilter

import (
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// gap describes what separates a run from the previous run. Stronger gaps have greater values.
type gap uint8

const (
	gapNone     gap = iota
	gapOptional     // A word can end here or continue: "a_b", "a!b", "a b c", unspaced scripts.
	gapWord         // A word ends here, and a phrase can continue.
	gapSentence     // A phrase ends here.
)

// run is one normalized character and its consecutive repetitions.
type run struct {
	start, end int  // Byte offsets in the text.
	count      int  // Number of repetitions.
	letter     rune // Lowercase, with accents.
	base       rune // Lowercase, without accents.
	script     script
	gap        gap
	// isSubstitute states that the character can stand for its look-alikes in this word.
	isSubstitute bool
}

// canStartWord is false inside a word, which includes a symbol that follows a letter: "cl@ss".
func (r *run) canStartWord() bool {
	return r.gap > gapOptional || r.gap == gapOptional && r.script != scriptSymbol
}

// maxDecompositionBytes limits the work on ligatures such as "ﷺ", whose NFKC form has 18 characters.
const maxDecompositionBytes = 9

type runSplitter struct {
	runs    []run
	nextGap gap
}

// splitRuns normalizes the parts of text that lie outside references.
func splitRuns(text string, references []reference) []run {
	splitter := runSplitter{runs: make([]run, 0, utf8.RuneCountInString(text))}
	offset := 0
	for _, reference := range references {
		splitter.addRange(text, offset, reference.start)
		offset = reference.end
	}
	splitter.addRange(text, offset, len(text))
	analyzeWords(splitter.runs)
	return splitter.runs
}

// addRange adds the NFKC form of text[start:end], one normalization segment at a time so that
// every run keeps its offsets in text.
func (s *runSplitter) addRange(text string, start, end int) {
	s.nextGap = gapSentence
	for start < end {
		character, size := measureNormalizedCharacter(text[start:end])
		if size > 0 {
			s.addCharacter(character, start, start+size)
		} else {
			size = norm.NFKC.NextBoundaryInString(text[start:end], true)
			s.addSegment(text[start:start+size], start)
		}
		start += size
	}
}

func (s *runSplitter) addSegment(segment string, start int) {
	normalized := segment
	if len(norm.NFKC.PropertiesString(segment).Decomposition()) <= maxDecompositionBytes {
		normalized = norm.NFKC.String(segment)
	}
	for _, character := range normalized {
		s.addCharacter(character, start, start+len(segment))
	}
}

func (s *runSplitter) addCharacter(character rune, start, end int) {
	info := getCharacterInfo(character)
	if info.isIgnorable {
		return
	}
	letter, script := info.letter, info.script
	if script == scriptNone {
		s.nextGap = max(s.nextGap, getSeparatorGap(letter))
		return
	}
	if len(s.runs) > 0 && s.nextGap == gapNone {
		previous := &s.runs[len(s.runs)-1]
		if previous.letter == letter {
			previous.count++
			previous.end = end
			return
		}
		if (previous.script|script)&(scriptUnspaced|scriptSymbol) != 0 {
			s.nextGap = gapOptional
		}
	}
	s.runs = append(s.runs, run{
		start: start, end: end, count: 1,
		letter: letter, base: info.base, script: script, gap: s.nextGap,
	})
	s.nextGap = gapNone
}

func getSeparatorGap(separator rune) gap {
	switch {
	case separator == '_':
		return gapOptional
	case isMarkdownMarker(separator):
		return gapNone
	case separator == '.', separator == '?', separator == '\n', separator == '。':
		return gapSentence
	default:
		return gapWord
	}
}

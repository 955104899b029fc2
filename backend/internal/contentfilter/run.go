package contentfilter

import (
	"math/bits"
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
	start, end int    // Byte offsets in the text.
	count      int    // Number of repetitions.
	lookalikes string // Other letters that the character can stand for in its word.
	letter     rune   // Lowercase, with accents.
	base       rune   // Lowercase, without accents.
	script     script
	gap        gap
}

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
	var segment []byte
	for start < end {
		next := start + 1
		if text[start] < utf8.RuneSelf && (next == end || text[next] < utf8.RuneSelf) {
			s.addCharacter(rune(text[start]), start, next)
		} else {
			next = start + norm.NFKC.NextBoundaryInString(text[start:end], true)
			segment = norm.NFKC.AppendString(segment[:0], text[start:next])
			for _, character := range string(segment) {
				s.addCharacter(character, start, next)
			}
		}
		start = next
	}
}

func (s *runSplitter) addCharacter(character rune, start, end int) {
	if isIgnorable(character) {
		return
	}
	letter := foldCase(character)
	script := getScript(letter)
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
		letter: letter, base: removeAccents(letter), script: script, gap: s.nextGap,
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

// analyzeWords applies the rules that depend on a whole word.
func analyzeWords(runs []run) {
	wasSingleLetter := false
	for first := 0; first < len(runs); {
		end := first + 1
		for end < len(runs) && runs[end].gap < gapWord {
			end++
		}
		word := runs[first:end]
		assignLookalikes(word)
		separateTrailingDigits(word)

		// Consecutive single letters can spell a word: "w o r d", "w.o.r.d".
		isSingleLetter := word[0].count == 1 && (len(word) == 1 || word[1].script == scriptSymbol)
		if isSingleLetter && wasSingleLetter {
			word[0].gap = gapOptional
		}
		wasSingleLetter = isSingleLetter
		first = end
	}
}

// assignLookalikes lets digits and symbols stand for letters unless word is a number ("455",
// "45s"), and lets letters stand for those of another script only if word mixes scripts.
func assignLookalikes(word []run) {
	var scripts script
	leadingDigitCount := 0
	for _, run := range word {
		scripts |= run.script
		if scripts == scriptDigit {
			leadingDigitCount += run.count
		}
	}
	letterScriptCount := bits.OnesCount8(uint8(scripts & scriptAnyLetter &^ scriptUnspaced))
	if letterScriptCount == 0 || leadingDigitCount > 1 {
		return
	}
	for index, run := range word {
		if letterScriptCount > 1 || run.script&scriptAnyLetter == 0 {
			word[index].lookalikes = lookalikes[run.base]
		}
	}
}

// separateTrailingDigits lets a word end before its numeric suffix: "word123".
func separateTrailingDigits(word []run) {
	index := len(word)
	for index > 0 && word[index-1].script == scriptDigit {
		index--
	}
	if index < len(word) {
		word[index].gap = max(word[index].gap, gapOptional)
	}
}

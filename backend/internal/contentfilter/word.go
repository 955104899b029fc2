package contentfilter

import "math/bits"

// analyzeWords applies the rules that depend on a whole word.
func analyzeWords(runs []run) {
	wasSingleLetter := false
	for first := 0; first < len(runs); {
		end := first + 1
		for end < len(runs) && runs[end].gap < gapWord {
			end++
		}
		word := runs[first:end]
		markSubstitutes(word)
		separateTrailingDigits(word)

		// Consecutive single letters can spell a word: "w o r d", "w.o.r.d!".
		isSingleLetter := word[0].count == 1 && (len(word) == 1 || word[1].script == scriptSymbol)
		if isSingleLetter && wasSingleLetter {
			word[0].gap = gapOptional
		}
		wasSingleLetter = isSingleLetter
		first = end
	}
}

// markSubstitutes lets digits and symbols stand for letters unless word is a number ("455",
// "45s"), and lets letters stand for those of another script only if word mixes scripts.
func markSubstitutes(word []run) {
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
		word[index].isSubstitute = letterScriptCount > 1 || run.script&scriptAnyLetter == 0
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

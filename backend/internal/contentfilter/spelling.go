package contentfilter

import "slices"

// spelling holds the distinctions of a language that normalization must keep.
type spelling struct {
	letters []rune // Accented letters that are separate letters: "cono" is not "coño".
	doubles []rune // Letters whose doubling makes another word: "kuusi" is not "kusi".
}

// getKey returns the trie letter of run, which keeps its accents only if they are distinctive.
func (s *spelling) getKey(run *run) rune {
	if run.letter != run.base && slices.Contains(s.letters, run.letter) {
		return run.letter
	}
	return run.base
}

// isElongation reports whether count repetitions of letter can stand for fewer.
func (s *spelling) isElongation(letter rune, count int) bool {
	return count > 2 || !slices.Contains(s.doubles, letter)
}

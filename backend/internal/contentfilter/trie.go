package contentfilter

// node is a node of a trie whose edges are letters, with a space between the words of a phrase.
type node struct {
	edges      []edge
	wordCues   cueSet // Cues of the entries that end here and require the word to end.
	prefixCues cueSet // Cues of the entries that end here with a wildcard.
}

type edge struct {
	letter rune
	child  *node
}

// getChild returns nil if n has no edge for letter.
func (n *node) getChild(letter rune) *node {
	for _, edge := range n.edges {
		if edge.letter == letter {
			return edge.child
		}
	}
	return nil
}

func (n *node) ensureChild(letter rune) *node {
	child := n.getChild(letter)
	if child == nil {
		child = &node{}
		n.edges = append(n.edges, edge{letter: letter, child: child})
	}
	return child
}

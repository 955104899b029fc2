package contentfilter

// trie stores entries letter by letter, with a space between the words of a phrase. Nodes refer to
// each other by index, so that the garbage collector has no pointers to scan.
type trie []node

// nodeIndex is an index in a trie.
type nodeIndex int32

const (
	rootNode nodeIndex = 0
	// noNode can equal rootNode because the root is no node's child or sibling.
	noNode nodeIndex = 0
)

type node struct {
	wordCues    cueSet // Cues of the entries that end here and require the word to end.
	prefixCues  cueSet // Cues of the entries that end here with a wildcard.
	letter      rune
	firstChild  nodeIndex
	nextSibling nodeIndex
}

func newTrie() trie {
	return trie{rootNode: {}}
}

// getChild returns noNode if parent has no child for letter.
func (t trie) getChild(parent nodeIndex, letter rune) nodeIndex {
	child := t[parent].firstChild
	for child != noNode && t[child].letter != letter {
		child = t[child].nextSibling
	}
	return child
}

func (t *trie) ensureChild(parent nodeIndex, letter rune) nodeIndex {
	child := t.getChild(parent, letter)
	if child == noNode {
		child = nodeIndex(len(*t))
		*t = append(*t, node{letter: letter, nextSibling: (*t)[parent].firstChild})
		(*t)[parent].firstChild = child
	}
	return child
}

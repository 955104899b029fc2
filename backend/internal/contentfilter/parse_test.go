package contentfilter

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAlternativesExpandToEveryCombination(t *testing.T) {
	assert.ElementsMatch(t, []string{"a c", "b c", "a cs", "b cs"}, expandAlternatives("(a|b) c(|s)"))
}

func TestAMalformedListNamesItsLine(t *testing.T) {
	for _, source := range []string{"\n[unknown]", "\nword", "[mild]\nword(s", "[mild]\nword,,other"} {
		_, err := parseList(source)
		require.ErrorContains(t, err, "line 2", source)
	}
}

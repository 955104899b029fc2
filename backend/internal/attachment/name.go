package attachment

import (
	"path"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"fivestack/backend/internal/api"
)

const (
	maxNameLength      = 255
	maxExtensionLength = 16
	defaultName        = "file"
)

// normalizeName returns the last element of a path as a one-line name that keeps its extension.
func normalizeName(input string) (string, error) {
	if err := api.CheckText([]byte(input)); err != nil {
		return "", err
	}
	name := norm.NFC.String(input[strings.LastIndexAny(input, `/\`)+1:])
	// A direction override would let a name display a false extension.
	name = api.CollapseSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, name))
	if strings.Trim(api.TrimInvisible(name), ".") == "" {
		return defaultName, nil
	}
	if characters := []rune(name); len(characters) > maxNameLength {
		extension := []rune(path.Ext(name))
		if len(extension) > maxExtensionLength {
			extension = nil
		}
		name = string(characters[:maxNameLength-len(extension)]) + string(extension)
	}
	return name, nil
}

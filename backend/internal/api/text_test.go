package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
)

func TestCheckJSONTextAcceptsValidText(t *testing.T) {
	for _, document := range []string{
		`"🎮"`, `"\ud83c\udfae"`, `"\uD83C\uDFAE\ud83c\udfae"`, `"\ufffd"`, `"\\u0000"`, `"\\ud83c"`, `"\"\n"`, `\`, `\u00`,
	} {
		assert.NoError(t, api.CheckJSONText([]byte(document)), document)
	}
}

func TestCheckJSONTextNamesCause(t *testing.T) {
	for document, expected := range map[string]string{
		"\"\x00\"":             "NUL",
		`"\u0000"`:             "NUL",
		`"\\\u0000"`:           "NUL",
		`"\ud83c\udfae\u0000"`: "NUL",
		"\"\xff\"":             "UTF-8",
		"\"\xed\xa0\xbc\"":     "UTF-8",
		`"\ud83c"`:             "surrogate",
		`"\udfae\ud83c"`:       "surrogate",
		`"\ud83c\u0041"`:       "surrogate",
		`\ud83c`:               "surrogate",
	} {
		assert.ErrorContains(t, api.CheckJSONText([]byte(document)), expected, document)
	}
}

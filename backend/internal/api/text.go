package api

import (
	"bytes"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf16"
	"unicode/utf8"
)

// MaxPayloadBytes limits a request body and a socket frame.
const MaxPayloadBytes = 256 << 10

// The values of the Limits schema.
const (
	MaxPlayerNameLength = int(LimitsPlayerNameLengthMaxPlayerNameLength)
	MaxVoiceRoomSize    = int(LimitsVoiceRoomSizeMaxVoiceRoomSize)
	MaxMessageLength    = int(LimitsMessageLengthMaxMessageLength)
	MaxServerNameLength = int(LimitsServerNameLengthMaxServerNameLength)
	MinUsernameLength   = int(LimitsUsernameMinLengthMinUsernameLength)
	MaxUsernameLength   = int(LimitsUsernameMaxLengthMaxUsernameLength)
)

const unicodeEscapeLength = len(`\u0000`)

var (
	errInvalidUTF8   = NewError(ErrorCodeInvalidText, "text is not valid UTF-8")
	errNUL           = NewError(ErrorCodeInvalidText, "text contains a NUL character")
	errLoneSurrogate = NewError(ErrorCodeInvalidText, "text contains an unpaired surrogate")
)

// CheckText rejects text that PostgreSQL cannot store.
func CheckText(text []byte) error {
	if !utf8.Valid(text) {
		return errInvalidUTF8
	}
	if bytes.IndexByte(text, 0) >= 0 {
		return errNUL
	}
	return nil
}

// CheckJSONText applies CheckText to an undecoded JSON document and to its \u escapes. It must
// precede decoding, because encoding/json silently replaces invalid text with U+FFFD.
func CheckJSONText(document []byte) error {
	if err := CheckText(document); err != nil {
		return err
	}
	for index := 0; index < len(document); index++ {
		if document[index] != '\\' {
			continue
		}
		unit, ok := parseUnicodeEscape(document[index:])
		switch {
		case !ok:
			index++ // The escaped character can be another backslash.
		case unit == 0:
			return errNUL
		case utf16.IsSurrogate(unit):
			index += unicodeEscapeLength
			low, _ := parseUnicodeEscape(document[index:])
			if utf16.DecodeRune(unit, low) == unicode.ReplacementChar {
				return errLoneSurrogate
			}
		}
	}
	return nil
}

func parseUnicodeEscape(text []byte) (rune, bool) {
	if len(text) < unicodeEscapeLength || !bytes.HasPrefix(text, []byte(`\u`)) {
		return 0, false
	}
	unit, err := strconv.ParseUint(string(text[2:unicodeEscapeLength]), 16, 16)
	return rune(unit), err == nil
}

// IsInvisible reports whether character is white space or a format character, such as the
// zero-width and direction marks that pasted text often carries.
func IsInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// TrimInvisible removes the leading and trailing invisible characters of an identifier.
func TrimInvisible(text string) string {
	return strings.TrimFunc(text, IsInvisible)
}

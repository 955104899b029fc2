package api

import (
	"bytes"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
)

// The values of the CommunityLimits schema.
const (
	MaxNameLength        = int(CommunityLimitsNameLengthMax)
	MaxTopicLength       = int(CommunityLimitsTopicLengthMax)
	MaxNicknameLength    = int(CommunityLimitsNicknameLengthMax)
	MaxReasonLength      = int(CommunityLimitsReasonLengthMax)
	MaxButtonLabelLength = int(CommunityLimitsButtonLabelLengthMax)
	MaxMuteDays          = int(CommunityLimitsMuteDaysMax)
)

// The values of the MessagingLimits schema.
const (
	MaxAttachmentsPerMessage = int(MessagingLimitsAttachmentsPerMessageMax)
	MaxImagePixels           = int(MessagingLimitsImagePixelsMax)
	MaxEmojiPerMessage       = int(MessagingLimitsEmojiPerMessageMax)
	MaxMentionCount          = int(MessagingLimitsMentionCountMax)
)

// The limits of one server.
const (
	MaxChannels            = 500
	MaxCategories          = 500
	MaxRoles               = 250
	MaxOverridesPerChannel = 1000
)

// CollapseSpace trims input and replaces each run of white space and control characters with one space.
func CollapseSpace(input string) string {
	words := strings.FieldsFunc(input, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}

// NormalizeName returns a one-line name of 1 to maxLength code points, or fails with code.
func NormalizeName(input string, maxLength int, code ErrorCode) (string, error) {
	name := CollapseSpace(input)
	if TrimInvisible(name) == "" || utf8.RuneCountInString(name) > maxLength {
		return "", NewLimitError(code, "name must have 1 to %d code points", maxLength)
	}
	return name, nil
}

// NormalizeOptionalText trims multi-line text, and returns nil when nothing visible remains. It
// fails with code past maxLength code points.
func NormalizeOptionalText(input *string, maxLength int, code ErrorCode) (*string, error) {
	if input == nil || TrimInvisible(*input) == "" {
		return nil, nil
	}
	text := strings.TrimSpace(strings.ReplaceAll(*input, "\r\n", "\n"))
	if utf8.RuneCountInString(text) > maxLength {
		return nil, NewLimitError(code, "text exceeds %d code points", maxLength)
	}
	return &text, nil
}

// NormalizeSearch returns the lowercase form of a Search parameter. An absent one is empty.
func NormalizeSearch(input *string) (string, error) {
	if input == nil {
		return "", nil
	}
	if err := CheckText([]byte(*input)); err != nil {
		return "", err
	}
	return strings.ToLower(CollapseSpace(strings.TrimPrefix(TrimInvisible(*input), "@"))), nil
}

// RequireSameIDs fails with order_outdated unless requested is a permutation of current.
func RequireSameIDs(requested, current []uuid.UUID) error {
	sortIDs := func(ids []uuid.UUID) []uuid.UUID {
		return slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	}
	if !slices.Equal(sortIDs(requested), sortIDs(current)) {
		return NewError(ErrorCodeOrderOutdated, "order must list each current id exactly once")
	}
	return nil
}

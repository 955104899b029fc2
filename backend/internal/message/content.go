package message

import (
	"strings"
	"unicode/utf8"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

func normalizeContent(input string, canBeEmpty bool) (string, error) {
	// Only white space is trimmed: some emoji, such as subdivision flags, end in a format character.
	content := strings.TrimSpace(strings.ReplaceAll(input, "\r\n", "\n"))
	if api.TrimInvisible(content) == "" {
		if canBeEmpty {
			return "", nil
		}
		return "", api.NewError(api.ErrorCodeMessageEmpty, "content has no visible character")
	}
	if utf8.RuneCountInString(content) > api.MaxMessageLength {
		return "", api.NewLimitError(api.ErrorCodeMessageTooLong, "content exceeds %d code points", api.MaxMessageLength)
	}
	return content, nil
}

func convertMessage(stored database.Message, author api.User) api.Message {
	return api.Message{
		Call:       decodeCallEntry(stored.Call),
		ID:         stored.ID,
		ChannelID:  stored.ChannelID,
		Sequence:   stored.Sequence,
		Revision:   stored.Revision,
		ClientID:   stored.ClientID,
		Author:     author,
		Content:    stored.Content,
		Components: DecodeComponents(stored),
		Filtered:   stored.Filtered,
		CreatedAt:  stored.CreatedAt,
		EditedAt:   stored.EditedAt,
		DeletedAt:  stored.DeletedAt,
	}
}

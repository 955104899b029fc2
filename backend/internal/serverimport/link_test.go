package serverimport

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
)

func getErrorCode(err error) api.ErrorCode {
	if failure, ok := errors.AsType[*api.Error](err); ok {
		return failure.Code
	}
	return ""
}

func TestPastedLinkGivesItsCode(t *testing.T) {
	for _, input := range []string{
		"https://discord.new/aB3_x-9", "discord.new/aB3_x-9/", "HTTP://Discord.New/aB3_x-9?utm=1#top", "aB3_x-9",
		"https://www.discord.com/template/aB3_x-9", "canary.discordapp.com/template/aB3_x-9", "<https://discord.new/aB3_x-9>",
		"\ufeff aB3_x-9\r\n", "Use this:\nhttps://discord.new/\u200baB3_x-9.", "discord.gg/x or “discord.new/aB3_x-9”",
	} {
		code, err := extractCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, "aB3_x-9", code, input)
	}
}

func TestInviteLinkHasItsOwnError(t *testing.T) {
	for _, input := range []string{"https://discord.gg/abc", "discord.com/invite/abc", "join www.discordapp.com/invite/abc"} {
		_, err := extractCode(input)

		assert.Equal(t, api.ErrorCodeTemplateLinkIsInvite, getErrorCode(err), input)
	}
}

func TestOtherTextIsInvalid(t *testing.T) {
	for _, input := range []string{
		"", "two words", "discord.new/", "https://example.com/discord.new/abc", "https://notdiscord.new/abc",
		"https://discord.new.example.com/abc", "discord.new/../users", "discord.new/" + strings.Repeat("a", 256),
	} {
		_, err := extractCode(input)

		assert.Equal(t, api.ErrorCodeTemplateLinkInvalid, getErrorCode(err), input)
	}
}

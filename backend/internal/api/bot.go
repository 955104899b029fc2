package api

import "github.com/google/uuid"

// The values of the BotLimits schema.
const (
	MaxBotNameLength            = int(BotLimitsBotNameLengthMax)
	MaxBotDescriptionLength     = int(BotLimitsBotDescriptionLengthMax)
	MaxBotsPerOwner             = int(BotLimitsBotsPerOwnerMax)
	MaxBotsPerServer            = int(BotLimitsBotsPerServerMax)
	MaxCommandNameLength        = int(BotLimitsCommandNameLengthMax)
	MaxCommandDescriptionLength = int(BotLimitsCommandDescriptionLengthMax)
	MaxCardTitleLength          = int(BotLimitsCardTitleLengthMax)
	MaxCardFieldCount           = int(BotLimitsCardFieldCountMax)
	MaxCardFieldLength          = int(BotLimitsCardFieldLengthMax)
	MaxComponentLabelLength     = int(BotLimitsComponentLabelLengthMax)
	MaxButtonCount              = int(BotLimitsButtonCountMax)
	MaxMenuOptionCount          = int(BotLimitsMenuOptionCountMax)
	MaxFlowBlockCount           = int(BotLimitsFlowBlockCountMax)
	MaxFlowTextLength           = int(BotLimitsFlowTextLengthMax)
	MaxKeywordCount             = int(BotLimitsKeywordCountMax)
	MaxKeywordLength            = int(BotLimitsKeywordLengthMax)
)

// GetRateSubject returns the subject of the caller's rate limits in a server. A bot is counted per
// server, so that one server cannot use up what the bot may do in the others.
func (c Caller) GetRateSubject(serverID uuid.UUID) string {
	if c.Appearance.IsBot {
		return c.UserID.String() + ":" + serverID.String()
	}
	return c.UserID.String()
}

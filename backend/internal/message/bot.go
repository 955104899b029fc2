package message

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// DecodeComponents returns nil for a message without components.
func DecodeComponents(stored database.Message) (components *api.MessageComponents) {
	if stored.Components != nil {
		_ = json.Unmarshal(stored.Components, &components) // Only encodeComponents writes the column.
	}
	return components
}

func encodeComponents(components *api.MessageComponents) []byte {
	if components.IsEmpty() {
		return nil
	}
	encoded, _ := json.Marshal(components) // The type holds only text and booleans.
	return encoded
}

func normalizeComponents(channel permission.Channel, components *api.MessageComponents) error {
	if components.IsEmpty() {
		return nil
	}
	if !channel.Viewer.IsBot {
		return api.NewError(api.ErrorCodeForbidden, "only a bot can send components")
	}
	return components.Normalize()
}

// announceToFlows costs nothing in a server without keyword flows.
func (s *Service) announceToFlows(ctx context.Context, channel permission.Channel, stored database.Message) {
	if author := channel.Viewer; author.HasKeywordFlows && !author.IsBot && !stored.Filtered {
		s.OnKeywordCandidate(ctx, stored.ID)
	}
}

// BuildPrivateReply checks and filters a bot's reply like a message. The reply is not stored, so one
// that the classifier would hold is refused.
func (s *Service) BuildPrivateReply(
	ctx context.Context, bot api.Caller, channelID uuid.UUID, content string, card *api.Card,
) (api.PrivateReply, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, bot.UserID, channelID)
	if err != nil {
		return api.PrivateReply{}, err
	}
	if err := channel.Viewer.RequireUnmuted(); err != nil {
		return api.PrivateReply{}, err
	}
	screened, err := screenContent(channel, content, &api.MessageComponents{Card: card}, 0)
	if err != nil {
		return api.PrivateReply{}, err
	}
	if screened.verdict.IsHeld() {
		return api.PrivateReply{}, api.NewError(api.ErrorCodeMessageHeld, "the content filter refused the private reply")
	}
	return api.PrivateReply{
		ID: uuid.New(), ChannelID: channelID, Author: bot.ToUser(), Content: screened.masked, Card: card, CreatedAt: s.Clock.Now(),
	}, nil
}

package message

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// searchCursor is the sort key of the last result of a page.
type searchCursor struct {
	CreatedAt time.Time
	Sequence  int64
	ID        uuid.UUID
}

// SearchServer searches the channels of a server that the caller can view.
func (s *Service) SearchServer(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, query string, cursor *string,
) (api.MessagePage, error) {
	member, err := s.Permissions.GetMember(ctx, caller.UserID, serverID)
	if err != nil {
		return api.MessagePage{}, err
	}
	channels, err := s.Permissions.ListChannels(ctx, member)
	if err != nil {
		return api.MessagePage{}, err
	}
	channelIDs := api.ConvertAll(channels, func(channel permission.Channel) uuid.UUID { return channel.ID })
	return s.searchChannels(ctx, caller, serverID, channelIDs, query, cursor)
}

// SearchChannel searches one channel, with or without a server.
func (s *Service) SearchChannel(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, query string, cursor *string,
) (api.MessagePage, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.MessagePage{}, err
	}
	return s.searchChannels(ctx, caller, channel.ServerID, []uuid.UUID{channelID}, query, cursor)
}

func (s *Service) searchChannels(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, channelIDs []uuid.UUID, query string, cursor *string,
) (page api.MessagePage, err error) {
	if err := api.CheckText([]byte(query)); err != nil {
		return page, err
	}
	before, err := parseSearchCursor(cursor)
	if err != nil {
		return page, err
	}
	if err := s.SearchLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return page, err
	}

	var found []database.Message
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		folded, err := tx.FoldText(ctx, query)
		patterns := createPatterns(folded)
		if err != nil || len(patterns) == 0 {
			return err
		}
		// A rare word needs the trigram index and a common one the time index, so no plan is reused.
		if err := tx.ForceCustomPlans(ctx); err != nil {
			return err
		}
		found, err = tx.SearchMessages(ctx, database.SearchMessagesParams{
			ChannelIDs: channelIDs, Patterns: patterns, RowLimit: api.PageRowLimit,
			IndexedPattern: slices.MaxFunc(patterns, func(a, b string) int { return len(a) - len(b) }),
			BeforeTime:     before.CreatedAt, BeforeSequence: before.Sequence, BeforeID: before.ID,
		})
		return err
	})
	if err != nil {
		return page, fmt.Errorf("search messages: %w", err)
	}

	if len(found) > api.PageSize {
		found = found[:api.PageSize]
		last := found[api.PageSize-1]
		encoded, err := json.Marshal(searchCursor{CreatedAt: last.CreatedAt, Sequence: last.Sequence, ID: last.ID})
		if err != nil {
			return page, fmt.Errorf("encode cursor: %w", err)
		}
		page.NextCursor = new(base64.RawURLEncoding.EncodeToString(encoded))
	}
	page.Items, err = s.describePage(ctx, caller, serverID, found)
	return page, err
}

// createPatterns returns one LIKE pattern per word of query.
func createPatterns(query string) []string {
	var patterns []string
	for word := range strings.FieldsSeq(query) {
		if word = api.TrimInvisible(word); word != "" {
			patterns = append(patterns, "%"+likeEscaper.Replace(word)+"%")
		}
	}
	return patterns
}

func parseSearchCursor(cursor *string) (searchCursor, error) {
	parsed := searchCursor{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	if cursor == nil {
		return parsed, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &parsed) != nil {
		return parsed, api.NewError(api.ErrorCodeInvalidRequest, "cursor is not the nextCursor of a page")
	}
	return parsed, nil
}

package message

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// window selects the messages on both sides of a boundary: olderCount of those whose sequence is
// below it, and newerCount of the others.
type window struct {
	boundary               int64
	olderCount, newerCount int
}

// List returns one page of a channel's messages, newest first.
func (s *Service) List(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, params api.ListMessagesParams,
) (api.MessagePage, error) {
	channel, err := s.Permissions.GetTextChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return api.MessagePage{}, err
	}
	selected, err := s.resolveWindow(ctx, caller, channelID, params)
	if err != nil {
		return api.MessagePage{}, err
	}

	// Each query asks for one extra row, which shows that a further page exists.
	var page api.MessagePage
	older, err := s.DB.ListOlderMessages(ctx, database.ListOlderMessagesParams{
		ChannelID: channelID, ViewerID: caller.UserID, BeforeSequence: selected.boundary, RowLimit: int32(selected.olderCount + 1),
	})
	if err != nil {
		return page, fmt.Errorf("list older messages: %w", err)
	}
	if len(older) > selected.olderCount {
		older = older[:selected.olderCount]
		page.NextCursor = formatCursor(selected.boundary)
		if len(older) > 0 {
			page.NextCursor = formatCursor(older[len(older)-1].Sequence)
		}
	}
	var newer []database.Message
	if selected.newerCount > 0 {
		newer, err = s.DB.ListNewerMessages(ctx, database.ListNewerMessagesParams{
			ChannelID: channelID, ViewerID: caller.UserID, AfterSequence: selected.boundary - 1, RowLimit: int32(selected.newerCount + 1),
		})
		if err != nil {
			return page, fmt.Errorf("list newer messages: %w", err)
		}
	}
	if len(newer) > selected.newerCount {
		newer = newer[:selected.newerCount]
		page.NewerCursor = formatCursor(newer[len(newer)-1].Sequence)
	}
	slices.Reverse(newer)
	page.Items, err = s.describePage(ctx, caller, channel.ServerID, append(newer, older...))
	return page, err
}

func (s *Service) resolveWindow(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, params api.ListMessagesParams,
) (window, error) {
	switch {
	case params.After == nil && params.Around == nil:
		sequence, err := api.ParseCursor(params.Cursor)
		return window{boundary: sequence, olderCount: api.PageSize}, err
	case params.Cursor == nil && params.Around == nil:
		sequence, err := api.ParseCursor(params.After)
		return window{boundary: sequence + 1, newerCount: api.PageSize}, err
	case params.Cursor == nil && params.After == nil:
		anchor, err := s.getStored(ctx, caller, channelID, *params.Around)
		return window{boundary: anchor.Sequence + 1, olderCount: api.PageSize / 2, newerCount: api.PageSize / 2}, err
	default:
		return window{}, api.NewError(api.ErrorCodeInvalidRequest, "give at most one of cursor, after and around")
	}
}

func formatCursor(sequence int64) *string {
	return new(strconv.FormatInt(sequence, 10))
}

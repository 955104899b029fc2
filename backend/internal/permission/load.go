package permission

import (
	"context"

	"github.com/google/uuid"

	"fivestack/backend/internal/batch"
	"fivestack/backend/internal/database"
)

type accessKey struct{ userID, channelID uuid.UUID }

type accessRow = database.ListRequestedChannelAccessRow

// loadChannelAccess returns nil unless the user is a member of the channel's server. Concurrent
// calls share a query, and nothing is cached.
func (s *Service) loadChannelAccess(ctx context.Context, key accessKey) (*accessRow, error) {
	if s.accessLoads != nil {
		return s.accessLoads.Do(ctx, key)
	}
	rows, err := s.listChannelAccess(ctx, []accessKey{key})
	return rows[0], err
}

func (s *Service) listChannelAccess(ctx context.Context, keys []accessKey) ([]*accessRow, error) {
	var requested database.ListRequestedChannelAccessParams
	for _, key := range keys {
		requested.UserIDs = append(requested.UserIDs, key.userID)
		requested.ChannelIDs = append(requested.ChannelIDs, key.channelID)
	}
	rows, err := s.db.ListRequestedChannelAccess(ctx, requested)
	return batch.MatchRows(keys, rows, func(row *accessRow) accessKey {
		return accessKey{userID: row.MemberAccess.UserID, channelID: row.ChannelAccess.ID}
	}), err
}

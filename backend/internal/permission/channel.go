package permission

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// Overrides returns the channel's overrides.
func (c Channel) Overrides() []Override {
	return newChannelRules(c.ChannelAccess).overrides
}

// Require returns a muted error when a mute withdraws name, and forbidden when the member lacks it.
func (c Channel) Require(name api.Permission) error {
	if withdrawnByMute.Has(name) {
		if err := c.Viewer.RequireUnmuted(); err != nil {
			return err
		}
	}
	if api.ChannelType(c.Type) == api.ChannelTypeDm && directTextPermissions.Has(name) && !c.Permissions.Has(name) {
		return ErrUserUnavailable
	}
	return c.Permissions.Require(name)
}

// GetSlowModeInterval returns the time that the member must leave between messages, which can be 0.
func (c Channel) GetSlowModeInterval() time.Duration {
	if c.Permissions.Has(api.PermissionManageMessages) {
		return 0
	}
	return time.Duration(c.SlowModeSec) * time.Second
}

// Describe returns the API form of the channel, without NextSendAt.
func (c Channel) Describe() api.Channel {
	return api.Channel{
		ID:          c.ID,
		CategoryID:  c.CategoryID,
		Type:        api.ChannelType(c.Type),
		Name:        c.Name,
		Topic:       c.Topic,
		SlowModeSec: c.SlowModeSec,
		IsPrivate:   c.IsPrivate,
		Permissions: c.Permissions.ToNames(),
	}
}

// ListNextSendTimes returns, for those of channels where slow mode makes the user wait, the time
// of the next allowed message.
func (s *Service) ListNextSendTimes(
	ctx context.Context, userID uuid.UUID, channels ...Channel,
) (map[uuid.UUID]*time.Time, error) {
	intervals := map[uuid.UUID]time.Duration{}
	for _, channel := range channels {
		if interval := channel.GetSlowModeInterval(); interval > 0 {
			intervals[channel.ID] = interval
		}
	}
	nextTimes := map[uuid.UUID]*time.Time{}
	if len(intervals) == 0 {
		return nextTimes, nil
	}
	rows, err := s.db.ListLastSendTimes(ctx, database.ListLastSendTimesParams{
		AuthorID: userID, ChannelIDs: slices.Collect(maps.Keys(intervals)),
	})
	if err != nil {
		return nil, fmt.Errorf("list last send times: %w", err)
	}
	for _, row := range rows {
		if nextTime := row.CreatedAt.Add(intervals[row.ChannelID]); nextTime.After(s.clock.Now()) {
			nextTimes[row.ChannelID] = &nextTime
		}
	}
	return nextTimes, nil
}

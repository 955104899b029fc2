package message

import (
	"context"
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
)

// storeMessage inserts a message unless slow mode rejects it. Under slow mode it first takes the
// channel's row lock, so that of several concurrent sends only the first passes.
func (s *Service) storeMessage(
	ctx context.Context, channel permission.Channel, params database.CreateMessageParams,
) (stored database.Message, err error) {
	if channel.GetSlowModeInterval() == 0 {
		stored, err = s.DB.CreateMessage(ctx, params)
	} else {
		err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
			if err := tx.LockChannel(ctx, channel.ID); err != nil {
				return err
			}
			nextSendTimes, err := s.Permissions.WithTx(tx).ListNextSendTimes(ctx, params.AuthorID, channel)
			if err != nil {
				return err
			}
			// The insert precedes the rejection, so that a concurrent retry is reported as a duplicate.
			if stored, err = tx.CreateMessage(ctx, params); err != nil {
				return err
			}
			if nextSendAt := nextSendTimes[channel.ID]; nextSendAt != nil {
				return newSlowModeError(s.Clock.Until(*nextSendAt))
			}
			return nil
		})
	}
	if database.IsNoRows(err) {
		return stored, api.NewError(api.ErrorCodeNotFound, "channel not found") // It was just deleted.
	}
	return stored, err
}

func newSlowModeError(remaining time.Duration) error {
	err := api.NewError(api.ErrorCodeSlowMode, "slow mode allows the next message after %s", remaining)
	err.RetryAfterMs = new(max(int(remaining.Milliseconds()), 1))
	return err
}

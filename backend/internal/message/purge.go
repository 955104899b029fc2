package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/database"
)

// PurgeTask is the type of the periodic task that deletes the long histories of deleted channels.
const PurgeTask = "message:purge"

const purgeBatchSize = 5000

func (s *Service) purgeDeletedChannels(ctx context.Context) error {
	channelIDs, err := s.DB.ListDeletedChannelIDs(ctx)
	if err != nil {
		return fmt.Errorf("list deleted channels: %w", err)
	}
	for _, channelID := range channelIDs {
		if err := s.purgeChannel(ctx, channelID); err != nil {
			return fmt.Errorf("purge channel %s: %w", channelID, err)
		}
	}
	return nil
}

func (s *Service) purgeChannel(ctx context.Context, channelID uuid.UUID) error {
	for {
		rowCount, err := s.DB.PurgeMessages(ctx, database.PurgeMessagesParams{ChannelID: channelID, RowLimit: purgeBatchSize})
		if err != nil {
			return err
		}
		if rowCount < purgeBatchSize {
			return s.DB.CompleteChannelPurge(ctx, channelID)
		}
	}
}

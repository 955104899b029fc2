package voice

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// changeRoom runs change under the room's lock and publishes the new state.
func (s *Service) changeRoom(ctx context.Context, channelID uuid.UUID, change func(tx *database.Queries) error) error {
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.AdvanceVoiceRoom(ctx, channelID); err != nil {
			return err
		}
		return change(tx)
	})
	if err != nil {
		return fmt.Errorf("change voice room: %w", err)
	}
	_, err = s.publishRoom(ctx, channelID)
	return err
}

func (s *Service) publishRoom(ctx context.Context, channelID uuid.UUID) (api.VoiceRoom, error) {
	room, err := s.getRoom(ctx, channelID)
	if err != nil {
		return room, err
	}
	s.Events.Publish(ctx, event.ChannelTopic(channelID), event.VoiceState, room)
	if room.ServerID == nil {
		return room, s.OnDirectRoomChange(ctx, channelID)
	}
	return room, nil
}

func (s *Service) getRoom(ctx context.Context, channelID uuid.UUID) (api.VoiceRoom, error) {
	rooms, err := s.loadRooms(ctx, []uuid.UUID{channelID})
	if err != nil {
		return api.VoiceRoom{}, err
	}
	if len(rooms) == 0 {
		return api.VoiceRoom{}, api.NewError(api.ErrorCodeNotFound, "channel not found")
	}
	return rooms[0], nil
}

func (s *Service) loadRooms(ctx context.Context, channelIDs []uuid.UUID) ([]api.VoiceRoom, error) {
	rows, err := s.DB.ListVoiceRooms(ctx, channelIDs)
	if err != nil {
		return nil, fmt.Errorf("list voice rooms: %w", err)
	}
	rooms := make([]api.VoiceRoom, len(rows))
	for index, row := range rows {
		rooms[index] = api.VoiceRoom{ChannelID: row.ChannelID, Revision: row.Revision}
		if row.ServerID != uuid.Nil {
			rooms[index].ServerID = &row.ServerID
		}
		if err := json.Unmarshal(row.Participants, &rooms[index].Participants); err != nil {
			return nil, fmt.Errorf("decode participants of room %s: %w", row.ChannelID, err)
		}
	}
	return rooms, nil
}

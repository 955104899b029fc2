package voice

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// vacateRooms locks the room of channelID and the user's current room, and deletes and returns the
// user's current participant, if any.
func vacateRooms(
	ctx context.Context, tx *database.Queries, userID, channelID uuid.UUID,
) (*database.VoiceParticipant, error) {
	if err := tx.LockVoiceUser(ctx, userID); err != nil {
		return nil, err
	}
	previous, err := tx.GetVoiceParticipantByUser(ctx, userID)
	if database.IsNoRows(err) {
		return nil, tx.AdvanceVoiceRoom(ctx, channelID)
	}
	if err != nil {
		return nil, err
	}
	// A fixed lock order keeps two users who swap rooms from deadlocking.
	channelIDs := []uuid.UUID{previous.ChannelID, channelID}
	slices.SortFunc(channelIDs, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	for _, id := range channelIDs {
		if err := tx.AdvanceVoiceRoom(ctx, id); err != nil {
			return nil, err
		}
	}
	return &previous, tx.DeleteVoiceParticipant(ctx, previous.ID)
}

// createParticipant requires the room's lock.
func (s *Service) createParticipant(
	ctx context.Context, tx *database.Queries, caller api.Caller, request api.VoiceJoinRequest, canSpeak bool,
) (uuid.UUID, error) {
	participantCount, err := tx.CountVoiceParticipants(ctx, request.ChannelID)
	if err != nil {
		return uuid.Nil, err
	}
	if participantCount >= int64(api.MaxVoiceRoomSize) {
		return uuid.Nil, api.NewLimitError(api.ErrorCodeVoiceRoomFull, "a voice room has at most %d participants", api.MaxVoiceRoomSize)
	}
	flags := normalizeFlags(request.Flags)
	return tx.CreateVoiceParticipant(ctx, database.CreateVoiceParticipantParams{
		ChannelID:       request.ChannelID,
		UserID:          caller.UserID,
		SessionID:       caller.SessionID,
		CanSpeak:        canSpeak,
		IsMuted:         flags.IsMuted,
		IsDeafened:      flags.IsDeafened,
		IsSharingScreen: flags.IsSharingScreen,
		IsCameraOn:      flags.IsCameraOn,
		ExpiresAt:       s.Clock.Now().Add(participantLifetime),
	})
}

func normalizeFlags(flags api.VoiceFlags) api.VoiceFlags {
	flags.IsMuted = flags.IsMuted || flags.IsDeafened
	return flags
}

func (s *Service) storeFlags(ctx context.Context, participant database.VoiceParticipant, flags api.VoiceFlags) error {
	stored := api.VoiceFlags{
		IsMuted: participant.IsMuted, IsDeafened: participant.IsDeafened, IsSharingScreen: participant.IsSharingScreen,
		IsCameraOn: participant.IsCameraOn,
	}
	if flags == stored {
		return nil
	}
	if err := s.authorizeFlags(ctx, participant.UserID, participant.ChannelID, flags); err != nil {
		return err
	}
	return s.changeRoom(ctx, participant.ChannelID, func(tx *database.Queries) error {
		return tx.SetVoiceFlags(ctx, database.SetVoiceFlagsParams{
			ID: participant.ID, IsMuted: flags.IsMuted, IsDeafened: flags.IsDeafened, IsSharingScreen: flags.IsSharingScreen,
			IsCameraOn: flags.IsCameraOn,
		})
	})
}

func (s *Service) removeParticipant(ctx context.Context, participant database.VoiceParticipant) error {
	err := s.changeRoom(ctx, participant.ChannelID, func(tx *database.Queries) error {
		return tx.DeleteVoiceParticipant(ctx, participant.ID)
	})
	if err != nil {
		return fmt.Errorf("remove voice participant: %w", err)
	}
	s.publishEnd(ctx, participant)
	return nil
}

// announceRemoval publishes the deletion of participant that a join has committed.
func (s *Service) announceRemoval(ctx context.Context, participant database.VoiceParticipant) error {
	s.publishEnd(ctx, participant)
	_, err := s.publishRoom(ctx, participant.ChannelID)
	return err
}

// publishEnd addresses the participant's device, which may have lost access to the room's events.
func (s *Service) publishEnd(ctx context.Context, participant database.VoiceParticipant) {
	reference := api.VoiceParticipantReference{ParticipantID: participant.ID}
	s.Events.Publish(ctx, event.SessionTopic(participant.SessionID), event.VoiceEnd, reference)
}

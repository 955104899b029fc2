package voice

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// ReviseAccess removes or silences the participants who lost access through a change of topic.
func (s *Service) ReviseAccess(ctx context.Context, topic event.Topic) error {
	participants, err := s.DB.ListVoiceParticipantsByTopic(ctx, topic.ID)
	if err != nil {
		return fmt.Errorf("list voice participants: %w", err)
	}
	if len(participants) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(participants))
	for index, participant := range participants {
		sessionIDs[index] = participant.SessionID
	}
	activeSessions, err := s.Sessions.ResolveSessions(ctx, sessionIDs)
	if err != nil {
		return err
	}

	for _, participant := range participants {
		if _, isActive := activeSessions[participant.SessionID]; isActive {
			err = s.reviseParticipant(ctx, participant)
		} else {
			err = s.removeParticipant(ctx, participant)
		}
		if err != nil && !isRefusal(err) {
			return err
		}
	}
	return nil
}

// reviseParticipant applies the user's current permissions. When they no longer allow the room, it
// removes the participant and returns the refusal.
func (s *Service) reviseParticipant(ctx context.Context, participant database.VoiceParticipant) error {
	canSpeak, err := s.authorizeUser(ctx, participant.UserID, participant.ChannelID)
	if isRefusal(err) {
		if err := s.removeParticipant(ctx, participant); err != nil {
			return err
		}
	}
	if err != nil || canSpeak == participant.CanSpeak {
		return err
	}
	return s.changeRoom(ctx, participant.ChannelID, func(tx *database.Queries) error {
		return tx.SetVoiceCanSpeak(ctx, database.SetVoiceCanSpeakParams{ID: participant.ID, CanSpeak: canSpeak})
	})
}

// authorizeUser fails unless the user may connect to the channel.
func (s *Service) authorizeUser(ctx context.Context, userID, channelID uuid.UUID) (canSpeak bool, err error) {
	channel, err := s.Permissions.GetChannel(ctx, userID, channelID)
	if err != nil {
		return false, err
	}
	if channel.ServerID != uuid.Nil && api.ChannelType(channel.Type) != api.ChannelTypeVoice {
		return false, api.NewError(api.ErrorCodeInvalidRequest, "a %s channel has no voice room", channel.Type)
	}
	return channel.Permissions.Has(api.PermissionSpeak), channel.Permissions.Require(api.PermissionConnect)
}

// authorizeFlags refuses camera video outside DMs and groups.
func (s *Service) authorizeFlags(ctx context.Context, userID, channelID uuid.UUID, flags api.VoiceFlags) error {
	if !flags.IsCameraOn {
		return nil
	}
	channel, err := s.Permissions.GetChannel(ctx, userID, channelID)
	if err == nil && !channel.IsThread() {
		return api.NewError(api.ErrorCodeForbidden, "camera video is limited to DMs and groups")
	}
	return err
}

// isRefusal distinguishes a decision about access from a failure to reach one.
func isRefusal(err error) bool {
	_, ok := errors.AsType[*api.Error](err)
	return ok
}

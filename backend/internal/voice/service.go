// Package voice tracks who is in each voice room and relays the WebRTC negotiation between the
// participants. Media flows between them through the TURN server, never through the backend.
//
// A participant is a PostgreSQL row that its client renews. It therefore outlives a socket or a
// node, and expires when its client is gone.
package voice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/quest"
	"fivestack/backend/internal/ratelimit"
)

// participantLifetime gives a client that renews every 5 seconds at least 20 seconds to reconnect.
const participantLifetime = 25 * time.Second

var (
	errExpired  = api.NewError(api.ErrorCodeVoiceExpired, "participant is no longer in the room")
	errReplaced = api.NewError(api.ErrorCodeVoiceReplaced, "user has joined voice on another device")
)

// Sessions reports which sessions are active.
type Sessions interface {
	ResolveSessions(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]api.Caller, error)
}

// Service implements voice rooms.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Events        *event.Bus
	Permissions   *permission.Service
	Sessions      Sessions
	Quests        *quest.Service
	TURN          config.TURN
	JoinLimiter   *ratelimit.Limiter
	UpdateLimiter *ratelimit.Limiter
	SignalLimiter *ratelimit.Limiter
	VolumeLimiter *ratelimit.Limiter
	// OnDirectRoomChange is called after each change of a room that belongs to no server.
	OnDirectRoomChange func(ctx context.Context, channelID uuid.UUID) error
}

// Join adds the caller to a room and removes the caller's previous participant, on any device.
func (s *Service) Join(ctx context.Context, caller api.Caller, request api.VoiceJoinRequest) (api.VoiceJoinResult, error) {
	if err := s.JoinLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.VoiceJoinResult{}, err
	}
	canSpeak, err := s.authorizeUser(ctx, caller.UserID, request.ChannelID)
	if err != nil {
		return api.VoiceJoinResult{}, err
	}
	if err := s.authorizeFlags(ctx, caller.UserID, request.ChannelID, request.Flags); err != nil {
		return api.VoiceJoinResult{}, err
	}
	volumes, err := s.listVolumes(ctx, caller.UserID)
	if err != nil {
		return api.VoiceJoinResult{}, err
	}

	var participantID uuid.UUID
	var previous *database.VoiceParticipant
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if previous, err = vacateRooms(ctx, tx, caller.UserID, request.ChannelID); err != nil {
			return err
		}
		participantID, err = s.createParticipant(ctx, tx, caller, request, canSpeak)
		return err
	})
	if err != nil {
		return api.VoiceJoinResult{}, fmt.Errorf("join voice room: %w", err)
	}

	if previous != nil {
		if err := s.announceRemoval(ctx, *previous); err != nil {
			return api.VoiceJoinResult{}, err
		}
	}
	room, err := s.publishRoom(ctx, request.ChannelID)
	return api.VoiceJoinResult{
		ParticipantID: participantID, Room: room, IceServer: s.createIceServer(caller.UserID), Volumes: volumes,
	}, err
}

// Update renews the caller's participant and stores its flags. It checks permissions again, since
// they can change with time alone.
func (s *Service) Update(
	ctx context.Context, caller api.Caller, request api.VoiceUpdateRequest,
) (api.VoiceUpdateResult, error) {
	if err := s.UpdateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.VoiceUpdateResult{}, err
	}
	now := s.Clock.Now()
	renewal, err := s.DB.ExtendVoiceParticipant(ctx, database.ExtendVoiceParticipantParams{
		ID: request.ParticipantID, SessionID: caller.SessionID, ExpiresAt: now.Add(participantLifetime),
	})
	if database.IsNoRows(err) {
		return api.VoiceUpdateResult{}, s.explainAbsence(ctx, caller)
	}
	if err != nil {
		return api.VoiceUpdateResult{}, fmt.Errorf("extend voice participant: %w", err)
	}
	participant := renewal.VoiceParticipant
	// Time past the previous deadline does not count: the participant had expired by then.
	start := renewal.PreviousExpiresAt.Add(-participantLifetime)
	if err := s.Quests.RecordVoiceTime(ctx, caller.UserID, start, min(now.Sub(start), participantLifetime)); err != nil {
		return api.VoiceUpdateResult{}, err
	}
	if err := s.reviseParticipant(ctx, participant); err != nil {
		return api.VoiceUpdateResult{}, err
	}
	if err := s.storeFlags(ctx, participant, normalizeFlags(request.Flags)); err != nil {
		return api.VoiceUpdateResult{}, err
	}
	room, err := s.getRoom(ctx, participant.ChannelID)
	return api.VoiceUpdateResult{Room: room, IceServer: s.createIceServer(caller.UserID)}, err
}

// Leave removes the caller's participant. A participant that is already gone is not an error.
func (s *Service) Leave(ctx context.Context, caller api.Caller, request api.VoiceParticipantReference) error {
	participant, err := s.DB.GetVoiceParticipantByUser(ctx, caller.UserID)
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("get voice participant: %w", err)
	}
	if err != nil || participant.ID != request.ParticipantID {
		return nil
	}
	return s.removeParticipant(ctx, participant)
}

// ListRooms returns the rooms of the server's channels that the caller can view.
func (s *Service) ListRooms(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.VoiceRoomList, error) {
	member, err := s.Permissions.GetMember(ctx, caller.UserID, serverID)
	if err != nil {
		return api.VoiceRoomList{}, err
	}
	channels, err := s.Permissions.ListChannels(ctx, member)
	if err != nil {
		return api.VoiceRoomList{}, err
	}
	channelIDs := make([]uuid.UUID, len(channels))
	for index, channel := range channels {
		channelIDs[index] = channel.ID
	}
	rooms, err := s.loadRooms(ctx, channelIDs)
	return api.VoiceRoomList{Items: rooms}, err
}

// explainAbsence tells a client whose participant is gone whether it may join again by itself.
func (s *Service) explainAbsence(ctx context.Context, caller api.Caller) error {
	current, err := s.DB.GetVoiceParticipantByUser(ctx, caller.UserID)
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("get voice participant: %w", err)
	}
	if err == nil && current.SessionID != caller.SessionID {
		return errReplaced
	}
	return errExpired
}

// Package dm implements direct messages and groups. Their messages are those of package message.
package dm

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

// maxGroupSize lets every member of a group join its call.
const maxGroupSize = api.MaxVoiceRoomSize

var errGroupFull = api.NewLimitError(api.ErrorCodeGroupFull, "a group has at most %d members", maxGroupSize)

// Messages loads the previews of threads.
type Messages interface {
	ListLatest(ctx context.Context, channelIDs []uuid.UUID) (map[uuid.UUID]api.Message, error)
}

// Service implements threads.
type Service struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Events      *event.Bus
	Permissions *permission.Service
	Messages    Messages
	EditLimiter *ratelimit.Limiter
}

// Open returns the DM with one user, which a pair has only one of, or creates a group.
func (s *Service) Open(ctx context.Context, caller api.Caller, creation api.DMThreadCreation) (api.DMThread, error) {
	if err := s.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.DMThread{}, err
	}
	otherIDs := creation.UserIds
	channelType, key := api.ChannelTypeDm, database.GetPairKey(caller.UserID, otherIDs[0])
	if len(otherIDs) > 1 {
		channelType, key = api.ChannelTypeGroup, fmt.Sprintf("group:%s:%s", caller.UserID, creation.ClientID)
	}
	memberIDs := append([]uuid.UUID{caller.UserID}, otherIDs...)

	var channelID uuid.UUID
	err := s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		if err := tx.LockKey(ctx, "thread:"+key); err != nil {
			return err
		}
		if channelID, err = tx.GetThreadIDByKey(ctx, key); !database.IsNoRows(err) {
			return err
		}
		if err := authorizeMembers(ctx, tx, caller.UserID, otherIDs); err != nil {
			return err
		}
		channelID = uuid.New()
		err = tx.CreateDirectChannel(ctx, database.CreateDirectChannelParams{ID: channelID, Type: string(channelType), UserIDs: memberIDs})
		if err != nil {
			return err
		}
		return tx.CreateThread(ctx, database.CreateThreadParams{ChannelID: channelID, UniqueKey: key, Now: s.Clock.Now()})
	})
	if err != nil {
		return api.DMThread{}, fmt.Errorf("open thread: %w", err)
	}
	return s.announceThread(ctx, caller, channelID, memberIDs)
}

func authorizeMembers(ctx context.Context, tx *database.Queries, creatorID uuid.UUID, otherIDs []uuid.UUID) error {
	if len(otherIDs) >= maxGroupSize {
		return errGroupFull
	}
	if len(otherIDs) > 1 {
		return requireFriends(ctx, tx, creatorID, otherIDs)
	}
	canMessage, err := tx.CanMessage(ctx, database.CanMessageParams{SenderID: creatorID, RecipientID: otherIDs[0]})
	if err == nil && !canMessage {
		return permission.ErrUserUnavailable
	}
	return err
}

func requireFriends(ctx context.Context, tx *database.Queries, userID uuid.UUID, otherIDs []uuid.UUID) error {
	friendCount, err := tx.CountFriendsAmong(ctx, database.CountFriendsAmongParams{UserID: userID, OtherIDs: otherIDs})
	if err == nil && int(friendCount) < len(otherIDs) {
		return api.NewError(api.ErrorCodeFriendsOnly, "only friends can be added to a group")
	}
	return err
}

// announceThread subscribes the sockets of newMemberIDs, tells all members, and returns the thread.
func (s *Service) announceThread(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, newMemberIDs []uuid.UUID,
) (api.DMThread, error) {
	var err error
	for _, userID := range newMemberIDs {
		err = errors.Join(err, s.Events.PublishAccessChange(ctx, event.UserTopic(userID)))
	}
	if err != nil {
		return api.DMThread{}, err
	}
	s.publishUpdate(ctx, event.ChannelTopic(channelID), channelID)

	threads, err := s.loadThreads(ctx, caller.UserID, &channelID)
	if err != nil {
		return api.DMThread{}, err
	}
	if len(threads) == 0 {
		return api.DMThread{}, api.NewError(api.ErrorCodeNotFound, "thread not found")
	}
	return threads[0], nil
}

func (s *Service) publishUpdate(ctx context.Context, topic event.Topic, channelID uuid.UUID) {
	s.Events.Publish(ctx, topic, event.DMUpdate, api.DMThreadReference{ChannelID: channelID})
}

package dm

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

const maxNameLength = 100

// Rename sets the name of a group. An empty name removes it.
func (s *Service) Rename(ctx context.Context, caller api.Caller, channelID uuid.UUID, input string) (api.DMThread, error) {
	err := s.changeGroup(ctx, caller, channelID, func(tx *database.Queries) (err error) {
		var name string
		if api.TrimInvisible(input) != "" {
			if name, err = api.NormalizeName(input, maxNameLength, api.ErrorCodeInvalidName); err != nil {
				return err
			}
		}
		return tx.RenameThread(ctx, database.RenameThreadParams{ChannelID: channelID, Name: name})
	})
	if err != nil {
		return api.DMThread{}, err
	}
	return s.announceThread(ctx, caller, channelID, nil)
}

// AddMembers adds friends of the caller to a group.
func (s *Service) AddMembers(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, userIDs []uuid.UUID,
) (api.DMThread, error) {
	err := s.changeGroup(ctx, caller, channelID, func(tx *database.Queries) error {
		if err := requireFriends(ctx, tx, caller.UserID, userIDs); err != nil {
			return err
		}
		if err := tx.AddThreadMembers(ctx, database.AddThreadMembersParams{ChannelID: channelID, UserIDs: userIDs}); err != nil {
			return err
		}
		members, err := tx.ListThreadMembers(ctx, []uuid.UUID{channelID})
		if len(members) > maxGroupSize {
			return errGroupFull
		}
		return err
	})
	if err != nil {
		return api.DMThread{}, err
	}
	return s.announceThread(ctx, caller, channelID, userIDs)
}

// Leave removes the caller from a group. The last member to leave deletes it.
func (s *Service) Leave(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	err := s.changeGroup(ctx, caller, channelID, func(tx *database.Queries) error {
		if err := tx.RemoveThreadMember(ctx, database.RemoveThreadMemberParams{ChannelID: channelID, UserID: caller.UserID}); err != nil {
			return err
		}
		return tx.DeleteThreadIfEmpty(ctx, channelID)
	})
	if err != nil {
		return err
	}
	// The caller's devices are still subscribed, so they hear of it too.
	s.publishUpdate(ctx, event.ChannelTopic(channelID), channelID)
	return s.Events.PublishAccessChange(ctx, event.UserTopic(caller.UserID))
}

// changeGroup runs change under the group's lock, for one of its members.
func (s *Service) changeGroup(
	ctx context.Context, caller api.Caller, channelID uuid.UUID, change func(tx *database.Queries) error,
) error {
	channel, err := s.Permissions.GetChannel(ctx, caller.UserID, channelID)
	if err != nil {
		return err
	}
	if api.ChannelType(channel.Type) != api.ChannelTypeGroup {
		return api.NewError(api.ErrorCodeNotFound, "group not found")
	}
	if err := s.EditLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockChannel(ctx, channelID); err != nil {
			return err
		}
		return change(tx)
	})
	if err != nil {
		return fmt.Errorf("change group: %w", err)
	}
	return nil
}

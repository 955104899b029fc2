// Package call rings the members of a DM or a group. A call follows its thread's voice room:
// joining the room answers it, and leaving the room hangs up.
package call

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/push"
	"fivestack/backend/internal/ratelimit"
	"fivestack/backend/internal/task"
)

// TaskReconcile applies the passing of time to the active calls.
const TaskReconcile = "call:reconcile"

// Service implements calls.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Events        *event.Bus
	Permissions   *permission.Service
	Notifications *push.Service
	StartLimiter  *ratelimit.Limiter
}

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Schedule(TaskReconcile, "@every 2s", func(ctx context.Context) error {
		channelIDs, err := s.DB.ListActiveCallChannelIDs(ctx)
		for _, channelID := range channelIDs {
			err = errors.Join(err, s.Reconcile(ctx, channelID))
		}
		return err
	})
}

// Start rings the other members of a thread, unless it has an active call.
func (s *Service) Start(ctx context.Context, caller api.Caller, channelID uuid.UUID, isVideo bool) error {
	if err := s.requireThread(ctx, caller, channelID); err != nil {
		return err
	}
	thread, err := s.DB.GetDirectChannel(ctx, database.GetDirectChannelParams{ChannelID: channelID, UserID: caller.UserID})
	switch {
	case err != nil:
		return fmt.Errorf("get thread: %w", err)
	case !thread.CanCall:
		return api.NewError(api.ErrorCodeFriendsOnly, "only friends can be called")
	case thread.HasCall:
		return nil
	}
	if err := s.StartLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}

	var call database.Call
	var entry api.Message
	err = s.DB.Transact(ctx, func(tx *database.Queries) (err error) {
		call, err = tx.CreateCall(ctx, database.CreateCallParams{
			ID: uuid.New(), ChannelID: channelID, CallerID: caller.UserID, IsVideo: isVideo, Now: s.Clock.Now(),
		})
		if err == nil {
			entry, err = message.CreateCallEntry(ctx, tx, call, caller.ToUser())
		}
		return err
	})
	if database.IsNoRows(err) {
		return nil // Another member has just started one.
	}
	if err != nil {
		return fmt.Errorf("start call: %w", err)
	}
	s.Events.Publish(ctx, event.ChannelTopic(channelID), event.MessageNew, entry)
	s.publishUpdate(ctx, channelID)
	s.Notifications.Notify(ctx, call.RingingIDs, composeRinging(call, caller.Username))
	return nil
}

// Decline stops the ringing for the caller. A call that then rings for nobody ends.
func (s *Service) Decline(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	if err := s.requireThread(ctx, caller, channelID); err != nil {
		return err
	}
	return s.updateCall(ctx, channelID, caller.UserID)
}

// Reconcile brings the active call of a channel, if there is one, in line with its room and the time.
func (s *Service) Reconcile(ctx context.Context, channelID uuid.UUID) error {
	return s.updateCall(ctx, channelID, uuid.Nil)
}

func (s *Service) updateCall(ctx context.Context, channelID, declinerID uuid.UUID) error {
	var next database.Call
	var entry *api.Message
	var isVisibleChange bool
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		row, err := tx.LockActiveCall(ctx, channelID)
		if err != nil {
			return err
		}
		participantIDs, err := tx.ListVoiceUserIDs(ctx, channelID)
		if err != nil {
			return err
		}
		previous := row.Call
		next = advanceCall(previous, observation{
			now: s.Clock.Now(), isGroup: api.ChannelType(row.ChannelType) == api.ChannelTypeGroup,
			participantIDs: participantIDs, declinerID: declinerID,
		})
		isVisibleChange = next.Status != previous.Status || len(next.RingingIDs) != len(previous.RingingIDs)
		if !isVisibleChange && next.WasOccupied == previous.WasOccupied {
			return nil
		}
		if next.Status != previous.Status {
			if entry, err = message.UpdateCallEntry(ctx, tx, next); err != nil {
				return err
			}
		}
		return tx.UpdateCall(ctx, database.UpdateCallParams{
			ID: next.ID, Status: next.Status, RingingIDs: next.RingingIDs, WasOccupied: next.WasOccupied,
			AnsweredAt: next.AnsweredAt, EndedAt: next.EndedAt,
		})
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("update call: %w", err)
	}

	if entry != nil {
		s.Events.Publish(ctx, event.ChannelTopic(channelID), event.MessageEdit, entry)
	}
	if isVisibleChange {
		s.publishUpdate(ctx, channelID)
	}
	if next.EndedAt != nil {
		return s.Events.PublishAccessChange(ctx, event.ChannelTopic(channelID)) // Empties the room.
	}
	return nil
}

func (s *Service) requireThread(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	channel, err := s.Permissions.GetChannel(ctx, caller.UserID, channelID)
	if err == nil && !channel.IsThread() {
		return api.NewError(api.ErrorCodeNotFound, "thread not found")
	}
	return err
}

func (s *Service) publishUpdate(ctx context.Context, channelID uuid.UUID) {
	s.Events.Publish(ctx, event.ChannelTopic(channelID), event.DMUpdate, api.DMThreadReference{ChannelID: channelID})
}

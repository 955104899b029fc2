// Package push notifies users on all their devices: through the socket while the app runs, and
// through a vendor's Sender otherwise.
package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/task"
)

const (
	taskSend      = "push:send"
	maxRetryCount = 3
	// The deliveries to a larger audience than a group or a team wait in the fan-out queue.
	maxDirectAudience = 10
)

// Sender delivers a notification to one device. A failure repeats the delivery to all the user's
// devices, so Send should pass the notification's id to the vendor as its collapse key.
type Sender interface {
	Send(ctx context.Context, token string, notification api.Notification) error
}

// Composer writes a notification in a language.
type Composer func(locale api.Locale) api.Notification

// Service registers devices and sends notifications.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Events *event.Bus
	Tasks  *task.Queue
	// Sender is nil when no vendor is connected.
	Sender Sender
	Logger *slog.Logger
}

type delivery struct {
	UserID       uuid.UUID
	Notification api.Notification
}

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	if s.Sender != nil {
		queue.Bulk.Handle(taskSend, s.sendToDevices)
		queue.Fanout.Handle(taskSend, s.sendToDevices)
	}
}

// SetToken makes token address the caller's device and no other session.
func (s *Service) SetToken(ctx context.Context, caller api.Caller, token string) error {
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.DeletePushToken(ctx, database.DeletePushTokenParams{Token: token, SessionID: caller.SessionID}); err != nil {
			return err
		}
		return tx.CreatePushToken(ctx, database.CreatePushTokenParams{SessionID: caller.SessionID, Token: token})
	})
	if err != nil {
		return fmt.Errorf("set push token: %w", err)
	}
	return nil
}

// Notify sends each user the notification in their language, unless they have disabled its category.
// It only logs a failure, since the change that it announces is already committed.
func (s *Service) Notify(ctx context.Context, userIDs []uuid.UUID, compose Composer) {
	queue := s.Tasks.Bulk
	if len(userIDs) > maxDirectAudience {
		queue = s.Tasks.Fanout
	}
	users, err := s.DB.ListUserLocales(ctx, userIDs)
	usersByLocale := map[api.Locale][]database.ListUserLocalesRow{}
	for _, user := range users {
		usersByLocale[api.Locale(user.Locale)] = append(usersByLocale[api.Locale(user.Locale)], user)
	}
	for locale, localUsers := range usersByLocale {
		err = errors.Join(err, s.notifyUsers(ctx, queue, localUsers, compose(locale)))
	}
	if err != nil {
		s.Logger.ErrorContext(ctx, "notification not sent", "error", err)
	}
}

func (s *Service) notifyUsers(
	ctx context.Context, queue *task.Queue, users []database.ListUserLocalesRow, notification api.Notification,
) (err error) {
	category, _, _ := strings.Cut(notification.Data["type"], ":")
	users = slices.DeleteFunc(users, func(user database.ListUserLocalesRow) bool {
		return slices.Contains(user.DisabledNotifications, category)
	})
	topics := api.ConvertAll(users, func(user database.ListUserLocalesRow) event.Topic { return event.UserTopic(user.ID) })
	s.Events.PublishToAll(ctx, topics, event.Notification, notification)
	for _, user := range users {
		if s.Sender != nil && user.HasPushToken {
			err = errors.Join(err, enqueueDelivery(ctx, queue, delivery{UserID: user.ID, Notification: notification}))
		}
	}
	return err
}

func enqueueDelivery(ctx context.Context, queue *task.Queue, delivery delivery) error {
	payload, err := json.Marshal(delivery)
	if err != nil {
		return err
	}
	return queue.Enqueue(ctx, taskSend, payload, asynq.MaxRetry(maxRetryCount))
}

func (s *Service) sendToDevices(ctx context.Context, payload []byte) error {
	var delivery delivery
	if err := json.Unmarshal(payload, &delivery); err != nil {
		return fmt.Errorf("decode delivery: %w", err)
	}
	tokens, err := s.DB.ListPushTokens(ctx, database.ListPushTokensParams{UserID: delivery.UserID, Now: s.Clock.Now()})
	for _, token := range tokens {
		err = errors.Join(err, s.Sender.Send(ctx, token, delivery.Notification))
	}
	// asynq would archive the text of a task that fails its last attempt.
	if retryCount, _ := asynq.GetRetryCount(ctx); err != nil && retryCount >= maxRetryCount {
		s.Logger.ErrorContext(ctx, "push abandoned", "error", err)
		return nil
	}
	return err
}

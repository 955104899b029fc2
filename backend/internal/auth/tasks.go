package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/translation"
)

const (
	// PurgeTask is the type of the periodic task that deletes expired codes, sessions and tokens.
	PurgeTask    = "auth:purge"
	sendCodeTask = "auth:send-code"
	// With asynq's backoff, the last retry starts within the lifetime of the code.
	maxSendRetries = 4
)

type codeEmail struct {
	To     string
	Code   string
	Locale api.Locale
}

// RegisterTasks registers the package's tasks with queue.
func (s *Service) RegisterTasks(queue *task.Queue) {
	queue.Handle(sendCodeTask, s.sendCodeEmail)
	queue.Schedule(PurgeTask, "@hourly", s.purgeExpired)
}

// enqueueCodeEmail encrypts the payload, so Redis holds no readable code in a queued or archived task.
func (s *Service) enqueueCodeEmail(ctx context.Context, email codeEmail) error {
	plaintext, err := json.Marshal(email)
	if err != nil {
		return fmt.Errorf("encode code email: %w", err)
	}
	payload := s.Keys.taskPayload.Seal(nil, nil, plaintext, nil)
	return s.Tasks.Enqueue(ctx, sendCodeTask, payload, asynq.MaxRetry(maxSendRetries))
}

func (s *Service) sendCodeEmail(ctx context.Context, payload []byte) error {
	plaintext, err := s.Keys.taskPayload.Open(nil, nil, payload, nil)
	if err != nil {
		return fmt.Errorf("decrypt code email: %w", err)
	}
	var email codeEmail
	if err := json.Unmarshal(plaintext, &email); err != nil {
		return fmt.Errorf("decode code email: %w", err)
	}
	subject, body := translation.GetText(string(email.Locale), "signIn.subject"), translation.GetText(string(email.Locale), "signIn.body", "{code}", email.Code)
	return s.Mailer.Send(ctx, email.To, subject, body+"\n")
}

func (s *Service) purgeExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.DeleteExpiredSignInCodes(ctx, now),
		s.DB.DeleteExpiredSessions(ctx, now),
		s.DB.DeleteExpiredRefreshTokens(ctx, now),
	)
}

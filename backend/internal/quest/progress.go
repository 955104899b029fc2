package quest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

// Update is a visible change of progress. Pass it to Publish after the commit.
type Update struct {
	userID   uuid.UUID
	progress api.QuestProgress
}

// RecordVoiceTime counts the interval that begins at start. Each part counts in its own period.
func (s *Service) RecordVoiceTime(ctx context.Context, userID uuid.UUID, start time.Time, duration time.Duration) error {
	return s.recordTime(ctx, userID, api.QuestKindVoiceMinutes, start, duration)
}

// RecordPlayTime is RecordVoiceTime for the time in a game of a linked account.
func (s *Service) RecordPlayTime(ctx context.Context, userID uuid.UUID, start time.Time, duration time.Duration) error {
	return s.recordTime(ctx, userID, api.QuestKindPlayMinutes, start, duration)
}

func (s *Service) recordTime(
	ctx context.Context, userID uuid.UUID, kind api.QuestKind, start time.Time, duration time.Duration,
) error {
	for duration > 0 {
		part := min(duration, start.Truncate(day).Add(day).Sub(start))
		updates, err := addProgress(ctx, s.DB.Queries, userID, kind, start, part.Milliseconds())
		if err != nil {
			return err
		}
		s.Publish(ctx, updates)
		start, duration = start.Add(part), duration-part
	}
	return nil
}

// RecordMatch counts one match, in the transaction that creates it.
func RecordMatch(ctx context.Context, tx *database.Queries, userID uuid.UUID, instant time.Time) ([]Update, error) {
	return addProgress(ctx, tx, userID, api.QuestKindTeamMatch, instant, 1)
}

// Publish sends updates to the devices of their users.
func (s *Service) Publish(ctx context.Context, updates []Update) {
	for _, update := range updates {
		s.Events.Publish(ctx, event.UserTopic(update.userID), event.QuestProgress, update.progress)
	}
}

func addProgress(
	ctx context.Context, queries *database.Queries, userID uuid.UUID, kind api.QuestKind, instant time.Time, amount int64,
) ([]Update, error) {
	var updates []Update
	for _, quest := range catalogue {
		if quest.kind != kind {
			continue
		}
		start, _ := quest.getPeriod(instant)
		value, err := queries.AddQuestProgress(ctx, database.AddQuestProgressParams{
			UserID: userID, QuestID: quest.id, PeriodStart: start, Value: amount,
		})
		if err != nil {
			return nil, fmt.Errorf("add progress of quest %s: %w", quest.id, err)
		}
		if progress := quest.convertProgress(value); progress != quest.convertProgress(value-amount) {
			updates = append(updates, Update{userID, api.QuestProgress{QuestID: quest.id, Progress: progress}})
		}
	}
	return updates, nil
}

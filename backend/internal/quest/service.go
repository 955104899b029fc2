// Package quest turns activity into progress, and completed quests into tokens.
package quest

import (
	"context"
	"fmt"
	"slices"

	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

var errIncomplete = api.NewError(api.ErrorCodeQuestIncomplete, "quest is not complete in the current period")

// Service implements quests.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Events *event.Bus
	// HasGameStore lists the quests that only a linked game store can advance.
	HasGameStore bool
}

// GetBoard returns the quests of the current periods.
func (s *Service) GetBoard(ctx context.Context, caller api.Caller) (api.QuestBoard, error) {
	now := s.Clock.Now()
	rows, err := s.DB.ListQuestProgress(ctx, database.ListQuestProgressParams{
		UserID: caller.UserID, EarliestStart: now.Add(-7 * day),
	})
	if err != nil {
		return api.QuestBoard{}, fmt.Errorf("list quest progress: %w", err)
	}
	user, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.QuestBoard{}, fmt.Errorf("get user: %w", err)
	}

	board := api.QuestBoard{TokenBalance: user.TokenBalance}
	for _, quest := range catalogue {
		if quest.kind == api.QuestKindPlayMinutes && !s.HasGameStore {
			continue
		}
		start, end := quest.getPeriod(now)
		item := api.Quest{
			ID: quest.id, Period: quest.period, Kind: quest.kind, Target: quest.target, Reward: quest.reward,
			ResetsInMs: end.Sub(now).Milliseconds(),
		}
		for _, row := range rows {
			if row.QuestID == quest.id && row.PeriodStart.Equal(start) {
				item.Progress, item.IsClaimed = quest.convertProgress(row.Value), row.IsClaimed
			}
		}
		board.Items = append(board.Items, item)
	}
	return board, nil
}

// Claim pays the reward of a quest that is complete in the current period, once.
func (s *Service) Claim(ctx context.Context, caller api.Caller, questID string) (api.QuestBoard, error) {
	index := slices.IndexFunc(catalogue, func(quest definition) bool { return quest.id == questID })
	if index < 0 {
		return api.QuestBoard{}, api.NewError(api.ErrorCodeNotFound, "quest not found")
	}
	quest, now := catalogue[index], s.Clock.Now()
	start, _ := quest.getPeriod(now)

	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		key := database.LockQuestProgressParams{UserID: caller.UserID, QuestID: quest.id, PeriodStart: start}
		progress, err := tx.LockQuestProgress(ctx, key)
		if database.IsNoRows(err) || (err == nil && quest.convertProgress(progress.Value) < quest.target) {
			return errIncomplete
		}
		if err != nil || progress.IsClaimed {
			return err
		}
		if err := tx.MarkQuestClaimed(ctx, database.MarkQuestClaimedParams(key)); err != nil {
			return err
		}
		return tx.AddTokens(ctx, database.AddTokensParams{
			UserID: caller.UserID, Amount: quest.reward, Reason: "quest:" + quest.id, Now: now,
		})
	})
	if err != nil {
		return api.QuestBoard{}, fmt.Errorf("claim quest: %w", err)
	}
	return s.GetBoard(ctx, caller)
}

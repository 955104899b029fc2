package bot

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/server"
)

// GetDraft returns the draft of one of the caller's flow bots.
func (s *Service) GetDraft(ctx context.Context, caller api.Caller, botID uuid.UUID) (api.FlowDraft, error) {
	if err := s.authorizeFlowRead(ctx, caller, botID); err != nil {
		return api.FlowDraft{}, err
	}
	return s.loadDraft(ctx, botID)
}

// SaveDraft stores draft, also when it has problems.
func (s *Service) SaveDraft(ctx context.Context, caller api.Caller, botID uuid.UUID, draft api.Flow) (api.FlowDraft, error) {
	if err := s.authorizeFlowEdit(ctx, caller, botID); err != nil {
		return api.FlowDraft{}, err
	}
	if err := s.DB.SaveFlowDraft(ctx, database.SaveFlowDraftParams{ID: botID, Draft: encodeJSON(draft), Now: s.Clock.Now()}); err != nil {
		return api.FlowDraft{}, fmt.Errorf("save draft: %w", err)
	}
	return s.loadDraft(ctx, botID)
}

func (s *Service) loadDraft(ctx context.Context, botID uuid.UUID) (api.FlowDraft, error) {
	row, err := s.DB.GetFlowDraft(ctx, botID)
	if err != nil {
		return api.FlowDraft{}, fmt.Errorf("get draft: %w", err)
	}
	draft := decodeJSON[api.Flow](row.Draft)
	return api.FlowDraft{Flow: draft, Problems: flow.Validate(draft), SavedAt: row.DraftSavedAt, IsPublished: row.IsPublished}, nil
}

// TestFlow returns the steps that a run would take. It changes and sends nothing.
func (s *Service) TestFlow(ctx context.Context, caller api.Caller, botID uuid.UUID, request api.FlowTestRequest) (api.FlowTestResult, error) {
	if err := s.authorizeFlowEdit(ctx, caller, botID); err != nil {
		return api.FlowTestResult{}, err
	}
	steps, err := flow.Simulate(ctx, request, caller.Username)
	return api.FlowTestResult{Steps: steps}, err
}

// ListRuns returns one page of the ended runs of one of the caller's bots.
func (s *Service) ListRuns(ctx context.Context, caller api.Caller, botID uuid.UUID, cursor *string) (api.FlowRunPage, error) {
	beforeSequence, cursorErr := api.ParseCursor(cursor)
	if err := cmp.Or(s.authorizeFlowRead(ctx, caller, botID), cursorErr); err != nil {
		return api.FlowRunPage{}, err
	}
	rows, err := s.DB.ListFlowRuns(ctx, database.ListFlowRunsParams{BotID: botID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit})
	if err != nil {
		return api.FlowRunPage{}, fmt.Errorf("list runs: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row database.ListFlowRunsRow) int64 { return row.FlowRun.Sequence })
	return api.FlowRunPage{NextCursor: nextCursor, Items: api.ConvertAll(rows, func(row database.ListFlowRunsRow) api.FlowRun {
		run := row.FlowRun
		return api.FlowRun{
			ID: run.ID, Version: run.Version, Server: server.Summarize(run.ServerID, row.ServerName, row.IconID),
			TriggerType: api.FlowTriggerType(run.TriggerType), StartID: run.StartID, Steps: decodeJSON[[]api.FlowStep](run.Steps),
			ErrorCode: (*api.ErrorCode)(run.ErrorCode), DurationMs: run.DurationMs, StartedAt: run.StartedAt,
		}
	})}, nil
}

func (s *Service) authorizeFlowRead(ctx context.Context, caller api.Caller, botID uuid.UUID) error {
	stored, err := s.getOwned(ctx, caller, botID)
	return cmp.Or(err, requireKind(stored, api.BotKindFlow))
}

func (s *Service) authorizeFlowEdit(ctx context.Context, caller api.Caller, botID uuid.UUID) error {
	stored, err := s.authorizeEdit(ctx, caller, botID)
	return cmp.Or(err, requireKind(stored, api.BotKindFlow))
}

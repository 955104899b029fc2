// Package safetyconsole serves the web console in which reviewers decide reports, and applies and
// reverses their actions.
package safetyconsole

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/icon"
	"fivestack/backend/internal/message"
	"fivestack/backend/internal/report"
	"fivestack/backend/internal/server"
	"fivestack/backend/internal/task"
	"fivestack/backend/internal/user"
)

// reversalPeriod is how long an action can be undone. A suspension can be lifted while it lasts.
const reversalPeriod = 30 * 24 * time.Hour

var (
	errReportNotFound = api.NewError(api.ErrorCodeNotFound, "This report does not exist.")
	errUnavailable    = api.NewError(api.ErrorCodeInvalidRequest, "That action is no longer available. The page shows the current state.")
)

// Service applies and reverses the actions of reviewers. Its errors are shown to them.
type Service struct {
	DB       *database.DB
	Clock    clockwork.Clock
	Events   *event.Bus
	Tasks    *task.Queue
	Messages *message.Service
	Servers  *server.Service
	Users    *user.Service
	Icons    icon.Store
	// DisconnectBots closes the sockets of a suspended user's bots.
	DisconnectBots func(ctx context.Context, ownerID uuid.UUID) error
}

// decision is what a reviewer submits.
type decision struct {
	kind       actionKind
	note       string
	suspension time.Duration
}

// change is one transaction on a report. Its afterCommit steps run in order.
type change struct {
	*Service
	tx          *database.Queries
	report      database.Report
	reviewerID  uuid.UUID
	now         time.Time
	afterCommit []func(context.Context) error
}

// decide applies and logs a decision.
func (s *Service) decide(ctx context.Context, reviewerID, reportID uuid.UUID, decided decision) error {
	note, err := api.NormalizeOptionalText(&decided.note, report.MaxNoteLength, api.ErrorCodeReportNoteTooLong)
	if err != nil {
		return api.NewLimitError(api.ErrorCodeReportNoteTooLong, "The note can have up to %d characters.", report.MaxNoteLength)
	}
	return s.runChange(ctx, reviewerID, reportID, func(c *change) error {
		available, err := listAvailableKinds(ctx, c.tx, c.report)
		if err != nil {
			return err
		}
		if !available[decided.kind] {
			return errUnavailable
		}
		// Without this, a held message would wait for a review that has already happened.
		if isAutomatic(c.report) && available[kindRemoveContent] && (decided.kind == kindWarn || decided.kind == kindSuspend) {
			if err := c.applyAction(ctx, kindRemoveContent, nil, 0); err != nil {
				return err
			}
		}
		return c.applyAction(ctx, decided.kind, note, decided.suspension)
	})
}

// revert undoes an action, and reopens the reports that no other action resolves.
func (s *Service) revert(ctx context.Context, reviewerID, reportID, actionID uuid.UUID) error {
	return s.runChange(ctx, reviewerID, reportID, func(c *change) error {
		action, err := c.tx.GetSafetyAction(ctx, database.GetSafetyActionParams{ID: actionID, ReportID: reportID})
		if database.IsNoRows(err) || err == nil && !isReversible(action, c.now) {
			return errUnavailable
		}
		if err != nil {
			return fmt.Errorf("get action: %w", err)
		}
		err = c.tx.MarkSafetyActionReverted(ctx, database.MarkSafetyActionRevertedParams{ID: actionID, ReviewerID: reviewerID, Now: c.now})
		if err != nil {
			return fmt.Errorf("mark action as reverted: %w", err)
		}
		if err := c.withdrawNotice(ctx, action.NoticeID); err != nil {
			return err
		}
		if err := c.revertEffect(ctx, action); err != nil {
			return fmt.Errorf("revert %s: %w", action.Kind, err)
		}
		return c.updateStatuses(ctx, action.ReportIds)
	})
}

func isReversible(action database.SafetyAction, now time.Time) bool {
	if action.SuspendedUntil != nil {
		return action.RevertedAt == nil && action.SuspendedUntil.After(now)
	}
	return action.RevertedAt == nil && now.Sub(action.CreatedAt) < reversalPeriod
}

func isAutomatic(stored database.Report) bool {
	return stored.ReporterID == nil
}

// runChange calls apply while it holds the row locks of all reports of the target.
func (s *Service) runChange(ctx context.Context, reviewerID, reportID uuid.UUID, apply func(*change) error) error {
	c := &change{Service: s, reviewerID: reviewerID, now: s.Clock.Now()}
	err := s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockReportsOfTarget(ctx, reportID); err != nil {
			return fmt.Errorf("lock reports: %w", err)
		}
		row, err := getReport(ctx, tx, reviewerID, reportID)
		if err != nil {
			return err
		}
		c.tx, c.report = tx, row.Report
		return apply(c)
	})
	if err != nil {
		return err
	}
	for _, step := range c.afterCommit {
		err = errors.Join(err, step(ctx))
	}
	return err
}

func getReport(ctx context.Context, db *database.Queries, reviewerID, reportID uuid.UUID) (database.GetReportForReviewRow, error) {
	row, err := db.GetReportForReview(ctx, database.GetReportForReviewParams{ID: reportID, ReviewerID: reviewerID})
	if database.IsNoRows(err) {
		return row, errReportNotFound
	}
	if err != nil {
		return row, fmt.Errorf("get report: %w", err)
	}
	return row, nil
}

func (c *change) applyAction(ctx context.Context, kind actionKind, note *string, suspension time.Duration) (err error) {
	action := database.CreateSafetyActionParams{
		ReportID: c.report.ID, ReviewerID: c.reviewerID, Kind: string(kind), Note: note, Now: c.now,
	}
	action.ReportIds, err = c.tx.ListAffectedReportIDs(ctx, database.ListAffectedReportIDsParams{
		ID:              c.report.ID,
		IsTargetRemoved: kind == kindRemoveServer || kind == kindRemoveContent && c.getTargetType() == api.ReportTargetTypeMessage,
	})
	if err != nil {
		return fmt.Errorf("list affected reports: %w", err)
	}
	if kind == kindSuspend {
		action.SuspendedUntil = new(c.now.Add(suspension))
	}
	if err := c.applyEffect(ctx, &action); err != nil {
		return fmt.Errorf("apply %s: %w", kind, err)
	}
	if err := c.tx.CreateSafetyAction(ctx, action); err != nil {
		return fmt.Errorf("log action: %w", err)
	}
	if kind == kindSuspend {
		if err := c.suspendSubject(ctx); err != nil {
			return fmt.Errorf("suspend user: %w", err)
		}
	}
	return c.updateStatuses(ctx, action.ReportIds)
}

func (c *change) updateStatuses(ctx context.Context, reportIDs []uuid.UUID) error {
	changed, err := c.tx.UpdateReportStatuses(ctx, database.UpdateReportStatusesParams{IDs: reportIDs, Now: c.now})
	if err != nil {
		return fmt.Errorf("update report statuses: %w", err)
	}
	for _, row := range changed {
		if row.ReporterID != nil {
			c.publish(event.UserTopic(*row.ReporterID), event.ReportUpdate, api.ReportReference{ID: row.ID})
		}
	}
	return nil
}

func (c *change) getTargetType() api.ReportTargetType {
	return api.ReportTargetType(c.report.TargetType)
}

func (c *change) runAfterCommit(step func(context.Context) error) {
	c.afterCommit = append(c.afterCommit, step)
}

func (c *change) publish(topic event.Topic, name event.Name, payload any) {
	c.runAfterCommit(func(ctx context.Context) error {
		c.Events.Publish(ctx, topic, name, payload)
		return nil
	})
}

// Package report files the reports of users and of the classifier, and lists a user's own.
package report

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/contentfilter"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

// MaxNoteLength limits the note of a reporter or a reviewer, in code points.
const MaxNoteLength = int(api.SafetyLimitsReportNoteLengthMax)

var reasonByCategory = map[contentfilter.Category]api.ReportReason{
	contentfilter.CategorySlur:               api.ReportReasonHarassment,
	contentfilter.CategoryThreat:             api.ReportReasonViolence,
	contentfilter.CategorySelfHarm:           api.ReportReasonViolence,
	contentfilter.CategorySexualSolicitation: api.ReportReasonSexual,
	contentfilter.CategoryScam:               api.ReportReasonSpam,
}

// Service implements reports.
type Service struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Permissions   *permission.Service
	CreateLimiter *ratelimit.Limiter
}

// Create files a report with a snapshot of its target. An identical open report is returned instead.
func (s *Service) Create(ctx context.Context, caller api.Caller, creation api.ReportCreation) (api.Report, error) {
	note, err := api.NormalizeOptionalText(creation.Note, MaxNoteLength, api.ErrorCodeReportNoteTooLong)
	if err != nil {
		return api.Report{}, err
	}
	if err := s.CreateLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return api.Report{}, err
	}

	var stored database.Report
	err = s.DB.Transact(ctx, func(tx *database.Queries) error {
		if err := tx.LockUser(ctx, caller.UserID); err != nil { // Serializes repeated requests.
			return fmt.Errorf("lock reporter: %w", err)
		}
		captured, err := s.captureTarget(ctx, tx, caller.UserID, creation)
		if err != nil {
			return err
		}
		if captured.subjectID == caller.UserID {
			return api.NewError(api.ErrorCodeForbidden, "a user cannot report themselves or their own content")
		}
		snapshot, err := json.Marshal(captured.snapshot)
		if err != nil {
			return fmt.Errorf("encode snapshot: %w", err)
		}
		stored, err = tx.GetRepeatedReport(ctx, database.GetRepeatedReportParams{
			ReporterID: &caller.UserID, TargetID: creation.TargetID, Reason: string(creation.Reason), Note: note, Snapshot: snapshot,
		})
		if database.IsNoRows(err) {
			stored, err = tx.CreateReport(ctx, database.CreateReportParams{
				ReporterID: &caller.UserID, TargetType: string(creation.TargetType), TargetID: creation.TargetID,
				SubjectID: captured.subjectID, Reason: string(creation.Reason), Note: note, Snapshot: snapshot, Now: s.Clock.Now(),
			})
		}
		return err
	})
	if err != nil {
		return api.Report{}, fmt.Errorf("create report: %w", err)
	}
	rows, err := s.DB.ListReportsOfReporter(ctx, database.ListReportsOfReporterParams{
		ReporterID: &caller.UserID, BeforeSequence: stored.Sequence + 1, RowLimit: 1,
	})
	if err != nil {
		return api.Report{}, fmt.Errorf("get report: %w", err)
	}
	return convertReport(rows[0]), nil
}

// CreateForHeldMessage files the classifier's report. text is the content before masking.
func CreateForHeldMessage(
	ctx context.Context, tx *database.Queries, message database.Message, text string, verdict contentfilter.Verdict, now time.Time,
) error {
	captured, err := captureMessage(ctx, tx, message, now)
	if err != nil {
		return err
	}
	captured.snapshot.Content, captured.snapshot.Verdict = text, &verdict
	snapshot, err := json.Marshal(captured.snapshot)
	if err != nil {
		return fmt.Errorf("encode snapshot: %w", err)
	}
	_, err = tx.CreateReport(ctx, database.CreateReportParams{
		TargetType: string(api.ReportTargetTypeMessage), TargetID: message.ID, SubjectID: message.AuthorID,
		Reason: string(reasonByCategory[verdict.GetCategory()]), Snapshot: snapshot, Now: now,
	})
	return err
}

// List returns one page of the caller's reports, newest first.
func (s *Service) List(ctx context.Context, caller api.Caller, cursor *string) (api.ReportPage, error) {
	beforeSequence, err := api.ParseCursor(cursor)
	if err != nil {
		return api.ReportPage{}, err
	}
	rows, err := s.DB.ListReportsOfReporter(ctx, database.ListReportsOfReporterParams{
		ReporterID: &caller.UserID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
	})
	if err != nil {
		return api.ReportPage{}, fmt.Errorf("list reports: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row database.ListReportsOfReporterRow) int64 { return row.Report.Sequence })
	return api.ReportPage{Items: api.ConvertAll(rows, convertReport), NextCursor: nextCursor}, nil
}

func convertReport(row database.ListReportsOfReporterRow) api.Report {
	stored := row.Report
	converted := api.Report{
		ID: stored.ID, TargetType: api.ReportTargetType(stored.TargetType), TargetID: stored.TargetID,
		Reason: api.ReportReason(stored.Reason), Note: stored.Note, Status: api.ReportStatus(stored.Status),
		CreatedAt: stored.CreatedAt, ResolvedAt: stored.ResolvedAt,
	}
	if converted.TargetType == api.ReportTargetTypeServer {
		converted.ServerName = new(DecodeSnapshot(stored).ServerName)
	} else {
		converted.User = &api.User{ID: row.UserID, Username: row.Username, Appearance: api.Appearance(row.Appearance)}
	}
	return converted
}

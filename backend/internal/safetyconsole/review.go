package safetyconsole

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/attachment"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/report"
	"fivestack/backend/internal/storage"
)

const day = 24 * time.Hour

var suspensionsByOption = map[string]time.Duration{"1d": day, "7d": 7 * day, "30d": 30 * day, "permanent": 100 * 365 * day}

var errAttachmentNotFound = api.NewError(api.ErrorCodeNotFound, "This file is no longer stored.")

type reportView struct {
	database.GetReportForReviewRow
	Snapshot       report.Snapshot
	BotName        string
	Location       database.GetMessageLocationRow
	Attachments    []database.Attachment
	IsSuspended    bool
	AvailableKinds map[actionKind]bool
	OtherReports   []database.Report
	Log            logView
	// Note is the reviewer's input, after a refused decision.
	Note string
}

// IsAvailable reports whether the page offers the action kind.
func (v reportView) IsAvailable(kind actionKind) bool {
	return v.AvailableKinds[kind]
}

func (c *Console) showReport(w http.ResponseWriter, r *http.Request, current reviewer) error {
	return c.renderReport(w, r, current, nil)
}

func (c *Console) submitDecision(w http.ResponseWriter, r *http.Request, current reviewer) error {
	decided := decision{
		kind: actionKind(r.PostFormValue("kind")), note: r.PostFormValue("note"),
		suspension: suspensionsByOption[r.PostFormValue("suspension")],
	}
	if decided.kind == kindSuspend && decided.suspension == 0 {
		return c.renderReport(w, r, current, api.NewError(api.ErrorCodeInvalidRequest, "Choose how long the suspension lasts."))
	}
	return c.finishSubmission(w, r, current, c.decide(r.Context(), current.ID, getPathID(r, "reportId"), decided))
}

func (c *Console) submitReversal(w http.ResponseWriter, r *http.Request, current reviewer) error {
	return c.finishSubmission(w, r, current, c.revert(r.Context(), current.ID, getPathID(r, "reportId"), getPathID(r, "actionId")))
}

func (c *Console) finishSubmission(w http.ResponseWriter, r *http.Request, current reviewer, err error) error {
	if err != nil {
		return c.renderReport(w, r, current, c.exposeError(r.Context(), err))
	}
	http.Redirect(w, r, Path+"/reports/"+getPathID(r, "reportId").String(), http.StatusSeeOther)
	return nil
}

func (c *Console) renderReport(w http.ResponseWriter, r *http.Request, current reviewer, failure *api.Error) error {
	view, err := c.loadReportView(r.Context(), current, getPathID(r, "reportId"))
	if err != nil {
		return err
	}
	view.Note = r.PostFormValue("note")
	data := page{Title: fmt.Sprintf("Report %d", view.Report.Sequence), ReviewerName: current.Username, Tab: "reports", Content: view}
	status := http.StatusOK
	if failure != nil {
		data.Error, status = failure.Message, failure.HTTPStatus()
	}
	c.render(w, r, status, "report", data)
	return nil
}

func (c *Console) loadReportView(ctx context.Context, current reviewer, reportID uuid.UUID) (view reportView, err error) {
	if view.GetReportForReviewRow, err = getReport(ctx, c.DB.Queries, current.ID, reportID); err != nil {
		return view, err
	}
	view.Snapshot = report.DecodeSnapshot(view.Report)
	view.IsSuspended = view.User.SuspendedUntil != nil && view.User.SuspendedUntil.After(c.Clock.Now())
	if view.Location, err = c.DB.GetMessageLocation(ctx, view.Snapshot.ChannelID); err != nil && !database.IsNoRows(err) {
		return view, fmt.Errorf("get message location: %w", err)
	}
	if botID := view.Snapshot.BotID; botID != uuid.Nil {
		bot, err := c.DB.GetUser(ctx, botID)
		if err != nil {
			return view, fmt.Errorf("get bot: %w", err)
		}
		view.BotName = bot.Username
	}
	if view.Attachments, err = c.DB.ListAttachmentsByID(ctx, view.Snapshot.AttachmentIDs); err != nil {
		return view, fmt.Errorf("list attachments: %w", err)
	}
	view.OtherReports, err = c.DB.ListReportsOfSubject(ctx, database.ListReportsOfSubjectParams{
		SubjectID: view.User.ID, ExcludedID: reportID, RowLimit: api.PageSize,
	})
	if err != nil {
		return view, fmt.Errorf("list other reports: %w", err)
	}
	if view.AvailableKinds, err = listAvailableKinds(ctx, c.DB.Queries, view.Report); err != nil {
		return view, err
	}
	view.Log, err = c.listActions(ctx, current, &view.User.ID, nil)
	return view, err
}

// sendAttachment serves only a file of the report's snapshot.
func (c *Console) sendAttachment(w http.ResponseWriter, r *http.Request, current reviewer) error {
	ctx, attachmentID := r.Context(), getPathID(r, "attachmentId")
	row, err := getReport(ctx, c.DB.Queries, current.ID, getPathID(r, "reportId"))
	if err != nil {
		return err
	}
	found, err := c.DB.ListAttachmentsByID(ctx, report.DecodeSnapshot(row.Report).AttachmentIDs)
	if err != nil {
		return fmt.Errorf("list attachments: %w", err)
	}
	index := slices.IndexFunc(found, func(stored database.Attachment) bool { return stored.ID == attachmentID })
	if index < 0 {
		return errAttachmentNotFound
	}
	object, err := c.Bucket.Get(context.WithoutCancel(ctx), attachment.GetObjectKey(attachmentID, api.AttachmentVariantOriginal))
	if errors.Is(err, storage.ErrNotFound) {
		return errAttachmentNotFound
	}
	if err != nil {
		return err
	}
	return attachment.WriteContent(w, found[index], object, api.OmitZero(r.Header.Get("Range")))
}

// getPathID returns uuid.Nil, which names nothing, for a malformed id.
func getPathID(r *http.Request, name string) uuid.UUID {
	id, _ := uuid.Parse(chi.URLParam(r, name))
	return id
}

package safetyconsole

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

type queueView struct {
	Status     api.ReportStatus
	OpenCount  int64
	Rows       []database.ListReportQueueRow
	NextCursor *string
}

type actionView struct {
	database.ListSafetyActionsRow
	IsReversible bool
}

type logView struct {
	Actions    []actionView
	NextCursor *string
}

func (c *Console) showQueue(w http.ResponseWriter, r *http.Request, current reviewer) (err error) {
	view := queueView{Status: cmp.Or(api.ReportStatus(r.FormValue("status")), api.ReportStatusOpen)}
	if !view.Status.Valid() {
		return api.NewError(api.ErrorCodeInvalidRequest, "status must be open, actioned or dismissed")
	}
	params := database.ListReportQueueParams{Status: string(view.Status), ReviewerID: current.ID, RowLimit: api.PageRowLimit}
	if cursor := api.OmitZero(r.FormValue("cursor")); cursor != nil {
		sequence, err := api.ParseCursor(cursor)
		if err != nil {
			return err
		}
		params.Cursor = &sequence
	}
	if view.Rows, err = c.DB.ListReportQueue(r.Context(), params); err != nil {
		return fmt.Errorf("list reports: %w", err)
	}
	view.Rows, view.NextCursor = api.CutPage(view.Rows, func(row database.ListReportQueueRow) int64 { return row.Report.Sequence })
	if view.OpenCount, err = c.DB.CountOpenReports(r.Context(), current.ID); err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	c.render(w, r, http.StatusOK, "queue", page{Title: "Reports", ReviewerName: current.Username, Tab: "reports", Content: view})
	return nil
}

func (c *Console) showLog(w http.ResponseWriter, r *http.Request, current reviewer) error {
	view, err := c.listActions(r.Context(), current, nil, api.OmitZero(r.FormValue("cursor")))
	if err != nil {
		return err
	}
	c.render(w, r, http.StatusOK, "log", page{Title: "Action log", ReviewerName: current.Username, Tab: "log", Content: view})
	return nil
}

// listActions returns one page of the actions against subjectID, or against anyone when it is nil.
func (c *Console) listActions(ctx context.Context, current reviewer, subjectID *uuid.UUID, cursor *string) (logView, error) {
	beforeSequence, err := api.ParseCursor(cursor)
	if err != nil {
		return logView{}, err
	}
	rows, err := c.DB.ListSafetyActions(ctx, database.ListSafetyActionsParams{
		ReviewerID: current.ID, SubjectID: subjectID, BeforeSequence: beforeSequence, RowLimit: api.PageRowLimit,
	})
	if err != nil {
		return logView{}, fmt.Errorf("list actions: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row database.ListSafetyActionsRow) int64 { return row.SafetyAction.Sequence })
	return logView{NextCursor: nextCursor, Actions: api.ConvertAll(rows, func(row database.ListSafetyActionsRow) actionView {
		return actionView{ListSafetyActionsRow: row, IsReversible: isReversible(row.SafetyAction, c.Clock.Now())}
	})}, nil
}

package report

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// CreateReport handles POST /reports.
func (h Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	created, err := h.Service.Create(ctx, api.GetCaller(ctx), *request.Body)
	return api.CreateReport201JSONResponse(created), err
}

// ListReports handles GET /reports.
func (h Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.Params.Cursor)
	return api.ListReports200JSONResponse(page), err
}

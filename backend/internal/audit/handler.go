package audit

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// ListAuditEntries handles GET /servers/{serverId}/audit-entries.
func (h Handler) ListAuditEntries(
	ctx context.Context, request api.ListAuditEntriesRequestObject,
) (api.ListAuditEntriesResponseObject, error) {
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.ServerID, request.Params.Cursor)
	return api.ListAuditEntries200JSONResponse(page), err
}

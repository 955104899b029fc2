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
	page, err := h.Service.List(ctx, api.GetCaller(ctx), request.ServerID, request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}

// ListAuditActors handles GET /servers/{serverId}/audit-actors.
func (h Handler) ListAuditActors(
	ctx context.Context, request api.ListAuditActorsRequestObject,
) (api.ListAuditActorsResponseObject, error) {
	actors, err := h.Service.ListActors(ctx, api.GetCaller(ctx), request.ServerID)
	return api.ListAuditActors200JSONResponse(actors), err
}

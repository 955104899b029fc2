package serverimport

import (
	"context"

	"fivestack/backend/internal/api"
)

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// PreviewImport handles POST /server-imports/preview.
func (h Handler) PreviewImport(
	ctx context.Context, request api.PreviewImportRequestObject,
) (api.PreviewImportResponseObject, error) {
	summary, err := h.Service.Preview(ctx, api.GetCaller(ctx), *request.Body)
	return api.PreviewImport200JSONResponse(summary), err
}

// ImportServer handles POST /server-imports.
func (h Handler) ImportServer(
	ctx context.Context, request api.ImportServerRequestObject,
) (api.ImportServerResponseObject, error) {
	result, err := h.Service.Import(ctx, api.GetCaller(ctx), *request.Body)
	return api.ImportServer201JSONResponse(result), err
}

package account

import (
	"context"
	"mime"
	"net/http"
	"time"

	"fivestack/backend/internal/api"
)

const downloadTimeout = time.Hour

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// DeleteAccount handles DELETE /me.
func (h Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Service.Delete(ctx, api.GetCaller(ctx))
}

// PreviewAccountDeletion handles GET /me/deletion.
func (h Handler) PreviewAccountDeletion(
	ctx context.Context, _ api.PreviewAccountDeletionRequestObject,
) (api.PreviewAccountDeletionResponseObject, error) {
	preview, err := h.Service.PreviewDeletion(ctx, api.GetCaller(ctx))
	return api.PreviewAccountDeletion200JSONResponse(preview), err
}

// CreateDataExport handles POST /me/export.
func (h Handler) CreateDataExport(
	ctx context.Context, _ api.CreateDataExportRequestObject,
) (api.CreateDataExportResponseObject, error) {
	export, err := h.Service.CreateExport(ctx, api.GetCaller(ctx))
	return api.CreateDataExport201JSONResponse(export), err
}

// DownloadDataExport handles GET /exports/{exportToken}.
func (h Handler) DownloadDataExport(
	ctx context.Context, request api.DownloadDataExportRequestObject,
) (api.DownloadDataExportResponseObject, error) {
	owner, err := h.Service.AuthorizeExport(ctx, request.ExportToken)
	return download{service: h.Service, owner: owner}, err
}

// download is a response that is produced while it is sent.
type download struct {
	service *Service
	owner   api.Caller
}

func (d download) VisitDownloadDataExportResponse(w http.ResponseWriter) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(downloadTimeout)); err != nil {
		return err
	}
	// The context of the operation would end after a few seconds.
	ctx, cancel := context.WithTimeout(context.Background(), downloadTimeout)
	defer cancel()

	fileName := "fivestack-" + d.owner.Username + ".zip"
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	if err := d.service.WriteArchive(ctx, d.owner, w); err != nil {
		d.service.Logger.WarnContext(ctx, "export interrupted", "error", err)
		// An expired deadline breaks the connection, so the browser reports a failed download.
		return controller.SetWriteDeadline(time.Now())
	}
	return nil
}

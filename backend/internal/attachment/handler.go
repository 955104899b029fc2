package attachment

import (
	"context"
	"mime"
	"net/http"
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/storage"
)

const downloadTimeout = 10 * time.Minute

// Handler maps the package's routes to its Service. A returned error replaces the response.
type Handler struct {
	Service *Service
}

// UploadAttachment handles POST /channels/{channelId}/attachments.
func (h Handler) UploadAttachment(
	ctx context.Context, request api.UploadAttachmentRequestObject,
) (api.UploadAttachmentResponseObject, error) {
	attachment, err := h.Service.Upload(ctx, api.GetCaller(ctx), request.ChannelID, request.Params.Name, request.Body)
	return api.UploadAttachment201JSONResponse(attachment), err
}

// GetAttachment handles GET /channels/{channelId}/attachments/{attachmentId}.
func (h Handler) GetAttachment(
	ctx context.Context, request api.GetAttachmentRequestObject,
) (api.GetAttachmentResponseObject, error) {
	attachment, err := h.Service.Get(ctx, api.GetCaller(ctx), request.ChannelID, request.AttachmentID)
	return api.GetAttachment200JSONResponse(attachment), err
}

// DownloadAttachment handles GET /attachments/{attachmentId}/{variant}.
func (h Handler) DownloadAttachment(
	ctx context.Context, request api.DownloadAttachmentRequestObject,
) (api.DownloadAttachmentResponseObject, error) {
	params := request.Params
	stored, object, err := h.Service.Open(ctx, request.AttachmentID, request.Variant, params.Expires, params.Signature)
	return download{attachment: stored, object: object, byteRange: params.Range}, err
}

// download is a response that supports ranges, which the generated ones do not.
type download struct {
	attachment database.Attachment
	object     storage.Object
	byteRange  *string
}

func (d download) VisitDownloadAttachmentResponse(w http.ResponseWriter) error {
	return WriteContent(w, d.attachment, d.object, d.byteRange)
}

// WriteContent sends object, or its byteRange, and closes it. Only media is served inline.
func WriteContent(w http.ResponseWriter, stored database.Attachment, object storage.Object, byteRange *string) error {
	defer object.Close()
	if err := http.NewResponseController(w).SetWriteDeadline(time.Now().Add(downloadTimeout)); err != nil {
		return err
	}
	contentType, disposition := object.ContentType, "inline"
	if api.AttachmentKind(stored.Kind) == api.AttachmentKindFile {
		contentType, disposition = "application/octet-stream", "attachment"
	}
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType(disposition, map[string]string{"filename": stored.Name}))
	// Scripts stay blocked. A browser's video page cannot load its source from an opaque origin.
	w.Header().Set("Content-Security-Policy", "sandbox allow-same-origin")
	w.Header().Set("Cache-Control", "private, max-age=1800")

	request := &http.Request{Method: http.MethodGet, Header: http.Header{}}
	if byteRange != nil {
		request.Header.Set("Range", *byteRange)
	}
	http.ServeContent(w, request, "", time.Time{}, object)
	return nil
}

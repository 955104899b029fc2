package app

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/realtime"
)

const (
	uploadTimeout     = 5 * time.Minute
	maxDiscardedBytes = 64 << 20
)

// serveUpload passes a binary body to next as a stream of at most maxBytes. Only an authenticated
// caller gets uploadTimeout to send it.
func (n *node) serveUpload(
	w http.ResponseWriter, r *http.Request, sessions realtime.Sessions, route *routers.Route, maxBytes int, next http.Handler,
) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(r.Context()), uploadTimeout)
	defer cancel()
	ctx, err := authenticateRequest(ctx, sessions, route, r.Header.Get("Authorization"))
	if err != nil {
		n.writeError(w, r, err)
		return
	}
	upload := r.WithContext(ctx)
	upload.Body = http.NoBody // The validator would read the whole body into memory.

	controller, deadline := http.NewResponseController(w), time.Now().Add(uploadTimeout)
	err = errors.Join(
		controller.SetReadDeadline(deadline),
		controller.SetWriteDeadline(deadline.Add(writeTimeout)),
		controller.EnableFullDuplex(),
		validateRequest(upload, route, nil),
	)
	switch {
	case err != nil:
		n.writeError(w, r, err)
	case r.ContentLength > int64(maxBytes):
		n.writeError(w, r, newPayloadError(maxBytes))
	default:
		upload.Body = limitBody(w, r, maxBytes)
		next.ServeHTTP(w, upload)
	}
	// A refusal is sent at once. Closing while the client still sends would reset the connection
	// before the client reads it.
	_ = controller.Flush()
	_, _ = io.CopyN(io.Discard, r.Body, maxDiscardedBytes)
}

// limitedBody reports the failures of a request body as API errors.
type limitedBody struct {
	io.ReadCloser
	maxBytes int
}

func limitBody(w http.ResponseWriter, r *http.Request, maxBytes int) io.ReadCloser {
	return limitedBody{ReadCloser: http.MaxBytesReader(w, r.Body, int64(maxBytes)), maxBytes: maxBytes}
}

func (b limitedBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return byteCount, newPayloadError(b.maxBytes)
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, api.NewError(api.ErrorCodeInvalidRequest, "request body is incomplete")
	}
	return byteCount, err
}

func newPayloadError(maxBytes int) error {
	return api.NewLimitError(api.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", maxBytes)
}

// getBodySchema returns nil unless the operation takes a body of mediaType.
func getBodySchema(route *routers.Route, mediaType string) *openapi3.Schema {
	if declared := route.Operation.RequestBody; declared != nil {
		if content := declared.Value.Content[mediaType]; content != nil {
			return content.Schema.Value
		}
	}
	return nil
}

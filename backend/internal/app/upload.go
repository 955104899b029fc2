package app

import (
	"errors"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
)

const uploadTimeout = 2 * time.Minute

// admitBody returns the size limit of the request's body. An upload has the maxLength of its
// schema and more time to arrive, which only an authenticated caller gets.
func admitBody(w http.ResponseWriter, r *http.Request, sessions *auth.Service, route *routers.Route) (int, error) {
	schema := getBodySchema(route, "application/octet-stream")
	if schema == nil {
		return api.MaxPayloadBytes, nil
	}
	ctx, cancel := api.NewOperationContext(r.Context())
	defer cancel()
	if _, err := authenticateRequest(ctx, sessions, route, r.Header.Get("Authorization")); err != nil {
		return 0, err
	}
	controller, deadline := http.NewResponseController(w), time.Now().Add(uploadTimeout)
	err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(writeTimeout)))
	return int(*schema.MaxLength), err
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

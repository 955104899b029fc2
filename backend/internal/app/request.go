package app

import (
	"bytes"
	"cmp"
	"context"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/realtime"
)

// accountPath is the only authenticated path that a user without a username may call.
const accountPath = "/me"

// newRequestChecker returns a middleware that authenticates a routed request and validates it
// against its operation in the OpenAPI document.
func (n *node) newRequestChecker(users *auth.Service) func(http.Handler) http.Handler {
	sessions := n.newAuthenticator(users)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route := n.getRoute(r)
			if schema := getBodySchema(route, "application/octet-stream"); schema != nil {
				n.serveUpload(w, r, sessions, route, int(*schema.MaxLength), next)
				return
			}
			body, err := bufferBody(w, r)
			if err != nil {
				n.writeError(w, r, err)
				return
			}
			ctx, cancel := api.NewOperationContext(r.Context())
			defer cancel()

			ctx, err = authenticateRequest(ctx, sessions, route, r.Header.Get("Authorization"))
			if err != nil {
				n.writeError(w, r, err)
				return
			}
			r = r.WithContext(ctx)
			if err := validateRequest(r, route, body); err != nil {
				n.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func (n *node) getRoute(r *http.Request) *routers.Route {
	path := getRoutePattern(r)
	pathItem := n.spec.Paths.Value(path)
	return &routers.Route{
		Spec: n.spec, Path: path, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method),
	}
}

// bufferBody reads the body within the size limit, and leaves it readable for the handler.
func bufferBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	body, err := io.ReadAll(limitBody(w, r, api.MaxPayloadBytes))
	r.Body = io.NopCloser(bytes.NewReader(body))
	return body, err
}

// authenticateRequest adds the caller to ctx, unless the operation declares `security: []`.
func authenticateRequest(
	ctx context.Context, sessions realtime.Sessions, route *routers.Route, authorization string,
) (context.Context, error) {
	if security := route.Operation.Security; security != nil && len(*security) == 0 {
		return ctx, nil
	}
	scheme, accessToken, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return nil, api.NewError(api.ErrorCodeUnauthorized, "Authorization header must be Bearer ACCESS_TOKEN")
	}
	caller, err := sessions.Authenticate(ctx, accessToken)
	if err != nil {
		return nil, err
	}
	if !acceptsCaller(route, caller) {
		return nil, api.NewError(api.ErrorCodeForbidden, "operation does not accept this kind of token")
	}
	if route.Path != accountPath {
		if err := caller.RequireUsername(); err != nil {
			return nil, err
		}
	}
	return api.WithCaller(ctx, caller), nil
}

// acceptsCaller denies a bot every operation that does not list the botToken scheme.
func acceptsCaller(route *routers.Route, caller api.Caller) bool {
	scheme := "accessToken"
	if caller.Appearance.IsBot {
		scheme = "botToken"
	}
	security := cmp.Or(route.Operation.Security, &route.Spec.Security)
	return slices.ContainsFunc(*security, func(requirement openapi3.SecurityRequirement) bool {
		_, isListed := requirement[scheme]
		return isListed
	})
}

func validateRequest(r *http.Request, route *routers.Route, body []byte) error {
	if err := api.CheckText([]byte(r.URL.Path)); err != nil {
		return err
	}
	pathParams := map[string]string{}
	for _, name := range chi.RouteContext(r.Context()).URLParams.Keys {
		// chi leaves a parameter encoded when the path is not in Go's canonical encoding.
		value, err := url.PathUnescape(chi.URLParam(r, name))
		if err != nil {
			return api.NewValidationError(err)
		}
		pathParams[name] = value
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody: true,
		},
	})
	if err != nil {
		return api.NewValidationError(err)
	}
	if schema := getBodySchema(route, "application/json"); schema != nil {
		return api.ValidateJSON(schema, body)
	}
	return nil
}

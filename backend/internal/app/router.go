package app

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/applink"
	"fivestack/backend/internal/realtime"
)

const readinessTimeout = 2 * time.Second

func (n *node) newRouter(features features) http.Handler {
	router := chi.NewRouter()
	router.Use(n.Middlewares...)
	router.Use(middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(writeRouteNotFound)
	router.MethodNotAllowed(writeRouteNotFound)

	router.Get("/healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	router.Get("/readyz", n.newReadinessHandler(features.hub))
	router.Handle("/socket.io/", features.hub)
	applink.Mount(router, n.Config.AppLinks)
	observe := n.newObserver()
	for path, page := range features.pages {
		router.With(observe, n.recoverPanic, n.newClientIPResolver()).Mount(path, page)
	}

	strictHandler := api.NewStrictHandlerWithOptions(features.routes, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeValidationError,
		ResponseErrorHandlerFunc: n.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter: router.With(
			observe,
			n.recoverPanic,
			n.newClientIPResolver(),
			middleware.SetHeader("Cache-Control", "no-store"),
			n.newRequestChecker(features.sessions),
		),
		ErrorHandlerFunc: writeValidationError,
	})
	return router
}

func (n *node) newClientIPResolver() func(http.Handler) http.Handler {
	if len(n.Config.TrustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	var prefixes []string
	for _, prefix := range n.Config.TrustedProxies {
		prefixes = append(prefixes, prefix.String())
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func (n *node) newReadinessHandler(hub *realtime.Hub) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
		defer cancel()
		switch {
		case !hub.IsReady():
			api.WriteError(w, api.NewError(api.ErrorCodeUnavailable, "node is not subscribed to Redis"))
		case n.db.Pool.Ping(ctx) != nil:
			api.WriteError(w, api.NewError(api.ErrorCodeUnavailable, "node cannot reach PostgreSQL"))
		default:
			w.WriteHeader(http.StatusOK)
		}
	}
}

func (n *node) writeError(w http.ResponseWriter, r *http.Request, err error) {
	api.WriteError(w, api.ExposeError(r.Context(), n.Logger, r.Method+" "+getRoutePattern(r), err))
}

func writeValidationError(w http.ResponseWriter, _ *http.Request, err error) {
	api.WriteError(w, api.NewValidationError(err))
}

func writeRouteNotFound(w http.ResponseWriter, r *http.Request) {
	api.WriteError(w, api.NewError(api.ErrorCodeNotFound, "no route matches %s %.100q", r.Method, r.URL.Path))
}

// getRoutePattern returns the route's path in the OpenAPI document, such as /invites/{code}. Logs
// and metrics use it in place of the URL, which can hold an invite code.
func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

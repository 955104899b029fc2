package app

import (
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"fivestack/backend/internal/database"
)

// newObserver returns a middleware that measures and logs each API request.
func (n *node) newObserver() func(http.Handler) http.Handler {
	durations := promauto.With(n.metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "fivestack_http_request_duration_seconds",
		Help: "Handling time of API requests.",
	}, []string{"method", "route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			start := time.Now()
			response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			var queryCount atomic.Int64
			next.ServeHTTP(response, r.WithContext(database.WithQueryCount(r.Context(), &queryCount)))

			duration, route, status := time.Since(start), getRoutePattern(r), response.Status()
			durations.WithLabelValues(r.Method, route, strconv.Itoa(status)).Observe(duration.Seconds())
			n.Logger.DebugContext(r.Context(), "request",
				"method", r.Method, "route", route, "status", status, "duration", duration, "queryCount", queryCount.Load())
		})
	}
}

// recoverPanic answers a panic with the Error shape, which chi's Recoverer does not.
func (n *node) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				n.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

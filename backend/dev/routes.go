package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/go-chi/cors"

	"fivestack/backend/internal/api"
)

var (
	//go:embed mail.html
	mailPageSource string
	mailPage       = template.Must(template.New("mail").Parse(mailPageSource))
)

// allowLoopbackOrigins lets the browser preview, which has its own port, call the API.
var allowLoopbackOrigins = cors.Handler(cors.Options{
	AllowOriginFunc: func(_ *http.Request, origin string) bool { return isLoopbackOrigin(origin) },
	AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
	AllowedHeaders:  []string{"*"},
	ExposedHeaders:  []string{"Retry-After"},
	MaxAge:          600,
})

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, _ := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || address.IsLoopback()
}

// newDevRoutes returns a middleware that serves the routes under /dev/.
func newDevRoutes(services standIns, restartNode func()) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		routes := http.NewServeMux()
		routes.Handle("/", next)
		services.activity.mount(routes)
		routes.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, _ *http.Request) {
			_ = mailPage.Execute(w, services.inbox.List("")) // Fails only when the client has disconnected.
		})
		routes.HandleFunc("GET /dev/mail.json", func(w http.ResponseWriter, r *http.Request) {
			api.WriteJSON(w, http.StatusOK, services.inbox.List(r.URL.Query().Get("to")))
		})
		routes.HandleFunc("POST /dev/push/{token}", func(w http.ResponseWriter, r *http.Request) {
			api.WriteJSON(w, http.StatusOK, services.pushQueue.Drain(r.PathValue("token")))
		})
		routes.HandleFunc("POST /dev/clock", func(w http.ResponseWriter, r *http.Request) {
			duration, err := time.ParseDuration(r.URL.Query().Get("advance"))
			if err != nil {
				api.WriteError(w, api.NewValidationError(err))
				return
			}
			services.clock.advance(duration)
			api.WriteJSON(w, http.StatusOK, services.clock.Now())
		})
		routes.HandleFunc("GET /dev/database", func(w http.ResponseWriter, _ *http.Request) {
			api.WriteJSON(w, http.StatusOK, services.databaseName)
		})
		routes.HandleFunc("POST /dev/restart", func(http.ResponseWriter, *http.Request) { restartNode() })
		return routes
	}
}

package main

import (
	_ "embed"
	"html/template"
	"net/http"
	"net/netip"
	"net/url"

	"github.com/go-chi/cors"

	"fivestack/backend/dev/mailbox"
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

// newMailRoutes returns a middleware that lists the received codes under /dev/mail.
func newMailRoutes(inbox *mailbox.Mailbox) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			switch r.URL.Path {
			case "/dev/mail":
				_ = mailPage.Execute(w, inbox.List("")) // Fails only when the client has disconnected.
			case "/dev/mail.json":
				api.WriteJSON(w, http.StatusOK, inbox.List(r.URL.Query().Get("to")))
			default:
				next.ServeHTTP(w, r)
			}
		})
	}
}

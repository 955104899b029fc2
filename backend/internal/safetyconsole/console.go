package safetyconsole

import (
	"context"
	"embed"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/storage"
)

// Path is where the console is mounted.
const Path = "/safety"

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; " +
	"base-uri 'none'; frame-ancestors 'none'"

//go:embed static
var staticFiles embed.FS

// Console serves the pages.
type Console struct {
	*Service
	Sessions *auth.Service
	Bucket   *storage.Bucket
	Logger   *slog.Logger
	// IsSecure restricts the session cookie to HTTPS.
	IsSecure bool
}

// pageHandler is a handler whose error is rendered as a page.
type pageHandler func(http.ResponseWriter, *http.Request) error

// NewRouter returns the handler to mount at Path.
func (c *Console) NewRouter() http.Handler {
	router := chi.NewRouter()
	router.Use(
		http.NewCrossOriginProtection().Handler,
		middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy),
		middleware.SetHeader("Referrer-Policy", "same-origin"),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.RequestSize(api.MaxPayloadBytes),
	)
	router.Handle("/static/*", http.StripPrefix(Path, http.FileServerFS(staticFiles)))
	router.Get("/sign-in", c.adapt(c.showSignIn))
	router.Post("/sign-in", c.adapt(c.requestCode))
	router.Post("/verify", c.adapt(c.verifyCode))
	router.Post("/sign-out", c.adapt(c.signOut))

	router.Get("/", c.adapt(c.requireReviewer(c.showQueue)))
	router.Get("/log", c.adapt(c.requireReviewer(c.showLog)))
	router.Get("/reports/{reportId}", c.adapt(c.requireReviewer(c.showReport)))
	router.Get("/reports/{reportId}/attachments/{attachmentId}", c.adapt(c.requireReviewer(c.sendAttachment)))
	router.Post("/reports/{reportId}/actions", c.adapt(c.requireReviewer(c.submitDecision)))
	router.Post("/reports/{reportId}/actions/{actionId}/undo", c.adapt(c.requireReviewer(c.submitReversal)))
	return router
}

// adapt gives handle an operation context and a parsed form, and renders its error.
func (c *Console) adapt(handle pageHandler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := api.NewOperationContext(r.Context())
		defer cancel()
		r = r.WithContext(ctx)
		err := parseForm(r)
		if err == nil {
			err = handle(w, r)
		}
		if err != nil {
			failure := c.exposeError(ctx, err)
			c.render(w, r, failure.HTTPStatus(), "error", page{Title: "Something went wrong", Error: failure.Message})
		}
	}
}

func parseForm(r *http.Request) error {
	if err := r.ParseForm(); err != nil {
		return api.NewValidationError(err)
	}
	for name := range r.Form {
		if err := api.CheckText([]byte(r.Form.Get(name))); err != nil {
			return err
		}
	}
	return nil
}

func (c *Console) exposeError(ctx context.Context, err error) *api.Error {
	return api.ExposeError(ctx, c.Logger, "safety console", err)
}

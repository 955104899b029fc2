package safetyconsole

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"fivestack/backend/internal/report"
)

//go:embed pages
var pageFiles embed.FS

// labels holds the reviewer's words for statuses, reasons, target types, action kinds and categories.
var labels = map[string]string{
	"open": "Open", "actioned": "Actioned", "dismissed": "Dismissed",
	"spam": "Spam", "harassment": "Harassment", "sexual": "Sexual content", "violence": "Violence", "other": "Other",
	"message": "Message", "user": "User", "server": "Server",
	"dismiss": "Dismissed", "removeContent": "Removed content", "warn": "Warned", "suspend": "Suspended",
	"removeServer": "Removed server",
	"slur":         "Slur", "threat": "Threat", "selfHarm": "Incitement to self-harm", "sexualSolicitation": "Sexual solicitation",
	"scam": "Scam",
}

var pages = template.Must(template.New("").Funcs(template.FuncMap{
	"getLabel":       func(value any) string { return labels[fmt.Sprint(value)] },
	"formatTime":     func(value time.Time) string { return value.UTC().Format("2 Jan 2006, 15:04 UTC") },
	"decodeSnapshot": report.DecodeSnapshot,
}).ParseFS(pageFiles, "pages/*.html"))

// page is the data of every template.
type page struct {
	Title string
	// ReviewerName is empty when nobody is signed in. Tab names the current navigation link.
	ReviewerName, Tab string
	Error             string
	Content           any
}

func (c *Console) render(w http.ResponseWriter, r *http.Request, status int, name string, data page) {
	var body bytes.Buffer
	if err := pages.ExecuteTemplate(&body, name+".html", data); err != nil {
		http.Error(w, c.exposeError(r.Context(), err).Message, http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w) // Fails only when the client has disconnected.
}

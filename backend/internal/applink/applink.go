// Package applink serves the web side of the app's links: the invite page, and the files with
// which Android and iOS verify that the app may open this host's links.
package applink

import (
	_ "embed"
	"html/template"
	"net/http"
	"regexp"
	"strings"

	"github.com/go-chi/chi/v5"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/translation"
)

const applicationID = "com.fivestack.app"

var (
	//go:embed invite.html
	invitePageSource string
	invitePage       = template.Must(template.New("invite").Parse(invitePageSource))

	inviteCodePattern = regexp.MustCompile(`^[A-Z0-9]{1,32}$`)
)

type inviteView struct {
	translation.Page
	// Code is empty for a malformed link.
	Code string
}

// Mount adds the routes to router. A platform's file exists only when its setting is given.
func Mount(router chi.Router, settings config.AppLinks) {
	router.Get("/invite/{code}", serveInvitePage)
	if len(settings.AndroidFingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", serveJSON([]map[string]any{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": map[string]any{
				"namespace":                "android_app",
				"package_name":             applicationID,
				"sha256_cert_fingerprints": settings.AndroidFingerprints,
			},
		}}))
	}
	if settings.AppleTeamID != "" {
		router.Get("/.well-known/apple-app-site-association", serveJSON(map[string]any{
			"applinks": map[string]any{"details": []map[string]any{{
				"appIDs":     []string{settings.AppleTeamID + "." + applicationID},
				"components": []map[string]string{{"/": "/invite/*"}},
			}}},
		}))
	}
}

// serveInvitePage reads no data, so it tells an anonymous visitor nothing about a server.
func serveInvitePage(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'")
	view := inviteView{Page: translation.NegotiatePage(w, r), Code: strings.ToUpper(chi.URLParam(r, "code"))}
	if !inviteCodePattern.MatchString(view.Code) {
		view.Code = ""
		w.WriteHeader(http.StatusNotFound)
	}
	_ = invitePage.Execute(w, view) // Fails only when the client has disconnected.
}

func serveJSON(document any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		api.WriteJSON(w, http.StatusOK, document)
	}
}

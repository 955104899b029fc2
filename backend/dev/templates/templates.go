// Package templates is the stand-in for the template API, on a loopback port.
package templates

import (
	_ "embed"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"

	"fivestack/backend/internal/api"
)

// The codes that the stand-in knows. Any other gives the API's "unknown template" error.
const (
	SampleCode      = "ClutchClub12"
	RateLimitedCode = "RateLimited1"
	TimeoutCode     = "NeverReplies"
	NonJSONCode     = "NotJsonReply"
)

// SampleLink is a template link that imports.
const SampleLink = "https://discord.new/" + SampleCode

//go:embed sample.json
var sample string

// Source is a running template API.
type Source struct {
	*httptest.Server

	mutex        sync.Mutex
	bodyByCode   map[string]string
	requestCount int
}

// Start serves the sample template.
func Start() *Source {
	source := &Source{bodyByCode: map[string]string{SampleCode: sample}}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /guilds/templates/{code}", source.serveTemplate)
	source.Server = httptest.NewServer(routes)
	return source
}

// Add makes code return body.
func (s *Source) Add(code, body string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.bodyByCode[code] = body
}

// CountRequests returns the number of template requests so far.
func (s *Source) CountRequests() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCount
}

func (s *Source) serveTemplate(w http.ResponseWriter, r *http.Request) {
	code := r.PathValue("code")
	s.mutex.Lock()
	s.requestCount++
	body, isKnown := s.bodyByCode[code]
	s.mutex.Unlock()

	switch {
	case isKnown:
		w.Header().Set("Content-Type", "application/json")
		fmt.Fprint(w, body)
	case code == RateLimitedCode:
		w.Header().Set("Retry-After", "13")
		api.WriteJSON(w, http.StatusTooManyRequests, map[string]any{
			"message": "You are being rate limited.", "retry_after": 12.5, "global": false,
		})
	case code == TimeoutCode:
		<-r.Context().Done()
	case code == NonJSONCode:
		w.WriteHeader(http.StatusForbidden)
		fmt.Fprint(w, "<!DOCTYPE html><title>Access denied</title>")
	default:
		api.WriteJSON(w, http.StatusNotFound, map[string]any{"message": "Unknown server template", "code": 10057})
	}
}

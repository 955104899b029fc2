package applink_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/applink"
	"fivestack/backend/internal/config"
)

func getPage(t *testing.T, path, acceptLanguage string) *httptest.ResponseRecorder {
	t.Helper()
	router := chi.NewRouter()
	applink.Mount(router, config.AppLinks{})
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestInvitePageIsInVisitorsLanguage(t *testing.T) {
	body := getPage(t, "/invite/ABCD2345", "de-AT").Body.String()

	assert.Contains(t, body, `<html lang="de" dir="ltr">`)
	assert.Contains(t, body, `<a href="fivestack://invite/ABCD2345">In Fivestack öffnen</a>`)
}

func TestInvitePageIsRightToLeftInArabic(t *testing.T) {
	assert.Contains(t, getPage(t, "/invite/ABCD2345", "ar").Body.String(), `<html lang="ar" dir="rtl">`)
}

func TestBrokenLinkIsExplainedInVisitorsLanguage(t *testing.T) {
	assert.Contains(t, getPage(t, "/invite/a-b", "de").Body.String(), "<h1>Dieser Link ist fehlerhaft</h1>")
}

func TestInvitePageVariesByLanguage(t *testing.T) {
	for _, path := range []string{"/invite/ABCD2345", "/invite/a-b"} {
		assert.Equal(t, "Accept-Language", getPage(t, path, "de").Result().Header.Get("Vary"), path)
	}
}

package serverimport

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/redis/go-redis/v9"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/ratelimit"
)

const (
	maxResponseBytes = 8 << 20
	// cacheLifetime lets the confirmation import what the preview showed, without a second request.
	cacheLifetime       = 15 * time.Minute
	unknownTemplateCode = 10057
	defaultRetryDelay   = time.Minute
)

// httpClient follows no redirect, so that only the configured host is ever requested.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Source fetches templates from the template API.
type Source struct {
	Settings  config.Templates
	PublicURL url.URL
	Redis     *redis.Client
	KeyPrefix string
	Limiter   *ratelimit.Limiter
}

// getSnapshot returns the server snapshot of a template, from the cache when it is there.
func (s *Source) getSnapshot(ctx context.Context, caller api.Caller, code string) (snapshot, error) {
	cacheKey := s.KeyPrefix + "template:" + code
	body, err := s.Redis.Get(ctx, cacheKey).Bytes()
	if err == nil {
		return decodeSnapshot(body)
	}
	if !errors.Is(err, redis.Nil) {
		return snapshot{}, fmt.Errorf("read template cache: %w", err)
	}

	if err := s.Limiter.Admit(ctx, caller.UserID.String()); err != nil {
		return snapshot{}, err
	}
	if body, err = s.fetchTemplate(ctx, code); err != nil {
		return snapshot{}, err
	}
	decoded, err := decodeSnapshot(body)
	if err != nil {
		return snapshot{}, err
	}
	if err := s.Redis.Set(ctx, cacheKey, body, cacheLifetime).Err(); err != nil {
		return snapshot{}, fmt.Errorf("write template cache: %w", err)
	}
	return decoded, nil
}

func (s *Source) fetchTemplate(ctx context.Context, code string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, s.Settings.Timeout)
	defer cancel()
	address := s.Settings.APIURL.JoinPath("guilds", "templates", code).String()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, fmt.Errorf("create template request: %w", err)
	}
	request.Header.Set("User-Agent", fmt.Sprintf("DiscordBot (%s, 1)", &s.PublicURL)) // The API requires this form.

	response, err := httpClient.Do(request)
	if err != nil {
		return nil, convertTransportError(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return nil, convertTransportError(err)
	}
	if len(body) > maxResponseBytes {
		return nil, api.NewLimitError(api.ErrorCodeTemplateTooLarge, "template exceeds %d bytes", maxResponseBytes)
	}
	if response.StatusCode != http.StatusOK {
		return nil, convertRefusal(response, body)
	}
	return body, nil
}

func convertTransportError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return api.NewError(api.ErrorCodeTemplateTimeout, "template API did not answer in time")
	}
	return api.NewError(api.ErrorCodeTemplateUnreachable, "connection to the template API failed")
}

func convertRefusal(response *http.Response, body []byte) error {
	var refusal struct {
		Code       int     `json:"code"`
		RetryAfter float64 `json:"retry_after"`
	}
	decodeErr := json.Unmarshal(body, &refusal)

	switch {
	case response.StatusCode == http.StatusTooManyRequests:
		headerSeconds, _ := strconv.Atoi(response.Header.Get("Retry-After")) // An absent header gives 0.
		seconds := cmp.Or(max(refusal.RetryAfter, 0), float64(max(headerSeconds, 0)), defaultRetryDelay.Seconds())
		err := api.NewError(api.ErrorCodeTemplateRateLimited, "template API asks to retry after %g s", seconds)
		err.RetryAfterMs = new(int(math.Ceil(seconds * 1000)))
		return err
	case decodeErr != nil:
		return newMalformedError("status %d without a JSON body", response.StatusCode)
	case refusal.Code == unknownTemplateCode || response.StatusCode == http.StatusNotFound:
		return api.NewError(api.ErrorCodeTemplateNotFound, "no template has this code")
	default:
		return api.NewError(api.ErrorCodeTemplateUnreachable, "template API answered with status %d", response.StatusCode)
	}
}

func newMalformedError(format string, args ...any) error {
	return api.NewError(api.ErrorCodeTemplateMalformed, "reply is not a template: "+format, args...)
}

package oauthflow

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/oauth2"

	"fivestack/backend/internal/api"
)

// requestTimeout lets two requests to a provider fit in one operation.
const requestTimeout = 4 * time.Second

// HTTPClient makes every request to a provider. It follows no redirect, so tokens go only to the
// configured URLs.
var HTTPClient = &http.Client{
	Timeout:       requestTimeout,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// ErrUnavailable marks a failure that says nothing about the user's authorization.
var ErrUnavailable = errors.New("provider is unavailable")

// WithHTTPClient returns a context in which oauth2 and go-oidc use HTTPClient.
func WithHTTPClient(ctx context.Context) context.Context {
	return context.WithValue(ctx, oauth2.HTTPClient, HTTPClient)
}

// ExposeProviderError logs why a flow failed at a provider, and returns the error for the client.
func ExposeProviderError(ctx context.Context, logger *slog.Logger, provider string, err error) error {
	logger.WarnContext(ctx, "authorization failed", "provider", provider, "error", DescribeError(err))
	_, isUnreachable := errors.AsType[*url.Error](err)
	refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err)
	isOverloaded := isRefusal &&
		(refusal.Response.StatusCode >= http.StatusInternalServerError || refusal.Response.StatusCode == http.StatusTooManyRequests)
	if isUnreachable || isOverloaded || errors.Is(err, ErrUnavailable) {
		return api.NewError(api.ErrorCodeProviderUnavailable, "provider %s is unreachable or overloaded", provider)
	}
	return api.NewError(api.ErrorCodeAuthorizationFailed, "provider %s did not confirm the authorization", provider)
}

// DescribeError returns text that is safe to log. The body of a token endpoint's refusal can repeat
// a code or a token.
func DescribeError(err error) string {
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return "token endpoint: " + refusal.Response.Status + " " + refusal.ErrorCode
	}
	return err.Error()
}

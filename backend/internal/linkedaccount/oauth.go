package linkedaccount

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/go-openapi/jsonpointer"
	"golang.org/x/oauth2"

	"fivestack/backend/internal/config"
	"fivestack/backend/internal/oauthflow"
)

const (
	maxReplyBytes     = 1 << 20
	maxAccountIDBytes = 256
	defaultRetryDelay = time.Minute
	maxRetryDelay     = 24 * time.Hour
)

// oauthProvider is a Provider for any service with OAuth 2.0, bearer tokens and JSON replies.
type oauthProvider struct {
	settings config.LinkProvider
	oauth    *oauth2.Config
}

// NewOAuthProvider returns the provider that settings describe.
func NewOAuthProvider(settings config.LinkProvider, callbackURL string) Provider {
	return oauthProvider{settings: settings, oauth: &oauth2.Config{
		ClientID: settings.ClientID, ClientSecret: settings.ClientSecret, Scopes: settings.Scopes, RedirectURL: callbackURL,
		Endpoint: oauth2.Endpoint{AuthURL: settings.AuthorizationURL, TokenURL: settings.TokenURL},
	}}
}

func (p oauthProvider) GetName() string {
	return p.settings.Name
}

func (p oauthProvider) CreateAuthorizationURL(state, verifier string) string {
	return p.oauth.AuthCodeURL(state, oauth2.S256ChallengeOption(verifier))
}

func (p oauthProvider) Connect(ctx context.Context, code, verifier string) (Tokens, Account, error) {
	token, err := p.oauth.Exchange(oauthflow.WithHTTPClient(ctx), code, oauth2.VerifierOption(verifier))
	if err != nil {
		return Tokens{}, Account{}, err
	}
	reply, err := fetchJSON(ctx, p.settings.ProfileURL, token.AccessToken)
	if err != nil {
		return Tokens{}, Account{}, err
	}
	account := Account{ID: readField(reply, p.settings.IDField), Name: readField(reply, p.settings.NameField)}
	if account.ID == "" || len(account.ID) > maxAccountIDBytes {
		return Tokens{}, Account{}, fmt.Errorf("profile has no id at %s", p.settings.IDField)
	}
	return Tokens{AccessToken: token.AccessToken, RefreshToken: token.RefreshToken}, account, nil
}

func (p oauthProvider) FetchActivity(ctx context.Context, tokens Tokens, accountID string) (Activity, error) {
	// This escaping is correct in both a path and a query.
	escapedID := strings.ReplaceAll(url.QueryEscape(accountID), "+", "%20")
	reply, err := fetchJSON(ctx, strings.ReplaceAll(p.settings.ActivityURL, "{id}", escapedID), tokens.AccessToken)
	if err != nil || (p.settings.ActiveField != "" && readField(reply, p.settings.ActiveField) != "true") {
		return Activity{}, err
	}
	return Activity{Title: readField(reply, p.settings.TitleField), Detail: readField(reply, p.settings.DetailField)}, nil
}

// Refresh relies on oauth2 to keep the refresh token when the reply has no new one.
func (p oauthProvider) Refresh(ctx context.Context, tokens Tokens) (Tokens, error) {
	if tokens.RefreshToken == "" {
		return Tokens{}, ErrGrantExpired
	}
	token, err := p.oauth.TokenSource(oauthflow.WithHTTPClient(ctx), &oauth2.Token{RefreshToken: tokens.RefreshToken}).Token()
	refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err)
	switch {
	case err == nil:
		return Tokens{AccessToken: token.AccessToken, RefreshToken: token.RefreshToken}, nil
	case isRefusal && refusal.ErrorCode == "invalid_grant":
		return Tokens{}, ErrGrantExpired
	case isRefusal && refusal.Response.StatusCode == http.StatusTooManyRequests:
		return Tokens{}, newRateLimitError(refusal.Response.Header)
	default:
		return Tokens{}, err
	}
}

// Revoke follows RFC 7009, in which revoking the refresh token also ends the access tokens of its grant.
func (p oauthProvider) Revoke(ctx context.Context, tokens Tokens) error {
	if p.settings.RevocationURL == "" {
		return nil
	}
	form := url.Values{"token": {cmp.Or(tokens.RefreshToken, tokens.AccessToken)}}
	if p.settings.ClientSecret == "" {
		form.Set("client_id", p.settings.ClientID)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.settings.RevocationURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	if p.settings.ClientSecret != "" {
		request.SetBasicAuth(url.QueryEscape(p.settings.ClientID), url.QueryEscape(p.settings.ClientSecret))
	}
	response, err := oauthflow.HTTPClient.Do(request)
	if err != nil {
		return fmt.Errorf("%w: %w", oauthflow.ErrUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("revocation endpoint: status %d", response.StatusCode)
	}
	return nil
}

// fetchJSON returns a nil document for an empty reply, and for a resource that is private or missing.
func fetchJSON(ctx context.Context, resourceURL, accessToken string) (document any, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, resourceURL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	request.Header.Set("Accept", "application/json")
	response, err := oauthflow.HTTPClient.Do(request)
	if err != nil {
		// The text of the error holds the URL, which can hold an account id or an API key.
		return nil, fmt.Errorf("%w: %w", oauthflow.ErrUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		decoder := json.NewDecoder(io.LimitReader(response.Body, maxReplyBytes))
		decoder.UseNumber() // An id can exceed 53 bits.
		if err := decoder.Decode(&document); err != nil && !errors.Is(err, io.EOF) {
			return nil, fmt.Errorf("decode reply: %w", err)
		}
		return document, nil
	case http.StatusNoContent, http.StatusForbidden, http.StatusNotFound:
		return nil, nil
	case http.StatusUnauthorized:
		return nil, ErrAccessTokenExpired
	case http.StatusTooManyRequests:
		return nil, fmt.Errorf("%w: %w", oauthflow.ErrUnavailable, newRateLimitError(response.Header))
	default:
		return nil, fmt.Errorf("%w: status %d", oauthflow.ErrUnavailable, response.StatusCode)
	}
}

// readField returns the string, number or boolean at a JSON Pointer as text, and otherwise "".
func readField(document any, path string) string {
	pointer, err := jsonpointer.New(path)
	if err != nil {
		return ""
	}
	value, _, _ := pointer.Get(document) // A missing field gives nil.
	switch value.(type) {
	case string, json.Number, bool:
		return strings.ReplaceAll(fmt.Sprint(value), "\x00", "")
	default:
		return ""
	}
}

// newRateLimitError reads Retry-After, which is a number of seconds or a date.
func newRateLimitError(header http.Header) RateLimitError {
	delay := defaultRetryDelay
	if seconds, err := strconv.ParseInt(header.Get("Retry-After"), 10, 32); err == nil {
		delay = time.Duration(seconds) * time.Second
	} else if date, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		delay = time.Until(date)
	}
	return RateLimitError{Delay: min(max(delay, time.Second), maxRetryDelay)}
}

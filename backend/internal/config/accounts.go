package config

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"
)

// The bounds of LINK_POLL_INTERVAL.
const (
	minLinkPollInterval = 15 * time.Second
	maxLinkPollInterval = 2 * time.Minute
)

var issuerIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,64}$`)

// Accounts holds the settings of profiles, social sign-in and linked accounts. docs/accounts.md
// describes each one.
type Accounts struct {
	ReturnURLs []string `env:"OAUTH_RETURN_URLS" envDefault:"com.fivestack.app://oauth"`
	// CallbackOrigin defaults to PUBLIC_URL.
	CallbackOrigin   string        `env:"OAUTH_CALLBACK_ORIGIN"`
	Issuers          []Issuer      `envPrefix:"OIDC_"`
	GameStore        LinkProvider  `envPrefix:"LINK_GAME_"`
	MusicService     LinkProvider  `envPrefix:"LINK_MUSIC_"`
	LinkPollInterval time.Duration `env:"LINK_POLL_INTERVAL" envDefault:"1m"`

	SocialSignInPerIP Rate `env:"RATE_LIMIT_SOCIAL_SIGN_IN_PER_IP" envDefault:"100/1h"`
	AccountLink       Rate `env:"RATE_LIMIT_ACCOUNT_LINK" envDefault:"20/10m"`
	DataExport        Rate `env:"RATE_LIMIT_DATA_EXPORT" envDefault:"6/1h"`
	DataDownload      Rate `env:"RATE_LIMIT_DATA_DOWNLOAD" envDefault:"12/1h"`
}

// Issuer describes one OpenID Connect issuer. Issuers are numbered from OIDC_0_.
type Issuer struct {
	ID           string `env:"ID"`
	Name         string `env:"NAME"`
	URL          string `env:"ISSUER"`
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
	// EmailDomains lists the domains whose verified addresses the issuer is trusted for, or "*".
	EmailDomains []string `env:"EMAIL_DOMAINS"`
	ResponseMode string   `env:"RESPONSE_MODE"`
}

// LinkProvider describes a game store or a music service. Each field path is a JSON Pointer.
type LinkProvider struct {
	Name             string   `env:"NAME"`
	ClientID         string   `env:"CLIENT_ID"`
	ClientSecret     string   `env:"CLIENT_SECRET"`
	Scopes           []string `env:"SCOPES"`
	AuthorizationURL string   `env:"AUTHORIZATION_URL"`
	TokenURL         string   `env:"TOKEN_URL"`
	RevocationURL    string   `env:"REVOCATION_URL"`
	ProfileURL       string   `env:"PROFILE_URL"`
	IDField          string   `env:"ID_FIELD"`
	NameField        string   `env:"NAME_FIELD"`
	// ActivityURL can contain {id}, which stands for the account's id.
	ActivityURL string `env:"ACTIVITY_URL"`
	TitleField  string `env:"TITLE_FIELD"`
	DetailField string `env:"DETAIL_FIELD"`
	ActiveField string `env:"ACTIVE_FIELD"`
}

// IsConfigured reports whether the operator has set up the provider.
func (p LinkProvider) IsConfigured() bool {
	return cmp.Or(p.Name, p.ClientID, p.AuthorizationURL, p.TokenURL, p.ProfileURL, p.ActivityURL) != ""
}

func (a Accounts) validate() error {
	errs := []error{a.GameStore.validate("LINK_GAME_"), a.MusicService.validate("LINK_MUSIC_")}
	if a.CallbackOrigin != "" {
		errs = append(errs, checkURLText("OAUTH_CALLBACK_ORIGIN", a.CallbackOrigin))
	}
	for _, returnURL := range a.ReturnURLs {
		if parsed, err := url.Parse(returnURL); err != nil || !parsed.IsAbs() || strings.ContainsAny(returnURL, "?#") {
			errs = append(errs, fmt.Errorf("OAUTH_RETURN_URLS: %q must be an absolute URL without a query", returnURL))
		}
	}
	if a.LinkPollInterval < minLinkPollInterval || a.LinkPollInterval > maxLinkPollInterval {
		errs = append(errs, fmt.Errorf("LINK_POLL_INTERVAL must be between %s and %s", minLinkPollInterval, maxLinkPollInterval))
	}
	for index, issuer := range a.Issuers {
		errs = append(errs, issuer.validate(fmt.Sprintf("OIDC_%d_", index), a.Issuers[:index]))
	}
	return errors.Join(errs...)
}

func (i Issuer) validate(prefix string, earlier []Issuer) error {
	var idErr error
	if !issuerIDPattern.MatchString(i.ID) || slices.ContainsFunc(earlier, func(other Issuer) bool { return other.ID == i.ID }) {
		idErr = fmt.Errorf("%sID must be unique and consist of lowercase letters, digits and hyphens", prefix)
	}
	return errors.Join(
		idErr,
		checkPresent(prefix+"NAME", i.Name),
		checkURLText(prefix+"ISSUER", i.URL),
		checkPresent(prefix+"CLIENT_ID", i.ClientID),
		checkPresent(prefix+"EMAIL_DOMAINS", strings.Join(i.EmailDomains, "")),
	)
}

func (p LinkProvider) validate(prefix string) error {
	if !p.IsConfigured() {
		return nil
	}
	var revocationErr error
	if p.RevocationURL != "" {
		revocationErr = checkURLText(prefix+"REVOCATION_URL", p.RevocationURL)
	}
	return errors.Join(
		revocationErr,
		checkPresent(prefix+"NAME", p.Name),
		checkPresent(prefix+"CLIENT_ID", p.ClientID),
		checkURLText(prefix+"AUTHORIZATION_URL", p.AuthorizationURL),
		checkURLText(prefix+"TOKEN_URL", p.TokenURL),
		checkURLText(prefix+"PROFILE_URL", p.ProfileURL),
		checkURLText(prefix+"ACTIVITY_URL", p.ActivityURL),
		checkPresent(prefix+"ID_FIELD", p.IDField),
		checkPresent(prefix+"TITLE_FIELD", p.TitleField),
		checkPointer(prefix+"ID_FIELD", p.IDField),
		checkPointer(prefix+"NAME_FIELD", p.NameField),
		checkPointer(prefix+"TITLE_FIELD", p.TitleField),
		checkPointer(prefix+"DETAIL_FIELD", p.DetailField),
		checkPointer(prefix+"ACTIVE_FIELD", p.ActiveField),
	)
}

func checkPresent(name, value string) error {
	if value == "" {
		return fmt.Errorf("%s must be set", name)
	}
	return nil
}

func checkPointer(name, value string) error {
	if value != "" && !strings.HasPrefix(value, "/") {
		return fmt.Errorf("%s must be a JSON Pointer, such as /item/name", name)
	}
	return nil
}

func checkURLText(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}
	return checkHTTPURL(name, *parsed)
}

// Package config reads the backend's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Config holds every setting of the serve command. docs/backend.md describes each one.
type Config struct {
	Database       Database
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	RedisKeyPrefix string         `env:"REDIS_KEY_PREFIX" envDefault:"fivestack:"`
	PublicURL      url.URL        `env:"PUBLIC_URL,notEmpty"`
	TokenSecret    string         `env:"TOKEN_SECRET,notEmpty"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress string         `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           SMTP           `envPrefix:"SMTP_"`
	TURN           TURN           `envPrefix:"TURN_"`
	S3             S3             `envPrefix:"S3_"`
	Templates      Templates      `envPrefix:"TEMPLATE_"`
	Socket         Socket         `envPrefix:"SOCKET_"`
	RateLimits     RateLimits     `envPrefix:"RATE_LIMIT_"`
	AppLinks       AppLinks
	Accounts       Accounts
	Bots           Bots
	Safety         Safety
}

// Database holds the only setting of the migrate command.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP describes the relay that delivers email.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// TURN describes the coturn server that relays voice.
type TURN struct {
	URLs   []string `env:"URLS,notEmpty"`
	Secret string   `env:"SECRET,notEmpty"`
}

// S3 describes the S3-compatible bucket that holds uploads.
type S3 struct {
	Endpoint  url.URL `env:"ENDPOINT,notEmpty"`
	Bucket    string  `env:"BUCKET,notEmpty"`
	AccessKey string  `env:"ACCESS_KEY,notEmpty"`
	SecretKey string  `env:"SECRET_KEY,notEmpty"`
	Region    string  `env:"REGION" envDefault:"us-east-1"`
}

// Templates describes the API from which server templates are imported.
type Templates struct {
	APIURL  url.URL       `env:"API_URL" envDefault:"https://discord.com/api/v10"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"5s"`
}

// Socket holds the timeouts of a realtime connection.
type Socket struct {
	PingInterval   time.Duration `env:"PING_INTERVAL" envDefault:"25s"`
	PingTimeout    time.Duration `env:"PING_TIMEOUT" envDefault:"20s"`
	ConnectTimeout time.Duration `env:"CONNECT_TIMEOUT" envDefault:"10s"`
}

// RateLimits holds one rate per limited action. A rate applies per user unless its name differs.
type RateLimits struct {
	CodePerEmail     Rate `env:"CODE_PER_EMAIL" envDefault:"5/1h"`
	CodePerIP        Rate `env:"CODE_PER_IP" envDefault:"30/1h"`
	VerifyPerIP      Rate `env:"VERIFY_PER_IP" envDefault:"100/1h"`
	AccountEdit      Rate `env:"ACCOUNT_EDIT" envDefault:"20/1m"`
	ServerCreate     Rate `env:"SERVER_CREATE" envDefault:"10/1h"`
	InviteCreate     Rate `env:"INVITE_CREATE" envDefault:"20/1m"`
	InviteLookup     Rate `env:"INVITE_LOOKUP" envDefault:"30/1m"`
	RelationshipEdit Rate `env:"RELATIONSHIP_EDIT" envDefault:"30/1m"`
	ThreadEdit       Rate `env:"THREAD_EDIT" envDefault:"30/1m"`
	CallStart        Rate `env:"CALL_START" envDefault:"6/1m"`
	PresenceUpdate   Rate `env:"PRESENCE_UPDATE" envDefault:"20/10s"`
	QueueJoin        Rate `env:"QUEUE_JOIN" envDefault:"10/1m"`
	VoiceJoin        Rate `env:"VOICE_JOIN" envDefault:"10/10s"`
	VoiceUpdate      Rate `env:"VOICE_UPDATE" envDefault:"20/5s"`
	VoiceSignal      Rate `env:"VOICE_SIGNAL" envDefault:"300/10s"`
	VoiceVolume      Rate `env:"VOICE_VOLUME" envDefault:"60/1m"`
	MessageSend      Rate `env:"MESSAGE_SEND" envDefault:"10/5s"`
	MessageEdit      Rate `env:"MESSAGE_EDIT" envDefault:"10/5s"`
	Typing           Rate `env:"TYPING" envDefault:"5/5s"`
	Reaction         Rate `env:"REACTION" envDefault:"30/10s"`
	Search           Rate `env:"SEARCH" envDefault:"60/1m"`
	AttachmentUpload Rate `env:"ATTACHMENT_UPLOAD" envDefault:"30/1m"`
	ReadStateUpdate  Rate `env:"READ_STATE_UPDATE" envDefault:"100/10s"`

	ServerChange  Rate `env:"SERVER_CHANGE" envDefault:"120/1m"`
	IconUpload    Rate `env:"ICON_UPLOAD" envDefault:"10/1m"`
	TicketOpen    Rate `env:"TICKET_OPEN" envDefault:"5/10m"`
	TemplateFetch Rate `env:"TEMPLATE_FETCH" envDefault:"10/1m"`
}

// AppLinks identifies the signed app builds that may open this backend's links.
type AppLinks struct {
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
}

// Load parses environment. Its error names every missing setting.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameSettings(err)
	}
	return settings, settings.validate()
}

// LoadDatabase parses only the database setting of environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// nameSettings rewrites the parse errors of the env package, which name Go fields, to name settings.
func nameSettings(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, cause := range aggregate.Errors {
		if parseErr, ok := errors.AsType[env.ParseError](cause); ok {
			name := findSettingName(reflect.TypeFor[Config](), parseErr.Name)
			aggregate.Errors[index] = fmt.Errorf("%s: %w", name, parseErr.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

// findSettingName relies on the field names of Config being unique across its groups.
func findSettingName(group reflect.Type, fieldName string) string {
	if group.Kind() == reflect.Slice {
		return "" // The settings of a numbered group are text, which always parses.
	}
	for field := range group.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if name == "" {
			name = findSettingName(field.Type, fieldName)
		} else if field.Name != fieldName {
			continue
		}
		if name != "" {
			return field.Tag.Get("envPrefix") + name
		}
	}
	return ""
}

func checkHTTPURL(name string, value url.URL) error {
	if (value.Scheme != "http" && value.Scheme != "https") || value.Host == "" {
		return fmt.Errorf("%s must be an absolute http or https URL", name)
	}
	return nil
}

func (c Config) validate() error {
	var errs []error
	if len(c.TokenSecret) < minTokenSecretLength {
		errs = append(errs, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minTokenSecretLength))
	}
	errs = append(errs,
		checkHTTPURL("PUBLIC_URL", c.PublicURL),
		checkHTTPURL("S3_ENDPOINT", c.S3.Endpoint),
		checkHTTPURL("TEMPLATE_API_URL", c.Templates.APIURL),
		c.Accounts.validate(),
	)
	if c.Templates.Timeout <= 0 {
		errs = append(errs, errors.New("TEMPLATE_TIMEOUT must be positive"))
	}
	for _, turnURL := range c.TURN.URLs {
		if !strings.HasPrefix(turnURL, "turn:") && !strings.HasPrefix(turnURL, "turns:") {
			errs = append(errs, fmt.Errorf("TURN_URLS: %q must have the scheme turn or turns", turnURL))
		}
	}
	if min(c.Socket.PingInterval, c.Socket.PingTimeout, c.Socket.ConnectTimeout) <= 0 {
		errs = append(errs, errors.New(
			"SOCKET_PING_INTERVAL, SOCKET_PING_TIMEOUT and SOCKET_CONNECT_TIMEOUT must be positive"))
	}
	return errors.Join(errs...)
}

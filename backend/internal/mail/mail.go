// Package mail sends email through an SMTP relay.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"fivestack/backend/internal/config"
)

// Sender sends plain-text email, on one SMTP connection per message.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates settings. It does not contact the relay.
func NewSender(settings config.SMTP) (*Sender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}

	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}

	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send returns once the relay has accepted the message.
func (s *Sender) Send(ctx context.Context, to, subject, body string) error {
	message := gomail.NewMsg()
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Address: to})
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}

// Package mailbox is the SMTP stand-in of the dev entry point and the tests. It keeps the emails
// that it receives in memory.
package mailbox

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Email is a received sign-in email.
type Email struct {
	To         string    `json:"to"`
	Code       string    `json:"code"`
	ReceivedAt time.Time `json:"receivedAt"`
	Subject    string    `json:"-"`
}

// Mailbox is an SMTP server on a loopback port.
type Mailbox struct {
	Port      int
	listener  net.Listener
	onReceive func(Email)

	mutex  sync.Mutex
	emails []Email
}

// Start listens on a free port and calls onReceive for each email.
func Start(onReceive func(Email)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener, onReceive: onReceive}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	server.EnableSMTPUTF8 = true
	go func() { _ = server.Serve(listener) }() // Returns when the listener closes.
	return mailbox, nil
}

// Close stops accepting connections.
func (m *Mailbox) Close() {
	_ = m.listener.Close()
}

// List returns the emails to recipient, or all emails when it is empty, newest first.
func (m *Mailbox) List(recipient string) []Email {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	emails := []Email{}
	for _, email := range slices.Backward(m.emails) {
		if recipient == "" || strings.EqualFold(email.To, recipient) {
			emails = append(emails, email)
		}
	}
	return emails
}

func (m *Mailbox) add(email Email) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.emails = append(m.emails, email)
	m.onReceive(email)
}

// session implements smtp.Session.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mailbox.add(Email{To: s.recipient, Code: string(codePattern.Find(body)), ReceivedAt: time.Now(), Subject: subject})
	return nil
}

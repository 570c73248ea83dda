// Package smtptest runs a real SMTP server on loopback, for tests.
package smtptest

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/mail"
	"wardline/server/internal/testsupport/tlstest"
)

// UnknownRecipient is the one address that the server refuses.
const UnknownRecipient = "unknown@example.org"

const (
	username       = "wardline"
	password       = "smtp password"
	messageTimeout = 30 * time.Second
)

// Server offers STARTTLS and requires authentication.
type Server struct {
	// Config connects to the server.
	Config mail.SMTPConfig

	t        testing.TB
	messages chan mail.Message
}

// NewServer starts a server that stops after the test. Each option may change it before it starts.
func NewServer(t testing.TB, options ...func(*smtp.Server)) *Server {
	t.Helper()
	certificate := tlstest.GenerateCertificate(t)
	roots := x509.NewCertPool()
	roots.AddCert(certificate.Leaf)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{t: t, messages: make(chan mail.Message, 100), Config: mail.SMTPConfig{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Username: username,
		Password: password,
		From:     "Wardline <no-reply@example.org>",
		RootCAs:  roots,
	}}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: server.messages}, nil
	}))
	smtpServer.TLSConfig = &tls.Config{Certificates: []tls.Certificate{certificate}}
	for _, option := range options {
		option(smtpServer)
	}
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// NewMailer returns the production mailer, with Config.
func (s *Server) NewMailer() *mail.SMTPMailer {
	s.t.Helper()
	mailer, err := mail.NewSMTPMailer(s.Config)
	require.NoError(s.t, err)
	return mailer
}

// WaitForMessage returns the next received message, decoded. To lists its envelope recipients.
func (s *Server) WaitForMessage() mail.Message {
	s.t.Helper()
	select {
	case message := <-s.messages:
		return message
	case <-time.After(messageTimeout):
		s.t.Fatalf("no message received within %s", messageTimeout)
		return mail.Message{}
	}
}

type session struct {
	messages        chan<- mail.Message
	isAuthenticated bool
	recipients      []string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, givenUsername, givenPassword string) error {
		if s.isAuthenticated = givenUsername == username && givenPassword == password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox: " + recipient}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	received, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	text, textErr := io.ReadAll(quotedprintable.NewReader(received.Body))
	if err := errors.Join(subjectErr, textErr); err != nil {
		return err
	}
	s.messages <- mail.Message{To: strings.Join(s.recipients, ","), Subject: subject, Text: strings.ReplaceAll(string(text), "\r\n", "\n")}
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }

package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// SMTPConfig locates the operator's mail server. TLS is mandatory.
type SMTPConfig struct {
	Host string
	Port int
	// ImplicitTLS starts TLS on connection, as port 465 expects, instead of with STARTTLS.
	ImplicitTLS bool
	Username    string
	Password    string
	From        string
	// RootCAs replaces the system's certificate authorities unless it is nil.
	RootCAs *x509.CertPool
}

// SMTPMailer is the production Mailer.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse sender address: %w", err)
	}
	options := []gomail.Option{
		gomail.WithPort(config.Port),
		gomail.WithTimeout(smtpTimeout),
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, MinVersion: tls.VersionTLS12, RootCAs: config.RootCAs}),
	}
	if config.ImplicitTLS {
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send delivers message on a new connection.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.From(m.from) != nil || outgoing.To(message.To) != nil {
		return errors.New("compose message: invalid address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := m.client.DialAndSendWithContext(ctx, outgoing)
	if outgoing.IsDelivered() {
		// A failure to close the connection must not cause a second delivery.
		return nil
	}
	// A SendError's text names the recipient.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		err = fmt.Errorf("send message: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
		if sendError.Reason != gomail.ErrConnCheck && sendError.Reason != gomail.ErrSMTPMailFrom {
			return err
		}
	}
	return fmt.Errorf("%w: %w", ErrUnreachable, err)
}

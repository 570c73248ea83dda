// Package mail queues e-mail in PostgreSQL and delivers it over SMTP.
package mail

import (
	"context"
	"errors"
)

// ErrUnreachable marks a failure that does not depend on the message: connection, TLS, authentication or sender.
var ErrUnreachable = errors.New("the SMTP server is unreachable")

// Message is a plain-text e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailer delivers a message. Its errors are logged, so they must not contain the recipient.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

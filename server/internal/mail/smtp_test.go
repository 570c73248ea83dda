package mail_test

import (
	"crypto/x509"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/mail"
	"wardline/server/internal/mail/smtptest"
)

var sampleMessage = mail.Message{To: "zoe@example.org", Subject: "Garde confirmée", Text: "Réanimation, 19:00–07:00\n.\nÀ bientôt\n"}

func TestSMTPMailerDeliversMessageUnchanged(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)

	require.NoError(t, server.NewMailer().Send(t.Context(), sampleMessage))

	assert.Equal(t, sampleMessage, server.WaitForMessage())
}

func TestSMTPMailerKeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)
	message := mail.Message{To: "zoe@example.org", Subject: "Clinic\r\nBcc: other@example.org", Text: "Text\n"}

	require.NoError(t, server.NewMailer().Send(t.Context(), message))

	assert.Equal(t, message, server.WaitForMessage())
}

func TestSMTPMailerRefusesServerWithoutTLS(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t, func(server *smtp.Server) { server.TLSConfig, server.AllowInsecureAuth = nil, true })

	assert.ErrorContains(t, server.NewMailer().Send(t.Context(), sampleMessage), "STARTTLS")
}

func TestSMTPMailerRefusesUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)
	server.Config.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, server.NewMailer().Send(t.Context(), sampleMessage), "certificate")
}

func TestSMTPMailerErrorOmitsRecipient(t *testing.T) {
	t.Parallel()

	err := smtptest.NewServer(t).NewMailer().Send(t.Context(), mail.Message{To: smtptest.UnknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestSMTPMailerReportsRefusedSenderAsUnreachable(t *testing.T) {
	t.Parallel()
	server := smtptest.NewServer(t)
	server.Config.Username = ""

	assert.ErrorIs(t, server.NewMailer().Send(t.Context(), sampleMessage), mail.ErrUnreachable)
}

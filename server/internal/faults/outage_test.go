package faults_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/mail/smtptest"
	"wardline/server/internal/testsupport"
)

func newServerWithSMTP(t *testing.T, smtpServer *smtptest.Server) *testsupport.Server {
	return testsupport.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() })
}

func TestResetCodeArrivesOnceSMTPReturns(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	proxy := testsupport.StartProxy(t, "tcp", fmt.Sprintf("127.0.0.1:%d", smtpServer.Config.Port))
	smtpServer.Config.Port = proxy.Address.Port
	server := newServerWithSMTP(t, smtpServer)
	nurse := server.CreateProfessional()
	proxy.Cut()
	server.Anonymous.Post("/auth/forgot", object{"email": nurse.Email}).RequireStatus(http.StatusNoContent)
	waitUntil(t, "the first attempt fails", func() bool { return server.CountRows("mail_outbox", "attempt_count = 1") == 1 })

	proxy.Restore()
	server.Clock.Advance(time.Minute)
	server.DeliverMail()

	code := resetCodePattern.FindString(smtpServer.WaitForMessage().Text)
	server.Anonymous.Post("/auth/reset", object{"email": nurse.Email, "code": code, "password": "a different password"}).RequireStatus(http.StatusNoContent)
	assert.Zero(t, server.CountRows("mail_outbox", "true"))
}

func TestStalledSMTPServerBlocksNoRequest(t *testing.T) {
	t.Parallel()
	connected, resumed := make(chan struct{}, 1), make(chan struct{})
	defer close(resumed)
	server := newServerWithSMTP(t, smtptest.NewServer(t, func(smtpServer *smtp.Server) {
		backend := smtpServer.Backend
		smtpServer.Backend = smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
			select {
			case connected <- struct{}{}:
			default:
			}
			<-resumed
			return backend.NewSession(connection)
		})
	}))
	nurse := server.CreateProfessional()
	server.Anonymous.Post("/auth/forgot", object{"email": nurse.Email}).RequireStatus(http.StatusNoContent)
	<-connected

	// Both requests write to the outbox, in which the stalled delivery has locked a row.
	server.Anonymous.Post("/auth/forgot", object{"email": nurse.Email}).RequireStatus(http.StatusNoContent)
	nurse.Delete("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, server.CountRows("mail_outbox", "true"))
}

func TestSocketReceivesAgainAfterDatabaseCut(t *testing.T) {
	t.Parallel()
	healthy := testsupport.NewServer(t)
	proxy := testsupport.StartDatabaseProxy(t, healthy.DatabaseURL)
	manager := healthy.CreateManager()
	socket := testsupport.StartServer(t, proxy.URL).OpenSocket(manager.Token)
	nurse, offer := healthy.CreateMember(manager), healthy.InsertOpenOffer(manager)

	proxy.Cut()
	proxy.Restore()
	require.Equal(t, api.SocketMessageTypeReady, socket.ReadNext().Type)
	nurse.Post("/offers/"+offer.ID.String()+"/apply", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationTypeApplicationReceived, socket.ReadNotification().Type)
}

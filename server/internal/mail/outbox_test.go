package mail_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/app"
	"wardline/server/internal/mail"
	"wardline/server/internal/mail/smtptest"
	"wardline/server/internal/testsupport"
)

func enqueueMessages(server *testsupport.Server, lifetime time.Duration, messages ...mail.Message) {
	userID, now := server.CreateProfessional().ID, server.Clock.Now()
	entries := make([]mail.Entry, len(messages))
	for index, message := range messages {
		entries[index] = mail.Entry{UserID: userID, Message: message, ExpiresAt: now.Add(lifetime)}
	}
	require.NoError(server.T, server.App.Outbox.Enqueue(server.DB, now, entries...))
}

func TestTwoReplicasDeliverEachMessageOnce(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	replicas := []*testsupport.Server{server, server.StartReplica()}
	messages := make([]mail.Message, 40)
	for index := range messages {
		messages[index] = mail.Message{To: fmt.Sprintf("member%d@example.org", index)}
	}
	enqueueMessages(server, time.Hour, messages...)

	var group sync.WaitGroup
	for _, replica := range replicas {
		group.Go(func() { assert.NoError(t, replica.App.Outbox.Drain(t.Context())) })
	}
	group.Wait()

	assert.ElementsMatch(t, messages, server.Mailer.ListMessages())
}

func TestFailedMessageIsRetriedAfterDelay(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.Mailer.SetFailing(true)
	enqueueMessages(server, time.Hour, sampleMessage)
	server.DeliverMail()
	server.Mailer.SetFailing(false)

	beforeDelay := server.DeliverMail()
	server.Clock.Advance(10 * time.Second)
	afterDelay := server.DeliverMail()

	assert.Empty(t, beforeDelay)
	assert.Equal(t, []mail.Message{sampleMessage}, afterDelay)
}

func TestExpiredMessageIsDropped(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	enqueueMessages(server, 0, sampleMessage)

	assert.Empty(t, server.DeliverMail())
	assert.Zero(t, server.CountRows("mail_outbox", "true"))
}

func startServerWithSMTP(t *testing.T, smtpServer *smtptest.Server) *testsupport.Server {
	return testsupport.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() })
}

func TestDrainStopsAtUnreachableServer(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	smtpServer.Config.Password = "a refused password"
	server := startServerWithSMTP(t, smtpServer)
	enqueueMessages(server, time.Hour, slices.Repeat([]mail.Message{sampleMessage}, 20)...)

	require.NoError(t, server.App.Outbox.Drain(t.Context()))

	// The background worker may attempt one too.
	assert.Less(t, server.CountRows("mail_outbox", "attempt_count > 0"), 5)
}

func TestDrainContinuesAfterRefusedRecipient(t *testing.T) {
	t.Parallel()
	server := startServerWithSMTP(t, smtptest.NewServer(t))
	enqueueMessages(server, time.Hour, mail.Message{To: smtptest.UnknownRecipient}, sampleMessage)

	require.NoError(t, server.App.Outbox.Drain(t.Context()))

	assert.Equal(t, 1, server.CountRows("mail_outbox", "true"))
}

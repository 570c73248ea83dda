package faults_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func TestSelectionInOneProcessReachesSocketInAnother(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	manager := d.CreateManager()
	nurse := d.CreateMember(manager)
	application := d.InsertApplication(nurse, d.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	socket := d.OpenSocket(nurse.Token)

	require.Equal(t, http.StatusOK, trySelect(d.startProcess().getClient(manager), application))

	assert.Equal(t, api.NotificationTypeApplicationSelected, socket.ReadNotification().Type)
}

func TestOperatorCommandReachesSocket(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	manager := d.CreateManager()
	nurse := d.CreateMember(manager)
	d.InsertApplication(nurse, d.InsertOpenOffer(manager), api.ApplicationStatusSelected)
	socket := d.OpenSocket(nurse.Token)

	output, err := newCommand([]string{"DATABASE_URL=" + d.DatabaseURL}, "institutions", "suspend", manager.InstitutionID.String()).CombinedOutput()

	require.NoError(t, err, "%s", output)
	assert.Equal(t, api.NotificationTypeOfferCancelled, socket.ReadNotification().Type)
}

func TestJobsOfTwoReplicasTakeEffectOnce(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	server.InsertOpenOffer(manager)
	server.InsertConfirmedShift(manager, nurse, "2027-01-10T09:00:00Z", "2027-01-10T17:00:00Z")
	server.CreateDocument(nurse, func(document *model.Document) { document.ExpiresOn = new(testsupport.StartTime.AddDate(0, 0, 10)) })
	require.Equal(t, http.StatusOK, trySelect(manager.Client, insertApplicants(server, manager, 1)[0]))
	server.Clock.Advance(25 * time.Hour)

	var runs sync.WaitGroup
	for _, replica := range []*testsupport.Server{server, server.StartReplica()} {
		for range 2 {
			runs.Go(func() { assert.NoError(t, replica.App.RunJobsOnce(t.Context())) })
		}
	}
	runs.Wait()

	assert.Equal(t, 1, server.CountRows("notifications", "type = 'offer_unfilled'"))
	assert.Equal(t, 1, server.CountRows("notifications", "type = 'document_expiring'"))
	assert.Equal(t, 1, server.CountRows("timesheets", "true"))
	waitUntil(t, "the outbox is empty", func() bool { return server.CountRows("mail_outbox", "true") == 0 })
	assert.Len(t, server.Mailer.ListMessages(), 1)
}

func TestRateLimitsHoldAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	token := server.CreateProfessional().Token
	clients := []*testsupport.Client{server.Anonymous.WithToken(token), server.StartReplica().Anonymous.WithToken(token)}
	for name, limit := range map[string]struct {
		count, status int
		send          func(*testsupport.Client) *testsupport.Response
	}{
		"reset requests": {3, http.StatusNoContent, func(client *testsupport.Client) *testsupport.Response {
			return client.Post("/auth/forgot", object{"email": "zoe@example.org"})
		}},
		"unknown join codes": {30, http.StatusNotFound, func(client *testsupport.Client) *testsupport.Response {
			return client.Get("/institutions/by-code/ZZZZZZ")
		}},
	} {
		responses := testsupport.RunConcurrently(2*limit.count, func(index int) *testsupport.Response { return limit.send(clients[index%2]) })

		assert.Equal(t, map[int]int{limit.status: limit.count, http.StatusTooManyRequests: limit.count}, testsupport.CountByStatus(responses), name)
	}
}

package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/testsupport"
)

const closeUnauthenticated = 4401

type fixture struct {
	*testsupport.Server
	manager, nurse *testsupport.Account
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	return fixture{server, manager, server.CreateMember(manager)}
}

func (f fixture) publishOffer() api.Offer {
	offer := testsupport.Decode[api.Offer](f.manager.Post("/offers", api.CreateOfferRequest{
		Department: "Emergency", Type: api.OfferTypeReplacement, Profession: api.ProfessionNurse,
		Date: "2027-01-12", StartTime: "07:00", EndTime: "14:30", Seats: 1,
	}))
	f.manager.Post("/offers/"+offer.ID.String()+"/publish", nil).RequireStatus(http.StatusOK)
	return offer
}

func (f fixture) runBatch(write func(batch *notification.Batch) error) {
	require.NoError(f.T, notification.RunTransaction(f.T.Context(), f.DB, &notification.PostgresNotifier{DB: f.DB}, f.Clock.Now(),
		func(_ *gorm.DB, batch *notification.Batch) error { return write(batch) }))
}

// requireNoMessage sends a marker to account and requires that it is the next message of socket.
func (f fixture) requireNoMessage(account *testsupport.Account, socket *testsupport.Socket) {
	markerID := model.NewID()
	f.runBatch(func(batch *notification.Batch) error {
		batch.AddChange(api.ResourceAccount, markerID, notification.ToUsers(account.ID))
		return nil
	})
	require.Equal(f.T, &markerID, socket.ReadNext().ID)
}

func (f fixture) signInAgain(account *testsupport.Account) string {
	credentials := api.SignInRequest{Email: account.Email, Password: testsupport.Password}
	return testsupport.Decode[api.Session](f.Anonymous.Post("/auth/signin", credentials)).Token
}

// disconnectListener ends the test server's own LISTEN connection.
func (f fixture) disconnectListener() {
	f.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'")
}

func TestSocketReceivesTheInboxNotification(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)

	f.publishOffer()

	assert.Equal(t, testsupport.Decode[api.NotificationList](f.nurse.Get("/notifications")).Items[0], socket.ReadNotification())
}

func TestEachRecipientGetsOwnLocaleAndSilentFlag(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateMember(f.manager)
	colleague.Patch("/me", api.UpdateMeRequest{Locale: new(api.LocaleFr), PushEnabled: new(false)}).RequireStatus(http.StatusOK)
	nurseSocket, colleagueSocket := f.OpenSocket(f.nurse.Token), f.OpenSocket(colleague.Token)

	f.publishOffer()

	english, french := nurseSocket.ReadNotification(), colleagueSocket.ReadNotification()
	assert.Equal(t, []any{"New shift offer", false}, []any{english.Title, english.Silent})
	assert.Equal(t, []any{"Nouvelle vacation proposée", true}, []any{french.Title, french.Silent})
}

func TestActionOnOneReplicaReachesSocketOnAnother(t *testing.T) {
	f := newFixture(t)
	socket := f.StartReplica().OpenSocket(f.nurse.Token)

	offer := f.publishOffer()

	assert.Equal(t, &offer.ID, socket.ReadNotification().OfferID)
}

func TestMutedMemberStillGetsLiveChange(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE memberships SET muted = true")
	socket := f.OpenSocket(f.nurse.Token)

	offer := f.publishOffer()

	assert.Equal(t, &offer.ID, socket.ReadChange(api.ResourceOffer).ID)
}

func TestOutsidersReceiveNothing(t *testing.T) {
	f := newFixture(t)
	pending := f.CreateProfessional()
	f.CreateMembership(pending, f.manager, api.MembershipStatusPending)
	assistant := f.CreateMember(f.manager, func(profile *model.Profile) { profile.Profession = api.ProfessionNursingAssistant })
	sockets := map[*testsupport.Account]*testsupport.Socket{}
	for _, outsider := range []*testsupport.Account{pending, assistant, f.CreateManager()} {
		sockets[outsider] = f.OpenSocket(outsider.Token)
	}

	f.publishOffer()

	for outsider, socket := range sockets {
		f.requireNoMessage(outsider, socket)
	}
}

func TestChangeWithoutProfessionReachesEveryMember(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)

	f.runBatch(func(batch *notification.Batch) error {
		batch.AddChange(api.ResourceInstitution, uuid.Nil, notification.ToMembers(f.manager.InstitutionID, ""))
		return nil
	})

	assert.Equal(t, api.SocketMessage{Type: api.SocketMessageTypeChange, Resource: new(api.ResourceInstitution)}, socket.ReadNext())
}

func TestInvalidTokenIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, token := range []string{"", "not a token", f.nurse.Token + "x"} {
		assert.Equal(t, closeUnauthenticated, f.DialSocket(token).ReadCloseCode())
	}
}

func TestRequestWithoutUpgradeIsMalformed(t *testing.T) {
	newFixture(t).Anonymous.Get("/ws").RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestDatabaseFailureDoesNotSignTheClientOut(t *testing.T) {
	f := newFixture(t)
	f.Exec("ALTER TABLE sessions RENAME TO unreachable_sessions")

	assert.Equal(t, websocket.CloseTryAgainLater, f.DialSocket(f.nurse.Token).ReadCloseCode())
}

func TestSignOutClosesOnlyThatSessionOnEveryReplica(t *testing.T) {
	f := newFixture(t)
	replica := f.StartReplica()
	revoked, kept := replica.OpenSocket(f.nurse.Token), replica.OpenSocket(f.signInAgain(f.nurse))

	f.nurse.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, closeUnauthenticated, revoked.ReadCloseCode())
	f.requireNoMessage(f.nurse, kept)
}

func TestPasswordChangeClosesTheOtherSessions(t *testing.T) {
	f := newFixture(t)
	kept, revoked := f.OpenSocket(f.nurse.Token), f.OpenSocket(f.signInAgain(f.nurse))

	f.nurse.Put("/me/password", api.ChangePasswordRequest{CurrentPassword: testsupport.Password, Password: "another long password"}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, closeUnauthenticated, revoked.ReadCloseCode())
	f.requireNoMessage(f.nurse, kept)
}

func TestReadyRepeatsAfterTheListenerReconnects(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)

	f.disconnectListener()

	assert.Equal(t, api.SocketMessageTypeReady, socket.ReadNext().Type)
	f.requireNoMessage(f.nurse, socket)
}

func TestRevocationMissedByTheListenerClosesTheSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)
	f.Exec("DELETE FROM sessions")

	f.disconnectListener()

	assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
}

func TestStalledSocketBlocksNoOtherSocket(t *testing.T) {
	f := newFixture(t)
	f.OpenSocket(f.nurse.Token)
	healthy := f.OpenSocket(f.manager.Token)
	// Together these exceed the kernel's socket buffers, which nothing drains.
	largeOffer := model.Offer{Department: strings.Repeat("x", 1<<20), StartsAt: f.Clock.Now()}
	content := notification.NewOfferContent(api.NotificationTypeOfferUpdated, largeOffer, model.Institution{TimeZone: "UTC"})
	for range 12 {
		f.runBatch(func(batch *notification.Batch) error { return batch.NotifyUsers(content, f.nurse.ID) })
	}

	f.requireNoMessage(f.manager, healthy)

	assert.Equal(t, 2, f.App.Services.Realtime.CountSockets(), "the marker must arrive before the stalled write times out")
}

func TestDisconnectedSocketIsUnregistered(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)

	require.NoError(t, socket.Close())

	assert.Eventually(t, func() bool { return f.App.Services.Realtime.CountSockets() == 0 }, 20*time.Second, 5*time.Millisecond)
}

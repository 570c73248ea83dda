package notification_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/mail"
	"wardline/server/internal/testsupport"
)

func (f fixture) deliverMailAfter(delay time.Duration) []mail.Message {
	f.Clock.Advance(delay)
	f.RunJobs()
	return f.DeliverMail()
}

func (f fixture) publishUrgentOffer() string {
	return f.publishOffer("2027-01-11", "09:00", "16:00")
}

func (f fixture) markAllRead() {
	f.nurse.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)
}

func TestSelectionUnreadForTwoMinutesIsMailed(t *testing.T) {
	f := newFixture(t)
	f.selectNurse(f.publishTuesdayOffer())

	messages := f.deliverMailAfter(2 * time.Minute)

	require.Len(t, messages, 1)
	assert.Equal(t, f.nurse.Email, messages[0].To)
	assert.Equal(t, "Wardline: Your shift is confirmed", messages[0].Subject)
	assert.Contains(t, messages[0].Text, "Emergency, Tue 12 Jan, 07:00–14:30 · Clinique des Tilleuls")
}

func TestSelectionIsNotMailedBeforeTwoMinutes(t *testing.T) {
	f := newFixture(t)
	f.selectNurse(f.publishTuesdayOffer())

	assert.Empty(t, f.deliverMailAfter(119*time.Second))
}

func TestReadSelectionIsNotMailed(t *testing.T) {
	f := newFixture(t)
	f.selectNurse(f.publishTuesdayOffer())

	f.markAllRead()

	assert.Empty(t, f.deliverMailAfter(2*time.Minute))
}

func TestUnreadCancellationIsMailedInTheRecipientsLanguage(t *testing.T) {
	f := newFixture(t)
	f.updateNurse(api.UpdateMeRequest{Locale: new(api.LocaleFr)})
	path := f.publishTuesdayOffer()
	f.selectNurse(path)
	f.markAllRead()

	f.manager.Post(path+"/cancel", nil).RequireStatus(http.StatusOK)

	messages := f.deliverMailAfter(2 * time.Minute)
	require.Len(t, messages, 1)
	assert.Equal(t, "Wardline\u00a0: Vacation annulée", messages[0].Subject)
}

func TestUnreadReleaseIsMailed(t *testing.T) {
	f := newFixture(t)
	path := f.publishTuesdayOffer()
	reference := f.selectNurse(path)
	f.markAllRead()

	f.manager.Post(path+"/release", reference).RequireStatus(http.StatusOK)

	assert.Len(t, f.deliverMailAfter(2*time.Minute), 1)
}

func TestUnreadSeatCancellationIsMailedToTheManager(t *testing.T) {
	f := newFixture(t)
	path := f.publishTuesdayOffer()
	f.selectNurse(path)
	f.markAllRead()

	f.nurse.Post(path+"/withdraw", nil).RequireStatus(http.StatusOK)

	messages := f.deliverMailAfter(2 * time.Minute)
	require.Len(t, messages, 1)
	assert.Equal(t, "Wardline: Zoé Martin cancelled a confirmed shift", messages[0].Subject)
}

func TestUnreadMembershipDecisionIsMailed(t *testing.T) {
	f := newFixture(t)
	membership := f.CreateMembership(f.CreateProfessional(), f.manager, api.MembershipStatusPending)

	f.manager.Patch("/memberships/"+membership.ID.String(), api.UpdateMembershipRequest{Status: api.MembershipStatusAccepted}).RequireStatus(http.StatusOK)

	messages := f.deliverMailAfter(2 * time.Minute)
	require.Len(t, messages, 1)
	assert.Equal(t, "Wardline: Join request accepted", messages[0].Subject)
}

func TestDeletedAccountIsNotMailed(t *testing.T) {
	f := newFixture(t)
	f.selectNurse(f.publishTuesdayOffer())

	f.nurse.Delete("/me").RequireStatus(http.StatusOK)

	for _, message := range f.deliverMailAfter(2 * time.Minute) {
		assert.NotEqual(t, f.nurse.Email, message.To)
	}
}

func TestTwoReplicasMailANotificationOnce(t *testing.T) {
	f := newFixture(t)
	replica := f.StartReplica()
	f.selectNurse(f.publishTuesdayOffer())
	f.Clock.Advance(2 * time.Minute)

	var runs sync.WaitGroup
	for _, server := range []*testsupport.Server{f.Server, replica} {
		runs.Go(func() { assert.NoError(t, server.App.Services.Notifications.EnqueueDueMail(t.Context())) })
	}
	runs.Wait()

	replica.DeliverMail()
	assert.Len(t, f.deliverMailAfter(time.Hour), 1)
}

func TestOptInMailsOfferThatStartsWithin24Hours(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{MailUrgentOffers: true})

	f.publishUrgentOffer()

	messages := f.deliverMailAfter(0)
	require.Len(t, messages, 1)
	assert.Equal(t, "Wardline: New shift offer", messages[0].Subject)
}

func TestOptInDoesNotMailLaterOffer(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{MailUrgentOffers: true})

	f.publishOffer("2027-01-11", "09:01", "16:00")

	assert.Empty(t, f.deliverMailAfter(2*time.Minute))
}

func TestUrgentOfferIsNotMailedWithoutOptIn(t *testing.T) {
	f := newFixture(t)

	f.publishUrgentOffer()

	assert.Empty(t, f.deliverMailAfter(2*time.Minute))
}

func TestUrgentOfferIsNotMailedInQuietHours(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{MailUrgentOffers: true, QuietHours: morningQuietHours})

	f.publishUrgentOffer()

	assert.Empty(t, f.deliverMailAfter(2*time.Minute))
}

func TestUrgentOfferIsNotMailedOnceClosed(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{MailUrgentOffers: true})

	f.manager.Post(f.publishUrgentOffer()+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.deliverMailAfter(0))
}

func TestSeriesIsNotMailedIfItsUrgentShiftIsOnAnUnavailableDay(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{MailUrgentOffers: true})
	f.markUnavailable("2027-01-12", "2027-01-12")
	f.Clock.Advance(24 * time.Hour)

	f.publishSeries()

	assert.Empty(t, f.deliverMailAfter(0))
}

package offer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
)

func TestJobMarksStartedOfferPastAndKeepsFilled(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	f.Clock.Set(offer.Start)
	f.RunJobs()
	f.requireOfferState(offer, api.OfferStatusPast, 1)
}

func TestJobRejectsPendingApplicationsOfStartedOffer(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	f.Clock.Set(offer.Start)
	f.RunJobs()
	f.requireApplicationStatus(f.nurse, offer, api.ApplicationStatusNotSelected)
}

func TestJobLeavesFutureOfferOpen(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	f.Clock.Set(offer.Start.Add(-time.Second))
	f.RunJobs()
	f.requireOfferState(offer, api.OfferStatusOpen, 0)
}

func (f fixture) countUnfilledAlertsAt(instant time.Time) int {
	f.Clock.Set(instant)
	f.RunJobs()
	return f.countNotifications(f.manager, api.NotificationTypeOfferUnfilled)
}

func TestUnfilledAlertIsSentOnceTwentyFourHoursAhead(t *testing.T) {
	f := newFixture(t)
	alertTime := createOpenOffer(f.manager).Start.Add(-24 * time.Hour)
	require.Zero(t, f.countUnfilledAlertsAt(alertTime.Add(-time.Minute)))
	require.Equal(t, 1, f.countUnfilledAlertsAt(alertTime))
	require.Equal(t, 1, f.countUnfilledAlertsAt(alertTime.Add(time.Hour)))
}

func TestUnfilledAlertSkipsFilledOffer(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	require.Zero(t, f.countUnfilledAlertsAt(offer.Start.Add(-24*time.Hour)))
}

func TestUnfilledAlertSkipsOfferPublishedWithinTwentyFourHours(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager, buildTimes("2027-01-10", "14:00", "21:00"))
	require.Zero(t, f.countUnfilledAlertsAt(offer.Start.Add(-time.Hour)))
}

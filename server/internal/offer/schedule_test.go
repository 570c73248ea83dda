package offer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func (f fixture) requireSchedule(query string, expected ...api.Application) {
	f.T.Helper()
	require.Equal(f.T, getApplicationIDs(expected...), getApplicationIDs(listAllPages[api.Application](f.nurse, "/schedule?limit=1&"+query)...))
}

func TestScheduleListsConfirmedAndPendingInStartOrder(t *testing.T) {
	f := newFixture(t)
	_, confirmed := f.confirmNurse(f.manager, fields{"date": "2027-01-13"})
	f.requireSchedule("period=upcoming", createApplication(f.nurse, createOpenOffer(f.manager)), confirmed)
}

func TestScheduleFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	createApplication(f.nurse, createOpenOffer(f.manager))
	_, confirmed := f.confirmNurse(f.manager, fields{"date": "2027-01-13"})
	f.requireSchedule("status=selected", confirmed)
}

func TestScheduleOmitsWithdrawnApplication(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	f.requireSchedule("period=upcoming")
}

func TestScheduleKeepsRunningShiftUpcoming(t *testing.T) {
	f := newFixture(t)
	offer, application := f.confirmNurse(f.manager)
	f.Clock.Set(offer.End.Add(-time.Minute))
	f.RunJobs()
	f.requireSchedule("period=upcoming", application)
	f.requireSchedule("period=past")
}

func TestScheduleListsEndedShiftsLatestFirst(t *testing.T) {
	f := newFixture(t)
	_, earlier := f.confirmNurse(f.manager)
	offer, later := f.confirmNurse(f.manager, fields{"date": "2027-01-13"})
	f.Clock.Set(offer.End)
	f.requireSchedule("period=past", later, earlier)
}

func TestScheduleFlagsPendingApplicationThatOverlaps(t *testing.T) {
	f := newFixture(t)
	createApplication(f.nurse, createOpenOffer(f.manager))
	f.confirmNurse(f.manager)
	require.Equal(t, new(true), listApplications(f.nurse, "/schedule?status=applied")[0].HasShiftOverlap)
}

func TestScheduleMonthSumsConfirmedShiftsThatStartInIt(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.manager, buildTimes("2027-01-31", "23:00", "00:15"))
	f.confirmNurse(f.manager, buildTimes("2027-02-01", "00:30", "06:00"))
	createApplication(f.nurse, createOpenOffer(f.manager))
	month := testsupport.Decode[api.ScheduleMonth](f.nurse.Get("/schedule/month?month=2027-01"))
	require.Equal(t, 75, month.ConfirmedMinutes)
	require.Len(t, month.Items, 2)
}

func TestScheduleMonthListsItsUnavailableDays(t *testing.T) {
	f := newFixture(t)
	f.Exec("INSERT INTO unavailable_days VALUES (?, '2027-01-31'), (?, '2027-02-01')", f.nurse.ID, f.nurse.ID)
	require.Equal(t, []string{"2027-01-31"}, testsupport.Decode[api.ScheduleMonth](f.nurse.Get("/schedule/month?month=2027-01")).UnavailableDates)
}

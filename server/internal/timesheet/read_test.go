package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func TestTimesheetIsHiddenFromOutsiders(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	for _, outsider := range []*testsupport.Account{f.CreateManager(), f.CreateMember(f.manager)} {
		outsider.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		outsider.Patch(path, newCorrection("14:00", "23:00", 0)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		assert.Empty(t, listTimesheets(outsider, "month=2027-01"))
	}
}

func TestSuspendedInstitutionLosesItsTimesheets(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.Exec("UPDATE institutions SET suspended_at = ?", f.Clock.Now())

	for _, refusedPath := range []string{path, "/timesheets?month=2027-01", "/timesheets/export?month=2027-01"} {
		f.manager.Get(refusedPath).RequireProblem(http.StatusConflict, api.ErrorCodeInstitutionSuspended)
	}
}

func TestShiftBelongsToMonthOfItsStartInInstitutionZone(t *testing.T) {
	f := newFixture(t)
	montrealManager := f.CreateManager(func(institution *model.Institution) { institution.TimeZone = "America/Toronto" })
	inDecember := f.InsertConfirmedShift(montrealManager, f.nurse, "2026-12-31T22:00:00-05:00", "2027-01-01T06:00:00-05:00")
	inJanuary := f.InsertConfirmedShift(f.manager, f.nurse, "2027-01-01T00:30:00+01:00", "2027-01-01T03:00:00+01:00")
	f.RunJobs()

	december, january := listTimesheets(f.nurse, "month=2026-12"), listTimesheets(f.nurse, "month=2027-01")

	require.Len(t, december, 1)
	require.Len(t, january, 1)
	assert.Equal(t, inDecember.ID, december[0].OfferID)
	assert.Equal(t, inJanuary.ID, january[0].OfferID)
}

func TestListFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet())
	pendingPath := f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")

	items := listTimesheets(f.manager, "month=2027-01&status=pending")

	require.Len(t, items, 1)
	assert.Equal(t, pendingPath, "/timesheets/"+items[0].ID.String())
}

func TestListPagesChronologically(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")
	f.createEveningTimesheet()

	firstPage := testsupport.Decode[api.TimesheetList](f.manager.Get("/timesheets?month=2027-01&limit=1"))
	secondPage := testsupport.Decode[api.TimesheetList](f.manager.Get("/timesheets?month=2027-01&limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []int{5, 7}, []int{firstPage.Items[0].Start.Day(), secondPage.Items[0].Start.Day()})
	assert.Nil(t, secondPage.NextCursor)
}

func TestExtremeMonthsAreEmpty(t *testing.T) {
	f := newFixture(t)

	for _, month := range []string{"0000-01", "9999-12"} {
		assert.Empty(t, listTimesheets(f.manager, "month="+month))
		f.manager.Get("/timesheets/summary?month=" + month).RequireStatus(http.StatusOK)
	}
}

func TestSummaryTotalsApprovedMinutesByWeek(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createTimesheet("2027-01-03T21:00:00+01:00", "2027-01-04T07:00:00+01:00"))
	f.approveTimesheet(f.createEveningTimesheet())
	f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")

	summary := testsupport.Decode[api.TimesheetSummary](f.manager.Get("/timesheets/summary?month=2027-01"))

	assert.Equal(t, api.TimesheetSummary{
		Month: "2027-01", WorkedMinutes: 1080, NightMinutes: 660, SundayMinutes: 180, ApprovedCount: 2, PendingCount: 1,
		EarliestPendingMonth: new("2027-01"), GeneratedAt: testsupport.StartTime,
		Weeks: []api.TimesheetWeek{
			{From: "2027-01-01", To: "2027-01-03", WorkedMinutes: 600, NightMinutes: 600},
			{From: "2027-01-04", To: "2027-01-10", WorkedMinutes: 480, NightMinutes: 60},
			{From: "2027-01-11", To: "2027-01-17"},
			{From: "2027-01-18", To: "2027-01-24"},
			{From: "2027-01-25", To: "2027-01-31"},
		},
	}, summary)
}

func TestSummaryNamesEarlierMonthLeftToReview(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2026-11-01T00:30:00+01:00", "2026-11-01T07:00:00+01:00")

	summary := testsupport.Decode[api.TimesheetSummary](f.manager.Get("/timesheets/summary?month=2027-01"))

	assert.Equal(t, new("2026-11"), summary.EarliestPendingMonth)
}

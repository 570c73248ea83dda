package timesheet_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

func TestEndedShiftGetsTimesheetWithPlannedTimes(t *testing.T) {
	f := newFixture(t)
	f.InsertConfirmedShift(f.manager, f.nurse, "2027-01-10T01:00:00+01:00", "2027-01-10T09:00:00+01:00",
		func(offer *model.Offer) { offer.BreakMinutes = 30 })

	f.RunJobs()

	items := listTimesheets(f.manager, "month=2027-01")
	require.Len(t, items, 1)
	assert.Equal(t, api.TimesheetStatusPending, items[0].Status)
	assert.Equal(t, "2027-01-10T01:00:00+01:00", items[0].Start.Format(time.RFC3339))
	assert.Equal(t, "2027-01-10T09:00:00+01:00", items[0].End.Format(time.RFC3339))
	assert.Equal(t, 450, items[0].WorkedMinutes)
	assert.Equal(t, 450, items[0].PlannedMinutes)
}

func TestRunningShiftHasNoTimesheet(t *testing.T) {
	f := newFixture(t)
	f.InsertConfirmedShift(f.manager, f.nurse, "2027-01-10T01:00:00+01:00", "2027-01-10T09:01:00+01:00")

	f.RunJobs()

	assert.Empty(t, listTimesheets(f.manager, "month=2027-01"))
}

func TestCancelledSeatHasNoTimesheet(t *testing.T) {
	f := newFixture(t)
	f.InsertConfirmedShift(f.manager, f.nurse, "2027-01-05T14:00:00+01:00", "2027-01-05T22:00:00+01:00")
	f.Exec("UPDATE applications SET status = 'cancelled'")

	f.RunJobs()

	assert.Empty(t, listTimesheets(f.manager, "month=2027-01"))
}

func TestSimultaneousRunsCreateOneTimesheet(t *testing.T) {
	f := newFixture(t)
	f.InsertConfirmedShift(f.manager, f.nurse, "2027-01-05T14:00:00+01:00", "2027-01-05T22:00:00+01:00")

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(func() { assert.NoError(t, f.App.Services.Timesheets.CreateDue(t.Context())) })
	}
	runs.Wait()

	assert.Len(t, listTimesheets(f.manager, "month=2027-01"), 1)
}

func TestNewTimesheetRefreshesManagerScreens(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.manager.Token)

	f.createEveningTimesheet()

	assert.Equal(t, api.SocketMessageTypeChange, socket.ReadChange(api.ResourceTimesheet).Type)
}

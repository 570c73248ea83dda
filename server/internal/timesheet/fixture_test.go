package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// fixture is an institution in Paris with one member.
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

// createTimesheet returns the path of the pending timesheet of a shift that has ended.
func (f fixture) createTimesheet(start, end string, changes ...func(*model.Offer)) string {
	offer := f.InsertConfirmedShift(f.manager, f.nurse, start, end, changes...)
	f.RunJobs()
	var created model.Timesheet
	require.NoError(f.T, f.DB.Where("offer_id = ?", offer.ID).Take(&created).Error)
	return "/timesheets/" + created.ID.String()
}

// createEveningTimesheet is createTimesheet for Tuesday 5 January, 14:00 to 22:00.
func (f fixture) createEveningTimesheet(changes ...func(*model.Offer)) string {
	return f.createTimesheet("2027-01-05T14:00:00+01:00", "2027-01-05T22:00:00+01:00", changes...)
}

func (f fixture) approveTimesheet(path string) {
	f.manager.Post(path+"/approve", nil).RequireStatus(http.StatusOK)
}

func listTimesheets(account *testsupport.Account, query string) []api.Timesheet {
	return testsupport.Decode[api.TimesheetList](account.Get("/timesheets?" + query)).Items
}

func listNotifications(account *testsupport.Account) []api.Notification {
	return testsupport.Decode[api.NotificationList](account.Get("/notifications")).Items
}

func newCorrection(startTime, endTime string, breakMinutes int) api.CorrectTimesheetRequest {
	return api.CorrectTimesheetRequest{StartTime: startTime, EndTime: endTime, BreakMinutes: breakMinutes}
}

func parseTime(t testing.TB, value string) time.Time {
	parsed, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return parsed
}

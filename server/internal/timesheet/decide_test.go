package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestProfessionalSeesWhoApproved(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	f.approveTimesheet(path)

	approved := testsupport.Decode[api.Timesheet](f.nurse.Get(path))
	assert.Equal(t, api.TimesheetStatusApproved, approved.Status)
	assert.Equal(t, "Claire Dubois", *approved.DecidedByName)
}

func TestSimultaneousApprovalsNotifyOnce(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	responses := testsupport.RunConcurrently(4, func(int) *testsupport.Response { return f.manager.Post(path+"/approve?version=1", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, testsupport.CountByStatus(responses))
	notifications := listNotifications(f.nurse)
	require.Len(t, notifications, 1)
	assert.Equal(t, "Hours approved", notifications[0].Title)
}

func TestApprovalRefusesVersionThatWasCorrectedSince(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.nurse.Patch(path, newCorrection("14:00", "23:00", 0)).RequireStatus(http.StatusOK)

	f.manager.Post(path+"/approve?version=1", nil).RequireProblem(http.StatusConflict, api.ErrorCodeTimesheetChanged)
}

func TestProfessionalCannotDecide(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	for _, action := range []string{"/approve", "/no-show", "/reopen"} {
		f.nurse.Post(path+action, nil).RequireProblem(http.StatusForbidden, api.ErrorCodeWrongRole)
	}
}

func TestOtherInstitutionCannotDecide(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	outsider := f.CreateManager()

	for _, action := range []string{"/approve", "/no-show", "/reopen"} {
		outsider.Post(path+action, nil).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestNoShowHasNoMinutes(t *testing.T) {
	f := newFixture(t)

	noShow := testsupport.Decode[api.Timesheet](f.manager.Post(f.createEveningTimesheet()+"/no-show", nil))

	assert.Equal(t, api.TimesheetStatusNoShow, noShow.Status)
	assert.Zero(t, noShow.WorkedMinutes+noShow.NightMinutes)
}

func TestNoShowCannotBeApproved(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.manager.Post(path+"/no-show", nil).RequireStatus(http.StatusOK)

	f.manager.Post(path+"/approve", nil).RequireProblem(http.StatusConflict, api.ErrorCodeTimesheetLocked)
}

func TestApprovedTimesheetCannotBecomeNoShow(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.approveTimesheet(path)

	f.manager.Post(path+"/no-show", nil).RequireProblem(http.StatusConflict, api.ErrorCodeTimesheetLocked)
}

func TestReopenedTimesheetCanBeCorrected(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.approveTimesheet(path)

	f.manager.Post(path+"/reopen", nil).RequireStatus(http.StatusOK)

	corrected := testsupport.Decode[api.Timesheet](f.nurse.Patch(path, newCorrection("14:00", "23:00", 0)))
	assert.Equal(t, api.TimesheetStatusPending, corrected.Status)
	assert.Nil(t, corrected.DecidedAt)
}

func TestApproveAllApprovesOnlyThatMonthOfThatInstitution(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2026-12-31T21:00:00+01:00", "2027-01-01T07:00:00+01:00")
	f.InsertConfirmedShift(f.CreateManager(), f.nurse, "2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")
	f.createEveningTimesheet()

	result := testsupport.Decode[api.ApproveAllResult](f.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01"}))

	assert.Equal(t, api.ApproveAllResult{ApprovedCount: 1}, result)
	assert.Equal(t, 2, f.CountRows("timesheets", "status = 'pending'"))
}

func TestApproveAllLeavesNoShows(t *testing.T) {
	f := newFixture(t)
	f.manager.Post(f.createEveningTimesheet()+"/no-show", nil).RequireStatus(http.StatusOK)

	result := testsupport.Decode[api.ApproveAllResult](f.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01"}))

	assert.Zero(t, result.ApprovedCount)
}

func TestApproveAllLeavesTimesheetCorrectedAfterTheSummary(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")
	path := f.createEveningTimesheet()
	summary := testsupport.Decode[api.TimesheetSummary](f.manager.Get("/timesheets/summary?month=2027-01"))
	f.Clock.Advance(time.Second)
	f.nurse.Patch(path, newCorrection("14:00", "23:00", 0)).RequireStatus(http.StatusOK)

	response := f.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01", UnchangedSince: &summary.GeneratedAt})

	assert.Equal(t, api.ApproveAllResult{ApprovedCount: 1, PendingCount: 1}, testsupport.Decode[api.ApproveAllResult](response))
}

func TestApproveAllNotifiesEachProfessionalOnce(t *testing.T) {
	f := newFixture(t)
	f.createTimesheet("2027-01-07T07:00:00+01:00", "2027-01-07T14:00:00+01:00")
	f.createEveningTimesheet()

	f.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01"}).RequireStatus(http.StatusOK)

	notifications := listNotifications(f.nurse)
	require.Len(t, notifications, 1)
	assert.Equal(t, "Clinique des Tilleuls approved hours you worked in January 2027.", notifications[0].Body)
}

func TestTimeZoneCannotChangeApprovedTimesheet(t *testing.T) {
	f := newFixture(t)
	f.approveTimesheet(f.createEveningTimesheet())
	institutionPath := "/institutions/" + f.manager.InstitutionID.String()

	f.manager.Patch(institutionPath, api.UpdateInstitutionRequest{TimeZone: new("Europe/London")}).
		RequireProblem(http.StatusConflict, api.ErrorCodeHasApprovedTimesheets)
	f.manager.Patch(institutionPath, api.UpdateInstitutionRequest{TimeZone: new("Europe/Brussels")}).RequireStatus(http.StatusOK)
}

package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestManagerSeesProfessionalCorrectionBesideThePlan(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	f.nurse.Patch(path, newCorrection("14:00", "22:50", 10)).RequireStatus(http.StatusOK)

	corrected := testsupport.Decode[api.Timesheet](f.manager.Get(path))
	assert.Equal(t, 520, corrected.WorkedMinutes)
	assert.Equal(t, 480, corrected.PlannedMinutes)
	assert.Equal(t, api.RoleProfessional, *corrected.CorrectedBy)
}

func TestManagerCorrectsTimesheet(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	corrected := testsupport.Decode[api.Timesheet](f.manager.Patch(path, newCorrection("14:30", "22:00", 0)))

	assert.Equal(t, 450, corrected.WorkedMinutes)
	assert.Equal(t, api.RoleManager, *corrected.CorrectedBy)
}

func TestCorrectedStartIsNearestToPlannedStart(t *testing.T) {
	for name, example := range map[string]struct{ plannedStart, startTime, expected string }{
		"next day":     {"2027-01-05T23:45:00+01:00", "00:10", "2027-01-06T00:10:00+01:00"},
		"previous day": {"2027-01-06T00:15:00+01:00", "23:50", "2027-01-05T23:50:00+01:00"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			path := f.createTimesheet(example.plannedStart, "2027-01-06T07:00:00+01:00")

			corrected := testsupport.Decode[api.Timesheet](f.nurse.Patch(path, newCorrection(example.startTime, "07:00", 0)))

			assert.Equal(t, example.expected, corrected.Start.Format(time.RFC3339))
			assert.Equal(t, "2027-01-06T07:00:00+01:00", corrected.End.Format(time.RFC3339))
		})
	}
}

func TestCorrectionWithSameValuesChangesNothing(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()

	unchanged := testsupport.Decode[api.Timesheet](f.nurse.Patch(path, newCorrection("14:00", "22:00", 0)))

	assert.Equal(t, 1, unchanged.Version)
	assert.Nil(t, unchanged.CorrectedBy)
}

func TestCorrectionRefusesBreakAsLongAsShift(t *testing.T) {
	f := newFixture(t)

	response := f.nurse.Patch(f.createEveningTimesheet(), newCorrection("14:00", "15:00", 60))

	response.RequireFieldError("breakMinutes", api.FieldErrorCodeBreakTooLong)
}

func TestCorrectionRefusesEndInFuture(t *testing.T) {
	f := newFixture(t)
	path := f.createTimesheet("2027-01-10T01:00:00+01:00", "2027-01-10T08:00:00+01:00")

	f.nurse.Patch(path, newCorrection("01:00", "09:01", 0)).RequireFieldError("endTime", api.FieldErrorCodeEndInFuture)
}

func TestCorrectionRefusesTimeSkippedByDaylightSaving(t *testing.T) {
	f := newFixture(t)
	path := f.createTimesheet("2026-03-28T21:00:00+01:00", "2026-03-29T07:00:00+02:00")

	f.nurse.Patch(path, newCorrection("21:00", "02:30", 0)).RequireFieldError("endTime", api.FieldErrorCodeNonexistentTime)
}

func TestApprovedTimesheetCannotBeCorrected(t *testing.T) {
	f := newFixture(t)
	path := f.createEveningTimesheet()
	f.approveTimesheet(path)

	for _, account := range []*testsupport.Account{f.nurse, f.manager} {
		account.Patch(path, newCorrection("14:00", "23:00", 0)).RequireProblem(http.StatusConflict, api.ErrorCodeTimesheetLocked)
	}
}

package availability_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

const preferencesPath = "/me/alert-preferences"

var nightPreferences = api.AlertPreferences{MailUrgentOffers: true, QuietHours: &api.QuietHours{StartTime: "22:30", EndTime: "00:00"}}

func createNurse(t *testing.T) *testsupport.Account {
	t.Parallel()
	return testsupport.NewServer(t).CreateProfessional()
}

func setUnavailability(nurse *testsupport.Account, from, to string, unavailable bool) *testsupport.Response {
	return nurse.Put("/me/unavailability", api.UnavailabilityRequest{From: from, To: to, Unavailable: unavailable})
}

func listUnavailableDates(nurse *testsupport.Account, month string) []string {
	return testsupport.Decode[api.ScheduleMonth](nurse.Get("/schedule/month?month=" + month)).UnavailableDates
}

func TestPreferencesAreOffByDefault(t *testing.T) {
	nurse := createNurse(t)

	assert.Zero(t, testsupport.Decode[api.AlertPreferences](nurse.Get(preferencesPath)))
}

func TestSavedPreferencesAreReadBack(t *testing.T) {
	nurse := createNurse(t)

	nurse.Put(preferencesPath, nightPreferences).RequireStatus(http.StatusOK)

	assert.Equal(t, nightPreferences, testsupport.Decode[api.AlertPreferences](nurse.Get(preferencesPath)))
}

func TestEmptyPreferencesClearTheSavedOnes(t *testing.T) {
	nurse := createNurse(t)
	nurse.Put(preferencesPath, nightPreferences).RequireStatus(http.StatusOK)

	nurse.Put(preferencesPath, api.AlertPreferences{}).RequireStatus(http.StatusOK)

	assert.Zero(t, testsupport.Decode[api.AlertPreferences](nurse.Get(preferencesPath)))
}

func TestQuietHoursRefuseEqualBounds(t *testing.T) {
	response := createNurse(t).Put(preferencesPath, api.AlertPreferences{QuietHours: &api.QuietHours{StartTime: "08:00", EndTime: "08:00"}})

	response.RequireFieldError("quietHours.endTime", api.FieldErrorCodeInvalid)
}

func TestOverlappingRangesMarkEachDayOnce(t *testing.T) {
	nurse := createNurse(t)

	setUnavailability(nurse, "2027-03-27", "2027-03-28", true).RequireStatus(http.StatusNoContent)
	setUnavailability(nurse, "2027-03-28", "2027-03-29", true).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2027-03-27", "2027-03-28", "2027-03-29"}, listUnavailableDates(nurse, "2027-03"))
}

func TestClearingLeavesTheOtherDays(t *testing.T) {
	nurse := createNurse(t)
	setUnavailability(nurse, "2027-01-12", "2027-01-14", true).RequireStatus(http.StatusNoContent)

	setUnavailability(nurse, "2027-01-13", "2027-01-13", false).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2027-01-12", "2027-01-14"}, listUnavailableDates(nurse, "2027-01"))
}

func TestRangeOf366DaysIsAccepted(t *testing.T) {
	setUnavailability(createNurse(t), "2027-01-12", "2028-01-12", true).RequireStatus(http.StatusNoContent)
}

func TestInvalidRangesAreRefused(t *testing.T) {
	nurse := createNurse(t)

	for _, example := range []struct {
		from, to, field string
		code            api.FieldErrorCode
	}{
		{"2027-02-30", "2027-03-02", "from", api.FieldErrorCodeInvalid},
		{"2027-01-14", "2027-01-13", "to", api.FieldErrorCodeEndBeforeStart},
		{"2027-01-12", "2028-01-13", "to", api.FieldErrorCodeOutOfRange},
		{"9999-01-01", "9999-01-02", "to", api.FieldErrorCodeOutOfRange},
		{"2020-01-01", "2020-01-02", "from", api.FieldErrorCodeOutOfRange},
	} {
		setUnavailability(nurse, example.from, example.to, true).RequireFieldError(example.field, example.code)
	}
}

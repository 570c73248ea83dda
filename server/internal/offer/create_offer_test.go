package offer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestCreateStoresDraftInInstitutionZone(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager)
	require.Equal(t, api.OfferStatusDraft, draft.Status)
	require.Equal(t, "2027-01-12T08:00:00+01:00", draft.Start.Format(time.RFC3339))
}

func TestCreateComputesElapsedDuration(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		times           fields
		expectedMinutes int
	}{
		"overnight":                  {buildTimes("2027-01-12", "19:00", "09:00"), 840},
		"end equal to start":         {buildTimes("2027-01-12", "08:00", "08:00"), 1440},
		"minimum":                    {buildTimes("2027-01-12", "08:00", "09:00"), 60},
		"start of summer time":       {buildTimes("2027-03-27", "21:00", "07:00"), 540},
		"repeated time is its first": {buildTimes("2027-10-31", "02:30", "04:30"), 180},
	} {
		require.Equal(t, testCase.expectedMinutes, createDraft(f.manager, testCase.times).DurationMinutes, name)
	}
}

func TestCreateRejectsInvalidField(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		override fields
		field    string
		code     api.FieldErrorCode
	}{
		"under one hour":    {fields{"endTime": "08:59"}, "endTime", api.FieldErrorCodeDurationOutOfRange},
		"25 elapsed hours":  {buildTimes("2027-10-30", "08:00", "08:00"), "endTime", api.FieldErrorCodeDurationOutOfRange},
		"nonexistent start": {buildTimes("2027-03-28", "02:30", "08:00"), "startTime", api.FieldErrorCodeNonexistentTime},
		"nonexistent end":   {buildTimes("2027-03-27", "21:00", "02:30"), "endTime", api.FieldErrorCodeNonexistentTime},
		"starts now":        {buildTimes("2027-01-10", "09:00", "16:00"), "startTime", api.FieldErrorCodeStartInPast},
		"yesterday":         {fields{"date": "2027-01-09"}, "date", api.FieldErrorCodeStartInPast},
		"over two years":    {fields{"date": "2029-01-11"}, "date", api.FieldErrorCodeStartTooFar},
		"31 February":       {fields{"date": "2027-02-31"}, "date", api.FieldErrorCodeInvalid},
		"no seat":           {fields{"seats": 0}, "seats", api.FieldErrorCodeOutOfRange},
		"21 seats":          {fields{"seats": 21}, "seats", api.FieldErrorCodeOutOfRange},
		"blank department":  {fields{"department": "  "}, "department", api.FieldErrorCodeRequired},
		"long department":   {fields{"department": strings.Repeat("é", 101)}, "department", api.FieldErrorCodeTooLong},
		"long notes":        {fields{"notes": strings.Repeat("é", 2001)}, "notes", api.FieldErrorCodeTooLong},
		"break fills shift": {fields{"breakMinutes": 480}, "breakMinutes", api.FieldErrorCodeBreakTooLong},
		"instant for other": {
			fields{"profession": "other", "instantBooking": true}, "instantBooking", api.FieldErrorCodeInstantBookingUnavailable,
		},
	} {
		problem := f.manager.Post("/offers", buildRequest(testCase.override))
		require.Contains(t, string(problem.Body), fmt.Sprintf("%q:%q", testCase.field, testCase.code), name)
	}
}

func TestCreateStoresRateInInstitutionCurrency(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager, fields{"hourlyRateCents": 3250})
	require.Equal(t, new(3250), draft.HourlyRateCents)
	require.Equal(t, "EUR", draft.Currency)
}

func TestCreateRepeatedWithSameIDReturnsFirstOffer(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	first := createDraft(f.manager, fields{"id": id})
	require.Equal(t, first, createDraft(f.manager, fields{"id": id, "department": "Emergency"}))
}

func TestCreateConcurrentlyWithSameIDStoresOneOffer(t *testing.T) {
	f := newFixture(t)
	request := buildRequest(fields{"id": uuid.New()})
	responses := testsupport.RunConcurrently(8, func(int) *response { return f.manager.Post("/offers", request) })
	require.Equal(t, map[int]int{http.StatusCreated: 8}, testsupport.CountByStatus(responses))
	require.Equal(t, 1, f.CountRows("offers", "true"))
}

func TestCreateRejectsIDOfAnotherInstitution(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.CreateManager())
	f.manager.Post("/offers", buildRequest(fields{"id": draft.ID})).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateRequiresInstitution(t *testing.T) {
	f := newFixture(t)
	f.CreateUser(api.RoleManager).Post("/offers", buildRequest()).RequireProblem(http.StatusConflict, api.ErrorCodeInstitutionRequired)
}

func TestDeleteRemovesDraft(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager)
	f.manager.Delete(getPath(draft)).RequireStatus(http.StatusNoContent)
	f.manager.Get(getPath(draft)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteRejectsPublishedOffer(t *testing.T) {
	f := newFixture(t)
	f.manager.Delete(getPath(createOpenOffer(f.manager))).RequireProblem(http.StatusConflict, api.ErrorCodeOfferNotDraft)
}

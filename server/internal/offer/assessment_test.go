package offer_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
)

// createOfferAfterNight returns an offer that starts 11 hours after the nurse's night at another employer.
func (f fixture) createOfferAfterNight() api.Offer {
	f.confirmNurse(f.createOtherEmployer(), buildTimes("2027-01-11", "21:00", "07:00"))
	return createOpenOffer(f.manager, buildTimes("2027-01-12", "18:00", "23:00"))
}

func requireTwelveHoursRest(dependencies *app.Dependencies) {
	dependencies.MinimumRest = 12 * time.Hour
}

func TestDetailHasNoWarningAtMinimumRest(t *testing.T) {
	f := newFixture(t)
	require.Empty(t, *getOffer(f.nurse, f.createOfferAfterNight()).Warnings)
}

func TestDetailExplainsRestBelowConfiguredMinimum(t *testing.T) {
	f := newFixture(t, requireTwelveHoursRest)
	offer := getOffer(f.nurse, f.createOfferAfterNight())
	require.Equal(t, []api.Warning{api.WarningRestPeriodBelowMinimum}, *offer.Warnings)
	require.Equal(t, 660, offer.RestDetails.RestBefore.RestMinutes)
	require.Equal(t, "2027-01-12T07:00:00+01:00", offer.RestDetails.RestBefore.AdjacentShiftAt.Format(time.RFC3339))
}

func TestDetailWarnsOfFifthNightWithBreaksCounted(t *testing.T) {
	f := newFixture(t)
	otherManager := f.createOtherEmployer()
	for day := 11; day <= 14; day++ {
		f.confirmNurse(otherManager, buildTimes(fmt.Sprintf("2027-01-%d", day), "21:00", "07:00"), fields{"breakMinutes": 60})
	}
	offer := getOffer(f.nurse, createOpenOffer(f.manager, buildTimes("2027-01-15", "21:00", "07:00")))
	require.Equal(t, []api.Warning{api.WarningWeeklyHoursExceeded}, *offer.Warnings)
	require.Equal(t, new(3000), offer.RestDetails.WeeklyMinutes)
}

func TestManagerSeesOnlyKindOfRestWarning(t *testing.T) {
	f := newFixture(t, requireTwelveHoursRest)
	offer := f.createOfferAfterNight()
	createApplication(f.nurse, offer)
	body := string(f.manager.Get(getPath(offer) + "/applications").Body)
	require.Contains(t, body, api.WarningRestPeriodBelowMinimum)
	require.NotRegexp(t, `Other employer|T07:00|restMinutes`, body)
}

func TestApplicantWithOverlapIsFlaggedAndStaysPending(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	f.confirmNurse(f.createOtherEmployer())
	application := listApplicants(f.manager, offer)[0]
	require.Equal(t, api.ApplicationStatusApplied, application.Status)
	require.Equal(t, new(true), application.HasShiftOverlap)
}

func TestApplicantShowsExpiredDocumentTypes(t *testing.T) {
	f := newFixture(t)
	f.createExpiredLicence()
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	require.Equal(t, []api.DocumentType{api.DocumentTypeLicence}, listApplicants(f.manager, offer)[0].Applicant.ExpiredDocumentTypes)
}

func TestApplicantWeekMinutesCountOnlyThisInstitutionAndWeek(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.manager, fields{"date": "2027-01-17"})
	f.confirmNurse(f.manager, fields{"date": "2027-01-18"})
	f.confirmNurse(f.createOtherEmployer(), fields{"date": "2027-01-14"})
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	require.Equal(t, 480, listApplicants(f.manager, offer)[0].Applicant.WeekMinutes)
}

func TestApplicantWorkedShiftsCountOnlyThisInstitution(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.manager)
	lastShift, _ := f.confirmNurse(f.createOtherEmployer(), fields{"date": "2027-01-13"})
	f.Clock.Set(lastShift.End)
	f.RunJobs()
	offer := createOpenOffer(f.manager, fields{"date": "2027-01-20"})
	createApplication(f.nurse, offer)
	require.Equal(t, 1, listApplicants(f.manager, offer)[0].Applicant.WorkedShiftCount)
}

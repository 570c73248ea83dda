package offer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestUpdateChangesAnyFieldOfDraft(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager)
	updated := testsupport.Decode[api.Offer](f.manager.Patch(getPath(draft), fields{"date": "2027-01-14", "profession": "other"}))
	require.Equal(t, "2027-01-14T08:00:00+01:00", updated.Start.Format(time.RFC3339))
	require.Equal(t, api.ProfessionOther, updated.Profession)
}

func TestUpdateClearsOptionalFields(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager, fields{"notes": "Badge", "hourlyRateCents": 3200})
	updated := testsupport.Decode[api.Offer](f.manager.Patch(getPath(draft), fields{"notes": "", "hourlyRateCents": 0}))
	require.Nil(t, updated.Notes)
	require.Nil(t, updated.HourlyRateCents)
}

func TestUpdateRejectsNewTermsOnceOfferHasApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	for name, value := range (fields{
		"date": "2027-01-13", "startTime": "09:00", "endTime": "17:00", "profession": "other",
		"department": "Emergency", "hourlyRateCents": 100, "breakMinutes": 20,
	}) {
		require.Equal(t, api.ErrorCodeOfferHasApplicants, f.manager.Patch(getPath(offer), fields{name: value}).GetErrorCode(), name)
	}
}

func TestUpdateAcceptsUnchangedTermsOnceOfferHasApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	require.Equal(t, 2, testsupport.Decode[api.Offer](f.manager.Patch(getPath(offer), buildRequest(fields{"seats": 2}))).Seats)
}

func TestUpdateRepeatedNotifiesApplicantOnce(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	f.manager.Patch(getPath(offer), fields{"notes": "Second floor"}).RequireStatus(http.StatusOK)
	f.manager.Patch(getPath(offer), fields{"notes": "Second floor"}).RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeOfferUpdated))
}

func TestUpdateRejectsSeatsBelowFilled(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 3})
	confirmProfessional(f.manager, f.CreateMember(f.manager), offer)
	f.manager.Patch(getPath(offer), fields{"seats": 1}).RequireFieldError("seats", api.FieldErrorCodeSeatsBelowFilled)
}

func TestUpdateToFilledSeatCountFillsOffer(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	colleague := f.CreateMember(f.manager)
	createApplication(colleague, offer)
	f.manager.Patch(getPath(offer), fields{"seats": 1}).RequireStatus(http.StatusOK)
	f.requireOfferState(offer, api.OfferStatusFilled, 1)
	f.requireApplicationStatus(colleague, offer, api.ApplicationStatusNotSelected)
}

func TestUpdateWithMoreSeatsReopensOffer(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	f.manager.Patch(getPath(offer), fields{"seats": 2}).RequireStatus(http.StatusOK)
	f.requireOfferState(offer, api.OfferStatusOpen, 1)
}

func TestUpdateOfProfessionNotifiesNewlyEligibleMembers(t *testing.T) {
	f := newFixture(t)
	assistant := f.createAssistant()
	f.manager.Patch(getPath(createOpenOffer(f.manager)), fields{"profession": "nursing_assistant"}).RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(assistant, api.NotificationTypeOfferPublished))
}

func TestUpdateOfTimesAppliesToRenewedApplication(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	f.manager.Patch(getPath(offer), fields{"date": "2027-01-13"}).RequireStatus(http.StatusOK)
	confirmProfessional(f.manager, f.nurse, offer)
	postAction(f.nurse, createOpenOffer(f.manager, fields{"date": "2027-01-13"}), "apply").RequireProblem(http.StatusConflict, api.ErrorCodeShiftOverlap)
}

func TestUpdateRejectsStartedOffer(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	f.Clock.Set(offer.Start)
	f.manager.Patch(getPath(offer), fields{"seats": 2}).RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

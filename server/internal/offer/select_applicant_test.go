package offer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestSelectKeepsOfferOpenWhileSeatsRemain(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	f.requireOfferState(offer, api.OfferStatusOpen, 1)
}

func TestSelectOfLastSeatRejectsRemainingApplicants(t *testing.T) {
	f := newFixture(t)
	offer, colleague := createOpenOffer(f.manager), f.CreateMember(f.manager)
	createApplication(colleague, offer)
	confirmProfessional(f.manager, f.nurse, offer)
	f.requireOfferState(offer, api.OfferStatusFilled, 1)
	f.requireApplicationStatus(colleague, offer, api.ApplicationStatusNotSelected)
}

func TestSelectOfLastSeatNotifiesRemainingApplicants(t *testing.T) {
	f := newFixture(t)
	offer, colleague := createOpenOffer(f.manager), f.CreateMember(f.manager)
	createApplication(colleague, offer)

	confirmProfessional(f.manager, f.nurse, offer)

	require.Equal(t, 1, f.countNotifications(colleague, api.NotificationTypeApplicationNotSelected))
}

func TestSelectRepeatedHasNoSecondEffect(t *testing.T) {
	f := newFixture(t)
	offer, application := f.confirmNurse(f.manager, fields{"seats": 2})
	postDecision(f.manager, application, "select").RequireStatus(http.StatusOK)
	f.requireOfferState(offer, api.OfferStatusOpen, 1)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeApplicationSelected))
}

func selectConcurrently(managers []*account, applications ...api.Application) []api.ErrorCode {
	var codes []api.ErrorCode
	for _, result := range testsupport.RunConcurrently(len(applications), func(index int) *response {
		return postDecision(managers[index], applications[index], "select")
	}) {
		codes = append(codes, result.GetErrorCode())
	}
	return codes
}

func TestSelectConcurrentlyForOneSeatRefusesSecond(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	codes := selectConcurrently([]*account{f.manager, f.CreateCoManager(f.manager)},
		createApplication(f.nurse, offer), createApplication(f.CreateMember(f.manager), offer))
	require.ElementsMatch(t, []api.ErrorCode{"", api.ErrorCodeOfferFull}, codes)
}

func TestSelectConcurrentlyAtTwoInstitutionsRefusesOverlap(t *testing.T) {
	f := newFixture(t)
	otherManager := f.createOtherEmployer()
	codes := selectConcurrently([]*account{f.manager, otherManager},
		createApplication(f.nurse, createOpenOffer(f.manager)), createApplication(f.nurse, createOpenOffer(otherManager)))
	require.ElementsMatch(t, []api.ErrorCode{"", api.ErrorCodeShiftOverlap}, codes)
}

func TestSelectRejectsWithdrawnApplication(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	application := createApplication(f.nurse, offer)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	postDecision(f.manager, application, "select").RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotPending)
}

func TestSelectRejectsStartedOfferBeforeJobRuns(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	application := createApplication(f.nurse, offer)
	f.Clock.Set(offer.Start)
	postDecision(f.manager, application, "select").RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

func TestSelectRejectsApplicationOfAnotherOffer(t *testing.T) {
	f := newFixture(t)
	application := createApplication(f.nurse, createOpenOffer(f.manager))
	application.OfferID = createOpenOffer(f.manager).ID
	postDecision(f.manager, application, "select").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReleaseReopensOfferInsideCancellationNotice(t *testing.T) {
	f := newFixture(t)
	offer, application := f.confirmNurse(f.manager)
	f.Clock.Set(offer.Start.Add(-time.Minute))
	postDecision(f.manager, application, "release").RequireStatus(http.StatusOK)
	f.requireOfferState(offer, api.OfferStatusOpen, 0)
}

func TestReleaseRepeatedNotifiesProfessionalOnce(t *testing.T) {
	f := newFixture(t)
	_, application := f.confirmNurse(f.manager)
	postDecision(f.manager, application, "release").RequireStatus(http.StatusOK)
	postDecision(f.manager, application, "release").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeSeatReleased))
}

func TestReleaseNotifiesRejectedApplicantWithoutSelectingThem(t *testing.T) {
	f := newFixture(t)
	offer, colleague := createOpenOffer(f.manager), f.CreateMember(f.manager)
	createApplication(colleague, offer)
	postDecision(f.manager, confirmProfessional(f.manager, f.nurse, offer), "release").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(colleague, api.NotificationTypeSeatReopened))
	f.requireApplicationStatus(colleague, offer, api.ApplicationStatusNotSelected)
}

func TestReleaseDoesNotOfferSeatToConfirmedOrReleasedProfessionals(t *testing.T) {
	f := newFixture(t)
	offer, application := f.confirmNurse(f.manager, fields{"seats": 2})
	confirmProfessional(f.manager, f.CreateMember(f.manager), offer)
	postDecision(f.manager, application, "release").RequireStatus(http.StatusOK)
	require.Zero(t, f.CountRows("notifications", "type = 'seat_reopened'"))
}

func TestReleaseRejectsPendingApplication(t *testing.T) {
	f := newFixture(t)
	postDecision(f.manager, createApplication(f.nurse, createOpenOffer(f.manager)), "release").RequireProblem(http.StatusConflict, api.ErrorCodeApplicationNotSelected)
}

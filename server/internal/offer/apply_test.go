package offer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestApplyCreatesPendingApplication(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, api.ApplicationStatusApplied, createApplication(f.nurse, createOpenOffer(f.manager)).Status)
}

func TestApplyRepeatedConcurrentlyNotifiesManagerOnce(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	responses := testsupport.RunConcurrently(6, func(int) *response { return postAction(f.nurse, offer, "apply") })
	require.Equal(t, map[int]int{http.StatusOK: 6}, testsupport.CountByStatus(responses))
	require.Equal(t, 1, f.countNotifications(f.manager, api.NotificationTypeApplicationReceived))
}

func TestApplyRejectsPendingMember(t *testing.T) {
	f := newFixture(t)
	requester := f.CreateProfessional()
	f.CreateMembership(requester, f.manager, api.MembershipStatusPending)
	postAction(requester, createOpenOffer(f.manager), "apply").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestApplyRejectsOtherProfession(t *testing.T) {
	f := newFixture(t)
	postAction(f.createAssistant(), createOpenOffer(f.manager), "apply").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestApplyRejectsDraft(t *testing.T) {
	f := newFixture(t)
	postAction(f.nurse, createDraft(f.manager), "apply").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestApplyRejectsFilledOffer(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	postAction(f.CreateMember(f.manager), offer, "apply").RequireProblem(http.StatusConflict, api.ErrorCodeOfferFull)
}

func TestApplyRejectsStartedOfferBeforeJobRuns(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	f.Clock.Set(offer.Start)
	postAction(f.nurse, offer, "apply").RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

func TestApplyRejectsOverlapAcrossInstitutions(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.createOtherEmployer())
	offer := createOpenOffer(f.manager, buildTimes("2027-01-12", "14:00", "22:00"))
	postAction(f.nurse, offer, "apply").RequireProblem(http.StatusConflict, api.ErrorCodeShiftOverlap)
}

func TestApplyAcceptsAdjacentShift(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.manager, buildTimes("2027-01-12", "08:00", "12:00"))
	_, application := f.confirmNurse(f.manager, buildTimes("2027-01-12", "12:00", "16:00"))
	require.Equal(t, api.ApplicationStatusSelected, application.Status)
}

func TestApplyAcceptsOverlapWithPendingApplication(t *testing.T) {
	f := newFixture(t)
	createApplication(f.nurse, createOpenOffer(f.manager))
	postAction(f.nurse, createOpenOffer(f.manager), "apply").RequireStatus(http.StatusOK)
}

func TestApplyRenewsInactiveApplication(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	first := createApplication(f.nurse, offer)
	for _, status := range []string{"withdrawn", "not_selected", "cancelled"} {
		f.Exec("UPDATE applications SET status = ?", status)
		require.Equal(t, first, createApplication(f.nurse, offer), status)
	}
}

var instantBooking = fields{"instantBooking": true}

func TestInstantBookingConfirmsApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager, instantBooking)
	require.Equal(t, api.ApplicationStatusSelected, createApplication(f.nurse, offer).Status)
	f.requireOfferState(offer, api.OfferStatusFilled, 1)
}

func TestInstantBookingIsAnnouncedOnDetail(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, new(true), getOffer(f.nurse, createOpenOffer(f.manager, instantBooking)).ConfirmsInstantly)
}

func TestInstantBookingConfirmsThreeOfTwoHundredSimultaneousApplicants(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager, instantBooking, fields{"seats": 3})
	members := f.createMembers(200)
	responses := testsupport.RunConcurrently(len(members), func(index int) *response { return postAction(members[index], offer, "apply") })
	require.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 197}, testsupport.CountByStatus(responses))
	require.Equal(t, 3, f.CountRows("applications", "status = 'selected'"))
	f.requireOfferState(offer, api.OfferStatusFilled, 3)
}

func TestInstantBookingSwitchedOnConfirmsNextApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)

	f.manager.Patch(getPath(offer), instantBooking).RequireStatus(http.StatusOK)

	require.Equal(t, api.ApplicationStatusSelected, createApplication(f.nurse, offer).Status)
}

func TestInstantBookingSwitchedOnLeavesEarlierApplicantPending(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	f.manager.Patch(getPath(offer), instantBooking).RequireStatus(http.StatusOK)
	f.requireApplicationStatus(f.nurse, offer, api.ApplicationStatusApplied)
}

func TestInstantBookingSkipsApplicantWithExpiredDocument(t *testing.T) {
	f := newFixture(t)
	f.createExpiredLicence()
	require.Equal(t, api.ApplicationStatusApplied, createApplication(f.nurse, createOpenOffer(f.manager, instantBooking)).Status)
}

func TestInstantBookingSkipsApplicantWithRestWarning(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.createOtherEmployer(), buildTimes("2027-01-11", "16:00", "23:00"))
	require.Equal(t, api.ApplicationStatusApplied, createApplication(f.nurse, createOpenOffer(f.manager, instantBooking)).Status)
}

func TestInstantBookingSkipsReleasedApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager, instantBooking)
	postDecision(f.manager, createApplication(f.nurse, offer), "release").RequireStatus(http.StatusOK)
	require.Equal(t, api.ApplicationStatusApplied, createApplication(f.nurse, offer).Status)
}

package offer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestCancelResetsOfferAndCancelsApplications(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	createApplication(f.CreateMember(f.manager), offer)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	f.requireOfferState(offer, api.OfferStatusCancelled, 0)
	require.Equal(t, 2, f.CountRows("applications", "status = 'cancelled'"))
}

func TestCancelNotifiesOnlyActiveApplicants(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	pending, withdrawn := f.CreateMember(f.manager), f.CreateMember(f.manager)
	createApplication(pending, offer)
	createApplication(withdrawn, offer)
	postAction(withdrawn, offer, "withdraw").RequireStatus(http.StatusOK)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeOfferCancelled))
	require.Equal(t, 1, f.countNotifications(pending, api.NotificationTypeOfferCancelled))
	require.Zero(t, f.countNotifications(withdrawn, api.NotificationTypeOfferCancelled))
}

func TestCancelRepeatedNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeOfferCancelled))
}

func TestCancelRejectsStartedOffer(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	f.Clock.Set(offer.Start)
	postAction(f.manager, offer, "cancel").RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

func TestCancelDuringApplicationsLeavesNoneActive(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager, fields{"seats": 3, "instantBooking": true})
	members := f.createMembers(10)
	testsupport.RunConcurrently(len(members)+1, func(index int) *response {
		if index == len(members) {
			return postAction(f.manager, offer, "cancel")
		}
		return postAction(members[index], offer, "apply")
	})
	f.requireOfferState(offer, api.OfferStatusCancelled, 0)
	require.Zero(t, f.CountRows("applications", "status <> 'cancelled'"))
}

func TestCancelledDraftStaysHiddenFromMembers(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager)

	postAction(f.manager, draft, "cancel").RequireStatus(http.StatusOK)

	f.nurse.Get(getPath(draft)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	postAction(f.nurse, draft, "apply").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestApplyRejectsCancelledOffer(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)

	postAction(f.nurse, offer, "apply").RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

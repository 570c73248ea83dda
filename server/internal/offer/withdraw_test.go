package offer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestWithdrawEndsPendingApplication(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	require.Equal(t, api.ApplicationStatusWithdrawn, testsupport.Decode[api.Application](postAction(f.nurse, offer, "withdraw")).Status)
}

func TestWithdrawExactlyAtDeadlineFreesSeat(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	f.Clock.Set(offer.Start.Add(-24 * time.Hour))
	require.Equal(t, api.ApplicationStatusCancelled, testsupport.Decode[api.Application](postAction(f.nurse, offer, "withdraw")).Status)
	f.requireOfferState(offer, api.OfferStatusOpen, 0)
}

func TestWithdrawAfterDeadlineIsRefused(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	f.Clock.Set(offer.Start.Add(-24*time.Hour + time.Second))
	postAction(f.nurse, offer, "withdraw").RequireProblem(http.StatusConflict, api.ErrorCodeCancellationDeadlinePassed)
}

func TestWithdrawRepeatedNotifiesManagerOnce(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.manager, api.NotificationTypeApplicationCancelled))
}

func TestWithdrawWithoutApplicationIsNotFound(t *testing.T) {
	f := newFixture(t)
	postAction(f.nurse, createOpenOffer(f.manager), "withdraw").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

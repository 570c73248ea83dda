package offer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func (f fixture) requireFeed(query string, expected ...api.Offer) {
	f.T.Helper()
	require.Equal(f.T, getOfferIDs(expected...), getOfferIDs(listOffers(f.nurse, "/offers"+query)...))
}

func TestFeedShowsOnlyOpenOffersForProfession(t *testing.T) {
	f := newFixture(t)
	open := createOpenOffer(f.manager)
	createDraft(f.manager)
	createOpenOffer(f.manager, fields{"profession": "nursing_assistant"})
	postAction(f.manager, createOpenOffer(f.manager), "cancel").RequireStatus(http.StatusOK)
	confirmProfessional(f.manager, f.CreateMember(f.manager), createOpenOffer(f.manager))
	f.requireFeed("", open)
}

func TestFeedRequiresAcceptedMembership(t *testing.T) {
	f := newFixture(t)
	for _, status := range []api.MembershipStatus{api.MembershipStatusPending, api.MembershipStatusRefused, api.MembershipStatusLeft} {
		manager := f.CreateManager()
		f.CreateMembership(f.nurse, manager, status)
		createOpenOffer(manager)
	}
	f.requireFeed("")
}

func TestFeedHidesStartedOfferBeforeJobRuns(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(createOpenOffer(f.manager).Start)
	f.requireFeed("")
}

func TestFeedFiltersByType(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager)
	f.requireFeed("?type=overtime", createOpenOffer(f.manager, fields{"type": "overtime"}))
}

func TestFeedFiltersByInstitution(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.createOtherEmployer())
	f.requireFeed("?institutionId="+f.manager.InstitutionID.String(), createOpenOffer(f.manager))
}

func TestFeedFiltersByInclusiveDatesInInstitutionZone(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager, buildTimes("2027-01-12", "23:59", "06:00"))
	first := createOpenOffer(f.manager, buildTimes("2027-01-13", "00:00", "06:00"))
	last := createOpenOffer(f.manager, buildTimes("2027-01-14", "23:59", "06:00"))
	createOpenOffer(f.manager, buildTimes("2027-01-15", "00:00", "06:00"))
	f.requireFeed("?from=2027-01-13&to=2027-01-14", first, last)
}

func TestFeedPagesAcrossInstitutionsInStartOrder(t *testing.T) {
	f := newFixture(t)
	managers := []*account{f.manager, f.createOtherEmployer()}
	var offers []api.Offer
	for index := range 7 {
		offers = append(offers, createOpenOffer(managers[index%2], fields{"date": fmt.Sprintf("2027-01-%d", 12+index/3)}))
	}
	require.Equal(t, getOfferIDs(offers...), getOfferIDs(listAllPages[api.Offer](f.nurse, "/offers?limit=2")...))
}

func TestFeedShowsApplicationStatus(t *testing.T) {
	f := newFixture(t)
	createApplication(f.nurse, createOpenOffer(f.manager))
	require.Equal(t, new(api.ApplicationStatusApplied), listOffers(f.nurse, "/offers")[0].ApplicationStatus)
}

func TestFeedFlagsOverlapWithOtherShiftOnly(t *testing.T) {
	f := newFixture(t)
	f.confirmNurse(f.manager, fields{"seats": 2})
	createOpenOffer(f.manager, buildTimes("2027-01-12", "14:00", "22:00"))
	feed := listOffers(f.nurse, "/offers")
	require.Equal(t, []bool{false, true}, []bool{*feed[0].HasShiftOverlap, *feed[1].HasShiftOverlap})
}

func TestFeedRunsTwoStatements(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager)
	createOpenOffer(f.createOtherEmployer())
	require.Equal(t, 2, f.CountStatements(func() { listOffers(f.nurse, "/offers") }))
}

func TestFeedCountAppliesFilters(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager)
	createOpenOffer(f.createOtherEmployer())
	createOpenOffer(f.manager, fields{"date": "2027-01-13"})
	require.Equal(t, 2, testsupport.Decode[api.OfferCount](f.nurse.Get("/offers/count?to=2027-01-12")).Count)
}

func TestDetailIsHiddenFromNonMember(t *testing.T) {
	f := newFixture(t)
	f.CreateProfessional().Get(getPath(createOpenOffer(f.manager))).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDetailOfDraftIsHiddenFromMember(t *testing.T) {
	f := newFixture(t)
	f.nurse.Get(getPath(createDraft(f.manager))).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDetailStaysReadableToFormerApplicant(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	f.Exec("UPDATE memberships SET status = 'left'")
	f.requireApplicationStatus(f.nurse, offer, api.ApplicationStatusCancelled)
}

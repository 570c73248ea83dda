package offer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestManagerListFiltersByStatusWithinInstitution(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager)
	createDraft(f.CreateManager())
	draft := createDraft(f.manager)
	require.Equal(t, getOfferIDs(draft), getOfferIDs(listOffers(f.manager, "/offers?status=draft")...))
}

func TestManagerListPagesAllStatusesInStartOrder(t *testing.T) {
	f := newFixture(t)
	expected := getOfferIDs(
		createOpenOffer(f.manager), createDraft(f.manager, fields{"date": "2027-01-13"}), createOpenOffer(f.manager, fields{"date": "2027-01-14"}))
	require.Equal(t, expected, getOfferIDs(listAllPages[api.Offer](f.manager, "/offers?limit=1")...))
}

func TestManagerListPagesPastOffersLatestFirst(t *testing.T) {
	f := newFixture(t)
	earlier, later := createOpenOffer(f.manager), createOpenOffer(f.manager, fields{"date": "2027-01-13"})
	f.Clock.Set(later.End)
	f.RunJobs()
	require.Equal(t, getOfferIDs(later, earlier), getOfferIDs(listAllPages[api.Offer](f.manager, "/offers?status=past&limit=1")...))
}

func TestSummaryCountsDueSeatsAndPendingApplications(t *testing.T) {
	f := newFixture(t)
	today, _ := f.confirmNurse(f.manager, buildTimes("2027-01-10", "21:00", "07:00"), fields{"seats": 3})
	createApplication(f.CreateMember(f.manager), today)
	createOpenOffer(f.manager)
	createOpenOffer(f.manager, fields{"date": "2027-02-01"})
	createDraft(f.manager)
	expected := api.OfferSummary{SeatsDueToday: 2, WaitingCount: 1, OpenCount: 3, DraftCount: 1, FillRatePercent: new(25)}
	require.Equal(t, expected, testsupport.Decode[api.OfferSummary](f.manager.Get("/offers/summary")))
}

func TestSummaryHasNoFillRateWithoutOffers(t *testing.T) {
	f := newFixture(t)
	require.Zero(t, testsupport.Decode[api.OfferSummary](f.manager.Get("/offers/summary")))
}

func TestRecentOffersAreDistinctAndLatestFirst(t *testing.T) {
	f := newFixture(t)
	createOpenOffer(f.manager)
	emergency := createOpenOffer(f.manager, fields{"department": "Emergency"})
	cardiology := createOpenOffer(f.manager, fields{"date": "2027-01-13"})
	require.Equal(t, getOfferIDs(cardiology, emergency), getOfferIDs(listOffers(f.manager, "/offers/recent")...))
}

func TestApplicantsPageConfirmedFirstThenInOrderOfApplication(t *testing.T) {
	f := newFixture(t)
	offer, members := createOpenOffer(f.manager, fields{"seats": 2}), f.createMembers(3)
	withdrawn := createApplication(f.nurse, offer)
	postAction(f.nurse, offer, "withdraw").RequireStatus(http.StatusOK)
	first, second := createApplication(members[0], offer), createApplication(members[1], offer)
	confirmed := confirmProfessional(f.manager, members[2], offer)
	applications := listAllPages[api.Application](f.manager, getPath(offer)+"/applications?limit=1")
	require.Equal(t, getApplicationIDs(confirmed, first, second, withdrawn), getApplicationIDs(applications...))
}

func TestApplicantPhoneIsShownOnlyOnceConfirmed(t *testing.T) {
	f := newFixture(t)
	offer, _ := f.confirmNurse(f.manager, fields{"seats": 2})
	createApplication(f.CreateMember(f.manager), offer)
	applications := listApplicants(f.manager, offer)
	require.NotNil(t, applications[0].Applicant.Phone)
	require.Nil(t, applications[1].Applicant.Phone)
}

func TestApplicantListRunsNoStatementPerRow(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	createApplication(f.nurse, offer)
	expected := f.CountStatements(func() { listApplicants(f.manager, offer) })
	for _, member := range f.createMembers(5) {
		createApplication(member, offer)
	}
	require.Equal(t, expected, f.CountStatements(func() { listApplicants(f.manager, offer) }))
}

func TestHistoryNamesWhoActedLatestFirst(t *testing.T) {
	f := newFixture(t)
	offer, application := f.confirmNurse(f.manager)
	coManager := f.CreateCoManager(f.manager)
	postDecision(coManager, application, "release").RequireStatus(http.StatusOK)
	postAction(coManager, offer, "cancel").RequireStatus(http.StatusOK)
	var lines []string
	for _, entry := range listAllPages[api.OfferHistoryEntry](f.manager, getPath(offer)+"/history?limit=3") {
		lines = append(lines, *entry.ManagerName+" "+string(entry.Action))
	}
	require.Equal(t, []string{"Marc Lefèvre cancelled", "Marc Lefèvre released", "Claire Dubois selected", "Claire Dubois published"}, lines)
}

func TestFormerMemberRowHasNoPhoneOrDocuments(t *testing.T) {
	f := newFixture(t)
	f.createExpiredLicence()
	offer, _ := f.confirmNurse(f.manager)
	f.Clock.Set(offer.End)
	f.Exec("UPDATE memberships SET status = 'left'")

	applicant := listApplicants(f.manager, offer)[0].Applicant

	require.Nil(t, applicant.Phone)
	require.Zero(t, applicant.DocumentCount)
	require.Empty(t, applicant.ExpiredDocumentTypes)
}

package membership_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func setName(firstName, lastName string) func(*model.Profile) {
	return func(stored *model.Profile) { stored.FirstName, stored.LastName = firstName, lastName }
}

func setExpiryInDays(dayCount int) func(*model.Document) {
	return func(stored *model.Document) {
		stored.ExpiresOn = new(time.Date(2027, time.January, 10+dayCount, 0, 0, 0, 0, time.UTC))
	}
}

// listLastNames reads every page, two rows at a time.
func listLastNames(manager *testsupport.Account, query string) []string {
	var lastNames []string
	for cursorQuery := ""; ; {
		page := testsupport.Decode[api.MembershipList](manager.Get("/memberships?limit=2&" + query + cursorQuery))
		for _, item := range page.Items {
			lastNames = append(lastNames, item.Member.LastName)
		}
		if page.NextCursor == nil {
			return lastNames
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

func TestMembersAreOrderedByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	for _, lastName := range []string{"Faure", "Émery", "Zola", "duval", "Faure"} {
		network.CreateMember(network.manager, setName("Zoé", lastName))
	}

	assert.Equal(t, []string{"duval", "Émery", "Faure", "Faure", "Zola"}, listLastNames(network.manager, "status=accepted"))
}

func TestRequestsAreOrderedLatestFirst(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	for _, lastName := range []string{"Faure", "Zola", "Duval"} {
		network.CreateMembership(network.CreateProfessional(setName("Zoé", lastName)), network.manager, api.MembershipStatusPending)
		network.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []string{"Duval", "Zola", "Faure"}, listLastNames(network.manager, "status=pending"))
}

func TestSearchMatchesNamesAsTyped(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.CreateMember(network.manager, setName("Zoé", "Lefèvre"))
	network.CreateMember(network.manager, setName("Jean-Noël", "N’Diaye"))
	network.CreateMember(network.manager, setName("Lea", "Lecœur"))
	network.CreateMember(network.CreateManager(), setName("Zoé", "Lefèvre"))

	for search, expected := range map[string][]string{
		"ZOE":           {"Lefèvre"},
		"zoe\u0301 lef": {"Lefèvre"},
		" lefevre zo ":  {"Lefèvre"},
		"jean noel":     {"N’Diaye"},
		"n'diaye":       {"N’Diaye"},
		"léa lecoeur":   {"Lecœur"},
		"le":            {"Lecœur", "Lefèvre"},
		"%":             nil,
		"_":             nil,
		`\`:             nil,
	} {
		assert.Equal(t, expected, listLastNames(network.manager, "status=accepted&search="+url.QueryEscape(search)), search)
	}
}

func TestSearchFollowsNameChange(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	member := network.CreateMember(network.manager)

	member.Put("/profile", api.ProfileRequest{
		FirstName: "Zoé", LastName: "Petit", Profession: api.ProfessionNurse, Phone: "0639980001", LicenceNumber: "1",
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Petit"}, listLastNames(network.manager, "search=petit"))
}

func TestListFiltersByProfession(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.CreateMember(network.manager)
	network.CreateMember(network.manager, setName("Léa", "Petit"), func(stored *model.Profile) { stored.Profession = api.ProfessionNursingAssistant })

	assert.Equal(t, []string{"Petit"}, listLastNames(network.manager, "profession=nursing_assistant"))
}

func TestListFiltersByExpiringDocuments(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	for lastName, dayCount := range map[string]int{"Expired": -1, "Expiring": 30, "Valid": 31} {
		network.CreateDocument(network.CreateMember(network.manager, setName("Zoé", lastName)), setExpiryInDays(dayCount))
	}
	network.createMembership(api.MembershipStatusRefused)
	network.CreateDocument(network.professional, setExpiryInDays(-1))

	assert.ElementsMatch(t, []string{"Expired", "Expiring"}, listLastNames(network.manager, "expiringDocuments=true"))
}

func TestMemberRowCountsUploadedDocuments(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.createMembership(api.MembershipStatusAccepted)
	for _, dayCount := range []int{-1, 0, 30} {
		network.CreateDocument(network.professional, setExpiryInDays(dayCount))
	}
	network.CreateDocument(network.professional, func(stored *model.Document) { stored.Status = api.DocumentStatusFailed })

	assert.Equal(t, &api.Member{
		FirstName: "Zoé", LastName: "Martin", Profession: api.ProfessionNurse,
		DocumentCount: 4, ExpiringDocumentCount: 2, ExpiredDocumentCount: 1,
	}, listMemberships(network.manager, "")[0].Member)
}

func TestListHoldsOnlyLatestMembershipOfPair(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.createMembership(api.MembershipStatusLeft)
	network.createMembership(api.MembershipStatusRefused)

	for _, caller := range []*testsupport.Account{network.professional, network.manager} {
		items := listMemberships(caller, "")
		require.Len(t, items, 1)
		assert.Equal(t, api.MembershipStatusRefused, items[0].Status)
	}
}

func TestListRunsNoStatementPerRow(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	network.createMembership(api.MembershipStatusAccepted)
	countStatements := func() int {
		return network.CountStatements(func() {
			listMemberships(network.manager, "")
			listMemberships(network.professional, "")
		})
	}
	expectedCount := countStatements()

	for range 5 {
		network.CreateMember(network.manager)
		network.CreateMembership(network.professional, network.CreateManager(), api.MembershipStatusPending)
	}

	assert.Equal(t, expectedCount, countStatements())
}

func TestManagerSeesProfileAndDocumentsOfRequest(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	request := getMembership(network.manager, network.createMembership(api.MembershipStatusPending))

	assert.Equal(t, "10101234567", request.Profile.LicenceNumber)
	assert.Len(t, *request.Documents, 1)
}

func TestEndedMembershipHidesProfileAndDocuments(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)

	for _, status := range []api.MembershipStatus{api.MembershipStatusRefused, api.MembershipStatusLeft} {
		ended := getMembership(network.manager, network.createMembership(status))

		assert.Nil(t, ended.Profile)
		assert.Nil(t, ended.Documents)
		assert.Zero(t, ended.Member.DocumentCount)
	}
}

func TestAccountDeletionEndsAndHidesMembership(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path := network.createMembership(api.MembershipStatusAccepted)

	network.professional.Delete("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, network.CountRows("memberships", "status = 'left'"))
	assert.Empty(t, listMemberships(network.manager, ""))
	network.manager.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

package offer_test

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

type (
	account  = testsupport.Account
	response = testsupport.Response
	fields   map[string]any
)

// fixture is a server with one institution and one accepted nurse, on Sunday 10 January 2027 at 09:00.
type fixture struct {
	*testsupport.Server
	manager *account
	nurse   *account
}

func newFixture(t *testing.T, options ...func(*app.Dependencies)) fixture {
	t.Parallel()
	server := testsupport.NewServer(t, options...)
	manager := server.CreateManager()
	return fixture{Server: server, manager: manager, nurse: server.CreateMember(manager)}
}

// buildRequest returns a request for one nurse on Tuesday 12 January, 08:00–16:00, with overrides applied.
func buildRequest(overrides ...fields) fields {
	request := fields{
		"department": "Cardiology", "type": "replacement", "profession": "nurse",
		"date": "2027-01-12", "startTime": "08:00", "endTime": "16:00", "seats": 1,
	}
	for _, override := range overrides {
		maps.Copy(request, override)
	}
	return request
}

func buildTimes(date, startTime, endTime string) fields {
	return fields{"date": date, "startTime": startTime, "endTime": endTime}
}

func getPath(offer api.Offer) string {
	return "/offers/" + offer.ID.String()
}

func createDraft(manager *account, overrides ...fields) api.Offer {
	return testsupport.Decode[api.Offer](manager.Post("/offers", buildRequest(overrides...)))
}

func createOpenOffer(manager *account, overrides ...fields) api.Offer {
	return testsupport.Decode[api.Offer](postAction(manager, createDraft(manager, overrides...), "publish"))
}

func postAction(caller *account, offer api.Offer, action string) *response {
	return caller.Post(getPath(offer)+"/"+action, nil)
}

func postDecision(manager *account, application api.Application, action string) *response {
	return manager.Post("/offers/"+application.OfferID.String()+"/"+action, fields{"applicationId": application.ID})
}

func createApplication(professional *account, offer api.Offer) api.Application {
	return testsupport.Decode[api.Application](postAction(professional, offer, "apply"))
}

func confirmProfessional(manager, professional *account, offer api.Offer) api.Application {
	return testsupport.Decode[api.Application](postDecision(manager, createApplication(professional, offer), "select"))
}

// createOtherEmployer returns the manager of a second institution that has accepted the fixture's nurse.
func (f fixture) createOtherEmployer() *account {
	manager := f.CreateManager(func(institution *model.Institution) { institution.Name = "Other employer" })
	f.CreateMembership(f.nurse, manager, api.MembershipStatusAccepted)
	return manager
}

// confirmNurse confirms the fixture's nurse on a new offer of manager's institution.
func (f fixture) confirmNurse(manager *account, overrides ...fields) (api.Offer, api.Application) {
	offer := createOpenOffer(manager, overrides...)
	return offer, confirmProfessional(manager, f.nurse, offer)
}

func (f fixture) createMembers(count int) []*account {
	members := make([]*account, count)
	for index := range members {
		members[index] = f.CreateMember(f.manager)
	}
	return members
}

func (f fixture) createAssistant() *account {
	return f.CreateMember(f.manager, func(profile *model.Profile) { profile.Profession = api.ProfessionNursingAssistant })
}

func (f fixture) createExpiredLicence() {
	f.CreateDocument(f.nurse, func(document *model.Document) {
		document.Type, document.ExpiresOn = api.DocumentTypeLicence, new(time.Date(2027, time.January, 9, 0, 0, 0, 0, time.UTC))
	})
}

func (f fixture) countNotifications(recipient *account, notificationType api.NotificationType) int {
	return f.CountRows("notifications", "user_id = ? AND type = ?", recipient.ID, notificationType)
}

func (f fixture) requireApplicationStatus(professional *account, offer api.Offer, expected api.ApplicationStatus) {
	f.T.Helper()
	require.Equal(f.T, &expected, getOffer(professional, offer).ApplicationStatus)
}

func (f fixture) requireOfferState(offer api.Offer, expectedStatus api.OfferStatus, expectedFilled int) {
	f.T.Helper()
	stored := getOffer(f.manager, offer)
	require.Equal(f.T, expectedStatus, stored.Status)
	require.Equal(f.T, expectedFilled, stored.Filled)
}

func getOffer(caller *account, offer api.Offer) api.Offer {
	return testsupport.Decode[api.Offer](caller.Get(getPath(offer)))
}

func listOffers(caller *account, path string) []api.Offer {
	return testsupport.Decode[api.OfferList](caller.Get(path)).Items
}

func listApplications(caller *account, path string) []api.Application {
	return testsupport.Decode[api.ApplicationList](caller.Get(path)).Items
}

func listApplicants(manager *account, offer api.Offer) []api.Application {
	return listApplications(manager, getPath(offer)+"/applications")
}

func getOfferIDs(offers ...api.Offer) []uuid.UUID {
	ids := make([]uuid.UUID, len(offers))
	for index, offer := range offers {
		ids[index] = offer.ID
	}
	return ids
}

func getApplicationIDs(applications ...api.Application) []uuid.UUID {
	ids := make([]uuid.UUID, len(applications))
	for index, application := range applications {
		ids[index] = application.ID
	}
	return ids
}

// listAllPages follows nextCursor from path, which must have a query string.
func listAllPages[Item any](caller *account, path string) []Item {
	var items []Item
	for cursor := ""; ; {
		page := testsupport.Decode[struct {
			Items      []Item
			NextCursor *string
		}](caller.Get(path + cursor))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		cursor = "&cursor=" + *page.NextCursor
	}
}

package security_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

// outsider is a caller without any right to the scenario's resources.
type outsider struct {
	name   string
	client *testsupport.Client
	// audience is the caller's role, or public without a valid session.
	audience audience
}

func (s *scenario) createOutsiders() []outsider {
	otherProfessional, refusedMember, formerMember := s.createOutsider(), s.createOutsider(), s.createOutsider()
	s.server.CreateMembership(otherProfessional, &s.otherManager, api.MembershipStatusAccepted)
	s.server.CreateMembership(refusedMember, &s.manager, api.MembershipStatusRefused)
	s.server.CreateMembership(formerMember, &s.manager, api.MembershipStatusLeft)

	deletedMember, deletedManager := s.server.CreateMember(&s.manager), s.server.CreateCoManager(&s.manager)
	deletedMember.Delete("/me").RequireStatus(http.StatusOK)
	deletedManager.Delete("/me").RequireStatus(http.StatusOK)
	return []outsider{
		{"anonymous", s.server.Anonymous, public},
		{"deleted member", deletedMember.Client, public},
		{"deleted manager", deletedManager.Client, public},
		{"other professional", otherProfessional.Client, professionals},
		{"refused member", refusedMember.Client, professionals},
		{"former member", formerMember.Client, professionals},
		{"other institution's manager", s.otherManager.Client, managers},
	}
}

// getExpectedRefusal returns 0 if the caller may use the operation on their own data.
func getExpectedRefusal(request entry, caller outsider) int {
	switch {
	case caller.audience == public:
		return http.StatusUnauthorized
	case request.audience != bothRoles && request.audience != caller.audience:
		return http.StatusForbidden
	case request.scope == resourceScope:
		return http.StatusNotFound
	default:
		return 0
	}
}

func (s *scenario) assertNoLeak(t *testing.T, callerName string, response *testsupport.Response) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", callerName, response)
	for _, text := range s.listPrivateTexts() {
		assert.NotContains(t, string(response.Body), text, callerName)
	}
}

func TestAuthorizationMatrix(t *testing.T) {
	t.Parallel()
	for _, operation := range listOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			s := createScenario(t)
			request := listEntries(s)[operation.OperationID]
			if request.audience != public {
				s.assertOutsidersGainNothing(t, operation, request)
			}

			// The refusals prove nothing unless the same request succeeds for its rightful caller.
			response := operation.send(s.getRightfulCaller(operation), request)

			if operation.Responses.Status(http.StatusSwitchingProtocols) != nil {
				response.RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
			} else {
				assert.Equal(t, 2, response.Status/100, "%s", response)
			}
		})
	}
}

func (s *scenario) assertOutsidersGainNothing(t *testing.T, operation operation, request entry) {
	outsiders := s.createOutsiders()
	initialTables := s.server.DumpTables()
	var admitted []outsider
	for _, caller := range outsiders {
		if expectedStatus := getExpectedRefusal(request, caller); expectedStatus == 0 {
			admitted = append(admitted, caller)
		} else {
			response := operation.send(caller.client, request)
			assert.Equal(t, expectedStatus, response.Status, "%s: %s", caller.name, response)
		}
	}
	assert.Equal(t, initialTables, s.server.DumpTables(), "a refused request changed the database")
	for _, caller := range admitted {
		s.assertNoLeak(t, caller.name, operation.send(caller.client, request))
	}
}

func TestManagerWithoutInstitutionReachesNoResource(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	s.manager.Delete("/institutions/" + s.manager.InstitutionID.String() + "/managers/" + s.coManager.ID.String()).RequireStatus(http.StatusNoContent)
	// These would end the session, or give the caller an institution.
	excludedIDs := []string{"signOut", "deleteMe", "createInstitution", "acceptInvitation"}

	s.assertNoAccess(t, s.coManager.Client, excludedIDs)
}

func TestSuspendedManagerReachesNoResource(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	s.server.Exec("UPDATE institutions SET suspended_at = ? WHERE id = ?", s.server.Clock.Now(), s.manager.InstitutionID)
	// A suspended manager keeps the session, the inbox and the institution's own record.
	excludedIDs := []string{"signOut", "deleteMe", "listNotifications", "getInstitution"}

	s.assertNoAccess(t, s.coManager.Client, excludedIDs)
}

func (s *scenario) assertNoAccess(t *testing.T, client *testsupport.Client, excludedIDs []string) {
	for _, operation := range listOperations(t) {
		request := listEntries(s)[operation.OperationID]
		if request.audience == public || slices.Contains(excludedIDs, operation.OperationID) {
			continue
		}
		response := operation.send(client, request)
		s.assertNoLeak(t, operation.OperationID, response)
		if request.scope == resourceScope {
			assert.Equal(t, 4, response.Status/100, "%s", response)
		}
	}
}

func TestColleagueReachesNoPersonalResource(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	colleague := s.createOutsider()
	s.server.CreateMembership(colleague, &s.manager, api.MembershipStatusAccepted)
	// Open offers are for every member.
	sharedIDs := []string{"getOffer", "applyToOffer"}

	for _, operation := range listOperations(t) {
		request := listEntries(s)[operation.OperationID]
		if request.scope == resourceScope && request.audience != managers && !slices.Contains(sharedIDs, operation.OperationID) {
			operation.send(colleague.Client, request).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}

// A client-generated id makes a request repeatable; it must not return another account's resource.
func TestCreateWithAnotherAccountsIDIsRefused(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	outsider := s.createOutsider()
	cases := map[string]struct {
		client *testsupport.Client
		id     any
	}{
		"createInstitution": {s.server.CreateUser(api.RoleManager).Client, s.manager.InstitutionID},
		"createOffer":       {s.otherManager.Client, s.draftID},
		"requestMembership": {outsider.Client, s.membershipID},
		"uploadDocument":    {outsider.Client, s.documentID},
	}

	for _, operation := range listOperations(t) {
		if testCase, exists := cases[operation.OperationID]; exists {
			request := listEntries(s)[operation.OperationID]
			request.body["id"] = testCase.id
			operation.send(testCase.client, request).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
		}
	}
}

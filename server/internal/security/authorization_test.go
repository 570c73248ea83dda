package security_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
	case request.audience == public:
		return 0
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

// readResponseText returns the body, or data.json for an export, whose compression would hide a leak.
func readResponseText(t *testing.T, response *testsupport.Response) string {
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	data, err := fs.ReadFile(archive, "data.json")
	require.NoError(t, err)
	return string(data)
}

func (s *scenario) assertNoLeak(t *testing.T, callerName string, response *testsupport.Response) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", callerName, response)
	responseText := readResponseText(t, response)
	for _, text := range s.listPrivateTexts() {
		assert.NotContains(t, responseText, text, "%s: %s", callerName, response)
	}
}

func TestAuthorizationMatrix(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	outsiders := s.createOutsiders()
	initialTables := s.server.DumpTables()

	for _, operation := range listOperations(t) {
		request := listEntries(s)[operation.OperationID]
		for _, caller := range outsiders {
			if expectedStatus := getExpectedRefusal(request, caller); expectedStatus != 0 {
				response := operation.send(caller.client, request)
				assert.Equal(t, expectedStatus, response.Status, "%s: %s", caller.name, response)
			}
		}
	}

	assert.Equal(t, initialTables, s.server.DumpTables(), "a refused request changed the database")
}

// The matrix's refusals prove nothing unless the same requests succeed for an authorized caller.
func TestEveryOperationSucceedsOnlyWithCallersOwnData(t *testing.T) {
	t.Parallel()
	checkEachOperation(t, listOperations(t), func(t *testing.T, s *scenario, operation operation) {
		request := listEntries(s)[operation.OperationID]
		if request.audience != public && request.scope == callerScope {
			s.assertNoLeakToOutsiders(t, operation, request)
		}

		response := operation.send(s.getAuthorizedCaller(operation), request)

		if operation.Responses.Status(http.StatusSwitchingProtocols) != nil {
			response.RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
		} else {
			assert.Equal(t, 2, response.Status/100, "%s", response)
		}
	})
}

func (s *scenario) assertNoLeakToOutsiders(t *testing.T, operation operation, request entry) {
	if s.outsiders == nil {
		s.outsiders = s.createOutsiders()
	}
	for _, caller := range s.outsiders {
		if getExpectedRefusal(request, caller) == 0 {
			s.assertNoLeak(t, caller.name, operation.send(caller.client, request))
		}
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
	_, err := s.server.App.Services.Institutions.Suspend(t.Context(), s.manager.InstitutionID)
	require.NoError(t, err)
	// A suspended manager keeps the session and the institution's own record.
	excludedIDs := []string{"signOut", "deleteMe", "getInstitution"}

	s.assertNoAccess(t, s.coManager.Client, excludedIDs)
}

var accessRefusalCodes = []api.ErrorCode{
	api.ErrorCodeWrongRole, api.ErrorCodeNotFound, api.ErrorCodeInstitutionRequired, api.ErrorCodeInstitutionSuspended,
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
			assert.Contains(t, accessRefusalCodes, response.GetErrorCode(), "%s", response)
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

package institution_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func createInvitation(manager *testsupport.Account) string {
	return testsupport.Decode[api.Invitation](manager.Post(getPath(manager)+"/invitations", nil)).Code
}

func acceptInvitation(invitee *testsupport.Account, code string) *testsupport.Response {
	return invitee.Post("/invitations/accept", api.AcceptInvitationRequest{Code: code})
}

func requireUnknownInvitation(server *testsupport.Server, code string) {
	acceptInvitation(server.CreateUser(api.RoleManager), code).RequireProblem(http.StatusNotFound, api.ErrorCodeUnknownInvitationCode)
}

func removeManager(caller, target *testsupport.Account) *testsupport.Response {
	return caller.Delete(getPath(caller) + "/managers/" + target.ID.String())
}

func TestInvitationMakesCoManager(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, invitee := server.CreateManager(), server.CreateUser(api.RoleManager)
	code := createInvitation(manager)

	acceptInvitation(invitee, strings.ToLower(code[:5]+" - "+code[5:])).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Manager{
		{UserID: manager.ID, DisplayName: new("Claire Dubois"), Email: manager.Email},
		{UserID: invitee.ID, Email: invitee.Email},
	}, testsupport.Decode[api.ManagerList](invitee.Get(getPath(manager)+"/managers")).Items)
}

func TestInvitationAdmitsOneOfSimultaneousManagers(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	code := createInvitation(server.CreateManager())
	var invitees []*testsupport.Account
	for range 5 {
		invitees = append(invitees, server.CreateUser(api.RoleManager))
	}

	responses := testsupport.RunConcurrently(5, func(index int) *testsupport.Response { return acceptInvitation(invitees[index], code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusNotFound: 4}, testsupport.CountByStatus(responses))
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	firstCode, secondCode := createInvitation(manager), createInvitation(manager)

	server.Clock.Advance(7*24*time.Hour - time.Second)
	acceptInvitation(server.CreateUser(api.RoleManager), firstCode).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	requireUnknownInvitation(server, secondCode)
}

func TestJoinCodeIsNotAnInvitation(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	requireUnknownInvitation(server, *getInstitution(server.CreateManager()).JoinCode)
}

func TestManagerWithInstitutionDoesNotConsumeInvitation(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	code := createInvitation(server.CreateManager())

	acceptInvitation(server.CreateManager(), code).RequireProblem(http.StatusConflict, api.ErrorCodeInstitutionExists)

	acceptInvitation(server.CreateUser(api.RoleManager), code).RequireStatus(http.StatusOK)
}

func TestUnknownInvitationCodesAreRateLimited(t *testing.T) {
	t.Parallel()
	invitee := testsupport.NewServer(t).CreateUser(api.RoleManager)

	responses := testsupport.RunConcurrently(31, func(int) *testsupport.Response { return acceptInvitation(invitee, "ZZZZZZZZZZ") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 30, http.StatusTooManyRequests: 1}, testsupport.CountByStatus(responses))
}

func TestRemovedManagerLosesAccess(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	coManager := server.CreateCoManager(manager)

	removeManager(manager, coManager).RequireStatus(http.StatusNoContent)

	coManager.Get("/memberships").RequireProblem(http.StatusConflict, api.ErrorCodeInstitutionRequired)
}

func TestRemovalRevokesInvitationsOfManager(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	coManager := server.CreateCoManager(manager)
	code := createInvitation(coManager)

	removeManager(manager, coManager).RequireStatus(http.StatusNoContent)

	requireUnknownInvitation(server, code)
}

func TestRemovalEmptiesInboxOfManager(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, professional := server.CreateManager(), server.CreateProfessional()
	coManager := server.CreateCoManager(manager)
	server.CreateDocument(professional)
	professional.Post("/memberships", api.MembershipRequest{InstitutionID: manager.InstitutionID, Via: api.MembershipViaNearby}).
		RequireStatus(http.StatusCreated)

	removeManager(manager, coManager).RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountRows("notifications", "user_id = ?", coManager.ID))
	assert.Equal(t, 1, server.CountRows("notifications", "user_id = ?", manager.ID))
}

func TestLastManagerCannotBeRemoved(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	removeManager(manager, manager).RequireProblem(http.StatusConflict, api.ErrorCodeLastManager)
}

func TestManagersWhoRemoveEachOtherLeaveOne(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for range 10 {
		manager := server.CreateManager()
		managers := []*testsupport.Account{manager, server.CreateCoManager(manager)}

		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response { return removeManager(managers[index], managers[1-index]) })

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, testsupport.CountByStatus(responses))
		assert.Equal(t, 1, server.CountRows("users", "institution_id = ?", manager.InstitutionID))
	}
}

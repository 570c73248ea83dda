package institution_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func suspendInstitution(t *testing.T, server *testsupport.Server, manager *testsupport.Account) {
	_, err := server.App.Services.Institutions.Suspend(t.Context(), manager.InstitutionID)
	require.NoError(t, err)
}

func TestVerificationIsShownToProfessionals(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()

	_, err := server.App.Services.Institutions.Verify(t.Context(), manager.InstitutionID)

	require.NoError(t, err)
	assert.True(t, testsupport.Decode[api.Institution](server.CreateProfessional().Get(getPath(manager))).Verified)
}

func TestSuspensionEndsManagerAccess(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()

	suspendInstitution(t, server, manager)

	assert.True(t, getInstitution(manager).Suspended)
	for _, response := range []*testsupport.Response{
		manager.Get("/memberships"),
		manager.Get(getPath(manager) + "/managers"),
		manager.Patch(getPath(manager), api.UpdateInstitutionRequest{Name: new("Renamed")}),
		manager.Post(getPath(manager)+"/invitations", nil),
	} {
		response.RequireProblem(http.StatusConflict, api.ErrorCodeInstitutionSuspended)
	}
}

func TestSuspensionBlocksInvitations(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	code := createInvitation(manager)

	suspendInstitution(t, server, manager)

	requireUnknownInvitation(server, code)
}

func TestSuspendedInstitutionIsVisibleOnlyToItsNetwork(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager(setSuspended)

	server.CreateMember(manager).Get(getPath(manager)).RequireStatus(http.StatusOK)
	server.CreateProfessional().Get(getPath(manager)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSuspensionCancelsFutureOffersAndNotifies(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	member, shift := server.CreateMember(manager), server.InsertOpenOffer(manager)
	server.InsertApplication(member, shift, api.ApplicationStatusApplied)

	suspendInstitution(t, server, manager)

	assert.Equal(t, 1, server.CountRows("offers", "status = 'cancelled'"))
	assert.Equal(t, 1, server.CountRows("notifications", "user_id = ? AND type = 'offer_cancelled'", member.ID))
}

func TestLiftingSuspensionRestoresNetwork(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	server.CreateMember(manager)
	suspendInstitution(t, server, manager)

	_, err := server.App.Services.Institutions.LiftSuspension(t.Context(), manager.InstitutionID)

	require.NoError(t, err)
	assert.Len(t, testsupport.Decode[api.MembershipList](manager.Get("/memberships?status=accepted")).Items, 1)
}

func TestSuspensionEmptiesOnlyInboxesOfItsManagers(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	suspended, unaffected := server.CreateManager(), server.CreateManager()
	for _, manager := range []*testsupport.Account{suspended, unaffected} {
		server.CreateMember(manager).Post("/offers/"+server.InsertOpenOffer(manager).ID.String()+"/apply", nil).RequireStatus(http.StatusOK)
	}

	suspendInstitution(t, server, suspended)

	assert.Empty(t, testsupport.Decode[api.NotificationList](suspended.Get("/notifications")).Items)
	assert.Len(t, testsupport.Decode[api.NotificationList](unaffected.Get("/notifications")).Items, 1)
}

func TestSuspendedManagerReceivesOnlyInstitutionChanges(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager(setSuspended)
	server.InsertConfirmedShift(manager, server.CreateMember(manager), "2027-01-09T07:00:00Z", "2027-01-09T15:00:00Z")
	socket := server.OpenSocket(manager.Token)

	require.NoError(t, server.App.Services.Timesheets.CreateDue(t.Context()))
	_, err := server.App.Services.Institutions.Verify(t.Context(), manager.InstitutionID)

	require.NoError(t, err)
	assert.Equal(t, new(api.ResourceInstitution), socket.ReadNext().Resource)
}

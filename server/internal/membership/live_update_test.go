package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestRequestRefreshesManagerScreens(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	socket := network.OpenSocket(network.manager.Token)

	requested := testsupport.Decode[api.Membership](network.sendRequest())

	assert.Equal(t, &requested.ID, socket.ReadChange(api.ResourceMembership).ID)
}

func TestAcceptanceIsPushedToProfessional(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	path, socket := network.createMembership(api.MembershipStatusPending), network.OpenSocket(network.professional.Token)

	setStatus(network.manager, path, api.MembershipStatusAccepted).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationTypeMembershipDecided, socket.ReadNotification().Type)
}

func TestDocumentDeletionRefreshesMemberRow(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	accepted := network.CreateMembership(network.professional, network.manager, api.MembershipStatusAccepted)
	stored, socket := network.CreateDocument(network.professional), network.OpenSocket(network.manager.Token)

	network.professional.Delete("/documents/" + stored.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &accepted.ID, socket.ReadChange(api.ResourceMembership).ID)
}

func TestInstitutionEditRefreshesMemberScreens(t *testing.T) {
	t.Parallel()
	network := createNetwork(t)
	socket := network.OpenSocket(network.CreateMember(network.manager).Token)

	network.manager.Patch("/institutions/"+network.manager.InstitutionID.String(), api.UpdateInstitutionRequest{Name: new("Clinique du Parc")}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, &network.manager.InstitutionID, socket.ReadChange(api.ResourceInstitution).ID)
}

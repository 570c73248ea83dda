package institution_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestDeletingLastManagerClosesInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	member := server.CreateMember(manager)

	manager.Delete("/me").RequireStatus(http.StatusOK)

	server.CreateProfessional().Get(getPath(manager)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, api.MembershipStatusLeft, testsupport.Decode[api.MembershipList](member.Get("/memberships")).Items[0].Status)
}

func TestClosingCancelsFutureOffersAndNotifies(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	member, shift := server.CreateMember(manager), server.InsertOpenOffer(manager)
	server.InsertApplication(member, shift, api.ApplicationStatusSelected)

	manager.Delete("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, server.CountRows("offers", "status = 'cancelled'"))
	assert.Equal(t, 1, server.CountRows("notifications", "user_id = ? AND type = 'offer_cancelled'", member.ID))
}

func TestOffersStayWhileCoManagerRemains(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	server.CreateCoManager(manager)
	member, shift := server.CreateMember(manager), server.InsertOpenOffer(manager)

	manager.Delete("/me").RequireStatus(http.StatusOK)

	member.Post("/offers/"+shift.ID.String()+"/apply", nil).RequireStatus(http.StatusOK)
}

func TestSimultaneousDeletionsOfBothManagersCloseInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for range 10 {
		manager := server.CreateManager()
		managers := []*testsupport.Account{manager, server.CreateCoManager(manager)}

		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response { return managers[index].Delete("/me") })

		assert.Equal(t, map[int]int{http.StatusOK: 2}, testsupport.CountByStatus(responses))
	}
	assert.Zero(t, server.CountRows("institutions", "closed_at IS NULL"))
}

func TestDeletionDuringCreationLeavesNoOpenInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for range 20 {
		manager := server.CreateUser(api.RoleManager)

		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return manager.Delete("/me")
			}
			return manager.Post("/institutions", buildRequest())
		})

		responses[0].RequireStatus(http.StatusOK)
	}
	assert.Zero(t, server.CountRows("institutions", "closed_at IS NULL"))
}

package document_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func listAccesses(owner *testsupport.Account, query string) api.DocumentAccessList {
	return testsupport.Decode[api.DocumentAccessList](owner.Get("/me/document-accesses" + query))
}

func createSharedDocument(t *testing.T) (server *testsupport.Server, owner, manager *testsupport.Account, stored model.Document) {
	server = testsupport.NewServer(t)
	manager = server.CreateManager()
	owner = server.CreateMember(manager)
	return server, owner, manager, server.CreateDocument(owner)
}

func TestManagerReadsDocumentOnlyWhileMembershipIsActive(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	stored := server.CreateDocument(owner)

	for status, expectedStatus := range map[api.MembershipStatus]int{
		api.MembershipStatusPending:  http.StatusOK,
		api.MembershipStatusAccepted: http.StatusOK,
		api.MembershipStatusRefused:  http.StatusNotFound,
		api.MembershipStatusLeft:     http.StatusNotFound,
	} {
		manager := server.CreateManager()
		server.CreateMembership(owner, manager, status)

		assert.Equal(t, expectedStatus, manager.Get(getPath(stored.ID)).Status, status)
	}
}

func TestDocumentIsNotFoundForEveryoneElse(t *testing.T) {
	t.Parallel()
	server, owner, manager, stored := createSharedDocument(t)
	suspended := server.CreateManager(func(row *model.Institution) { row.SuspendedAt = &testsupport.StartTime })
	server.CreateMembership(owner, suspended, api.MembershipStatusAccepted)

	for _, outsider := range []*testsupport.Account{server.CreateMember(manager), server.CreateManager(), server.CreateUser(api.RoleManager), suspended} {
		outsider.Get(getPath(stored.ID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestAccountDeletionEndsManagerAccess(t *testing.T) {
	t.Parallel()
	_, owner, manager, stored := createSharedDocument(t)

	owner.Delete("/me").RequireStatus(http.StatusOK)

	manager.Get(getPath(stored.ID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFailedDocumentHasNoBytes(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	failed := server.CreateDocument(owner, func(stored *model.Document) { stored.Status = api.DocumentStatusFailed })

	owner.Get(getPath(failed.ID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestManagerReadIsRecorded(t *testing.T) {
	t.Parallel()
	_, owner, manager, stored := createSharedDocument(t)

	manager.Get(getPath(stored.ID)).RequireStatus(http.StatusOK)

	accesses := listAccesses(owner, "").Items
	require.Len(t, accesses, 1)
	assert.Equal(t, api.DocumentAccess{
		ID: accesses[0].ID, InstitutionID: manager.InstitutionID, InstitutionName: "Clinique des Tilleuls",
		DocumentID: &stored.ID, DocumentType: api.DocumentTypeDiploma, CreatedAt: testsupport.StartTime,
	}, accesses[0])
}

func TestOwnerReadIsNotRecorded(t *testing.T) {
	t.Parallel()
	_, owner, _, stored := createSharedDocument(t)

	owner.Get(getPath(stored.ID)).RequireStatus(http.StatusOK)

	assert.Empty(t, listAccesses(owner, "").Items)
}

func TestReadThatStoreFailsIsNotRecorded(t *testing.T) {
	t.Parallel()
	server, owner, manager, stored := createSharedDocument(t)
	server.Files.SetFailing(true)

	manager.Get(getPath(stored.ID)).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	assert.Empty(t, listAccesses(owner, "").Items)
}

func TestAccessLogPersistsAfterDocumentDeletion(t *testing.T) {
	t.Parallel()
	_, owner, manager, stored := createSharedDocument(t)
	manager.Get(getPath(stored.ID)).RequireStatus(http.StatusOK)

	owner.Delete(getPath(stored.ID)).RequireStatus(http.StatusNoContent)

	accesses := listAccesses(owner, "").Items
	require.Len(t, accesses, 1)
	assert.Nil(t, accesses[0].DocumentID)
}

func TestAccessLogIsPagedLatestFirst(t *testing.T) {
	t.Parallel()
	server, owner, manager, stored := createSharedDocument(t)
	for range 2 {
		server.Clock.Advance(time.Minute)
		manager.Get(getPath(stored.ID)).RequireStatus(http.StatusOK)
	}

	firstPage := listAccesses(owner, "?limit=1")
	lastPage := listAccesses(owner, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, time.Minute, firstPage.Items[0].CreatedAt.Sub(lastPage.Items[0].CreatedAt))
	assert.Nil(t, lastPage.NextCursor)
}

func TestListIsPagedLatestFirst(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	earlier := server.CreateDocument(owner)
	server.Clock.Advance(time.Minute)
	later := server.CreateDocument(owner)

	firstPage := testsupport.Decode[api.DocumentList](owner.Get("/documents?limit=1"))
	lastPage := testsupport.Decode[api.DocumentList](owner.Get("/documents?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []uuid.UUID{later.ID, earlier.ID}, []uuid.UUID{firstPage.Items[0].ID, lastPage.Items[0].ID})
}

func TestDeleteRemovesRowAndFile(t *testing.T) {
	t.Parallel()
	server, owner, _, stored := createSharedDocument(t)

	owner.Delete(getPath(stored.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listDocuments(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestDeleteRefusesDocumentOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server, _, _, stored := createSharedDocument(t)

	server.CreateProfessional().Delete(getPath(stored.ID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReadDuringDeletionIsCompleteOrNotFound(t *testing.T) {
	t.Parallel()
	server, owner, manager, _ := createSharedDocument(t)

	for range 10 {
		path := getPath(server.CreateDocument(owner).ID)
		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return manager.Get(path)
			}
			return owner.Delete(path)
		})

		assert.Contains(t, []int{http.StatusOK, http.StatusNotFound}, responses[0].Status)
		assert.Equal(t, http.StatusNoContent, responses[1].Status)
	}
}

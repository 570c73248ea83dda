package document_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func sendUploadToFailingStore(server *testsupport.Server, owner *testsupport.Account, parts ...part) {
	server.Files.SetFailing(true)
	defer server.Files.SetFailing(false)
	sendUpload(owner, parts...).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestStoreFailureSavesDocumentAsFailed(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)

	sendUploadToFailingStore(server, owner, filePart, typePart)

	assert.Equal(t, []api.DocumentStatus{api.DocumentStatusFailed}, listStatuses(owner))
}

func TestRetryCompletesFailedUpload(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	idPart := newIDPart()
	sendUploadToFailingStore(server, owner, idPart, typePart, filePart)

	retried := uploadDocument(owner, idPart, typePart, filePart)

	assert.Equal(t, []api.DocumentStatus{api.DocumentStatusUploaded}, listStatuses(owner))
	assert.Equal(t, pdfContent, string(owner.Get(getPath(retried.ID)).Body))
}

func TestFailedReplacementKeepsPreviousDocument(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	previous := server.CreateDocument(owner)

	sendUploadToFailingStore(server, owner, typePart, part{"replacesId", previous.ID.String()}, filePart)

	owner.Get(getPath(previous.ID)).RequireStatus(http.StatusOK)
}

func TestTruncatedBodyMarksDocumentAsFailed(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	body := encodeParts(newIDPart(), typePart, part{"file", buildPDF(100_000)})

	owner.Send(http.MethodPost, "/documents", contentType, strings.NewReader(body[:50_000])).
		RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

	assert.Equal(t, []api.DocumentStatus{api.DocumentStatusFailed}, listStatuses(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestRetryDoesNotWaitForStalledAttempt(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	idPart := newIDPart()
	finishStalledUpload := startStalledUpload(t, server, owner, idPart)

	retried := uploadDocument(owner, idPart, typePart, filePart)

	assert.Equal(t, retried, testsupport.Decode[api.Document](finishStalledUpload()))
	assert.Equal(t, 1, server.Files.CountFiles())
}

func TestDocumentDeletedDuringUploadStaysDeleted(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	idPart := newIDPart()
	finishStalledUpload := startStalledUpload(t, server, owner, idPart)

	owner.Delete("/documents/" + idPart.value).RequireStatus(http.StatusNoContent)

	finishStalledUpload().RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listDocuments(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestCleanupKeepsUploadInProgress(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	finishStalledUpload := startStalledUpload(t, server, owner, newIDPart())

	server.RunJobs()

	finishStalledUpload().RequireStatus(http.StatusCreated)
}

func TestTimedOutUploadFailsAndKeepsNoFile(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	finishStalledUpload := startStalledUpload(t, server, owner, newIDPart())
	server.Clock.Advance(15 * time.Minute)

	server.RunJobs()

	finishStalledUpload().RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Equal(t, []api.DocumentStatus{api.DocumentStatusFailed}, listStatuses(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestCleanupRecoversUploadOfKilledServer(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	stuck := server.CreateDocument(owner, func(stored *model.Document) { stored.Status = api.DocumentStatusUploading })
	server.Exec("INSERT INTO unreferenced_files VALUES (?, ?)", stuck.StorageKey, server.Clock.Now())

	server.RunJobs()

	assert.Equal(t, []api.DocumentStatus{api.DocumentStatusFailed}, listStatuses(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestCleanupKeepsUploadedFile(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	uploaded := uploadDocument(owner, typePart, filePart)
	server.Clock.Advance(time.Hour)

	server.RunJobs()

	owner.Get(getPath(uploaded.ID)).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesFileThatDeletionCouldNot(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	stored := server.CreateDocument(owner)
	server.Files.SetFailing(true)
	owner.Delete(getPath(stored.ID)).RequireStatus(http.StatusNoContent)
	server.Files.SetFailing(false)

	server.RunJobs()

	assert.Zero(t, server.Files.CountFiles())
}

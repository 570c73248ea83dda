package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
	"wardline/server/internal/testsupport/propertytest"
)

func TestUploadAcceptsPartsInAnyOrder(t *testing.T) {
	t.Parallel()
	_, owner := createOwner(t)

	propertytest.Check(t, func(t *rapid.T) {
		idPart := newIDPart()
		parts := rapid.Permutation([]part{idPart, typePart, {"expiresOn", "2030-05-01"}, filePart, {"unknown", "x"}}).Draw(t, "parts")

		uploaded := uploadDocument(owner, parts...)

		assert.Equal(t, api.Document{
			ID: uuid.MustParse(idPart.value), UserID: owner.ID, Type: api.DocumentTypeDiploma, Mime: "application/pdf",
			SizeBytes: len(pdfContent), ExpiresOn: new("2030-05-01"), Validity: api.DocumentValidityValid,
			Status: api.DocumentStatusUploaded, CreatedAt: testsupport.StartTime,
		}, uploaded)
		owner.Delete(getPath(uploaded.ID)).RequireStatus(http.StatusNoContent)
	})
}

func TestUploadDetectsTypeByContent(t *testing.T) {
	t.Parallel()
	_, owner := createOwner(t)

	for mime, content := range map[string]string{"application/pdf": pdfContent, "image/jpeg": jpegContent, "image/png": pngContent} {
		uploaded := uploadDocument(owner, typePart, part{"file", content})

		response := owner.Get(getPath(uploaded.ID))
		assert.Equal(t, mime, response.Header.Get("Content-Type"))
		assert.Equal(t, content, string(response.Body))
	}
}

func TestUploadRefusesOtherContentDeclaredAsPDF(t *testing.T) {
	t.Parallel()
	_, owner := createOwner(t)

	for _, content := range []string{"", "plain text", "<html><body>page</body></html>", "GIF89a\x01\x00\x01\x00"} {
		sendUpload(owner, typePart, part{"file", content}).RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)
	}
}

func TestUploadAcceptsFileAtSizeLimit(t *testing.T) {
	t.Parallel()
	_, owner := createOwner(t)

	uploaded := uploadDocument(owner, typePart, part{"file", buildPDF(10 * 1024 * 1024)})

	assert.Equal(t, 10*1024*1024, uploaded.SizeBytes)
}

func TestUploadRefusesFileAboveSizeLimitAndKeepsNothing(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)

	sendUpload(owner, newIDPart(), typePart, part{"file", buildPDF(10*1024*1024 + 1)}).
		RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeDocumentTooLarge)

	assert.Empty(t, listDocuments(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestUploadNamesTheInvalidFieldAndKeepsNothing(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)

	for _, testCase := range []struct {
		field string
		code  api.FieldErrorCode
		parts []part
	}{
		{"file", api.FieldErrorCodeRequired, []part{typePart}},
		{"file", api.FieldErrorCodeInvalid, []part{typePart, filePart, filePart}},
		{"type", api.FieldErrorCodeRequired, []part{filePart}},
		{"type", api.FieldErrorCodeInvalid, []part{{"type", "passport\x00"}, filePart}},
		{"id", api.FieldErrorCodeInvalid, []part{{"id", "42"}, typePart, filePart}},
		{"id", api.FieldErrorCodeInvalid, []part{{"id", uuid.Nil.String()}, typePart, filePart}},
		{"id", api.FieldErrorCodeInvalid, []part{newIDPart(), typePart, filePart, newIDPart()}},
		{"replacesId", api.FieldErrorCodeInvalid, []part{{"replacesId", "42"}, typePart, filePart}},
		{"expiresOn", api.FieldErrorCodeInvalid, []part{newIDPart(), typePart, filePart, {"expiresOn", "2027-02-31"}}},
		{"expiresOn", api.FieldErrorCodeInvalid, []part{typePart, {"expiresOn", "0000-01-01"}, filePart}},
	} {
		sendUpload(owner, testCase.parts...).RequireFieldError(testCase.field, testCase.code)
	}

	assert.Empty(t, listDocuments(owner))
	assert.Zero(t, server.Files.CountFiles())
}

func TestRepeatedUploadReturnsFirstResult(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	idPart := newIDPart()
	first := uploadDocument(owner, idPart, typePart, filePart)

	repeated := uploadDocument(owner, idPart, part{"type", "other"}, part{"file", jpegContent})

	assert.Equal(t, first, repeated)
	assert.Equal(t, 1, server.Files.CountFiles())
}

func TestSimultaneousUploadsOfOneIDKeepOneFile(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	idPart := newIDPart()

	responses := testsupport.RunConcurrently(8, func(int) *testsupport.Response { return sendUpload(owner, idPart, typePart, filePart) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, testsupport.CountByStatus(responses))
	assert.Equal(t, 1, server.Files.CountFiles())
	assert.Equal(t, pdfContent, string(owner.Get("/documents/"+idPart.value).Body))
}

func TestUploadRefusesIDOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	existing := server.CreateDocument(server.CreateProfessional())

	sendUpload(owner, filePart, typePart, part{"id", existing.ID.String()}).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)

	assert.Equal(t, 1, server.Files.CountFiles())
}

func TestSimultaneousUploadsStopAtFiftyDocuments(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	for range 47 {
		server.CreateDocument(owner)
	}

	responses := testsupport.RunConcurrently(10, func(int) *testsupport.Response { return sendUpload(owner, newIDPart(), typePart, filePart) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 7}, testsupport.CountByStatus(responses))
	assert.Len(t, listDocuments(owner), 50)
	assert.Equal(t, 50, server.Files.CountFiles())
}

func TestFullAccountCanOnlyReplace(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	var replaced model.Document
	for range 50 {
		replaced = server.CreateDocument(owner)
	}

	sendUpload(owner, newIDPart(), typePart, filePart).RequireProblem(http.StatusConflict, api.ErrorCodeDocumentLimitReached)
	sendUpload(owner, newIDPart(), typePart, filePart, part{"replacesId", replaced.ID.String()}).RequireStatus(http.StatusCreated)
}

func TestReplacementDeletesPreviousDocumentAndFile(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	previous := server.CreateDocument(owner)

	replacement := uploadDocument(owner, typePart, part{"replacesId", previous.ID.String()}, filePart)

	assert.Equal(t, []api.Document{replacement}, listDocuments(owner))
	assert.Equal(t, 1, server.Files.CountFiles())
}

func TestReplacementKeepsDocumentOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server, owner := createOwner(t)
	other := server.CreateProfessional()
	existing := server.CreateDocument(other)

	uploadDocument(owner, typePart, part{"replacesId", existing.ID.String()}, filePart)

	other.Get(getPath(existing.ID)).RequireStatus(http.StatusOK)
}

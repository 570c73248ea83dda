package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func readExportedFile(account *testsupport.Account, path string) []byte {
	body := account.Get("/me/export").RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(account.T, err)
	content, err := fs.ReadFile(archive, path)
	require.NoError(account.T, err)
	return content
}

func TestExportContainsDocumentFiles(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	server.CreateDocument(nurse)
	server.CreateDocument(nurse)

	assert.Equal(t, testsupport.DocumentContent, string(readExportedFile(nurse, "documents/02-diploma.pdf")))
}

func TestExportContainsEverySection(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	var sections map[string]any
	require.NoError(t, json.Unmarshal(readExportedFile(h.nurse, "data.json"), &sections))

	assert.Subset(t, sections["profile"], map[string]any{"firstName": "Zoé", "licenceNumber": "10101234567"})
	assert.Subset(t, sections["account"], map[string]any{"email": h.nurse.Email})
	for name, expectedCount := range map[string]int{
		"sessions": 1, "documents": 1, "documentAccesses": 1, "memberships": 1, "applications": 3,
		"timesheets": 2, "unavailableDates": 1, "offerHistory": 3, "notifications": len(listNotificationTypes(h.nurse)),
	} {
		assert.Len(t, sections[name], expectedCount, name)
	}
}

func TestManagerExportOmitsMembersAndPasswordHash(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	data := string(readExportedFile(h.manager, "data.json"))

	assert.Contains(t, data, "Claire Dubois")
	for _, text := range []string{"Martin", h.nurse.Email, "$2a$"} {
		assert.NotContains(t, data, text)
	}
}

func TestExportMarksMissingFile(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	require.NoError(t, server.Files.Delete(t.Context(), server.CreateDocument(nurse).StorageKey))

	assert.Contains(t, string(readExportedFile(nurse, "data.json")), `"file": null`)
}

func TestExportFailsWhileFileStoreFails(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	server.CreateDocument(nurse)
	server.Files.SetFailing(true)

	nurse.Get("/me/export").RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

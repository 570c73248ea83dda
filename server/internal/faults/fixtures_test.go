package faults_test

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond

	uploadBoundary    = "test-boundary"
	uploadContentType = "multipart/form-data; boundary=" + uploadBoundary
)

// largePDF spans several of the 64 KiB chunks in which a file is encrypted.
var largePDF = testsupport.DocumentContent + strings.Repeat("0123456789", 40_000)

type object = map[string]any

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

// holdLock runs statement in a transaction that stays open until the caller ends it, or the test ends.
func holdLock(server *testsupport.Server, statement string, arguments ...any) *gorm.DB {
	server.T.Helper()
	tx := server.DB.Begin()
	server.T.Cleanup(func() { tx.Rollback() })
	require.NoError(server.T, tx.Exec(statement, arguments...).Error)
	return tx
}

func countBlockedStatements(server *testsupport.Server) int {
	return server.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'")
}

func waitForBlockedStatements(server *testsupport.Server, count int) {
	server.T.Helper()
	waitUntil(server.T, fmt.Sprintf("%d statements wait for a lock", count), func() bool { return countBlockedStatements(server) >= count })
}

// runInBackground returns a channel that receives the result of action.
func runInBackground[Result any](action func() Result) <-chan Result {
	results := make(chan Result, 1)
	go func() { results <- action() }()
	return results
}

// trySend returns 0 after a transport error, which testsupport.Client reports as a test failure.
func trySend(client *testsupport.Client, path, contentType string, body io.Reader) (status int) {
	request, err := http.NewRequest(http.MethodPost, client.BaseURL+path, body)
	if !assert.NoError(client.T, err) {
		return 0
	}
	request.Header.Set("Authorization", "Bearer "+client.Token)
	request.Header.Set("Content-Type", contentType)
	response, err := client.HTTP.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

func encodeUpload(documentID uuid.UUID, content string) string {
	var body strings.Builder
	for _, part := range [][2]string{{"id", documentID.String()}, {"type", "diploma"}, {"file", content}} {
		fmt.Fprintf(&body, "--%s\r\nContent-Disposition: form-data; name=%q\r\n\r\n%s\r\n", uploadBoundary, part[0], part[1])
	}
	return body.String() + "--" + uploadBoundary + "--\r\n"
}

func sendUpload(client *testsupport.Client, documentID uuid.UUID, content string) *testsupport.Response {
	return client.Send(http.MethodPost, "/documents", uploadContentType, strings.NewReader(encodeUpload(documentID, content)))
}

func uploadLargePDF(client *testsupport.Client) uuid.UUID {
	return testsupport.Decode[api.Document](sendUpload(client, uuid.New(), largePDF)).ID
}

func requireLargePDF(client *testsupport.Client, documentID uuid.UUID) {
	client.T.Helper()
	content := client.Get("/documents/" + documentID.String()).RequireStatus(http.StatusOK).Body
	require.True(client.T, string(content) == largePDF, "document %s differs from the uploaded file", documentID)
}

func trySelect(manager *testsupport.Client, application model.Application) (status int) {
	body := fmt.Sprintf(`{"applicationId": %q}`, application.ID)
	return trySend(manager, "/offers/"+application.OfferID.String()+"/select", "application/json", strings.NewReader(body))
}

// insertApplicants inserts count pending applications to one offer that has a seat for each.
func insertApplicants(server *testsupport.Server, manager *testsupport.Account, count int) []model.Application {
	offer := server.InsertOpenOffer(manager)
	server.Exec("UPDATE offers SET seats = ? WHERE id = ?", count, offer.ID)
	applications := make([]model.Application, count)
	for index := range applications {
		applications[index] = server.InsertApplication(server.CreateMember(manager), offer, api.ApplicationStatusApplied)
	}
	return applications
}

package main

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/filestore/filestoretest"
	"wardline/server/internal/mail"
	"wardline/server/internal/testsupport"
)

type devServer struct {
	*testsupport.Server
	standIns *standIns
}

func newDevServer(t *testing.T) devServer {
	standIns := &standIns{
		clock:  &settableClock{},
		mailer: &printingMailer{output: io.Discard},
		files:  &failingFileStore{FileStore: &filestoretest.Memory{}},
	}
	standIns.clock.set(testsupport.StartTime)
	return devServer{standIns: standIns, Server: testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Clock, dependencies.Mailer, dependencies.Files = standIns.clock, standIns.mailer, standIns.files
	})}
}

func (s devServer) sendFromPreview(method, path, body string) *httptest.ResponseRecorder {
	request, response := httptest.NewRequest(method, path, strings.NewReader(body)), httptest.NewRecorder()
	request.Header.Set("Origin", "http://localhost:8081")
	newRouter(s.App, s.standIns).ServeHTTP(response, request)
	return response
}

func TestAPIAllowsPreviewOrigin(t *testing.T) {
	t.Parallel()

	response := newDevServer(t).sendFromPreview(http.MethodGet, "/healthz", "")

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
}

func TestMailRouteListsQueuedMessage(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	nurse := server.CreateProfessional()
	server.Anonymous.Post("/auth/forgot", api.ForgotPasswordRequest{Email: nurse.Email})

	var list struct{ Items []mail.Message }
	require.NoError(t, json.Unmarshal(server.sendFromPreview(http.MethodGet, "/dev/mail", "").Body.Bytes(), &list))

	require.Len(t, list.Items, 1)
	assert.Equal(t, nurse.Email, list.Items[0].To)
}

func TestJobsRunAtTimeThatClockRouteSets(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)
	offer := server.InsertOpenOffer(server.CreateManager())

	server.sendFromPreview(http.MethodPut, "/dev/clock", `{"now": "`+offer.EndsAt.Format(time.RFC3339)+`"}`)
	server.sendFromPreview(http.MethodPost, "/dev/jobs/run", "")

	assert.Equal(t, 1, server.CountRows("offers", "status = 'past'"))
}

func TestFailureSwitchFailsOnlyNextUpload(t *testing.T) {
	t.Parallel()
	server := newDevServer(t)

	server.sendFromPreview(http.MethodPost, "/dev/uploads/fail-next", "")

	assert.Error(t, server.standIns.files.Put(t.Context(), uuid.New(), strings.NewReader("first")))
	assert.NoError(t, server.standIns.files.Put(t.Context(), uuid.New(), strings.NewReader("second")))
}

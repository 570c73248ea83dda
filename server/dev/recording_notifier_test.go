package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// notifiedNurse is a professional whose join request has been accepted through a recordingNotifier.
type notifiedNurse struct {
	account   *testsupport.Account
	socket    *testsupport.Socket
	devRouter http.Handler
}

func createNotifiedNurse(t *testing.T) notifiedNurse {
	t.Parallel()
	recorder := &recordingNotifier{}
	server := testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		recorder.db, recorder.next = dependencies.DB, dependencies.Notifier
		dependencies.Notifier = recorder
	})
	manager, nurse := server.CreateManager(), server.CreateProfessional()
	socket := server.OpenSocket(nurse.Token)
	membership := server.CreateMembership(nurse, manager, api.MembershipStatusPending)
	manager.Patch("/memberships/"+membership.ID.String(), api.UpdateMembershipRequest{Status: api.MembershipStatusAccepted}).
		RequireStatus(http.StatusOK)
	return notifiedNurse{nurse, socket, newRouter(server.App, &standIns{notifier: recorder})}
}

func (n notifiedNurse) sendDevRequest(method, path string) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	n.devRouter.ServeHTTP(response, httptest.NewRequest(method, path, nil))
	return response
}

func TestRecorderListsWhatTheSocketReceived(t *testing.T) {
	nurse := createNotifiedNurse(t)

	response := nurse.sendDevRequest(http.MethodGet, "/dev/notifications")

	var list struct{ Items []recordedNotification }
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &list))
	assert.Equal(t, []recordedNotification{{nurse.socket.ReadNotification(), nurse.account.ID}}, list.Items)
}

func TestReplaySendsTheNotificationAgain(t *testing.T) {
	nurse := createNotifiedNurse(t)
	original := nurse.socket.ReadNotification()

	nurse.sendDevRequest(http.MethodPost, "/dev/notifications/"+original.ID.String()+"/replay")

	assert.Equal(t, original, nurse.socket.ReadNotification())
}

func TestReplayRefusesUnrecordedID(t *testing.T) {
	response := createNotifiedNurse(t).sendDevRequest(http.MethodPost, "/dev/notifications/"+model.NewID().String()+"/replay")

	assert.Equal(t, http.StatusNotFound, response.Code)
}

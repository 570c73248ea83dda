package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

const day = 24 * time.Hour

// history is a nurse with data in every table that can hold some: two shifts worked, of which one
// is approved, and one ahead.
type history struct {
	server          *testsupport.Server
	manager, nurse  *testsupport.Account
	document        model.Document
	workedOfferPath string
}

func createHistory(t *testing.T) history {
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	document := server.CreateDocument(nurse)
	manager.Get("/documents/" + document.ID.String()).RequireStatus(http.StatusOK)
	nurse.Post("/me/calendar-feed", nil).RequireStatus(http.StatusCreated)
	nurse.Put("/me/device-token", api.DeviceToken{PushID: "push-id", Platform: "ios"}).RequireStatus(http.StatusNoContent)
	nurse.Put("/me/unavailability", api.UnavailabilityRequest{From: "2027-03-01", To: "2027-03-01", Unavailable: true}).RequireStatus(http.StatusNoContent)
	manager.Post("/institutions/"+manager.InstitutionID.String()+"/invitations", nil).RequireStatus(http.StatusCreated)
	workedOfferPath := bookShift(manager, nurse, "2027-01-11")
	bookShift(manager, nurse, "2027-01-12")
	bookShift(manager, nurse, "2027-01-20")
	server.Clock.Advance(3 * day)
	server.RunJobs()
	timesheetID := testsupport.Decode[api.Offer](nurse.Get(workedOfferPath)).TimesheetID
	manager.Post("/timesheets/"+timesheetID.String()+"/approve", nil).RequireStatus(http.StatusOK)
	requestResetCode(server, nurse.Email)
	return history{server: server, manager: manager, nurse: nurse, document: document, workedOfferPath: workedOfferPath}
}

// purgeAccount deletes account and runs the jobs for the last time before day 30 ends.
func (h history) purgeAccount(account *testsupport.Account) {
	deleteAccount(account)
	h.server.Clock.Advance(30*day - time.Hour)
	h.server.RunJobs()
}

func findTablesContaining(server *testsupport.Server, text string) (tableNames []string) {
	for tableName, rows := range server.DumpTables() {
		if strings.Contains(strings.ToLower(rows), strings.ToLower(text)) {
			tableNames = append(tableNames, tableName)
		}
	}
	return tableNames
}

func requirePurgeRemoves(h history, account *testsupport.Account, texts ...string) {
	for _, text := range texts {
		require.NotEmpty(h.server.T, findTablesContaining(h.server, text), "%q is not stored before the purge", text)
	}
	h.purgeAccount(account)
	for _, text := range texts {
		assert.Empty(h.server.T, findTablesContaining(h.server, text), "%q is stored after the purge", text)
	}
}

func TestPurgeRemovesProfessionalFromEveryTable(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	requirePurgeRemoves(h, h.nurse, h.nurse.ID.String(), h.nurse.Email, "Zoé", "Martin", "+33639980001", "10101234567",
		"push-id", h.document.ID.String(), h.document.StorageKey.String())
}

func TestPurgeRemovesManagerFromEveryTable(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	requirePurgeRemoves(h, h.manager, h.manager.ID.String(), h.manager.Email, "Dubois")
}

func TestPurgeDeletesOnlyFilesOfDeletedAccount(t *testing.T) {
	t.Parallel()
	h := createHistory(t)
	colleague := h.server.CreateProfessional()
	kept := h.server.CreateDocument(colleague)

	h.purgeAccount(h.nurse)

	assert.Equal(t, 1, h.server.Files.CountFiles())
	colleague.Get("/documents/" + kept.ID.String()).RequireStatus(http.StatusOK)
}

func TestTimesheetsAreApprovedAndExportedByNameUntilPurge(t *testing.T) {
	t.Parallel()
	h := createHistory(t)
	deleteAccount(h.nurse)
	h.server.Clock.Advance(29 * day)
	h.server.RunJobs()

	h.manager.Post("/timesheets/approve", api.ApproveAllRequest{Month: "2027-01"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, strings.Count(string(h.manager.Get("/timesheets/export?month=2027-01").Body), "Martin"))
}

func TestPurgeKeepsOnlyApprovedHoursWithoutName(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	h.purgeAccount(h.nurse)

	timesheets := testsupport.Decode[api.TimesheetList](h.manager.Get("/timesheets?month=2027-01")).Items
	require.Len(t, timesheets, 1)
	assert.Equal(t, 480, timesheets[0].WorkedMinutes)
	assert.Nil(t, timesheets[0].LastName)
}

func TestPurgeKeepsFilledCountOfPastOffer(t *testing.T) {
	t.Parallel()
	h := createHistory(t)

	h.purgeAccount(h.nurse)

	assert.Equal(t, 1, testsupport.Decode[api.Offer](h.manager.Get(h.workedOfferPath)).Filled)
}

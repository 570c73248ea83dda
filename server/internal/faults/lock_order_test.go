package faults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

// Tests store highID first, so that an unordered scan reaches it before lowID.
const (
	lowID  = "00000000-0000-4000-8000-000000000001"
	highID = "ffffffff-0000-4000-8000-000000000001"
)

// assertLockOrder checks that action does not hold secondRow while it waits for firstRow, which
// would deadlock with a transaction that locks them in order. A row is "table WHERE condition".
func assertLockOrder(server *testsupport.Server, firstRow, secondRow string, action func() error) {
	server.T.Helper()
	tx := holdLock(server, "SELECT FROM "+firstRow+" FOR NO KEY UPDATE")
	result := runInBackground(action)
	waitForBlockedStatements(server, 1)
	assert.NoError(server.T, tx.Exec("SELECT FROM "+secondRow+" FOR NO KEY UPDATE NOWAIT").Error)
	tx.Rollback()
	assert.NoError(server.T, <-result)
}

func insertNotifications(server *testsupport.Server, recipient, subject *testsupport.Account) {
	for _, eventID := range []string{highID, lowID} {
		server.Exec(`INSERT INTO notifications (user_id, event_id, type, parameters, subject_user_id, silent, created_at)
			VALUES (?, ?, 'application_received', '{}', ?, false, ?)`, recipient.ID, eventID, subject.ID, server.Clock.Now())
	}
}

// preparePurge returns the function that purges the account.
func preparePurge(server *testsupport.Server, account *testsupport.Account) func() error {
	account.Delete("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(30 * 24 * time.Hour)
	return func() error { return server.App.Services.Accounts.PurgeDeletedAccounts(server.T.Context()) }
}

func TestDeletionLocksInstitutionJoinedSinceAuthenticationFirst(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, invited := server.CreateManager(), server.CreateUser(api.RoleManager)
	actor := authenticateAccount(server, invited)
	server.Exec("UPDATE users SET institution_id = ? WHERE id = ?", manager.InstitutionID, invited.ID)

	assertLockOrder(server, "institutions", "users WHERE id = '"+invited.ID.String()+"'", func() error {
		return getError(server.App.Services.Accounts.DeleteMe(t.Context(), actor))
	})

	assert.Equal(t, 1, server.CountRows("users", "institution_id IS NOT NULL"))
}

func TestManagerRemovalLocksInboxInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	removed, actor := server.CreateCoManager(manager), authenticateAccount(server, manager)
	insertNotifications(server, removed, server.CreateProfessional())

	assertLockOrder(server, "notifications WHERE event_id = '"+lowID+"'", "notifications WHERE event_id = '"+highID+"'", func() error {
		return server.App.Services.Institutions.RemoveManager(t.Context(), actor, manager.InstitutionID, removed.ID)
	})
}

func TestPurgeLocksNotificationsInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	insertNotifications(server, server.CreateManager(), nurse)

	assertLockOrder(server, "notifications WHERE event_id = '"+lowID+"'", "notifications WHERE event_id = '"+highID+"'", preparePurge(server, nurse))
}

func TestPurgeLocksTimesheetsInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	for _, shift := range []struct{ timesheetID, date string }{{highID, "2027-01-08"}, {lowID, "2027-01-09"}} {
		offer := server.InsertConfirmedShift(manager, nurse, shift.date+"T07:00:00Z", shift.date+"T15:00:00Z")
		require.NoError(t, server.App.Services.Timesheets.CreateDue(t.Context()))
		server.Exec("UPDATE timesheets SET id = ? WHERE offer_id = ?", shift.timesheetID, offer.ID)
	}

	assertLockOrder(server, "timesheets WHERE id = '"+lowID+"'", "timesheets WHERE id = '"+highID+"'", preparePurge(server, nurse))
}

// A suspension locks the offers and then the managers' inboxes.
func TestPurgeLocksOffersBeforeNotifications(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusWithdrawn)
	insertNotifications(server, manager, nurse)

	assertLockOrder(server, "offers", "notifications", preparePurge(server, nurse))
}

func TestClosingLocksOffersBeforeNotifications(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	server.InsertOpenOffer(manager)
	insertNotifications(server, manager, server.CreateProfessional())
	actor := authenticateAccount(server, manager)

	assertLockOrder(server, "offers", "notifications", func() error {
		return getError(server.App.Services.Accounts.DeleteMe(t.Context(), actor))
	})
}

func TestSelectionLocksApplicantBeforeOffer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	application := server.InsertApplication(server.CreateMember(manager), server.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	actor := authenticateAccount(server, manager)

	assertLockOrder(server, "users WHERE id = '"+application.UserID.String()+"'", "offers", func() error {
		return getError(server.App.Services.Offers.SelectApplicant(t.Context(), actor, application.OfferID, application.ID))
	})
}

// insertMembership stores an accepted membership with the given id.
func insertMembership(server *testsupport.Server, id string, professional, manager *testsupport.Account) {
	membership := server.CreateMembership(professional, manager, api.MembershipStatusAccepted)
	server.Exec("UPDATE memberships SET id = ? WHERE id = ?", id, membership.ID)
}

func assertMembershipLockOrder(server *testsupport.Server, action func() error) {
	server.T.Helper()
	assertLockOrder(server, "memberships WHERE id = '"+lowID+"'", "memberships WHERE id = '"+highID+"'", action)
}

func createMemberOfTwoNetworks(server *testsupport.Server) *testsupport.Account {
	nurse := server.CreateProfessional()
	insertMembership(server, highID, nurse, server.CreateManager())
	insertMembership(server, lowID, nurse, server.CreateManager())
	return nurse
}

func TestProfileSaveLocksMembershipsInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	actor := authenticateAccount(server, createMemberOfTwoNetworks(server))
	request := api.ProfileRequest{FirstName: "Léa", LastName: "Roux", Profession: api.ProfessionNurse, Phone: "0639980000", LicenceNumber: "1"}

	assertMembershipLockOrder(server, func() error {
		return getError(server.App.Services.Profiles.Save(t.Context(), actor, request))
	})
}

func TestDeletionLocksMembershipsInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	actor := authenticateAccount(server, createMemberOfTwoNetworks(server))

	assertMembershipLockOrder(server, func() error {
		return getError(server.App.Services.Accounts.DeleteMe(t.Context(), actor))
	})
}

func TestClosingLocksMembershipsInOrder(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	insertMembership(server, highID, server.CreateProfessional(), manager)
	insertMembership(server, lowID, server.CreateProfessional(), manager)
	actor := authenticateAccount(server, manager)

	assertMembershipLockOrder(server, func() error {
		return getError(server.App.Services.Accounts.DeleteMe(t.Context(), actor))
	})
}

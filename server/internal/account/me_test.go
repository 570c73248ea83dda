package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func TestGetMeReportsOnboardingProgress(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	server.CreateDocument(nurse)
	server.CreateMembership(nurse, server.CreateManager(), api.MembershipStatusPending)

	user := testsupport.Decode[api.User](nurse.Get("/me"))

	assert.Equal(t, &api.Onboarding{HasProfile: true, HasDocument: true, HasPendingMembership: true}, user.Onboarding)
}

func TestGetMeReportsLastManagerUntilCoManagerJoins(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()

	before := testsupport.Decode[api.User](manager.Get("/me"))
	server.CreateCoManager(manager)
	after := testsupport.Decode[api.User](manager.Get("/me"))

	assert.Equal(t, new(true), before.IsLastManager)
	assert.Equal(t, new(false), after.IsLastManager)
}

func TestUpdateMeChangesOnlyNamedSettings(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()
	expected := testsupport.Decode[api.User](manager.Get("/me"))
	expected.PushEnabled, expected.DisplayName = false, new("李 明")

	manager.Patch("/me", api.UpdateMeRequest{PushEnabled: new(false), DisplayName: new(" 李  明 ")}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, testsupport.Decode[api.User](manager.Get("/me")))
}

func TestUpdateMeRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	manager.Patch("/me", api.UpdateMeRequest{DisplayName: new("  ")}).RequireFieldError("displayName", api.FieldErrorCodeRequired)
	manager.Patch("/me", api.UpdateMeRequest{DisplayName: new(strings.Repeat("é", 101))}).RequireFieldError("displayName", api.FieldErrorCodeTooLong)
	manager.Patch("/me", api.UpdateMeRequest{TimeZone: new("Local")}).RequireFieldError("timeZone", api.FieldErrorCodeInvalidTimeZone)
}

func TestUpdateMeReservesDisplayNameForManagers(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	nurse.Patch("/me", api.UpdateMeRequest{DisplayName: new("Zoé")}).RequireProblem(http.StatusForbidden, api.ErrorCodeWrongRole)
}

func TestBadgesCountPendingItemsOfOwnInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, otherManager := server.CreateManager(), server.CreateManager()
	nurse := server.CreateMember(manager)
	bookShift(manager, nurse, "2027-01-11")
	server.CreateMembership(server.CreateProfessional(), manager, api.MembershipStatusPending)
	server.Clock.Set(testsupport.StartTime.AddDate(0, 0, 2))
	server.RunJobs()

	assert.Equal(t, api.Badges{UnreadNotificationCount: 1, PendingMembershipCount: 1, PendingTimesheetCount: 1},
		testsupport.Decode[api.Badges](manager.Get("/me/badges")))
	assert.Zero(t, testsupport.Decode[api.Badges](otherManager.Get("/me/badges")))
}

func TestBadgesOmitSuspendedInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager(func(institution *model.Institution) { institution.SuspendedAt = &testsupport.StartTime })
	server.CreateMembership(server.CreateProfessional(), manager, api.MembershipStatusPending)

	assert.Zero(t, testsupport.Decode[api.Badges](manager.Get("/me/badges")))
}

package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

// publishOffer publishes one seat from 08:00 to 16:00 on date, and returns the offer's path.
func publishOffer(manager *testsupport.Account, date string) string {
	offer := testsupport.Decode[api.Offer](manager.Post("/offers", api.CreateOfferRequest{
		Department: "Cardiology", Type: api.OfferTypeReplacement, Profession: api.ProfessionNurse,
		Date: date, StartTime: "08:00", EndTime: "16:00", Seats: 1,
	}))
	path := "/offers/" + offer.ID.String()
	manager.Post(path+"/publish", nil).RequireStatus(http.StatusOK)
	return path
}

func bookShift(manager, nurse *testsupport.Account, date string) string {
	path := publishOffer(manager, date)
	application := testsupport.Decode[api.Application](nurse.Post(path+"/apply", nil))
	manager.Post(path+"/select", api.ApplicationReference{ApplicationID: application.ID}).RequireStatus(http.StatusOK)
	return path
}

func deleteAccount(account *testsupport.Account) api.Deletion {
	return testsupport.Decode[api.Deletion](account.Delete("/me"))
}

func listNotificationTypes(account *testsupport.Account) (types []api.NotificationType) {
	for _, notification := range testsupport.Decode[api.NotificationList](account.Get("/notifications")).Items {
		types = append(types, notification.Type)
	}
	return types
}

func TestDeletionIsRecordedOnAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	deletion := deleteAccount(nurse)

	assert.Equal(t, testsupport.StartTime, deletion.DeletionRequestedAt)
	assert.Equal(t, 1, server.CountRows("users", "id = ? AND deletion_requested_at = ?", nurse.ID, testsupport.StartTime))
}

func TestDeletionSignsOutEverywhereForGood(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	otherDevice := startOtherSession(server, nurse)
	code := requestResetCode(server, nurse.Email)

	deleteAccount(nurse)

	requireSignedOut(nurse.Client)
	requireSignedOut(otherDevice)
	signIn(server, nurse.Email, testsupport.Password).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	requireInvalidCode(resetPassword(server, nurse.Email, code))
}

func TestDeletionFreesAddressForNewAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	deleteAccount(nurse)

	signUp(server, nurse.Email, newPassword).RequireStatus(http.StatusCreated)
	assert.NotEqual(t, nurse.ID, testsupport.Decode[api.Session](signIn(server, nurse.Email, newPassword)).User.ID)
}

func TestDeletionEndsMembershipsAndManagersAccess(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, nurse := server.CreateManager(), server.CreateProfessional()
	membership := server.CreateMembership(nurse, manager, api.MembershipStatusAccepted)
	document := server.CreateDocument(nurse)

	deleteAccount(nurse)

	assert.Equal(t, 1, server.CountRows("memberships", "id = ? AND status = 'left'", membership.ID))
	manager.Get("/documents/" + document.ID.String()).RequireStatus(http.StatusNotFound)
	assert.NotContains(t, string(manager.Get("/memberships/"+membership.ID.String()).Body), "Martin")
	assert.NotContains(t, string(manager.Get("/memberships").Body), "Martin")
}

func TestDeletionRevokesCalendarFeed(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	feedPath := strings.TrimPrefix(testsupport.Decode[api.CalendarFeed](nurse.Post("/me/calendar-feed", nil)).URL, server.URL)
	server.Anonymous.Get(feedPath).RequireStatus(http.StatusOK)

	deleteAccount(nurse)

	server.Anonymous.Get(feedPath).RequireStatus(http.StatusNotFound)
}

func TestDeletionWithdrawsPendingApplications(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	nurse.Post(publishOffer(manager, "2027-01-15")+"/apply", nil).RequireStatus(http.StatusOK)

	deleteAccount(nurse)

	assert.Equal(t, 1, server.CountRows("applications", "user_id = ? AND status = 'withdrawn'", nurse.ID))
}

func TestDeletionFreesFutureSeatAndNotifiesManagers(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	offerPath := bookShift(manager, nurse, "2027-01-11")

	deleteAccount(nurse)

	offer := testsupport.Decode[api.Offer](manager.Get(offerPath))
	assert.Equal(t, api.OfferStatusOpen, offer.Status)
	assert.Zero(t, offer.Filled)
	assert.Contains(t, listNotificationTypes(manager), api.NotificationTypeApplicationCancelled)
}

func TestDeletionDiscardsQueuedMail(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	server.Mailer.SetFailing(true)
	requestReset(server, nurse.Email)
	server.DeliverMail()

	deleteAccount(nurse)
	server.Mailer.SetFailing(false)
	server.Clock.Advance(time.Minute)

	assert.Empty(t, server.DeliverMail())
}

func TestManagerDeletionKeepsOffersWhileCoManagerRemains(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	coManager := server.CreateCoManager(manager)
	offerPath := publishOffer(manager, "2027-01-15")

	deleteAccount(manager)

	assert.Equal(t, api.OfferStatusOpen, testsupport.Decode[api.Offer](coManager.Get(offerPath)).Status)
}

func TestLastManagerDeletionCancelsFutureOffersAndNotifies(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	offerPath := bookShift(manager, nurse, "2027-01-15")

	deleteAccount(manager)

	assert.Equal(t, api.OfferStatusCancelled, testsupport.Decode[api.Offer](nurse.Get(offerPath)).Status)
	assert.Contains(t, listNotificationTypes(nurse), api.NotificationTypeOfferCancelled)
}

func TestSimultaneousDeletionOfAllManagersClosesInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	managers := []*testsupport.Account{manager, server.CreateCoManager(manager), server.CreateCoManager(manager)}

	responses := testsupport.RunConcurrently(len(managers), func(index int) *testsupport.Response { return managers[index].Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusOK: 3}, testsupport.CountByStatus(responses))
	assert.Equal(t, 1, server.CountRows("institutions", "closed_at IS NOT NULL"))
}

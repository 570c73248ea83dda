package account_test

import (
	"net/http"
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

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	otherDevice := startOtherSession(server, nurse)

	deleteAccount(nurse)

	requireSignedOut(nurse.Client)
	requireSignedOut(otherDevice)
}

func TestDeletionRevokesPasswordAndResetCode(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	code := requestResetCode(server, nurse.Email)

	deleteAccount(nurse)

	signIn(server, nurse.Email, testsupport.Password).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	requireInvalidCode(resetPassword(server, nurse.Email, code))
}

func TestDeletionHidesNameFromApplicantsAndHistory(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	offerPath := bookShift(manager, nurse, "2027-01-15")

	deleteAccount(nurse)

	for _, path := range []string{offerPath + "/applications", offerPath + "/history"} {
		assert.NotContains(t, string(manager.Get(path).RequireStatus(http.StatusOK).Body), "Martin")
	}
}

func TestDeletionFreesAddressForNewAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	deleteAccount(nurse)

	signUp(server, nurse.Email, newPassword).RequireStatus(http.StatusCreated)
	assert.NotEqual(t, nurse.ID, testsupport.Decode[api.Session](signIn(server, nurse.Email, newPassword)).User.ID)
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

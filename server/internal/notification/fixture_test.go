package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/notification"
	"wardline/server/internal/testsupport"
)

// fixture is an institution in Paris with one member, on Sunday 10 January 2027 at 09:00.
type fixture struct {
	*testsupport.Server
	manager, nurse *testsupport.Account
}

func newFixture(t *testing.T, options ...func(*app.Dependencies)) fixture {
	t.Parallel()
	server := testsupport.NewServer(t, options...)
	manager := server.CreateManager()
	return fixture{server, manager, server.CreateMember(manager)}
}

func newOfferRequest(date, startTime, endTime string) api.CreateOfferRequest {
	return api.CreateOfferRequest{
		Department: "Emergency", Type: api.OfferTypeReplacement, Profession: api.ProfessionNurse,
		Date: date, StartTime: startTime, EndTime: endTime, Seats: 1,
	}
}

// publishOffer returns the offer's path.
func (f fixture) publishOffer(date, startTime, endTime string) string {
	offer := testsupport.Decode[api.Offer](f.manager.Post("/offers", newOfferRequest(date, startTime, endTime)))
	path := "/offers/" + offer.ID.String()
	f.manager.Post(path+"/publish", nil).RequireStatus(http.StatusOK)
	return path
}

func (f fixture) publishTuesdayOffer() string {
	return f.publishOffer("2027-01-12", "07:00", "14:30")
}

// publishSeries publishes Tuesday 12 and Thursday 14 January.
func (f fixture) publishSeries() {
	f.manager.Post("/offer-series", api.OfferSeriesRequest{
		Offer: newOfferRequest("2027-01-12", "07:00", "14:30"), Weekdays: []int{2, 4}, Until: "2027-01-14",
	}).RequireStatus(http.StatusCreated)
}

func (f fixture) selectNurse(offerPath string) api.ApplicationReference {
	application := testsupport.Decode[api.Application](f.nurse.Post(offerPath+"/apply", nil))
	reference := api.ApplicationReference{ApplicationID: application.ID}
	f.manager.Post(offerPath+"/select", reference).RequireStatus(http.StatusOK)
	return reference
}

func (f fixture) savePreferences(preferences api.AlertPreferences) {
	f.nurse.Put("/me/alert-preferences", preferences).RequireStatus(http.StatusOK)
}

func (f fixture) markUnavailable(from, to string) {
	f.nurse.Put("/me/unavailability", api.UnavailabilityRequest{From: from, To: to, Unavailable: true}).RequireStatus(http.StatusNoContent)
}

func (f fixture) muteInstitution() {
	f.Exec("UPDATE memberships SET muted = true WHERE user_id = ?", f.nurse.ID)
}

func (f fixture) updateNurse(request api.UpdateMeRequest) {
	f.nurse.Patch("/me", request).RequireStatus(http.StatusOK)
}

func (f fixture) runBatch(write func(batch *notification.Batch) error) error {
	return notification.RunTransaction(f.T.Context(), f.DB, f.App.Services.Notifications.Notifier, f.Clock.Now(),
		func(_ *gorm.DB, batch *notification.Batch) error { return write(batch) })
}

func listInbox(account *testsupport.Account) []api.Notification {
	return testsupport.Decode[api.NotificationList](account.Get("/notifications?limit=100")).Items
}

func getLatestNotification(t *testing.T, account *testsupport.Account) api.Notification {
	items := listInbox(account)
	require.NotEmpty(t, items)
	return items[0]
}

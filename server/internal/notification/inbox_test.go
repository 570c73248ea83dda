package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestInboxUsesInstitutionTimeZone(t *testing.T) {
	f := newFixture(t)
	f.updateNurse(api.UpdateMeRequest{TimeZone: new("America/Martinique")})

	f.publishOffer("2027-01-12", "00:30", "07:00")

	assert.Equal(t, "Emergency, Tue 12 Jan, 00:30–07:00 · Clinique des Tilleuls", getLatestNotification(t, f.nurse).Body)
}

func TestInboxFollowsTheCurrentLanguage(t *testing.T) {
	f := newFixture(t)
	f.publishOffer("2027-02-01", "21:00", "07:00")

	f.updateNurse(api.UpdateMeRequest{Locale: new(api.LocaleFr)})

	assert.Equal(t, "Emergency, lun. 1er févr., 21:00–07:00 · Clinique des Tilleuls", getLatestNotification(t, f.nurse).Body)
}

func TestTemplateSyntaxInANameStaysText(t *testing.T) {
	f := newFixture(t)
	f.Exec("UPDATE profiles SET last_name = ?", "{{.Shift}} <b> d'Arc")

	f.selectNurse(f.publishTuesdayOffer())

	assert.Equal(t, "Zoé {{.Shift}} <b> d'Arc applied", getLatestNotification(t, f.manager).Title)
}

func TestSubjectNameIsHiddenAfterDeletionRequest(t *testing.T) {
	f := newFixture(t)
	f.nurse.Post(f.publishTuesdayOffer()+"/apply", nil).RequireStatus(http.StatusOK)

	f.nurse.Delete("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, "A professional applied", getLatestNotification(t, f.manager).Title)
}

func TestSubjectNameIsHiddenFromManagerWhoLostAccess(t *testing.T) {
	for name, statement := range map[string]string{
		"removed":   "UPDATE users SET institution_id = NULL",
		"suspended": "UPDATE institutions SET suspended_at = created_at",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.nurse.Post(f.publishTuesdayOffer()+"/apply", nil).RequireStatus(http.StatusOK)

			f.Exec(statement)

			assert.Equal(t, "A professional applied", getLatestNotification(t, f.manager).Title)
		})
	}
}

func TestInboxPagesLatestFirst(t *testing.T) {
	f := newFixture(t)
	olderPath, newerPath := f.publishTuesdayOffer(), f.publishTuesdayOffer()

	firstPage := testsupport.Decode[api.NotificationList](f.nurse.Get("/notifications?limit=1"))
	secondPage := testsupport.Decode[api.NotificationList](f.nurse.Get("/notifications?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, newerPath, "/offers/"+firstPage.Items[0].OfferID.String())
	assert.Equal(t, olderPath, "/offers/"+secondPage.Items[0].OfferID.String())
	assert.Nil(t, secondPage.NextCursor)
}

func TestMarkReadWithIDMarksOnlyThatNotification(t *testing.T) {
	f := newFixture(t)
	f.publishTuesdayOffer()
	f.publishTuesdayOffer()

	f.nurse.Post("/notifications/read?notificationId="+getLatestNotification(t, f.nurse).ID.String(), nil).RequireStatus(http.StatusNoContent)

	items := listInbox(f.nurse)
	assert.NotNil(t, items[0].ReadAt)
	assert.Nil(t, items[1].ReadAt)
}

func TestMarkAllReadLeavesOtherRecipientsUnread(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateMember(f.manager)
	f.publishTuesdayOffer()

	f.nurse.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.NotNil(t, getLatestNotification(t, f.nurse).ReadAt)
	assert.Nil(t, getLatestNotification(t, colleague).ReadAt)
}

func TestNotificationsAreDeletedAfter90Days(t *testing.T) {
	f := newFixture(t)
	f.publishOffer("2027-07-05", "07:00", "14:30")
	f.Clock.Advance(time.Minute)
	keptPath := f.publishOffer("2027-07-06", "07:00", "14:30")
	f.Clock.Advance(90 * 24 * time.Hour)

	f.RunJobs()

	var offerIDs []string
	require.NoError(t, f.DB.Raw("SELECT '/offers/' || (parameters ->> 'offerId') FROM notifications").Scan(&offerIDs).Error)
	assert.Equal(t, []string{keptPath}, offerIDs)
}

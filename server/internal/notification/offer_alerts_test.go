package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

var morningQuietHours = &api.QuietHours{StartTime: "08:00", EndTime: "15:00"}

func TestAcceptedMemberIsAlerted(t *testing.T) {
	f := newFixture(t)

	path := f.publishTuesdayOffer()

	alert := getLatestNotification(t, f.nurse)
	assert.Equal(t, api.NotificationTypeOfferPublished, alert.Type)
	assert.Equal(t, path, "/offers/"+alert.OfferID.String())
	assert.False(t, alert.Silent)
}

func TestIneligibleProfessionalsAreNotAlerted(t *testing.T) {
	f := newFixture(t)
	assistant := f.CreateMember(f.manager, func(profile *model.Profile) { profile.Profession = api.ProfessionNursingAssistant })
	pending := f.CreateProfessional()
	f.CreateMembership(pending, f.manager, api.MembershipStatusPending)
	otherInstitutionMember := f.CreateMember(f.CreateManager())

	f.publishTuesdayOffer()

	for _, account := range []*testsupport.Account{assistant, pending, otherInstitutionMember} {
		assert.Empty(t, listInbox(account))
	}
}

func TestMutedInstitutionSendsNoAlert(t *testing.T) {
	f := newFixture(t)
	f.muteInstitution()

	f.publishTuesdayOffer()

	assert.Empty(t, listInbox(f.nurse))
}

func TestUnavailableDaySuppressesAlertsForOverlappingShifts(t *testing.T) {
	for name, example := range map[string]struct {
		date, startTime, endTime string
		expectedCount            int
	}{
		"same day":               {"2027-01-13", "07:00", "14:30", 0},
		"night before":           {"2027-01-12", "21:00", "07:00", 0},
		"night after":            {"2027-01-13", "21:00", "07:00", 0},
		"ends as the day begins": {"2027-01-12", "16:00", "00:00", 1},
		"starts as the day ends": {"2027-01-14", "00:00", "07:00", 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.markUnavailable("2027-01-13", "2027-01-13")

			f.publishOffer(example.date, example.startTime, example.endTime)

			assert.Len(t, listInbox(f.nurse), example.expectedCount)
		})
	}
}

func TestOfferOnUnavailableDayStaysInFeed(t *testing.T) {
	f := newFixture(t)
	f.markUnavailable("2027-01-12", "2027-01-12")

	f.publishTuesdayOffer()

	assert.Len(t, testsupport.Decode[api.OfferList](f.nurse.Get("/offers")).Items, 1)
}

func TestSeriesWithOneAvailableDaySendsOneAlert(t *testing.T) {
	f := newFixture(t)
	f.markUnavailable("2027-01-12", "2027-01-13")

	f.publishSeries()

	items := listInbox(f.nurse)
	require.Len(t, items, 1)
	assert.Equal(t, "2 new shift offers", items[0].Title)
	assert.Equal(t, "Emergency, 07:00–14:30, from Tue 12 Jan to Thu 14 Jan · Clinique des Tilleuls", items[0].Body)
}

func TestSeriesOnlyOnUnavailableDaysSendsNoAlert(t *testing.T) {
	f := newFixture(t)
	f.markUnavailable("2027-01-12", "2027-01-14")

	f.publishSeries()

	assert.Empty(t, listInbox(f.nurse))
}

func TestQuietHoursSilenceAlertsAtNineInTheMorning(t *testing.T) {
	f := newFixture(t)

	for _, example := range []struct {
		startTime, endTime string
		expectedSilent     bool
	}{
		{"08:00", "15:00", true},
		{"09:00", "09:01", true},
		{"08:00", "09:00", false},
		{"22:00", "09:01", true},
		{"22:00", "07:00", false},
		{"08:30", "02:00", true},
		{"09:01", "09:00", false},
	} {
		f.savePreferences(api.AlertPreferences{QuietHours: &api.QuietHours{StartTime: example.startTime, EndTime: example.endTime}})

		f.publishTuesdayOffer()

		assert.Equal(t, example.expectedSilent, getLatestNotification(t, f.nurse).Silent, "%s to %s", example.startTime, example.endTime)
	}
}

func TestQuietHoursUseTheMembersTimeZone(t *testing.T) {
	f := newFixture(t)
	f.updateNurse(api.UpdateMeRequest{TimeZone: new("America/Martinique")})
	f.savePreferences(api.AlertPreferences{QuietHours: &api.QuietHours{StartTime: "03:30", EndTime: "04:30"}})

	f.publishTuesdayOffer()

	assert.True(t, getLatestNotification(t, f.nurse).Silent)
}

func TestMemberInUnknownTimeZoneDoesNotFailPublication(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{QuietHours: morningQuietHours})
	f.Exec("UPDATE users SET time_zone = 'Mars/Olympus_Mons' WHERE id = ?", f.nurse.ID)

	f.publishTuesdayOffer()

	assert.Len(t, listInbox(f.nurse), 1)
}

func TestAlertPreferencesDoNotSuppressChangeToOwnShift(t *testing.T) {
	f := newFixture(t)
	f.savePreferences(api.AlertPreferences{QuietHours: morningQuietHours})
	f.markUnavailable("2027-01-12", "2027-01-12")
	f.muteInstitution()

	f.selectNurse(f.publishTuesdayOffer())

	selection := getLatestNotification(t, f.nurse)
	assert.Equal(t, api.NotificationTypeApplicationSelected, selection.Type)
	assert.False(t, selection.Silent)
}

func TestToggleSilencesEverythingAndTheInboxStillFills(t *testing.T) {
	f := newFixture(t)
	f.updateNurse(api.UpdateMeRequest{PushEnabled: new(false)})

	f.selectNurse(f.publishTuesdayOffer())

	items := listInbox(f.nurse)
	require.Len(t, items, 2)
	assert.True(t, items[0].Silent && items[1].Silent)
}

func TestReopenedSeatAlertsOtherMembersOnly(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateMember(f.manager)
	path := f.publishTuesdayOffer()
	reference := f.selectNurse(path)
	f.Clock.Advance(time.Minute)

	f.manager.Post(path+"/release", reference).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationTypeSeatReopened, getLatestNotification(t, colleague).Type)
	assert.Zero(t, f.CountRows("notifications", "user_id = ? AND type = 'seat_reopened'", f.nurse.ID))
}

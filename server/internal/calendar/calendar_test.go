package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

// fixture is a member with a calendar feed at path.
type fixture struct {
	*testsupport.Server
	manager, nurse *testsupport.Account
	path           string
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	f := fixture{Server: server, manager: manager, nurse: server.CreateMember(manager)}
	f.path = f.createFeed()
	return f
}

func (f fixture) createFeed() string {
	feed := testsupport.Decode[api.CalendarFeed](f.nurse.Post("/me/calendar-feed", nil))
	path, hasPublicURL := strings.CutPrefix(feed.URL, f.URL)
	require.True(f.T, hasPublicURL, feed.URL)
	return path
}

func (f fixture) confirmJulyShift(changes ...func(*model.Offer)) model.Offer {
	return f.InsertConfirmedShift(f.manager, f.nurse, "2027-07-05T07:00:00+02:00", "2027-07-05T14:30:00+02:00", changes...)
}

func (f fixture) downloadFile() string {
	return string(f.Anonymous.Get(f.path).RequireStatus(http.StatusOK).Body)
}

func (f fixture) listEvents() []*ics.VEvent {
	calendar, err := ics.ParseCalendar(strings.NewReader(f.downloadFile()))
	require.NoError(f.T, err)
	return calendar.Events()
}

func TestFeedHasConfirmedShiftInUTC(t *testing.T) {
	f := newFixture(t)
	f.confirmJulyShift()

	assert.Contains(t, f.downloadFile(), "DTSTART:20270705T050000Z\r\nDTEND:20270705T123000Z\r\nSUMMARY:Emergency · Clinique des Tilleuls\r\n")
}

func TestFeedOmitsPendingApplications(t *testing.T) {
	f := newFixture(t)
	f.confirmJulyShift()
	f.Exec("UPDATE applications SET status = 'applied'")

	assert.Empty(t, f.listEvents())
}

func TestFeedOmitsOtherProfessionalsShifts(t *testing.T) {
	f := newFixture(t)
	f.InsertConfirmedShift(f.manager, f.CreateMember(f.manager), "2027-07-05T07:00:00+02:00", "2027-07-05T14:30:00+02:00")

	assert.Empty(t, f.listEvents())
}

func TestCancelledShiftDisappears(t *testing.T) {
	f := newFixture(t)
	offer := f.confirmJulyShift()
	require.Len(t, f.listEvents(), 1)

	f.manager.Post("/offers/"+offer.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listEvents())
}

func TestUIDIsStableAcrossDownloadsAndAddresses(t *testing.T) {
	f := newFixture(t)
	f.confirmJulyShift()
	firstUID := f.listEvents()[0].Id()

	f.Clock.Advance(time.Hour)
	f.path = f.createFeed()

	assert.Equal(t, firstUID, f.listEvents()[0].Id())
}

func TestNotesStayText(t *testing.T) {
	f := newFixture(t)
	f.confirmJulyShift(func(offer *model.Offer) { offer.Notes = new("a;b,c\\d\r\nEND:VEVENT") })

	assert.Contains(t, f.downloadFile(), "\r\n"+`DESCRIPTION:a\;b\,c\\d\nEND:VEVENT`+"\r\n")
}

func TestNewAddressRevokesThePreviousOne(t *testing.T) {
	f := newFixture(t)

	newPath := f.createFeed()

	f.Anonymous.Get(f.path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	f.Anonymous.Get(newPath).RequireStatus(http.StatusOK)
}

func TestRevokedAddressIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.nurse.Delete("/me/calendar-feed").RequireStatus(http.StatusNoContent)

	f.Anonymous.Get(f.path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAccountDeletionRevokesTheAddress(t *testing.T) {
	f := newFixture(t)

	f.nurse.Delete("/me").RequireStatus(http.StatusOK)

	f.Anonymous.Get(f.path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestStateFollowsTheSubscription(t *testing.T) {
	f := newFixture(t)
	assert.True(t, testsupport.Decode[api.CalendarFeedState](f.nurse.Get("/me/calendar-feed")).Active)

	f.nurse.Delete("/me/calendar-feed").RequireStatus(http.StatusNoContent)

	assert.False(t, testsupport.Decode[api.CalendarFeedState](f.nurse.Get("/me/calendar-feed")).Active)
}

func TestTokenIsNotLogged(t *testing.T) {
	f := newFixture(t)

	f.downloadFile()

	assert.NotContains(t, f.Logs.String(), strings.TrimPrefix(f.path, "/calendar-feeds/"))
}

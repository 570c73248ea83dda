package offer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestPublishRepeatedNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	postAction(f.manager, offer, "publish").RequireStatus(http.StatusOK)
	require.Equal(t, 1, f.countNotifications(f.nurse, api.NotificationTypeOfferPublished))
}

func TestPublishRejectsStartedDraft(t *testing.T) {
	f := newFixture(t)
	draft := createDraft(f.manager)
	f.Clock.Set(draft.Start)
	postAction(f.manager, draft, "publish").RequireFieldError("startTime", api.FieldErrorCodeStartInPast)
}

func TestPublishRejectsCancelledOffer(t *testing.T) {
	f := newFixture(t)
	offer := createOpenOffer(f.manager)
	postAction(f.manager, offer, "cancel").RequireStatus(http.StatusOK)
	postAction(f.manager, offer, "publish").RequireProblem(http.StatusConflict, api.ErrorCodeOfferClosed)
}

func buildSeriesRequest(from, until string, weekdays ...int) fields {
	return fields{"offer": buildRequest(fields{"date": from}), "until": until, "weekdays": weekdays}
}

func listSeriesStarts(manager *account, request fields) []string {
	var starts []string
	for _, offer := range testsupport.Decode[api.OfferSeries](manager.Post("/offer-series", request)).Items {
		starts = append(starts, offer.Start.Format(time.RFC3339))
	}
	return starts
}

func TestSeriesKeepsWallClockTimesAcrossDaylightSavingChange(t *testing.T) {
	f := newFixture(t)
	starts := listSeriesStarts(f.manager, buildSeriesRequest("2027-03-25", "2027-04-02", 5, 7))
	require.Equal(t, []string{"2027-03-26T08:00:00+01:00", "2027-03-28T08:00:00+02:00", "2027-04-02T08:00:00+02:00"}, starts)
}

func TestSeriesSendsOneNotification(t *testing.T) {
	f := newFixture(t)
	f.manager.Post("/offer-series", buildSeriesRequest("2027-01-12", "2027-01-26", 2)).RequireStatus(http.StatusCreated)
	require.Equal(t, 1, f.CountRows("notifications", "user_id = ?", f.nurse.ID))
}

func TestSeriesAcceptsSixtyOffers(t *testing.T) {
	f := newFixture(t)
	require.Len(t, listSeriesStarts(f.manager, buildSeriesRequest("2027-01-12", "2027-03-12", 1, 2, 3, 4, 5, 6, 7)), 60)
}

func TestSeriesRejectsSixtyOneOffers(t *testing.T) {
	f := newFixture(t)
	f.manager.Post("/offer-series", buildSeriesRequest("2027-01-12", "2027-03-13", 1, 2, 3, 4, 5, 6, 7)).
		RequireFieldError("until", api.FieldErrorCodeSeriesTooLong)
}

func TestSeriesRejectsRangeWithoutChosenWeekday(t *testing.T) {
	f := newFixture(t)
	f.manager.Post("/offer-series", buildSeriesRequest("2027-01-12", "2027-01-13", 1)).
		RequireFieldError("weekdays", api.FieldErrorCodeSeriesEmpty)
}

func TestSeriesWithOneInvalidOfferStoresNone(t *testing.T) {
	f := newFixture(t)
	request := fields{"offer": buildRequest(buildTimes("2027-03-21", "02:30", "08:00")), "until": "2027-04-04", "weekdays": []int{7}}
	f.manager.Post("/offer-series", request).RequireFieldError("offer.startTime", api.FieldErrorCodeNonexistentTime)
	require.Zero(t, f.CountRows("offers", "true"))
}

func TestSeriesRepeatedConcurrentlyIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	request := buildSeriesRequest("2027-01-12", "2027-01-26", 2)
	request["id"] = uuid.New()
	responses := testsupport.RunConcurrently(4, func(int) *response { return f.manager.Post("/offer-series", request) })
	require.Equal(t, map[int]int{http.StatusCreated: 4}, testsupport.CountByStatus(responses))
	require.Equal(t, 3, f.CountRows("offers", "true"))
}

const previewPath = "/offers/preview?profession=nurse&date=2027-03-27&startTime=21:00&endTime=07:00"

func TestPreviewResolvesElapsedDuration(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, 540, testsupport.Decode[api.OfferPreview](f.manager.Get(previewPath)).DurationMinutes)
}

func TestPreviewCountsSeriesOffers(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, 3, testsupport.Decode[api.OfferPreview](f.manager.Get(previewPath+"&weekdays=6&weekdays=1&until=2027-04-03")).OfferCount)
}

func TestPreviewCountsOnlyMembersWhoWouldBeNotified(t *testing.T) {
	f := newFixture(t)
	f.createAssistant()
	f.Exec("UPDATE memberships SET muted = true WHERE user_id = ?", f.CreateMember(f.manager).ID)
	f.Exec("INSERT INTO unavailable_days VALUES (?, '2027-03-28')", f.CreateMember(f.manager).ID)
	require.Equal(t, 1, testsupport.Decode[api.OfferPreview](f.manager.Get(previewPath)).RecipientCount)
}

package notification_test

import (
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// listEveryContent returns each variant of each notification type.
func listEveryContent() []notification.Content {
	institution := model.Institution{ID: model.NewID(), Name: "Clinique des Tilleuls", TimeZone: "Europe/Paris"}
	start := time.Date(2027, time.August, 3, 5, 0, 0, 0, time.UTC)
	offer := model.Offer{ID: model.NewID(), Department: "Urgences", StartsAt: start, EndsAt: start.Add(7 * time.Hour), Seats: 1}
	twoSeatOffer := offer
	twoSeatOffer.Seats = 2

	contents := []notification.Content{
		notification.NewSeriesContent([]model.Offer{offer, offer}, institution),
		notification.NewOfferContent(api.NotificationTypeOfferUnfilled, twoSeatOffer, institution),
		notification.NewMembershipContent(api.NotificationTypeMembershipRemoved, model.Membership{}, institution),
		notification.NewMonthApprovalContent(start, institution),
		notification.NewDocumentContent(api.NotificationTypeDocumentExpired, model.Document{Type: api.DocumentTypeOther, ExpiresOn: &start}),
	}
	for _, notificationType := range []api.NotificationType{
		"offer_published", "seat_reopened", "offer_updated", "offer_cancelled", "offer_unfilled", "application_received",
		"application_selected", "application_not_selected", "application_cancelled", "seat_booked", "seat_released", "membership_requested",
	} {
		contents = append(contents, notification.NewOfferContent(notificationType, offer, institution))
	}
	for _, status := range []api.MembershipStatus{"accepted", "refused"} {
		contents = append(contents, notification.NewMembershipContent(api.NotificationTypeMembershipDecided, model.Membership{Status: status}, institution))
	}
	for _, documentType := range []api.DocumentType{"id_card", "diploma", "licence", "vaccination"} {
		contents = append(contents, notification.NewDocumentContent(api.NotificationTypeDocumentExpiring, model.Document{Type: documentType, ExpiresOn: &start}))
	}
	for _, status := range []api.TimesheetStatus{"pending", "approved", "no_show"} {
		timesheet := model.Timesheet{Status: status, StartsAt: offer.StartsAt, EndsAt: offer.EndsAt}
		contents = append(contents, notification.NewTimesheetContent(timesheet, offer.Department, institution))
	}
	return contents
}

func TestEveryTypeOfTheContractRendersInBothLanguages(t *testing.T) {
	f := newFixture(t)
	for _, content := range listEveryContent() {
		require.NoError(t, f.runBatch(func(batch *notification.Batch) error { return batch.NotifyUsers(content, f.nurse.ID) }))
	}

	english := listInbox(f.nurse)
	f.updateNurse(api.UpdateMeRequest{Locale: new(api.LocaleFr)})
	french := listInbox(f.nurse)

	var renderedTypes []any
	for index, item := range english {
		assert.NotEqual(t, item.Title, french[index].Title)
		assert.NotEqual(t, item.Body, french[index].Body)
		renderedTypes = append(renderedTypes, string(item.Type))
	}
	contract, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	assert.Subset(t, renderedTypes, contract.Components.Schemas["NotificationType"].Value.Enum)
}

package seed

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/walltime"
)

const (
	replacement = api.OfferTypeReplacement
	oneOff      = api.OfferTypeOneOff
	overtime    = api.OfferTypeOvertime
)

// shiftTemplate is the part of an offer that repeats from day to day.
type shiftTemplate struct {
	institutionKey, department    string
	offerType                     api.OfferType
	profession                    api.Profession
	startTime, endTime            walltime.TimeOfDay
	breakMinutes, hourlyRateCents int
	notes                         string
}

// offerBuilder replays actions on one offer, adding the rows that each operation would write.
// Each action takes its age: how long before the time of seeding it happened.
type offerBuilder struct {
	*model.Offer
	data         *dataset
	institution  *model.Institution
	manager      *model.User
	applications map[string]*model.Application
}

// addDraft adds a draft on date. No template has a time that daylight saving skips or repeats.
func (d *dataset) addDraft(template shiftTemplate, date time.Time, seats int) *offerBuilder {
	endDate := date
	if template.endTime <= template.startTime {
		endDate = date.AddDate(0, 0, 1)
	}
	institution := d.institutionsByKey[template.institutionKey]
	offer := &model.Offer{
		ID: model.NewID(), InstitutionID: institution.ID, Department: template.department, Type: template.offerType,
		Profession: template.profession, Seats: seats, Status: api.OfferStatusDraft, BreakMinutes: template.breakMinutes,
		StartsAt: walltime.ResolveBoundary(date, template.startTime, d.location),
		EndsAt:   walltime.ResolveBoundary(endDate, template.endTime, d.location),
		Currency: institution.Currency, CreatedAt: d.now.Add(-5 * day),
	}
	if template.hourlyRateCents > 0 {
		offer.HourlyRateCents = &template.hourlyRateCents
	}
	if template.notes != "" {
		offer.Notes = &template.notes
	}
	d.offers = append(d.offers, offer)
	return &offerBuilder{
		Offer: offer, data: d, institution: institution,
		manager: d.managersByKey[template.institutionKey], applications: map[string]*model.Application{},
	}
}

// addSeries publishes one offer on each of dates, with one alert.
func (d *dataset) addSeries(template shiftTemplate, dates []time.Time, seats int, age time.Duration) []*offerBuilder {
	seriesID := model.NewID()
	var builders []*offerBuilder
	var offers []model.Offer
	for _, date := range dates {
		builder := d.addDraft(template, date, seats).open(age)
		builder.SeriesID = &seriesID
		builders = append(builders, builder)
		offers = append(offers, *builder.Offer)
	}
	builders[0].alertMembers(offers, notification.NewSeriesContent(offers, *builders[0].institution), age)
	return builders
}

// startIn moves the offer to the first half hour after delay, keeping its duration.
func (b *offerBuilder) startIn(delay time.Duration) *offerBuilder {
	duration := b.EndsAt.Sub(b.StartsAt)
	b.StartsAt = b.data.now.Add(delay + 30*time.Minute).Truncate(30 * time.Minute)
	b.EndsAt = b.StartsAt.Add(duration)
	return b
}

func (b *offerBuilder) withInstantBooking() *offerBuilder {
	b.InstantBooking = true
	return b
}

func (b *offerBuilder) withManager(managerKey string) *offerBuilder {
	b.manager = b.data.managersByKey[managerKey]
	return b
}

// open is publish without the alert.
func (b *offerBuilder) open(age time.Duration) *offerBuilder {
	b.Status = api.OfferStatusOpen
	b.CreatedAt = b.data.now.Add(-age)
	b.UnfilledAlertSent = b.StartsAt.Sub(b.data.now) <= day
	b.addHistoryEntry(api.OfferActionPublished, &b.manager.ID, nil, age)
	return b
}

func (b *offerBuilder) publish(age time.Duration) *offerBuilder {
	b.open(age).alertMembers([]model.Offer{*b.Offer}, b.newContent(api.NotificationTypeOfferPublished), age)
	return b
}

func (b *offerBuilder) apply(professionalKey string, age time.Duration) *offerBuilder {
	application := b.addApplication(professionalKey, age)
	b.notifyManagers(b.newContent(api.NotificationTypeApplicationReceived).WithSubject(application.UserID), age)
	return b
}

func (b *offerBuilder) withdraw(professionalKey string, age time.Duration) *offerBuilder {
	b.setStatus(b.applications[professionalKey], api.ApplicationStatusWithdrawn, age)
	return b
}

// confirm adds an application and its selection an hour later.
func (b *offerBuilder) confirm(professionalKey string, age time.Duration) *offerBuilder {
	application := b.addApplication(professionalKey, age+time.Hour)
	b.addHistoryEntry(api.OfferActionSelected, &b.manager.ID, &application.UserID, age)
	b.notifyApplicant(application, api.NotificationTypeApplicationSelected, age)
	return b.fillSeat(application, age)
}

func (b *offerBuilder) bookInstantly(professionalKey string, age time.Duration) *offerBuilder {
	application := b.addApplication(professionalKey, age)
	b.addHistoryEntry(api.OfferActionInstantlyBooked, nil, &application.UserID, age)
	b.notifyManagers(b.newContent(api.NotificationTypeSeatBooked).WithSubject(application.UserID), age)
	return b.fillSeat(application, age)
}

func (b *offerBuilder) release(professionalKey string, age time.Duration) *offerBuilder {
	application := b.applications[professionalKey]
	application.Released = true
	b.addHistoryEntry(api.OfferActionReleased, &b.manager.ID, &application.UserID, age)
	b.notifyApplicant(application, api.NotificationTypeSeatReleased, age)
	return b.reopenSeat(application, age)
}

func (b *offerBuilder) cancelSeat(professionalKey string, age time.Duration) *offerBuilder {
	application := b.applications[professionalKey]
	b.addHistoryEntry(api.OfferActionSeatCancelled, nil, &application.UserID, age)
	b.notifyManagers(b.newContent(api.NotificationTypeApplicationCancelled).WithSubject(application.UserID), age)
	return b.reopenSeat(application, age)
}

func (b *offerBuilder) edit(age time.Duration) *offerBuilder {
	b.addHistoryEntry(api.OfferActionEdited, &b.manager.ID, nil, age)
	for _, application := range b.applications {
		b.notifyApplicant(application, api.NotificationTypeOfferUpdated, age)
	}
	return b
}

func (b *offerBuilder) cancel(age time.Duration) {
	b.Status, b.Filled = api.OfferStatusCancelled, 0
	b.addHistoryEntry(api.OfferActionCancelled, &b.manager.ID, nil, age)
	for _, application := range b.applications {
		b.setStatus(application, api.ApplicationStatusCancelled, age)
		b.notifyApplicant(application, api.NotificationTypeOfferCancelled, age)
	}
}

func (b *offerBuilder) fillSeat(application *model.Application, age time.Duration) *offerBuilder {
	b.setStatus(application, api.ApplicationStatusSelected, age)
	b.Filled++
	if b.Filled < b.Seats {
		return b
	}
	b.Status = api.OfferStatusFilled
	for _, remaining := range b.applications {
		if remaining.Status == api.ApplicationStatusApplied {
			b.setStatus(remaining, api.ApplicationStatusNotSelected, age)
			b.notifyApplicant(remaining, api.NotificationTypeApplicationNotSelected, age)
		}
	}
	return b
}

func (b *offerBuilder) reopenSeat(application *model.Application, age time.Duration) *offerBuilder {
	b.setStatus(application, api.ApplicationStatusCancelled, age)
	b.Filled--
	b.Status = api.OfferStatusOpen
	b.alertMembers([]model.Offer{*b.Offer}, b.newContent(api.NotificationTypeSeatReopened), age, application.UserID)
	return b
}

func (b *offerBuilder) addApplication(professionalKey string, age time.Duration) *model.Application {
	application := &model.Application{
		ID: model.NewID(), OfferID: b.ID, UserID: b.data.profilesByKey[professionalKey].UserID,
		Status: api.ApplicationStatusApplied, StartsAt: b.StartsAt, EndsAt: b.EndsAt, CreatedAt: b.data.now.Add(-age),
	}
	b.applications[professionalKey] = application
	b.data.applications = append(b.data.applications, application)
	return application
}

func (b *offerBuilder) setStatus(application *model.Application, status api.ApplicationStatus, age time.Duration) {
	application.Status = status
	application.DecidedAt = new(b.data.now.Add(-age))
}

func (b *offerBuilder) addHistoryEntry(action api.OfferAction, managerID, professionalID *uuid.UUID, age time.Duration) {
	b.data.historyEntries = append(b.data.historyEntries, &model.OfferHistoryEntry{
		ID: model.NewID(), OfferID: b.ID, Action: action, ManagerID: managerID, ProfessionalID: professionalID,
		CreatedAt: b.data.now.Add(-age),
	})
}

func (b *offerBuilder) newContent(notificationType api.NotificationType) notification.Content {
	return notification.NewOfferContent(notificationType, *b.Offer, *b.institution)
}

func (b *offerBuilder) notifyApplicant(application *model.Application, notificationType api.NotificationType, age time.Duration) {
	b.data.notifyUser(application.UserID, b.data.now.Add(-age), b.newContent(notificationType))
}

func (b *offerBuilder) notifyManagers(content notification.Content, age time.Duration) {
	b.data.notifyManagers(b.InstitutionID, b.data.now.Add(-age), content)
}

func (b *offerBuilder) alertMembers(offers []model.Offer, content notification.Content, age time.Duration, excludedUserIDs ...uuid.UUID) {
	b.data.addInboxEntry(b.data.now.Add(-age), func(batch *notification.Batch) error {
		return batch.NotifyEligibleMembers(offers, content, excludedUserIDs...)
	})
}

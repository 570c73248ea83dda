package seed

import (
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// maxPendingDays is the age, in days, of the oldest shift that is still to review.
const maxPendingDays = 2

// The rotations share no professional, so their shifts cannot overlap.
var (
	morningRotation   = []string{"hugo", "lea", "thomas", "camille"}
	nightRotation     = []string{"ines", "julien", "amina"}
	assistantRotation = []string{"karim", "chloe", "yanis"}
)

// addPastOffers adds worked shifts from the first day of last month through yesterday.
func (d *dataset) addPastOffers() {
	firstDate := time.Date(d.today.Year(), d.today.Month()-1, 1, 0, 0, 0, 0, time.UTC)
	mornings := map[int]*model.Timesheet{}
	for daysAgo := int(d.today.Sub(firstDate) / day); daysAgo >= 1; daysAgo-- {
		mornings[daysAgo] = d.addWorkedShift(emergencyMorning, daysAgo, morningRotation[daysAgo%len(morningRotation)])
		// Yesterday's night may not have ended yet.
		if daysAgo >= 2 {
			d.addWorkedShift(intensiveCareNight, daysAgo, nightRotation[daysAgo%len(nightRotation)])
		}
		if daysAgo%2 == 1 && daysAgo >= 3 {
			d.addWorkedShift(geriatricsDay, daysAgo, assistantRotation[daysAgo%len(assistantRotation)])
		}
		if daysAgo%8 == 3 {
			d.addWorkedShift(cardiologyAfternoon, daysAgo, "lea")
		}
		if daysAgo%7 == 4 {
			d.addPastOffer(paediatricsAfternoon, daysAgo).Status = api.OfferStatusPast
		}
	}

	extendTimesheet(mornings[1], 40*time.Minute, api.RoleProfessional)
	extendTimesheet(mornings[9], 15*time.Minute, api.RoleManager)
	mornings[18].Status = api.TimesheetStatusNoShow
	d.addWorkedShift(paediatricsAfternoon, 6, "pauline")
	d.addPurgedAccountShift(firstDate)
}

func (d *dataset) addPastOffer(template shiftTemplate, daysAgo int) *offerBuilder {
	return d.addDraft(template, d.today.AddDate(0, 0, -daysAgo), 1).open(time.Duration(daysAgo+12) * day)
}

func (d *dataset) addWorkedShift(template shiftTemplate, daysAgo int, professionalKey string) *model.Timesheet {
	offer := d.addPastOffer(template, daysAgo).confirm(professionalKey, time.Duration(daysAgo+11)*day)
	offer.Status = api.OfferStatusPast
	application := offer.applications[professionalKey]
	application.HasTimesheet = true

	timesheet := d.addTimesheet(offer)
	timesheet.UserID = &application.UserID
	if daysAgo > maxPendingDays {
		approveTimesheet(timesheet, offer.manager)
		d.notifyUser(application.UserID, timesheet.UpdatedAt, notification.NewTimesheetContent(*timesheet, offer.Department, *offer.institution))
	}
	return timesheet
}

// addPurgedAccountShift adds approved hours whose professional's account no longer exists.
func (d *dataset) addPurgedAccountShift(date time.Time) {
	offer := d.addPastOffer(surgeryMorning, int(d.today.Sub(date)/day))
	offer.Status, offer.Filled = api.OfferStatusPast, 1
	approveTimesheet(d.addTimesheet(offer), offer.manager)
}

func (d *dataset) addTimesheet(offer *offerBuilder) *model.Timesheet {
	timesheet := &model.Timesheet{
		ID: model.NewID(), OfferID: offer.ID, InstitutionID: offer.InstitutionID, Status: api.TimesheetStatusPending,
		StartsAt: offer.StartsAt, EndsAt: offer.EndsAt, BreakMinutes: offer.BreakMinutes, Version: 1, UpdatedAt: offer.EndsAt,
	}
	d.timesheets = append(d.timesheets, timesheet)
	return timesheet
}

func approveTimesheet(timesheet *model.Timesheet, manager *model.User) {
	decidedAt := timesheet.EndsAt.Add(day)
	timesheet.Status = api.TimesheetStatusApproved
	timesheet.DecidedBy, timesheet.DecidedAt, timesheet.UpdatedAt = &manager.ID, &decidedAt, decidedAt
	timesheet.Version++
}

func extendTimesheet(timesheet *model.Timesheet, extension time.Duration, role api.Role) {
	timesheet.EndsAt = timesheet.EndsAt.Add(extension)
	timesheet.CorrectedBy = &role
	timesheet.Version++
}

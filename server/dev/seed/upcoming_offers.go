package seed

import (
	"time"

	"wardline/server/internal/api"
)

// getUpcomingDate returns the date dayOffset days after the first day whose afternoon is still ahead.
// Shifts at offset 0 must start at 13:00 or later.
func (d *dataset) getUpcomingDate(dayOffset int) time.Time {
	if d.now.In(d.location).Hour() >= 12 {
		dayOffset++
	}
	return d.today.AddDate(0, 0, dayOffset)
}

func (d *dataset) addUpcomingDraft(template shiftTemplate, dayOffset, seats int) *offerBuilder {
	return d.addDraft(template, d.getUpcomingDate(dayOffset), seats)
}

func (d *dataset) addUpcomingOffers() {
	d.addImminentOffers()
	d.addOpenOffers()
	d.addFilledAndCancelledOffers()
	d.addWeeklyHoursWarning()
	d.addSeries(paediatricsAfternoon, []time.Time{d.getUpcomingDate(6), d.getUpcomingDate(13), d.getUpcomingDate(20)}, 1, 2*day)
	d.addUpcomingDraft(emergencyDay, 10, 2)
	d.addUpcomingDraft(surgeryMorning, 12, 1)
}

func (d *dataset) addImminentOffers() {
	running := d.addDraft(surgeryMorning, d.today, 1).startIn(-2*time.Hour).open(3*day).confirm("karim", 2*day)
	running.Status = api.OfferStatusPast

	unfilled := d.addDraft(emergencyMorning, d.today, 1).startIn(3 * time.Hour).publish(30 * time.Hour)
	unfilled.notifyManagers(unfilled.newContent(api.NotificationTypeOfferUnfilled), day-unfilled.StartsAt.Sub(d.now))

	// These two shifts give Thomas a short rest, and Sofia an overlap, on the intensive care night.
	d.addUpcomingDraft(cardiologyAfternoon, 0, 2).publish(5*day).confirm("lea", 4*day).confirm("thomas", 4*day)
	d.addUpcomingDraft(nursingHomeNight, 0, 1).publish(day).confirm("sofia", 2*time.Hour)
	d.addUpcomingDraft(intensiveCareNight, 0, 3).publish(2*day).withManager(coManagerKey).confirm("amina", 20*time.Hour).
		apply("camille", 9*time.Hour).apply("thomas", 6*time.Hour).apply("sofia", 5*time.Hour)
}

func (d *dataset) addOpenOffers() {
	d.addUpcomingDraft(cardiologyMorning, 1, 1).publish(28*time.Hour).apply("lea", 22*time.Hour)
	d.addUpcomingDraft(nursingHomeAfternoon, 1, 2).publish(26 * time.Hour)
	d.addUpcomingDraft(intensiveCareNight, 1, 2).withInstantBooking().publish(3*time.Hour).bookInstantly("ines", 2*time.Hour)
	d.addUpcomingDraft(emergencyDay, 2, 1).publish(4*day).confirm("julien", 3*day).cancelSeat("julien", 2*day)
	d.addUpcomingDraft(geriatricsDay, 2, 4).publish(3*day).confirm("chloe", 2*day).confirm("yanis", 2*day).
		apply("karim", day).apply("fatou", 7*time.Hour)
	// Léa's confirmed morning on day 3 overlaps this offer, and leaves a short rest before that night.
	d.addUpcomingDraft(cardiologyMorning, 3, 1).publish(2 * day)
	d.addUpcomingDraft(intensiveCareNight, 3, 2).publish(3*day).confirm("amina", 2*day)
	d.addUpcomingDraft(emergencyDay, 5, 2).publish(2*day).apply("lea", 30*time.Hour).apply("zoe", 27*time.Hour).edit(day)
	d.addUpcomingDraft(nursingHomeMorning, 3, 2).publish(day)
	d.addUpcomingDraft(surgeryMorning, 5, 2).withInstantBooking().publish(2 * time.Hour)
	d.addUpcomingDraft(rehabilitationDay, 6, 1).publish(3*day).apply("elodie", 2*day)
	d.addUpcomingDraft(emergencyMorning, 7, 1).publish(6*day).confirm("camille", 5*day).withManager(coManagerKey).release("camille", 3*day)
	d.addUpcomingDraft(nursingHomeAfternoon, 8, 1).publish(4*day).apply("lea", 3*day).withdraw("lea", 2*day)
	d.addUpcomingDraft(cardiologyAfternoon, 10, 1).withInstantBooking().publish(20 * time.Hour)
}

func (d *dataset) addFilledAndCancelledOffers() {
	d.addUpcomingDraft(emergencyMorning, 3, 1).publish(2*day).apply("hugo", day).confirm("lea", 50*time.Minute)
	d.addUpcomingDraft(paediatricsAfternoon, 4, 1).publish(5*day).apply("lea", 4*day).confirm("zoe", 3*day)
	d.addUpcomingDraft(geriatricsDay, 7, 1).publish(4*day).confirm("karim", 3*day)
	d.addUpcomingDraft(emergencyDay, 6, 2).publish(7*day).confirm("lea", 6*day).apply("julien", 5*day).cancel(2 * day)
	d.addUpcomingDraft(suspendedInstitutionDay, 4, 1).publish(9*day).confirm("karim", 8*day).cancel(6 * day)
}

// addWeeklyHoursWarning confirms Léa and Hugo on four 10-hour nights, and opens a fifth elsewhere.
func (d *dataset) addWeeklyHoursWarning() {
	dates := []time.Time{d.getUpcomingDate(14), d.getUpcomingDate(15), d.getUpcomingDate(16), d.getUpcomingDate(17)}
	for _, night := range d.addSeries(maternityNight, dates, 2, 9*day) {
		night.confirm("lea", 8*day).confirm("hugo", 8*day)
	}
	d.addUpcomingDraft(intensiveCareNight, 18, 1).publish(3*day).apply("hugo", 2*day)
}

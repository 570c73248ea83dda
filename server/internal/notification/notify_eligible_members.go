package notification

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// urgentOfferWindow is how soon an offer must start to be mailed to the members who opted in.
const urgentOfferWindow = 24 * time.Hour

// The quiet-hours test measures both the current minute and the end from the start, modulo one day,
// so it also holds for a range that crosses midnight.
const eligibleMembersQuery = `
	SELECT users.id AS user_id, state.is_quiet OR NOT users.push_enabled AS silent,
		CASE WHEN @isUrgent AND users.mail_urgent_offers AND NOT state.is_quiet AND NOT EXISTS (
			SELECT FROM unavailable_days WHERE user_id = users.id AND day BETWEEN @firstDate AND @lastDate
		) THEN CAST(@now AS timestamptz) END AS mail_due_at
	FROM memberships
	JOIN profiles ON profiles.user_id = memberships.user_id AND profiles.profession = @profession
	JOIN users ON users.id = memberships.user_id AND users.deletion_requested_at IS NULL
	CROSS JOIN LATERAL (
		SELECT coalesce(
			(CAST(CAST(@minutesByZone AS jsonb) ->> users.time_zone AS integer) - quiet_start_minute + 1440) % 1440
				< (quiet_end_minute - quiet_start_minute + 1440) % 1440,
			false) AS is_quiet
	) AS state
	WHERE users.id <> ALL (CAST(@excludedUserIDs AS uuid[])) AND ` + isRecipientCondition

const isRecipientCondition = `
	memberships.institution_id = @institutionID AND memberships.status = 'accepted' AND NOT memberships.muted
	AND EXISTS (
		SELECT FROM unnest(CAST(@shiftDays AS daterange[])) AS shift (days)
		WHERE NOT EXISTS (
			SELECT FROM unavailable_days
			WHERE user_id = memberships.user_id AND day >= lower(shift.days) AND day < upper(shift.days)
		)
	)`

// CountEligibleMembers returns the number of members whom NotifyEligibleMembers would notify of offers.
func CountEligibleMembers(db *gorm.DB, offers []model.Offer, location *time.Location) (int, error) {
	var memberCount int
	err := db.Raw(`
		SELECT count(*) FROM memberships
		JOIN profiles ON profiles.user_id = memberships.user_id AND profiles.profession = @profession
		WHERE `+isRecipientCondition, map[string]any{
		"institutionID": offers[0].InstitutionID,
		"profession":    string(offers[0].Profession),
		"shiftDays":     database.FormatArray(listShiftDays(offers, location)),
	}).Scan(&memberCount).Error
	return memberCount, err
}

// NotifyEligibleMembers writes one new-offer alert for offers, which share an institution and a
// profession and are in start order. A member who muted the institution, or is unavailable for
// every offer, gets no row; a member in quiet hours gets a silent one.
func (b *Batch) NotifyEligibleMembers(offers []model.Offer, content Content, excludedUserIDs ...uuid.UUID) error {
	if len(offers) == 0 {
		return nil
	}
	firstOffer := offers[0]
	location, err := walltime.LoadLocation(content.parameters.TimeZone)
	if err != nil {
		return err
	}
	shiftDays := listShiftDays(offers, location)
	minutesByZone, err := b.encodeMinutesByZone(firstOffer.InstitutionID)
	if err != nil {
		return err
	}
	arguments := map[string]any{
		"institutionID":   firstOffer.InstitutionID,
		"profession":      string(firstOffer.Profession),
		"excludedUserIDs": database.FormatArray(excludedUserIDs),
		"shiftDays":       database.FormatArray(shiftDays),
		"firstDate":       shiftDays[0].first,
		"lastDate":        shiftDays[0].last,
		"isUrgent":        firstOffer.StartsAt.Sub(b.now) <= urgentOfferWindow,
		"minutesByZone":   minutesByZone,
		"now":             b.now,
	}
	return b.insertRows(content, clause.NamedExpr{SQL: eligibleMembersQuery, Vars: []any{arguments}})
}

// encodeMinutesByZone returns a JSON object from each time zone of the members with quiet hours to
// its current minute of the day. Go converts, because PostgreSQL may lack a zone that Go accepted.
func (b *Batch) encodeMinutesByZone(institutionID uuid.UUID) (string, error) {
	var zoneNames []string
	err := b.tx.Raw(`
		SELECT DISTINCT users.time_zone FROM memberships JOIN users ON users.id = memberships.user_id
		WHERE memberships.institution_id = ? AND memberships.status = 'accepted' AND users.quiet_start_minute IS NOT NULL`,
		institutionID).Scan(&zoneNames).Error
	if err != nil {
		return "", fmt.Errorf("list member time zones of institution %s: %w", institutionID, err)
	}
	minutesByZone := make(map[string]walltime.TimeOfDay, len(zoneNames))
	for _, zoneName := range zoneNames {
		// A zone that this binary cannot load disables one member's quiet hours, not the publication.
		if location, err := walltime.LoadLocation(zoneName); err == nil {
			minutesByZone[zoneName] = walltime.GetTimeOfDay(b.now, location)
		}
	}
	encoded, err := json.Marshal(minutesByZone)
	return string(encoded), err
}

// dateRange is an inclusive range of calendar dates.
type dateRange struct {
	first, last time.Time
}

// String returns the daterange literal.
func (r dateRange) String() string {
	return "[" + r.first.Format(time.DateOnly) + "," + r.last.Format(time.DateOnly) + "]"
}

func listShiftDays(offers []model.Offer, location *time.Location) []dateRange {
	shiftDays := make([]dateRange, len(offers))
	for index, offer := range offers {
		shiftDays[index] = getShiftDays(offer, location)
	}
	return shiftDays
}

// getShiftDays returns the dates that the shift touches. One that ends at midnight does not touch the next.
func getShiftDays(offer model.Offer, location *time.Location) dateRange {
	return dateRange{
		first: walltime.GetDate(offer.StartsAt, location),
		last:  walltime.GetDate(offer.EndsAt.Add(-time.Nanosecond), location),
	}
}

package calendar

import (
	"context"
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"wardline/server/internal/database"
)

const (
	pastShiftRetention = 365 * 24 * time.Hour
	refreshInterval    = "PT1H"
)

type confirmedShift struct {
	ApplicationID    uuid.UUID
	StartsAt, EndsAt time.Time
	Department       string
	Notes            *string
	InstitutionName  string
	Address          string
}

// RenderCalendar returns the iCalendar file of the feed that token names. An unknown token is a 404.
func (s *Service) RenderCalendar(ctx context.Context, token string) (string, error) {
	now := s.Clock.Now()
	var feed calendarFeed
	err := s.DB.WithContext(ctx).Where("token_hash = ?", hashToken(strings.TrimSuffix(token, fileExtension))).Take(&feed).Error
	if err != nil {
		return "", fmt.Errorf("find calendar feed: %w", database.TranslateNotFound(err))
	}

	var shifts []confirmedShift
	err = s.DB.WithContext(ctx).Raw(`
		SELECT applications.id AS application_id, offers.starts_at, offers.ends_at, offers.department, offers.notes,
			institutions.name AS institution_name, institutions.address
		FROM applications
		JOIN offers ON offers.id = applications.offer_id
		JOIN institutions ON institutions.id = offers.institution_id
		WHERE applications.user_id = ? AND applications.status = 'selected' AND applications.starts_at >= ?
		ORDER BY applications.starts_at`, feed.UserID, now.Add(-pastShiftRetention)).Scan(&shifts).Error
	if err != nil {
		return "", fmt.Errorf("list confirmed shifts of user %s: %w", feed.UserID, err)
	}
	return serializeShifts(shifts, now), nil
}

func serializeShifts(shifts []confirmedShift, now time.Time) string {
	calendar := ics.NewCalendarFor("Wardline")
	calendar.SetMethod(ics.MethodPublish)
	calendar.SetName("Wardline")
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)
	for _, shift := range shifts {
		// A stable UID lets a subscriber update the event in place, and drop it once it is absent.
		event := calendar.AddEvent(shift.ApplicationID.String() + "@wardline")
		event.SetDtStampTime(now)
		event.SetStartAt(shift.StartsAt)
		event.SetEndAt(shift.EndsAt)
		event.SetSummary(shift.Department + " · " + shift.InstitutionName)
		event.SetLocation(shift.Address)
		event.SetStatus(ics.ObjectStatusConfirmed)
		if shift.Notes != nil {
			// The library escapes line feeds but not carriage returns.
			event.SetDescription(strings.ReplaceAll(*shift.Notes, "\r", ""))
		}
	}
	return calendar.Serialize(ics.WithNewLineWindows)
}

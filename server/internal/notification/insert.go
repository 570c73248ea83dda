package notification

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// unreadMailDelay is how long a notification of mailedTypes stays unread before it is mailed.
const unreadMailDelay = 2 * time.Minute

var mailedTypes = []api.NotificationType{
	api.NotificationTypeApplicationSelected,
	api.NotificationTypeApplicationCancelled,
	api.NotificationTypeOfferCancelled,
	api.NotificationTypeSeatReleased,
	api.NotificationTypeMembershipDecided,
	api.NotificationTypeMembershipRemoved,
}

// NotifyUsers writes content to the inboxes of userIDs.
func (b *Batch) NotifyUsers(content Content, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	return b.notifyMatchingUsers(content, "id = ANY (CAST(@recipient AS uuid[]))", formatArray(userIDs))
}

// NotifyManagers writes content to the inboxes of an institution's managers.
func (b *Batch) NotifyManagers(institutionID uuid.UUID, content Content) error {
	return b.notifyMatchingUsers(content, "institution_id = @recipient", institutionID)
}

func (b *Batch) notifyMatchingUsers(content Content, condition string, recipient any) error {
	var mailDueAt *time.Time
	if slices.Contains(mailedTypes, content.notificationType) {
		mailDueAt = new(b.now.Add(unreadMailDelay))
	}
	return b.insertRows(content, `
		SELECT id AS user_id, NOT push_enabled AS silent, CAST(@mailDueAt AS timestamptz) AS mail_due_at
		FROM users WHERE deletion_requested_at IS NULL AND `+condition,
		map[string]any{"recipient": recipient, "mailDueAt": mailDueAt})
}

// insertRows writes one row for each result of recipientQuery, which selects user_id, silent and
// mail_due_at and takes the named arguments.
func (b *Batch) insertRows(content Content, recipientQuery string, arguments map[string]any) error {
	encodedParameters, err := json.Marshal(content.parameters)
	if err != nil {
		return fmt.Errorf("encode %s notification: %w", content.notificationType, err)
	}
	eventID := model.NewID()
	arguments["eventID"] = eventID
	arguments["type"] = string(content.notificationType)
	arguments["parameters"] = string(encodedParameters)
	arguments["subjectUserID"] = content.subjectUserID
	arguments["now"] = b.now

	result := b.tx.Exec(`
		INSERT INTO notifications (user_id, event_id, type, parameters, subject_user_id, silent, mail_due_at, created_at)
		SELECT user_id, @eventID, @type, @parameters, @subjectUserID, silent, mail_due_at, @now
		FROM (`+recipientQuery+`) AS recipients`, arguments)
	if result.Error != nil {
		return fmt.Errorf("insert %s notifications: %w", content.notificationType, result.Error)
	}
	if result.RowsAffected > 0 {
		b.events = append(b.events, Event{NotificationID: eventID})
	}
	return nil
}

// formatArray returns a PostgreSQL array literal, because GORM expands a slice into one parameter
// per element. The elements must not contain quotes or backslashes.
func formatArray[T fmt.Stringer](elements []T) string {
	quoted := make([]string, len(elements))
	for index, element := range elements {
		quoted[index] = `"` + element.String() + `"`
	}
	return "{" + strings.Join(quoted, ",") + "}"
}

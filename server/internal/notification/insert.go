package notification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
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

// Recipients is a SQL condition on the users table.
type Recipients clause.Expr

// MatchUser selects one user.
func MatchUser(userID uuid.UUID) Recipients {
	return Recipients(gorm.Expr("id = ?", userID))
}

// MatchManagers selects an institution's managers.
func MatchManagers(institutionID uuid.UUID) Recipients {
	return Recipients(gorm.Expr("institution_id = ?", institutionID))
}

// MatchQuery selects the users whose ids query returns.
func MatchQuery(query clause.Expr) Recipients {
	return Recipients(gorm.Expr("id = ANY (ARRAY(?))", query))
}

// NotifyUsers writes content to the inboxes of userIDs.
func (b *Batch) NotifyUsers(content Content, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	recipients := Recipients(gorm.Expr("id = ANY (CAST(? AS uuid[]))", database.FormatArray(userIDs)))
	return b.insertRows(content, b.buildRecipientQuery(content, recipients))
}

// NotifyManagers writes content to the inboxes of an institution's managers.
func (b *Batch) NotifyManagers(institutionID uuid.UUID, content Content) error {
	return b.insertRows(content, b.buildRecipientQuery(content, MatchManagers(institutionID)))
}

// PrepareInsert adds an event to the batch, and returns the statement that writes content to the
// recipients' inboxes. The caller runs it with database.ExecTogether.
func (b *Batch) PrepareInsert(content Content, recipients Recipients) clause.Expr {
	eventID := model.NewID()
	b.events = append(b.events, Event{NotificationID: eventID})
	return b.buildInsert(eventID, content, b.buildRecipientQuery(content, recipients))
}

func (b *Batch) buildRecipientQuery(content Content, recipients Recipients) clause.Expr {
	var mailDueAt *time.Time
	if slices.Contains(mailedTypes, content.notificationType) {
		mailDueAt = new(b.now.Add(unreadMailDelay))
	}
	return gorm.Expr(`SELECT id AS user_id, NOT push_enabled AS silent, CAST(? AS timestamptz) AS mail_due_at
		FROM users WHERE deletion_requested_at IS NULL AND ?`, mailDueAt, clause.Expr(recipients))
}

// buildInsert writes one row for each result of recipientQuery, which selects user_id, silent and mail_due_at.
func (b *Batch) buildInsert(eventID uuid.UUID, content Content, recipientQuery clause.Expression) clause.Expr {
	return gorm.Expr(`
		INSERT INTO notifications (user_id, event_id, type, parameters, subject_user_id, silent, mail_due_at, created_at)
		SELECT user_id, ?, ?, ?, ?, silent, mail_due_at, ? FROM (?) AS recipients`,
		eventID, string(content.notificationType), content.parameters, content.subjectUserID, b.now, recipientQuery)
}

func (b *Batch) insertRows(content Content, recipientQuery clause.Expression) error {
	eventID := model.NewID()
	result := b.tx.Exec("?", b.buildInsert(eventID, content, recipientQuery))
	if result.Error != nil {
		return fmt.Errorf("insert %s notifications: %w", content.notificationType, result.Error)
	}
	if result.RowsAffected > 0 {
		b.events = append(b.events, Event{NotificationID: eventID})
	}
	return nil
}

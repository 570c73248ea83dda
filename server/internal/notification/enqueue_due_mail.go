package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/mail"
)

const (
	mailBatchSize = 500
	mailLifetime  = 24 * time.Hour
)

// Clearing mail_due_at in the transaction that fills the outbox mails each notification exactly once.
const claimDueMailQuery = `
	WITH claimed AS (
		UPDATE notifications SET mail_due_at = NULL
		WHERE (user_id, event_id) IN (
			SELECT user_id, event_id FROM notifications WHERE mail_due_at <= @now
			ORDER BY mail_due_at LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING *
	)
	SELECT ` + inboxColumns + `, users.email, users.locale, users.deletion_requested_at IS NOT NULL AS is_recipient_deleted,
		EXISTS (
			SELECT FROM offers
			WHERE id = CAST(notifications.parameters ->> 'offerId' AS uuid) AND status = 'open' AND starts_at > @now
		) AS is_offer_open
	FROM claimed AS notifications JOIN users ON users.id = notifications.user_id
	ORDER BY notifications.event_id`

type dueMail struct {
	Row                inboxRow `gorm:"embedded"`
	Email              string
	Locale             api.Locale
	IsRecipientDeleted bool
	IsOfferOpen        bool
}

// EnqueueDueMail moves the unread notifications whose mail is due to the outbox.
func (s *Service) EnqueueDueMail(ctx context.Context) error {
	now := s.Clock.Now()
	for {
		var claimed []dueMail
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := database.UseCustomPlans(tx); err != nil {
				return err
			}
			if err := tx.Raw(claimDueMailQuery, map[string]any{"now": now, "limit": mailBatchSize}).Scan(&claimed).Error; err != nil {
				return fmt.Errorf("claim due notification mail: %w", err)
			}
			entries, err := buildMailEntries(claimed, now)
			if err != nil {
				return err
			}
			return s.Outbox.Enqueue(tx, now, entries...)
		})
		if err != nil || len(claimed) == 0 {
			return err
		}
		s.Outbox.Wake()
	}
}

func buildMailEntries(claimed []dueMail, now time.Time) ([]mail.Entry, error) {
	var entries []mail.Entry
	for _, due := range claimed {
		isUrgentOffer := !slices.Contains(mailedTypes, due.Row.Type)
		if due.IsRecipientDeleted || isUrgentOffer && !due.IsOfferOpen {
			continue
		}
		textID, expiresAt := "mail.unread_text", now.Add(mailLifetime)
		if isUrgentOffer {
			textID, expiresAt = "mail.urgent_offer_text", due.Row.Parameters.StartsAt
		}
		message, err := due.renderMessage(textID)
		if err != nil {
			return nil, err
		}
		entries = append(entries, mail.Entry{UserID: due.Row.UserID, Message: message, ExpiresAt: expiresAt})
	}
	return entries, nil
}

func (d dueMail) renderMessage(textID string) (mail.Message, error) {
	rendered, err := d.Row.render(d.Locale)
	if err != nil {
		return mail.Message{}, err
	}
	subject, err := translateMessage(d.Locale, "mail.subject", rendered)
	if err != nil {
		return mail.Message{}, err
	}
	text, err := translateMessage(d.Locale, textID, rendered)
	return mail.Message{To: d.Email, Subject: subject, Text: text}, err
}

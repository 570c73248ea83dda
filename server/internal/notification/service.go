package notification

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/clock"
	"wardline/server/internal/mail"
)

// Service reads the inbox and runs its jobs.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Notifier Notifier
	Outbox   *mail.Outbox
}

// inboxRow is a notifications row with its subject's name, which is empty if it is not disclosed.
type inboxRow struct {
	UserID      uuid.UUID
	EventID     uuid.UUID
	Type        api.NotificationType
	Parameters  parameters `gorm:"serializer:json"`
	SubjectName string
	Silent      bool
	CreatedAt   time.Time
	ReadAt      *time.Time
}

// inboxColumns selects an inboxRow. The name is withheld once the subject has requested deletion,
// and from a recipient who has lost access to the institution.
const inboxColumns = `notifications.user_id, notifications.event_id, notifications.type, notifications.parameters,
	notifications.silent, notifications.created_at, notifications.read_at,
	(
		SELECT profiles.first_name || ' ' || profiles.last_name
		FROM profiles
		JOIN users AS subject ON subject.id = profiles.user_id AND subject.deletion_requested_at IS NULL
		JOIN users AS recipient ON recipient.id = notifications.user_id
		JOIN institutions ON institutions.id = recipient.institution_id AND institutions.suspended_at IS NULL
		WHERE profiles.user_id = notifications.subject_user_id
			AND CAST(institutions.id AS text) = notifications.parameters ->> 'institutionId'
	) AS subject_name`

func selectInboxRows(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").Select(inboxColumns)
}

package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const creationBatchSize = 1000

// Setting has_timesheet in the statement that inserts creates each timesheet exactly once.
const createDueQuery = `
	WITH ended AS (
		UPDATE applications SET has_timesheet = true
		WHERE id IN (
			SELECT id FROM applications WHERE status = 'selected' AND NOT has_timesheet AND ends_at <= @now
			LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING offer_id, user_id
	)
	INSERT INTO timesheets (id, offer_id, institution_id, user_id, status, starts_at, ends_at, break_minutes, version, updated_at)
	SELECT gen_random_uuid(), offers.id, offers.institution_id, ended.user_id, 'pending',
		offers.starts_at, offers.ends_at, offers.break_minutes, 1, @now
	FROM ended JOIN offers ON offers.id = ended.offer_id
	ON CONFLICT ON CONSTRAINT timesheets_offer_user_key DO NOTHING
	RETURNING institution_id, user_id`

// CreateDue gives each confirmed shift that has ended a pending timesheet with the planned times.
func (s *Service) CreateDue(ctx context.Context) error {
	for {
		createdCount, err := s.createBatch(ctx, s.Clock.Now())
		if err != nil || createdCount < creationBatchSize {
			return err
		}
	}
}

func (s *Service) createBatch(ctx context.Context, now time.Time) (int, error) {
	var created []model.Timesheet
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := database.UseCustomPlans(tx); err != nil {
			return err
		}
		if err := tx.Raw(createDueQuery, map[string]any{"now": now, "limit": creationBatchSize}).Scan(&created).Error; err != nil {
			return fmt.Errorf("create due timesheets: %w", err)
		}
		userIDsByInstitution := map[uuid.UUID][]uuid.UUID{}
		for _, timesheet := range created {
			userIDsByInstitution[timesheet.InstitutionID] = append(userIDsByInstitution[timesheet.InstitutionID], *timesheet.UserID)
		}
		for institutionID, userIDs := range userIDsByInstitution {
			addChanges(batch, uuid.Nil, institutionID, userIDs)
		}
		return nil
	})
	return len(created), err
}

// addChanges refreshes both sides' screens. timesheetID is uuid.Nil if several changed.
func addChanges(batch *notification.Batch, timesheetID, institutionID uuid.UUID, userIDs []uuid.UUID) {
	batch.AddChange(api.ResourceTimesheet, timesheetID, notification.ToManagers(institutionID))
	batch.AddChange(api.ResourceTimesheet, timesheetID, notification.ToUsers(userIDs...))
}

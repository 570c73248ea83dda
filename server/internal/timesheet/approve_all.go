package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// ApproveAll approves the month's pending timesheets, except those created or changed after
// request.UnchangedSince. Each professional gets one notification.
func (s *Service) ApproveAll(ctx context.Context, actor model.Actor, request api.ApproveAllRequest) (api.ApproveAllResult, error) {
	var result api.ApproveAllResult
	firstDate, err := parseMonth(request.Month)
	if err != nil {
		return result, err
	}
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := lockManagerAccess(tx, actor); err != nil {
			return err
		}
		query, err := queryMonth(tx, actor, firstDate)
		if err != nil {
			return err
		}
		pending := query.Where("timesheets.status = 'pending'").Session(&gorm.Session{})
		reviewed := pending
		if request.UnchangedSince != nil {
			reviewed = pending.Where("timesheets.updated_at <= ?", *request.UnchangedSince)
		}
		var approved []model.Timesheet
		err = tx.Raw(`
			UPDATE timesheets SET status = 'approved', decided_by = ?, decided_at = ?, updated_at = ?, version = version + 1
			WHERE id IN (?) RETURNING institution_id, user_id`,
			actor.UserID, now, now, reviewed.Select("timesheets.id").Order("timesheets.id").Clauses(lockTimesheets)).Scan(&approved).Error
		if err != nil {
			return fmt.Errorf("approve timesheets of %s: %w", request.Month, err)
		}
		var pendingCount int64
		if err := pending.Count(&pendingCount).Error; err != nil {
			return fmt.Errorf("count pending timesheets of %s: %w", request.Month, err)
		}
		result = api.ApproveAllResult{ApprovedCount: len(approved), PendingCount: int(pendingCount)}
		return announceApprovals(tx, batch, approved, firstDate)
	})
	return result, err
}

func announceApprovals(tx *gorm.DB, batch *notification.Batch, approved []model.Timesheet, firstDate time.Time) error {
	if len(approved) == 0 {
		return nil
	}
	var institution model.Institution
	if err := tx.Where("id = ?", approved[0].InstitutionID).Take(&institution).Error; err != nil {
		return fmt.Errorf("read institution %s: %w", approved[0].InstitutionID, err)
	}
	isRecipient := map[uuid.UUID]bool{}
	var userIDs []uuid.UUID
	for _, timesheet := range approved {
		if timesheet.UserID != nil && !isRecipient[*timesheet.UserID] {
			isRecipient[*timesheet.UserID] = true
			userIDs = append(userIDs, *timesheet.UserID)
		}
	}
	addChanges(batch, uuid.Nil, institution.ID, userIDs)
	return batch.NotifyUsers(notification.NewMonthApprovalContent(firstDate, institution), userIDs...)
}

package institution

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
)

// ErrNotOpen reports an operator command on an institution that is missing or closed.
var ErrNotOpen = errors.New("no open institution has this id")

// Summary is an institution with its managers' addresses and its member count.
type Summary struct {
	model.Institution
	ManagerEmails string
	MemberCount   int
}

// ListSummaries returns every open institution, oldest first.
func (s *Service) ListSummaries(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := s.DB.WithContext(ctx).Raw(`
		SELECT institutions.*,
			(SELECT string_agg(email, ', ' ORDER BY id) FROM users WHERE institution_id = institutions.id) AS manager_emails,
			(SELECT count(*) FROM memberships WHERE institution_id = institutions.id AND status = 'accepted') AS member_count
		FROM institutions WHERE closed_at IS NULL ORDER BY created_at, id`).Scan(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list institutions: %w", err)
	}
	return summaries, nil
}

// Verify records that the operator has checked the institution's name and address.
func (s *Service) Verify(ctx context.Context, institutionID uuid.UUID) (model.Institution, error) {
	return s.moderateInstitution(ctx, institutionID, func(tx *gorm.DB, _ *notification.Batch, locked *model.Institution, now time.Time) error {
		return tx.Model(locked).Update("verified_at", cmp.Or(locked.VerifiedAt, &now)).Error
	})
}

// Suspend unlists the institution, ends its managers' access, empties their inboxes and cancels its
// future offers. Memberships are kept, so that LiftSuspension restores the network.
func (s *Service) Suspend(ctx context.Context, institutionID uuid.UUID) (model.Institution, error) {
	return s.moderateInstitution(ctx, institutionID, func(tx *gorm.DB, batch *notification.Batch, locked *model.Institution, now time.Time) error {
		if err := tx.Model(locked).Update("suspended_at", cmp.Or(locked.SuspendedAt, &now)).Error; err != nil {
			return err
		}
		if err := offer.CancelFutureOffers(tx, batch, now, locked.ID); err != nil {
			return err
		}
		// After the cancellations, which wait for the applications in progress and their notifications.
		managerIDs, err := listManagerIDs(tx, locked.ID)
		if err != nil {
			return err
		}
		return batch.DeleteInboxes(managerIDs...)
	})
}

// LiftSuspension lists the institution again and restores its access. Cancelled offers stay cancelled.
func (s *Service) LiftSuspension(ctx context.Context, institutionID uuid.UUID) (model.Institution, error) {
	return s.moderateInstitution(ctx, institutionID, func(tx *gorm.DB, _ *notification.Batch, locked *model.Institution, _ time.Time) error {
		return tx.Model(locked).Update("suspended_at", nil).Error
	})
}

type moderation func(tx *gorm.DB, batch *notification.Batch, locked *model.Institution, now time.Time) error

func (s *Service) moderateInstitution(ctx context.Context, institutionID uuid.UUID, apply moderation) (locked model.Institution, err error) {
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		locked, err = database.LockInstitution(tx, institutionID)
		if apperror.HasCode(err, api.ErrorCodeNotFound) || locked.ClosedAt != nil {
			return ErrNotOpen
		}
		if err != nil {
			return err
		}
		announceChange(batch, institutionID)
		return apply(tx, batch, &locked, now)
	})
	if err != nil {
		return locked, fmt.Errorf("institution %s: %w", institutionID, err)
	}
	return locked, nil
}

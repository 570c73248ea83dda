package institution

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const defaultCurrency = "EUR"

// Create registers an institution with the caller as its first manager.
func (s *Service) Create(ctx context.Context, actor model.Actor, request api.CreateInstitutionRequest) (view api.Institution, err error) {
	now := s.Clock.Now()
	created, err := buildInstitution(request, now)
	if err != nil {
		return view, err
	}
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		manager, err := database.LockAndGetActor(tx, actor)
		switch {
		case err != nil:
			return err
		case manager.InstitutionID == nil:
			err = insertInstitution(tx, batch, &created, manager.ID)
		case *manager.InstitutionID == created.ID:
			// A repeated request returns the first result.
			created, err = findInstitution(tx, created.ID)
		default:
			err = apperror.Conflict(api.ErrorCodeInstitutionExists)
		}
		if err != nil {
			return err
		}
		view, err = buildManagerView(tx, created, now)
		return err
	})
	return view, err
}

func buildInstitution(request api.CreateInstitutionRequest, now time.Time) (model.Institution, error) {
	built := model.Institution{ID: *cmp.Or(request.ID, new(model.NewID())), Currency: defaultCurrency, CreatedAt: now}
	err := applyFields(&built, api.UpdateInstitutionRequest{
		Name:        &request.Name,
		Kind:        &request.Kind,
		Sector:      &request.Sector,
		Address:     &request.Address,
		Lat:         &request.Lat,
		Lon:         &request.Lon,
		TimeZone:    &request.TimeZone,
		Phone:       request.Phone,
		PhoneRegion: request.PhoneRegion,
		Currency:    request.Currency,
	})
	return built, err
}

func insertInstitution(tx *gorm.DB, batch *notification.Batch, created *model.Institution, managerID uuid.UUID) error {
	if err := checkDatabaseKnowsTimeZone(tx, created.TimeZone); err != nil {
		return err
	}
	err := writeWithUniqueJoinCode(tx, rand.Reader, func(tx *gorm.DB, joinCode string) error {
		created.JoinCode = joinCode
		return tx.Create(created).Error
	})
	if database.ViolatesConstraint(err, "institutions_pkey") {
		return apperror.Conflict(api.ErrorCodeIDConflict)
	}
	if err != nil {
		return fmt.Errorf("insert institution %s: %w", created.ID, err)
	}
	return attachManager(tx, batch, created.ID, managerID)
}

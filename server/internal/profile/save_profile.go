package profile

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/offer"
	"wardline/server/internal/textinput"
)

// Save creates or replaces the caller's profile.
func (s *Service) Save(ctx context.Context, actor model.Actor, request api.ProfileRequest) (api.Profile, error) {
	saved, err := parseProfile(actor.UserID, request)
	if err != nil {
		return api.Profile{}, err
	}
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := database.LockActor(tx, actor); err != nil {
			return err
		}
		if err := prepareProfessionChange(tx, batch, saved, now); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&saved).Error; err != nil {
			return fmt.Errorf("save profile %s: %w", actor.UserID, err)
		}
		return AnnounceChange(tx, batch, actor.UserID)
	})
	return ToAPI(saved), err
}

func parseProfile(userID uuid.UUID, request api.ProfileRequest) (model.Profile, error) {
	fieldErrors := apperror.FieldErrors{}
	requireLine := func(name, value string) string {
		line := textinput.NormalizeLine(value)
		if line == "" {
			fieldErrors.Add(name, api.FieldErrorCodeRequired)
		}
		return line
	}
	parsed := model.Profile{
		UserID:        userID,
		FirstName:     requireLine("firstName", request.FirstName),
		LastName:      requireLine("lastName", request.LastName),
		Profession:    request.Profession,
		LicenceNumber: requireLine("licenceNumber", request.LicenceNumber),
	}
	if request.Profession == api.ProfessionOther {
		parsed.ProfessionOther = textinput.NormalizeOptional(request.ProfessionOther, textinput.NormalizeLine)
		if parsed.ProfessionOther == nil {
			fieldErrors.Add("professionOther", api.FieldErrorCodeRequired)
		}
	}
	phone, isPossible := textinput.NormalizePhone(requireLine("phone", request.Phone), request.PhoneRegion)
	if !isPossible {
		fieldErrors.Add("phone", api.FieldErrorCodeInvalidPhone)
	}
	parsed.Phone = phone
	return parsed, fieldErrors.Err()
}

// prepareProfessionChange refuses a new profession while an application depends on the stored one,
// and otherwise refreshes the feed, which is filtered by profession.
func prepareProfessionChange(tx *gorm.DB, batch *notification.Batch, saved model.Profile, now time.Time) error {
	var isChanged bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM profiles WHERE user_id = ? AND profession <> ?)", saved.UserID, saved.Profession).
		Scan(&isChanged).Error
	if err != nil {
		return fmt.Errorf("compare profession of user %s: %w", saved.UserID, err)
	}
	if !isChanged {
		return nil
	}
	hasApplications, err := offer.HasActiveApplications(tx, now, saved.UserID)
	if err != nil {
		return err
	}
	if hasApplications {
		return apperror.Conflict(api.ErrorCodeHasActiveApplications)
	}
	batch.AddChange(api.ResourceOffer, uuid.Nil, notification.ToUsers(saved.UserID))
	return nil
}

package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/textinput"
	"wardline/server/internal/walltime"
)

const defaultTimeZone = "Europe/Paris"

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (api.Session, error) {
	user := model.User{
		ID:          model.NewID(),
		Role:        request.Role,
		Locale:      request.Locale,
		TimeZone:    defaultTimeZone,
		PushEnabled: true,
		CreatedAt:   s.Clock.Now(),
	}
	fieldErrors := apperror.FieldErrors{}
	user.Email = parseEmail(request.Email, fieldErrors)
	checkNewPassword(request.Password, fieldErrors)
	if request.TimeZone != nil {
		user.TimeZone = parseTimeZone(*request.TimeZone, fieldErrors)
	}
	if err := fieldErrors.Err(); err != nil {
		return api.Session{}, err
	}
	var err error
	if user.PasswordHash, err = s.HashPassword(request.Password); err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := insertUser(tx, user); err != nil {
			return err
		}
		session, err = s.startSession(tx, user.ID, user.CreatedAt)
		return err
	})
	return session, err
}

func insertUser(tx *gorm.DB, user model.User) error {
	err := tx.Create(&user).Error
	if database.ViolatesConstraint(err, "users_email_key") {
		return apperror.Conflict(api.ErrorCodeEmailTaken)
	}
	if err != nil {
		return fmt.Errorf("insert user %s: %w", user.ID, err)
	}
	return nil
}

func parseEmail(input string, fieldErrors apperror.FieldErrors) string {
	email, isValid := textinput.NormalizeEmail(input)
	if !isValid {
		fieldErrors.Add("email", api.FieldErrorCodeInvalidEmail)
	}
	return email
}

func parseTimeZone(input string, fieldErrors apperror.FieldErrors) string {
	name := textinput.NormalizeLine(input)
	if _, err := walltime.LoadLocation(name); err != nil {
		fieldErrors.Add("timeZone", api.FieldErrorCodeInvalidTimeZone)
	}
	return name
}

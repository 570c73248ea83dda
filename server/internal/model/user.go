package model

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// User is an account of either role.
type User struct {
	ID                  uuid.UUID
	Role                api.Role
	Email               string
	PasswordHash        string
	Locale              api.Locale
	TimeZone            string
	PushEnabled         bool
	DisplayName         *string
	InstitutionID       *uuid.UUID
	QuietStartMinute    *int
	QuietEndMinute      *int
	MailUrgentOffers    bool
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// Session is the row that a token names.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	CreatedAt time.Time
}

// Profile is a professional's identity. It is stored only when complete.
type Profile struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	FirstName       string
	LastName        string
	Profession      api.Profession
	ProfessionOther *string
	Phone           string
	LicenceNumber   string
}

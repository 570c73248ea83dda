package model

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Offer is a shift with one or more seats.
type Offer struct {
	ID                uuid.UUID
	InstitutionID     uuid.UUID
	SeriesID          *uuid.UUID
	Department        string
	Type              api.OfferType
	Profession        api.Profession
	StartsAt          time.Time
	EndsAt            time.Time
	Seats             int
	Filled            int
	Notes             *string
	Status            api.OfferStatus
	InstantBooking    bool
	BreakMinutes      int
	HourlyRateCents   *int
	Currency          string
	UnfilledAlertSent bool
	CreatedAt         time.Time
}

// Application is a professional's answer to an offer. StartsAt and EndsAt copy the offer's.
type Application struct {
	ID           uuid.UUID
	OfferID      uuid.UUID
	UserID       uuid.UUID
	Status       api.ApplicationStatus
	StartsAt     time.Time
	EndsAt       time.Time
	Released     bool
	HasTimesheet bool
	CreatedAt    time.Time
	DecidedAt    *time.Time
}

// OfferHistoryEntry records who acted on an offer.
type OfferHistoryEntry struct {
	ID             uuid.UUID
	OfferID        uuid.UUID
	Action         api.OfferAction
	ManagerID      *uuid.UUID
	ProfessionalID *uuid.UUID
	CreatedAt      time.Time
}

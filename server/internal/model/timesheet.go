package model

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Timesheet holds the times worked on a confirmed shift. The planned times are the offer's.
type Timesheet struct {
	ID            uuid.UUID
	OfferID       uuid.UUID
	InstitutionID uuid.UUID
	UserID        *uuid.UUID
	Status        api.TimesheetStatus
	StartsAt      time.Time
	EndsAt        time.Time
	BreakMinutes  int
	CorrectedBy   *api.Role
	DecidedBy     *uuid.UUID
	DecidedAt     *time.Time
	Version       int
	UpdatedAt     time.Time
}

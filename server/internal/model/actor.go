package model

import (
	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Actor is the authenticated caller of an operation.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
	Locale    api.Locale
	// InstitutionID is the institution that a manager manages, or nil.
	InstitutionID *uuid.UUID
}

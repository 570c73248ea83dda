package model

import (
	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

// Actor is the authenticated caller of an operation.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
	Locale    api.Locale
	// TimeZone is the account's IANA zone.
	TimeZone string
	// InstitutionID is the institution that a manager manages, or nil. It grants no access by
	// itself, because the institution may be suspended: authorize with RequireInstitution.
	InstitutionID        *uuid.UUID
	InstitutionSuspended bool
}

// RequireInstitution returns the institution for which a manager may act, or the refusal
// institution_required or institution_suspended.
func (a Actor) RequireInstitution() (uuid.UUID, error) {
	if a.InstitutionID == nil {
		return uuid.Nil, apperror.Conflict(api.ErrorCodeInstitutionRequired)
	}
	if a.InstitutionSuspended {
		return uuid.Nil, apperror.Conflict(api.ErrorCodeInstitutionSuspended)
	}
	return *a.InstitutionID, nil
}

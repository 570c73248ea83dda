package model

import (
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Institution is an employer. Its managers are the users whose InstitutionID names it.
type Institution struct {
	ID          uuid.UUID
	Name        string
	Kind        api.InstitutionKind
	Sector      api.Sector
	Address     string
	Lat         float64
	Lon         float64
	Geohash     string
	TimeZone    string
	Phone       *string
	Currency    string
	JoinCode    string
	VerifiedAt  *time.Time
	SuspendedAt *time.Time
	ClosedAt    *time.Time
	CreatedAt   time.Time
}

// Membership is one request by a professional to join an institution's network.
type Membership struct {
	ID            uuid.UUID
	InstitutionID uuid.UUID
	UserID        uuid.UUID
	Status        api.MembershipStatus
	Via           api.MembershipVia
	RefusalReason *string
	Muted         bool
	CreatedAt     time.Time
	DecidedAt     *time.Time
}

package model

import (
	"time"

	"wardline/server/internal/api"
)

// refusalCooldown is how long a refusal blocks a new request to the same institution.
const refusalCooldown = 30 * 24 * time.Hour

// IsActive reports whether the membership is pending or accepted.
func (m Membership) IsActive() bool {
	return m.Status == api.MembershipStatusPending || m.Status == api.MembershipStatusAccepted
}

// GetCooldownEnd returns when a refusal stops blocking a new request, or nil if nothing blocks one at now.
func (m Membership) GetCooldownEnd(now time.Time) *time.Time {
	if m.Status != api.MembershipStatusRefused || m.DecidedAt == nil {
		return nil
	}
	if end := m.DecidedAt.Add(refusalCooldown); now.Before(end) {
		return &end
	}
	return nil
}

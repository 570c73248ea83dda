package notification

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// Notifier announces committed events to whatever reaches the users' devices.
type Notifier interface {
	Announce(ctx context.Context, events []Event) error
}

// Event is one announcement. Exactly one field is set.
type Event struct {
	// NotificationID is the event_id of new rows in the notifications table.
	NotificationID uuid.UUID   `json:"notificationId,omitzero"`
	Change         *Change     `json:"change,omitzero"`
	Revocation     *Revocation `json:"revocation,omitzero"`
}

// Change tells an audience that a resource is stale. ID is uuid.Nil if several rows changed.
type Change struct {
	Resource api.Resource `json:"resource"`
	ID       uuid.UUID    `json:"id,omitzero"`
	Audience Audience     `json:"audience"`
}

// Revocation closes the sockets of UserID: those of SessionID if it is set, and otherwise all
// except those of KeptSessionID.
type Revocation struct {
	UserID        uuid.UUID  `json:"userId"`
	SessionID     *uuid.UUID `json:"sessionId,omitzero"`
	KeptSessionID *uuid.UUID `json:"keptSessionId,omitzero"`
}

// Includes reports whether the revocation applies to sessionID, a session of UserID.
func (r Revocation) Includes(sessionID uuid.UUID) bool {
	if r.SessionID != nil {
		return sessionID == *r.SessionID
	}
	return r.KeptSessionID == nil || sessionID != *r.KeptSessionID
}

// Audience names the recipients of a Change. Build one with ToUsers, ToManagers or ToMembers.
type Audience struct {
	UserIDs       []uuid.UUID `json:"userIds,omitzero"`
	InstitutionID uuid.UUID   `json:"institutionId,omitzero"`
	// Role selects the institution's managers or its accepted members.
	Role       api.Role       `json:"role,omitzero"`
	Profession api.Profession `json:"profession,omitzero"`
}

// ToUsers addresses the given users.
func ToUsers(userIDs ...uuid.UUID) Audience {
	return Audience{UserIDs: userIDs}
}

// ToManagers addresses an institution's managers.
func ToManagers(institutionID uuid.UUID) Audience {
	return Audience{InstitutionID: institutionID, Role: api.RoleManager}
}

// ToMembers addresses an institution's accepted members of profession, or all if profession is empty.
func ToMembers(institutionID uuid.UUID, profession api.Profession) Audience {
	return Audience{InstitutionID: institutionID, Role: api.RoleProfessional, Profession: profession}
}

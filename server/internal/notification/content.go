// Package notification stores the inbox and announces committed events to every replica.
package notification

import (
	"database/sql/driver"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// Content is what a notification says, independent of the recipient's language.
type Content struct {
	notificationType api.NotificationType
	subjectUserID    *uuid.UUID
	parameters       parameters
}

// parameters is the notifications.parameters column. It holds no person's name, so that deleting
// an account leaves nothing in other inboxes.
type parameters struct {
	InstitutionID    *uuid.UUID           `json:"institutionId,omitzero"`
	InstitutionName  string               `json:"institutionName,omitzero"`
	TimeZone         string               `json:"timeZone,omitzero"`
	OfferID          *uuid.UUID           `json:"offerId,omitzero"`
	Department       string               `json:"department,omitzero"`
	StartsAt         time.Time            `json:"startsAt,omitzero"`
	EndsAt           time.Time            `json:"endsAt,omitzero"`
	OpenSeatCount    int                  `json:"openSeatCount,omitzero"`
	OfferCount       int                  `json:"offerCount,omitzero"`
	LastStartsAt     time.Time            `json:"lastStartsAt,omitzero"`
	MembershipID     *uuid.UUID           `json:"membershipId,omitzero"`
	MembershipStatus api.MembershipStatus `json:"membershipStatus,omitzero"`
	DocumentID       *uuid.UUID           `json:"documentId,omitzero"`
	DocumentType     api.DocumentType     `json:"documentType,omitzero"`
	ExpiresOn        *time.Time           `json:"expiresOn,omitzero"`
	TimesheetID      *uuid.UUID           `json:"timesheetId,omitzero"`
	TimesheetStatus  api.TimesheetStatus  `json:"timesheetStatus,omitzero"`
	Month            time.Time            `json:"month,omitzero"`
}

// Value implements driver.Valuer.
func (p parameters) Value() (driver.Value, error) {
	return json.Marshal(p)
}

// NewOfferContent describes an event on offer.
func NewOfferContent(notificationType api.NotificationType, offer model.Offer, institution model.Institution) Content {
	content := newInstitutionContent(notificationType, institution)
	content.parameters.OfferID = &offer.ID
	content.parameters.Department = offer.Department
	content.parameters.StartsAt = offer.StartsAt
	content.parameters.EndsAt = offer.EndsAt
	content.parameters.OpenSeatCount = offer.Seats - offer.Filled
	return content
}

// NewSeriesContent describes the publication of offers, which are in start order and not empty.
func NewSeriesContent(offers []model.Offer, institution model.Institution) Content {
	if len(offers) == 1 {
		return NewOfferContent(api.NotificationTypeOfferPublished, offers[0], institution)
	}
	content := NewOfferContent(api.NotificationTypeSeriesPublished, offers[0], institution)
	content.parameters.OfferCount = len(offers)
	content.parameters.LastStartsAt = offers[len(offers)-1].StartsAt
	return content
}

// NewMembershipContent describes a request or a decision. membership holds the new status.
func NewMembershipContent(notificationType api.NotificationType, membership model.Membership, institution model.Institution) Content {
	content := newInstitutionContent(notificationType, institution)
	content.parameters.MembershipID = &membership.ID
	content.parameters.MembershipStatus = membership.Status
	if notificationType == api.NotificationTypeMembershipRequested {
		return content.WithSubject(membership.UserID)
	}
	return content
}

// NewDocumentContent describes the expiry of document.
func NewDocumentContent(notificationType api.NotificationType, document model.Document) Content {
	return Content{
		notificationType: notificationType,
		parameters:       parameters{DocumentID: &document.ID, DocumentType: document.Type, ExpiresOn: document.ExpiresOn},
	}
}

// NewTimesheetContent describes a manager's decision. timesheet holds the new status.
func NewTimesheetContent(timesheet model.Timesheet, department string, institution model.Institution) Content {
	content := newInstitutionContent(api.NotificationTypeTimesheetDecided, institution)
	content.parameters.TimesheetID = &timesheet.ID
	content.parameters.TimesheetStatus = timesheet.Status
	content.parameters.Department = department
	content.parameters.StartsAt = timesheet.StartsAt
	content.parameters.EndsAt = timesheet.EndsAt
	return content
}

// NewMonthApprovalContent describes the approval of several timesheets of the month that starts on firstDate.
func NewMonthApprovalContent(firstDate time.Time, institution model.Institution) Content {
	content := newInstitutionContent(api.NotificationTypeTimesheetDecided, institution)
	content.parameters.Month = firstDate
	return content
}

// WithSubject returns the content with the professional whom a manager's notification names.
func (c Content) WithSubject(userID uuid.UUID) Content {
	c.subjectUserID = &userID
	return c
}

func newInstitutionContent(notificationType api.NotificationType, institution model.Institution) Content {
	return Content{
		notificationType: notificationType,
		parameters:       parameters{InstitutionID: &institution.ID, InstitutionName: institution.Name, TimeZone: institution.TimeZone},
	}
}

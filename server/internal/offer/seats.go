package offer

import (
	"fmt"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// setFilled stores the number of filled seats of a live offer, and the status that follows from it
// and from offer.Seats. departedUserIDs are not told that their own seat has reopened.
func (tx transaction) setFilled(offer *offerRow, filled int, departedUserIDs ...uuid.UUID) error {
	previousStatus := offer.Status
	offer.Filled, offer.Status = filled, api.OfferStatusOpen
	if filled == offer.Seats {
		offer.Status = api.OfferStatusFilled
	}
	if err := tx.saveStatus(offer); err != nil {
		return err
	}
	switch offer.Status {
	case previousStatus:
		return nil
	case api.OfferStatusFilled:
		return tx.rejectRemainingApplications(offer)
	default:
		return tx.notifySeatReopened(offer, departedUserIDs)
	}
}

// saveStatus stores offer.Status and offer.Filled, and announces the change.
func (tx transaction) saveStatus(offer *offerRow) error {
	err := tx.db.Exec(`UPDATE offers SET status = ?, filled = ? WHERE id = ?`, offer.Status, offer.Filled, offer.ID).Error
	if err != nil {
		return fmt.Errorf("set offer %s to %s with %d filled: %w", offer.ID, offer.Status, offer.Filled, err)
	}
	tx.announceOffer(offer)
	return nil
}

func (tx transaction) rejectRemainingApplications(offer *offerRow) error {
	var userIDs []uuid.UUID
	err := tx.db.Raw(`UPDATE applications SET status = 'not_selected', decided_at = ?
		WHERE offer_id = ? AND status = 'applied' RETURNING user_id`, tx.now, offer.ID).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("reject pending applications of offer %s: %w", offer.ID, err)
	}
	return tx.batch.NotifyUsers(offer.newContent(api.NotificationTypeApplicationNotSelected), userIDs...)
}

func (tx transaction) notifySeatReopened(offer *offerRow, departedUserIDs []uuid.UUID) error {
	confirmedUserIDs, err := listApplicantIDs(tx.db, offer.ID, api.ApplicationStatusSelected)
	if err != nil {
		return err
	}
	return tx.batch.NotifyEligibleMembers([]model.Offer{offer.Offer}, offer.newContent(api.NotificationTypeSeatReopened),
		append(confirmedUserIDs, departedUserIDs...)...)
}

// cancelOwnSeat frees the seat of a professional who cancels a confirmed shift, and tells the managers.
func (tx transaction) cancelOwnSeat(offer *offerRow, application *applicationRow) error {
	if err := tx.freeSeat(offer, application); err != nil {
		return err
	}
	if err := tx.recordHistory(offer.ID, api.OfferActionSeatCancelled, nil, &application.UserID); err != nil {
		return err
	}
	content := offer.newContent(api.NotificationTypeApplicationCancelled).WithSubject(application.UserID)
	return tx.batch.NotifyManagers(offer.InstitutionID, content)
}

func (tx transaction) freeSeat(offer *offerRow, application *applicationRow) error {
	if err := tx.decideApplication(application, api.ApplicationStatusCancelled); err != nil {
		return err
	}
	return tx.setFilled(offer, offer.Filled-1, application.UserID)
}

// announceOffer refreshes the screens of everyone who can see the offer.
func (tx transaction) announceOffer(offer *offerRow) {
	tx.batch.AddChange(api.ResourceOffer, offer.ID, notification.ToManagers(offer.InstitutionID))
	if offer.Status != api.OfferStatusDraft {
		tx.batch.AddChange(api.ResourceOffer, offer.ID, notification.ToMembers(offer.InstitutionID, offer.Profession))
	}
}

// announceApplication refreshes the screens that show a pending application.
func (tx transaction) announceApplication(offer *offerRow, userID uuid.UUID) {
	tx.batch.AddChange(api.ResourceOffer, offer.ID, notification.ToManagers(offer.InstitutionID))
	tx.batch.AddChange(api.ResourceOffer, offer.ID, notification.ToUsers(userID))
}

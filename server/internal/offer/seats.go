package offer

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// saveSeats stores offer.Filled and the status that follows from it and from offer.Seats, together
// with writes. seatUserID is the professional whose seat they change, or uuid.Nil: that user is
// neither rejected nor told that a seat has reopened.
func (tx transaction) saveSeats(offer *offerRow, seatUserID uuid.UUID, writes ...clause.Expr) error {
	wasFull, isFull := offer.Status == api.OfferStatusFilled, offer.Filled == offer.Seats
	offer.Status = api.OfferStatusOpen
	if isFull {
		offer.Status = api.OfferStatusFilled
	}
	if isFull && !wasFull {
		writes = append(writes, tx.prepareRejections(offer, seatUserID)...)
	}
	if err := tx.saveStatus(offer, writes...); err != nil {
		return err
	}
	if wasFull && !isFull {
		return tx.notifySeatReopened(offer, seatUserID)
	}
	return nil
}

// saveStatus stores offer.Status and offer.Filled together with writes, and announces the change.
func (tx transaction) saveStatus(offer *offerRow, writes ...clause.Expr) error {
	tx.announceOffer(offer)
	update := gorm.Expr(`UPDATE offers SET status = ?, filled = ? WHERE id = ?`, string(offer.Status), offer.Filled, offer.ID)
	return tx.execWrites(offer, append(writes, update)...)
}

// prepareRejections returns the writes that reject and notify the pending applicants, except selectedUserID.
func (tx transaction) prepareRejections(offer *offerRow, selectedUserID uuid.UUID) []clause.Expr {
	isRemaining := gorm.Expr(`offer_id = ? AND status = 'applied' AND user_id <> ?`, offer.ID, selectedUserID)
	return []clause.Expr{
		gorm.Expr(`UPDATE applications SET status = 'not_selected', decided_at = ? WHERE ?`, tx.now, isRemaining),
		tx.batch.PrepareInsert(offer.newContent(api.NotificationTypeApplicationNotSelected),
			notification.MatchQuery(gorm.Expr(`SELECT user_id FROM applications WHERE ?`, isRemaining))),
	}
}

func (tx transaction) notifySeatReopened(offer *offerRow, departedUserID uuid.UUID) error {
	confirmedUserIDs, err := listApplicantIDs(tx.db, offer.ID, api.ApplicationStatusSelected)
	if err != nil {
		return err
	}
	return tx.batch.NotifyEligibleMembers([]model.Offer{offer.Offer}, offer.newContent(api.NotificationTypeSeatReopened),
		append(confirmedUserIDs, departedUserID)...)
}

// cancelOwnSeat frees the seat of a professional who cancels a confirmed shift, and tells the managers.
func (tx transaction) cancelOwnSeat(offer *offerRow, application *applicationRow) error {
	offer.Filled--
	content := offer.newContent(api.NotificationTypeApplicationCancelled).WithSubject(application.UserID)
	return tx.saveSeats(offer, application.UserID,
		tx.prepareDecision(application, api.ApplicationStatusCancelled),
		tx.buildHistoryInsert(offer.ID, api.OfferActionSeatCancelled, nil, &application.UserID),
		tx.batch.PrepareInsert(content, notification.MatchManagers(offer.InstitutionID)))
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

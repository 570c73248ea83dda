package offer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// Publish opens a draft and notifies the eligible members.
func (s *Service) Publish(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Offer, error) {
	return s.changeOffer(ctx, actor, offerID, func(tx managedTransaction, offer *offerRow) error {
		if offer.Status != api.OfferStatusDraft {
			return checkOfferLive(offer, tx.now)
		}
		if err := checkStart(offer.StartsAt, tx.location, tx.now); err != nil {
			return err
		}
		offer.Status, offer.UnfilledAlertSent = api.OfferStatusOpen, isTooLateForUnfilledAlert(offer.StartsAt, tx.now)
		if err := tx.db.Select("Status", "UnfilledAlertSent").Updates(&offer.Offer).Error; err != nil {
			return fmt.Errorf("publish offer %s: %w", offer.ID, err)
		}
		if err := tx.execWrites(offer, tx.buildHistoryInsert(offer.ID, api.OfferActionPublished, &actor.UserID, nil)); err != nil {
			return err
		}
		tx.announceOffer(offer)
		return tx.notifyPublished(offer)
	})
}

func (tx transaction) notifyPublished(offer *offerRow) error {
	return tx.batch.NotifyEligibleMembers([]model.Offer{offer.Offer}, offer.newContent(api.NotificationTypeOfferPublished))
}

// isTooLateForUnfilledAlert keeps managers from being told that an urgent offer is unfilled
// seconds after they published it.
func isTooLateForUnfilledAlert(start, now time.Time) bool {
	return !start.After(now.Add(unfilledAlertLead))
}

package offer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
)

// jobBatchSize bounds the number of offers that one transaction of a job keeps locked.
const jobBatchSize = 500

// MarkStartedOffersPast closes the offers whose start has passed, and their pending applications.
func (s *Service) MarkStartedOffersPast(ctx context.Context) error {
	return s.processDueOffers(ctx, `TRUE`, 0, func(tx transaction, offers []offerRow) error {
		offerIDs := mapRows(offers, getOfferID)
		if err := tx.db.Exec(`UPDATE offers SET status = 'past' WHERE id IN ?`, offerIDs).Error; err != nil {
			return err
		}
		for index := range offers {
			tx.announceOffer(&offers[index])
		}
		return tx.db.Exec(`UPDATE applications SET status = 'not_selected', decided_at = ?
			WHERE offer_id IN ? AND status = 'applied'`, tx.now, offerIDs).Error
	})
}

// AlertUnfilledOffers notifies managers, once, of each offer that is open unfilledAlertLead before its start.
// Filled offers are marked too: a seat that reopens later has its own notification.
func (s *Service) AlertUnfilledOffers(ctx context.Context) error {
	return s.processDueOffers(ctx, `NOT unfilled_alert_sent`, unfilledAlertLead, func(tx transaction, offers []offerRow) error {
		for index := range offers {
			offer := &offers[index]
			if !offer.isOpen(tx.now) {
				continue
			}
			if err := tx.batch.NotifyManagers(offer.InstitutionID, offer.newContent(api.NotificationTypeOfferUnfilled)); err != nil {
				return err
			}
		}
		return tx.db.Exec(`UPDATE offers SET unfilled_alert_sent = true WHERE id IN ?`, mapRows(offers, getOfferID)).Error
	})
}

// processDueOffers passes process, in batches, the open and filled offers that match condition and
// start within lead. process must make each offer stop matching.
func (s *Service) processDueOffers(ctx context.Context, condition string, lead time.Duration, process func(transaction, []offerRow) error) error {
	// The outer copy of the condition is evaluated again on a row that changed while the lock was awaited.
	isDue := `status IN ('open', 'filled') AND starts_at <= ? AND ` + condition
	batchCondition := fmt.Sprintf(`%[1]s AND o.id IN (SELECT id FROM offers WHERE %[1]s LIMIT %[2]d)`, isDue, jobBatchSize)
	for {
		offerCount, err := runTransaction(ctx, s, func(tx transaction) (int, error) {
			if err := database.UseCustomPlans(tx.db); err != nil {
				return 0, err
			}
			latestStart := tx.now.Add(lead)
			offers, err := lockOffers(tx.db, batchCondition, latestStart, latestStart)
			if err != nil || len(offers) == 0 {
				return 0, err
			}
			return len(offers), process(tx, offers)
		})
		if err != nil || offerCount == 0 {
			return err
		}
	}
}

func getOfferID(offer *offerRow) uuid.UUID {
	return offer.ID
}

package testsupport

import (
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// InsertOpenOffer inserts an open offer for one nurse at manager's institution, which starts in 48
// hours. Nobody is notified.
func (s *Server) InsertOpenOffer(manager *Account) model.Offer {
	s.T.Helper()
	startsAt := s.Clock.Now().Add(48 * time.Hour)
	offer := model.Offer{
		ID: model.NewID(), InstitutionID: manager.InstitutionID, Department: "Emergency", Type: api.OfferTypeReplacement,
		Profession: api.ProfessionNurse, StartsAt: startsAt, EndsAt: startsAt.Add(8 * time.Hour), Seats: 1,
		Status: api.OfferStatusOpen, Currency: "EUR",
	}
	s.Insert(&offer)
	return offer
}

// InsertApplication inserts professional's application to an offer of InsertOpenOffer, which a
// selected application fills.
func (s *Server) InsertApplication(professional *Account, offer model.Offer, status api.ApplicationStatus) model.Application {
	s.T.Helper()
	application := model.Application{
		ID: model.NewID(), OfferID: offer.ID, UserID: professional.ID, Status: status, StartsAt: offer.StartsAt, EndsAt: offer.EndsAt,
	}
	s.Insert(&application)
	if status == api.ApplicationStatusSelected {
		s.Exec("UPDATE offers SET filled = 1, status = 'filled' WHERE id = ?", offer.ID)
	}
	return application
}

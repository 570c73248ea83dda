package testsupport

import (
	"time"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// InsertConfirmedShift inserts a filled offer of manager's institution, in the Emergency department,
// on which professional is selected. start and end are RFC 3339 times, and may be in the past.
func (s *Server) InsertConfirmedShift(manager, professional *Account, start, end string, changes ...func(*model.Offer)) model.Offer {
	s.T.Helper()
	startsAt, err := time.Parse(time.RFC3339, start)
	require.NoError(s.T, err)
	endsAt, err := time.Parse(time.RFC3339, end)
	require.NoError(s.T, err)
	offer := insertWithChanges(s, changes, model.Offer{
		ID: model.NewID(), InstitutionID: manager.InstitutionID, Department: "Emergency", Type: api.OfferTypeReplacement,
		Profession: api.ProfessionNurse, StartsAt: startsAt, EndsAt: endsAt, Seats: 1, Filled: 1,
		Status: api.OfferStatusFilled, Currency: "EUR",
	})
	s.Insert(&model.Application{
		ID: model.NewID(), OfferID: offer.ID, UserID: professional.ID, Status: api.ApplicationStatusSelected,
		StartsAt: startsAt, EndsAt: endsAt, DecidedAt: new(s.Clock.Now()),
	})
	return offer
}

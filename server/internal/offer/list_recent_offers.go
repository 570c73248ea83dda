package offer

import (
	"context"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// recentStatement reads the latest 200 offers, so that a series of 60 cannot hide all others.
const recentStatement = `
	SELECT ` + offerColumns + ` FROM institutions i CROSS JOIN LATERAL (
		SELECT DISTINCT ON (department, profession, (starts_at AT TIME ZONE i.time_zone)::time) *
		FROM (
			SELECT * FROM offers WHERE institution_id = i.id AND status <> 'draft' ORDER BY created_at DESC LIMIT 200
		) latest
		ORDER BY department, profession, (starts_at AT TIME ZONE i.time_zone)::time, created_at DESC, id DESC
	) o WHERE i.id = ?
	ORDER BY o.created_at DESC, o.id DESC LIMIT 8`

// ListRecent returns the latest published offer for each department, profession and start time.
func (s *Service) ListRecent(ctx context.Context, actor model.Actor) (api.OfferList, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.OfferList{}, err
	}
	rows, err := queryRows[offerRow](s.DB.WithContext(ctx), recentStatement, institutionID)
	return api.OfferList{Items: mapRows(rows, (*offerRow).toAPI)}, err
}

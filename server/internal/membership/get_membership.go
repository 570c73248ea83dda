package membership

import (
	"context"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

// Get returns a membership to its professional or to a manager of its institution.
func (s *Service) Get(ctx context.Context, actor model.Actor, membershipID uuid.UUID) (api.Membership, error) {
	db := s.DB.WithContext(ctx)
	stored, err := findVisible(db, actor, membershipID)
	if err != nil {
		return api.Membership{}, err
	}
	return buildDetail(db, actor, stored, s.Clock.Now())
}

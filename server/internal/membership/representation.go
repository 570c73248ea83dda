package membership

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/document"
	"wardline/server/internal/institution"
	"wardline/server/internal/model"
	"wardline/server/internal/profile"
)

func toAPI(stored model.Membership, now time.Time) api.Membership {
	return api.Membership{
		ID:                stored.ID,
		InstitutionID:     stored.InstitutionID,
		UserID:            stored.UserID,
		Status:            stored.Status,
		Via:               stored.Via,
		RefusalReason:     stored.RefusalReason,
		CreatedAt:         stored.CreatedAt,
		DecidedAt:         stored.DecidedAt,
		CanRequestAgainAt: stored.GetCooldownEnd(now),
	}
}

// buildProfessionalViews adds each membership's institution.
func buildProfessionalViews(db *gorm.DB, memberships []model.Membership, now time.Time) ([]api.Membership, error) {
	institutionIDs := make([]uuid.UUID, len(memberships))
	for index, stored := range memberships {
		institutionIDs[index] = stored.InstitutionID
	}
	var institutions []model.Institution
	if err := db.Where("id = ANY (CAST(? AS uuid[]))", database.FormatArray(institutionIDs)).Find(&institutions).Error; err != nil {
		return nil, fmt.Errorf("list institutions of memberships: %w", err)
	}
	institutionsByID := make(map[uuid.UUID]*api.Institution, len(institutions))
	for _, stored := range institutions {
		view, err := institution.ToAPI(stored, now)
		if err != nil {
			return nil, err
		}
		institutionsByID[stored.ID] = &view
	}

	views := make([]api.Membership, len(memberships))
	for index, stored := range memberships {
		views[index] = toAPI(stored, now)
		views[index].Institution, views[index].Muted = institutionsByID[stored.InstitutionID], &stored.Muted
	}
	return views, nil
}

// identityRow is the part of a profile that a list shows.
type identityRow model.Profile

func (r *identityRow) GetScanTargets() []any {
	return []any{&r.UserID, &r.FirstName, &r.LastName, (*string)(&r.Profession), &r.ProfessionOther}
}

// buildManagerViews adds each professional's name and, while the membership is active, document counts.
func buildManagerViews(db *gorm.DB, memberships []model.Membership, now time.Time) ([]api.Membership, error) {
	userIDs := make([]uuid.UUID, len(memberships))
	for index, stored := range memberships {
		userIDs[index] = stored.UserID
	}
	identities, err := database.ScanRows[identityRow](db.Raw(`
		SELECT user_id, first_name, last_name, profession, profession_other FROM profiles
		WHERE user_id = ANY (CAST(? AS uuid[]))`, database.FormatArray(userIDs)))
	if err != nil {
		return nil, fmt.Errorf("list profiles of memberships: %w", err)
	}
	identitiesByUser := make(map[uuid.UUID]identityRow, len(identities))
	for _, identity := range identities {
		identitiesByUser[identity.UserID] = identity
	}
	countsByUser, err := document.CountByOwner(db, userIDs, now)
	if err != nil {
		return nil, err
	}

	views := make([]api.Membership, len(memberships))
	for index, stored := range memberships {
		var counts document.Counts
		if stored.IsActive() {
			counts = countsByUser[stored.UserID]
		}
		views[index] = toAPI(stored, now)
		views[index].Member = buildMember(identitiesByUser[stored.UserID], counts)
	}
	return views, nil
}

func buildMember(identity identityRow, counts document.Counts) *api.Member {
	return &api.Member{
		FirstName:             identity.FirstName,
		LastName:              identity.LastName,
		Profession:            identity.Profession,
		ProfessionOther:       identity.ProfessionOther,
		DocumentCount:         counts.TotalCount,
		ExpiringDocumentCount: counts.ExpiringCount,
		ExpiredDocumentCount:  counts.ExpiredCount,
	}
}

func buildViews(db *gorm.DB, actor model.Actor, memberships []model.Membership, now time.Time) ([]api.Membership, error) {
	if actor.Role == api.RoleManager {
		return buildManagerViews(db, memberships, now)
	}
	return buildProfessionalViews(db, memberships, now)
}

// buildDetail is the view of a single membership. While it is active, a manager also gets the
// profile and the documents.
func buildDetail(db *gorm.DB, actor model.Actor, stored model.Membership, now time.Time) (api.Membership, error) {
	views, err := buildViews(db, actor, []model.Membership{stored}, now)
	if err != nil {
		return api.Membership{}, err
	}
	view := views[0]
	if actor.Role != api.RoleManager || !stored.IsActive() {
		return view, nil
	}
	var identity model.Profile
	if err := db.Where("user_id = ?", stored.UserID).Take(&identity).Error; err != nil {
		return view, fmt.Errorf("get profile %s: %w", stored.UserID, err)
	}
	documents, err := document.ListByOwner(db, stored.UserID, now)
	view.Profile, view.Documents = new(profile.ToAPI(identity)), &documents
	return view, err
}

package membership

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/document"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
	"wardline/server/internal/textinput"
)

// listKey holds the columns of both orders.
type listKey struct {
	SearchName string
	CreatedAt  time.Time
	ID         uuid.UUID
}

// listColumns selects a listRow.
const listColumns = `memberships.id, memberships.institution_id, memberships.user_id, memberships.status, memberships.via,
	memberships.refusal_reason, memberships.muted, memberships.created_at, memberships.decided_at, memberships.search_name`

type listRow struct {
	model.Membership
	SearchName string
}

func (r *listRow) GetScanTargets() []any {
	return []any{
		&r.ID, &r.InstitutionID, &r.UserID, (*string)(&r.Status), (*string)(&r.Via),
		&r.RefusalReason, &r.Muted, &r.CreatedAt, &r.DecidedAt, &r.SearchName,
	}
}

// List returns the current memberships of the caller or of the caller's institution. A manager's
// accepted members are ordered by name; every other list is latest first.
func (s *Service) List(ctx context.Context, actor model.Actor, params api.ListMembershipsParams) (api.MembershipList, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	query, err := selectVisible(db, actor)
	if err != nil {
		return api.MembershipList{}, err
	}
	page, err := paging.Parse[listKey](params.Cursor, params.Limit)
	if err != nil {
		return api.MembershipList{}, err
	}
	if actor.Role == api.RoleManager {
		query = filterMembers(query, params, now)
	}
	if actor.Role == api.RoleManager && params.Status != nil && *params.Status == api.MembershipStatusAccepted {
		query = selectAcceptedByName(query, page.After)
	} else {
		query = selectByRecency(query, params.Status, page.After)
	}

	rows, err := database.ScanRows[listRow](query.Select(listColumns).Limit(page.QueryLimit()))
	if err != nil {
		return api.MembershipList{}, fmt.Errorf("list memberships: %w", err)
	}
	rows, nextCursor := paging.Trim(page, rows, func(row listRow) listKey { return listKey{row.SearchName, row.CreatedAt, row.ID} })
	memberships := make([]model.Membership, len(rows))
	for index, row := range rows {
		memberships[index] = row.Membership
	}
	items, err := buildViews(db, actor, memberships, now)
	return api.MembershipList{Items: items, NextCursor: nextCursor}, err
}

func selectAcceptedByName(query *gorm.DB, after *listKey) *gorm.DB {
	// The status is a literal, or a generic plan would skip the partial index.
	query = query.Where("memberships.status = 'accepted'").Order("memberships.search_name, memberships.id")
	if after != nil {
		query = query.Where("(memberships.search_name, memberships.id) > (?, ?)", after.SearchName, after.ID)
	}
	return query
}

func selectByRecency(query *gorm.DB, status *api.MembershipStatus, after *listKey) *gorm.DB {
	query = query.Where(isCurrentSQL).Order("memberships.created_at DESC, memberships.id DESC")
	if status != nil {
		query = query.Where("memberships.status = ?", *status)
	}
	if after != nil {
		query = query.Where("(memberships.created_at, memberships.id) < (?, ?)", after.CreatedAt, after.ID)
	}
	return query
}

func filterMembers(query *gorm.DB, params api.ListMembershipsParams, now time.Time) *gorm.DB {
	if params.Search != nil {
		// strpos has no wildcards to escape, and the subquery folds each word once.
		for word := range strings.FieldsSeq(textinput.NormalizeLine(*params.Search)) {
			query = query.Where("strpos(memberships.search_name, (SELECT fold_name(?))) > 0", word)
		}
	}
	if params.Profession != nil {
		query = query.Where("EXISTS (SELECT FROM profiles WHERE user_id = memberships.user_id AND profession = ?)", *params.Profession)
	}
	if params.ExpiringDocuments != nil && *params.ExpiringDocuments {
		// OFFSET 0 keeps the subquery a filter, so users are read only for the members who pass it.
		query = query.Where("memberships.status IN ('pending', 'accepted')").
			Where(`EXISTS (SELECT FROM documents JOIN users ON users.id = documents.user_id
				WHERE documents.user_id = memberships.user_id AND ? OFFSET 0)`, document.BuildExpiryCondition(now))
	}
	return query
}

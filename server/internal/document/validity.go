package document

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/database"
)

// Counts holds the number of a professional's uploaded documents, and how many need replacing.
type Counts struct {
	UserID        uuid.UUID
	TotalCount    int
	ExpiringCount int
	ExpiredCount  int
}

// GetScanTargets implements database.Scannable.
func (c *Counts) GetScanTargets() []any {
	return []any{&c.UserID, &c.TotalCount, &c.ExpiringCount, &c.ExpiredCount}
}

// CountByOwner returns the counts of each of ownerIDs that has an uploaded document.
func CountByOwner(db *gorm.DB, ownerIDs []uuid.UUID, now time.Time) (map[uuid.UUID]Counts, error) {
	rows, err := database.ScanRows[Counts](db.Raw(`
		SELECT user_id, count(*) AS total_count,
			count(*) FILTER (WHERE validity = 'expiring') AS expiring_count,
			count(*) FILTER (WHERE validity = 'expired') AS expired_count
		FROM (
			SELECT user_id, CASE WHEN expires_on <= ? THEN
				get_document_validity(expires_on, (SELECT time_zone FROM users WHERE id = documents.user_id), ?)
			END AS validity
			FROM documents WHERE user_id = ANY (CAST(? AS uuid[])) AND status = 'uploaded'
		) AS uploaded
		GROUP BY user_id`, getLatestExpiringDate(now), now, database.FormatArray(ownerIDs)))
	if err != nil {
		return nil, fmt.Errorf("count documents: %w", err)
	}
	countsByOwner := make(map[uuid.UUID]Counts, len(rows))
	for _, row := range rows {
		countsByOwner[row.UserID] = row
	}
	return countsByOwner, nil
}

// BuildExpiryCondition returns a SQL condition that holds for an uploaded document that is expiring
// or expired. The query must name the documents table, and its owner's row as users.
func BuildExpiryCondition(now time.Time) clause.Expr {
	return gorm.Expr(`documents.status = 'uploaded' AND documents.expires_on <= ?
		AND get_document_validity(documents.expires_on, users.time_zone, ?) <> 'valid'`, getLatestExpiringDate(now), now)
}

// getLatestExpiringDate returns the last date that is expiring in any time zone. Comparing with it
// first spares most documents the lookup of their owner's zone.
func getLatestExpiringDate(now time.Time) string {
	return now.AddDate(0, 0, 31).Format(time.DateOnly)
}

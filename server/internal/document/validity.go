package document

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Counts holds the number of a professional's uploaded documents, and how many need replacing.
type Counts struct {
	UserID        uuid.UUID
	TotalCount    int
	ExpiringCount int
	ExpiredCount  int
}

// CountByOwner returns the counts of each of ownerIDs that has an uploaded document.
func CountByOwner(db *gorm.DB, ownerIDs []uuid.UUID, now time.Time) (map[uuid.UUID]Counts, error) {
	var rows []Counts
	err := db.Raw(`
		SELECT user_id, count(*) AS total_count,
			count(*) FILTER (WHERE validity = 'expiring') AS expiring_count,
			count(*) FILTER (WHERE validity = 'expired') AS expired_count
		FROM documents
		JOIN users ON users.id = documents.user_id,
		LATERAL get_document_validity(expires_on, time_zone, ?) AS validity
		WHERE user_id IN ? AND status = 'uploaded'
		GROUP BY user_id`, now, ownerIDs).Scan(&rows).Error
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
	// No later date is expiring in any time zone. This bound lets an index do most of the filtering.
	latestDate := now.AddDate(0, 0, 31).Format(time.DateOnly)
	return gorm.Expr(`documents.status = 'uploaded' AND documents.expires_on <= ?
		AND get_document_validity(documents.expires_on, users.time_zone, ?) <> 'valid'`, latestDate, now)
}

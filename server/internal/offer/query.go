package offer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/apperror"
)

// scannable is a pointer to a row type that lists the destinations of its columns.
type scannable[Row any] interface {
	*Row
	getScanTargets() []any
}

// queryRows scans by position. GORM's Scan maps columns by reflection, which costs the feed a third of its rate.
func queryRows[Row any, Pointer scannable[Row]](db *gorm.DB, statement string, arguments ...any) ([]Row, error) {
	rows, err := db.Raw(statement, arguments...).Rows()
	if err != nil {
		return nil, fmt.Errorf("query %T: %w", *new(Row), err)
	}
	defer rows.Close()

	var row Row
	targets := Pointer(&row).getScanTargets()
	var result []Row
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, fmt.Errorf("scan %T: %w", row, err)
		}
		result = append(result, row)
	}
	return result, rows.Err()
}

// queryRow is queryRows for one row. A missing row is a 404.
func queryRow[Row any, Pointer scannable[Row]](db *gorm.DB, statement string, arguments ...any) (*Row, error) {
	rows, err := queryRows[Row, Pointer](db, statement, arguments...)
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, apperror.NotFound()
	}
	return &rows[0], nil
}

func buildLockStatement(condition string) string {
	return `SELECT ` + offerColumns + ` FROM ` + offerTables + ` WHERE ` + condition + ` ORDER BY o.id FOR NO KEY UPDATE OF o`
}

// lockOffers locks the offers o that match condition, in the order of their ids.
func lockOffers(db *gorm.DB, condition string, arguments ...any) ([]offerRow, error) {
	return queryRows[offerRow](db, buildLockStatement(condition), arguments...)
}

// lockOffer locks the offer o that matches condition. A missing offer is a 404.
func lockOffer(db *gorm.DB, condition string, arguments ...any) (*offerRow, error) {
	return queryRow[offerRow](db, buildLockStatement(condition), arguments...)
}

func lockInstitutionOffer(db *gorm.DB, institutionID, offerID uuid.UUID) (*offerRow, error) {
	return lockOffer(db, `o.id = ? AND o.institution_id = ?`, offerID, institutionID)
}

func readInstitutionOffer(db *gorm.DB, institutionID, offerID uuid.UUID) (*offerRow, error) {
	return queryRow[offerRow](db,
		`SELECT `+offerColumns+` FROM `+offerTables+` WHERE o.id = ? AND o.institution_id = ?`, offerID, institutionID)
}

// conditions accumulates optional SQL conditions, each preceded by AND, and their arguments.
type conditions struct {
	sql       string
	arguments []any
}

func (c *conditions) add(condition string, arguments ...any) {
	c.sql += " AND " + condition
	c.arguments = append(c.arguments, arguments...)
}

func mapRows[Row, Item any](rows []Row, convert func(*Row) Item) []Item {
	items := make([]Item, len(rows))
	for index := range rows {
		items[index] = convert(&rows[index])
	}
	return items
}

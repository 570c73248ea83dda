package offer

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/database"
)

func queryRows[Row any, Pointer database.Scannable[Row]](db *gorm.DB, statement string, arguments ...any) ([]Row, error) {
	return database.ScanRows[Row, Pointer](db.Raw(statement, arguments...))
}

// queryRow is queryRows for one row. A missing row is a 404.
func queryRow[Row any, Pointer database.Scannable[Row]](db *gorm.DB, statement string, arguments ...any) (*Row, error) {
	return database.ScanRow[Row, Pointer](db.Raw(statement, arguments...))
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

package database

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"wardline/server/internal/apperror"
	"wardline/server/internal/paging"
)

// Scannable is a pointer to a row type that lists the destinations of its columns.
type Scannable[Row any] interface {
	*Row
	GetScanTargets() []any
}

// ScanRows runs query and scans by position. GORM's Scan maps columns by reflection, which costs a
// list a third of its rate.
func ScanRows[Row any, Pointer Scannable[Row]](query *gorm.DB) ([]Row, error) {
	var row Row
	rows, err := query.Rows()
	if err != nil {
		return nil, fmt.Errorf("query %T: %w", row, err)
	}
	defer rows.Close()

	targets := Pointer(&row).GetScanTargets()
	var result []Row
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, fmt.Errorf("scan %T: %w", row, err)
		}
		if len(result) == 1 {
			// Doubling up to a page would allocate three times its size.
			result = slices.Grow(result, paging.DefaultLimit)
		}
		result = append(result, row)
	}
	return result, rows.Err()
}

// ScanRow is ScanRows for one row. A missing row is a 404.
func ScanRow[Row any, Pointer Scannable[Row]](query *gorm.DB) (*Row, error) {
	rows, err := ScanRows[Row, Pointer](query)
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, apperror.NotFound()
	}
	return &rows[0], nil
}

// FormatArray returns a PostgreSQL array literal. GORM expands a slice into one parameter per
// element, so each length would be planned separately. The elements must not contain quotes or backslashes.
func FormatArray[T fmt.Stringer](elements []T) string {
	quoted := make([]string, len(elements))
	for index, element := range elements {
		quoted[index] = `"` + element.String() + `"`
	}
	return "{" + strings.Join(quoted, ",") + "}"
}

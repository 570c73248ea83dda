package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ExecTogether runs INSERT and UPDATE statements as one statement, in one round trip. They share a
// snapshot: none sees the changes of another, and no two may change the same row.
func ExecTogether(tx *gorm.DB, writes ...clause.Expr) error {
	names := make([]string, len(writes))
	arguments := make([]any, len(writes))
	for index, write := range writes {
		names[index], arguments[index] = fmt.Sprintf("write_%d AS (?)", index), write
	}
	return tx.Exec("WITH "+strings.Join(names, ", ")+" SELECT", arguments...).Error
}

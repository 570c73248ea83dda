// Package availability holds a professional's alert preferences and unavailable days.
// Package notification applies them to new-offer alerts.
package availability

import (
	"gorm.io/gorm"

	"wardline/server/internal/clock"
)

// Service holds the dependencies of the operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

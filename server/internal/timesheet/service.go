// Package timesheet records the hours of confirmed shifts, from their end to the payroll export.
package timesheet

import (
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/notification"
)

// Service holds the dependencies of the operations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Notifier notification.Notifier
}

// Package seed fills an empty development database with a fictional network around Lyon.
// Every date is relative to the time of seeding.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"wardline/server/internal/filestore"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// Password is the password of every seeded account.
const Password = "wardline-dev"

const (
	timeZone = "Europe/Paris"
	day      = 24 * time.Hour
)

// dataset accumulates the rows to insert. Fixtures refer to each other by the keys of its maps.
type dataset struct {
	now          time.Time
	location     *time.Location
	passwordHash string
	today        time.Time

	institutionsByKey map[string]*model.Institution
	managersByKey     map[string]*model.User
	profilesByKey     map[string]*model.Profile

	institutions     []*model.Institution
	users            []*model.User
	profiles         []*model.Profile
	memberships      []*model.Membership
	documents        []*model.Document
	filesByKey       map[uuid.UUID][]byte
	documentAccesses []*model.DocumentAccess
	unavailableDays  []unavailableDay
	offers           []*model.Offer
	applications     []*model.Application
	historyEntries   []*model.OfferHistoryEntry
	timesheets       []*model.Timesheet
	inboxEntries     []inboxEntry
}

type unavailableDay struct {
	UserID uuid.UUID
	Day    time.Time
}

// Run seeds db in one transaction, unless it already has an account or an institution.
func Run(ctx context.Context, db *gorm.DB, files filestore.FileStore, now time.Time) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var hasData bool
		err := tx.Raw("SELECT EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM institutions)").Scan(&hasData).Error
		if err != nil || hasData {
			return err
		}
		data, err := buildDataset(now)
		if err != nil {
			return err
		}
		if err := data.insertRows(tx); err != nil {
			return err
		}
		if err := data.insertInboxEntries(ctx, tx); err != nil {
			return err
		}
		return data.storeFiles(ctx, files)
	})
}

func buildDataset(now time.Time) (*dataset, error) {
	location, err := walltime.LoadLocation(timeZone)
	if err != nil {
		return nil, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return nil, fmt.Errorf("hash the seed password: %w", err)
	}
	data := &dataset{
		now:               now,
		location:          location,
		passwordHash:      string(passwordHash),
		today:             walltime.GetDate(now, location),
		institutionsByKey: map[string]*model.Institution{},
		managersByKey:     map[string]*model.User{},
		profilesByKey:     map[string]*model.Profile{},
		filesByKey:        map[uuid.UUID][]byte{},
	}
	data.addInstitutions()
	data.addProfessionals()
	if err := data.addDocuments(); err != nil {
		return nil, err
	}
	data.addMemberships()
	data.addPastOffers()
	data.addUpcomingOffers()
	return data, nil
}

// insertRows inserts the tables in foreign-key order.
func (d *dataset) insertRows(tx *gorm.DB) error {
	for _, rows := range []any{
		d.institutions, d.users, d.profiles, d.memberships, d.documents, d.documentAccesses,
		d.unavailableDays, d.offers, d.applications, d.historyEntries, d.timesheets,
	} {
		if err := tx.Create(rows).Error; err != nil {
			return fmt.Errorf("insert %T: %w", rows, err)
		}
	}
	// The inbox entries already hold the reminders that the expiry job would send.
	return tx.Exec(`
		UPDATE documents SET notified_validity = CASE WHEN expires_on < ? THEN 'expired' ELSE 'expiring' END
		WHERE expires_on <= ?`, d.today, d.today.AddDate(0, 0, expiryReminderDays)).Error
}

package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"wardline/server/migrations"
)

// Migrate applies the pending migrations. Replicas may call it simultaneously.
func Migrate(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// HasPendingMigrations reports whether the schema is older than this binary expects.
func HasPendingMigrations(ctx context.Context, db *gorm.DB) (bool, error) {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return false, err
	}
	return provider.HasPending(ctx)
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	const retryPeriodSeconds, retryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryPeriodSeconds, retryCount))
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

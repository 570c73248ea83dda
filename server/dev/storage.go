package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"filippo.io/age"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/filestore"
)

const (
	dataDirectory          = ".data"
	invalidCatalogNameCode = "3D000"
)

// storage is the dev server's database and its document directory.
type storage struct {
	db    *gorm.DB
	files filestore.FileStore

	config      *pgx.ConnConfig
	directory   string
	isTemporary bool
}

// openStorage creates the database if it is missing, and migrates it.
func openStorage(ctx context.Context, settings settings, timeSource clock.Clock) (*storage, error) {
	config, err := database.ParseURL(settings.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	store := &storage{
		config:      config,
		directory:   filepath.Join(dataDirectory, "database-"+url.PathEscape(config.Database)),
		isTemporary: settings.isTemporary,
	}
	if err := store.connect(ctx, timeSource); err != nil {
		// pgx reports each attempted address on its own line.
		return nil, fmt.Errorf("cannot use PostgreSQL; start it or set DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	if err := errors.Join(database.Migrate(ctx, store.db), store.openFiles()); err != nil {
		return nil, errors.Join(err, store.close())
	}
	return store, nil
}

// connect always creates a temporary database, so that one which already holds data is never dropped.
func (s *storage) connect(ctx context.Context, timeSource clock.Clock) (err error) {
	if !s.isTemporary {
		s.db, err = database.Open(ctx, s.config, database.DefaultPoolSize, timeSource)
		if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != invalidCatalogNameCode {
			return err
		}
	}
	if err := s.administerDatabase(ctx, "CREATE DATABASE %s"); err != nil {
		return err
	}
	s.db, err = database.Open(ctx, s.config, database.DefaultPoolSize, timeSource)
	return err
}

func (s *storage) openFiles() error {
	documentKey, err := s.loadDocumentKey()
	if err != nil {
		return fmt.Errorf("load document key in %s: %w", s.directory, err)
	}
	s.files, err = filestore.NewDisk(filepath.Join(s.directory, "documents"), documentKey)
	return err
}

// loadDocumentKey generates the key on first use.
func (s *storage) loadDocumentKey() (string, error) {
	path := filepath.Join(s.directory, "document.key")
	content, err := os.ReadFile(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return string(content), err
	}
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return "", err
	}
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return "", err
	}
	return identity.String(), os.WriteFile(path, []byte(identity.String()), 0o600)
}

func (s *storage) close() error {
	if err := database.Close(s.db); err != nil || !s.isTemporary {
		return err
	}
	return errors.Join(s.administerDatabase(context.Background(), "DROP DATABASE %s"), os.RemoveAll(s.directory))
}

// administerDatabase runs statementFormat, with the database's name, from the maintenance database.
func (s *storage) administerDatabase(ctx context.Context, statementFormat string) error {
	config := s.config.Copy()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{s.config.Database}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}

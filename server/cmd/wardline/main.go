// Command wardline is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/config"
	"wardline/server/internal/database"
)

const usage = `usage: wardline <command>

  serve                      Serve the API
  migrate                    Apply the pending database migrations
  generate-keys              Print a new SECRET_KEY and DOCUMENT_KEY
  institutions list          List the open institutions
  institutions verify ID     Show an institution to professionals as verified
  institutions suspend ID    Unlist it, end its access and cancel its future offers
  institutions unsuspend ID  Lift a suspension`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, os.Args[1:], os.Environ(), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments, environment []string, output io.Writer) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch command, hasOperands := arguments[0], len(arguments) > 1; {
	case command == "serve" && !hasOperands:
		return serve(ctx, environment, output)
	case command == "migrate" && !hasOperands:
		return runWithDatabase(ctx, environment, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
	case command == "generate-keys" && !hasOperands:
		return generateKeys(output)
	case command == "institutions":
		return runInstitutionCommand(ctx, arguments[1:], environment, output)
	default:
		return errors.New(usage)
	}
}

// runWithDatabase runs a command that needs no setting but the database's.
func runWithDatabase(ctx context.Context, environment []string, command func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, settings)
	if err != nil {
		return err
	}
	return errors.Join(command(db), database.Close(db))
}

func openDatabase(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	connectionConfig, err := database.ParseURL(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	db, err := database.Open(ctx, connectionConfig, settings.PoolSize, clock.System{})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

package testsupport

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/migrations"
)

const (
	// go test runs packages as parallel processes. Advisory locks cap their simultaneous databases,
	// which keeps the suite within PostgreSQL's default of 100 connections on any number of cores.
	databaseSlotCount = 8
	poolSize          = 6
	slotTimeout       = 5 * time.Minute
	templatePrefix    = "wardline_test_template_"
)

// administrator owns the process's one connection for creating databases and holding locks.
type administrator struct {
	mutex        sync.Mutex
	connection   *pgx.Conn
	templateName string
	// A session may take its own advisory lock again, so this process's slots are tracked here.
	heldNames map[string]bool
}

var getAdministrator = sync.OnceValues(func() (*administrator, error) {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildDatabaseURL("postgres"))
	if err != nil {
		return nil, fmt.Errorf("connect to the PostgreSQL server of DATABASE_URL: %w", err)
	}
	admin := &administrator{connection: connection, heldNames: map[string]bool{}}
	return admin, admin.prepareTemplate(ctx)
})

// CreateDatabase returns the address of a migrated, empty database that no other test uses meanwhile.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	admin, err := getAdministrator()
	require.NoError(t, err)
	var name string
	for deadline := time.Now().Add(slotTimeout); ; time.Sleep(20 * time.Millisecond) {
		name, err = admin.tryAcquireSlot(context.Background())
		require.NoError(t, err)
		if name != "" {
			break
		}
		require.True(t, time.Now().Before(deadline), "no database slot was free within %s", slotTimeout)
	}
	t.Cleanup(func() { assert.NoError(t, admin.releaseSlot(context.Background(), name)) })
	require.NoError(t, admin.prepareDatabase(context.Background(), name))
	return buildDatabaseURL(name)
}

func buildDatabaseURL(name string) string {
	return database.ReplaceName(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"), name)
}

// tryAcquireSlot returns the name of the slot's database, or an empty name if every slot is taken.
func (a *administrator) tryAcquireSlot(ctx context.Context) (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	for slot := range databaseSlotCount {
		name := fmt.Sprintf("wardline_test_%d", slot)
		if a.heldNames[name] {
			continue
		}
		isLocked, err := a.tryLock(ctx, name)
		if err != nil {
			return "", err
		}
		if isLocked {
			a.heldNames[name] = true
			return name, nil
		}
	}
	return "", nil
}

func (a *administrator) releaseSlot(ctx context.Context, name string) error {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	delete(a.heldNames, name)
	return a.unlock(ctx, name)
}

// prepareDatabase empties the slot's database, and copies the template only if that fails, because
// creating and dropping a database takes longer than most tests.
func (a *administrator) prepareDatabase(ctx context.Context, name string) error {
	if resetDatabase(ctx, name, a.templateName) == nil {
		return nil
	}
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if err := a.recreateDatabase(ctx, name, a.templateName); err != nil {
		return err
	}
	return recordSchemaVersion(ctx, name, a.templateName)
}

// prepareTemplate migrates one template per version of the migrations, and keeps it between runs.
func (a *administrator) prepareTemplate(ctx context.Context) (err error) {
	if a.templateName, err = getTemplateName(); err != nil {
		return err
	}
	if err := a.execute(ctx, "SELECT pg_advisory_lock(hashtext($1))", templatePrefix); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, a.unlock(ctx, templatePrefix)) }()
	// The shared lock lasts as long as the process, and tells other runs that the template is in use.
	if err := a.execute(ctx, "SELECT pg_advisory_lock_shared(hashtext($1))", a.templateName); err != nil {
		return err
	}
	rows, _ := a.connection.Query(ctx, "SELECT datname FROM pg_database WHERE starts_with(datname, $1)", templatePrefix)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	if err := a.dropStaleTemplates(ctx, names); err != nil || slices.Contains(names, a.templateName) {
		return err
	}
	return a.createTemplate(ctx)
}

// dropStaleTemplates drops the templates of other migrations, unless another run is using them.
func (a *administrator) dropStaleTemplates(ctx context.Context, names []string) error {
	for _, name := range names {
		if name == a.templateName {
			continue
		}
		isUnused, err := a.tryLock(ctx, name)
		if err == nil && isUnused {
			err = errors.Join(a.dropDatabase(ctx, name), a.unlock(ctx, name))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// createTemplate migrates under another name, so that an interrupted run leaves no partial template.
func (a *administrator) createTemplate(ctx context.Context) error {
	const stagingName = templatePrefix + "staging"
	if err := a.recreateDatabase(ctx, stagingName, "template1"); err != nil {
		return err
	}
	config, err := database.ParseURL(buildDatabaseURL(stagingName))
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config, poolSize, clock.System{})
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return a.execute(ctx, "ALTER DATABASE "+stagingName+" RENAME TO "+a.templateName)
}

func getTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%s%x", templatePrefix, hash.Sum(nil)[:6]), nil
}

func (a *administrator) recreateDatabase(ctx context.Context, name, templateName string) error {
	if err := a.dropDatabase(ctx, name); err != nil {
		return err
	}
	return a.execute(ctx, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
}

// dropDatabase retries without FORCE, with which an ordinary role may not end an autovacuum worker.
func (a *administrator) dropDatabase(ctx context.Context, name string) error {
	if a.execute(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") == nil {
		return nil
	}
	return a.execute(ctx, "DROP DATABASE IF EXISTS "+name)
}

func (a *administrator) tryLock(ctx context.Context, name string) (isLocked bool, err error) {
	err = a.connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isLocked)
	return isLocked, err
}

func (a *administrator) unlock(ctx context.Context, name string) error {
	return a.execute(ctx, "SELECT pg_advisory_unlock(hashtext($1))", name)
}

func (a *administrator) execute(ctx context.Context, statement string, arguments ...any) error {
	if _, err := a.connection.Exec(ctx, statement, arguments...); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

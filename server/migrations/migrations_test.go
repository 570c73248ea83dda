package migrations_test

import (
	"net/http"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/testsupport"
	"wardline/server/migrations"
)

// startOnFirstSchema returns a server whose database has only the first migration.
func startOnFirstSchema(t *testing.T) *testsupport.Server {
	server := testsupport.NewServer(t)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 1)
	require.NoError(t, err)
	return server
}

func dumpProductTables(server *testsupport.Server) map[string]string {
	tables := server.DumpTables()
	delete(tables, goose.DefaultTablename)
	return tables
}

func TestMigrationsKeepTheRowsOfTheFirstSchema(t *testing.T) {
	t.Parallel()
	server := startOnFirstSchema(t)
	manager := server.CreateManager()
	offerPath := "/offers/" + server.InsertOpenOffer(manager).ID.String()
	application := testsupport.Decode[api.Application](server.CreateMember(manager).Post(offerPath+"/apply", nil))
	manager.Post(offerPath+"/select", api.ApplicationReference{ApplicationID: application.ID}).RequireStatus(http.StatusOK)
	expected := dumpProductTables(server)

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	assert.Equal(t, expected, dumpProductTables(server))
}

func TestMigrationsResumeAfterAnInterruptedIndexBuild(t *testing.T) {
	t.Parallel()
	server := startOnFirstSchema(t)
	server.Exec("CREATE INDEX notifications_covering_key ON notifications (user_id)")

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	assert.Equal(t, 1, server.CountRows("pg_indexes", "indexname = 'notifications_pkey' AND indexdef LIKE '%INCLUDE (read_at)'"))
}

func TestMigratedSchemaRefusesOverlapWithRunningShift(t *testing.T) {
	t.Parallel()
	server := startOnFirstSchema(t)
	manager := server.CreateManager()
	nurse := server.CreateMember(manager)
	offer := server.InsertOpenOffer(manager)
	server.InsertApplication(nurse, offer, api.ApplicationStatusSelected)
	pending := server.InsertApplication(nurse, server.InsertOpenOffer(manager), api.ApplicationStatusApplied)
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	server.Clock.Set(offer.StartsAt)
	server.RunJobs()

	err := server.DB.Exec("UPDATE applications SET status = 'selected' WHERE id = ?", pending.ID).Error

	assert.True(t, database.ViolatesConstraint(err, "applications_no_overlap"), err)
}

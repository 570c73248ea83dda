package testsupport

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func resetServerDatabase(server *Server) error {
	admin, err := getAdministrator()
	require.NoError(server.T, err)
	return resetDatabase(server.T.Context(), server.DB.Migrator().CurrentDatabase(), admin.templateName)
}

func TestResetDeletesRowsThatReferenceEachOther(t *testing.T) {
	server := NewServer(t)
	server.CreateMember(server.CreateManager())

	require.NoError(t, resetServerDatabase(server))

	assert.Zero(t, server.StartReplica().CountRows("users", "true"))
}

func TestResetRefusesAlteredDatabase(t *testing.T) {
	for _, statement := range []string{
		"ALTER TABLE sessions RENAME TO renamed_sessions",
		"ALTER TABLE offers ADD CHECK (false)",
		"CREATE FUNCTION get_one() RETURNS int RETURN 1",
		"DELETE FROM goose_db_version WHERE version_id > 0",
	} {
		t.Run(statement, func(t *testing.T) {
			server := NewServer(t)
			server.Exec(statement)

			assert.ErrorContains(t, resetServerDatabase(server), "schema version differs")
		})
	}
}

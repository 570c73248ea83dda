package testsupport

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

// schemaVersionQuery identifies the template, $1, and the transactions that wrote the schema, the
// database's settings and the migration history. Its result changes when a test alters any of them.
const schemaVersionQuery = `
	SELECT $1::text || ':' || sum(xmin::text::bigint) FROM (
		SELECT xmin FROM pg_class
		UNION ALL SELECT xmin FROM pg_attribute
		UNION ALL SELECT xmin FROM pg_constraint
		UNION ALL SELECT xmin FROM pg_proc
		UNION ALL SELECT xmin FROM pg_trigger
		UNION ALL SELECT xmin FROM goose_db_version
		UNION ALL SELECT setting.xmin FROM pg_db_role_setting AS setting
			JOIN pg_database ON pg_database.oid = setdatabase AND datname = current_database()
	) AS definitions`

// recordSchemaVersion stores the schema version of a new copy of the template as its comment.
func recordSchemaVersion(ctx context.Context, name, templateName string) error {
	connection, err := pgx.Connect(ctx, buildDatabaseURL(name))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	var version string
	if err := connection.QueryRow(ctx, schemaVersionQuery, templateName).Scan(&version); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "COMMENT ON DATABASE "+name+" IS '"+version+"'")
	return err
}

// resetDatabase ends the previous test's connections and deletes its rows. It fails if the database
// is missing or its schema differs from the template's.
func resetDatabase(ctx context.Context, name, templateName string) error {
	connection, err := pgx.Connect(ctx, buildDatabaseURL(name))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if err := terminateOtherConnections(ctx, connection); err != nil {
		return err
	}
	if err := checkSchemaVersion(ctx, connection, templateName); err != nil {
		return err
	}
	return deleteAllRows(ctx, connection)
}

func terminateOtherConnections(ctx context.Context, connection *pgx.Conn) error {
	const query = `SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`
	for {
		var connectionCount int
		if err := connection.QueryRow(ctx, query).Scan(&connectionCount); err != nil || connectionCount == 0 {
			return err
		}
		time.Sleep(5 * time.Millisecond)
	}
}

func checkSchemaVersion(ctx context.Context, connection *pgx.Conn, templateName string) error {
	const query = `SELECT shobj_description(oid, 'pg_database') IS NOT DISTINCT FROM (` + schemaVersionQuery + `)
		FROM pg_database WHERE datname = current_database()`
	var isUnchanged bool
	if err := connection.QueryRow(ctx, query, templateName).Scan(&isUnchanged); err != nil || isUnchanged {
		return err
	}
	return errors.New("the schema version differs from the recorded one")
}

// deleteAllRows uses one statement, at whose end the foreign keys are checked. TRUNCATE would create
// a new file for every table and index.
func deleteAllRows(ctx context.Context, connection *pgx.Conn) error {
	rows, _ := connection.Query(ctx, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'")
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	deletions := make([]string, len(tableNames))
	for index, tableName := range tableNames {
		deletions[index] = fmt.Sprintf("deleted_%[1]s AS (DELETE FROM %[1]s)", tableName)
	}
	_, err = connection.Exec(ctx, "SET synchronous_commit = off; WITH "+strings.Join(deletions, ", ")+" SELECT")
	return err
}

package main

import (
	"crypto/rand"
	"io"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/testsupport"
)

func TestDocumentsSurviveRestart(t *testing.T) {
	t.Chdir(t.TempDir())
	devSettings, key := settings{DatabaseURL: testsupport.CreateDatabase(t)}, uuid.New()
	first, err := openStorage(t.Context(), devSettings, clock.System{})
	require.NoError(t, err)
	require.NoError(t, first.files.Put(t.Context(), key, strings.NewReader("diploma")))
	require.NoError(t, first.close())

	second, err := openStorage(t.Context(), devSettings, clock.System{})
	require.NoError(t, err)
	defer func() { assert.NoError(t, second.close()) }()
	file, err := second.files.Open(t.Context(), key)
	require.NoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file)

	require.NoError(t, err)
	assert.Equal(t, "diploma", string(content))
}

func TestTemporaryDatabaseIsDroppedOnClose(t *testing.T) {
	t.Chdir(t.TempDir())
	observer := testsupport.NewServer(t)
	name := "wardline_test_" + strings.ToLower(rand.Text())
	store, err := openStorage(t.Context(), settings{DatabaseURL: database.ReplaceName(observer.DatabaseURL, name), isTemporary: true}, clock.System{})
	require.NoError(t, err)

	require.NoError(t, store.close())

	assert.Zero(t, observer.CountRows("pg_database", "datname = ?", name))
}

func TestTemporaryModeRefusesExistingDatabase(t *testing.T) {
	_, err := openStorage(t.Context(), settings{DatabaseURL: testsupport.CreateDatabase(t), isTemporary: true}, clock.System{})

	assert.ErrorContains(t, err, "already exists")
}

func TestUnreachableDatabaseIsOneLineThatNamesSetting(t *testing.T) {
	proxy := testsupport.StartDatabaseProxy(t, testsupport.CreateDatabase(t))
	proxy.Cut()

	_, err := openStorage(t.Context(), settings{DatabaseURL: proxy.URL}, clock.System{})

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

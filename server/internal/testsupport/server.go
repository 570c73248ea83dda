// Package testsupport runs the real server on its own PostgreSQL database, for tests over HTTP.
package testsupport

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"wardline/server/internal/app"
	"wardline/server/internal/database"
	"wardline/server/internal/filestore/filestoretest"
	"wardline/server/internal/mail"
	"wardline/server/internal/notification"
)

// StartTime is each server's initial time: Sunday 10 January 2027, 09:00 in Paris.
var StartTime = time.Date(2027, time.January, 10, 8, 0, 0, 0, time.UTC)

// Secret is the secret of every test server.
const Secret = "a secret of at least 32 bytes, for tests only"

// Server is one replica and its stand-ins. Its jobs run only when RunJobs is called.
type Server struct {
	T           testing.TB
	URL         string
	DatabaseURL string
	App         *app.App
	DB          *gorm.DB
	Clock       *Clock
	Mailer      *Mailer
	Files       *filestoretest.Memory
	Logs        *LogBuffer
	// Anonymous sends no token.
	Anonymous *Client

	statements *statementCounter
}

// NewServer starts a server on an empty database. Each option may change its dependencies.
func NewServer(t testing.TB, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	return StartServer(t, CreateDatabase(t), options...)
}

// StartServer starts a server on the migrated database at databaseURL.
func StartServer(t testing.TB, databaseURL string, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	server := &Server{T: t, DatabaseURL: databaseURL, Clock: &Clock{}, Mailer: &Mailer{}, Files: &filestoretest.Memory{}, Logs: &LogBuffer{}}
	server.Clock.Set(StartTime)
	t.Cleanup(server.printErrorLogs)
	server.start(options)
	return server
}

// StartReplica starts another server with the same database, clock, mailer, files and logs.
func (s *Server) StartReplica(options ...func(*app.Dependencies)) *Server {
	s.T.Helper()
	replica := *s
	replica.start(options)
	return &replica
}

// RunJobs runs every scheduled job once, then delivers the mail that is due.
func (s *Server) RunJobs() {
	s.T.Helper()
	require.NoError(s.T, s.App.RunJobsOnce(s.T.Context()))
}

// DeliverMail drains the outbox and returns every message delivered so far.
func (s *Server) DeliverMail() []mail.Message {
	s.T.Helper()
	require.NoError(s.T, s.App.Outbox.Drain(s.T.Context()))
	return s.Mailer.ListMessages()
}

// CountStatements returns the number of SQL statements that the requests of action run.
func (s *Server) CountStatements(action func()) int {
	initialCount := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - initialCount)
}

func (s *Server) start(options []func(*app.Dependencies)) {
	s.T.Helper()
	s.openDatabase()
	listener := httptest.NewUnstartedServer(nil)
	s.URL = "http://" + listener.Listener.Addr().String()
	dependencies := app.Dependencies{
		DB:                s.DB,
		DatabaseURL:       s.DatabaseURL,
		Clock:             s.Clock,
		Logger:            slog.New(slog.NewJSONHandler(s.Logs, nil)),
		Mailer:            s.Mailer,
		Files:             s.Files,
		Notifier:          &notification.PostgresNotifier{DB: s.DB},
		Secret:            []byte(Secret),
		BcryptCost:        bcrypt.MinCost,
		PublicURL:         s.URL,
		MinimumRest:       11 * time.Hour,
		MaximumWeeklyWork: 48 * time.Hour,
	}
	for _, option := range options {
		option(&dependencies)
	}
	var err error
	s.App, err = app.New(dependencies)
	require.NoError(s.T, err)

	listener.Config.Handler = s.App.Handler
	listener.Start()
	s.Anonymous = &Client{T: s.T, BaseURL: s.URL, HTTP: listener.Client()}
	ctx, stopWorkers := context.WithCancel(context.Background())
	workerResult := make(chan error, 1)
	go func() { workerResult <- s.App.RunWorkers(ctx) }()
	s.T.Cleanup(func() {
		stopWorkers()
		assert.NoError(s.T, <-workerResult)
		listener.Close()
	})
}

func (s *Server) openDatabase() {
	s.T.Helper()
	config, err := database.ParseURL(s.DatabaseURL)
	require.NoError(s.T, err)
	s.statements = &statementCounter{}
	config.Tracer = s.statements
	config.RuntimeParams["synchronous_commit"] = "off"
	s.DB, err = database.Open(context.Background(), config, poolSize, s.Clock)
	require.NoError(s.T, err)
	s.T.Cleanup(func() { assert.NoError(s.T, database.Close(s.DB)) })
}

// printErrorLogs shows the causes that a 500 response does not contain.
func (s *Server) printErrorLogs() {
	if !s.T.Failed() {
		return
	}
	for line := range strings.Lines(s.Logs.String()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			s.T.Log(line)
		}
	}
}

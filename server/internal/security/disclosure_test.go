package security_test

import (
	"log/slog"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/testsupport"
)

// sendEveryOperation leaves out the operations that would end the callers' sessions.
func (s *scenario) sendEveryOperation(t *testing.T, check func(*testsupport.Response)) {
	for _, operation := range listOperations(t) {
		if !slices.Contains([]string{"signOut", "deleteMe", "resetPassword"}, operation.OperationID) {
			check(operation.send(s.getAuthorizedCaller(operation), listEntries(s)[operation.OperationID]))
		}
	}
}

// This test replaces the default logger, so it is not parallel.
func TestLogsHoldNoSecretOrPersonalData(t *testing.T) {
	s := createScenario(t)
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewJSONHandler(s.server.Logs, &slog.HandlerOptions{Level: slog.LevelDebug})))
	s.server.Anonymous.Post("/auth/reset", object{"email": s.nurse.Email, "code": s.resetCode, "password": "too short"})
	s.server.Anonymous.Get("/unknown/" + s.calendarToken)

	s.sendEveryOperation(t, func(*testsupport.Response) {})
	// PostgreSQL's detail for a violated constraint quotes the whole row.
	for _, tableName := range []string{"profiles", "offers", "device_tokens", "password_resets", "institutions", "documents"} {
		s.server.Exec("ALTER TABLE " + tableName + " ADD CHECK (false) NOT VALID")
	}
	s.server.Files.SetFailing(true)
	s.sendEveryOperation(t, func(*testsupport.Response) {})

	logs := s.server.Logs.String()
	assert.Contains(t, logs, "violates check constraint")
	for _, text := range []string{
		s.nurse.Token, s.manager.Token, s.calendarToken, s.resetCode, s.invitationCode, joinCode, testsupport.Password, "too short",
		"@example.org", "Zoé", "Martin", "Fontaine", "Dubois", "Villeurbanne", "45.7123", "4.8456", "push-id", "127.0.0.1",
	} {
		assert.NotContains(t, logs, text)
	}
}

func TestEveryResponseHasSecurityHeaders(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	checkHeaders := func(response *testsupport.Response) {
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"), "%s", response)
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"), "%s", response)
		assert.Contains(t, response.Header.Get("Strict-Transport-Security"), "max-age=63072000", "%s", response)
	}

	s.sendEveryOperation(t, checkHeaders)
	checkHeaders(s.server.Anonymous.Get("/me").RequireStatus(http.StatusUnauthorized))
	checkHeaders(s.server.Anonymous.Get("/unknown").RequireStatus(http.StatusNotFound))
}

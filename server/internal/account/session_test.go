package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func requireSignedOut(client *testsupport.Client) {
	client.T.Helper()
	client.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	otherDevice := startOtherSession(server, nurse)

	nurse.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(nurse.Client)
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	server.Clock.Advance(365*24*time.Hour - time.Second)
	nurse.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)

	requireSignedOut(nurse.Client)
}

func TestJobDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	server.Clock.Advance(366 * 24 * time.Hour)
	startOtherSession(server, nurse)

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("sessions", "user_id = ?", nurse.ID))
}

func TestAuthenticationRefusesTokensThatServerDidNotIssue(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.CreateProfessional().Token, &claims)
	require.NoError(t, err)
	cases := map[string]struct {
		token *jwt.Token
		key   any
	}{
		"other secret":    {jwt.NewWithClaims(jwt.SigningMethodHS256, claims), []byte("another secret")},
		"no signature":    {jwt.NewWithClaims(jwt.SigningMethodNone, claims), jwt.UnsafeAllowNoneSignatureType},
		"other algorithm": {jwt.NewWithClaims(jwt.SigningMethodHS512, claims), []byte(testsupport.Secret)},
		"no expiry":       {jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}), []byte(testsupport.Secret)},
	}

	for name, testCase := range cases {
		token, err := testCase.token.SignedString(testCase.key)
		require.NoError(t, err)
		assert.Equal(t, http.StatusUnauthorized, server.Anonymous.WithToken(token).Get("/me").Status, name)
	}
}

func TestAuthenticationRunsOneStatement(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()

	statementCount := server.CountStatements(func() { manager.Get("/profile").RequireStatus(http.StatusForbidden) })

	assert.Equal(t, 1, statementCount)
}

func TestDeviceTokenReplacesThatOfItsSession(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	nurse.Put("/me/device-token", api.DeviceToken{PushID: "first", Platform: "ios"}).RequireStatus(http.StatusNoContent)
	nurse.Put("/me/device-token", api.DeviceToken{PushID: "second", Platform: "ios"}).RequireStatus(http.StatusNoContent)

	var pushIDs []string
	require.NoError(t, server.DB.Table("device_tokens").Pluck("push_id", &pushIDs).Error)
	assert.Equal(t, []string{"second"}, pushIDs)
}

func TestSignOutDeletesDeviceToken(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	nurse.Put("/me/device-token", api.DeviceToken{PushID: "device", Platform: "android"}).RequireStatus(http.StatusNoContent)

	nurse.Post("/auth/signout", nil)

	assert.Zero(t, server.CountRows("device_tokens", "user_id = ?", nurse.ID))
}

package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

const incorrectPassword = "not the password"

func failSignIns(server *testsupport.Server, email string, attemptCount int) {
	for range attemptCount {
		signIn(server, email, incorrectPassword).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func startOtherSession(server *testsupport.Server, account *testsupport.Account) *testsupport.Client {
	return server.Anonymous.WithToken(testsupport.Decode[api.Session](signIn(server, account.Email, testsupport.Password)).Token)
}

func TestSignInIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	signUp(server, "zoe@example.org", testsupport.Password)

	session := testsupport.Decode[api.Session](signIn(server, "Zoe@Example.org ", testsupport.Password))

	assert.Equal(t, "zoe@example.org", session.User.Email)
}

func TestSignInAcceptsDecomposedAccentsInPassword(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	signUp(server, "zoe@example.org", "garde d'\u00e9t\u00e9")

	signIn(server, "zoe@example.org", "garde d'e\u0301te\u0301").RequireStatus(http.StatusOK)
}

func TestSignInAnswersUnknownAddressLikeIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	known := signIn(server, server.CreateProfessional().Email, incorrectPassword)
	unknown := signIn(server, "nobody@example.org", incorrectPassword)

	known.RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestSignInDoesNotTruncateLongPassword(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	password := strings.Repeat("a", 72)
	signUp(server, "zoe@example.org", password).RequireStatus(http.StatusCreated)

	signIn(server, "zoe@example.org", password+"b").RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestTenFailedSignInsBlockAddressForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	failSignIns(server, nurse.Email, 10)

	server.Clock.Advance(14 * time.Minute)
	refused := signIn(server, nurse.Email, testsupport.Password)
	server.Clock.Advance(time.Minute)
	accepted := signIn(server, nurse.Email, testsupport.Password)

	refused.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", refused.Header.Get("Retry-After"))
	accepted.RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	failSignIns(server, nurse.Email, 9)

	for range 3 {
		signIn(server, nurse.Email, testsupport.Password).RequireStatus(http.StatusOK)
	}
}

func TestSignInLimitHoldsForConcurrentAttemptsOnTwoReplicas(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	replicas := []*testsupport.Server{server, server.StartReplica()}

	responses := testsupport.RunConcurrently(30, func(index int) *testsupport.Response {
		return signIn(replicas[index%2], "nobody@example.org", incorrectPassword)
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, testsupport.CountByStatus(responses))
}

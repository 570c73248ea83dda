package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func signUp(server *testsupport.Server, email, password string) *testsupport.Response {
	return server.Anonymous.Post("/auth/signup", api.SignUpRequest{Email: email, Password: password, Role: api.RoleProfessional, Locale: api.LocaleFr})
}

func signIn(server *testsupport.Server, email, password string) *testsupport.Response {
	return server.Anonymous.Post("/auth/signin", api.SignInRequest{Email: email, Password: password})
}

func TestSignUpReturnsWorkingSession(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	session := testsupport.Decode[api.Session](signUp(server, " Zoe@Example.org", testsupport.Password))

	assert.Equal(t, api.User{
		ID:          session.User.ID,
		Role:        api.RoleProfessional,
		Email:       "zoe@example.org",
		Locale:      api.LocaleFr,
		TimeZone:    "Europe/Paris",
		PushEnabled: true,
		CreatedAt:   testsupport.StartTime,
		Onboarding:  &api.Onboarding{},
	}, testsupport.Decode[api.User](server.Anonymous.WithToken(session.Token).Get("/me")))
}

func TestSignUpRefusesTakenAddressInAnyCase(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	existing := server.CreateProfessional()

	signUp(server, strings.ToUpper(existing.Email), testsupport.Password).RequireProblem(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	responses := testsupport.RunConcurrently(8, func(int) *testsupport.Response {
		return signUp(server, "zoe@example.org", testsupport.Password)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, testsupport.CountByStatus(responses))
}

func TestSignUpRefusesInvalidAddress(t *testing.T) {
	t.Parallel()
	signUp(testsupport.NewServer(t), "zoe@example", testsupport.Password).RequireFieldError("email", api.FieldErrorCodeInvalidEmail)
}

func TestSignUpCountsMinimumPasswordLengthInCharacters(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	signUp(server, "zoe@example.org", strings.Repeat("é", 9)).RequireFieldError("password", api.FieldErrorCodePasswordTooShort)
	signUp(server, "zoe@example.org", strings.Repeat("é", 10)).RequireStatus(http.StatusCreated)
}

func TestSignUpCountsMaximumPasswordLengthInBytes(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	signUp(server, "zoe@example.org", strings.Repeat("é", 36)+"a").RequireFieldError("password", api.FieldErrorCodePasswordTooLong)
	signUp(server, "zoe@example.org", strings.Repeat("é", 36)).RequireStatus(http.StatusCreated)
}

package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/mail/smtptest"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

const newPassword = "a different password"

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

func requestReset(server *testsupport.Server, email string) *testsupport.Response {
	return server.Anonymous.Post("/auth/forgot", api.ForgotPasswordRequest{Email: email})
}

func requestResetCode(server *testsupport.Server, email string) string {
	requestReset(server, email).RequireStatus(http.StatusNoContent)
	messages := server.DeliverMail()
	require.NotEmpty(server.T, messages)
	return resetCodePattern.FindString(messages[len(messages)-1].Text)
}

func resetPassword(server *testsupport.Server, email, code string) *testsupport.Response {
	return server.Anonymous.Post("/auth/reset", api.ResetPasswordRequest{Email: email, Code: code, Password: newPassword})
}

func requireInvalidCode(response *testsupport.Response) {
	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidResetCode)
}

func changePassword(account *testsupport.Account, currentPassword string) *testsupport.Response {
	return account.Put("/me/password", api.ChangePasswordRequest{CurrentPassword: currentPassword, Password: newPassword})
}

func TestResetWorksWithCodeReceivedOverSMTP(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	server := testsupport.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = smtpServer.NewMailer() })
	nurse := server.CreateProfessional()

	requestReset(server, nurse.Email).RequireStatus(http.StatusNoContent)
	message := smtpServer.WaitForMessage()
	resetPassword(server, message.To, resetCodePattern.FindString(message.Text)).RequireStatus(http.StatusNoContent)

	signIn(server, nurse.Email, newPassword).RequireStatus(http.StatusOK)
	signIn(server, nurse.Email, testsupport.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetMailIsInAccountLanguage(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateUser(api.RoleProfessional, func(user *model.User) { user.Locale = api.LocaleFr })

	code := requestResetCode(server, nurse.Email)

	assert.Contains(t, server.DeliverMail()[0].Text, "Votre code est "+code)
}

func TestForgotAnswersUnknownAddressLikeKnownOne(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for _, email := range []string{server.CreateProfessional().Email, "nobody@example.org"} {
		for range 3 {
			requestReset(server, email).RequireStatus(http.StatusNoContent)
		}
		requestReset(server, email).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	}
	assert.Len(t, server.DeliverMail(), 3)
}

func TestResetCodeIsNotStoredInClear(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.Mailer.SetFailing(true)
	requestReset(server, server.CreateProfessional().Email)
	server.DeliverMail()
	storedText := server.DumpTables()

	server.Mailer.SetFailing(false)
	server.Clock.Advance(time.Minute)
	code := resetCodePattern.FindString(server.DeliverMail()[0].Text)

	assert.NotEmpty(t, storedText["mail_outbox"])
	assert.NotContains(t, storedText["mail_outbox"]+storedText["password_resets"], code)
}

func TestResetAcceptsCodeWithSpaces(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	code := requestResetCode(server, nurse.Email)

	resetPassword(server, nurse.Email, code[:4]+" "+code[4:]+" ").RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	code := requestResetCode(server, nurse.Email)

	responses := testsupport.RunConcurrently(4, func(int) *testsupport.Response { return resetPassword(server, nurse.Email, code) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 3}, testsupport.CountByStatus(responses))
}

func TestResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	early, late := server.CreateProfessional(), server.CreateProfessional()
	earlyCode, lateCode := requestResetCode(server, early.Email), requestResetCode(server, late.Email)

	server.Clock.Advance(15*time.Minute - time.Second)
	resetPassword(server, early.Email, earlyCode).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(time.Second)
	requireInvalidCode(resetPassword(server, late.Email, lateCode))
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusNoContent, 5: http.StatusUnprocessableEntity} {
		nurse := server.CreateProfessional()
		code := requestResetCode(server, nurse.Email)
		testsupport.RunConcurrently(failureCount, func(int) *testsupport.Response { return resetPassword(server, nurse.Email, "0") })

		resetPassword(server, nurse.Email, code).RequireStatus(expectedStatus)
	}
}

func TestNewResetCodeReplacesPreviousOne(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	previousCode := requestResetCode(server, nurse.Email)

	latestCode := requestResetCode(server, nurse.Email)

	requireInvalidCode(resetPassword(server, nurse.Email, previousCode))
	resetPassword(server, nurse.Email, latestCode).RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsBoundToItsAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	code := requestResetCode(server, server.CreateProfessional().Email)

	requireInvalidCode(resetPassword(server, server.CreateProfessional().Email, code))
	requireInvalidCode(resetPassword(server, "nobody@example.org", code))
}

func TestResetRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	otherDevice := startOtherSession(server, nurse)

	resetPassword(server, nurse.Email, requestResetCode(server, nurse.Email))

	requireSignedOut(nurse.Client)
	requireSignedOut(otherDevice)
}

func TestResetClearsSignInLimit(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	failSignIns(server, nurse.Email, 10)

	resetPassword(server, nurse.Email, requestResetCode(server, nurse.Email))

	signIn(server, nurse.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()

	changePassword(nurse, testsupport.Password).RequireStatus(http.StatusNoContent)

	signIn(server, nurse.Email, newPassword).RequireStatus(http.StatusOK)
	signIn(server, nurse.Email, testsupport.Password).RequireStatus(http.StatusUnauthorized)
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	nurse := server.CreateProfessional()
	otherDevice := startOtherSession(server, nurse)

	changePassword(nurse, testsupport.Password)

	nurse.Get("/me").RequireStatus(http.StatusOK)
	requireSignedOut(otherDevice)
}

func TestChangePasswordLimitsIncorrectCurrentPasswords(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	for range 10 {
		changePassword(nurse, incorrectPassword).RequireFieldError("currentPassword", api.FieldErrorCodeIncorrectPassword)
	}

	changePassword(nurse, testsupport.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

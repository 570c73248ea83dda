package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func patchMe(account *testsupport.Account, body string) *testsupport.Response {
	return account.Send(http.MethodPatch, "/me", "application/json; charset=utf-8", strings.NewReader(body))
}

func TestValidationListsEveryInvalidField(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	response := manager.Post("/offer-series", map[string]any{
		"id":       "not a UUID",
		"weekdays": []int{1, 8},
		"offer": map[string]any{
			"department": "", "type": "holiday", "profession": "nurse", "date": "2027-02-01",
			"startTime": "8h", "endTime": "16:00", "seats": 21, "notes": strings.Repeat("é", 2001),
		},
	})

	var problem api.Problem
	require.NoError(t, json.Unmarshal(response.RequireStatus(http.StatusUnprocessableEntity).Body, &problem))
	assert.Equal(t, &map[string]api.FieldErrorCode{
		"id": "invalid", "until": "required", "weekdays": "out_of_range", "offer.department": "required",
		"offer.type": "invalid", "offer.startTime": "invalid", "offer.seats": "out_of_range", "offer.notes": "too_long",
	}, problem.FieldErrors)
}

func TestProblemDoesNotQuoteSubmittedValue(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	response := server.Anonymous.Post("/auth/signin", map[string]any{"email": "zoe@example.org", "password": []string{"my secret"}})

	response.RequireFieldError("password", api.FieldErrorCodeInvalid)
	assert.NotContains(t, string(response.Body), "my secret")
}

func TestPropertyInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	user := testsupport.Decode[api.User](patchMe(manager, `{"locale": "fr", "Locale": "xx"}`))

	assert.Equal(t, api.LocaleFr, user.Locale)
}

func TestNULIsRefusedInBodyAndQuery(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	patchMe(manager, `{"displayName": "a\u0000b"}`).RequireFieldError("displayName", api.FieldErrorCodeInvalidCharacter)
	manager.Get("/memberships?search=a%00b").RequireFieldError("search", api.FieldErrorCodeInvalidCharacter)
}

func TestInvalidUTF8IsRefusedInBodyAndQuery(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	patchMe(manager, "{\"displayName\": \"Zo\xe9\"}").RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	manager.Get("/memberships?search=Zo%E9").RequireFieldError("search", api.FieldErrorCodeInvalidCharacter)
}

func TestNaNIsRefused(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	nurse.Get("/institutions/nearby?lat=NaN&lon=4.8&radius=5").RequireFieldError("lat", api.FieldErrorCodeInvalid)
}

func TestPageSizeIsAtMost100(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	nurse.Get("/offers?limit=100").RequireStatus(http.StatusOK)
	nurse.Get("/offers?limit=101").RequireFieldError("limit", api.FieldErrorCodeOutOfRange)
	nurse.Get("/offers?limit=0144").RequireFieldError("limit", api.FieldErrorCodeOutOfRange)
	nurse.Get("/offers?limit=1&limit=101").RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestMalformedIDIsNotFound(t *testing.T) {
	t.Parallel()
	testsupport.NewServer(t).CreateProfessional().Get("/offers/42").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestJSONBodyIsAtMost64KiB(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()
	largestBody := "{}" + strings.Repeat(" ", 64*1024-2)

	patchMe(nurse, largestBody).RequireStatus(http.StatusOK)
	patchMe(nurse, largestBody+" ").RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestOtherMediaTypeIsRefused(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	nurse.Send(http.MethodPatch, "/me", "text/plain", strings.NewReader("{}")).
		RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestNullMeansAbsentOutsidePatch(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	response := manager.Post("/offer-series", map[string]any{
		"id": nil, "weekdays": []int{1}, "until": "2027-02-01",
		"offer": map[string]any{
			"department": "Emergency", "type": "overtime", "profession": "nurse", "date": "2027-02-01",
			"startTime": "08:00", "endTime": "16:00", "seats": 1, "notes": nil,
		},
	})

	response.RequireStatus(http.StatusCreated)
}

func TestNullIsRefusedInPatch(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()

	patchMe(manager, `{"displayName": null}`).RequireFieldError("displayName", api.FieldErrorCodeInvalid)
}

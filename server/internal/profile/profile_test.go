package profile_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func buildRequest(changes ...func(*api.ProfileRequest)) api.ProfileRequest {
	request := api.ProfileRequest{
		FirstName:     "Zoé",
		LastName:      "Martin",
		Profession:    api.ProfessionNurse,
		Phone:         "06 39 98 00 01",
		LicenceNumber: "10101234567",
	}
	for _, change := range changes {
		change(&request)
	}
	return request
}

func setAssistantProfession(request *api.ProfileRequest) {
	request.Profession = api.ProfessionNursingAssistant
}

func TestGetIsNotFoundBeforeFirstSave(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateUser(api.RoleProfessional)

	professional.Get("/profile").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSaveStoresNormalizedProfile(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateUser(api.RoleProfessional)

	professional.Put("/profile", buildRequest(func(request *api.ProfileRequest) {
		request.FirstName, request.LastName, request.Phone = " Zoe\u0301 ", "王", "+33 (0)6.39.98-00\u202f01"
	})).RequireStatus(http.StatusOK)

	expected := api.Profile{
		UserID: professional.ID, FirstName: "Zoé", LastName: "王", Profession: api.ProfessionNurse,
		Phone: "+33639980001", LicenceNumber: "10101234567", Complete: true,
	}
	assert.Equal(t, expected, testsupport.Decode[api.Profile](professional.Get("/profile")))
}

func TestSaveNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateUser(api.RoleProfessional)

	for _, testCase := range []struct {
		field  string
		code   api.FieldErrorCode
		change func(*api.ProfileRequest)
	}{
		{"firstName", api.FieldErrorCodeRequired, func(r *api.ProfileRequest) { r.FirstName = "  " }},
		{"lastName", api.FieldErrorCodeTooLong, func(r *api.ProfileRequest) { r.LastName = strings.Repeat("é", 101) }},
		{"licenceNumber", api.FieldErrorCodeRequired, func(r *api.ProfileRequest) { r.LicenceNumber = "\u200b" }},
		{"phone", api.FieldErrorCodeRequired, func(r *api.ProfileRequest) { r.Phone = "" }},
		{"phone", api.FieldErrorCodeInvalidPhone, func(r *api.ProfileRequest) { r.Phone = "06 39" }},
		{"professionOther", api.FieldErrorCodeRequired, func(r *api.ProfileRequest) { r.Profession = api.ProfessionOther }},
	} {
		professional.Put("/profile", buildRequest(testCase.change)).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestSaveClearsFreeTextOfListedProfession(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateProfessional(func(stored *model.Profile) {
		stored.Profession, stored.ProfessionOther = api.ProfessionOther, new("Midwife")
	})

	professional.Put("/profile", buildRequest(func(request *api.ProfileRequest) { request.ProfessionOther = new("Midwife") })).
		RequireStatus(http.StatusOK)

	assert.Nil(t, testsupport.Decode[api.Profile](professional.Get("/profile")).ProfessionOther)
}

func createApplicant(t *testing.T, status api.ApplicationStatus) (*testsupport.Server, *testsupport.Account, model.Offer) {
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	member, shift := server.CreateMember(manager), server.InsertOpenOffer(manager)
	server.InsertApplication(member, shift, status)
	return server, member, shift
}

func TestProfessionChangeIsRefusedWithFutureApplication(t *testing.T) {
	t.Parallel()
	for _, status := range []api.ApplicationStatus{api.ApplicationStatusApplied, api.ApplicationStatusSelected} {
		t.Run(string(status), func(t *testing.T) {
			_, member, _ := createApplicant(t, status)

			member.Put("/profile", buildRequest(setAssistantProfession)).
				RequireProblem(http.StatusConflict, api.ErrorCodeHasActiveApplications)
		})
	}
}

func TestProfessionChangeIsAllowedAfterTheShift(t *testing.T) {
	t.Parallel()
	server, member, shift := createApplicant(t, api.ApplicationStatusSelected)
	server.Clock.Set(shift.EndsAt)

	member.Put("/profile", buildRequest(setAssistantProfession)).RequireStatus(http.StatusOK)
}

func TestNameChangeIsAllowedWithFutureApplication(t *testing.T) {
	t.Parallel()
	_, member, _ := createApplicant(t, api.ApplicationStatusSelected)

	member.Put("/profile", buildRequest(func(request *api.ProfileRequest) { request.LastName = "Petit" })).RequireStatus(http.StatusOK)
}

func TestProfessionChangeAndSimultaneousApplicationExcludeEachOther(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	shift := server.InsertOpenOffer(manager)

	for range 10 {
		member := server.CreateMember(manager)
		responses := testsupport.RunConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return member.Put("/profile", buildRequest(setAssistantProfession))
			}
			return member.Post("/offers/"+shift.ID.String()+"/apply", nil)
		})

		assert.Equal(t, 1, testsupport.CountByStatus(responses)[http.StatusOK], "%v", responses)
	}
}

package institution_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/pierrre/geohash"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
)

func buildRequest(changes ...func(*api.CreateInstitutionRequest)) api.CreateInstitutionRequest {
	request := api.CreateInstitutionRequest{
		Name:     "Hôpital des Quais",
		Kind:     api.InstitutionKindHospital,
		Sector:   api.SectorPublic,
		Address:  "3 quai des Saules, Lyon",
		Lat:      45.764,
		Lon:      4.8357,
		TimeZone: "Europe/Paris",
	}
	for _, change := range changes {
		change(&request)
	}
	return request
}

func getPath(manager *testsupport.Account) string {
	return "/institutions/" + manager.InstitutionID.String()
}

func getInstitution(manager *testsupport.Account) api.Institution {
	return testsupport.Decode[api.Institution](manager.Get(getPath(manager)))
}

func setVerified(stored *model.Institution)  { stored.VerifiedAt = &testsupport.StartTime }
func setSuspended(stored *model.Institution) { stored.SuspendedAt = &testsupport.StartTime }

func TestCreateReturnsNormalizedInstitution(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateUser(api.RoleManager)

	created := testsupport.Decode[api.Institution](manager.Post("/institutions", buildRequest(func(request *api.CreateInstitutionRequest) {
		request.Name, request.Phone, request.Currency = " Hôpital  des Quais ", new("04.65.71.00.01"), new("chf")
	})))

	assert.Equal(t, api.Institution{
		ID: created.ID, Name: "Hôpital des Quais", Kind: api.InstitutionKindHospital, Sector: api.SectorPublic,
		Address: "3 quai des Saules, Lyon", Lat: 45.764, Lon: 4.8357, Geohash: geohash.Encode(45.764, 4.8357, 9),
		TimeZone: "Europe/Paris", UtcOffsetMinutes: 60, Phone: new("+33465710001"), Currency: "CHF",
		CreatedAt: testsupport.StartTime, JoinCode: created.JoinCode, ManagerIds: &[]uuid.UUID{manager.ID},
	}, created)
	assert.Regexp(t, "^[A-HJ-NP-Z2-9]{6}$", *created.JoinCode)
}

func TestCreateNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateUser(api.RoleManager)

	for _, testCase := range []struct {
		field  string
		code   api.FieldErrorCode
		change func(*api.CreateInstitutionRequest)
	}{
		{"name", api.FieldErrorCodeRequired, func(r *api.CreateInstitutionRequest) { r.Name = " " }},
		{"address", api.FieldErrorCodeRequired, func(r *api.CreateInstitutionRequest) { r.Address = "\n" }},
		{"lat", api.FieldErrorCodeOutOfRange, func(r *api.CreateInstitutionRequest) { r.Lat = 90.1 }},
		{"timeZone", api.FieldErrorCodeInvalidTimeZone, func(r *api.CreateInstitutionRequest) { r.TimeZone = "Local" }},
		{"currency", api.FieldErrorCodeInvalidCurrency, func(r *api.CreateInstitutionRequest) { r.Currency = new("EUX") }},
		{"phone", api.FieldErrorCodeInvalidPhone, func(r *api.CreateInstitutionRequest) { r.Phone = new("04") }},
	} {
		manager.Post("/institutions", buildRequest(testCase.change)).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestRepeatedCreateReturnsFirstResult(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateUser(api.RoleManager)
	request := buildRequest(func(request *api.CreateInstitutionRequest) { request.ID = new(uuid.New()) })
	first := testsupport.Decode[api.Institution](manager.Post("/institutions", request))

	repeated := testsupport.Decode[api.Institution](manager.Post("/institutions", request))

	assert.Equal(t, first, repeated)
}

func TestCreateRefusesIDOfAnotherInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	request := buildRequest(func(request *api.CreateInstitutionRequest) { request.ID = &server.CreateManager().InstitutionID })

	server.CreateUser(api.RoleManager).Post("/institutions", request).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestSimultaneousCreatesGiveManagerOneInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateUser(api.RoleManager)

	responses := testsupport.RunConcurrently(5, func(int) *testsupport.Response { return manager.Post("/institutions", buildRequest()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, testsupport.CountByStatus(responses))
	assert.Equal(t, 1, server.CountRows("institutions", "true"))
}

func TestProfessionalSeesNoJoinCodeOrManager(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	member, joinCode := server.CreateMember(manager), *getInstitution(manager).JoinCode

	for _, path := range []string{
		getPath(manager), "/institutions/by-code/" + joinCode, "/institutions/nearby?lat=45.76&lon=4.83&radius=5", "/memberships",
	} {
		body := string(member.Get(path).RequireStatus(http.StatusOK).Body)

		assert.Contains(t, body, "Clinique des Tilleuls")
		assert.NotContains(t, body, joinCode)
		assert.NotContains(t, body, manager.ID.String())
	}
}

func TestManagerCannotReachAnotherInstitution(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	target, outsider := server.CreateManager(), server.CreateManager()
	server.CreateCoManager(target)

	for _, response := range []*testsupport.Response{
		outsider.Get(getPath(target)),
		outsider.Patch(getPath(target), api.UpdateInstitutionRequest{Name: new("Renamed")}),
		outsider.Post(getPath(target)+"/join-code", nil),
		outsider.Post(getPath(target)+"/invitations", nil),
		outsider.Get(getPath(target) + "/managers"),
		outsider.Delete(getPath(target) + "/managers/" + target.ID.String()),
		outsider.Delete(getPath(outsider) + "/managers/" + target.ID.String()),
	} {
		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateManager()
	expected := getInstitution(manager)

	manager.Patch(getPath(manager), api.UpdateInstitutionRequest{Lon: new(0.0), Phone: new("")}).RequireStatus(http.StatusOK)

	expected.Lon, expected.Geohash, expected.Phone = 0, geohash.Encode(expected.Lat, 0, 9), nil
	assert.Equal(t, expected, getInstitution(manager))
}

func TestOnlyNewNameOrAddressClearsVerification(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	for index, testCase := range []struct {
		request          api.UpdateInstitutionRequest
		expectedVerified bool
	}{
		{api.UpdateInstitutionRequest{Name: new("Clinique du Parc")}, false},
		{api.UpdateInstitutionRequest{Address: new("1 place du Parc, Lyon")}, false},
		{api.UpdateInstitutionRequest{Name: new("Clinique des Tilleuls "), Phone: new("0465710002")}, true},
	} {
		manager := server.CreateManager(setVerified)

		manager.Patch(getPath(manager), testCase.request).RequireStatus(http.StatusOK)

		assert.Equal(t, testCase.expectedVerified, getInstitution(manager).Verified, "case %d", index)
	}
}

func TestTimeZoneCannotShiftPublishedOffer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager := server.CreateManager()
	server.InsertOpenOffer(manager)

	manager.Patch(getPath(manager), api.UpdateInstitutionRequest{TimeZone: new("Europe/London")}).
		RequireProblem(http.StatusConflict, api.ErrorCodeHasUpcomingOffers)
	manager.Patch(getPath(manager), api.UpdateInstitutionRequest{TimeZone: new("Europe/Brussels")}).RequireStatus(http.StatusOK)
}

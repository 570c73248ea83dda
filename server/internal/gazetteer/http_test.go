package gazetteer_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

func TestGeocodeEndpointServesAManagerWithoutAnInstitution(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateUser("manager")

	towns := testsupport.Decode[api.TownList](manager.Get("/geocode?address=" + url.QueryEscape("12 rue de Paris, 69003 Lyon")))

	require.NotEmpty(t, towns.Items)
	assert.Equal(t, api.Town{Name: "Lyon", CountryCode: "FR", Lat: 45.7485, Lon: 4.8467, Population: 472317}, towns.Items[0])
}

func TestGeocodeEndpointReturnsAnEmptyListForAnUnknownTown(t *testing.T) {
	t.Parallel()
	manager := testsupport.NewServer(t).CreateUser("manager")

	response := manager.Get("/geocode?address=qqqq")

	assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(response.Body))
}

func TestTownsEndpointAppliesTheLimit(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	towns := testsupport.Decode[api.TownList](nurse.Get("/towns?south=45.6&west=4.7&north=45.9&east=5&limit=2"))

	assert.Equal(t, []string{"Lyon", "Villeurbanne"}, getNames(towns.Items))
}

func TestTownsEndpointRefusesALatitudeOutOfRange(t *testing.T) {
	t.Parallel()
	nurse := testsupport.NewServer(t).CreateProfessional()

	nurse.Get("/towns?south=45&west=4&north=91&east=5").RequireFieldError("north", api.FieldErrorCodeOutOfRange)
}

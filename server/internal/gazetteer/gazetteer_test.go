package gazetteer_test

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/api"
	"wardline/server/internal/gazetteer"
	"wardline/server/internal/testsupport/propertytest"
)

var lyonBounds = gazetteer.Bounds{South: 45.6, West: 4.7, North: 45.9, East: 5}

func loadGazetteer(t testing.TB) *gazetteer.Gazetteer {
	t.Helper()
	towns, err := gazetteer.Load()
	require.NoError(t, err)
	return towns
}

func getNames(towns []api.Town) []string {
	names := make([]string, len(towns))
	for index, town := range towns {
		names[index] = town.Name
	}
	return names
}

func TestGeocodeAddressRanksTheTownFirst(t *testing.T) {
	expectedTowns := map[string]string{
		"12 rue de Paris, 69003 Lyon":                  "Lyon FR",
		"12 rue de Paris 69003 Lyon":                   "Lyon FR",
		"12 rue de Paris Lyon":                         "Lyon FR",
		"12 rue de Paris\n69 003 LYON\nFrance":         "Lyon FR",
		"1200 route de Marseille, Lyon":                "Lyon FR",
		"69003Lyon":                                    "Lyon FR",
		"Lyon 3e":                                      "Lyon FR",
		"Lyon France":                                  "Lyon FR",
		"69003 Lyon Part-Dieu":                         "Lyon FR",
		"Résidence Les Lilas, 4 place Bellecour, Lyon": "Lyon FR",
		"Clinique Saint-Charles Lyon":                  "Lyon FR",
		"st etienne":                                   "Saint-Étienne FR",
		"VILLEURBANNE CEDEX":                           "Villeurbanne FR",
		"BP 1234, 69100 Villeurbanne Cedex 08":         "Villeurbanne FR",
		"Hôpital de Villeurbanne":                      "Villeurbanne FR",
		"ste foy les lyon":                             "Sainte-Foy-lès-Lyon FR",
		"villeneuve d’ascq":                            "Villeneuve-d'Ascq FR",
		"vandoeuvre les nancy":                         "Vandœuvre-lès-Nancy FR",
		"13100 Aix":                                    "Aix-en-Provence FR",
		"80120 Rue":                                    "Rue FR",
		"93200 Saint-Denis":                            "Saint-Denis FR",
		"97400 Saint-Denis":                            "Saint-Denis RE",
		"2 avenue de Lavoisier, Orange":                "Orange FR",
		"Fort-de-France":                               "Fort-de-France MQ",
		"Rue Haute 322, 1000 Bruxelles":                "Brussels BE",
		"Rue Gabrielle-Perret-Gentil 4, 1205 Genève":   "Genève CH",
		"12 Oxford Street, London W1D 1AN":             "London GB",
		"London, Canada":                               "London CA",
	}
	for address, expectedTown := range expectedTowns {
		t.Run(address, func(t *testing.T) {
			towns := loadGazetteer(t).GeocodeAddress(address)

			require.NotEmpty(t, towns)
			assert.Equal(t, expectedTown, towns[0].Name+" "+towns[0].CountryCode)
		})
	}
}

func TestGeocodeAddressDisambiguatesByPostcode(t *testing.T) {
	towns := loadGazetteer(t).GeocodeAddress("07000 Saint-Priest")

	require.NotEmpty(t, towns)
	assert.InDelta(t, 44.72, towns[0].Lat, 0.05)
}

func TestGeocodeAddressReturnsNothingWithoutATown(t *testing.T) {
	addresses := []string{"", " , ", "12", "12 rue", "12 rue de Paris", "avenue Victor Hugo", "12 Oxford Street", "la", "France", "qqqq"}
	for _, address := range addresses {
		t.Run(address, func(t *testing.T) {
			assert.Empty(t, loadGazetteer(t).GeocodeAddress(address))
		})
	}
}

func TestListTownsReturnsTheMostPopulousUpToTheLimit(t *testing.T) {
	towns := loadGazetteer(t).ListTowns(lyonBounds, 2)

	assert.Equal(t, []string{"Lyon", "Villeurbanne"}, getNames(towns))
}

func TestListTownsCrossesTheAntimeridian(t *testing.T) {
	towns := loadGazetteer(t).ListTowns(gazetteer.Bounds{South: -22, West: 177, North: -13, East: -171}, 20)

	assert.Subset(t, getNames(towns), []string{"Suva", "Apia"})
}

func TestListTownsStaysInsideAnyBoundsInPopulationOrder(t *testing.T) {
	towns := loadGazetteer(t)
	propertytest.Check(t, func(t *rapid.T) {
		south := rapid.Float64Range(-60, 60).Draw(t, "south")
		west := rapid.Float64Range(-180, 150).Draw(t, "west")

		listed := towns.ListTowns(gazetteer.Bounds{South: south, West: west, North: south + 30, East: west + 30}, 50)

		for _, town := range listed {
			assert.InDelta(t, south+15, town.Lat, 15.0001)
			assert.InDelta(t, west+15, town.Lon, 15.0001)
		}
		assert.True(t, slices.IsSortedFunc(listed, func(a, b api.Town) int { return cmp.Compare(b.Population, a.Population) }))
	})
}

func FuzzGeocodeAddress(f *testing.F) {
	for _, address := range []string{"12 rue de Paris, 69003 Lyon", "rue de la", "\xff\x00", "٦٩٠٠٣ france"} {
		f.Add(address)
	}
	towns := loadGazetteer(f)
	f.Fuzz(func(t *testing.T, address string) {
		assert.LessOrEqual(t, len(towns.GeocodeAddress(address)), 5)
	})
}

func BenchmarkGeocodeAddress(b *testing.B) {
	towns := loadGazetteer(b)
	for b.Loop() {
		towns.GeocodeAddress("12 rue de Paris, 69003 Lyon")
	}
}

func BenchmarkListTowns(b *testing.B) {
	towns := loadGazetteer(b)
	for b.Loop() {
		towns.ListTowns(lyonBounds, 100)
	}
}

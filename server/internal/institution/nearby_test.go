package institution_test

import (
	"cmp"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/testsupport"
	"wardline/server/internal/testsupport/propertytest"
)

const lyonQuery = "/institutions/nearby?lat=45.764&lon=4.8357&radius=50"

type position struct{ lat, lon float64 }

// getReferenceDistanceKm uses the chord between two points of the unit sphere, not the haversine formula.
func getReferenceDistanceKm(from, to position) float64 {
	toVector := func(point position) (x, y, z float64) {
		lat, lon := point.lat*math.Pi/180, point.lon*math.Pi/180
		return math.Cos(lat) * math.Cos(lon), math.Cos(lat) * math.Sin(lon), math.Sin(lat)
	}
	fromX, fromY, fromZ := toVector(from)
	toX, toY, toZ := toVector(to)
	return 2 * 6371.0088 * math.Asin(math.Hypot(math.Hypot(toX-fromX, toY-fromY), toZ-fromZ)/2)
}

func drawPositionNear(t *rapid.T, center position) position {
	lat := center.lat + rapid.Float64Range(-0.5, 0.5).Draw(t, "latOffset")
	lonSpread := min(180, 0.5/math.Cos(center.lat*math.Pi/180))
	lon := center.lon + rapid.Float64Range(-lonSpread, lonSpread).Draw(t, "lonOffset")
	return position{max(-90, min(90, lat)), math.Remainder(lon, 360)}
}

func replaceInstitutions(server *testsupport.Server, positions []position) []model.Institution {
	institutions := make([]model.Institution, len(positions))
	for index, point := range positions {
		institutions[index] = model.Institution{
			ID: uuid.New(), Kind: api.InstitutionKindClinic, Sector: api.SectorPublic,
			Lat: point.lat, Lon: point.lon, TimeZone: "UTC", JoinCode: strconv.Itoa(index),
		}
	}
	server.Exec("DELETE FROM institutions")
	server.Insert(&institutions)
	return institutions
}

func listAllNearby(professional *testsupport.Account, origin position, radiusKm float64, limit int) []api.Institution {
	var items []api.Institution
	query := url.Values{
		"lat": {fmt.Sprint(origin.lat)}, "lon": {fmt.Sprint(origin.lon)},
		"radius": {fmt.Sprint(radiusKm)}, "limit": {strconv.Itoa(limit)},
	}
	for {
		page := testsupport.Decode[api.InstitutionList](professional.Get("/institutions/nearby?" + query.Encode()))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query.Set("cursor", *page.NextCursor)
	}
}

func TestNearbyMatchesBruteForce(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	professional := server.CreateProfessional()
	lyon, northPole, southPole, antimeridian := position{45.764, 4.8357}, position{90, 0}, position{-89.8, 30}, position{-16.8, 180}

	propertytest.Check(t, func(t *rapid.T) {
		center := rapid.SampledFrom([]position{lyon, northPole, southPole, antimeridian, {0, 0}}).Draw(t, "center")
		nearCenter := rapid.Custom(func(t *rapid.T) position { return drawPositionNear(t, center) })
		origin, radiusKm := nearCenter.Draw(t, "origin"), rapid.SampledFrom([]float64{5, 10, 25, 50}).Draw(t, "radiusKm")
		expectedDistances := map[uuid.UUID]float64{}
		for _, stored := range replaceInstitutions(server, rapid.SliceOfN(nearCenter, 1, 20).Draw(t, "positions")) {
			if distanceKm := getReferenceDistanceKm(origin, position{stored.Lat, stored.Lon}); distanceKm <= radiusKm {
				expectedDistances[stored.ID] = distanceKm
			}
		}

		items := listAllNearby(professional, origin, radiusKm, rapid.IntRange(3, 10).Draw(t, "limit"))

		require.Len(t, items, len(expectedDistances))
		distances := map[uuid.UUID]float64{}
		for _, item := range items {
			distances[item.ID] = *item.DistanceKm
		}
		assert.InDeltaMapValues(t, expectedDistances, distances, 0.001)
		assert.True(t, slices.IsSortedFunc(items, func(a, b api.Institution) int { return cmp.Compare(*a.DistanceKm, *b.DistanceKm) }))
	})
}

func TestNearbyAcceptsCoordinatesNextToZero(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	replaceInstitutions(server, []position{{1e-200, -5e-324}})

	items := listAllNearby(server.CreateProfessional(), position{0, 1e-300}, 5, 10)

	assert.Len(t, items, 1)
}

func TestNearbyOmitsSuspendedAndClosedInstitutions(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateManager(setSuspended)
	server.CreateManager(func(stored *model.Institution) { stored.ClosedAt = &testsupport.StartTime })

	list := testsupport.Decode[api.InstitutionList](server.CreateProfessional().Get(lyonQuery))

	assert.Empty(t, list.Items)
}

func TestNearbyShowsCurrentMembershipOfCaller(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	manager, professional := server.CreateManager(), server.CreateProfessional()
	server.CreateMembership(professional, manager, api.MembershipStatusLeft)
	server.CreateMembership(professional, manager, api.MembershipStatusRefused)
	server.CreateMember(manager)

	item := testsupport.Decode[api.InstitutionList](professional.Get(lyonQuery)).Items[0]

	assert.Equal(t, new(api.MembershipStatusRefused), item.MembershipStatus)
	assert.Equal(t, new(testsupport.StartTime.AddDate(0, 0, 30)), item.CanRequestAgainAt)
}

func TestNearbyRunsNoStatementPerRow(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	professional := server.CreateProfessional()
	countStatements := func(rowCount int) int {
		replaceInstitutions(server, slices.Repeat([]position{{45.76, 4.83}}, rowCount))
		return server.CountStatements(func() { professional.Get(lyonQuery).RequireStatus(http.StatusOK) })
	}

	assert.Equal(t, countStatements(1), countStatements(10))
}

func TestNearbyRefusesInvalidCoordinates(t *testing.T) {
	t.Parallel()
	professional := testsupport.NewServer(t).CreateProfessional()

	for _, query := range []string{"lat=NaN&lon=4&radius=5", "lat=45&lon=Inf&radius=5", "lat=45&lon=4&radius=NaN", "lat=45&lon=4&radius=51"} {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, professional.Get("/institutions/nearby?"+query).Status, query)
	}
}

func TestNearbyLogsNoCoordinate(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	server.CreateProfessional().Get("/institutions/nearby?lat=45.7123456&lon=4.8765432&radius=5").RequireStatus(http.StatusOK)

	assert.NotRegexp(t, `45\.7123456|4\.8765432`, server.Logs.String())
}

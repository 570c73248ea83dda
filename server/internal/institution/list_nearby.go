package institution

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

const (
	earthRadiusKm       = 6371.0088
	kmPerLatitudeDegree = earthRadiusKm * math.Pi / 180
)

// The bounding box only lets the index discard distant rows. The haversine is written as
// (1 - cos x) / 2, because PostgreSQL raises an underflow error for the square of a tiny sine.
const nearbySQL = `
SELECT institutions.*, distance_km
FROM institutions,
LATERAL (
	SELECT CAST(@earthDiameter AS float8) * asin(least(1, sqrt(
		(1 - cosd(lat - @lat)) / 2 + cosd(lat) * cosd(@lat) * (1 - cosd(lon - @lon)) / 2))) AS distance_km
) AS haversine
WHERE ` + listedSQL + ` AND lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east
	AND distance_km <= @radius AND (distance_km, id) > (@afterDistance, @afterID)
ORDER BY distance_km, id
LIMIT @limit`

type distanceKey struct {
	DistanceKm float64
	ID         uuid.UUID
}

type nearbyRow struct {
	model.Institution
	DistanceKm float64
}

// ListNearby returns the listed institutions within a radius, nearest first.
func (s *Service) ListNearby(ctx context.Context, actor model.Actor, params api.ListNearbyInstitutionsParams) (api.InstitutionList, error) {
	page, err := paging.Parse[distanceKey](params.Cursor, params.Limit)
	if err != nil {
		return api.InstitutionList{}, err
	}
	db := s.DB.WithContext(ctx)
	after := cmp.Or(page.After, &distanceKey{DistanceKm: -1})
	bandDegrees := params.Radius / kmPerLatitudeDegree

	west, east := computeLongitudeBounds(params.Lat, params.Lon, bandDegrees)
	var rows []nearbyRow
	err = db.Raw(nearbySQL, map[string]any{
		"lat": params.Lat, "lon": params.Lon, "radius": params.Radius, "earthDiameter": 2 * earthRadiusKm,
		"south": params.Lat - bandDegrees, "north": params.Lat + bandDegrees, "west": west, "east": east,
		"afterDistance": after.DistanceKm, "afterID": after.ID, "limit": page.QueryLimit(),
	}).Scan(&rows).Error
	if err != nil {
		return api.InstitutionList{}, fmt.Errorf("list nearby institutions: %w", err)
	}
	rows, nextCursor := paging.Trim(page, rows, func(row nearbyRow) distanceKey { return distanceKey{row.DistanceKm, row.ID} })

	institutions := make([]model.Institution, len(rows))
	for index, row := range rows {
		institutions[index] = row.Institution
	}
	items, err := buildProfessionalViews(db, actor.UserID, institutions, s.Clock.Now())
	for index := range items {
		items[index].DistanceKm = &rows[index].DistanceKm
	}
	return api.InstitutionList{Items: items, NextCursor: nextCursor}, err
}

// computeLongitudeBounds encloses a circle of radiusDegrees, using the length of a degree of longitude
// at its edge nearest the pole. It returns every longitude if the circle reaches a pole or the antimeridian.
func computeLongitudeBounds(lat, lon, radiusDegrees float64) (west, east float64) {
	edgeLat := math.Abs(lat) + radiusDegrees
	halfWidth := radiusDegrees / math.Cos(edgeLat*math.Pi/180)
	if edgeLat >= 90 || math.Abs(lon)+halfWidth >= 180 {
		return -180, 180
	}
	return lon - halfWidth, lon + halfWidth
}

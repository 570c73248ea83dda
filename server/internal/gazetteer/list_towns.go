package gazetteer

import "wardline/server/internal/api"

// Bounds is a bounding box in degrees. West is greater than East across the antimeridian.
type Bounds struct {
	South, West, North, East float64
}

// ListTowns returns at most limit towns inside bounds, most populous first.
// A scan of every record takes under a millisecond, so there is no spatial index.
func (g *Gazetteer) ListTowns(bounds Bounds, limit int) []api.Town {
	south, north := toFixedPoint(bounds.South), toFixedPoint(bounds.North)
	west, east := toFixedPoint(bounds.West), toFixedPoint(bounds.East)

	towns := make([]api.Town, 0, limit)
	for index := int32(0); int(index) < len(g.records) && len(towns) < limit; index++ {
		town := &g.records[index]
		if south <= town.lat && town.lat <= north && containsLongitude(west, east, town.lon) {
			towns = append(towns, g.getTown(index))
		}
	}
	return towns
}

func containsLongitude(west, east, lon int32) bool {
	if west > east {
		return west <= lon || lon <= east
	}
	return west <= lon && lon <= east
}

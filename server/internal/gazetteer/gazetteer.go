// Package gazetteer finds towns by address and by bounding box in an embedded copy of GeoNames
// (CC BY 4.0), so that no address or coordinate is sent to a geocoding provider.
package gazetteer

import (
	"bufio"
	"bytes"
	"compress/gzip"
	_ "embed" // for townsArchive
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"

	"wardline/server/internal/api"
)

// townsArchive is written by scripts/build-gazetteer.ts, most populous town first.
//
//go:embed towns.tsv.gz
var townsArchive []byte

const (
	columnCount = 6
	// coordinateScale converts degrees to the fixed-point integers of a record.
	coordinateScale = 10_000
)

// record holds no pointer, so a town takes 20 bytes and the garbage collector scans none of them.
type record struct {
	nameEnd        uint32 // offset in Gazetteer.names; the name starts at the previous record's nameEnd
	lat, lon       int32
	population     int32
	countryCode    [2]byte
	postcodePrefix [2]byte // zero where unknown
}

// Gazetteer is immutable and safe for concurrent use.
type Gazetteer struct {
	records   []record // most populous first
	names     string
	nameIndex []int32 // indexes of records, sorted by normalized name
}

var loadOnce = sync.OnceValues(func() (*Gazetteer, error) { return parseArchive(townsArchive) })

// Load returns the embedded gazetteer, which it parses once per process.
func Load() (*Gazetteer, error) {
	return loadOnce()
}

func parseArchive(archive []byte) (*Gazetteer, error) {
	reader, err := gzip.NewReader(bytes.NewReader(archive))
	if err != nil {
		return nil, fmt.Errorf("open towns archive: %w", err)
	}

	var records []record
	var names []byte
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		name, town, err := parseRow(scanner.Text())
		if err != nil {
			return nil, fmt.Errorf("parse row %d of towns archive: %w", len(records)+1, err)
		}
		names = append(names, name...)
		town.nameEnd = uint32(len(names)) //nolint:gosec // The names total under 2 MB.
		records = append(records, town)
	}
	if err := scanner.Err(); err != nil {
		return nil, fmt.Errorf("read towns archive: %w", err)
	}

	// Clone releases the spare capacity that append reserved.
	gazetteer := &Gazetteer{records: slices.Clone(records), names: string(names)}
	gazetteer.nameIndex = gazetteer.buildNameIndex()
	return gazetteer, nil
}

func parseRow(row string) (name string, town record, err error) {
	columns := strings.Split(row, "\t")
	if len(columns) != columnCount {
		return "", record{}, fmt.Errorf("got %d columns, expected %d", len(columns), columnCount)
	}
	lat, latErr := strconv.ParseFloat(columns[3], 64)
	lon, lonErr := strconv.ParseFloat(columns[4], 64)
	population, populationErr := strconv.ParseInt(columns[5], 10, 32)
	town = record{lat: toFixedPoint(lat), lon: toFixedPoint(lon), population: int32(population)}
	copy(town.countryCode[:], columns[1])
	copy(town.postcodePrefix[:], columns[2])
	return columns[0], town, errors.Join(latErr, lonErr, populationErr)
}

// buildNameIndex discards the normalized names: a binary search recomputes the 17 that it reads.
func (g *Gazetteer) buildNameIndex() []int32 {
	keys := make([]string, len(g.records))
	nameIndex := make([]int32, len(g.records))
	for index := range int32(len(g.records)) { //nolint:gosec // There are about 135,000 records.
		keys[index] = normalizeName(g.getName(index))
		nameIndex[index] = index
	}
	slices.SortFunc(nameIndex, func(a, b int32) int { return strings.Compare(keys[a], keys[b]) })
	return nameIndex
}

func (g *Gazetteer) getName(index int32) string {
	var nameStart uint32
	if index > 0 {
		nameStart = g.records[index-1].nameEnd
	}
	return g.names[nameStart:g.records[index].nameEnd]
}

func (g *Gazetteer) getTown(index int32) api.Town {
	town := g.records[index]
	return api.Town{
		Name:        g.getName(index),
		CountryCode: string(town.countryCode[:]),
		Lat:         float64(town.lat) / coordinateScale,
		Lon:         float64(town.lon) / coordinateScale,
		Population:  int(town.population),
	}
}

func toFixedPoint(degrees float64) int32 {
	return int32(math.Round(degrees * coordinateScale))
}

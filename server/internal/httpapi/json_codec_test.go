package httpapi

import (
	"bytes"
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport/propertytest"
)

func requireStandardEncoding(t *rapid.T, value any) {
	expected, err := json.Marshal(value)
	require.NoError(t, err)
	var encoded bytes.Buffer
	require.NoError(t, jsonCodec{}.MarshalWrite(&encoded, value))
	require.JSONEq(t, string(expected), encoded.String())
}

func TestCodecEncodesCoordinatesAsTheStandardLibraryDoes(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		requireStandardEncoding(t, api.Town{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat")})
	})
}

func TestCodecEncodesOffersAsTheStandardLibraryDoes(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		start := time.UnixMicro(rapid.Int64Range(0, 4e15).Draw(t, "startMicroseconds"))
		offsetMinutes := rapid.IntRange(-12*60, 14*60).Draw(t, "offsetMinutes")
		list := api.OfferList{Items: []api.Offer{{
			ID:              rapid.Make[uuid.UUID]().Draw(t, "id"),
			Department:      rapid.String().Draw(t, "department"),
			Notes:           rapid.Ptr(rapid.String(), true).Draw(t, "notes"),
			HourlyRateCents: rapid.Ptr(rapid.Int(), true).Draw(t, "hourlyRateCents"),
			HasShiftOverlap: rapid.Ptr(rapid.Bool(), true).Draw(t, "hasShiftOverlap"),
			Start:           start.In(time.FixedZone("", offsetMinutes*60)),
			Warnings:        &[]api.Warning{},
		}}}

		requireStandardEncoding(t, list)
	})
}

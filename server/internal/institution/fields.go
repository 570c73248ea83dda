package institution

import (
	"cmp"

	"github.com/pierrre/geohash"
	"golang.org/x/text/currency"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/textinput"
	"wardline/server/internal/walltime"
)

const geohashLength = 9

// applyFields normalizes the fields that request sets and writes them to target. An empty phone clears it.
func applyFields(target *model.Institution, request api.UpdateInstitutionRequest) error {
	fieldErrors := apperror.FieldErrors{}

	target.Name = textinput.NormalizeLine(*cmp.Or(request.Name, &target.Name))
	if target.Name == "" {
		fieldErrors.Add("name", api.FieldErrorCodeRequired)
	}
	target.Address = textinput.NormalizeLine(*cmp.Or(request.Address, &target.Address))
	if target.Address == "" {
		fieldErrors.Add("address", api.FieldErrorCodeRequired)
	}
	target.TimeZone = textinput.NormalizeLine(*cmp.Or(request.TimeZone, &target.TimeZone))
	if _, err := walltime.LoadLocation(target.TimeZone); err != nil {
		fieldErrors.Add("timeZone", api.FieldErrorCodeInvalidTimeZone)
	}
	unit, err := currency.ParseISO(*cmp.Or(request.Currency, &target.Currency))
	if err != nil || unit == currency.XXX {
		fieldErrors.Add("currency", api.FieldErrorCodeInvalidCurrency)
	}
	target.Currency = unit.String()

	if request.Phone != nil {
		target.Phone = textinput.NormalizeOptional(request.Phone, textinput.NormalizeLine)
	}
	if request.Phone != nil && target.Phone != nil {
		phone, isPossible := textinput.NormalizePhone(*target.Phone, request.PhoneRegion)
		if !isPossible {
			fieldErrors.Add("phone", api.FieldErrorCodeInvalidPhone)
		}
		target.Phone = &phone
	}

	target.Kind = *cmp.Or(request.Kind, &target.Kind)
	target.Sector = *cmp.Or(request.Sector, &target.Sector)
	target.Lat = *cmp.Or(request.Lat, &target.Lat)
	target.Lon = *cmp.Or(request.Lon, &target.Lon)
	target.Geohash = geohash.Encode(target.Lat, target.Lon, geohashLength)
	return fieldErrors.Err()
}

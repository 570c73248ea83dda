package httpapi

import (
	"math"
	"net/url"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

// validateParameters checks the path and query. An invalid path parameter names no resource: it is a 404.
func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	if len(parameters) == 0 {
		return nil
	}
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return apperror.Malformed()
	}
	fieldErrors := apperror.FieldErrors{}
	for _, reference := range parameters {
		name, schema := reference.Value.Name, reference.Value.Schema.Value
		switch {
		case reference.Value.In == openapi3.ParameterInPath:
			validateValue(schema, c.Param(name), name, fieldErrors)
			if _, isInvalid := fieldErrors[name]; isInvalid {
				return apperror.NotFound()
			}
		case query.Has(name):
			validateValue(schema, decodeQueryValues(schema, query[name]), name, fieldErrors)
		case reference.Value.Required:
			fieldErrors.Add(name, api.FieldErrorCodeRequired)
		}
	}
	return fieldErrors.Err()
}

// decodeQueryValues leaves the refusal of a repeated scalar to the generated code.
func decodeQueryValues(schema *openapi3.Schema, texts []string) any {
	if !schema.Type.Is(openapi3.TypeArray) {
		return decodeScalar(schema, texts[0])
	}
	items := make([]any, len(texts))
	for index, text := range texts {
		items[index] = decodeScalar(schema.Items.Value, text)
	}
	return items
}

// decodeScalar returns text itself if it is not of the schema's type, which then fails validation.
// It reads integers in base 10, as the generated code does; kin-openapi's decoder reads "0144" as 100.
func decodeScalar(schema *openapi3.Schema, text string) any {
	switch {
	case schema.Type.Is(openapi3.TypeInteger):
		if integer, err := strconv.Atoi(text); err == nil {
			return float64(integer)
		}
	case schema.Type.Is(openapi3.TypeNumber):
		if number, err := strconv.ParseFloat(text, 64); err == nil && !math.IsNaN(number) && !math.IsInf(number, 0) {
			return number
		}
	case schema.Type.Is(openapi3.TypeBoolean):
		if boolean, err := strconv.ParseBool(text); err == nil {
			return boolean
		}
	}
	return text
}

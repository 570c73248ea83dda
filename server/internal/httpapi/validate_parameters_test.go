package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/apperror"
)

// The generated code parses a parameter again after its validation, so both must read the same value.
func FuzzValidatedNumberIsBoundWithinLimits(f *testing.F) {
	for _, seed := range []string{"20", "0144", "0x10", "+7", "1e2", "1_0", "NaN", "-Inf", "0x1p6", ""} {
		f.Add(seed)
	}
	integerSchema := openapi3.NewIntegerSchema().WithMin(1).WithMax(100)
	numberSchema := openapi3.NewFloat64Schema().WithMin(1).WithMax(100)
	f.Fuzz(func(t *testing.T, text string) {
		assertBoundWithinLimits[int](t, integerSchema, text)
		assertBoundWithinLimits[float64](t, numberSchema, text)
	})
}

func assertBoundWithinLimits[Number int | float64](t *testing.T, schema *openapi3.Schema, text string) {
	fieldErrors := apperror.FieldErrors{}
	validateValue(schema, decodeScalar(schema, text), "value", fieldErrors)
	var bound Number
	if len(fieldErrors) == 0 && runtime.BindStringToObject(text, &bound) == nil {
		assert.True(t, bound >= 1 && bound <= 100, "%q was bound as %v", text, bound)
	}
}

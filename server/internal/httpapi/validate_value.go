package httpapi

import (
	"errors"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID)),
}

// validateValue adds an error for each part of value that schema or PostgreSQL would refuse.
// name is the field that value belongs to, or empty for a whole body.
func validateValue(schema *openapi3.Schema, value any, name string, fieldErrors apperror.FieldErrors) {
	checkStorableText(value, name, fieldErrors)
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		addSchemaErrors(err, name, fieldErrors)
	}
}

// validateUUID refuses the nil UUID too, which GORM treats as an absent primary key.
func validateUUID(text string) error {
	if id, err := uuid.Parse(text); err != nil || id == uuid.Nil {
		return errors.New("not a UUID other than the nil UUID")
	}
	return nil
}

func checkStorableText(value any, name string, fieldErrors apperror.FieldErrors) {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			fieldErrors.Add(name, api.FieldErrorCodeInvalidCharacter)
		}
	case []any:
		for _, item := range value {
			checkStorableText(item, name, fieldErrors)
		}
	case map[string]any:
		for key, member := range value {
			checkStorableText(member, joinFieldName(name, key), fieldErrors)
		}
	}
}

// addSchemaErrors never uses the text of err, which quotes the submitted value.
func addSchemaErrors(err error, name string, fieldErrors apperror.FieldErrors) {
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, cause := range causes {
			addSchemaErrors(cause, name, fieldErrors)
		}
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		fieldErrors.Add(name, api.FieldErrorCodeInvalid)
		return
	}
	for _, key := range schemaError.JSONPointer() {
		// An item's error belongs to its array, which is the form's field.
		if isArrayIndex := strings.Trim(key, "0123456789") == ""; !isArrayIndex {
			name = joinFieldName(name, key)
		}
	}
	fieldErrors.Add(name, getFieldErrorCode(schemaError))
}

func getFieldErrorCode(schemaError *openapi3.SchemaError) api.FieldErrorCode {
	switch schemaError.SchemaField {
	case "required", "minItems":
		return api.FieldErrorCodeRequired
	case "minLength":
		if schemaError.Value == "" {
			return api.FieldErrorCodeRequired
		}
		return api.FieldErrorCodeTooShort
	case "maxLength", "maxItems":
		return api.FieldErrorCodeTooLong
	case "minimum", "maximum":
		return api.FieldErrorCodeOutOfRange
	default:
		return api.FieldErrorCodeInvalid
	}
}

func joinFieldName(parent, key string) string {
	if parent == "" {
		return key
	}
	return parent + "." + key
}

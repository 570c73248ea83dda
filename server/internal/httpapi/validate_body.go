package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

const maxJSONBodyBytes = 64 << 10

// validatedBody hands the validated value to the generated code. Decoding the bytes a second time
// would match names in any case, and let "Seats" replace a validated "seats".
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

func validateJSONBody(c *gin.Context, schema *openapi3.Schema) error {
	object, err := readJSONObject(c)
	if err != nil {
		return err
	}
	// In a PATCH, null could mean either "keep" or "clear", so validation refuses it.
	if c.Request.Method != http.MethodPatch {
		deleteNullProperties(object)
	}
	fieldErrors := apperror.FieldErrors{}
	validateValue(schema, object, "", fieldErrors)
	c.Request.Body = validatedBody{ReadCloser: http.NoBody, value: object}
	return fieldErrors.Err()
}

func readJSONObject(c *gin.Context) (map[string]any, error) {
	if mediaType := c.ContentType(); mediaType != "" && !strings.EqualFold(mediaType, jsonMediaType) {
		return nil, apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
	data, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
	var object map[string]any
	if err != nil || !utf8.Valid(data) || json.Unmarshal(data, &object) != nil || object == nil {
		return nil, apperror.Malformed()
	}
	return object, nil
}

// deleteNullProperties makes null mean absent, because many clients encode an unset field as null.
func deleteNullProperties(object map[string]any) {
	for name, value := range object {
		switch value := value.(type) {
		case nil:
			delete(object, name)
		case map[string]any:
			deleteNullProperties(value)
		}
	}
}

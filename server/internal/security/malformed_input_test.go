package security_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/testsupport"
)

var malformedValues = []any{
	nil, true, []any{}, []any{nil}, object{}, -1, 0, 1.5, 1e308, json.RawMessage("99999999999999999999"),
	"", " ", "\x00", "a\xff", "\u200b", `%_\'"`, "?", "@name", "İ𝒵😀", "a\r\nb", "NaN", "-Inf", strings.Repeat("é", 2001),
	uuid.Nil, uuid.Max, "2027-02-31", "0000-01-01", "9999-12-31", "0000-01", "9999-12", "24:00", "00:00",
	"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
}

var malformedBodies = []string{"", "{", "null", "[]", `"text"`, "{}{}", "{\"a\":\"\xff\"}", `{"a":NaN}`, `{"a":1e999}`, strings.Repeat("[", 20_000)}

// listTestValues adds the limits of schema, which are valid and so reach the operation.
func listTestValues(schema *openapi3.Schema) []any {
	values := slices.Concat(malformedValues, schema.Enum)
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			values = append(values, int(*limit))
		}
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("😀", int(*schema.MaxLength)))
	}
	return values
}

func replaceMember(original object, name string, value any) object {
	replaced := object{}
	maps.Copy(replaced, original)
	replaced[name] = value
	return replaced
}

// listBodyVariants replaces one property at a time, at any depth, optional ones included.
func listBodyVariants(schema *openapi3.Schema, body object) (variants []object) {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		property := schema.Properties[name].Value
		for _, value := range listTestValues(property) {
			variants = append(variants, replaceMember(body, name, value))
		}
		if nested, isObject := body[name].(object); isObject {
			for _, variant := range listBodyVariants(property, nested) {
				variants = append(variants, replaceMember(body, name, variant))
			}
		}
	}
	return variants
}

func listRequestVariants(operation operation, request entry) (variants []entry) {
	for _, parameter := range operation.Parameters {
		for _, value := range listTestValues(parameter.Value.Schema.Value) {
			variants = append(variants, entry{parameters: replaceMember(request.parameters, parameter.Value.Name, value), body: request.body})
		}
	}
	if schema := operation.getBodySchema(); schema != nil {
		for _, body := range listBodyVariants(schema, request.body) {
			variants = append(variants, entry{parameters: request.parameters, body: body})
		}
	}
	return variants
}

func TestNoParameterOrPropertyValueCausesServerError(t *testing.T) {
	t.Parallel()
	operations := slices.DeleteFunc(listOperations(t), func(o operation) bool { return len(o.Parameters) == 0 && o.RequestBody == nil })
	checkEachOperation(t, operations, func(t *testing.T, s *scenario, operation operation) {
		request := listEntries(s)[operation.OperationID]
		for _, variant := range listRequestVariants(operation, request) {
			clients := []*testsupport.Client{s.getAuthorizedCaller(operation)}
			if request.audience == bothRoles {
				clients = append(clients, s.manager.Client)
			}
			for _, client := range clients {
				response := operation.send(client, variant)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s to the body %.300v", response, variant.body)
				if response.Status == http.StatusTooManyRequests {
					s.server.Exec("DELETE FROM rate_limits")
				}
			}
		}
	})
}

func TestMalformedBodyIsRefusedByEveryOperation(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	for _, operation := range listOperations(t) {
		if operation.RequestBody == nil {
			continue
		}
		client, target := s.getAuthorizedCaller(operation), operation.buildTarget(listEntries(s)[operation.OperationID].parameters)
		for _, contentType := range []string{"application/json", "multipart/form-data", "multipart/form-data; boundary=b", "text/plain"} {
			for _, body := range malformedBodies {
				response := client.Send(operation.method, target, contentType, strings.NewReader(body))
				assert.Equal(t, 4, response.Status/100, "%s to the %s body %.50q", response, contentType, body)
			}
		}
	}
}

var cursorValuePattern = regexp.MustCompile(`":("[^"]*"|[^,}]+)`)

// forgeCursors replaces one value of a real cursor at a time, and keeps the rest of its encoding.
func forgeCursors(t *testing.T, cursor string) (forged []string) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	require.NoError(t, err)
	for _, match := range cursorValuePattern.FindAllSubmatchIndex(decoded, -1) {
		for _, value := range malformedValues {
			encoded, err := json.Marshal(value)
			require.NoError(t, err)
			forged = append(forged, base64.RawURLEncoding.EncodeToString(slices.Concat(decoded[:match[2]], encoded, decoded[match[3]:])))
		}
	}
	return forged
}

func TestNoForgedCursorCausesServerError(t *testing.T) {
	t.Parallel()
	s := createScenario(t)
	operations := listPagedOperations(t)
	var cursors []string
	for _, operation := range operations {
		for _, client := range []*testsupport.Client{s.nurse.Client, s.manager.Client} {
			var page struct{ NextCursor string }
			if json.Unmarshal(s.sendList(operation, client, "limit", 1).Body, &page) == nil && page.NextCursor != "" {
				cursors = append(cursors, page.NextCursor)
			}
		}
	}
	require.NotEmpty(t, cursors)

	// A cursor's forgeries go to every list that accepts it, which covers some that have no second page.
	for _, operation := range operations {
		client := s.getAuthorizedCaller(operation)
		for _, cursor := range cursors {
			if response := s.sendList(operation, client, "cursor", cursor); response.Status != http.StatusOK {
				response.RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
				continue
			}
			for _, forged := range forgeCursors(t, cursor) {
				response := s.sendList(operation, client, "cursor", forged)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s", response)
			}
		}
	}
}

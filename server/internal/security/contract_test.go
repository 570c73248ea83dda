package security_test

import (
	"bytes"
	"fmt"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server"
	"wardline/server/internal/testsupport"
)

// operation is one operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
}

var loadContract = sync.OnceValues(server.LoadContract)

func listOperations(t *testing.T) []operation {
	contract, err := loadContract()
	require.NoError(t, err)
	var operations []operation
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func listPagedOperations(t *testing.T) []operation {
	return slices.DeleteFunc(listOperations(t), func(o operation) bool { return o.Parameters.GetByInAndName("query", "cursor") == nil })
}

// sendList sends the operation's request with the parameter called name set to value.
func (s *scenario) sendList(operation operation, client *testsupport.Client, name string, value any) *testsupport.Response {
	return operation.send(client, entry{parameters: replaceMember(listEntries(s)[operation.OperationID].parameters, name, value)})
}

// checkEachOperation gives each write its own scenario. The reads share one, which saves a database each.
func checkEachOperation(t *testing.T, operations []operation, check func(*testing.T, *scenario, operation)) {
	groups := map[string][]operation{}
	for _, operation := range operations {
		name := operation.OperationID
		if operation.method == http.MethodGet {
			name = "reads"
		}
		groups[name] = append(groups[name], operation)
	}
	for name, group := range groups {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := createScenario(t)
			for _, operation := range group {
				check(t, s, operation)
			}
		})
	}
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody != nil {
		for _, content := range o.RequestBody.Value.Content {
			return content.Schema.Value
		}
	}
	return nil
}

func (o operation) buildTarget(parameters object) string {
	path, query := o.path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (o operation) send(client *testsupport.Client, request entry) *testsupport.Response {
	target := o.buildTarget(request.parameters)
	switch {
	case request.body == nil:
		return client.SendJSON(o.method, target, nil)
	case o.RequestBody.Value.Content["application/json"] != nil:
		return client.SendJSON(o.method, target, request.body)
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, name := range slices.Sorted(maps.Keys(request.body)) {
		require.NoError(client.T, form.WriteField(name, fmt.Sprint(request.body[name])))
	}
	require.NoError(client.T, form.Close())
	return client.Send(o.method, target, form.FormDataContentType(), &body)
}

func TestEveryOperationHasEntry(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for _, operation := range listOperations(t) {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(listEntries(&scenario{}))))
}

func TestNoListRunsStatementPerRow(t *testing.T) {
	t.Parallel()
	s := createScenario(t)

	for _, operation := range listPagedOperations(t) {
		for _, client := range []*testsupport.Client{s.nurse.Client, s.manager.Client} {
			countStatements := func(limit int) int {
				return s.server.CountStatements(func() { s.sendList(operation, client, "limit", limit) })
			}
			assert.Equal(t, countStatements(1), countStatements(100), operation.OperationID)
		}
	}
}

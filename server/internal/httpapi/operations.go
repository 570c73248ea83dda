package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"wardline/server"
	"wardline/server/internal/api"
)

const jsonMediaType = "application/json"

// route is a method and a path template in Gin's syntax.
type route struct {
	method string
	path   string
}

// operation holds what the middleware needs of one operation of the contract.
type operation struct {
	isPublic bool
	// role is empty if both roles may call the operation.
	role       api.Role
	parameters openapi3.Parameters
	// bodySchema is nil unless the request body is JSON.
	bodySchema *openapi3.Schema
	isUpload   bool
	// isStreaming marks uploads, downloads and the WebSocket, whose duration depends on the client.
	isStreaming bool
}

// loadOperations indexes the contract by Gin's route, so that a request is matched only once.
var loadOperations = sync.OnceValues(func() (map[route]*operation, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[route]*operation{}
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			if operations[route{method, toGinPath.Replace(path)}], err = newOperation(definition); err != nil {
				return nil, err
			}
		}
	}
	return operations, nil
})

func newOperation(definition *openapi3.Operation) (*operation, error) {
	result := &operation{
		isPublic:   definition.Security != nil && len(*definition.Security) == 0,
		parameters: definition.Parameters,
	}
	if role, hasRole := definition.Extensions["x-role"]; hasRole {
		if result.role = api.Role(fmt.Sprint(role)); !result.role.Valid() {
			return nil, fmt.Errorf("operation %s has the unknown x-role %q", definition.OperationID, role)
		}
	}
	if definition.RequestBody != nil {
		if content := definition.RequestBody.Value.Content[jsonMediaType]; content != nil {
			result.bodySchema = content.Schema.Value
		} else {
			result.isUpload = true
		}
	}
	success := definition.Responses.Status(http.StatusOK)
	isDownload := success != nil && success.Value.Content[jsonMediaType] == nil
	isSocket := definition.Responses.Status(http.StatusSwitchingProtocols) != nil
	result.isStreaming = result.isUpload || isDownload || isSocket
	return result, nil
}

package testsupport

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"wardline/server"
	"wardline/server/internal/api"
)

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t           testing.TB
	requestLine string
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "expected a 2xx status: %s", response)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "%s", response)
	return body
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%s", r)
	return r
}

// RequireProblem stops the test unless the response is a problem with the given status and code.
func (r *Response) RequireProblem(status int, code api.ErrorCode) {
	r.t.Helper()
	r.RequireStatus(status)
	require.Equal(r.t, code, r.GetErrorCode(), "%s", r)
}

// RequireFieldError stops the test unless the response is a 422 with code for the field called name.
func (r *Response) RequireFieldError(name string, code api.FieldErrorCode) {
	r.t.Helper()
	r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	fieldErrors := r.decodeProblem().FieldErrors
	require.NotNil(r.t, fieldErrors, "%s", r)
	require.Equal(r.t, code, (*fieldErrors)[name], "%s", r)
}

// GetErrorCode returns the problem's code, or an empty code for any other response.
func (r *Response) GetErrorCode() api.ErrorCode {
	if r.Status < http.StatusBadRequest {
		return ""
	}
	return r.decodeProblem().Code
}

func (r *Response) String() string {
	return fmt.Sprintf("%.200s answered %d %.500q", r.requestLine, r.Status, r.Body)
}

func (r *Response) decodeProblem() api.Problem {
	var problem api.Problem
	// validateResponse has already reported a body that is not a problem.
	_ = json.Unmarshal(r.Body, &problem)
	return problem
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	isFile := response.Status == http.StatusOK && !strings.Contains(response.Header.Get("Content-Type"), "json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isFile},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

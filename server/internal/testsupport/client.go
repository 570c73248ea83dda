package testsupport

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Client calls the API with one token, and validates every response against openapi.yaml.
// Its methods never stop the test, so several goroutines may call them.
type Client struct {
	T       testing.TB
	BaseURL string
	HTTP    *http.Client
	Token   string
}

// WithToken returns a client of the same server that sends token.
func (c *Client) WithToken(token string) *Client {
	client := *c
	client.Token = token
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// Post sends body as JSON, or no body if it is nil.
func (c *Client) Post(path string, body any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.T.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	assert.NoError(c.T, err)
	return c.Send(method, path, "application/json", bytes.NewReader(encoded))
}

// Send sends body unchanged.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	c.T.Helper()
	request, err := http.NewRequest(method, c.BaseURL+path, body)
	if !assert.NoError(c.T, err) {
		return &Response{t: c.T}
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return c.SendRequest(request)
}

// SendRequest adds the token to request and sends it. After a transport error the status is 0.
func (c *Client) SendRequest(request *http.Request) *Response {
	c.T.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response := &Response{t: c.T, requestLine: request.Method + " " + request.URL.RequestURI()}
	received, err := c.HTTP.Do(request)
	if !assert.NoError(c.T, err) {
		return response
	}
	defer received.Body.Close()
	response.Status, response.Header = received.StatusCode, received.Header
	response.Body, err = io.ReadAll(received.Body)
	if assert.NoError(c.T, err, "read response to %s", response.requestLine) {
		assert.NoError(c.T, validateResponse(request, response), "response to %s violates openapi.yaml", response.requestLine)
	}
	return response
}

// RunConcurrently calls send from count goroutines that start together, and returns the responses by index.
func RunConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-startSignal
			responses[index] = send(index)
		})
	}
	close(startSignal)
	group.Wait()
	return responses
}

// CountByStatus returns the number of responses with each status.
func CountByStatus(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

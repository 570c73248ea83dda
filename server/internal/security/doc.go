// Package security holds the tests that apply to every operation of openapi.yaml: authorization,
// malformed input, statement counts and the content of logs.
// A new operation needs an entry in operations_test.go.
package security

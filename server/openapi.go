// Package server embeds the HTTP contract, from which requests are authorized and validated.
package server

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config internal/httpapi/apigen/oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
}

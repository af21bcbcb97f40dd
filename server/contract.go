// Package server embeds the API contract, against which requests are validated.
package server

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contract []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contract)
}

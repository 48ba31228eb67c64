// Package api holds the HTTP contract, openapi.yaml.
package api

import _ "embed" // Required by the embed directive.

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte

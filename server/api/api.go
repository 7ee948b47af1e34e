// Package api holds the OpenAPI document and the wire types and router generated from it.
package api

import _ "embed" // Enables the go:embed directive.

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Document is the OpenAPI description of the HTTP API.
//
//go:embed openapi.yaml
var Document []byte

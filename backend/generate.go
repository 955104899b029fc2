// Package backend holds the code generation directives of the module.
package backend

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate -f internal/database/sqlc.yaml

package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// ValidateJSON checks the text of a request body or an event payload, and validates it against
// schema. Both transports call it before they decode into a generated type.
func ValidateJSON(schema *openapi3.Schema, encoded []byte) error {
	if err := CheckJSONText(encoded); err != nil {
		return err
	}
	var document any
	if err := json.Unmarshal(encoded, &document); err != nil {
		return NewError(ErrorCodeInvalidRequest, "payload is not JSON: %v", err)
	}
	if err := schema.VisitJSON(document); err != nil {
		return newSchemaError(err, document)
	}
	return checkPropertyCase(schema, document)
}

// newSchemaError is NewValidationError that also names the flow block or trigger around the value.
func newSchemaError(err error, document any) *Error {
	failure := NewValidationError(err)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if blockID := findFlowBlockID(document, schemaErr.JSONPointer()); blockID != "" {
			failure.Message = fmt.Sprintf("block %.64q: %s", blockID, failure.Message)
		}
	}
	return failure
}

// checkPropertyCase rejects a property that differs from a declared one only in case. The schema
// ignores such a property, but encoding/json would decode it, unvalidated, into the declared field.
func checkPropertyCase(schema *openapi3.Schema, document any) error {
	switch value := document.(type) {
	case []any:
		if schema.Items == nil {
			return nil // A free-form value has no declared properties.
		}
		for _, item := range value {
			if err := checkPropertyCase(schema.Items.Value, item); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, property := range value {
			for declaredName, declared := range schema.Properties {
				if !strings.EqualFold(name, declaredName) {
					continue
				}
				if name != declaredName {
					return NewError(ErrorCodeInvalidRequest, "property %q must be spelled %q", name, declaredName)
				}
				if err := checkPropertyCase(declared.Value, property); err != nil {
					return err
				}
			}
		}
	}
	return nil
}

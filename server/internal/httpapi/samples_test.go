package httpapi_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"temquadra/server/dev/apitest"
)

// samples builds request values from the contract's schemas.
type samples struct {
	// valuesByName holds what a schema cannot say, such as the ID of an existing court.
	valuesByName map[string]any
}

// buildValid returns a value that satisfies schema.
func (s samples) buildValid(name string, schema *openapi3.Schema) any {
	if value, isKnown := s.valuesByName[name]; isKnown {
		return value
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Example != nil:
		return schema.Example
	case schema.Type.Is("object"):
		object := apitest.Object{}
		for propertyName, property := range schema.Properties {
			if _, isKnown := s.valuesByName[propertyName]; isKnown || slices.Contains(schema.Required, propertyName) {
				object[propertyName] = s.buildValid(propertyName, property.Value)
			}
		}
		return object
	case schema.Type.Is("array"):
		return []any{s.buildValid("", schema.Items.Value)}
	case schema.Type.Is("boolean"):
		return true
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Type.Is("string"):
		return "Ana"
	case schema.Min != nil:
		return max(*schema.Min, 1)
	default:
		return 1
	}
}

// listInvalid returns values of the wrong type, at and beyond the bounds, and that PostgreSQL cannot store.
func listInvalid(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "date":
		return []any{nil, "0000-01-01", "1900-01-01", "2998-12-31", "9999-12-31", "2027-02-30"}
	case schema.Format == "date-time":
		return []any{nil, "0000-01-01T00:00:00+23:59", "1900-01-01T00:00:00Z", "2998-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59", "2027-02-30T25:00:00Z"}
	case schema.Format == "uuid":
		return []any{nil, "1", uuid.Nil}
	case schema.Type.Is("string"):
		return []any{1, "", " ", "a\x00b", "'; %_\\", strings.Repeat("é", 2001)}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		values := []any{"NaN", -1, 0, 0.5, 1e10, 1e300}
		if schema.Max != nil {
			values = append(values, *schema.Max)
		}
		return values
	default:
		return []any{nil, "a", []any{}, []any{nil}, apitest.Object{}, apitest.Object{"7": nil, "x": []any{}}}
	}
}

// listVariants returns copies of validValue, each with one part replaced by an invalid value.
func (s samples) listVariants(validValue any, schema *openapi3.Schema) []any {
	variants := listInvalid(schema)
	if validObject, isObject := validValue.(apitest.Object); isObject {
		for name, property := range schema.Properties {
			for _, propertyVariant := range s.listVariants(s.buildValid(name, property.Value), property.Value) {
				variant := maps.Clone(validObject)
				variant[name] = propertyVariant
				variants = append(variants, variant)
			}
		}
	}
	if validItems, isArray := validValue.([]any); isArray {
		for _, itemVariant := range s.listVariants(validItems[0], schema.Items.Value) {
			variants = append(variants, []any{itemVariant})
		}
	}
	return variants
}

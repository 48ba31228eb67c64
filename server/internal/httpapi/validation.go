package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"temquadra/server/api"
	"temquadra/server/internal/apperror"
)

// The validator's formats are global, so they are set before any request is served.
func init() {
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

// RouteKey names a route by its method and Echo path, such as GET and /courts/:id/slots.
type RouteKey struct {
	Method string
	Path   string
}

// ContractRoutes holds the operations of openapi.yaml.
type ContractRoutes map[RouteKey]*routers.Route

// LoadContractRoutes parses openapi.yaml on its first call.
var LoadContractRoutes = sync.OnceValues(func() (ContractRoutes, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	routes := ContractRoutes{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[RouteKey{method, toEchoPath.Replace(path)}] = &routers.Route{
				Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
})

// newTimeValidator also bounds the year, so that arithmetic on a value never leaves the range of
// PostgreSQL or of RFC 3339.
func newTimeValidator(layout string) openapi3.StringFormatValidator {
	const minYear, maxYear = 1900, 2999
	return openapi3.NewCallbackValidator(func(text string) error {
		if parsed, err := time.Parse(layout, text); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("it must be a valid RFC 3339 value in the years %d to %d", minYear, maxYear)
		}
		return nil
	})
}

// find reuses Echo's match, which spares the validator a router of its own.
func (routes ContractRoutes) find(c *echo.Context) *routers.Route {
	return routes[RouteKey{c.Request().Method, c.Path()}]
}

// isUpload reports whether the route takes a file, which its handler reads and checks.
func (routes ContractRoutes) isUpload(c *echo.Context) bool {
	body := routes.find(c).Operation.RequestBody
	return body != nil && body.Value.Content[echo.MIMEMultipartForm] != nil
}

// validateRequest refuses a request that breaks the contract, and fills in the contract's defaults.
func validateRequest(routes ContractRoutes) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			pathParameters := map[string]string{}
			for _, pathValue := range c.PathValues() {
				pathParameters[pathValue.Name] = pathValue.Value
			}
			options := &openapi3filter.Options{
				AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true, ExcludeRequestBody: routes.isUpload(c),
			}
			err := openapi3filter.ValidateRequest(c.Request().Context(), &openapi3filter.RequestValidationInput{
				Request: c.Request(), PathParams: pathParameters, Route: routes.find(c), Options: options,
			})
			if err != nil {
				return describeValidationError(err)
			}
			return next(c)
		}
	}
}

// describeValidationError names the refused field. The validator's own message would dump the schema.
func describeValidationError(err error) error {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(apperror.TooLarge, "request_too_large", "the body exceeds %d bytes", sizeError.Limit)
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestError {
		return apperror.New(apperror.Invalid, "invalid_request", "the request could not be read")
	}

	field, reason := "body", requestError.Reason
	if requestError.Err != nil {
		reason = requestError.Err.Error()
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return apperror.NewInvalidField(field, "invalid_request", "%s: %s", field, reason)
}

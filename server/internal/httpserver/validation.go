package httpserver

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"ashore/internal/apperror"
)

const codeInvalidRequest = "invalid_request"

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
}

var dateTimePatternValidator = openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringDateTime)

// validateDateTime refuses a time whose year has no four-digit form in some time zone. It could
// be stored, and then no response that holds it could be encoded.
func validateDateTime(value string) error {
	parsed, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return err
	}
	if year := parsed.UTC().Year(); year < 1 || year > 9998 {
		return errors.New("the year must be from 1 to 9998")
	}
	return dateTimePatternValidator.Validate(value)
}

// validateRequest checks the parameters and a JSON body against the OpenAPI document. Any other
// body is an upload, which the handler reads as a stream.
func (index operationIndex) validateRequest(c *gin.Context) {
	current := index.getOperation(c)
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      current.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: !current.acceptsJSON, KeepValidatedValue: true},
	})
	if err != nil {
		writeRequestError(c, err)
	}
}

// writeRequestError answers a request that could not be read, validated or bound.
func writeRequestError(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		WriteError(c, err)
		return
	}
	WriteError(c, describeRequestError(err))
}

func describeRequestError(err error) *apperror.Error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return apperror.Invalid(codeInvalidRequest, err.Error())
	}
	var path []string
	if requestError.Parameter != nil {
		path = append(path, requestError.Parameter.Name)
	}
	reason := requestError.Reason
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// SchemaError.Error would echo the whole value and schema.
		path = append(path, schemaError.JSONPointer()...)
		reason = schemaError.Reason
	} else if requestError.Err != nil {
		reason = requestError.Err.Error()
	}
	if len(path) == 0 {
		return apperror.Invalid(codeInvalidRequest, "request body: "+reason)
	}
	return apperror.InvalidField(codeInvalidRequest, strings.Join(path, "."), reason)
}

package apitest

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"ashore/internal/api"
)

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// validateResponse checks the status, headers and JSON body against the OpenAPI document.
func validateResponse(request *http.Request, recorder *httptest.ResponseRecorder) error {
	router, err := loadDocumentRouter()
	if err != nil {
		return err
	}
	route, pathParameters, _ := router.FindRoute(request)
	if route == nil {
		return nil // The hosted pages and /healthz are not in the document.
	}
	header := recorder.Header()
	isPlainJSON := strings.HasPrefix(header.Get("Content-Type"), "application/json") && header.Get("Content-Encoding") == ""
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 recorder.Code,
		Header:                 header,
		Body:                   io.NopCloser(bytes.NewReader(recorder.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	})
}

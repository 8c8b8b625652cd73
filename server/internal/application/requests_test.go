package application_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/auth"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

// operation is an operation of the OpenAPI document.
type operation struct {
	*openapi3.Operation
	id, method, path string
	parameters       openapi3.Parameters
}

var loadOperations = sync.OnceValue(func() map[string]operation {
	document, err := api.GetSpec()
	if err != nil {
		panic(err)
	}
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			// The generator capitalises the ids of the embedded document.
			id := strings.ToLower(definition.OperationID[:1]) + definition.OperationID[1:]
			operations[id] = operation{definition, id, method, path, slices.Concat(pathItem.Parameters, definition.Parameters)}
		}
	}
	return operations
})

func (o operation) admitsRole(role auth.Role) bool {
	return slices.Contains(o.Extensions["x-roles"].([]any), any(string(role)))
}

// getContent returns nil unless the request body has this contentType.
func (o operation) getContent(contentType string) *openapi3.MediaType {
	if o.RequestBody == nil {
		return nil
	}
	return o.RequestBody.Value.Content[contentType]
}

// request is the input of an operation, in a form that a test can edit.
type request struct {
	operation
	parameterValues map[string]string
	// body is sent as it is when it is a []byte, as a form when it is a file, and otherwise as JSON.
	body any
}

type file struct {
	name    string
	content []byte
}

func (r request) withParameter(name, value string) request {
	r.parameterValues = maps.Clone(r.parameterValues)
	r.parameterValues[name] = value
	return r
}

func (r request) withBody(body any) request {
	r.body = body
	return r
}

func (r request) encode(t *testing.T) *http.Request {
	path, query := r.path, url.Values{}
	for name, value := range r.parameterValues {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	body := &bytes.Buffer{}
	contentType := ""
	if r.RequestBody != nil {
		contentType = slices.Collect(maps.Keys(r.RequestBody.Value.Content))[0]
	}
	switch value := r.body.(type) {
	case nil:
	case []byte:
		body.Write(value)
	case file:
		body, contentType = apitest.EncodeForm(t, "file", value.name, value.content)
	default:
		require.NoError(t, json.NewEncoder(body).Encode(value))
	}
	encoded := httptest.NewRequest(r.method, path+"?"+query.Encode(), body)
	encoded.Header.Set("Content-Type", contentType)
	return encoded
}

// getCaller returns the user for whom the operation's sample is valid.
func (f *fixture) getCaller(target operation) *apitest.Client {
	switch {
	case target.admitsRole(auth.RoleStudent):
		return f.student
	case target.admitsRole(auth.RoleTeacher):
		return f.course.Teacher
	default:
		return f.admin
	}
}

// sendSample sends the sample of an operation, which must succeed.
func (f *fixture) sendSample(operationID string) *apitest.Response {
	f.t.Helper()
	target := loadOperations()[operationID]
	response := f.getCaller(target).Do(f.buildSample(target).encode(f.t))
	require.Less(f.t, response.Code, http.StatusMultipleChoices, "%s: %s", operationID, response.Body)
	return response
}

func (f *fixture) listSamples() []request {
	var samples []request
	for _, id := range slices.Sorted(maps.Keys(loadOperations())) {
		samples = append(samples, f.buildSample(loadOperations()[id]))
	}
	return samples
}

// newTransactionFixture returns a fixture that runs in one transaction, for runAndRollBack.
func newTransactionFixture(t *testing.T) *fixture {
	return newFixture(t, func(dependencies *application.Dependencies) {
		tx := dependencies.DB.Begin()
		t.Cleanup(func() { tx.Rollback() })
		dependencies.DB = tx
	})
}

// runAndRollBack undoes the writes of run, so that every request meets the same data.
func (f *fixture) runAndRollBack(run func()) {
	require.NoError(f.t, f.DB.Exec("SAVEPOINT before_run").Error)
	run()
	require.NoError(f.t, f.DB.Exec("ROLLBACK TO before_run; RELEASE before_run").Error)
}

// sendAndRollBack sends input as client and undoes its writes.
func (f *fixture) sendAndRollBack(client *apitest.Client, input request) (response *apitest.Response) {
	f.runAndRollBack(func() { response = client.Do(input.encode(f.t)) })
	return response
}

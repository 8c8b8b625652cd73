package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/account"
	"ashore/internal/api"
)

// JSON is a request body that no generated type can express, such as an invalid one.
type JSON = map[string]any

// Client sends requests through the router and fails the test when a response does not match
// the OpenAPI document.
type Client struct {
	User  account.User
	Token string

	server *Server
}

// Response is a recorded response.
type Response struct {
	*httptest.ResponseRecorder

	t testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON. A nil body sends none.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodDelete, path, nil)
}

// UploadFile sends content as the part "file" of a multipart form.
func (c *Client) UploadFile(method, path, fileName string, content []byte) *Response {
	c.server.t.Helper()
	body, contentType := EncodeForm(c.server.t, "file", fileName, content)
	request := httptest.NewRequest(method, path, body)
	request.Header.Set("Content-Type", contentType)
	return c.Do(request)
}

// Do sends any request with the client's token.
func (c *Client) Do(request *http.Request) *Response {
	t := c.server.t
	t.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)
	require.NoError(t, validateResponse(request, recorder), "%s %s", request.Method, request.URL)
	return &Response{ResponseRecorder: recorder, t: t}
}

func (c *Client) sendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Do(httptest.NewRequest(method, path, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	request := httptest.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.Do(request)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Code, r.Body.String())
	return r
}

// RequireError fails the test unless the response is an error with this status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	actual := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}

// Decode returns the JSON body of a response that must have expectedStatus.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

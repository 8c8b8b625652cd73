package httpserver_test

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/httpserver"
)

func newLoggingServer(t *testing.T) (*apitest.Server, *bytes.Buffer) {
	var log bytes.Buffer
	return apitest.NewServer(t, func(dependencies *application.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	}), &log
}

func buildPatchRequest(body string) *http.Request {
	request := httptest.NewRequest(http.MethodPatch, "/me", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return request
}

func TestHealth_FollowsTheDatabase(t *testing.T) {
	t.Parallel()
	server, _ := newLoggingServer(t)
	server.NewClient().Get("/healthz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	server.NewClient().Get("/healthz").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestRouter_ExposesServerTimeToOtherOrigins(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodGet, "/me", nil)
	request.Header.Set("Origin", "http://localhost:8081")

	actual := apitest.NewServer(t).NewClient().Do(request).Header()

	assert.Equal(t, strconv.FormatInt(apitest.StartTime.UnixMilli(), 10), actual.Get("X-Server-Time"))
	assert.Contains(t, actual.Get("Access-Control-Expose-Headers"), "X-Server-Time")
}

func TestRouter_ChecksAccessBeforeReadingTheBody(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodPatch, "/me", iotest.ErrReader(errors.New("the body was read")))

	apitest.NewServer(t).NewClient().Do(request).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRouter_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	actual := student.Patch("/me", apitest.JSON{"language": "fr"}).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *actual.Fields, "language")
}

func TestRouter_NamesTheMissingField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	actual := client.Post("/auth/session", apitest.JSON{"code": "x"}).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *actual.Fields, "codeVerifier")
}

func TestRouter_IgnoresFieldInAnotherCase(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	actual := student.Patch("/me", apitest.JSON{"LANGUAGE": "fr"}).RequireStatus(http.StatusOK)

	assert.Contains(t, actual.Body.String(), `"language":"en"`)
}

func TestRouter_RefusesMalformedJSON(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)

	for _, body := range []string{"", "{", "null", "[]"} {
		student.Do(buildPatchRequest(body)).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestRouter_RefusesOversizedBodyWithOrWithoutContentLength(t *testing.T) {
	t.Parallel()
	student := apitest.NewServer(t).CreateUser(auth.RoleStudent)
	const bodyBytes = 1<<20 + 1

	for _, contentLength := range []int64{bodyBytes, -1} {
		request := buildPatchRequest(strings.Repeat(" ", bodyBytes))
		request.ContentLength = contentLength
		student.Do(request).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	}
}

func TestRouter_AppliesTheBodyLimitOfTheOperation(t *testing.T) {
	t.Parallel()
	body := apitest.JSON{"code": strings.Repeat("x", 5000)}

	apitest.NewServer(t).NewClient().Post("/auth/session", body).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestRouter_CompressesLargeJSON(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	require.NoError(t, server.DB.Model(&student.User).Update("display_name", strings.Repeat("岸", 1000)).Error)
	request := httptest.NewRequest(http.MethodGet, "/me", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(student.Do(request).RequireStatus(http.StatusOK).Body)

	require.NoError(t, err)
	assert.NoError(t, json.NewDecoder(reader).Decode(&apitest.JSON{}))
}

func TestRouter_LogsTheRouteWithoutTheURL(t *testing.T) {
	t.Parallel()
	server, log := newLoggingServer(t)

	server.NewClient().Get("/auth/assets/secret?token=secret")

	assert.Contains(t, log.String(), "route=/auth/assets/:name")
	assert.NotContains(t, log.String(), "secret")
}

func TestRouter_LogsAPanicAndHidesItFromTheClient(t *testing.T) {
	t.Parallel()
	server, log := newLoggingServer(t)
	server.Router.GET("/panic", func(*gin.Context) { panic("detail") })

	actual := server.NewClient().Get("/panic").RequireError(http.StatusInternalServerError, "internal")

	assert.NotContains(t, actual.Message, "detail")
	assert.Contains(t, log.String(), "panic: detail")
}

func TestRouter_Answers500ToAPanicInACompressedOperation(t *testing.T) {
	t.Parallel()
	router, err := httpserver.NewRouter(httpserver.Options{
		Logger:          slog.New(slog.DiscardHandler),
		Now:             time.Now,
		Handlers:        nil, // Every operation panics.
		Authenticate:    func(context.Context, string) (auth.User, error) { return auth.User{Role: auth.RoleStudent}, nil },
		ObserveRequests: func(*gin.Context) {},
	})
	require.NoError(t, err)
	request := httptest.NewRequest(http.MethodGet, "/me", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	actual := httptest.NewRecorder()

	router.ServeHTTP(actual, request)

	assert.Equal(t, http.StatusInternalServerError, actual.Code)
	assert.Contains(t, actual.Body.String(), `"code":"internal"`)
}

func TestRouter_IgnoresForwardedForByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Router.GET("/ip", func(c *gin.Context) { c.String(http.StatusOK, c.ClientIP()) })
	request := httptest.NewRequest(http.MethodGet, "/ip", nil)
	request.Header.Set("X-Forwarded-For", "198.51.100.7")

	assert.Equal(t, "192.0.2.1", server.NewClient().Do(request).Body.String())
}

func TestWriteError_ReportsTextThatPostgreSQLCannotStoreAsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Router.GET("/cast/:type", func(c *gin.Context) {
		httpserver.WriteError(c, server.DB.Exec("SELECT ?::text::"+c.Param("type"), c.Query("value")).Error)
	})

	for _, target := range []string{"/cast/text?value=%00", "/cast/text?value=%FF", "/cast/jsonb?value=%22%5Cu0000%22"} {
		server.NewClient().Get(target).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestWriteError_NamesTheParameterWithANULCharacter(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(auth.RoleAdmin)

	actual := admin.Get("/staff/users?search=a%00").RequireError(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, "search: must be valid UTF-8 without NUL characters", actual.Message)
}

func TestWriteError_NamesTheBodyFieldWithANULCharacter(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(auth.RoleAdmin)
	body := apitest.JSON{"name": apitest.JSON{"en": "Limits\x00", "zh": "极限"}, "weight": 1, "variants": []string{}}

	actual := admin.Post("/staff/subjects/maths/chapters", body).RequireError(http.StatusBadRequest, "invalid_request")

	require.NotNil(t, actual.Fields)
	assert.Contains(t, *actual.Fields, "name.en")
}

func TestLimitRequest_CancelsASlowQuery(t *testing.T) {
	t.Parallel()
	server, _ := newLoggingServer(t)
	server.Router.GET("/slow", httpserver.LimitRequest(0, 50*time.Millisecond), func(c *gin.Context) {
		httpserver.WriteError(c, server.DB.WithContext(c.Request.Context()).Exec("SELECT pg_sleep(2)").Error)
	})

	server.NewClient().Get("/slow").RequireError(http.StatusServiceUnavailable, "timeout")
}

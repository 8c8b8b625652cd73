package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func scrapeMetrics(t *testing.T, server *apitest.Server) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	server.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	require.Equal(t, http.StatusOK, recorder.Code)
	return recorder.Body.String()
}

func TestMetrics_RecordLatencyByRoutePatternAndStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateUser(auth.RoleStudent).Get("/courses/" + uuid.NewString()).RequireStatus(http.StatusNotFound)

	assert.Contains(t, scrapeMetrics(t, server),
		`ashore_http_request_duration_seconds_count{route="GET /courses/:courseId",status="404"} 1`+"\n")
}

func TestMetrics_ShareOneLabelAmongUnmatchedRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/missing", nil))
	server.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest("PURGE", "/other", nil))

	assert.Contains(t, scrapeMetrics(t, server),
		`ashore_http_request_duration_seconds_count{route="unmatched",status="404"} 2`+"\n")
}

func TestMetrics_CountOnlyTheQueriesOfARoute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Router.GET("/two-queries", func(c *gin.Context) {
		require.NoError(t, server.DB.WithContext(c).Exec("SELECT 1").Error)
		require.NoError(t, server.DB.WithContext(c).Exec("SELECT 2").Error)
	})

	server.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/two-queries", nil))
	require.NoError(t, server.DB.Exec("SELECT 3").Error)

	assert.Contains(t, scrapeMetrics(t, server), `ashore_http_database_queries_total{route="GET /two-queries"} 2`+"\n")
}

func TestMetrics_DescribeThePoolSocketsEncodersAndJobs(t *testing.T) {
	t.Parallel()

	actual := scrapeMetrics(t, apitest.NewServer(t))

	for _, expected := range []string{
		`go_sql_max_open_connections{db_name="ashore"} 5`,
		"ashore_chat_sockets 0",
		"ashore_chat_rooms 0",
		"ashore_encoders_running 0",
		"ashore_encoder_failures_total 0",
		`ashore_job_lag_seconds{name="delete-expired-auth-rows"} 0`,
	} {
		assert.Contains(t, actual, expected+"\n")
	}
}

func TestMetrics_AreAbsentFromThePublicRouter(t *testing.T) {
	t.Parallel()
	recorder := httptest.NewRecorder()

	apitest.NewServer(t).Router.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	assert.Equal(t, http.StatusNotFound, recorder.Code)
}

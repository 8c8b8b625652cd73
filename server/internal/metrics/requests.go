package metrics

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"ashore/internal/database"
)

// ObserveRequests returns middleware that records each request's latency and database queries.
func (r *Registry) ObserveRequests() gin.HandlerFunc {
	factory := promauto.With(r.registry)
	durations := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name: "ashore_http_request_duration_seconds",
		Help: "Latency of HTTP requests.",
	}, []string{"route", "status"})
	queryCounts := factory.NewCounterVec(prometheus.CounterOpts{
		Name: "ashore_http_database_queries_total",
		Help: "Database statements that HTTP requests have run.",
	}, []string{"route"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		route := getRouteLabel(c)
		c.Request = c.Request.WithContext(database.WithQueryCounter(c.Request.Context(), queryCounts.WithLabelValues(route)))
		c.Next()
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
	}
}

// getRouteLabel returns the method and route pattern. It holds no text from the client, which
// could expose a token or create any number of series.
func getRouteLabel(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

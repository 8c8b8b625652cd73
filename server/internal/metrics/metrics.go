// Package metrics serves Prometheus metrics and Go profiles. docs/operations.md lists them.
package metrics

import (
	"database/sql"
	"net/http"
	"net/http/pprof"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"ashore/internal/chat/gateway"
	"ashore/internal/live"
	"ashore/internal/scheduler"
)

// Sources holds the components whose state is read on each scrape.
type Sources struct {
	Pool      *sql.DB
	Gateway   *gateway.Gateway
	Live      *live.Service
	Scheduler *scheduler.Scheduler
}

// Registry holds the metrics of one application.
type Registry struct {
	registry *prometheus.Registry
}

// NewRegistry registers the metrics of sources. Call it after every job has been added.
func NewRegistry(sources Sources) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(sources.Pool, "ashore"),
	)
	factory := promauto.With(registry)
	registerChatMetrics(factory, sources.Gateway)
	registerEncoderMetrics(factory, sources.Live)
	registerJobMetrics(factory, sources.Scheduler)
	return &Registry{registry: registry}
}

// NewHandler serves /metrics and /debug/pprof/ without authentication.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}

func registerChatMetrics(factory promauto.Factory, chat *gateway.Gateway) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "ashore_chat_sockets",
		Help: "Open chat sockets.",
	}, func() float64 { return float64(chat.GetStats().SocketCount) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "ashore_chat_rooms",
		Help: "Chat rooms with at least one socket.",
	}, func() float64 { return float64(chat.GetStats().RoomCount) })
}

func registerEncoderMetrics(factory promauto.Factory, service *live.Service) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "ashore_encoders_running",
		Help: "Running video encoders.",
	}, func() float64 { return float64(service.GetEncoderHealth().RunningCount) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "ashore_encoder_failures_total",
		Help: "Video encoders that have failed.",
	}, func() float64 { return float64(service.GetEncoderHealth().FailureCount) })
}

func registerJobMetrics(factory promauto.Factory, jobs *scheduler.Scheduler) {
	for name := range jobs.GetJobNames() {
		factory.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "ashore_job_lag_seconds",
			Help: "Time since a job last succeeded, less its interval.",
			// Prometheus reserves the label "job" for the scrape target.
			ConstLabels: prometheus.Labels{"name": name},
		}, func() float64 { return jobs.GetJobLag(name).Seconds() })
	}
}

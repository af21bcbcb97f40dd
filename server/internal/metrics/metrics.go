// Package metrics declares the server's Prometheus metrics.
package metrics

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server instance.
type Metrics struct {
	// CacheReads has the label result: hit, stale or miss.
	CacheReads *prometheus.CounterVec
	// PublisherDuration has the label status: an HTTP status or "error".
	PublisherDuration *prometheus.HistogramVec
	// RequestDuration has the labels route and status.
	RequestDuration *prometheus.HistogramVec

	registry *prometheus.Registry
}

// New returns Metrics with a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector())
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		CacheReads: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ninefold_cache_reads_total", Help: "Reads of the game data cache.",
		}, []string{"result"}),
		PublisherDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ninefold_publisher_request_seconds", Help: "Time until the publisher's response headers.",
		}, []string{"status"}),
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ninefold_http_request_seconds", Help: "Duration of API requests.",
		}, []string{"route", "status"}),
	}
}

// AddGauge registers a gauge that calls read at every scrape.
func (m *Metrics) AddGauge(name, help string, labels map[string]string, read func() float64) {
	promauto.With(m.registry).NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help, ConstLabels: labels}, read)
}

// Handler serves the metrics.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}

package realtime

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type metrics struct {
	connections   prometheus.Gauge
	closes        *prometheus.CounterVec
	deliveries    prometheus.Counter
	eventDuration *prometheus.HistogramVec
}

func newMetrics(registerer prometheus.Registerer) metrics {
	factory := promauto.With(registerer)
	return metrics{
		connections: factory.NewGauge(prometheus.GaugeOpts{
			Name: "fivestack_socket_connections",
			Help: "Open sockets.",
		}),
		closes: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "fivestack_socket_closes_total",
			Help: "Closed sockets by WebSocket close code.",
		}, []string{"code"}),
		deliveries: factory.NewCounter(prometheus.CounterOpts{
			Name: "fivestack_socket_deliveries_total",
			Help: "Events queued for a socket.",
		}),
		eventDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "fivestack_socket_event_duration_seconds",
			Help: "Handling time of client events.",
		}, []string{"event"}),
	}
}

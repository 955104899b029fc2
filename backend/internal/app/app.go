// Package app wires the features into one node. Both entry points and the tests run it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/push"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// loadSpec parses the OpenAPI document once for all nodes of a process, which only read it.
var loadSpec = sync.OnceValues(api.GetSpec)

// Options holds what an entry point provides.
type Options struct {
	Config config.Config
	Clock  clockwork.Clock
	Logger *slog.Logger
	// PushSender delivers notifications to closed apps. Nil means that no vendor is connected.
	PushSender push.Sender
	// Listener serves the API and the sockets. MetricsListener serves /metrics.
	Listener        net.Listener
	MetricsListener net.Listener
	// Middlewares run before the node's own, in order.
	Middlewares []func(http.Handler) http.Handler
}

// node holds the infrastructure that features share.
type node struct {
	Options
	db      *database.DB
	redis   *redis.Client
	spec    *openapi3.T
	metrics *prometheus.Registry
}

// Run serves until ctx ends, then finishes the active requests, events and tasks.
func Run(ctx context.Context, options Options) error {
	db, err := database.Open(ctx, options.Config.Database.URL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	redisClient, err := database.OpenRedis(ctx, options.Config.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	spec, err := loadSpec()
	if err != nil {
		return fmt.Errorf("load OpenAPI document: %w", err)
	}

	n := &node{Options: options, db: db, redis: redisClient, spec: spec, metrics: prometheus.NewRegistry()}
	n.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return n.serve(ctx)
}

func (n *node) serve(ctx context.Context) error {
	features, err := n.wireFeatures()
	if err != nil {
		return err
	}
	router := n.newRouter(features)
	metricsRouter := http.NewServeMux()
	metricsRouter.Handle("GET /metrics", promhttp.HandlerFor(n.metrics, promhttp.HandlerOpts{}))

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		features.hub.Run(ctx)
		return nil
	})
	group.Go(func() error { return features.tasks.Run(ctx) })
	group.Go(func() error { return n.serveHTTP(ctx, n.Listener, router) })
	group.Go(func() error { return n.serveHTTP(ctx, n.MetricsListener, metricsRouter) })
	n.Logger.InfoContext(ctx, "listening",
		"address", n.Listener.Addr().String(), "metricsAddress", n.MetricsListener.Addr().String())
	return group.Wait()
}

func (n *node) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(n.Logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

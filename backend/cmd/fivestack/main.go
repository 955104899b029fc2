// Command fivestack is the production backend. It reads its settings from the environment.
//
//	fivestack migrate   applies the pending database migrations
//	fivestack serve     serves the API, the sockets and the background tasks
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/app"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
)

var errUsage = errors.New("usage: fivestack serve | migrate")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string) error {
	if len(args) != 1 {
		return errUsage
	}
	switch args[0] {
	case "serve":
		return runServe(ctx, environment)
	case "migrate":
		return runMigrate(ctx, environment)
	default:
		return errUsage
	}
}

func runServe(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	defer metricsListener.Close()

	return app.Run(ctx, app.Options{
		Config:          settings,
		Clock:           clockwork.NewRealClock(),
		Logger:          logger,
		Listener:        listener,
		MetricsListener: metricsListener,
	})
}

func runMigrate(ctx context.Context, environment map[string]string) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	return db.Migrate()
}

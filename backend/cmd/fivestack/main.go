// Command fivestack is the production backend. It reads its settings from the environment.
//
//	fivestack migrate                 applies the pending database migrations
//	fivestack serve                   serves the API, the sockets and the background tasks
//	fivestack grant-reviewer EMAIL    gives an account access to the safety console
//	fivestack revoke-reviewer EMAIL   ends that access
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
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/internal/app"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/safetyconsole"
)

var errUsage = errors.New("usage: fivestack serve | migrate | grant-reviewer EMAIL | revoke-reviewer EMAIL")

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
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServe(ctx, environment)
	case len(args) == 1 && args[0] == "migrate":
		return runWithDatabase(ctx, environment, (*database.DB).Migrate)
	case len(args) == 2 && args[0] == "grant-reviewer":
		return runWithDatabase(ctx, environment, func(db *database.DB) error {
			return safetyconsole.GrantReviewer(ctx, db, args[1], time.Now())
		})
	case len(args) == 2 && args[0] == "revoke-reviewer":
		return runWithDatabase(ctx, environment, func(db *database.DB) error {
			return safetyconsole.RevokeReviewer(ctx, db, args[1])
		})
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

func runWithDatabase(ctx context.Context, environment map[string]string, run func(*database.DB) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	return run(db)
}

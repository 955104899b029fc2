// Command dev runs the backend for development: it creates, migrates and seeds a database on the
// local PostgreSQL, and runs a stand-in for each other service.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"fivestack/backend/dev/mailbox"
	"fivestack/backend/dev/objectstore"
	"fivestack/backend/dev/providers"
	"fivestack/backend/dev/pushqueue"
	"fivestack/backend/dev/relay"
	"fivestack/backend/dev/sandbox"
	"fivestack/backend/dev/seed"
	"fivestack/backend/dev/templates"
	"fivestack/backend/internal/app"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
)

const (
	raisedRate = "10000/1h"
	turnPort   = 3478
)

// standIns outlive a restart of the node.
type standIns struct {
	databaseName string
	inbox        *mailbox.Mailbox
	pushQueue    *pushqueue.Queue
	clock        *offsetClock
	activity     *activityControls
}

func main() {
	address := flag.String("listen", "127.0.0.1:8080", "address of the API")
	isEphemeral := flag.Bool("ephemeral", false, "use a new database and Redis key prefix, and drop them on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runBackend(ctx, *address, *isEphemeral)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runBackend(ctx context.Context, address string, isEphemeral bool) (err error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("-listen: %w", err)
	}
	defer listener.Close()

	name := "fivestack_dev"
	if isEphemeral {
		name = sandbox.GenerateName("ephemeral")
	}
	storage, err := sandbox.Open(ctx, name, "template0")
	if err != nil {
		return err
	}
	if isEphemeral {
		defer func() { err = errors.Join(err, storage.Drop(context.WithoutCancel(ctx))) }()
	}
	if err := prepareDatabase(ctx, storage.DatabaseURL); err != nil {
		return err
	}

	inbox, err := mailbox.Start(func(email mailbox.Email) {
		fmt.Printf("Sign-in code for %s: %s\n", email.To, email.Code)
	})
	if err != nil {
		return err
	}
	defer inbox.Close()

	baseURL := "http://" + listener.Addr().String()
	environment := storage.GetEnvironment(baseURL, inbox.Port)
	if os.Getenv("TURN_URLS") == "" {
		turnServer, err := relay.Start(getTURNAddress(listener, isEphemeral), sandbox.TURNSecret)
		if err != nil {
			return err
		}
		defer turnServer.Close()
		environment["TURN_URLS"] = strings.Join(turnServer.URLs, ",")
	}
	objects, err := objectstore.Start(storage.ObjectDirectory)
	if err != nil {
		return err
	}
	defer objects.Close()
	maps.Copy(environment, objects.GetEnvironment())
	templateSource := templates.Start()
	defer templateSource.Close()
	environment["TEMPLATE_API_URL"] = templateSource.URL
	clock := &offsetClock{Clock: clockwork.NewRealClock()}
	providerSet, err := providers.NewSet(listener.Addr().String(), clock)
	if err != nil {
		return err
	}
	maps.Copy(environment, providerSet.GetEnvironment())
	environment["OAUTH_CALLBACK_ORIGIN"] = baseURL
	settings, err := loadSettings(environment, isEphemeral)
	if err != nil {
		return err
	}
	activity, err := openActivityControls(ctx, storage, providerSet)
	if err != nil {
		return err
	}
	defer activity.close()
	if err := activity.seedLinks(ctx, settings); err != nil {
		return err
	}

	fmt.Printf("Backend:       %s\nSign-in codes: %s/dev/mail\nTemplate link: %s\nTest logins:   %s\n",
		baseURL, baseURL, templates.SampleLink, strings.Join(seed.ListEmails(), ", "))
	services := standIns{databaseName: name, inbox: inbox, pushQueue: &pushqueue.Queue{}, clock: clock, activity: activity}
	for {
		if err := runNode(ctx, listener, settings, services); err != nil || ctx.Err() != nil {
			return err
		}
		if listener, err = net.Listen("tcp", listener.Addr().String()); err != nil {
			return fmt.Errorf("-listen: %w", err)
		}
	}
}

// runNode serves until ctx ends or until POST /dev/restart is called.
func runNode(ctx context.Context, listener net.Listener, settings config.Config, services standIns) error {
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	defer metricsListener.Close()

	ctx, stop := context.WithCancel(ctx)
	defer stop()
	return app.Run(ctx, app.Options{
		Config:          settings,
		Clock:           services.clock,
		PushSender:      services.pushQueue,
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Listener:        listener,
		MetricsListener: metricsListener,
		Middlewares:     []func(http.Handler) http.Handler{allowLoopbackOrigins, newDevRoutes(services, stop)},
	})
}

// getTURNAddress returns the listener's host with the standard TURN port, or with a free one.
func getTURNAddress(listener net.Listener, isEphemeral bool) *net.TCPAddr {
	address := &net.TCPAddr{IP: listener.Addr().(*net.TCPAddr).IP}
	if !isEphemeral {
		address.Port = turnPort
	}
	return address
}

func prepareDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	if err := db.Migrate(); err != nil {
		return err
	}
	return seed.Apply(ctx, db, time.Now())
}

// loadSettings adds the development defaults to environment. The process environment overrides
// every setting except the two that select the sandbox.
func loadSettings(environment map[string]string, isEphemeral bool) (config.Config, error) {
	environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	environment["LOG_LEVEL"] = "warn"
	environment["RATE_LIMIT_CODE_PER_EMAIL"] = raisedRate
	if isEphemeral {
		environment["RATE_LIMIT_CODE_PER_IP"] = raisedRate
		environment["RATE_LIMIT_VERIFY_PER_IP"] = raisedRate
		environment["RATE_LIMIT_SOCIAL_SIGN_IN_PER_IP"] = raisedRate
	}

	overrides := env.ToMap(os.Environ())
	maps.DeleteFunc(overrides, func(name, value string) bool {
		return value == "" || name == "DATABASE_URL" || name == "REDIS_KEY_PREFIX"
	})
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	// The browser preview, which PUBLIC_URL names here, finishes its flows at /oauth.
	settings.Accounts.ReturnURLs = append(settings.Accounts.ReturnURLs, settings.PublicURL.JoinPath("oauth").String())
	return settings, err
}

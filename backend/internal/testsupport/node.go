package testsupport

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"net/url"
	"sync"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/app"
	"fivestack/backend/internal/config"
)

// PublicURL is the PUBLIC_URL setting of every node.
const PublicURL = "https://fivestack.example"

// Node is one running instance of the backend.
type Node struct {
	URL        string
	MetricsURL string
	// Stop shuts the node down and waits for it. The test's cleanup also calls it.
	Stop func()

	backend    *Backend
	httpClient *http.Client
	log        logBuffer
}

// StartNode starts another node of the backend and waits until it is ready.
func (b *Backend) StartNode(settings ...string) *Node {
	b.t.Helper()
	listener, metricsListener := b.listen(), b.listen()
	node := &Node{
		URL:        "http://" + listener.Addr().String(),
		MetricsURL: "http://" + metricsListener.Addr().String(),
		backend:    b,
		httpClient: &http.Client{
			Timeout:       Timeout,
			Transport:     &http.Transport{DisableKeepAlives: true},
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
	options := app.Options{
		Config:          b.loadConfig(settings),
		Clock:           b.Clock,
		Logger:          slog.New(slog.NewTextHandler(&node.log, &slog.HandlerOptions{Level: slog.LevelDebug})),
		PushSender:      &b.PushQueue,
		Listener:        listener,
		MetricsListener: metricsListener,
	}

	ctx, cancel := context.WithCancel(context.Background())
	runErr := make(chan error)
	go func() { runErr <- app.Run(ctx, options) }()
	node.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(b.t, <-runErr)
	})
	b.t.Cleanup(func() {
		node.Stop()
		if b.t.Failed() {
			b.t.Log(node.GetLog())
		}
	})

	node.WaitForReadiness(http.StatusOK)
	return node
}

// WaitForReadiness waits until /readyz answers with status.
func (n *Node) WaitForReadiness(status int) {
	n.backend.t.Helper()
	n.backend.WaitUntil("/readyz gives "+http.StatusText(status), func() bool {
		return n.NewClient().Get("/readyz").Status == status
	})
}

// GetLog returns what the node has logged at any level.
func (n *Node) GetLog() string {
	n.log.mutex.Lock()
	defer n.log.mutex.Unlock()
	return n.log.buffer.String()
}

func (b *Backend) loadConfig(settings []string) config.Config {
	databaseURL, err := url.Parse(b.Sandbox.DatabaseURL)
	require.NoError(b.t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	databaseURL.RawQuery = query.Encode()

	environment := b.Sandbox.GetEnvironment(PublicURL, b.Mailbox.Port)
	environment["DATABASE_URL"] = databaseURL.String()
	environment["TEMPLATE_API_URL"] = b.Templates.URL
	maps.Copy(environment, b.Objects.GetEnvironment())
	maps.Copy(environment, env.ToMap(settings))
	loaded, err := config.Load(environment)
	require.NoError(b.t, err)
	return loaded
}

func (b *Backend) listen() net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(b.t, err)
	return listener
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

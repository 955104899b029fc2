// Package sandbox gives the dev entry point and the tests their own database and Redis keys on
// the developer's servers.
package sandbox

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"fivestack/backend/internal/database"
	"fivestack/backend/internal/task"
)

const duplicateDatabaseCode = "42P04"

// TURNSecret is the TURN_SECRET setting of a sandbox.
const TURNSecret = "turn-secret-for-development-and-tests"

// Sandbox is a database, a Redis key prefix and an upload directory that share one name.
type Sandbox struct {
	Name        string
	DatabaseURL string
	RedisURL    string
	KeyPrefix   string
	// ObjectDirectory is where the S3 stand-in keeps the uploads.
	ObjectDirectory string
}

// GenerateName returns a unique sandbox name that shows its purpose.
func GenerateName(purpose string) string {
	return "fivestack_" + purpose + "_" + strings.ToLower(rand.Text()[:12])
}

// Open creates the database name as a copy of the database template, unless it exists.
func Open(ctx context.Context, name, template string) (Sandbox, error) {
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
	client, err := database.OpenRedis(ctx, redisURL) // Fails before anything is created.
	if err != nil {
		return Sandbox{}, err
	}
	defer client.Close()

	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return Sandbox{}, err
	}
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || databaseURL.Scheme == "" {
		return Sandbox{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/" + name

	err = executeOnServer(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'", quote(name), quote(template)))
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == duplicateDatabaseCode {
		err = nil
	}
	return Sandbox{
		Name:            name,
		DatabaseURL:     databaseURL.String(),
		RedisURL:        redisURL,
		KeyPrefix:       name + ":",
		ObjectDirectory: filepath.Join(cacheDirectory, "fivestack", name),
	}, err
}

// GetEnvironment returns the required settings of a node that uses the sandbox, and an SMTP
// server on the loopback port smtpPort.
func (s Sandbox) GetEnvironment(publicURL string, smtpPort int) map[string]string {
	return map[string]string{
		"DATABASE_URL":     s.DatabaseURL,
		"REDIS_URL":        s.RedisURL,
		"REDIS_KEY_PREFIX": s.KeyPrefix,
		"PUBLIC_URL":       publicURL,
		"TOKEN_SECRET":     "token-secret-for-development-and-tests",
		"TURN_URLS":        "turn:127.0.0.1:3478",
		"TURN_SECRET":      TURNSecret,
		"SMTP_HOST":        "127.0.0.1",
		"SMTP_PORT":        strconv.Itoa(smtpPort),
		"SMTP_SECURITY":    "none",
		"SMTP_FROM":        "Fivestack <no-reply@example.com>",
	}
}

// Drop deletes the database, the Redis keys and the uploads.
func (s Sandbox) Drop(ctx context.Context) error {
	if err := executeOnServer(ctx, fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", quote(s.Name))); err != nil {
		return err
	}

	client, err := database.OpenRedis(ctx, s.RedisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	// asynq has the queue name, and with it the prefix, in the middle of its keys.
	keys, err := client.Keys(ctx, "*"+s.KeyPrefix+"*").Result()
	if err != nil {
		return fmt.Errorf("list Redis keys: %w", err)
	}
	pipeline := client.Pipeline()
	for _, key := range keys {
		pipeline.Del(ctx, key)
	}
	pipeline.SRem(ctx, "asynq:queues", task.ListQueueNames(s.KeyPrefix))
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("delete Redis keys: %w", err)
	}
	return os.RemoveAll(s.ObjectDirectory)
}

// getServerURL returns the URL of an existing database on the server. Without a host and a user,
// pgx uses the local Unix socket and the operating system user.
func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}

func executeOnServer(ctx context.Context, statement string) error {
	db, err := database.Open(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	if _, err := db.Pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("DATABASE_URL: %s: %w", statement, err)
	}
	return nil
}

func quote(identifier string) string {
	return pgx.Identifier{identifier}.Sanitize()
}

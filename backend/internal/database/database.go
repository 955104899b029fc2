// Package database connects to PostgreSQL and Redis, applies migrations, and holds the code that
// sqlc generates from queries/.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const connectTimeout = 5 * time.Second

// DB runs the generated queries on a connection pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to PostgreSQL. Its error names the address and never the password.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err) // pgx redacts the password.
	}
	poolConfig.AfterConnect = registerUUIDCodec
	// JIT compilation starts from a cost estimate, and takes longer than the queries that it compiles.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	poolConfig.ConnConfig.Tracer = queryCounter{}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		_, address := pgconn.NetworkAddress(poolConfig.ConnConfig.Host, poolConfig.ConnConfig.Port)
		// %q keeps the errors of pgx's several connection attempts on one line.
		return nil, fmt.Errorf("DATABASE_URL: cannot connect to PostgreSQL at %s: %q", address, err.Error())
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

// Transact runs action in a transaction, and commits it when action returns nil. action must use
// only tx: waiting for a second connection can deadlock the pool.
func (db *DB) Transact(ctx context.Context, action func(tx *Queries) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error {
		return action(db.WithTx(tx))
	})
}

// IsNoRows reports whether a query that returns one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsViolation reports whether err is a violation of the named constraint.
func IsViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}

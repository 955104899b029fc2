package database

import (
	"context"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
)

type queryCountKey struct{}

// WithQueryCount returns a context whose statements increment count, including BEGIN and COMMIT.
// A batch counts for the first of its callers.
func WithQueryCount(ctx context.Context, count *atomic.Int64) context.Context {
	return context.WithValue(ctx, queryCountKey{}, count)
}

// queryCounter implements pgx.QueryTracer.
type queryCounter struct{}

func (queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if count, isCounted := ctx.Value(queryCountKey{}).(*atomic.Int64); isCounted {
		count.Add(1)
	}
	return ctx
}

func (queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

package database

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// QueryCounter is incremented for each statement, including BEGIN, COMMIT and COPY.
type QueryCounter interface{ Inc() }

type queryCounterKey struct{}

// WithQueryCounter returns a context whose statements increment counter.
func WithQueryCounter(ctx context.Context, counter QueryCounter) context.Context {
	return context.WithValue(ctx, queryCounterKey{}, counter)
}

// countingTracer implements the query, batch and copy tracers of pgx.
type countingTracer struct{}

func countQuery(ctx context.Context) context.Context {
	if counter, ok := ctx.Value(queryCounterKey{}).(QueryCounter); ok {
		counter.Inc()
	}
	return ctx
}

func (countingTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	return countQuery(ctx)
}

func (countingTracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func (countingTracer) TraceBatchStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchStartData) context.Context {
	return ctx
}

func (countingTracer) TraceBatchQuery(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchQueryData) {
	countQuery(ctx)
}

func (countingTracer) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData) {}

func (countingTracer) TraceCopyFromStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceCopyFromStartData) context.Context {
	return countQuery(ctx)
}

func (countingTracer) TraceCopyFromEnd(context.Context, *pgx.Conn, pgx.TraceCopyFromEndData) {}

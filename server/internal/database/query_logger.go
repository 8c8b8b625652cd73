package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// queryLogger logs failed and slow queries, without their parameters.
type queryLogger struct {
	gormlogger.Interface
}

func newQueryLogger(logger *slog.Logger) queryLogger {
	return queryLogger{gormlogger.NewSlogLogger(logger, gormlogger.Config{
		LogLevel:                  gormlogger.Warn,
		SlowThreshold:             slowQueryThreshold,
		ParameterizedQueries:      true,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace returns early for a query that is not logged, whose SQL GORM's logger would still format.
func (l queryLogger) Trace(ctx context.Context, startedAt time.Time, describeQuery func() (string, int64), err error) {
	if err != nil || time.Since(startedAt) > slowQueryThreshold {
		l.Interface.Trace(ctx, startedAt, describeQuery, err)
	}
}

// ParamsFilter implements gorm.ParamsFilter.
func (queryLogger) ParamsFilter(_ context.Context, query string, _ ...any) (string, []any) {
	return query, nil
}

func init() {
	// DB.Scan logs through GORM's recorder, which has its own filter.
	gormlogger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

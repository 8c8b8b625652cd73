// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"ashore/internal/config"
)

const (
	connectTimeout        = 10 * time.Second
	connectionMaxIdleTime = 5 * time.Minute
)

// Open connects with a bounded pool. Unique and foreign key violations become
// gorm.ErrDuplicatedKey and gorm.ErrForeignKeyViolated. Logs never hold query parameters.
func Open(ctx context.Context, settings config.Database, logger *slog.Logger) (*gorm.DB, error) {
	pool, err := openPool(ctx, settings)
	if err != nil {
		return nil, err
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// A use case that writes more than once opens its own transaction.
		SkipDefaultTransaction: true,
		TranslateError:         true,
		Logger:                 newQueryLogger(logger),
	})
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func openPool(ctx context.Context, settings config.Database) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	connectionConfig.Tracer = countingTracer{}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUUIDEncoding))
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

package database_test

import (
	"bytes"
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ashore/internal/apitest"
	"ashore/internal/config"
	"ashore/internal/database"
)

func openEmptyDatabase(t *testing.T, logHandler slog.Handler) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), config.Database{URL: apitest.NewEmptyDatabaseURL(t), MaxConnections: 5}, slog.New(logHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestMigrate_SucceedsFromTwoReplicasAtOnce(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t, slog.DiscardHandler)
	pool, err := db.DB()
	require.NoError(t, err)
	var replicas sync.WaitGroup

	for range 2 {
		replicas.Go(func() {
			_, err := database.Migrate(t.Context(), pool)
			assert.NoError(t, err)
		})
	}
	replicas.Wait()

	assert.NoError(t, database.CheckMigrated(t.Context(), db))
}

func TestCheckMigrated_NamesTheCommandToRun(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t, slog.DiscardHandler)

	assert.ErrorContains(t, database.CheckMigrated(t.Context(), db), "ashore migrate")
}

func TestOpen_LogsFailedQueriesWithoutParameters(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	db := openEmptyDatabase(t, slog.NewTextHandler(&log, nil))

	require.Error(t, db.Exec("DELETE FROM missing WHERE value = ?", "secret").Error)
	require.Error(t, db.Raw("SELECT 1 FROM missing WHERE value = ?", "secret").Scan(new(int)).Error)

	assert.Contains(t, log.String(), "FROM missing")
	assert.NotContains(t, log.String(), "secret")
}

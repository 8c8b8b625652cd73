package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"ashore/internal/database"
	"ashore/migrations"
)

// defaultServerURL names no user, so pgx takes PGUSER or the current OS user.
const defaultServerURL = "postgres://127.0.0.1:5432/postgres"

// NewDatabaseURL creates a migrated database on the server at TEST_DATABASE_URL. It is dropped
// when the test passes.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), migrator{}).URL()
}

// NewEmptyDatabaseURL is NewDatabaseURL without the migrations.
func NewEmptyDatabaseURL(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	server, err := pgconn.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	return pgtestdb.Config{
		DriverName: "pgx",
		Host:       server.Host,
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   server.Password,
		Database:   server.Database,
		// No test crashes PostgreSQL, so a commit need not wait for the disk.
		Options: "options=-csynchronous_commit%3Doff",
		// pgx closes the connection of a cancelled query in the background, possibly after the test.
		ForceTerminateConnections: true,
	}
}

// migrator builds the template that pgtestdb clones, once for each set of migrations.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	_, err := database.Migrate(ctx, pool)
	return err
}

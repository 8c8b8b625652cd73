// Command ashore runs the Ashore server and its administration commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"ashore/internal/config"
	"ashore/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "ashore",
		Short:             "The Ashore server. Settings come from the environment.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newMigrateCommand(),
		newServeCommand(),
		newCreateUserCommand(),
		newSetPasswordCommand(),
		newImportQuestionsCommand(),
	)
	return root
}

// openDatabase connects for a command that needs DATABASE_URL alone. The command reports its own
// errors, so queries are not logged.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings, slog.New(slog.DiscardHandler))
}

// withDatabase calls run with a connection to a fully migrated database.
func withDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.CheckMigrated(ctx, db); err != nil {
		return err
	}
	return run(db)
}

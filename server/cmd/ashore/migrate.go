package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"ashore/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	}
}

func runMigrate(command *cobra.Command, _ []string) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)
	pool, err := db.DB()
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(command.Context(), pool)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Migrations applied: %d\n", appliedCount)
	return err
}

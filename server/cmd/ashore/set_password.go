package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/chat"
)

func newSetPasswordCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "set-password --email EMAIL",
		Short: "Set a user's password from the first line of stdin and revoke the user's tokens",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runSetPassword(command, email) },
	}
	command.Flags().StringVar(&email, "email", "", "email address")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}

func runSetPassword(command *cobra.Command, email string) error {
	password, err := readPassword(command.InOrStdin())
	if err != nil {
		return err
	}
	return withDatabase(command.Context(), func(db *gorm.DB) error {
		userID, err := account.SetPassword(command.Context(), db, email, password)
		if err != nil {
			return err
		}
		if err := chat.PublishNotice(command.Context(), db, chat.Notice{Kind: chat.NoticeAccess, UserID: userID}); err != nil {
			return fmt.Errorf("the password is set, but the notice that closes its sockets failed: %w", err)
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Set the password of %s\n", email)
		return err
	})
}

package main

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/auth"
)

func newCreateUserCommand() *cobra.Command {
	var input account.NewUser
	command := &cobra.Command{
		Use:   "create-user --email EMAIL --name NAME --role ROLE",
		Short: "Create a confirmed user, with the password from the first line of stdin",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runCreateUser(command, input) },
	}
	flags := command.Flags()
	flags.StringVar(&input.Email, "email", "", "email address")
	flags.StringVar(&input.DisplayName, "name", "", "display name")
	flags.StringVar((*string)(&input.Role), "role", string(auth.RoleStudent), "student, teacher, editor or admin")
	flags.StringVar(&input.Language, "language", account.LanguageEnglish, "language of mail: en or zh")
	cobra.CheckErr(errors.Join(command.MarkFlagRequired("email"), command.MarkFlagRequired("name")))
	return command
}

func runCreateUser(command *cobra.Command, input account.NewUser) (err error) {
	if input.Password, err = readPassword(command.InOrStdin()); err != nil {
		return err
	}
	return withDatabase(command.Context(), func(db *gorm.DB) error {
		user, err := account.CreateUser(command.Context(), db, input, time.Now())
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Created %s %s with id %s\n", user.Role, user.Email, user.ID)
		return err
	})
}

// readPassword returns the first line of stdin without its line ending.
func readPassword(stdin io.Reader) (string, error) {
	scanner := bufio.NewScanner(stdin)
	if !scanner.Scan() {
		return "", errors.Join(errors.New("expected the password on stdin"), scanner.Err())
	}
	return scanner.Text(), nil
}

package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func executeWithStdin(t *testing.T, server *apitest.Server, stdin string, arguments ...string) error {
	t.Setenv("DATABASE_URL", server.Config.Database.URL)
	root := newRootCommand()
	root.SetArgs(arguments)
	root.SetIn(strings.NewReader(stdin))
	root.SetOut(io.Discard)
	root.SetErr(io.Discard)
	return root.ExecuteContext(t.Context())
}

func TestCreateUser_CreatesConfirmedUserWithThePasswordOnStdin(t *testing.T) {
	server := apitest.NewServer(t)

	err := executeWithStdin(t, server, "correct horse\r\n", "create-user", "--email", "Wu@Example.com", "--name", "Wu", "--role", "admin")

	require.NoError(t, err)
	actual, err := server.Accounts.CheckCredentials(t.Context(), "wu@example.com", "correct horse", "")
	require.NoError(t, err)
	assert.Equal(t, auth.RoleAdmin, actual.Role)
	assert.True(t, actual.EmailConfirmed)
}

func TestCreateUser_RefusesTakenEmail(t *testing.T) {
	server := apitest.NewServer(t)
	email := server.CreateUser(auth.RoleStudent).User.Email

	err := executeWithStdin(t, server, "correct horse", "create-user", "--email", email, "--name", "Wu")

	assert.ErrorContains(t, err, "existing account")
}

func TestCreateUser_RefusesUnknownRole(t *testing.T) {
	err := executeWithStdin(t, apitest.NewServer(t), "correct horse", "create-user", "--email", "wu@example.com", "--name", "Wu", "--role", "root")

	assert.ErrorContains(t, err, `got "root"`)
}

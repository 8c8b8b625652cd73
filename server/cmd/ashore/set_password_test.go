package main

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/chat"
)

func TestSetPassword_ReplacesThePasswordAndRevokesTokens(t *testing.T) {
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)

	require.NoError(t, executeWithStdin(t, server, "battery staple\n", "set-password", "--email", student.User.Email))

	_, err := server.Accounts.CheckCredentials(t.Context(), student.User.Email, "battery staple", "")
	assert.NoError(t, err)
	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSetPassword_NotifiesTheReplicasThatHoldSockets(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.CreateUser(auth.RoleStudent).User
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	notices := make(chan chat.Notice, 2)
	go func() {
		defer close(notices)
		chat.NewRelay(server.DB, server.Config.Database.URL, server.Logger).Listen(ctx, func(notice chat.Notice) { notices <- notice })
	}()
	require.Equal(t, chat.NoticeListening, (<-notices).Kind)

	require.NoError(t, executeWithStdin(t, server, "battery staple\n", "set-password", "--email", user.Email))

	assert.Equal(t, chat.Notice{Kind: chat.NoticeAccess, UserID: user.ID}, <-notices)
}
